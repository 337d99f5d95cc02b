// The shape of the growth chart: a running total against time, in steps.

/**
 * The SVG paths of `points[].tails` or `.types` in a box, with zero at its foot. Time is to scale,
 * so a quiet year is a long flat stretch.
 */
export function growthLine(points, field, { width, height }) {
  const start = Date.parse(points[0].period);
  const span = Date.parse(points.at(-1).period) - start;
  const highest = Math.max(1, points.at(-1)[field]);
  // The last step needs a tread of its own, as wide as the average one.
  const lastStepX = width - width / points.length;
  const xOf = ({ period }) => (((Date.parse(period) - start) / span) * lastStepX).toFixed(1);
  const yOf = (point) => (height - (point[field] / highest) * height).toFixed(1);

  const steps = points.slice(1).map((point) => `H${xOf(point)}V${yOf(point)}`);
  const line = `M0 ${yOf(points[0])}${steps.join("")}H${width}`;
  return { line, area: `${line}V${height}H0Z` };
}
