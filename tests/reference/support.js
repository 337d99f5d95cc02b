// What the reference tests share: whether the real archive is at hand, and a small one of our own.
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { create } from "tar";

export const hasStandingData = existsSync(process.env.STANDING_DATA ?? "");

/** A folder that is removed after the test file's last test. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "reference-"));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

// Invented rows in the standing data's layout. Only the airports' codes and places are real.
const SMALL_TABLES = {
  "airlines/schema-01/airlines.csv": [
    "Code,Name,ICAO,IATA",
    "QQA,Quill &amp; Quiver Air,QQA,Q1",
    "BAW,A Legal Name plc,BAW,BA",
  ],
  "airports/schema-01/E/EG.csv": [
    "Code,Name,ICAO,IATA,Location,CountryISO2,Latitude,Longitude,AltitudeFeet",
    "EGLL,Heathrow,EGLL,LHR,London,GB,51.47,-0.46,80",
    "EBBR,Brussels,EBBR,BRU,Zaventem,BE,50.9,4.48,180",
    "EGQX,Invented Field,EGQX,,Quillby,GB,55,1,",
  ],
  "code-blocks/schema-01/code-blocks.csv": [
    "Start,Finish,IsMilitary,CountryISO2",
    "000000,7FFFFF,0,ZZ",
    "100000,10FFFF,0,GB",
    "108000,1080FF,1,GB",
  ],
  "countries/schema-01/countries.csv": ["ISO,Name", "ZZ,Unassigned"],
  "model-type/schema-01/Q.csv": [
    "ICAO,Manufacturer,Model,EngineTypeCode,SpeciesCode,WakeTurbulenceCode,IsActive",
    "QQ1,Licensee,Copy,T,H,L,1",
    "QQ1,Quill,Hover,T,H,L/M,1",
    "QQ1,Quill,Hover Plus,T,H,L,1",
    "-GND,,Ground vehicle,,,,1",
  ],
  "routes/schema-01/Q/QQA-all.csv": [
    "Callsign,AirlineCode,AirportCodes",
    "QQA1,QQA,EGLL-EBBR",
    "QQA0AB,QQA,EBBR-EGLL-EGQX",
    "QQA9,QQA,EGLL-NONE",
  ],
};

/** Writes the small archive into `folder`. GitHub puts everything in a `wrapper` folder. */
export function writeSmallArchive(folder, { wrapper = ".", extraRoutes = [] } = {}) {
  const tree = mkdtempSync(join(folder, "tree-"));
  for (const [path, lines] of Object.entries(SMALL_TABLES)) {
    const file = join(tree, wrapper, path);
    mkdirSync(dirname(file), { recursive: true });
    const rows = path.startsWith("routes") ? [...lines, ...extraRoutes] : lines;
    writeFileSync(file, `\uFEFF${rows.join("\r\n")}\r\n`);
  }
  create({ file: `${tree}.tar.gz`, cwd: tree, gzip: true, sync: true }, [wrapper]);
  return `${tree}.tar.gz`;
}
