// The mouse wheel, and a trackpad's pinch, over one element.

const LINE_PT = 32;
// A browser reports a pinch as small turns of the wheel with Control held.
const PINCH_GAIN = 4;

/** Calls `listener({ x, y, downPt })`, with a point of the element. Returns how to stop. */
export function watchWheel(element, listener) {
  function onWheel(event) {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const unitPt = event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : LINE_PT;
    const downPt = event.deltaY * unitPt * (event.ctrlKey ? PINCH_GAIN : 1);
    listener({ x: event.clientX - left, y: event.clientY - top, downPt });
  }
  element.addEventListener("wheel", onWheel, { passive: false });
  return () => element.removeEventListener("wheel", onWheel);
}
