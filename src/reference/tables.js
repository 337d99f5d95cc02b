// Batched reads of types, airlines, routes and address blocks. Each resolves to a Map.
import { SELECT_AIRPORTS, toAirport } from "./airports.js";
import { selectByKeys } from "./lookUp.js";
import { nameKey } from "./text.js";

/** A route's stops are airport ids in this base, which keeps 600,000 routes small. */
export const STOP_RADIX = 36;

export const toType = (row) => ({
  code: row.code,
  name: row.name,
  wakeClass: row.wake_class,
  frequencyRank: row.frequency_rank,
  shape: row.shape,
});

export const toAirline = ({ code, name }) => ({ code, name });

/** Pairs each key with `find(key)`, leaving out those that find nothing. */
const mapFound = (keys, find) =>
  new Map(keys.map((key) => [key, find(key)]).filter(([, value]) => value !== undefined));

export async function readTypes(database, codes) {
  const rows = await selectByKeys(database, "SELECT * FROM types WHERE code IN (?)", codes);
  return new Map(rows.map((row) => [row.code, toType(row)]));
}

export async function readAirlines(database, codes) {
  const rows = await selectByKeys(database, "SELECT * FROM airlines WHERE code IN (?)", codes);
  return new Map(rows.map((row) => [row.code, toAirline(row)]));
}

/** A name as written, then by its series (737-8AS is a 737-800), then by its family (A320-214). */
function typeKeysOf(written) {
  // As a code B737 is the 737-700, but before a series its B only says Boeing.
  const name = written
    .replace(/\bB ?(7\d7)(?=[- ]\w)/i, "$1")
    .replace(/(A3\d\d)-\d{3}NX?\b/i, "$1neo");
  return [
    name,
    name.replace(/(\d{3}-\d)\w\w/, (_, series) => `${series}00`),
    name.replace(/-\d{3}\s*$/, ""),
  ].map(nameKey);
}

export async function readTypeCodes(database, names) {
  const sql = "SELECT * FROM type_names WHERE key IN (?)";
  const rows = await selectByKeys(database, sql, [...new Set(names.flatMap(typeKeysOf))]);
  const codes = new Map(rows.map(({ key, code }) => [key, code]));
  return mapFound(names, (name) => codes.get(typeKeysOf(name).find((key) => codes.has(key))));
}

/** By ICAO or IATA code, or by name. "Delta" and "Delta Airlines" are Delta Air Lines. */
export async function readAirlineCodes(database, texts) {
  if (texts.length === 0) return new Map();
  const rows = await database.getAllAsync(
    "SELECT code, iata, name, is_well_known FROM airlines ORDER BY prominence DESC",
    [],
  );
  const shortKey = (name) => nameKey(name).replace(/air(lines?|ways)$/, "");
  // Of airlines that share a key, the most prominent comes last, and so stays.
  const keyed = (list, keyOf) => new Map(list.map((row) => [keyOf(row), row.code]));
  const wellKnown = rows.filter((row) => row.is_well_known === 1);
  const byShortName = keyed(wellKnown, ({ name }) => shortKey(name));
  const byIata = keyed(wellKnown, ({ iata }) => iata);
  const byName = keyed(rows, ({ name }) => nameKey(name));
  const byCode = keyed(rows, ({ code }) => code);
  return mapFound(
    texts,
    (text) =>
      byShortName.get(shortKey(text)) ??
      byCode.get(text.toUpperCase()) ??
      byIata.get(text.toUpperCase()) ??
      byName.get(nameKey(text)),
  );
}

/** Routes are filed without the number's leading zeros: EZY0001 is EZY1, and EZY00AB is EZY0AB. */
const routeKey = (callsign) => callsign.replace(/^([A-Z]{3})0+(?=\d)/, "$1");

export async function readRoutes(database, callsigns) {
  const sql = "SELECT * FROM routes WHERE callsign IN (?)";
  const routes = await selectByKeys(database, sql, callsigns.map(routeKey));
  const stopIds = new Map(
    routes.map(({ callsign, stops }) => [
      callsign,
      stops.split(" ").map((stop) => parseInt(stop, STOP_RADIX)),
    ]),
  );
  const ids = [...new Set([...stopIds.values()].flat())];
  const rows = await selectByKeys(database, `${SELECT_AIRPORTS} WHERE id IN (?)`, ids);
  const airports = new Map(rows.map((row) => [row.id, toAirport(row)]));
  return mapFound(callsigns, (callsign) =>
    stopIds.get(routeKey(callsign))?.map((id) => airports.get(id)),
  );
}

/** Blocks of addresses that do not overlap, in order. Each runs up to the next one's start. */
export const readAddressBlocks = (database) =>
  database.getAllAsync(
    `SELECT start, name, is_military FROM address_blocks
     LEFT JOIN countries ON countries.code = country ORDER BY start`,
    [],
  );

function blockHolding(blocks, address) {
  let [low, high] = [0, blocks.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (blocks[middle].start <= address) low = middle;
    else high = middle - 1;
  }
  return blocks[low];
}

export const findCountries = (blocks, hexes) =>
  mapFound(hexes, (hex) => {
    // A leading "~" marks an address that no country assigned.
    const block = /^[0-9a-f]{6}$/i.test(hex) ? blockHolding(blocks, parseInt(hex, 16)) : null;
    return block?.name ? { name: block.name, isMilitary: block.is_military === 1 } : undefined;
  });
