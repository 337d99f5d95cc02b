import { pointAt } from "../../src/sky/geometry.js";
import { circlingTraffic } from "../support/circlingTraffic.js";
import { button, tab } from "./support/controls.js";
import { flying } from "./support/flying.js";
import { expect, OBSERVER, recordAt, test } from "./support/harness.js";

const NEAR = recordAt({ bearingDeg: 45, groundKm: 3, elevationDeg: 32 });
const HEAVY = recordAt({
  hex: "406a03",
  flight: "BAW283",
  r: "G-XLEA",
  t: "A388",
  category: "A5",
  bearingDeg: 180,
  groundKm: 9,
  elevationDeg: 20,
  baro_rate: 0,
});
const LOW = recordAt({ hex: "400001", flight: "EZY1", r: "G-EZAA", groundKm: 20, heightM: 500 });
const PARKED = recordAt({ hex: "400002", flight: "EZY2", r: "G-EZAB", alt_baro: "ground" });

const showView = (page, name) => page.getByRole("radio", { name }).click();

/** The hexes of the rows whose test id has this prefix, from the top of the screen down. */
const rowOrder = (page, prefix) =>
  page
    .locator(`[data-testid^="${prefix}-"]:visible`)
    .evaluateAll((rows) =>
      rows
        .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
        .map((row) => row.dataset.testid.split("-")[1]),
    );

test.use({ viewport: { width: 390, height: 1500 } });

test("the List says where to look, with low and ground traffic beneath", async ({
  app,
  page,
  standIn,
}) => {
  standIn.answer([PARKED, LOW, HEAVY, NEAR]);
  await app.open();

  await expect(page.getByTestId("nearest")).toContainText("Look north-east, 32° up.");
  await expect(page.getByTestId("row-406a03")).toContainText(
    /S20°BAW283.*Airbus A380.*9\.6 km.*Heavy/,
  );
  expect(await rowOrder(page, "row")).toEqual(["4ca7b5", "406a03", "400001", "400002"]);
  await expect(page.getByRole("heading", { name: "Low on the horizon" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "On the ground" })).toBeVisible();
  await expect(
    button(page, /^RYR123, Boeing 737-800, .* 3\.5 kilometres away: look north-east, 32° up\.$/),
  ).toBeVisible();
  await expect(page.getByText("Data: adsb.lol · ODbL 1.0")).toBeVisible();
});

test("Acceptance check 2: every request carries at most two decimals", async ({
  app,
  page,
  standIn,
}) => {
  standIn.answer([NEAR]);
  await app.open({ location: "device" });
  await button(page, "Start session").click();
  await app.poll(8);

  for (const { path } of standIn.requests)
    expect(path).toMatch(/^\/v2\/point\/51\.48\/-0\.30?\/\d+$/);
});

test("Acceptance check 4: the nearest switches at 7.4 km, and not at 7.7 km", async ({
  app,
  page,
  standIn,
}) => {
  const atSlant = (slantKm, fields) =>
    recordAt({ groundKm: slantKm * Math.cos(Math.PI / 6), elevationDeg: 30, ...fields });
  const rival = (slantKm) => atSlant(slantKm, { hex: "406a03", flight: "BAW283", bearingDeg: 200 });
  standIn.answer([atSlant(8)]);
  await app.open();
  await expect(page.getByTestId("nearest")).toContainText(/RYR123.*Boeing 737-800/);

  standIn.answer([atSlant(8), rival(7.7)]);
  await app.poll(2);
  await expect(page.getByTestId("row-406a03")).toContainText("7.7 km");
  await expect(page.getByTestId("nearest")).toContainText("RYR123");

  standIn.answer([atSlant(8), rival(7.4)]);
  await app.poll(2);
  await expect(page.getByTestId("nearest")).toContainText("BAW283");
});

test("one tap marks a row, undo takes it back, and a repeat asks first", async ({
  app,
  page,
  standIn,
}) => {
  standIn.answer([NEAR, HEAVY]);
  await app.open();
  const row = page.getByTestId("row-406a03");

  await button(page, "Mark BAW283 spotted").click();
  await expect(page.getByRole("status")).toContainText("New tail G-XLEA · New type A388");
  await expect(row).not.toContainText("New tail");
  await button(page, "Undo").click();
  await expect(row).toContainText("New tail");

  await app.advance(1);
  await button(page, "Mark BAW283 spotted").dblclick();
  await expect(row).not.toContainText("New tail");
  await expect(page.getByRole("dialog")).toBeHidden();

  await app.advance(1);
  await button(page, /BAW283 is spotted/).click();
  await button(page, "Spot again").click();
  await button(page, /^BAW283, /).click();
  await expect(page.getByText("Tail seen before · 2×")).toBeVisible();
});

test("the List keeps its place behind Detail, and outlives a sky that empties there", async ({
  app,
  page,
  standIn,
}) => {
  standIn.answer(circlingTraffic(120, 0).map((record) => ({ ...record, gs: 0 })));
  await app.open();
  await expect(page.getByTestId("nearest")).toContainText("New type");
  await page.getByTestId("nearest").hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByTestId("nearest")).not.toBeInViewport();
  const drawn = await rowOrder(page, "row");
  const row = page.getByTestId(`row-${drawn[Math.floor(drawn.length / 2)]}`);

  await row.getByRole("button").first().click();
  await app.advance(3);
  await button(page, "Back").click();
  await expect(row).toBeInViewport();
  expect((await rowOrder(page, "row")).length).toBeLessThan(40);

  await row.getByRole("button").first().click();
  standIn.answer([NEAR]);
  await app.advance(70);
  await button(page, "Back").click();
  await expect(page.getByTestId("row-4ca7b5")).toBeVisible();
});

