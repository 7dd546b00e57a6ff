import fc from "fast-check";

import { axisTicks, linePath, windowOf } from "@/ui/plot/geometry";

test("an axis holds every value, in a few ticks", () => {
  const values = fc.array(fc.integer({ min: -9999, max: 9999 }).map((n) => n / 7));
  const holds = (all) => {
    const ticks = axisTicks([NaN, ...all], 2);
    return (
      ticks.length >= 2 && ticks.length <= 6 && all.every((n) => n >= ticks[0] && n <= ticks.at(-1))
    );
  };
  fc.assert(fc.property(values, holds), { seed: 1 });
  expect(axisTicks([3, 27], 20, 0)).toEqual([0, 10, 20, 30]);
});

test("a line breaks at a missing value", () => {
  expect(linePath({ x: Number, y: Number }, [0, 1, 2, 3], [5, 6, NaN, 7])).toBe(
    "M0.0 5.0h0.1L1.0 6.0M3.0 7.0h0.1",
  );
});

test("the window moves only when the cursor leaves it", () => {
  expect([30, 31, 500].map((cursor) => windowOf([0, 100], 20, 10, cursor))).toEqual([
    [10, 30],
    [21, 41],
    [80, 100],
  ]);
});
