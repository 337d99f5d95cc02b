// The phone's clock can be set back, and the feed's can stand still. Ages rely on neither.

/** Follows `clock`, but never runs backwards. Take `shiftMs()` off its times to show them. */
export function createSteadyClock(clock) {
  let latest = -Infinity;
  let shiftMs = 0;
  return {
    now() {
      const reading = clock.now() + shiftMs;
      if (reading < latest) shiftMs += latest - reading;
      else latest = reading;
      return latest;
    },
    shiftMs: () => shiftMs,
  };
}

/**
 * Dates answers on the phone's time. A new answer dates from its receipt; one that the feed's own
 * clock shows to be a repeat, or older, dates from when it was new.
 */
export function createAnswerDating() {
  let newest = null;
  let previousFeedNow = null;
  return (feedNow, receivedAt) => {
    if (!Number.isFinite(feedNow)) return receivedAt;
    // Two rising answers in a row below the newest mean that the feed's clock was set back.
    const isNew = newest === null || feedNow > newest.feedNow;
    const wasSetBack = !isNew && feedNow < newest.feedNow && feedNow > previousFeedNow;
    previousFeedNow = feedNow;
    if (isNew || wasSetBack) newest = { feedNow, receivedAt };
    return newest.receivedAt - (newest.feedNow - feedNow);
  };
}
