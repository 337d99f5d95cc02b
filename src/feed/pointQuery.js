// What the feed is told: a rounded point, a radius and the app's name. Nothing finer gets through.
import { APP_NAME } from "../config.js";
import { FeedError } from "./feedError.js";

const LARGEST_QUERY_NM = 250;
const POINT_PATH = /^\/v2\/point\/(-?\d{1,2}(?:\.\d\d?)?)\/(-?\d{1,3}(?:\.\d\d?)?)\/(\d{1,3})$/;

/** `{ lat, lon, radiusNm }`, or null for any other path and for a third decimal. */
export function readPointPath(path) {
  const match = POINT_PATH.exec(path);
  if (!match) return null;
  const [lat, lon, radiusNm] = match.slice(1).map(Number);
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isOnEarth && radiusNm <= LARGEST_QUERY_NM ? { lat, lon, radiusNm } : null;
}

/** It throws instead of rounding, so that a slip in the caller's rounding cannot go unseen. */
export function pointPath(lat, lon, radiusNm) {
  const path = `/v2/point/${lat}/${lon}/${radiusNm}`;
  if (!readPointPath(path)) {
    throw new FeedError("The request was not sent: its position or radius was not rounded.");
  }
  return path;
}

// "LivePlaneSpotting/1.0.0 (contact)". The feed refuses a blank or generic one.
function userAgentOf(version, contact) {
  const product = `${APP_NAME.replace(/ /g, "")}/${version}`;
  // A header with any other character makes Android's HTTP client throw.
  const printable = contact?.replace(/[^ -~]/g, "").trim();
  return printable ? `${product} (${printable})` : product;
}

/** The feed's part of the app's build configuration. `feedUrl` is null unless FEED_URL was set. */
export const readFeedConfig = (appConfig) => ({
  feedUrl: appConfig?.extra?.feedUrl ?? null,
  userAgent: userAgentOf(appConfig?.version, appConfig?.extra?.feedContact),
});