test("rows keep their order under a finger", async ({ app, page, standIn }) => {
  standIn.answer([NEAR, HEAVY]);
  await app.open();
  const row = page.getByTestId("row-406a03");
  await expect(row).toContainText("Heavy");
  await row.hover();
  await page.mouse.down();
  const before = await row.boundingBox();

  standIn.answer([
    NEAR,
    { ...HEAVY, ...recordAt({ groundKm: 1, heightM: 900 }), hex: HEAVY.hex },
    LOW,
  ]);
  await app.poll(3);
  await expect(row).toContainText("1.3 km");
  expect((await row.boundingBox()).y).toBe(before.y);

  await page.mouse.move(5, 5);
  await page.mouse.up();
  await app.advance(3);
  await expect.poll(() => rowOrder(page, "row")).toEqual(["406a03", "4ca7b5", "400001"]);
});

test("an inbound aircraft is previewed, moves between polls, and is kept once passed", async ({
  app,
  page,
  standIn,
}) => {
  test.slow();
  const inbound = recordAt({ bearingDeg: 272, groundKm: 9, heightM: 1500, gs: 420, track: 90 });
  standIn.answer(flying(page, inbound));
  await app.open({ settings: { radiusKm: 5 } });
  await expect(page.getByText("No aircraft within 5 km")).toBeVisible();
  await app.poll(1);
  await expect(page.getByTestId("next-pass")).toContainText(
    /RYR123.*From the west, passing 1\.5 km away/,
  );

  await app.advance(18);
  await app.poll(1);
  const row = page.getByTestId("row-4ca7b5");
  const justPolled = await row.textContent();
  const polls = standIn.requests.length;
  await app.advance(1);
  await expect(row).not.toHaveText(justPolled);
  await expect(row).toContainText("Approaching");
  expect(standIn.requests).toHaveLength(polls);

  await app.advance(50);
  await expect(page.getByRole("heading", { name: "Just passed" })).toBeVisible();
  await expect(button(page, "Mark RYR123 spotted")).toBeVisible();
  await app.advance(40);
  await button(page, /^Closest 1 min ago/).click();
  await expect(page.getByText(/^It passed 1\.5 km away/)).toBeVisible();
  await button(page, "Mark Spotted").click();
  await button(page, "Back").click();
  await tab(page, "Logbook").click();
  await expect(button(page, /^EI-DCL/)).toContainText("1.5 km");
});

test("the Board sorts on a tap, and shares its filters with the List", async ({
  app,
  page,
  standIn,
}) => {
  standIn.answer([NEAR, HEAVY, PARKED]);
  await app.open({ settings: { units: "aviation" } });
  await showView(page, "Board");
  await button(page, "Sort by Alt").click();
  await expect.poll(() => rowOrder(page, "board")).toEqual(["400002", "4ca7b5", "406a03"]);
  await button(page, "Sort by Alt, ascending").click();
  await expect.poll(() => rowOrder(page, "board")).toEqual(["406a03", "4ca7b5", "400002"]);
  await expect(page.getByTestId("board-406a03")).toContainText(/BAW283A388.*10,775/);

  await button(page, "Filters").click();
  await page.getByRole("checkbox", { name: "Heavy" }).click();
  await expect.poll(() => rowOrder(page, "board")).toEqual(["406a03"]);
  await showView(page, "List");
  await expect.poll(() => rowOrder(page, "row")).toEqual(["406a03"]);
});

test("an aircraft that leaves the feed becomes an estimate, and can still be logged", async ({
  app,
  page,
  standIn,
}) => {
  standIn.answer([HEAVY]);
  await app.open();
  await button(page, /^BAW283, /).click();
  await expect(page.getByText("British Airways").first()).toBeAttached();

  standIn.answer([]);
  await app.advance(30);
  await expect(page.getByText("Estimated").filter({ visible: true })).toBeVisible();
  await app.advance(40);
  await expect(page.getByText(/This aircraft has left the feed/)).toBeVisible();
  await button(page, "Mark Spotted").click();
  await expect(page.getByText("Tail seen before · 1×")).toBeVisible();
});

test("a failing feed never reads as an empty sky, and offers the demo", async ({
  app,
  page,
  standIn,
}) => {
  standIn.fail(503);
  await app.open();
  await expect(page.getByText("The feed is not answering")).toBeVisible();
  await expect(page.getByText(/No aircraft within/)).toBeHidden();
  await expect(button(page, "Try a demo sky")).toBeVisible();

  standIn.answer([NEAR]);
  await button(page, "Try again").click();
  await expect(page.getByTestId("nearest")).toContainText("RYR123");
  await expect(page.getByTestId("feed-status")).toHaveText("fresh");
});

test("outside a session nothing polls while the app is hidden", async ({ app, page, standIn }) => {
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
      document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
    }, value);
  standIn.answer([NEAR]);
  await app.open();
  await app.poll(2);

  await setVisibility("hidden");
  const polls = standIn.requests.length;
  await app.advance(40);
  expect(standIn.requests).toHaveLength(polls);

  await setVisibility("visible");
  await expect.poll(() => standIn.requests.length).toBeGreaterThan(polls);
});

test("the sky follows the phone to a new place", async ({ app, context, page, standIn }) => {
  standIn.answer([NEAR]);
  await app.open({ location: "device" });
  await expect(page.getByTestId("nearest")).toContainText("Look north-east");

  const { lat, lon } = pointAt(OBSERVER, 45, 6);
  await context.setGeolocation({ latitude: lat, longitude: lon, accuracy: 3000 });
  await expect(page.getByTestId("nearest")).toContainText("Look south-west");
  await expect(page.getByText(/Your location is approximate/)).toBeVisible();
});
