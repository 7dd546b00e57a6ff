import fc from "fast-check";
import { readPolar, startsLikePolar } from "@/boat/polar/formats";
import { speedFunction } from "@/boat/polar/speed";
import { boatPolar, deletePolar, loadPolars, polarLibrary, polarReader } from "@/boat/polar/store";
import { InputError } from "@/bytes/errors";
import { memorySource } from "@/bytes/source";
import { importFiles, startImports } from "@/files/imports";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";

const bytesOf = (text) => new TextEncoder().encode(text);
const speedIn = (text) => speedFunction(readPolar(bytesOf(text)));
const PAIRS = "!Boat\n6 0 0 45 4 90 6 150 4\n12 0 0 38 6 90 8 170 6";
const ORC =
  "Wind Velocity 6 kt 12 kt\nBeat Angles 45° 38°\nBeat VMG 3 5\n90° 6 8\nRun VMG 3 6\nGybe Angles 140° 170°";

test.each([PAIRS, ORC])("each wind speed keeps its own no-go angle in %j", (text) => {
  const speed = speedIn(text);
  expect([speed(6, 44.9), speed(12, 37.9), speed(9, 90)]).toEqual([0, 0, 7]);
  expect(Math.min(speed(6, 45), speed(12, 38))).toBeGreaterThanOrEqual(4);
});

test("zeros beside a row's one beat or run speed are no holes", () => {
  const speed = speedIn("twa;6;8;10\n40;0;0;6\n42;0;5;0\n44;4;0;0\n90;6;7;8\n140;4;0;0\n150;3;4;5");
  expect([speed(10, 140), speed(6, 43)]).toEqual([5.5, 0]);
});

test.each([
  [`${PAIRS} 180`, /Line 3: expected/],
  [";6;8;10;12;14\n52;4;5;6;7;8", /Line 1: expected/],
  [ORC.replace("Beat VMG 3 5\n", ""), /Line 2: a certificate needs both/],
  [ORC.replace("6 8", "600 450"), /Line 4: "600"/],
])("refuses %j", (text, words) => expect(() => speedIn(text)).toThrow(words));

test.each([PAIRS, ORC])("damage to %j gives finite speeds or a refusal", (text) => {
  const damage = fc.string({ unit: fc.constantFrom(...';,. \t\n"-e09'), maxLength: 3 });
  const property = fc.property(fc.nat(text.length), fc.nat(3), damage, (at, cut, added) => {
    try {
      return Number.isFinite(speedIn(text.slice(0, at) + added + text.slice(at + cut))(9, 100));
    } catch (error) {
      return error instanceof InputError;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("an imported polar becomes the boat's, is stored and can be deleted", async () => {
  await startImports([polarReader]);
  await importFiles([{ name: "mine.txt", source: memorySource(bytesOf(ORC)) }]);
  polarLibrary.polars = [];
  await loadPolars();
  expect(boatPolar()).toMatchObject({ name: "mine", twsBins: [6, 12] });
  await deletePolar(boatPolar().id);
  await loadPolars();
  expect([boatPolar(), polarLibrary.polars.length]).toEqual([null, 0]);
});

test.each([
  ["\n".repeat(1_000_001), /limit of a million cells/],
  [",".repeat(20_001), /limit of 20,000 characters/],
])("text that would fill the memory is refused before it is split, case %#", (tail, message) =>
  expect(() => speedIn(PAIRS + tail)).toThrow(message),
);

describeCorpus("real polars", () => {
  test.each(corpusJson("polars/expected.json"))("$file", ({ file, probes }) => {
    const bytes = corpusBytes(`polars/${file}`);
    expect(startsLikePolar(bytes.subarray(0, 1024))).toBe(true);
    const speed = speedFunction(readPolar(bytes));
    for (const probe of probes) expect(speed(probe.tws, probe.twa)).toBeCloseTo(probe.speed, 2);
  });
});
