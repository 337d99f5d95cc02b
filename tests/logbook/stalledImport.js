// Run as a process by the durability tests: it stops half-way through an import, to be killed.
import { openNodeDatabase } from "../../scripts/support/nodeDatabase.js";
import { manyRows, openTestLogbook, readCsv } from "./support.js";

const { logbook, database } = await openTestLogbook(openNodeDatabase(process.argv[2]));
// A small cache makes SQLite write the unfinished import to disk.
await database.execAsync("PRAGMA cache_size = 10");
const { spots } = await readCsv(manyRows(4000));
await logbook.transfer.importSpots(spots, async (share) => {
  if (share < 0.5) return;
  console.log("half-way");
  await new Promise((resolve) => setTimeout(resolve, 60_000));
});
