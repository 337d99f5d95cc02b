// Tells which spots of a file the logbook holds already, so that none comes in twice.
import { timeOfDay } from "./moments.js";
import { tailKeyOf } from "./rows.js";

const aircraftOf = (spot) => tailKeyOf(spot.registration) ?? spot.hex ?? `type ${spot.typeCode}`;

// The time on the spotter's clock, to the minute: a spreadsheet drops seconds and offsets.
const minuteOf = (spot) => timeOfDay(spot)?.slice(0, 5);

const EXACT_COPY = {
  keyOf: (spot) => [spot.day, timeOfDay(spot), spot.typeCode, spot.note],
  fits: () => true,
};
// From the closest likeness to the loosest. A note or type corrected since does not hide a spot,
// and a row that says no more than "I saw it" is covered by a spot that says when.
const LIKENESSES = [
  EXACT_COPY,
  { keyOf: (spot) => [spot.day, minuteOf(spot)], fits: () => true },
  { keyOf: (spot) => [spot.day], fits: (spot) => spot.spottedAt === null && !spot.note },
  { keyOf: () => [], fits: (spot) => spot.day === null && !spot.note },
];

/** Each held spot accounts for one row only, so two like rows in a file stay two spots. */
function withoutHeld(spots, held, likenesses = LIKENESSES) {
  let unmatched = spots;
  let unclaimed = held;
  for (const { keyOf, fits } of likenesses) {
    if (unmatched.length === 0 || unclaimed.length === 0) break;
    const fullKey = (spot) => `${aircraftOf(spot)}|${keyOf(spot).join("|")}`;
    const groups = new Map();
    for (const spot of unclaimed) {
      const key = fullKey(spot);
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(spot);
    }
    unmatched = unmatched.filter((spot) => !(fits(spot) && groups.get(fullKey(spot))?.pop()));
    unclaimed = [...groups.values()].flat();
  }
  return unmatched;
}

/** `{ fresh, newTailCount }`: the spots to add, and how many tails they bring. */
export async function findFreshSpots(database, spots) {
  const tailKeys = new Set(spots.map(({ registration }) => tailKeyOf(registration)));
  const held = await database.getAllAsync(
    `SELECT registration, tailKey, hex, typeCode, day, spottedAt, utcOffsetMin, note FROM spots
     WHERE tailKey IN (SELECT value FROM json_each(?)) OR (tailKey IS NULL AND ?)`,
    [JSON.stringify([...tailKeys]), Number(tailKeys.has(null))],
  );
  tailKeys.delete(null);
  for (const { tailKey } of held) tailKeys.delete(tailKey);
  return { fresh: withoutHeld(spots, held), newTailCount: tailKeys.size };
}

/** Deletes the spots that came in by CSV and that a backup is about to bring in full. */
export async function dropImportedCopies(database, restored) {
  const restoredIds = new Set(restored.map(({ id }) => id));
  const held = await database.getAllAsync(
    "SELECT id, source, registration, hex, typeCode, day, spottedAt, utcOffsetMin, note FROM spots",
  );
  const heldIds = new Set(held.map(({ id }) => id));
  const imported = held.filter(({ id, source }) => source === "import" && !restoredIds.has(id));
  const arriving = restored.filter(({ id }) => !heldIds.has(id));
  const kept = new Set(withoutHeld(imported, arriving, [EXACT_COPY]));
  const copyIds = imported.filter((spot) => !kept.has(spot)).map(({ id }) => id);
  await database.runAsync("DELETE FROM spots WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(copyIds),
  ]);
}
