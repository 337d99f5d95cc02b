// The Finder in a browser, with a phone's poses sent as orientation events.
import { lightPalette } from "../../src/theme.js";
import { browserOrientation, holdPhone } from "../support/phonePoses.js";
import { expect, recordAt, test } from "./support/harness.js";

// Magnetic north is this far east of true north in London.
const DECLINATION_DEG = 1;

async function openFinder({ app, page, standIn }) {
  standIn.answer([recordAt({ bearingDeg: 45, elevationDeg: 32 })]);
  await app.open();
  await page.getByRole("button", { name: "Point" }).click();
  // The words stand alone until the first reading, so by now the sensors are listening.
  await expect(page.getByText("Where to look")).toBeVisible();
}

function aim(page, bearingDeg, elevationDeg) {
  const axes = holdPhone({ bearingDeg: bearingDeg - DECLINATION_DEG, elevationDeg });
  return page.evaluate((angles) => {
    const details = { ...angles, absolute: true };
    window.dispatchEvent(new DeviceOrientationEvent("deviceorientationabsolute", details));
  }, browserOrientation(axes));
}

test("Acceptance check 11: the arrow turns green within 10°", async ({ app, page, standIn }) => {
  await page.addInitScript(() => {
    window.vibrations = 0;
    navigator.vibrate = () => (window.vibrations += 1);
  });
  await openFinder({ app, page, standIn });
  const arrow = page.getByTestId("finder-arrow");

  await aim(page, 345, 32);
  await expect(page.getByLabel("Right: 60°")).toBeVisible();
  await aim(page, 45, 20);
  await expect(page.getByLabel("Up: 12°")).toBeVisible();
  await expect(arrow.locator("path")).toHaveAttribute("fill", lightPalette.text);
  expect(await page.evaluate(() => window.vibrations)).toBe(0);

  await aim(page, 45, 40);
  await expect(page.getByLabel("Down: 8°")).toBeVisible();
  await expect(arrow).toHaveAttribute("style", /rotate\(-?1(7\d|80)deg\)/);
  await expect(arrow.locator("path")).toHaveAttribute("fill", lightPalette.onTarget);
  await expect(page.getByText("On target")).toBeVisible();
  expect(await page.evaluate(() => window.vibrations)).toBe(1);

  await page.getByRole("button", { name: "Mark Spotted" }).click();
  await expect(page.getByText("Spotted RYR123")).toBeVisible();
});

test("with no compass it gives the prompt and the text", async ({ app, page, standIn }) => {
  await openFinder({ app, page, standIn });
  await expect(page.getByText(/figure of eight/)).toBeVisible();
  await expect(page.getByText("NE, 32° up", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("button", { name: "Point" })).toBeVisible();
});

test("an aircraft that has left the feed can still be logged", async ({ app, page, standIn }) => {
  await openFinder({ app, page, standIn });
  await aim(page, 45, 32);
  standIn.answer([]);
  await app.advance(65);
  await expect(page.getByText("This aircraft has left the feed")).toBeVisible();
  await expect(page.getByTestId("finder-arrow")).toBeHidden();
  await page.getByRole("button", { name: "Mark Spotted" }).click();
  await expect(page.getByText("Spotted RYR123")).toBeVisible();
});
