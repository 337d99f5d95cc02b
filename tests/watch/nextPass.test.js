// Which aircraft is previewed as the next pass, and what is promised of it.
import { KNOT_KM_S } from "../../src/sky/motion.js";
import { createEngineRig } from "../support/engineRig.js";
import { flight, skyOf } from "./support.js";

const inbound = (fields) =>
  flight({ bearingDeg: 0, groundKm: 60, track: 180, gs: 400, heightM: 9000, ...fields });

async function previews(seconds, sky) {
  const rig = await createEngineRig({ sky });
  const passes = [(await rig.step()).nextPass];
  await rig.run(seconds, { each: ({ nextPass }) => passes.push(nextPass) });
  return passes;
}

const changesIn = (passes) =>
  passes
    .map((pass, second) => [second, pass?.aircraft.hex ?? null])
    .filter(([second, hex], _, all) => hex !== all[second - 1]?.[1]);

test("it shows from the second update, through the narrow polls, until it is in view", async () => {
  const passes = await previews(200, skyOf(inbound()));
  const inViewAt = Math.ceil(35 / (400 * KNOT_KM_S));
  expect(changesIn(passes)).toEqual([
    [0, null],
    [10, "4ca7b5"],
    [inViewAt, null],
  ]);
  expect(Math.abs(10 + passes[10].inViewS - inViewAt)).toBeLessThan(1.5);
  expect(passes[10].aircraft.identity.typeName).toMatch(/737/);
});

test.each([170, 190])("on a track of %i° it says when, how close and how high", async (track) => {
  const pass = (await previews(10, skyOf(inbound({ track })))).at(-1);
  const abeamKm = 60 * Math.sin(Math.PI / 18);
  expect(pass.etaS).toBeCloseTo((60 * Math.cos(Math.PI / 18)) / (400 * KNOT_KM_S) - 10, 0);
  expect(pass.closestKm).toBeCloseTo(Math.hypot(abeamKm, 9), 1);
  expect(pass.closestElevationDeg).toBeCloseTo(40.8, 0);
});

test.each([
  ["points 21° off", { track: 159 }],
  ["flies away", { track: 0 }],
  ["misses the radius", { groundKm: 100, track: 163 }],
  ["is over ten minutes off", { groundKm: 140 }],
  ["will stay under 5°", { groundKm: 30, track: 165, heightM: 500 }],
  ["will land first", { groundKm: 30, gs: 160, heightM: 1000, baro_rate: -900 }],
  ["is in view already", { groundKm: 20 }],
  ["has no track", { track: undefined, gs: 0 }],
])("an aircraft that %s is not previewed", async (_, fields) => {
  expect(changesIn(await previews(40, skyOf(inbound(fields))))).toEqual([[0, null]]);
});

test("a low aircraft is previewed early only if it is level", async () => {
  const low = { groundKm: 45, gs: 250, heightM: 2500, track: 173 };
  const firstAt = async (fields) =>
    changesIn(await previews(150, skyOf(inbound({ ...low, ...fields }))))[1][0];
  expect(await firstAt({})).toBe(10);
  expect(await firstAt({ baro_rate: -400 })).toBeGreaterThan(30);
});

test("one fix heard twice is one update", async () => {
  const passes = await previews(45, (second) => [{ ...inbound()(0), seen_pos: second }]);
  expect(changesIn(passes)).toEqual([[0, null]]);
});

test("an aircraft that turns away is dropped", async () => {
  const sky = (second) => [{ ...inbound()(second), track: second < 30 ? 180 : 120 }];
  expect(changesIn(await previews(45, sky)).at(-1)).toEqual([40, null]);
});

test("the card changes only for an aircraft that comes clearly sooner", async () => {
  const joining = (groundKm) => (second) => [
    inbound({ hex: "400001", groundKm: 100 })(second),
    ...(second > 10 ? [inbound({ hex: "400002", groundKm })(second)] : []),
  ];
  expect((await previews(80, joining(97))).at(-1).aircraft.hex).toBe("400001");
  expect((await previews(80, joining(70))).at(-1).aircraft.hex).toBe("400002");
});

test("level traffic that will pass well abeam is previewed too", async () => {
  const passes = await previews(10, skyOf(inbound({ track: 166, gs: 300, heightM: 3000 })));
  expect(passes.at(-1).closestKm).toBeCloseTo(14.8, 0);
});
