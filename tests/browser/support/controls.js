// Finding controls as a person would, and checking that everyone can use a screen.
import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const SERIOUS_IMPACTS = ["serious", "critical"];

const byRole = (role) => (page, name) => page.getByRole(role, { name, exact: true });

/** `name` is the whole label, or a pattern. */
export const button = byRole("button");
export const radio = byRole("radio");
export const tab = byRole("tab");
export const heading = byRole("heading");
export const toggle = byRole("switch");

export async function expectAccessible(page) {
  // A page that is still fading in has too little contrast.
  await page.clock.runFor(1000);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect(findings).toEqual([]);
}
