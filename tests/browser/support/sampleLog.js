// A small log around the tests' day, 13 June 2026, and what its tests expect of the screens.
import { expect, recordAt } from "./harness.js";
import { importLog, rowTitles } from "./logPages.js";

export const NO_SPOTS = "No spots yet — mark one from Sky";

export const SUPERJUMBO = recordAt({ hex: "406a03", flight: "BAW283", r: "G-XLEA", t: "A388" });

const SAMPLE_LOG = `Registration,Type,Date,Time,Callsign,Note
G-XLEA,A388,2026-06-13,09:15,BAW283,Low over the fence
EI-DCL,B738,2026-06-13,08:00,RYR123,
G-EUUA,A320,2026-06-12,18:30,BAW902,
A6-EOA,A388,2026-06-12,07:05,UAE1,
G-XLEA,A388,2026-06-02,12:00,BAW283,
EI-DCL,B738,2026-05-20,10:00,RYR9,
G-XLEB,A388,2025-08-01,11:00,BAW11,
EI-DCL,B738,2024-03-14,,,
G-BOAC,CONC,,,,From the old notebook`;

export async function openSampleLog({ app, page }, options) {
  await app.open(options);
  await importLog(page, SAMPLE_LOG);
}

export const expectSpots = (page, titles) =>
  expect.poll(() => rowTitles(page, "spot-card")).toEqual(titles);

export const expectEntries = (page, titles) =>
  expect.poll(() => rowTitles(page, "life-row")).toEqual(titles);

export async function expectCounts(page, { tails, types }) {
  await expect(page.getByRole("group", { name: `Tails: ${tails}`, exact: true })).toBeVisible();
  await expect(page.getByRole("group", { name: `Types: ${types}`, exact: true })).toBeVisible();
}
