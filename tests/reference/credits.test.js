// The credits in the app and the notices in the project stay in step with what is bundled.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import projectRoot from "../../scripts/support/projectRoot.cjs";
import { BUNDLED_SOURCES, FEED_SOURCE } from "../../src/credits.js";
import { nameKey } from "../../src/reference/text.js";

const read = (name) => readFileSync(join(projectRoot, name), "utf8");
const sources = [FEED_SOURCE, ...BUNDLED_SOURCES.flatMap((group) => group.sources)];

test.each(sources)("NOTICES.md has $name and its licence", ({ url, licence }) => {
  expect(read("NOTICES.md")).toContain(url);
  expect(read("NOTICES.md")).toContain(licence.url);
});

test("every font package is credited", () => {
  const fonts = Object.keys(JSON.parse(read("package.json")).dependencies)
    .filter((name) => name.startsWith("@expo-google-fonts/"))
    .map((name) => nameKey(name.split("/")[1]));
  expect(fonts).not.toHaveLength(0);
  expect(sources.map(({ name }) => nameKey(name))).toEqual(expect.arrayContaining(fonts));
});
