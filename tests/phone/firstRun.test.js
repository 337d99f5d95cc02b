import { fireEvent, screen } from "@testing-library/react-native";
import { OBSERVER, recordAt } from "../support/feedRecords.js";
import { APP_TIMEOUT_MS, startPhone } from "../support/phone/fakePhone.js";

jest.setTimeout(APP_TIMEOUT_MS);

const FIRST_RUN = { isOnboarded: false };

async function press(phone, name, role = "button") {
  await phone.settle(() => fireEvent.press(screen.getByRole(role, { name })));
  await phone.wait(1);
}

async function launchWith(options, records = [recordAt()]) {
  const phone = await startPhone(options);
  phone.feed.answer(records, { now: Date.now });
  await phone.openApp();
  await phone.wait(2);
  return phone;
}

test("each permission is explained before it is asked for, and a spot outlives the app", async () => {
  const phone = await launchWith({ settings: FIRST_RUN }, [recordAt({ elevationDeg: 32 })]);
  await press(phone, "Get started");
  expect(phone.questions).toEqual([]);
  await press(phone, "Use my location");
  expect(phone.questions).toEqual(["location"]);
  expect(phone.feed.requests).toEqual([]);
  await press(phone, "Allow notifications");
  expect(phone.questions).toEqual(["location", "notifications"]);

  await phone.wait(2);
  await press(phone, /^Nearest: RYR123, .*look north-east, 32° up\.$/);
  await press(phone, "Mark Spotted");
  phone.kill();

  await phone.openApp();
  await press(phone, "Logbook", phone.tabRole);
  expect(screen.getByRole("button", { name: /EI-DCL/ })).toBeOnTheScreen();
});

test("denied location leads to the manual form", async () => {
  const phone = await launchWith({ settings: FIRST_RUN, allows: { location: false } });
  await press(phone, "Get started");
  await press(phone, "Use my location");
  expect(screen.getByLabelText("City or airport")).toBeOnTheScreen();
});

test("outside a session nothing polls in the background", async () => {
  const phone = await launchWith();
  await phone.wait(10);
  expect(phone.feed.requests).toHaveLength(3);
  await phone.setInFront(false);
  await phone.settle(() => jest.advanceTimersByTime(60_000));
  expect(phone.feed.requests).toHaveLength(3);

  await phone.setInFront(true);
  await phone.wait(1);
  expect(phone.feed.requests).toHaveLength(4);
});

test("a permission revoked while away stops the polls, and says so", async () => {
  const phone = await launchWith();
  await phone.setInFront(false);
  phone.allows.location = false;
  await phone.setInFront(true);
  await phone.wait(1);
  const polls = phone.feed.requests.length;
  await phone.wait(12);

  expect(phone.feed.requests).toHaveLength(polls);
  expect(screen.getByText("Location is not allowed")).toBeOnTheScreen();
});

test.each([
  ["Location is switched off", { allows: { locationServices: false } }],
  ["No position yet", { position: null }],
  [/^Your location is approximate/, { position: { ...OBSERVER, accuracyM: 3000 } }],
])("%s comes with a way on", async (message, options) => {
  const phone = await launchWith(options);
  await phone.wait(15);
  expect(screen.getByText(message)).toBeOnTheScreen();
  await press(phone, "Set location");
  expect(screen.getByLabelText("City or airport")).toBeOnTheScreen();
});

test("the phone's height is read in its own datum, and only with an accuracy", async () => {
  const onTower = { ...OBSERVER, altitudeM: 200 };
  const level = recordAt({ observer: onTower, groundKm: 0.2, heightM: 0 });
  async function elevationSeenFrom(position) {
    const phone = await startPhone({ position });
    phone.feed.answer([level], { now: Date.now });
    const { engine } = (await phone.launch()).world.getSnapshot();
    await engine.step();
    await engine.settled();
    const [{ elevationDeg }] = engine.getSnapshot().aircraft;
    phone.kill();
    return { elevationDeg, isAndroid: phone.isAndroid };
  }

  // Android measures from the ellipsoid, which in London lies 46 m under the sea.
  const { elevationDeg, isAndroid } = await elevationSeenFrom({ ...onTower, altitudeAccuracyM: 4 });
  expect(elevationDeg).toBeCloseTo(isAndroid ? 13 : 0, 0);
  expect((await elevationSeenFrom(onTower)).elevationDeg).toBeGreaterThan(40);
});

test("after a flight with the app still open, a spot has the day and time of where it lands", async () => {
  const phone = await startPhone();
  const { logbook } = (await phone.launch()).world.getSnapshot();
  phone.utcOffsetMin = 12 * 60;
  const sighting = { hex: "c81e2c", registration: "ZK-NZE", distanceKm: 2 };
  const inAuckland = { day: "2026-06-14", time: "02:00", spottedAt: Date.now() };

  expect((await logbook.spots.mark(sighting)).spot).toMatchObject(inAuckland);
  const typed = { registration: "ZK-OKQ", date: "2026-06-14", time: "02:00" };
  expect((await logbook.spots.add(typed)).spot).toMatchObject(inAuckland);
  const session = await logbook.sessions.start({ startedAt: Date.now(), endsAt: Date.now() + 1e6 });
  await logbook.detections.record(session.id, [{ ...sighting, seenAt: Date.now() }]);
  expect((await logbook.detections.page({})).items).toMatchObject([{ day: "2026-06-14" }]);
});

test("location that is switched on from the shade is picked up", async () => {
  const phone = await launchWith({ allows: { locationServices: false } });
  await phone.wait(20);
  phone.allows.locationServices = true;
  await phone.wait(6);
  expect(screen.getByRole("button", { name: /^Nearest: RYR123/ })).toBeOnTheScreen();
});
