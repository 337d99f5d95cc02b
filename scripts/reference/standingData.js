// Reads the archive of vradarserver/standing-data, with or without GitHub's wrapping folder.
import { list } from "tar";

import { parseTable } from "./sources.js";

// Each folder, and the columns that the build relies on.
const FOLDERS = {
  airlines: ["ICAO", "IATA", "Name"],
  airports: ["Code", "Name", "IATA", "Latitude", "Longitude"],
  "code-blocks": ["Start", "Finish", "IsMilitary", "CountryISO2"],
  countries: ["ISO", "Name"],
  "model-type": ["ICAO", "Manufacturer", "Model", "WakeTurbulenceCode"],
  routes: ["Callsign", "AirlineCode", "AirportCodes"],
};
const TABLE_PATH = /(?:^|\/)([a-z-]+)\/schema-01\/.*\.csv$/;

const emptyTables = () => Object.fromEntries(Object.keys(FOLDERS).map((folder) => [folder, []]));

export const NO_STANDING_DATA = { ...emptyTables(), date: null };

/** Each folder's rows, and `date`, when the newest file changed. Throws if any folder is lacking. */
export function readStandingData(file, folders = Object.keys(FOLDERS)) {
  const files = [];
  list({
    file,
    sync: true,
    strict: true,
    onReadEntry(entry) {
      const folder = TABLE_PATH.exec(entry.path)?.[1];
      if (!folders.includes(folder)) return;
      const chunks = [];
      entry.on("data", (chunk) => chunks.push(chunk));
      files.push({ folder, chunks, changedAt: entry.mtime.getTime() });
    },
  });

  const tables = emptyTables();
  for (const { folder, chunks } of files) {
    for (const row of parseTable(Buffer.concat(chunks).toString())) tables[folder].push(row);
  }
  for (const folder of folders) {
    const [first = {}] = tables[folder];
    if (!FOLDERS[folder].every((column) => column in first)) {
      throw new Error(`the archive has no usable ${folder} table`);
    }
  }
  return { ...tables, date: Math.max(...files.map(({ changedAt }) => changedAt)) };
}
