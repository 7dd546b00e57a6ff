import { inNaturalOrder } from "@/tides/engine/order";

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
