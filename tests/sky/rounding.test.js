// Rounding hides the exact position, anywhere on Earth.
import { assert, constantFrom, double, integer, oneof, property, record } from "fast-check";
import { NAUTICAL_MILE_KM } from "../../src/config.js";
import { groundDistanceKm, RADIANS } from "../../src/sky/geometry.js";
import { queryRadiusNm, roundPosition } from "../../src/sky/rounding.js";

const millionths = (least, most) =>
  integer({ min: least * 1e6, max: most * 1e6 }).map((value) => value / 1e6);
const anyAngle = (most) =>
  oneof(
    millionths(-most, most),
    millionths(most - 1, most),
    millionths(-most, 1 - most),
    double({ min: -most, max: most, noNaN: true }),
    constantFrom(most, -most, 0, -0),
  );
const anywhere = record({ lat: anyAngle(90), lon: anyAngle(180) });
const MANY = { numRuns: 3000 };

test("a rounded position is on the globe and has two decimals at most", () => {
  const hasTwoDecimals = (position) => {
    const { lat, lon } = roundPosition(position);
    expect(`${lat},${lon}`).toMatch(/^-?\d+(\.\d\d?)?,-?\d+(\.\d\d?)?$/);
    expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
    expect(Object.is(lat, -0) || Object.is(lon, -0)).toBe(false);
  };
  assert(property(anywhere, hasTwoDecimals), MANY);
});

test("the query covers the whole watch radius, from a centre within a kilometre", () => {
  const isCovered = (position, radiusKm) => {
    const offKm = groundDistanceKm(position, roundPosition(position));
    expect(offKm).toBeLessThan(0.95);
    expect(Number.isInteger(queryRadiusNm(radiusKm, false))).toBe(true);
    expect(queryRadiusNm(radiusKm, false) * NAUTICAL_MILE_KM).toBeGreaterThan(radiusKm + offKm);
  };
  assert(property(anywhere, integer({ min: 5, max: 50 }), isCovered), MANY);
});

test("cells stay about a kilometre wide at every latitude", () => {
  const isWideEnough = (lat) => {
    const centre = roundPosition({ lat, lon: 10 });
    const degreesOf = (km) => km / (111.195 * Math.cos(centre.lat * RADIANS));
    const moved = (km) => roundPosition({ lat, lon: centre.lon + degreesOf(km) });
    expect([moved(-0.35), moved(0.35)]).toEqual([centre, centre]);
    expect(moved(0.8)).not.toEqual(centre);
  };
  assert(property(millionths(-89, 89), isWideEnough));
});

test.each([
  ["London", 51.478312, -0.295671, { lat: 51.48, lon: -0.3 }],
  ["Tromsø", 69.6833, 18.9189, { lat: 69.68, lon: 18.93 }],
  ["east of the date line", -16.801, -179.998, { lat: -16.8, lon: -180 }],
  ["west of the date line", -16.801, 179.998, { lat: -16.8, lon: -180 }],
  ["the South Pole", -89.999, 139.27, { lat: -90, lon: 0 }],
])("rounds %s", (_, lat, lon, rounded) => {
  expect(roundPosition({ lat, lon })).toEqual(rounded);
});
