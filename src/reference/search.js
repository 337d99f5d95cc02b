// Search for airports, airlines and types. SQLite picks a short list, and fuse.js ranks typing slips.
import Fuse from "fuse.js";

import { AIRPORT_SIZES, SELECT_AIRPORTS, toAirport } from "./airports.js";
import { toAirline, toType } from "./tables.js";
import { foldText, nameKey } from "./text.js";

const RESULT_LIMIT = 12;
const SHORT_LIST_LIMIT = 60;
const QUERY_LIMIT_CHARACTERS = 48;
const SHORTEST_SLIP_CHARACTERS = 4;
export const SHORTEST_PLACE_CHARACTERS = 2;
const FUZZY_OPTIONS = { keys: ["terms"], ignoreLocation: true, ignoreFieldNorm: true };
const SLIP_THRESHOLD = 0.34;

/** Nearly every airport's name has one of these, so they are neither stored nor searched. */
export const COMMON_AIRPORT_WORDS = /\b(airport|airfield|airstrip|international|intl)\b/g;

// `order` puts the best-known rows first. Words after a query's first may also match `laterTerms`.
const AIRPORTS = {
  select: SELECT_AIRPORTS,
  scope: "size IS NOT NULL",
  order: "id",
  laterTerms: "terms || ' ' || lower(coalesce(region, '')) || country_terms",
};
const AIRLINES = { select: "SELECT * FROM airlines", order: "prominence" };
const TYPES = { select: "SELECT * FROM types", order: "frequency_rank" };

const queryOf = (text) => foldText(text.slice(0, QUERY_LIMIT_CHARACTERS));

const shortList = (database, { select, scope = "1", order }, condition, parameters) =>
  database.getAllAsync(
    `${select} WHERE ${scope} AND (${condition}) ORDER BY ${order} LIMIT ${SHORT_LIST_LIMIT}`,
    parameters,
  );

/** Rows in which each word of the query starts a word. */
function byWords(database, table, query) {
  const starts = query.split(" ").map((word) => ` ${word}`);
  const { laterTerms = "terms" } = table;
  const tests = starts.map((_, place) => `instr(${place === 0 ? "terms" : laterTerms}, ?)`);
  return shortList(database, table, tests.join(" AND "), starts);
}

/** Rows that share the most runs of three letters with the query, ranked by fuse.js. */
async function byLikeness(database, table, query) {
  if (query.length < SHORTEST_SLIP_CHARACTERS) return [];
  const runs = [...query.slice(1)].map((_, index) => ` ${query}`.slice(index, index + 3));
  const shared = runs.map(() => "(instr(terms, ?) > 0)").join(" + ");
  // Two swapped letters spoil up to four runs, so well-known rows get in with fewer.
  const ranked = { ...table, order: `${shared} DESC, ${table.order}` };
  const rows = [
    ...(await shortList(database, table, `${shared} >= ?`, [
      ...runs,
      Math.max(1, runs.length - 4),
    ])),
    ...(await shortList(database, ranked, `${shared} >= 2`, [...runs, ...runs])),
  ];
  return new Fuse(rows, { ...FUZZY_OPTIONS, threshold: SLIP_THRESHOLD })
    .search(query)
    .map(({ item }) => item);
}

/** Matches by word, or failing that by likeness. */
async function byName(database, table, query) {
  const rows = await byWords(database, table, query);
  return rows.length > 0 ? rows : byLikeness(database, table, query);
}

function firstResults(rows, keyOf) {
  return [...new Map(rows.map((row) => [keyOf(row), row])).values()].slice(0, RESULT_LIMIT);
}

const isInCity = (city) => (row) => foldText(row.city ?? "") === city;

/** "Portland Maine" names a state, which the tables do not spell out, so Portland is the answer. */
async function airportsByName(database, query) {
  const rows = await byWords(database, AIRPORTS, query);
  if (rows.length > 0) return rows;
  const city = query.split(" ").slice(0, -1).join(" ");
  const inCity = city ? (await byWords(database, AIRPORTS, city)).filter(isInCity(city)) : [];
  return inCity.length > 0 ? inCity : byLikeness(database, AIRPORTS, query);
}

/** Each result also has `region`, a state's code or null, to tell one Springfield from another. */
export async function findAirports(database, text) {
  const query = foldText(queryOf(text).replace(COMMON_AIRPORT_WORDS, ""));
  if (query.length < SHORTEST_PLACE_CHARACTERS) return [];
  const code = query.toUpperCase();
  const coded = /^\w{3,4}$/.test(code)
    ? await shortList(database, AIRPORTS, "iata = ? OR icao = ?", [code, code])
    : [];
  const named = await (coded.length > 0
    ? byWords(database, AIRPORTS, query)
    : airportsByName(database, query));

  const isServed = (row) => AIRPORT_SIZES[row.size] !== "small";
  const words = query.split(" ");
  const wholeWords = named.filter((row) =>
    words.every((word) => `${row.terms} `.includes(` ${word} `)),
  );
  const inCity = named.filter(isInCity(query));
  // "Lima" is Peru's capital, and "LIMA" is the code of an airfield in Turin.
  const isTypedAsCode = text === text.toUpperCase();
  const rows = [
    ...(isTypedAsCode ? coded : []),
    ...inCity.filter(isServed),
    ...coded.filter(isServed),
    ...wholeWords.filter(isServed),
    ...coded,
    ...inCity,
    ...named,
  ];
  return firstResults(rows, (row) => row.id).map((row) => ({
    ...toAirport(row),
    region: row.region,
  }));
}

export async function findAirlines(database, text) {
  const query = queryOf(text);
  if (!query) return [];
  const code = query.toUpperCase();
  const coded = await shortList(database, AIRLINES, "code = ? OR iata = ?", [code, code]);
  // People put spaces in "Ryan Air" and "Jet Blue".
  const joined = query.includes(" ") ? await byWords(database, AIRLINES, nameKey(query)) : [];
  const exact = [...coded, ...joined];
  const named = await (exact.length > 0 ? byWords : byName)(database, AIRLINES, query);
  // "Jet" is the start of JetBlue before it is some small operator's code.
  const isWellKnown = (row) => row.is_well_known === 1;
  const rows = [...exact.filter(isWellKnown), ...named.filter(isWellKnown).slice(0, 3)];
  return firstResults([...rows, ...exact, ...named], (row) => row.code).map(toAirline);
}

export async function findTypes(database, text) {
  const query = queryOf(text);
  if (!query) return [];
  const exact = await shortList(
    database,
    TYPES,
    "code IN (SELECT code FROM type_names WHERE key = ?)",
    [nameKey(query)],
  );
  const named = await (exact.length > 0 ? byWords : byName)(database, TYPES, query);
  return firstResults([...exact, ...named], (row) => row.code).map(toType);
}
