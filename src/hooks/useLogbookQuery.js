// Reads from the logbook that follow its changes.
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { queryClient } from "./queryClient.js";
import { useWorld } from "./useRuntime.js";

/** The react-query options of a read that changes with `topics`. Covered screens wait. */
export function useLogbookQueryOptions(key, topics) {
  const { id } = useWorld();
  return { queryKey: ["logbook", id, ...key], meta: { topics }, subscribed: useIsFocused() };
}

/** `read` is handed the world: `({ logbook, reference }) => …`. */
export function useLogbookQuery(key, topics, read, options) {
  const world = useWorld();
  return useQuery({
    ...useLogbookQueryOptions(key, topics),
    queryFn: () => read(world),
    ...options,
  });
}

/** Mounted once, at the root. */
export function useLogbookRefresh() {
  const { logbook } = useWorld();
  useEffect(
    () =>
      logbook.subscribe((changed) =>
        queryClient.invalidateQueries({
          predicate: ({ meta }) => Boolean(meta?.topics.some((topic) => changed.includes(topic))),
        }),
      ),
    [logbook],
  );
}
