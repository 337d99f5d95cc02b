import { assert, double, integer, property } from "fast-check";
import {
  aircraftLabel,
  compassPoint,
  formatAltitude,
  formatCount,
  formatCountdown,
  formatDistance,
  formatLook,
  formatRadius,
  formatSpan,
  formatSpeed,
  lookSentence,
} from "../src/format.js";

test.each([
  ["metric", "3,050 m", "16.1 km", "463 km/h", "25 km"],
  ["imperial", "10,000 ft", "10.0 mi", "288 mph", "16 mi"],
  ["aviation", "10,000 ft", "16.1 km", "250 kt", "25 km"],
])("%s units", (units, altitude, distance, speed, radius) => {
  expect(formatAltitude(10_000, units)).toBe(altitude);
  expect(formatDistance(16.09, units)).toBe(distance);
  expect(formatSpeed(250, units)).toBe(speed);
  expect(formatRadius(25, units)).toBe(radius);
});

test("an altitude can be on the ground, below sea level or unknown", () => {
  const altitudes = ["ground", -150, -5, null].map((altFt) => formatAltitude(altFt, "aviation"));
  expect(altitudes).toEqual(["Ground", "−150 ft", "0 ft", "—"]);
});

test("where to look is worded for each part of the sky", () => {
  expect(formatLook({ bearingDeg: 44, elevationDeg: 32.4 })).toBe("NE, 32° up");
  expect(formatLook({ bearingDeg: 359, elevationDeg: -0.3 })).toBe("N, on the horizon");
  expect(formatLook({ bearingDeg: 180, elevationDeg: null })).toBe("S, height unknown");
  expect(lookSentence({ bearingDeg: 250, elevationDeg: -3 })).toBe("Look west, 3° down.");
  expect(lookSentence({ bearingDeg: 250, elevationDeg: 88 })).toBe("Look straight up.");
});

test("the countdown reads zero only when the time is over", () => {
  const readings = [7_200_000, 7_199_001, 61_000, 1, -5].map(formatCountdown);
  expect(readings).toEqual(["2:00:00", "2:00:00", "0:01:01", "0:00:01", "0:00:00"]);
});

test("a span takes the largest unit that fits", () => {
  const spans = [40_000, 59_600, 3_590_000, 3_900_000].map(formatSpan);
  expect(spans).toEqual(["40 s", "1 min", "1 h", "1 h 5 min"]);
});

test("an aircraft is called by the best name it has", () => {
  expect(aircraftLabel({ callsign: null, registration: "G-XLEA", hex: "406a03" })).toBe("G-XLEA");
  expect(aircraftLabel({ callsign: null, registration: null, hex: "~2b01ff" })).toBe("2B01FF");
});

test("every bearing has a compass point, and counts are grouped as in English", () => {
  const bearing = double({ min: -720, max: 720, noNaN: true });
  assert(property(bearing, (degrees) => /^[NS]?[EW]?$/.test(compassPoint(degrees) || "?")));
  assert(
    property(integer({ min: 0 }), (count) => formatCount(count) === count.toLocaleString("en")),
  );
});
