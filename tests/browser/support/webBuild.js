// The exported web build that the browser tests drive.
import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const WEB_BUILD_FOLDER = fileURLToPath(new URL("../../../dist", import.meta.url));

export default function requireWebBuild() {
  if (existsSync(join(WEB_BUILD_FOLDER, "index.html"))) return;
  throw new Error("There is no web build in dist/. Run `npm run export:web`, without FEED_URL.");
}
