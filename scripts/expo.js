// Runs Expo's command line with telemetry off, once the database that the app bundles is there.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";

import { ensureReferenceFile } from "./support/openReference.js";

ensureReferenceFile();

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
const expo = spawn(process.execPath, [cli, ...process.argv.slice(2)], {
  stdio: "inherit",
  env: { ...process.env, EXPO_NO_TELEMETRY: "1" },
});
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill(signal));
expo.on("exit", (code) => process.exit(code ?? 1));
