import { FEED_CREDIT, SESSION_LENGTH_MS } from "../../src/config.js";
import { expect, recordAt, test } from "./support/harness.js";

const SPEEDBIRD = recordAt({ flight: "BAW123", r: "G-EUUA", t: "A320", elevationDeg: 32 });

const panelOf = (page) => page.getByRole("region", { name: "Lock screen preview" });
const buttonOf = (scope, name) => scope.getByRole("button", { name, exact: true });
const openTab = (page, name) => page.getByRole("tab", { name }).click();

async function startSession({ app, page, standIn }) {
  standIn.answer([SPEEDBIRD]);
  await app.open();
  await expect(page.getByTestId("nearest")).toContainText("BAW123");
  await expect(panelOf(page)).toHaveCount(0);
  // A paused clock holds the chip at its first reading.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await buttonOf(page, "Start session").click();
  await expect(page.getByTestId("countdown")).toContainText("2:00:00");
  await page.clock.resume();
  return panelOf(page);
}

test("Acceptance check 3: the card appears with the session, and goes when it expires", async ({
  app,
  page,
  standIn,
}) => {
  const panel = await startSession({ app, page, standIn });
  for (const fact of ["BAW123", "A320", "NE, 32° up", "1,880 m", "3.5 km", FEED_CREDIT]) {
    await expect(panel).toContainText(fact);
  }
  await expect(page.getByText("A browser may pause the session")).toBeVisible();

  await page.clock.fastForward(SESSION_LENGTH_MS);
  await expect(panel).toHaveCount(0);
  await expect(buttonOf(page, "Start session")).toBeVisible();
  await openTab(page, "Sessions");
  await expect(page.getByText(/expired/i)).toBeVisible();
});

test("Acceptance check 6: Spotted on the card gives one tail and one type", async ({
  app,
  page,
  standIn,
}) => {
  const panel = await startSession({ app, page, standIn });
  await buttonOf(panel, "Spotted").click();
  await expect(panel).toContainText("Logged");
  await expect(buttonOf(panel, "Spotted")).toHaveCount(0);

  await page.reload();
  await expect(panel).toContainText("Logged");
  await openTab(page, "Life List");
  await expect(page.getByRole("group", { name: "Tails: 1" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Types: 1" })).toBeVisible();
});

test("the card greys offline, says when nothing is overhead, and End ends the session", async ({
  app,
  page,
  standIn,
}) => {
  const panel = await startSession({ app, page, standIn });
  standIn.fail(503);
  await app.advance(130);
  await expect(panel).toContainText("Offline");
  await expect(panel).toContainText("BAW123");

  standIn.answer([]);
  await app.poll();
  await expect(panel).toContainText("Nothing overhead");

  await buttonOf(panel, "End").click();
  await expect(panel).toHaveCount(0);
  await expect(page.getByTestId("countdown")).toHaveCount(0);
});
