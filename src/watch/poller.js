// Asks the source and keeps the diagnostics. It is only ever handed the rounded position.
import { FOREGROUND_POLL_MS, OFFLINE_AFTER_MS } from "../config.js";
import { readRecords } from "../feed/records.js";
import { queryRadiusNm } from "../sky/rounding.js";
import { createAnswerDating } from "./clocks.js";

const REPEATING = "The feed is repeating an old answer.";
const NO_DIAGNOSTICS = {
  lastFetchAt: null,
  latencyMs: null,
  errorCount: 0,
  lastError: null,
  lastErrorAt: null,
  paceMs: FOREGROUND_POLL_MS,
  lastRequest: null,
  bytesReceived: 0,
  longestGapMs: 0,
  skippedRecords: 0,
  lastProblem: null,
};

const wordsOf = (error) => error?.message || String(error);

export function createPoller({ steady, source, pace }) {
  let dateAnswer = createAnswerDating();
  let lastAsk = null;
  let diagnostics = NO_DIAGNOSTICS;

  function note(changes) {
    diagnostics = { ...diagnostics, ...changes };
  }

  /** Outside a session the app stops polling when it is put away, and that is no fault. */
  function noteGap(askedAt, isInSession) {
    const gapMs = askedAt - (lastAsk?.askedAt ?? askedAt);
    const isPause = gapMs > OFFLINE_AFTER_MS && !(isInSession && lastAsk.isInSession);
    if (!isPause && gapMs > diagnostics.longestGapMs) note({ longestGapMs: gapMs });
    lastAsk = { askedAt, isInSession };
  }

  async function ask(request, askedAt) {
    try {
      const { ac, now, bytes } = await source.fetchNear(request.lat, request.lon, request.radiusNm);
      const receivedAt = steady.now();
      const { fixes, leftOut } = readRecords(ac);
      note({
        lastFetchAt: receivedAt - steady.shiftMs(),
        latencyMs: receivedAt - askedAt,
        bytesReceived: diagnostics.bytesReceived + (bytes ?? 0),
        skippedRecords:
          diagnostics.skippedRecords + leftOut.filter(({ rule }) => rule === "malformed").length,
      });
      return { fixes, leftOut, receivedAt, madeAt: dateAnswer(now, receivedAt) };
    } catch (error) {
      const failedAt = steady.now();
      pace.failed(failedAt, Boolean(error?.isRateLimit));
      note({
        errorCount: diagnostics.errorCount + 1,
        lastError: wordsOf(error),
        lastErrorAt: failedAt - steady.shiftMs(),
      });
      return null;
    }
  }

  return {
    diagnostics: () => diagnostics,
    noteProblem: (error) => note({ lastProblem: wordsOf(error) }),

    /** `absorb(answer)` gives the count of new fixes, or null if the answer is no longer wanted. */
    async poll({ home, radiusKm, background, isInSession }, absorb) {
      const askedAt = steady.now();
      const isWide = !background && pace.isWideDue(askedAt);
      const request = { lat: home.lat, lon: home.lon, radiusNm: queryRadiusNm(radiusKm, isWide) };
      note({ lastRequest: request });
      noteGap(askedAt, isInSession);
      pace.asked(askedAt);

      const answer = await ask(request, askedAt);
      const newFixCount = answer === null ? null : absorb(answer);
      if (newFixCount !== null) {
        const { fixes, madeAt, receivedAt } = answer;
        const hasNews = madeAt === receivedAt || newFixCount > 0 || fixes.length === 0;
        pace.answered({ askedAt, now: receivedAt, isWide, hasNews });
        if (!hasNews && pace.health(receivedAt).status !== "fresh")
          note({ lastProblem: REPEATING });
      }
      note({ paceMs: pace.intervalMs(steady.now(), background) });
    },

    clearDiagnostics() {
      diagnostics = NO_DIAGNOSTICS;
      lastAsk = null;
    },

    startOver() {
      dateAnswer = createAnswerDating();
      pace.startOver();
    },
  };
}
