// Choosing the leg of a usual route that an aircraft is flying.
import * as property from "fast-check";

import { chooseLeg } from "../../src/reference/route.js";
import { groundDistanceKm, initialBearingDeg, pointAt } from "../../src/sky/geometry.js";

const LHR = { code: "LHR", lat: 51.47, lon: -0.46, elevationM: 25 };
const JFK = { code: "JFK", lat: 40.64, lon: -73.78, elevationM: 4 };
const ORD = { code: "ORD", lat: 41.98, lon: -87.9, elevationM: 204 };
const MAD = { code: "MAD", lat: 40.49, lon: -3.57, elevationM: 610 };

const legOf = (stops, aircraft) => {
  const leg = chooseLeg(stops, aircraft);
  return leg && `${leg.origin.code}-${leg.destination.code}`;
};

function cruising(from, to, share) {
  const place = pointAt(from, initialBearingDeg(from, to), groundDistanceKm(from, to) * share);
  return { ...place, trackDeg: initialBearingDeg(place, to), altFt: 35_000, verticalRateFtMin: 0 };
}

const nearHub = (trackDeg, verticalRateFtMin, altFt = 4000) => ({
  ...pointAt(JFK, 120, 20),
  trackDeg,
  altFt,
  verticalRateFtMin,
});

test("anywhere along an out-and-back route, the track tells the legs apart", () => {
  property.assert(
    property.property(property.integer({ min: 5, max: 95 }), (percent) => {
      expect(legOf([LHR, JFK, LHR], cruising(LHR, JFK, percent / 100))).toBe("LHR-JFK");
      expect(legOf([LHR, JFK, LHR], cruising(JFK, LHR, percent / 100))).toBe("JFK-LHR");
    }),
  );
});

test("near a hub, climb and descent tell the legs apart on any heading", () => {
  property.assert(
    property.property(property.integer({ min: 0, max: 359 }), (trackDeg) => {
      expect(legOf([LHR, JFK, ORD], nearHub(trackDeg, -900))).toBe("LHR-JFK");
      expect(legOf([LHR, JFK, ORD], nearHub(trackDeg, 2000))).toBe("JFK-ORD");
      expect(legOf([JFK, ORD, JFK], nearHub(trackDeg, -900))).toBe("ORD-JFK");
    }),
  );
});

test.each([
  ["there is no route", null, cruising(LHR, JFK, 0.5)],
  ["it is far off the route", [LHR, MAD], cruising(LHR, JFK, 0.5)],
  ["it flies the other way", [LHR, JFK], cruising(JFK, LHR, 0.5)],
  ["it is landing at the route's origin", [JFK, ORD], nearHub(300, -900)],
  ["it cruises over the route's end", [LHR, JFK], nearHub(270, 0, 39_000)],
  ["it is parked between two legs", [LHR, JFK, ORD], { ...JFK, altFt: "ground" }],
  ["it is parked somewhere else", [LHR, MAD], { ...JFK, altFt: "ground" }],
])("no leg fits when %s", (_, stops, aircraft) => {
  expect(legOf(stops, aircraft)).toBeNull();
});

test("an aircraft with only a position, or parked at a route's end, gets its leg", () => {
  const unknown = { trackDeg: null, altFt: null, verticalRateFtMin: null };
  expect(legOf([LHR, JFK, ORD], { ...cruising(JFK, ORD, 0.5), ...unknown })).toBe("JFK-ORD");
  expect(legOf([LHR, JFK], { ...JFK, ...unknown, altFt: "ground" })).toBe("LHR-JFK");
});

test("near either end, a high aircraft flying the wrong way is not on the route", () => {
  const eastbound = { trackDeg: 90, altFt: 35_000, verticalRateFtMin: 0 };
  expect(legOf([LHR, JFK], { ...pointAt(LHR, 270, 89), ...eastbound })).toBeNull();
  const departing = { trackDeg: 60, altFt: 17_000, verticalRateFtMin: 2000 };
  expect(legOf([LHR, JFK], { ...pointAt(JFK, 65, 70), ...departing })).toBeNull();
});
