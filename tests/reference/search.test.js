// Searching airports, airlines and types as people type them.
import * as property from "fast-check";

import { openNodeReference } from "../../scripts/support/openReference.js";

let reference;
beforeAll(async () => (reference = await openNodeReference()));

const codes = async (search, text) => (await reference[search](text)).map(({ code }) => code);

test.each([
  ["london", "LHR"],
  ["Zurich", "ZRH"],
  ["sao paulo", "GRU"],
  ["new york", "JFK"],
  ["brussels", "BRU"],
  ["LHR", "LHR"],
  ["egll", "LHR"],
  ["heathrw", "LHR"],
  ["haethrow", "LHR"],
  ["lodnon", "LHR"],
  ["lon", "LHR"],
  ["München", "MUC"],
  ["milan", "MXP"],
  ["tokyo", "HND"],
  ["washington", "DCA"],
  ["Lima", "LIM"],
  ["LIMA", "LIMA"],
  ["saint louis", "STL"],
  ["O’Hare International Airport", "ORD"],
  ["london, canada", "YXU"],
  ["Birmingham UK", "BHX"],
  ["Portland, ME", "PWM"],
  ["duxford", "EGSU"],
])("%j finds %s first", async (text, code) => {
  expect((await codes("searchAirports", text))[0]).toBe(code);
});

test("a city's other airports follow, and a state's name does not hide them", async () => {
  expect((await codes("searchAirports", "new york")).slice(0, 3).sort()).toEqual([
    "EWR",
    "JFK",
    "LGA",
  ]);
  expect((await reference.searchAirports("portland maine")).slice(0, 2)).toMatchObject([
    { code: "PDX", region: "OR" },
    { code: "PWM", region: "ME" },
  ]);
});

test("closed fields stay out", async () => {
  const found = await reference.searchAirports("berlin tegel");
  expect(found[0].code).toBe("BER");
  expect(found.filter(({ name }) => /Tegel\b/.test(name))).toEqual([]);
});

test.each([
  ["british", "BAW"],
  ["ba", "BAW"],
  ["BAW", "BAW"],
  ["U2", "EZY"],
  ["ryan air", "RYR"],
  ["luftansa", "DLH"],
  ["aeromexico", "AMX"],
])("the airline %j is %s", async (text, code) => {
  expect((await codes("searchAirlines", text))[0]).toBe(code);
});

test.each([
  ["737", "B738"],
  ["b77w", "B77W"],
  ["a380", "A388"],
  ["q400", "DH8D"],
  ["dreamliner", "B789"],
  ["boing 747", "B744"],
])("the type %j is %s", async (text, code) => {
  expect((await codes("searchTypes", text))[0]).toBe(code);
});

test.each(["searchAirports", "searchAirlines", "searchTypes"])(
  "%s takes any text as text, and lists nothing twice",
  async (search) => {
    for (const text of ["", "  ", "%", "_", "'; --"]) expect(await codes(search, text)).toEqual([]);
    await property.assert(
      property.asyncProperty(property.string({ maxLength: 80 }), async (text) => {
        const found = await codes(search, text);
        expect(found).toEqual([...new Set(found)].slice(0, 12));
      }),
      { numRuns: 15 },
    );
  },
);
