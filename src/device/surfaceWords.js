// The lines that Android's card and widget, and the browser's panel, make from a prepared state.
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { joinFacts } from "../format.js";

export const clockTime = (time) => format(time, "HH:mm");

export const figuresLine = ({ look, altitude, distance }) => joinFacts(look, altitude, distance);

/** These surfaces can outlive the app, so they always say how old their facts are. */
export function ageLine({ updatedAt, isOld }, now) {
  const moment = format(updatedAt, isSameDay(updatedAt, now) ? "HH:mm" : "d MMM, HH:mm");
  return `${isOld ? "Last update" : "Updated"} ${moment}`;
}
