// Search within a list that is already in hand.
import { foldText } from "./text.js";

/** Whether every word of `search` occurs in the code or the name, whatever its case or accents. */
export function matchesWords(search, code, name) {
  if (!search) return true;
  const text = `${foldText(code)} ${foldText(name).replaceAll(" ", "")}`;
  return foldText(search)
    .split(" ")
    .every((word) => text.includes(word));
}
