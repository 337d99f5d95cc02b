// The logbook's database in a browser, where only one tab at a time can hold SQLite's files.
import { LogbookError, unreadableLogbook } from "../logbook/logbookError.js";
import { openStoredDatabase } from "./logbookFiles.js";

export { openMemoryDatabase as openThrowawayDatabase } from "./logbookFiles.js";

// After a reload, the page that is going away holds the lock a moment longer.
const LOCK_WAIT_MS = 2000;
// Each write to a browser's storage is slow, so pages are large and a transaction writes each once.
const STORAGE_SETTINGS = "PRAGMA page_size = 32768; PRAGMA cache_spill = OFF;";

let ownsLogbook = false;

/** Takes a lock that the browser gives back when the tab closes. */
const claimLogbook = () =>
  new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks
      .request("logbook", { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForever)
      .catch(reject);
  });

function explainRefusal(error) {
  if (error.name !== "TimeoutError") throw unreadableLogbook(error);
  throw new LogbookError(
    "otherTab",
    "The logbook is open in another tab. Close that tab, then reload this one.",
    error,
  );
}

export async function openLogbookDatabase() {
  if (!ownsLogbook) await claimLogbook().catch(explainRefusal);
  ownsLogbook = true;
  const database = await openStoredDatabase();
  await database.execAsync(STORAGE_SETTINGS).catch((error) => {
    throw unreadableLogbook(error);
  });
  return database;
}
