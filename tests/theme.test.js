import { darkPalette, lightPalette } from "../src/theme.js";

const GROUNDS = ["page", "card", "prominent", "pressed"];
const TEXT_COLOURS = ["text", "secondaryText", "accent", "positive", "danger", "onTarget"];

const channelsOf = (colour) => colour.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(colour, ground, tint = "#00000000") {
  const over = channelsOf(tint);
  const behind = channelsOf(ground).map((value, index) => value + (over[index] - value) * over[3]);
  const sides = [luminance(channelsOf(colour)) + 0.05, luminance(behind) + 0.05];
  return Math.max(...sides) / Math.min(...sides);
}

test("both palettes have the same keys", () => {
  expect(Object.keys(darkPalette)).toEqual(Object.keys(lightPalette));
});

describe.each([lightPalette, darkPalette])("the $scheme palette", (palette) => {
  test.each(TEXT_COLOURS)("%s reaches 4.5:1 on every ground, and on its own tint", (role) => {
    for (const ground of GROUNDS) {
      const ratio = contrast(palette[role], palette[ground], palette[`${role}Tint`]);
      expect({ ground, isReadable: ratio >= 4.5 }).toEqual({ ground, isReadable: true });
    }
  });
});
