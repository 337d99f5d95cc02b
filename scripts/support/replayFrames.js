// Drives the app's engine through recorded answers on a simulated clock, a second at a time.
import { SECOND_MS } from "../../src/config.js";
import { createScriptedSource, recordedScript } from "../../src/feed/scriptedSource.js";
import { routeCodes } from "../../src/format.js";
import { openLogbook } from "../../src/logbook/logbook.js";
import { defaultSettings } from "../../src/settings.js";
import { createEngine } from "../../src/watch/engine.js";
import { openNodeDatabase } from "./nodeDatabase.js";

const rowOf = ({ hex, bearingDeg, elevationDeg, distanceKm, watchable, route }) => ({
  hex,
  bearingDeg,
  elevationDeg,
  distanceKm,
  watchable,
  route: routeCodes(route),
});

export async function* replayFrames({ answers, reference, observer, background, follow }) {
  let time = answers[0].now;
  const clock = { now: () => time };
  const requests = [];
  const nudges = [];
  const script = recordedScript(answers, clock);
  const logbook = await openLogbook({ database: openNodeDatabase(), clock });
  for (const icao of follow) await logbook.airlines.follow({ icao, name: icao });
  const engine = createEngine({
    clock,
    source: createScriptedSource((request) => {
      requests.push(request);
      return script();
    }),
    logbook,
    reference,
    settings: defaultSettings,
    nudgeChannel: { send: (reason, hex) => void nudges.push({ hex, reason }) },
    lockScreen: { sync() {} },
  });
  engine.setObserver(observer);
  await engine.settled();

  let lastProblem = null;
  for (; time <= answers.at(-1).now; time += SECOND_MS) {
    // A recording can outlast a session, and then the next one starts at once.
    if (time >= (engine.getSnapshot().session?.endsAt ?? time)) await engine.startSession();
    await engine.step({ background });
    await engine.settled();
    const { status, tracked, nextPass, aircraft, diagnostics } = engine.getSnapshot();
    if (diagnostics.lastProblem !== lastProblem) console.error(diagnostics.lastProblem);
    lastProblem = diagnostics.lastProblem;
    yield {
      time,
      status,
      requests: requests.splice(0),
      tracked: tracked?.hex ?? null,
      nextPass: nextPass?.aircraft.hex ?? null,
      aircraft: aircraft.map(rowOf),
      nudges: nudges.splice(0),
    };
  }
  engine.dispose();
}
