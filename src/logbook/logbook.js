// Opens the logbook: spots, detections, sessions, the life list and followed airlines.
import { createDetections } from "./detections.js";
import { createFollowedAirlines } from "./followedAirlines.js";
import { createLife } from "./life.js";
import { prepareDatabase, recreateTables } from "./migrate.js";
import { createNudges, createSessions } from "./sessions.js";
import { createSpots } from "./spots.js";
import { createTransfer } from "./transfer.js";
import { createWorkQueue } from "./workQueue.js";

/** Every method is async, and fails with a LogbookError. */
export async function openLogbook({ database, clock }) {
  await prepareDatabase(database);
  const queue = createWorkQueue(database);

  return {
    spots: createSpots(queue, clock),
    detections: createDetections(queue, clock),
    sessions: createSessions(queue, clock),
    nudges: createNudges(queue),
    life: createLife(queue),
    airlines: createFollowedAirlines(queue),
    transfer: createTransfer(queue, clock),

    /** After each commit, `listener` gets some of "spots", "detections", "sessions", "airlines". */
    subscribe: queue.subscribe,

    /** Removes everything, also from the file's free pages and its write-ahead log. */
    async clear() {
      await queue.write(async (_, touch) => {
        await recreateTables(database);
        touch("spots", "detections", "sessions", "airlines");
      });
      await queue.maintain(
        () => database.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);"),
        "The logbook is empty, but its file could not be scrubbed. Clear it once more.",
      );
    },

    /** Closes the database once the work already queued is done. */
    close: () => queue.maintain(() => database.closeAsync(), "The logbook could not be closed."),
  };
}
