// The reference data for scripts and tests, built first if it is missing or outdated.
import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { createReference } from "../../src/reference/reference.js";
import { buildRequest, isUpToDate } from "../reference/stamp.js";
import { openNodeDatabase } from "./nodeDatabase.js";
import projectRoot from "./projectRoot.cjs";

/** Returns the file's path. The build has a process of its own, free of jest and of --jitless. */
export function ensureReferenceFile() {
  const request = buildRequest();
  if (!isUpToDate(request)) {
    execFileSync(process.execPath, [join(projectRoot, "scripts/reference.js")], {
      stdio: ["ignore", "ignore", "inherit"],
    });
  }
  return request.file;
}

export async function openNodeReference(file = ensureReferenceFile()) {
  return createReference(async () => openNodeDatabase(file, { readonly: true }));
}
