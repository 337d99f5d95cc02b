// The iOS extension that draws the live activity and the home-screen widget.
// The plugin reads this module's exports as its options.
import { APP_NAME } from "../../src/config.js";
import { darkPalette, lightPalette } from "../../src/theme.js";

const ROLES = ["card", "pressed", "text", "secondaryText", "accent", "positive"];

export const type = "widget";
export const name = "SessionWidget";
export const displayName = APP_NAME;
export const bundleIdentifier = ".widget";
// Buttons on a live activity need iOS 17.
export const deploymentTarget = "17.0";
// Given an object, the plugin copies the app's group into it.
export const entitlements = {};
// One colour a palette and role, such as "text-dark": the lock screen is dark in both appearances.
export const colors = Object.fromEntries(
  [lightPalette, darkPalette].flatMap((palette) =>
    ROLES.map((role) => [`${role}-${palette.scheme}`, palette[role]]),
  ),
);
