// What an import or a restore holds and adds, as people read it.
import { countOf } from "../../format.js";

const NOUNS = {
  spots: "spot",
  detections: "detection",
  sessions: "session",
  followedAirlines: "followed airline",
};

const listed = (phrases) =>
  phrases.length > 1 ? `${phrases.slice(0, -1).join(", ")} and ${phrases.at(-1)}` : phrases.join();

/** "3 spots and 1 session", or "" if every count is zero. */
export const addedPhrase = (added) =>
  listed(
    Object.entries(NOUNS)
      .filter(([table]) => added[table] > 0)
      .map(([table, noun]) => countOf(added[table], noun)),
  );

/** What the preview has to say besides its lists. */
export function previewNotes({ spots, fresh, unread }) {
  const heldCount = spots.length - fresh.length;
  return [
    heldCount > 0 && `Already in your logbook: ${countOf(heldCount, "spot")}.`,
    unread.length > 0 && `Not read: ${listed(unread)}.`,
  ].filter(Boolean);
}
