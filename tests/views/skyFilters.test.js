import { filterAircraft } from "../../src/components/sky/skyFilters.js";

const SKY = [
  { hex: "plain", group: "overhead", identity: {}, history: {} },
  { hex: "unnamed", group: "low", identity: null, history: null },
  { hex: "parked heavy", group: "ground", identity: { isHeavy: true } },
  { hex: "heavy", group: "low", identity: { isHeavy: true } },
  { hex: "new", group: "overhead", history: { isNewTail: true } },
  { hex: "mayday", group: "ground", emergencyKind: "general" },
];

test.each([
  [["heavy"], ["parked heavy", "heavy", "mayday"]],
  [
    ["heavy", "new", "airborne"],
    ["heavy", "new", "mayday"],
  ],
  [["airborne"], ["plain", "unnamed", "heavy", "new", "mayday"]],
])("%j keeps %j", (filters, kept) => {
  expect(filterAircraft(SKY, filters).map(({ hex }) => hex)).toEqual(kept);
});
