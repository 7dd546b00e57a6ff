import { inNaturalOrder, withoutRipples } from "@/tides/engine/order";

const HOUR = 3_600_000;
const ordered = (turns, isCurrent) =>
  inNaturalOrder(
    turns.map(([hour, type, value], order) => ({ timeMs: hour * HOUR, type, value, order })),
    isCurrent,
  ).map(({ timeMs, type, value }) => [timeMs / HOUR, type, value]);

test("a low carried before its high leaves the lowest low and the highest high", () => {
  const [low, high] = [
    [0, "trough", -1],
    [8, "peak", 2],
  ];
  expect(ordered([low, high, [7, "trough", 1], [12, "peak", 1.5]], false)).toEqual([low, high]);
});

test("a low above the high before it is dropped", () => {
  const [low, high] = [
    [0, "trough", 0],
    [12, "peak", 3],
  ];
  expect(ordered([low, [5, "peak", 1], [7, "trough", 1.1], high], false)).toEqual([low, high]);
});

test("a ripple on a stand goes, leaving the higher high, and a small slow tide stays", () => {
  const kept = (...turns) =>
    withoutRipples(turns.map(([hour, value]) => ({ timeMs: hour * HOUR, value }))).map(
      ({ value }) => value,
    );
  expect(kept([0, 0], [5, 1.01], [6, 1], [7, 1.02], [12, 0])).toEqual([0, 1.02, 0]);
  expect(kept([0, 0], [5, 1.2], [6, 1], [7, 1.1], [12, 0])).toHaveLength(5);
  expect(kept([0, 0], [6, 0.02], [12, 0.01], [18, 0.03])).toHaveLength(4);
});

test("a slack carried past a weak flood comes back before it", () => {
  const turns = [
    [0, "trough", -3],
    [4.5, "rise", 0],
    [4, "peak", 1],
    [5, "fall", 0],
    [9, "trough", -2],
  ];
  expect(ordered(turns, true)).toEqual([turns[0], [3, "rise", 0], ...turns.slice(2)]);
});
