import { assert, jsonValue, property, string } from "fast-check";
import { checkSettings, defaultSettings, readStoredSettings } from "../src/settings.js";

test("a first launch has the usual defaults", () => {
  expect(readStoredSettings(null)).toMatchObject({
    radiusKm: 25,
    units: "metric",
    lowPassFt: 3000,
    atRunway: false,
    manualLat: null,
    nudges: { unusual: true, low: true, heavy: true, emergency: true, airline: true },
  });
});

test("a damaged field falls back without taking the others with it", () => {
  const stored = { radiusKm: 500, units: "imperial", nudges: { low: false, heavy: "yes" } };
  expect(readStoredSettings(JSON.stringify(stored))).toEqual({
    ...defaultSettings,
    units: "imperial",
    nudges: { ...defaultSettings.nudges, low: false },
  });
});

test("whatever was stored reads as whole, valid settings", () => {
  const isValid = (text) => {
    const settings = readStoredSettings(text);
    expect(Object.keys(settings)).toEqual(Object.keys(defaultSettings));
    expect(checkSettings(settings)).toEqual(settings);
  };
  assert(property(string(), isValid));
  assert(property(jsonValue().map(JSON.stringify), isValid));
});
