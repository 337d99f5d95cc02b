import { expect, OBSERVER, test } from "./support/harness.js";
import { closeAndReadFiles } from "./support/storedFiles.js";
import { tourEveryScreen } from "./support/tour.js";

const COORDINATES = [OBSERVER.lat, OBSERVER.lon];
// About 100 m. The rounded point is further than this from the observer on both axes.
const NEAR_DEG = 0.001;
const DOUBLE_BYTES = 8;

const isNear = (number) =>
  COORDINATES.some((coordinate) => Math.abs(Math.abs(number) - Math.abs(coordinate)) < NEAR_DEG);

/** The exact position wherever it stands in `bytes`: written out, or as SQLite stores a number. */
function tracesIn(contents) {
  const bytes = Buffer.from(contents);
  const written = (bytes.toString("latin1").match(/\d+\.\d{3,}/g) ?? []).map(Number).filter(isNear);
  const stored = COORDINATES.filter((coordinate) => {
    const double = Buffer.alloc(DOUBLE_BYTES);
    double.writeDoubleBE(coordinate);
    return bytes.includes(double.subarray(0, 5));
  });
  return [...written, ...stored];
}

test("the search for the position finds it in either form", () => {
  const stored = Buffer.alloc(20);
  stored.writeDoubleBE(OBSERVER.lon, 3);
  expect(tracesIn(stored)).toEqual([OBSERVER.lon]);
  expect(tracesIn("at 51.478, not 51.48")).toEqual([51.478]);
});

test("a whole outing contacts only the feed, and leaves the exact position nowhere", async ({
  app,
  context,
  page,
  standIn,
}) => {
  test.slow();
  const requests = [];
  const kept = {};
  context.on("request", (request) => requests.push(request));
  page.on("console", (message) => (kept.console = `${kept.console} ${message.text()}`));

  const files = await tourEveryScreen({ app, page, standIn }, async (name) => {
    kept[name] = await page.locator("body").innerText();
  });
  const databases = await closeAndReadFiles(page);
  Object.assign(kept, files, {
    databases: Buffer.concat(databases),
    storage: JSON.stringify(await context.storageState({ indexedDB: true })),
    requests: JSON.stringify(requests.map((one) => [one.url(), one.headers(), one.postData()])),
  });

  const sent = requests.filter((request) => /^https?:/.test(request.url()));
  expect(
    new Set(sent.map((request) => `${request.method()} ${new URL(request.url()).origin}`)),
  ).toEqual(new Set([`GET ${standIn.url}`]));
  expect(standIn.requests.length).toBeGreaterThan(6);
  for (const { path } of standIn.requests)
    expect(path).toMatch(/^\/v2\/point(\/-?\d+(\.\d\d?)?){2}\/\d+$/);

  // Each of these holds what it should, so finding nothing in it means something.
  for (const name of ["databases", "csv", "backup"])
    expect(kept[name].includes("A6-EDP")).toBe(true);
  expect(kept.diagnostics).toContain("51.48");
  expect(kept.storage).toContain("isOnboarded");
  for (const [name, contents] of Object.entries(kept)) expect(tracesIn(contents), name).toEqual([]);
});
