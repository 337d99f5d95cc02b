import { BOARD_COLUMNS, sortBoard } from "../../src/components/sky/boardColumns.js";

const flight = (callsign, fields) => ({ callsign, group: "overhead", altFt: 3000, ...fields });
const SKY = [
  flight("GONE", { closestInS: -200, altFt: 9000 }),
  flight("TAXI", { closestInS: 5, group: "ground", altFt: "ground" }),
  flight("LATER", { closestInS: 130, altFt: -50 }),
  flight("HOVER", { closestInS: null, altFt: null }),
  flight("PAST", { closestInS: -4 }),
  flight("SOON", { closestInS: 9, altFt: 500 }),
];
const order = (key, isReversed) => sortBoard(SKY, { key, isReversed }).map((one) => one.callsign);

test("coming passes are soonest first, then those that have passed, then the rest", () => {
  expect(order("eta")).toEqual(["SOON", "LATER", "PAST", "GONE", "TAXI", "HOVER"]);
  const { cell } = BOARD_COLUMNS.find(({ key }) => key === "eta");
  expect(SKY.map(cell)).toEqual(["past", "—", "2:10", "—", "past", "0:09"]);
});

test("the ground is the lowest altitude, and an unknown one is last both ways", () => {
  expect(order("altitude")).toEqual(["TAXI", "LATER", "SOON", "PAST", "GONE", "HOVER"]);
  expect(order("altitude", true)).toEqual(["GONE", "PAST", "SOON", "LATER", "TAXI", "HOVER"]);
});
