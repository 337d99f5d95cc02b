// A logbook on real SQLite with a clock that tests move, and what tests put in it.
import { openNodeDatabase } from "../../scripts/support/nodeDatabase.js";
import { openLogbook } from "../../src/logbook/logbook.js";
import { SESSION_LENGTH_MS } from "../../src/config.js";

export const NOON = new Date(2026, 2, 14, 12).getTime();

export async function openTestLogbook(database = openNodeDatabase()) {
  const clock = { time: NOON, now: () => clock.time };
  return { database, clock, logbook: await openLogbook({ database, clock }) };
}

export const sighting = (changes = {}) => ({
  hex: "40688b",
  callsign: "BAW283",
  registration: "G-XLEA",
  typeCode: "A388",
  distanceKm: 3.2,
  altFt: 4100,
  route: "LHR→LAX",
  ...changes,
});

export const startSession = (logbook, startedAt = NOON) =>
  logbook.sessions.start({ startedAt, endsAt: startedAt + SESSION_LENGTH_MS });

/** Every item of a paged list. */
export async function readAll(readPage, request = {}) {
  const all = [];
  let after = null;
  do {
    const { items, next } = await readPage({ ...request, after });
    all.push(...items);
    after = next;
  } while (after);
  return all;
}

const TYPES = [
  { code: "B738", name: "Boeing 737-800", frequencyRank: 1 },
  { code: "A320", name: "Airbus A320", frequencyRank: 2 },
  { code: "A388", name: "Airbus A380-800", frequencyRank: 90 },
  { code: "SPIT", name: "Supermarine Spitfire", frequencyRank: 700 },
];

export const smallReference = {
  types: async (codes) =>
    new Map(TYPES.filter(({ code }) => codes.includes(code)).map((type) => [type.code, type])),
  typeCodesFor: async (names) =>
    new Map(TYPES.filter(({ name }) => names.includes(name)).map(({ name, code }) => [name, code])),
};
