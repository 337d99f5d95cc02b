// Reads the feed's raw records into fixes. Written by hand: it runs on every record of every poll.
import { POSITION_LIFETIME_S } from "../config.js";

const HEX = /^~?[0-9a-f]{6}$/;
const CALLSIGN = /^(?!0+$)[A-Z0-9][A-Z0-9-]{1,7}$/;
const REGISTRATION = /^[A-Z0-9][A-Z0-9+. -]{1,11}$/;
const TYPE_CODE = /^[A-Z0-9]{2,4}$/;
const CATEGORY = /^[A-D][0-7]$/;
const SQUAWK = /^[0-7]{4}$/;
const EMERGENCY = /^[a-z_]{1,20}$/;
const GROUND_EQUIPMENT = new Set(["TWR", "GND", "SERV"]);
const EMERGENCY_SQUAWKS = new Map([
  ["7500", "unlawful"],
  ["7600", "nordo"],
  ["7700", "general"],
]);
const MILITARY_FLAG = 1;
const LOWEST_FT = -3000;
const HIGHEST_FT = 150_000;
const FASTEST_KT = 2500;
const STEEPEST_FT_MIN = 40_000;

const within = (value, least, most) =>
  typeof value === "number" && value >= least && value <= most ? value : null;

function matching(value, pattern) {
  if (typeof value !== "string") return null;
  const text = value.trim().toUpperCase();
  return pattern.test(text) ? text : null;
}

function emergencyOf(declared, squawk) {
  const isDeclared = declared !== "none" && typeof declared === "string";
  if (isDeclared && EMERGENCY.test(declared)) return declared;
  return EMERGENCY_SQUAWKS.get(squawk) ?? null;
}

/** A fix, or the name of the rule that leaves the record out. */
function readRecord(record, hex) {
  if (hex === null) return "malformed";
  const category = matching(record.category, CATEGORY);
  const typeCode = matching(record.t, TYPE_CODE);
  if (category?.[0] === "C" || GROUND_EQUIPMENT.has(typeCode)) return "notAircraft";
  if (record.lat === undefined && record.lon === undefined) return "noPosition";
  const lat = within(record.lat, -90, 90);
  const lon = within(record.lon, -180, 180);
  const ageS = within(record.seen_pos ?? 0, -1, Infinity);
  if (lat === null || lon === null || ageS === null) return "malformed";
  if (ageS >= POSITION_LIFETIME_S) return "oldPosition";

  const isOnGround = record.alt_baro === "ground";
  const squawk = matching(record.squawk, SQUAWK);
  return {
    hex,
    callsign: matching(record.flight, CALLSIGN),
    registration: matching(record.r, REGISTRATION),
    typeCode,
    category,
    squawk,
    emergencyKind: emergencyOf(record.emergency, squawk),
    isMilitary: typeof record.dbFlags === "number" && (record.dbFlags & MILITARY_FLAG) !== 0,
    isFromRadar: typeof record.type === "string" && record.type.startsWith("tisb"),
    lat,
    lon,
    ageS: ageS > 0 ? ageS : 0,
    // The moment of the fix on the phone's time, set once its answer is dated.
    at: 0,
    isOnGround,
    pressureFt: within(record.alt_baro, LOWEST_FT, HIGHEST_FT),
    ellipsoidFt: within(record.alt_geom, LOWEST_FT, HIGHEST_FT),
    speedKt: within(record.gs, 0, FASTEST_KT),
    trackDeg: within(
      record.track ?? (isOnGround ? record.true_heading : record.calc_track),
      0,
      360,
    ),
    climbFtMin: within(record.baro_rate ?? record.geom_rate, -STEEPEST_FT_MIN, STEEPEST_FT_MIN),
  };
}

function hexOf(record) {
  if (typeof record?.hex !== "string") return null;
  const hex = record.hex.toLowerCase();
  return HEX.test(hex) ? hex : null;
}

/** Every record ends up in `fixes`, or in `leftOut` with the rule that put it there. */
export function readRecords(records) {
  const fixes = [];
  const leftOut = [];
  for (let index = 0; index < records.length; index++) {
    const hex = hexOf(records[index]);
    const reading = readRecord(records[index], hex);
    if (typeof reading === "string") leftOut.push({ hex, rule: reading });
    else fixes.push(reading);
  }
  return { fixes, leftOut };
}
