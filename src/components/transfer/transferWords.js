// What an import or a restore holds and adds, as people read it.
import { countOf } from "../../format.js";

const NOUNS = {
  spots: "spot",
  details: "missing detail",
  detections: "detection",
  sessions: "session",
  followedAirlines: "followed airline",
};

const MOST_TYPES_NAMED = 12;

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
export function previewNotes({ spots, fresh, completions, otherNoteCount, unread, unlistedTypes }) {
  const heldCount = spots.length - fresh.length;
  return [
    heldCount > 0 && `Already in your logbook: ${countOf(heldCount, "spot")}.`,
    completions.length > 0 &&
      `A missing type or note is filled in on ${countOf(completions.length, "spot")}.`,
    otherNoteCount > 0 &&
      `This file has another note for ${countOf(otherNoteCount, "spot")}. The logbook's is kept.`,
    unlistedTypes.length > 0 &&
      `Not in the list of types, and kept as written: ${unlistedTypes.slice(0, MOST_TYPES_NAMED).join(", ")}${unlistedTypes.length > MOST_TYPES_NAMED ? " and more" : ""}.`,
    unread.length > 0 && `Not read: ${listed(unread)}.`,
  ].filter(Boolean);
}
