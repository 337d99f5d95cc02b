// The engine against the ways in which the real feed fails, over HTTP on loopback.
import { HOUR_MS } from "../../src/config.js";
import { createAdsbSource } from "../../src/feed/adsbSource.js";
import { createEngineRig } from "../support/engineRig.js";
import { OBSERVER, recordAt } from "../support/feedRecords.js";
import { startStandIn } from "../support/standIn.js";

const HEX = recordAt().hex;

const hexesOf = (snapshot) => snapshot.aircraft.map(({ hex }) => hex);

async function withFeed(scenario) {
  const standIn = await startStandIn();
  try {
    standIn.answer([recordAt()]);
    const source = createAdsbSource({ baseUrl: standIn.url, userAgent: "LivePlaneSpotting/1.0.0" });
    await scenario(standIn, await createEngineRig({ source }));
  } finally {
    await standIn.close();
  }
}

/** Runs the clock until the feed is asked again, and gives the seconds that took. */
async function secondsToNextRequest(standIn, rig) {
  const { length } = standIn.requests;
  let seconds = 0;
  for (; standIn.requests.length === length && seconds < 120; seconds += 1) await rig.run(1);
  return seconds;
}

// Two of these wait out the real 5 s, so they all run side by side.
test.concurrent.each([
  ["timeout", "did not answer within 5 seconds."],
  ["trickle", "did not answer within 5 seconds."],
  ["reset", "could not be reached. Check your connection."],
  ["dropped", "could not be reached. Check your connection."],
  ["403", "refused the request (HTTP 403)."],
  ["420", "asked us to slow down (HTTP 420)."],
  ["429", "asked us to slow down (HTTP 429)."],
  ["500", "is out of service or out of reach (HTTP 500)."],
  ["empty", "sent an empty answer."],
  ["cutShort", "sent an answer that could not be read."],
  ["notJson", "sent an answer that could not be read."],
  ["noList", "sent an answer with no list of aircraft."],
  ["oversized", "sent more than 10 MB, which was refused."],
  ["oversizedZipped", "sent more than 10 MB, which was refused."],
])("%s keeps the last aircraft, counts once and backs off", (kind, words) =>
  withFeed(async (standIn, rig) => {
    await rig.step();
    standIn.fail(kind);
    const failed = await rig.run(5);
    expect(hexesOf(failed)).toEqual([HEX]);
    expect(failed.diagnostics).toMatchObject({
      errorCount: 1,
      lastError: `The aircraft feed ${words}`,
    });

    standIn.answer([recordAt()]);
    expect(await secondsToNextRequest(standIn, rig)).toBe(30);
    expect(rig.snapshot()).toMatchObject({ status: "fresh", diagnostics: { errorCount: 1 } });
    const isRateLimit = kind === "420" || kind === "429";
    expect(await secondsToNextRequest(standIn, rig)).toBe(isRateLimit ? 10 : 5);
  }),
);

test("a lasting failure backs off to 30 s and then 60 s, and the last sky stays", () =>
  withFeed(async (standIn, rig) => {
    await rig.step();
    standIn.fail(503);
    const gaps = [];
    for (let poll = 0; poll < 4; poll += 1) gaps.push(await secondsToNextRequest(standIn, rig));
    expect(gaps).toEqual([5, 30, 60, 60]);
    expect(rig.snapshot()).toMatchObject({ status: "offline", diagnostics: { errorCount: 4 } });
    expect(hexesOf(rig.snapshot())).toEqual([HEX]);
  }));

test("an answer that arrives after the location changed is dropped", () =>
  withFeed(async (standIn, rig) => {
    // Near enough that the late answer's aircraft would be inside the new radius too.
    const elsewhere = { lat: OBSERVER.lat + 0.1, lon: OBSERVER.lon };
    standIn.answer(() => {
      standIn.answer([recordAt({ observer: elsewhere, hex: "400001" })]);
      rig.engine.setObserver(elsewhere);
      return [recordAt()];
    });
    const snapshot = await rig.step();
    expect(standIn.requests.map(({ lat }) => lat)).toEqual([51.48, 51.58]);
    expect(hexesOf(snapshot)).toEqual(["400001"]);
    expect(snapshot.diagnostics.errorCount).toBe(0);
  }));

test("a phone clock that is an hour wrong changes nothing", async () => {
  const skies = [];
  for (const errorMs of [0, HOUR_MS, -HOUR_MS]) {
    await withFeed(async (standIn, rig) => {
      standIn.answer([recordAt({ gs: 250, seen_pos: 2 })], {
        now: () => rig.clock.now() - errorMs,
      });
      await rig.step();
      const { status, aircraft } = await rig.run(8);
      skies.push({ status, aircraft });
    });
  }
  expect(skies[0]).toMatchObject({ status: "fresh", aircraft: [{ ageS: 5, watchable: true }] });
  expect(skies).toEqual([skies[0], skies[0], skies[0]]);
});

test("a malformed record is skipped and counted, and the rest are kept", () =>
  withFeed(async (standIn, rig) => {
    const farther = recordAt({ hex: "400001", groundKm: 6 });
    standIn.answer([recordAt(), recordAt({ hex: { not: "text" } }), farther]);
    const snapshot = await rig.step();
    expect(hexesOf(snapshot)).toEqual([HEX, "400001"]);
    expect(snapshot.diagnostics).toMatchObject({ skippedRecords: 1, errorCount: 0 });
  }));
