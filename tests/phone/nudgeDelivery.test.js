import { recordAt } from "../support/feedRecords.js";
import { startPhone } from "../support/phone/fakePhone.js";
import {
  SPEEDBIRD,
  startLockedSession,
  startSession,
  worldOf,
} from "../support/phone/lockedSession.js";
import { nudgesOf, openNudge } from "../support/phone/surfaces.js";

const EMERGENCY = { ...SPEEDBIRD, squawk: "7700" };

function listenForOpenedNudges() {
  const opened = [];
  require("../../src/device/notifications").onNudgeOpened((hex) => opened.push(hex));
  return opened;
}

test("a locked phone gets a burst as one notification an aircraft, with one sound", async () => {
  const { phone } = await startLockedSession({ sky: [] });
  const lowHeavy = recordAt({ hex: "bbbbbb", flight: "UAE1", t: "B77W", heightM: 600 });
  phone.feed.answer([lowHeavy, EMERGENCY], { now: Date.now });
  await phone.wait(60);

  expect(nudgesOf(phone).map(({ content, hasSound }) => [content.title, hasSound])).toEqual([
    ["BAW123 · Emergency", true],
    ["UAE1 · Heavy · Low pass", false],
  ]);
  expect(nudgesOf(phone)[0].content.body).toMatch(
    /A320.* 3\.5 km away\. Look north-east, 32° up\./,
  );
});

test.each([true, false])("notifications allowed: %s, with the app in front", async (isAllowed) => {
  const phone = await startPhone({ allows: { notifications: isAllowed } });
  phone.feed.answer([EMERGENCY]);
  const runtime = await phone.launch();
  const banners = [];
  worldOf(runtime).nudgeChannel.subscribe(({ title }) => banners.push(title));
  await startSession(phone, runtime);

  expect(nudgesOf(phone).map(({ hasSound }) => hasSound)).toEqual(isAllowed ? [true] : []);
  expect(banners).toEqual(isAllowed ? [] : ["BAW123 · Emergency"]);
});

test("old nudges make room for new ones", async () => {
  const { phone } = await startLockedSession({ sky: [] });
  const hexes = Array.from({ length: 12 }, (_, index) => `4000${10 + index}`);
  for (const hex of hexes) {
    phone.feed.answer([recordAt({ hex, t: "B77W" })], { now: Date.now });
    await phone.wait(15);
  }
  expect([...phone.tray.shown.keys()].filter((id) => id.startsWith("nudge-"))).toEqual(
    hexes.slice(2).map((hex) => `nudge-${hex}`),
  );
});

test("a nudge opens its aircraft, once, also when it launches the app", async () => {
  const { phone } = await startLockedSession({ sky: [EMERGENCY] });
  const whileRunning = listenForOpenedNudges();
  await openNudge(phone, SPEEDBIRD.hex);
  expect(whileRunning).toEqual([SPEEDBIRD.hex]);

  phone.kill();
  await openNudge(phone, SPEEDBIRD.hex);
  await phone.launch();
  expect(listenForOpenedNudges()).toEqual([SPEEDBIRD.hex]);
  expect(listenForOpenedNudges()).toEqual([]);
});
