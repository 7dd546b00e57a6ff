import { faultsOf } from "@/charts/library/sets";
import { sseMessage } from "@/charts/s63/scheme/sse";

const unsigned = (name) => ({ name, error: sseMessage(6, `${name}.000`), warnings: [] });

test("a fault that several charts share is said once", () => {
  expect(faultsOf(["A", "B"].map(unsigned))).toBe(`A, B: ${sseMessage(6)}`);
  const damaged = { name: "E", error: "It is cut off.", warnings: [] };
  expect(faultsOf([...["A", "B", "C", "D"].map(unsigned), damaged])).toBe(
    `4 charts: ${sseMessage(6)} E: It is cut off.`,
  );
});
