// Real feed answers, each in a session of its own.
import { createEngineRig } from "../support/engineRig.js";
import { hasRecordings, recordedBody, recordedLines } from "../support/recordings.js";

const JFK = { lat: 40.6413, lon: -73.7781, altitudeM: null };
const REDMOND = { lat: 44.254, lon: -121.15, altitudeM: null };

const isFiniteThroughout = (aircraft) =>
  Object.values(aircraft).every((value) => typeof value !== "number" || Number.isFinite(value));

(hasRecordings ? describe : describe.skip)("real answers", () => {
  test.each([
    ["JFK", JFK, () => [JSON.parse(recordedBody("jfk-30nm.json"))]],
    ["Oregon", REDMOND, () => recordedLines("responses/oregon-900.jsonl.gz")],
  ])(
    "at %s raise no false emergency, and call no untyped aircraft unusual",
    async (_, observer, read) => {
      const rig = await createEngineRig({ observer, settings: { radiusKm: 50 } });
      const sent = [];
      for (const answer of read()) {
        rig.sky = answer;
        rig.clock.advance(3_600_000);
        await rig.step();
        await rig.engine.startSession();
        expect(rig.snapshot().aircraft.filter((aircraft) => !isFiniteThroughout(aircraft))).toEqual(
          [],
        );
        await rig.engine.stopSession();
        for (const { hex, reason } of rig.nudges.splice(0)) {
          sent.push({ reason, record: answer.ac.find((record) => record.hex === hex) });
        }
      }
      const unusual = sent.filter(({ reason }) => reason === "unusual");
      expect(sent.length).toBeGreaterThan(0);
      expect(sent.filter(({ reason }) => reason === "emergency")).toEqual([]);
      expect(unusual.filter(({ record }) => !record.t)).toEqual([]);
      expect(sent.filter(({ record }) => record.alt_baro === "ground")).toEqual([]);
      expect(rig.snapshot().diagnostics).toMatchObject({
        errorCount: 0,
        skippedRecords: 0,
        lastProblem: null,
      });
    },
  );
});
