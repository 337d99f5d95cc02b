// Real feed data is not part of the project. RECORDINGS names a folder that holds it.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

export const hasRecordings = Boolean(process.env.RECORDINGS);

const pathOf = (name) => join(process.env.RECORDINGS, name);

/** One feed answer's body, such as "jfk-30nm.json". */
export const recordedBody = (name) => readFileSync(pathOf(`responses/${name}`), "utf8");

/** The parsed lines of a gzipped file, such as "responses/oregon-900.jsonl.gz". */
export const recordedLines = (name) =>
  gunzipSync(readFileSync(pathOf(name)))
    .toString()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
