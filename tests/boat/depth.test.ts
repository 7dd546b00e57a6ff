import { depthReading } from "@/boat/depth";

test.each([
  [undefined, null, 10, "transducer"],
  [0.5, null, 10.5, "surface"],
  [-1.5, null, 8.5, "keel"],
  [0.5, -1, 9, "keel"],
  [-1.5, 0, 10, "transducer"],
])("10 m with the sounder's offset %p and the profile's %p", (sent, given, metres, below) => {
  const readings = { depthBelowTransducerM: 10, depthOffsetM: sent };
  expect(depthReading(readings, { sounderOffsetM: given })).toEqual({ metres, below });
});

test("an offset alone is no depth", () => {
  expect(depthReading({ depthOffsetM: 1 }, { sounderOffsetM: 1 })).toBeNull();
});
