// Moves a whole log in or out. Whatever comes in does so in one transaction: all of it, or none.
import { BACKUP_LIMIT_BYTES, BACKUP_TABLES, backupColumns, backupText } from "./backupFormat.js";
import { inBatches, stepProgress } from "./batches.js";
import { csvHeader, csvLines } from "./csvExport.js";
import { completeSpots, dropImportedCopies, findFreshSpots } from "./heldSpots.js";
import { readTypeCodes } from "./lifeEntries.js";
import { LogbookError } from "./logbookError.js";
import { detectionRow, insertRows, spotRow } from "./rows.js";
import { MEGABYTE } from "./textFile.js";

// A session that was running when the backup was made does not start again.
const finishedSession = (session, createdAt) =>
  session.status === "active"
    ? { ...session, status: "ended", endedAt: Math.min(createdAt, session.endsAt) }
    : session;

const KEEP_HELD = "ON CONFLICT DO NOTHING";
// A spot whose session was deleted since the backup gets it back.
const RELINK_HELD = `ON CONFLICT (id) DO UPDATE SET
  sessionId = coalesce(sessionId, excluded.sessionId),
  detectionId = coalesce(detectionId, excluded.detectionId)`;
const RESTORE = {
  sessions: { toRow: finishedSession, ending: KEEP_HELD },
  detections: { toRow: detectionRow, ending: KEEP_HELD },
  spots: { toRow: spotRow, ending: RELINK_HELD },
  followedAirlines: { toRow: (airline) => airline, ending: KEEP_HELD },
};

/** Turns a table into text a batch at a time, so that its rows are never all in memory. */
async function textBatches(database, { table, columns, order }, toText, onProgress) {
  const { rowids } = await database.getFirstAsync(
    `SELECT json_group_array(rowid) AS rowids FROM (SELECT rowid AS rowid FROM ${table} ORDER BY ${order})`,
  );
  const texts = [];
  const readBatch = async (batch) => {
    const rows = await database.getAllAsync(
      `SELECT ${columns} FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?)) ORDER BY ${order}`,
      [JSON.stringify(batch)],
    );
    texts.push(toText(rows));
  };
  await inBatches(JSON.parse(rowids), readBatch, onProgress);
  return texts;
}

async function writeBackup(database, createdAt, onProgress) {
  const rowsByTable = {};
  let bytes = 0;
  for (const [index, table] of BACKUP_TABLES.entries()) {
    const columns = backupColumns(table);
    const toText = (rows) => {
      const text = rows.map((row) => JSON.stringify(columns.map((name) => row[name]))).join(",\n");
      bytes += new TextEncoder().encode(text).length;
      // The spare megabyte covers the header. A backup that cannot be restored is worse than none.
      if (bytes > BACKUP_LIMIT_BYTES - MEGABYTE) {
        throw new LogbookError(
          "tooLarge",
          `The backup would be over ${BACKUP_LIMIT_BYTES / MEGABYTE} MB. Delete some old sessions, which keeps their spots, and try again.`,
        );
      }
      return text;
    };
    const source = { table, columns: columns.join(), order: "rowid" };
    const progress = stepProgress(onProgress, index, BACKUP_TABLES.length);
    rowsByTable[table] = (await textBatches(database, source, toText, progress)).join(",\n");
  }
  return backupText(createdAt, rowsByTable);
}

async function mergeBackup(database, backup, onProgress) {
  const total = BACKUP_TABLES.reduce((sum, table) => sum + backup[table].length, 0);
  const added = {};
  let done = 0;
  for (const table of BACKUP_TABLES) {
    const { toRow, ending } = RESTORE[table];
    const count = async () =>
      (await database.getFirstAsync(`SELECT count(*) AS n FROM ${table}`)).n;
    const before = await count();
    if (table === "spots") await dropImportedCopies(database, backup.spots);
    await inBatches(backup[table], async (batch) => {
      const rows = batch.map((record) => toRow(record, backup.createdAt));
      await insertRows(database, table, rows, ending);
      done += batch.length;
      await onProgress?.(done / total);
    });
    added[table] = (await count()) - before;
  }
  return added;
}

/** Each `onProgress(share)` is awaited, and must not wait for the logbook. */
export function createTransfer(queue, clock) {
  return {
    /** The text of a CSV file, oldest spot first. */
    exportCsv: (onProgress) =>
      queue.read(async (database) => {
        const source = { table: "spots", columns: "*", order: "sortKey, serial" };
        return csvHeader() + (await textBatches(database, source, csvLines, onProgress)).join("");
      }),

    /** What importing `readSpotFile`'s spots would do: `findFreshSpots`, and `newTypeCount`. */
    previewImport: (spots) =>
      queue.read(async (database) => {
        const found = await findFreshSpots(database, spots);
        const newTypes = new Set(
          [...found.fresh, ...found.completions].map(({ typeCode }) => typeCode).filter(Boolean),
        );
        for (const code of await readTypeCodes(database)) newTypes.delete(code);
        return { ...found, newTypeCount: newTypes.size };
      }),

    /** Fills in held spots, adds those that are not held yet, and resolves to their number. */
    importSpots: (spots, onProgress) =>
      queue.write(async (database, touch) => {
        const { fresh, completions } = await findFreshSpots(database, spots);
        await inBatches(completions, (batch) => completeSpots(database, batch));
        const toRow = (spot) => spotRow({ ...spot, source: "import" });
        await inBatches(
          fresh,
          (batch) => insertRows(database, "spots", batch.map(toRow)),
          onProgress,
        );
        touch("spots");
        return fresh.length;
      }),

    /** The text of a backup file. */
    makeBackup: (onProgress) =>
      queue.read((database) => writeBackup(database, clock.now(), onProgress)),

    /**
     * Adds what `readBackupFile` read and the logbook lacks, and overwrites nothing. Resolves to
     * the numbers added: `{ sessions, detections, spots, followedAirlines }`.
     */
    restoreBackup: (backup, onProgress) =>
      queue.write((database, touch) => {
        touch("spots", "detections", "sessions", "airlines");
        return mergeBackup(database, backup, onProgress);
      }),
  };
}
