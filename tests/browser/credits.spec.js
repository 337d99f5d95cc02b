// The Data credits screen, reached from the credit on Sky.
import { BUNDLED_SOURCES } from "../../src/credits.js";
import { expect, test } from "./support/harness.js";

test("the feed, its licence and every bundled source are credited with links", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.opened = [];
    window.open = (url) => window.opened.push(url);
  });
  await app.open();
  await page.getByRole("button", { name: /adsb\.lol · ODbL/ }).click();

  await page.getByRole("link", { name: "adsb.lol" }).click();
  await page.getByRole("link", { name: /ODbL/ }).first().click();
  expect(await page.evaluate(() => window.opened)).toEqual([
    "https://adsb.lol/",
    "https://opendatacommons.org/licenses/odbl/1-0/",
  ]);
  for (const { name } of BUNDLED_SOURCES.flatMap(({ sources }) => sources)) {
    await expect(page.getByRole("link", { name, exact: true })).toBeVisible();
  }
});
