// A made-up ten-year log as CSV, in which a few types and airlines are common and most are rare.

const TYPE_COUNT = 400;
const AIRLINE_COUNT = 150;
const SPOTS_PER_TAIL = 2;
const FIRST_SPOT_AT = Date.UTC(2016, 0, 1);
const SPAN_MS = Date.UTC(2026, 0, 1) - FIRST_SPOT_AT;

const letters = (number, length) =>
  Array.from({ length }, (_, place) =>
    String.fromCharCode(65 + (Math.floor(number / 26 ** (length - 1 - place)) % 26)),
  ).join("");

/** An evenly spread share between 0 and 1, the same on every run. */
const spread = (index, irrational) => (index * irrational) % 1;

/** The item of rank n is picked about 1/n as often as the first. */
const skewed = (items, share) => items[Math.floor(items.length ** share) - 1];

export async function generateLog(spotCount, reference) {
  const common = (await reference.commonTypes(TYPE_COUNT)).map(({ code }) => code);
  const types = [...new Set(["B738", ...common])];
  const airlines = ["BAW", ...Array.from({ length: AIRLINE_COUNT }, (_, at) => letters(at, 3))];
  const lines = Array.from({ length: spotCount }, (_, index) => {
    const tail = Math.floor((spread(index, Math.SQRT2) * spotCount) / SPOTS_PER_TAIL);
    return [
      `G-${letters(tail, 4)}`,
      skewed(types, spread(tail, Math.PI)),
      new Date(FIRST_SPOT_AT + (index * SPAN_MS) / spotCount).toISOString(),
      `${skewed(airlines, spread(tail, Math.E))}${index % 900}`,
      index % 5 === 0 ? "Low over the fence in evening light" : "",
    ].join();
  });
  return ["Registration,Type,Date,Callsign,Note", ...lines].join("\n");
}
