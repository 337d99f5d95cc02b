import { assert, integer, property, record } from "fast-check";
import { RADIANS } from "../../src/sky/geometry.js";
import { cross, guide, poseOf } from "../../src/sky/pointing.js";
import { createPointingTracker, declinationAt } from "../../src/sky/pointingTracker.js";
import { androidRotation, holdPhone } from "../support/phonePoses.js";

const FRAME_MS = 33;

const look = (bearingDeg, elevationDeg, rollDeg) => ({ bearingDeg, elevationDeg, rollDeg });
const rotationOf = (hold) => androidRotation(holdPhone(hold));
const guideFrom = (hold, target) => guide(poseOf(rotationOf(hold), 0), target);
const between = (min, max) => integer({ min, max });
const targets = record({ bearingDeg: between(0, 359), elevationDeg: between(-10, 90) });
const holds = record({
  bearingDeg: between(0, 359),
  elevationDeg: between(-90, 130),
  rollDeg: between(-180, 180),
});

describe("guidance", () => {
  test.each([
    ["to the right", look(90, 0), look(120, 0), 30, 0],
    ["below", look(200, 50), look(200, 20), 0, -30],
    ["across north", look(356, 0), look(4, 0), 8, 0],
    ["across north, the other way", look(4, 0), look(356, 0), -8, 0],
    ["from just short of upright", look(45, -1), look(45, 32), 0, 33],
    ["from just past upright", look(45, 1), look(45, 32), 0, 31],
    ["from a phone lying flat", look(10, -90), look(90, 30), 80, 120],
    ["behind, by turning and not by leaning back", look(0, 30), look(170, 30), 170, 0],
    ["straight overhead, whatever its bearing", look(0, 20), look(140, 90), 0, 70],
    ["just behind the zenith", look(0, 88), look(180, 87), 0, 5],
    ["from a phone leaning back past the zenith", look(0, 100), look(0, 85), 0, -15],
    ["on a phone turned on its side", look(0, 0, 90), look(20, 0), 0, 20],
  ])("finds a target %s", (_name, hold, target, rightDeg, upDeg) => {
    expect(guideFrom(hold, target)).toMatchObject({
      rightDeg: expect.closeTo(rightDeg, 1),
      upDeg: expect.closeTo(upDeg, 1),
    });
  });

  test("a phone aimed at the target is on it, however it is rolled", () => {
    assert(
      property(targets, between(-180, 180), (target, rollDeg) => {
        expect(guideFrom({ ...target, rollDeg }, target).offDeg).toBeCloseTo(0, 4);
      }),
    );
  });

  test("moving the phone the way the arrow points reaches any target from any pose", () => {
    const nudge = (from, towards) =>
      from.map((part, index) => part * Math.cos(RADIANS) + towards[index] * Math.sin(RADIANS));
    assert(
      property(holds, targets, (hold, target) => {
        let { aim, top } = poseOf(rotationOf(hold), 0);
        for (let step = 0; step < 400; step += 1) {
          const { offDeg, arrowDeg } = guide({ aim, top }, target);
          if (offDeg < 3) return true;
          const right = cross(aim, top);
          const [sideways, upward] = [Math.sin(arrowDeg * RADIANS), Math.cos(arrowDeg * RADIANS)];
          const way = right.map((part, index) => part * sideways + top[index] * upward);
          const moved = nudge(aim, way);
          const lean = top.reduce((sum, part, index) => sum + part * moved[index], 0);
          const upright = top.map((part, index) => part - lean * moved[index]);
          [aim, top] = [moved, upright.map((part) => part / Math.hypot(...upright))];
        }
        return false;
      }),
      { numRuns: 500 },
    );
  });

  test("declination turns a magnetic aim into a true one", () => {
    const seattle = declinationAt({ lat: 47.45, lon: -122.3 }, Date.UTC(2026, 0));
    expect(seattle).toBeCloseTo(15, 0);
    expect(guide(poseOf(rotationOf(look(0, 20)), seattle), look(15, 20)).offDeg).toBeLessThan(0.5);
  });
});

describe("the tracker", () => {
  function start() {
    const tracker = createPointingTracker({ declinationDeg: 0, startedAt: 0 });
    let now = 0;
    const run = (hold, target, spanMs = 1000) => {
      if (hold) tracker.acceptRotation(rotationOf(hold));
      return Array.from({ length: Math.ceil(spanMs / FRAME_MS) }, () =>
        tracker.read(target, (now += FRAME_MS)),
      );
    };
    return { tracker, run };
  }

  test("is on target within 10°, and not beyond", () => {
    const { run } = start();
    expect(run(look(45, 42.2), look(45, 32)).at(-1).guidance.isOnTarget).toBe(false);
    expect(run(look(45, 41.8), look(45, 32)).at(-1).guidance.isOnTarget).toBe(true);
    // 8° each way is more than 10° in all.
    expect(run(look(8, 8), look(0, 0)).at(-1).guidance.isOnTarget).toBe(false);
  });

  test("arrives once for a hand that hovers at the edge, and again after a real departure", () => {
    const { run } = start();
    const arrivals = (bearings) =>
      bearings
        .flatMap((bearingDeg) => run(look(bearingDeg, 0), look(0, 0)))
        .filter((frame) => frame.hasArrived).length;
    expect(arrivals([40, 9, 11, 9, 12, 0])).toBe(1);
    expect(arrivals([40, 0])).toBe(1);
  });

  test("stays on target while a trembling hand crosses north and upright", () => {
    const { run } = start();
    const frames = [look(358, -2), look(2, 2), look(357, 1), look(3, -1)].flatMap((hold) =>
      run(hold, look(0, 0), 100),
    );
    expect(frames.filter((frame) => !frame.guidance.isOnTarget)).toEqual([]);
  });

  test("reports missing sensors after a wait, and recovers when they speak", () => {
    const { run } = start();
    expect(run(null, look(0, 0)).at(-1).sensors).toBe("starting");
    expect(run(null, look(0, 0)).at(-1)).toMatchObject({ sensors: "missing", guidance: null });
    expect(run(look(0, 0), look(0, 0)).at(-1).sensors).toBe("good");
  });

  test("distrusts an attitude that the compass contradicts, until they agree again", () => {
    const { tracker, run } = start();
    const sensorsAfter = (hold, spanMs) => run(hold, look(0, 0), spanMs).at(-1).sensors;
    tracker.acceptCompass({ magneticDeg: 90, isPoor: false });
    expect(sensorsAfter(look(0, -80), 1000)).toBe("good");
    expect(sensorsAfter(look(0, -80), 1000)).toBe("poor");
    expect(sensorsAfter(look(0, 30), 1000)).toBe("poor");
    expect(sensorsAfter(look(80, -80), 100)).toBe("good");
  });

  test("ignores the half turn that Android's compass makes above the horizon", () => {
    const { tracker, run } = start();
    tracker.acceptCompass({ magneticDeg: 180, isPoor: false });
    expect(run(look(0, 30), look(0, 30), 5000).at(-1).guidance.isOnTarget).toBe(true);
  });
});
