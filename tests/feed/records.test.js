// The record reader, on tidy, damaged and real records.
import {
  anything,
  array,
  assert,
  constantFrom,
  dictionary,
  double,
  oneof,
  property,
} from "fast-check";
import { readRecords } from "../../src/feed/records.js";
import { recordAt } from "../support/feedRecords.js";
import { hasRecordings, recordedBody, recordedLines } from "../support/recordings.js";

const readOne = (fields) => readRecords([recordAt(fields)]).fixes[0];

test("reads a whole record", () => {
  const fields = { lat: 51.47, lon: -0.45, alt_baro: 3200, gs: 210.5, track: 270.1, seen_pos: 1.2 };
  expect(readOne({ ...fields, geom_rate: -640, dbFlags: 9 })).toMatchObject({
    hex: "4ca7b5",
    callsign: "RYR123",
    registration: "EI-DCL",
    typeCode: "B738",
    lat: 51.47,
    lon: -0.45,
    pressureFt: 3200,
    speedKt: 210.5,
    trackDeg: 270.1,
    climbFtMin: -640,
    ageS: 1.2,
    isMilitary: true,
    emergencyKind: null,
  });
});

test.each([
  [{ flight: "00000000" }, { callsign: null }],
  [{ flight: "@@@@@@@@" }, { callsign: null }],
  [{ flight: "        " }, { callsign: null }],
  [{ t: "P8 ?" }, { typeCode: null }],
  [{ alt_baro: -150 }, { pressureFt: -150, isOnGround: false }],
  [{ track: undefined, calc_track: 12, true_heading: 99 }, { trackDeg: 12 }],
  [
    { track: undefined, true_heading: 99, alt_baro: "ground" },
    { trackDeg: 99, isOnGround: true },
  ],
  [{ emergency: undefined }, { emergencyKind: null }],
  [{ squawk: "7500" }, { emergencyKind: "unlawful" }],
  [{ squawk: "7600" }, { emergencyKind: "nordo" }],
  [{ squawk: "7700" }, { emergencyKind: "general" }],
  [{ emergency: "lifeguard" }, { emergencyKind: "lifeguard" }],
])("reads %j", (fields, expected) => {
  expect(readOne(fields)).toMatchObject(expected);
});

test.each([
  [{ category: "C2" }, "notAircraft"],
  [{ t: "TWR" }, "notAircraft"],
  [{ lat: undefined, lon: undefined, lastPosition: { lat: 1, lon: 1 } }, "noPosition"],
  [{ seen_pos: 60 }, "oldPosition"],
  [{ lat: 91 }, "malformed"],
  [{ lon: "east" }, "malformed"],
  [{ hex: 7 }, "malformed"],
])("leaves out %j as %s, and keeps the rest", (fields, rule) => {
  const { fixes, leftOut } = readRecords([recordAt(fields), recordAt({ hex: "400001" })]);
  expect(leftOut.map((entry) => entry.rule)).toEqual([rule]);
  expect(fixes.map(({ hex }) => hex)).toEqual(["400001"]);
});

test("never throws, and yields nothing but finite numbers, text, flags and null", () => {
  const extra = ["alt_geom", "baro_rate", "geom_rate", "calc_track", "true_heading", "dbFlags"];
  const field = constantFrom(...Object.keys(recordAt()), ...extra);
  const damaged = dictionary(field, oneof(anything(), double()), { maxKeys: 5 }).map((damage) => ({
    ...recordAt(),
    ...damage,
  }));
  const isPlain = (value) =>
    value === null || Number.isFinite(value) || ["string", "boolean"].includes(typeof value);
  const isSound = (records) => {
    const { fixes, leftOut } = readRecords(records);
    expect(fixes.length + leftOut.length).toBe(records.length);
    expect(fixes.flatMap(Object.values).filter((value) => !isPlain(value))).toEqual([]);
  };
  assert(property(array(oneof(damaged, damaged, anything())), isSound), { numRuns: 500 });
});

(hasRecordings ? test : test.skip)("a rule accounts for every real record that is left out", () => {
  const names = ["jfk-30nm.json", "boston-30nm.json", "new-york-250nm.json", "empty.json"];
  const records = [
    ...names.map((name) => JSON.parse(recordedBody(name))),
    ...recordedLines("responses/oregon-900.jsonl.gz"),
  ].flatMap(({ ac }) => ac);
  const expected = records.flatMap(({ hex, category, t, seen_pos }) => {
    if (/^C/.test(category) || /^(TWR|GND|SERV)$/.test(t)) return [{ hex, rule: "notAircraft" }];
    return seen_pos >= 60 ? [{ hex, rule: "oldPosition" }] : [];
  });
  const { fixes, leftOut } = readRecords(records);
  expect(leftOut).toEqual(expected);
  expect(fixes).toHaveLength(records.length - expected.length);
  expect(fixes.length).toBeGreaterThan(15_000);
});
