import { advance, nextAlarm, NO_WATCH, suggestedRadiusM } from "@/anchor/rules";
import { extendSwing, MOST_SWING_POINTS, swingTrack } from "@/anchor/swing";
import { travel } from "@/geo/sphere";

const anchor = { lat: -16.8, lon: 179.9999 };
const armed = advance({ ...NO_WATCH, anchor, radiusM: 30 }, { kind: "arm", id: "a" }, 0);
const fixes = (watch, metres, nowMs = 1000) =>
  metres.reduce((w, m) => advance(w, { kind: "fix", at: travel(anchor, 90, m) }, nowMs), watch);
const tick = (watch, nowMs) => advance(watch, { kind: "tick" }, nowMs);
const silenced = advance(fixes(armed, [40, 40, 40]), { kind: "silence" }, 1000);

test("only three fixes in a row outside ring, also across 180°", () => {
  expect(fixes(armed, [40, 40, 29.9, 40, 40]).state).toBe("armed");
  expect(fixes(armed, [30.1, 30.1, 30.1])).toMatchObject({ state: "alarming", cause: "dragging" });
});

test("it rings 60 s after arming or after the last fix", () => {
  expect(tick(armed, 59_999).state).toBe("armed");
  expect(tick(armed, 60_000).cause).toBe("noFix");
  expect(tick(fixes(armed, [0]), 60_999).state).toBe("armed");
});

test("an alarm rings until it is answered", () => {
  expect(fixes(armed, [40, 40, 40, 0, 0]).cause).toBe("dragging");
  expect(fixes(tick(armed, 60_000), [0], 61_000).cause).toBe("noFix");
});

test("a silence lasts two minutes, and ends quietly only if all is well", () => {
  expect(nextAlarm(silenced)).toEqual({ atMs: 121_000, cause: "dragging" });
  expect(fixes(silenced, [40], 120_999).state).toBe("armed");
  expect(tick(silenced, 121_000).cause).toBe("dragging");
  expect(tick(fixes(silenced, [5], 120_000), 121_000).state).toBe("armed");
  expect(tick(fixes(silenced, [5], 2000), 121_000).cause).toBe("noFix");
});

test("a radius outside 10 to 500 m is refused, and an armed watch keeps its anchor", () => {
  const adjust = (change) => advance(armed, { kind: "adjust", anchor, radiusM: 30, ...change }, 0);
  const kept = [9.9, 10, 500, 501, NaN].map((radiusM) => adjust({ radiusM }).radiusM);
  expect(kept).toEqual([30, 10, 500, 30, 30]);
  expect(adjust({ anchor: null }).anchor).toEqual(anchor);
});

test("the suggestion is the rode's reach, the boat and a margin", () => {
  expect(suggestedRadiusM(50, 30, 12)).toBe(65);
  expect(suggestedRadiusM(5, 8, 12)).toBeNull();
});

test("twelve hours of swinging stay bounded, from the first point to the last", () => {
  const at = (second) => travel(anchor, second * 5, 25);
  for (let second = 0; second <= 43_200; second++) extendSwing(at(second));
  expect(swingTrack().length).toBeLessThanOrEqual(MOST_SWING_POINTS);
  expect([swingTrack()[0], swingTrack().at(-1)]).toEqual([at(0), at(43_200)]);
});
