// The bundled reference data. It opens on first use, so that the sky never waits for it.
import { readAirportsNear, readSurroundings } from "./airports.js";
import { lazily, remembered } from "./lookUp.js";
import { findAirlines, findAirports, findTypes } from "./search.js";
import {
  findCountries,
  readAddressBlocks,
  readAirlineCodes,
  readAirlines,
  readRoutes,
  readTypeCodes,
  readTypes,
  toType,
} from "./tables.js";

async function readCommonTypes(database, limit) {
  const sql = "SELECT * FROM types ORDER BY frequency_rank, code LIMIT ?";
  return (await database.getAllAsync(sql, [limit])).map(toType);
}

async function readAbout(database) {
  const about = await database.getFirstAsync("SELECT * FROM about", []);
  return {
    builtAt: about.built_at,
    hasRoutes: about.route_count > 0,
    routesDate: about.routes_date,
    routeCount: about.route_count,
  };
}

/** `open` resolves to the database. While it fails, every method rejects and tries it again. */
export function createReference(open) {
  const database = lazily(async () => open());
  const query =
    (read) =>
    async (...parameters) =>
      read(await database(), ...parameters);
  const addressBlocks = lazily(query(readAddressBlocks));

  return {
    types: remembered(query(readTypes)),
    airlines: remembered(query(readAirlines)),
    routes: remembered(query(readRoutes)),
    countries: async (hexes) => findCountries(await addressBlocks(), hexes),
    typeCodesFor: remembered(query(readTypeCodes)),
    airlineCodesFor: query(readAirlineCodes),
    surroundings: query(readSurroundings),
    airportsNear: query(readAirportsNear),
    searchAirports: query(findAirports),
    searchAirlines: query(findAirlines),
    searchTypes: query(findTypes),
    commonTypes: query(readCommonTypes),
    about: lazily(query(readAbout)),
  };
}
