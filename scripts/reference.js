// Builds assets/reference/reference.db if it is missing or outdated. See docs/reference-data.md.
import { parseArgs } from "node:util";

import { buildReference } from "./reference/build.js";
import { buildRequest } from "./reference/stamp.js";

const { values } = parseArgs({ options: { "test-run": { type: "boolean" } } });
await buildReference(buildRequest({ isTestRun: values["test-run"] }));
