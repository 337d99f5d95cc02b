// Changes settings at once, and says so if they could not be stored.
import { useCallback } from "react";
import { attempt } from "./prompts.js";
import { useRuntime } from "./useRuntime.js";

export function useChangeSettings() {
  const { settings } = useRuntime();
  return useCallback(
    (changes) => attempt("That setting was not saved", () => settings.change(changes)),
    [settings],
  );
}
