// Reads and groups the CSV tables that the reference database is made from.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import Papa from "papaparse";

import projectRoot from "../support/projectRoot.cjs";

/** Rows as objects keyed by the header. Papa Parse drops a byte-order mark. */
export const parseTable = (text) =>
  Papa.parse(text, { header: true, delimiter: ",", skipEmptyLines: true }).data;

/** One of the project's own tables in data/. */
export const readOwnTable = (name) =>
  parseTable(readFileSync(join(projectRoot, "data", `${name}.csv`), "utf8"));

/** Maps each key to the list of items that have it. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
