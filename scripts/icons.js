// Draws the app's icons and splash images from its mark.
import { brandMark } from "../src/brandMark.js";
import { darkPalette, lightPalette } from "../src/theme.js";
import { launchChromium } from "./support/webApp.js";

const WHITE = { accent: lightPalette.prominent, text: lightPalette.prominent };
// `share` is how much of the picture the mark fills. Android crops an adaptive icon to its middle.
const PICTURES = [
  { name: "icon", pixels: 1024, share: 0.78, palette: darkPalette, isOpaque: true },
  { name: "adaptive-icon", pixels: 1024, share: 0.54, palette: darkPalette },
  { name: "splash", pixels: 512, share: 0.66, palette: lightPalette },
  { name: "splash-dark", pixels: 512, share: 0.66, palette: darkPalette },
  { name: "favicon", pixels: 96, share: 0.9, palette: darkPalette, isOpaque: true },
  { name: "notification-icon", pixels: 96, share: 1, palette: WHITE },
];

function drawing({ share, palette, isOpaque }) {
  const { size, dial, aircraft, aircraftPlacement } = brandMark;
  const side = size / share;
  const margin = (side - size) / 2;
  return `<body style="margin:0;background:${isOpaque ? palette.page : "none"}">
    <svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}">
      <path d="${dial}" fill="none" stroke="${palette.accent}" stroke-width="1.4" stroke-linecap="round"/>
      <path d="${aircraft}" transform="${aircraftPlacement}" fill="${palette.text}"/>
    </svg></body>`;
}

const browser = await launchChromium();
const page = await browser.newPage();
for (const picture of PICTURES) {
  await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
  await page.setContent(drawing(picture));
  await page.screenshot({ path: `assets/${picture.name}.png`, omitBackground: !picture.isOpaque });
}
await browser.close();
