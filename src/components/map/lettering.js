// Finds room for the map's words. A box is `{ left, top, right, bottom }` in points.
import { textStyles } from "../../theme.js";

/** The type scale, and the small italic in which a chart prints its own figures. */
export const MAP_TEXT_STYLES = {
  ...textStyles,
  chartNote: { ...textStyles.note, fontSize: textStyles.tag.fontSize },
};

// Text cannot be measured before it is drawn, so widths are reckoned, in ems, on the wide side.
const NARROW_GLYPHS = /[\s.,:·1Iijlrt]/g;
const WIDE_GLYPHS = /[MWm]/g;
const GLYPH_EM = { usual: 0.68, narrow: 0.38, wide: 0.95 };
const LINE_EM = 1.2;
const DIAGONAL = Math.SQRT1_2;

/** Where a label may stand, as a direction from its marker, best first. */
export const BESIDE = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: DIAGONAL, y: DIAGONAL },
  { x: -DIAGONAL, y: DIAGONAL },
  { x: DIAGONAL, y: -DIAGONAL },
  { x: -DIAGONAL, y: -DIAGONAL },
];
export const BELOW_OR_ABOVE = BESIDE.slice(2, 4);
export const CENTRED = [{ x: 0, y: 0 }];

export const boxAround = ({ x, y }, reach) => ({
  left: x - reach,
  top: y - reach,
  right: x + reach,
  bottom: y + reach,
});

export const overlaps = (one, other) =>
  one.left < other.right &&
  other.left < one.right &&
  one.top < other.bottom &&
  other.top < one.bottom;

const isWithin = (view, { left, top, right, bottom }) =>
  left >= 0 && top >= 0 && right <= view.width && bottom <= view.height;

const sharedArea = (one, other) =>
  Math.max(0, Math.min(one.right, other.right) - Math.max(one.left, other.left)) *
  Math.max(0, Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top));

function leastCovering(choices, boxes) {
  const areas = choices.map(({ box }) => boxes.reduce((sum, one) => sum + sharedArea(one, box), 0));
  return choices[areas.indexOf(Math.min(...areas))];
}

function widthEm(text) {
  const narrow = text.match(NARROW_GLYPHS)?.length ?? 0;
  const wide = text.match(WIDE_GLYPHS)?.length ?? 0;
  const usual = text.length - narrow - wide;
  return usual * GLYPH_EM.usual + narrow * GLYPH_EM.narrow + wide * GLYPH_EM.wide;
}

function boxOn(side, { at, clearPt = 0 }, width, height) {
  const left = at.x + side.x * clearPt + ((Math.sign(side.x) - 1) * width) / 2;
  const top = at.y + side.y * clearPt + ((Math.sign(side.y) - 1) * height) / 2;
  return { left, top, right: left + width, bottom: top + height };
}

function setLines(lines, box, side, paddingPt) {
  const [anchor, x] = [
    ["end", box.right - paddingPt],
    ["middle", (box.left + box.right) / 2],
    ["start", box.left + paddingPt],
  ][Math.sign(side.x) + 1];
  let top = box.top + paddingPt;
  return lines.map((line) => {
    const y = top + (line.fontSize * LINE_EM) / 2;
    top += line.fontSize * LINE_EM;
    return { ...line, anchor, x, y };
  });
}

/** Labels stay in the view, off `obstacles` and each other. First come, first served. */
export function createLettering({ view, obstacles, textScale }) {
  const taken = [...obstacles];
  const labels = [];

  /**
   * Sets `lines` of `{ text, variant, tone }` on the first of `sides` that is free, `clearPt` from
   * `at`, and says whether it did. With no side free, only a label that `mustShow` is set.
   */
  function place(wish) {
    const { key, sides, paddingPt = 0, mustShow = false } = wish;
    const lines = wish.lines.map((line) => ({
      ...line,
      fontSize: MAP_TEXT_STYLES[line.variant].fontSize * textScale,
    }));
    const width = Math.max(...lines.map(({ text, fontSize }) => widthEm(text) * fontSize));
    const height = lines.reduce((sum, { fontSize }) => sum + fontSize * LINE_EM, 0);
    const choices = sides
      .map((side) => ({
        side,
        box: boxOn(side, wish, width + 2 * paddingPt, height + 2 * paddingPt),
      }))
      .filter(({ box }) => isWithin(view, box));
    const free = choices.find(({ box }) => !taken.some((other) => overlaps(other, box)));
    const choice = free ?? (mustShow && leastCovering(choices, taken));
    if (!choice) return false;
    const { box, side } = choice;
    taken.push(box);
    labels.push({ key, wish, box, side, lines: setLines(lines, box, side, paddingPt) });
    return true;
  }

  return { place, labels };
}
