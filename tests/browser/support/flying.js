// A feed whose aircraft really moves.
import { HOUR_MS, NAUTICAL_MILE_KM } from "../../../src/config.js";
import { pointAt } from "../../../src/sky/geometry.js";

/** Flies `record` straight on, by the page's clock. Hand the result to `standIn.answer`. */
export function flying(page, record) {
  let startedAt;
  return async () => {
    const now = await page.evaluate(() => Date.now());
    startedAt ??= now;
    const flownKm = (record.gs * NAUTICAL_MILE_KM * (now - startedAt)) / HOUR_MS;
    return [{ ...record, ...pointAt(record, record.track, flownKm) }];
  };
}
