// The usual start of a lock-screen test, and the questions that such tests ask.
import { recordAt } from "../feedRecords.js";
import { startPhone } from "./fakePhone.js";

export const SPEEDBIRD = recordAt({
  hex: "400a0b",
  flight: "BAW123",
  r: "G-EUUA",
  t: "A320",
  bearingDeg: 45,
  groundKm: 3,
  elevationDeg: 32,
});

export const worldOf = (runtime) => runtime.world.getSnapshot();

export const problemOf = (runtime) => worldOf(runtime).engine.getSnapshot().diagnostics.lastProblem;

export const spotsOf = async (runtime) => (await worldOf(runtime).logbook.spots.page()).items;

export async function sessionsOf(runtime) {
  return worldOf(runtime).logbook.sessions.list();
}

/** Polls once, as the Sky screen would, and starts a session with the app still in front. */
export async function startSession(phone, runtime) {
  const { engine } = worldOf(runtime);
  await engine.step();
  await engine.settled();
  await engine.startSession();
  await phone.settle();
}

/** A session with `sky` overhead, on a phone that has just been locked. */
export async function startLockedSession({ sky = [SPEEDBIRD], ...options } = {}) {
  const phone = await startPhone(options);
  phone.feed.answer(sky, { now: Date.now });
  const runtime = await phone.launch();
  await startSession(phone, runtime);
  await phone.setInFront(false);
  return { phone, runtime };
}
