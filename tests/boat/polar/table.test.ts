import fc from "fast-check";
import { speedFunction } from "@/boat/polar/speed";
import { readPolarTable } from "@/boat/polar/table";
import { InputError } from "@/bytes/errors";

const table = {
  twsBins: [6, 12],
  twaBins: [0, 52, 150],
  speeds: [
    [0, 0],
    [4.5, 6],
    [4, 7.5],
  ],
};

test.each([
  "TWA\\TWS\t6\t12\r\n0\t0\t0\r\n52\t4.5\t6\r\n150\t4\t7,5\t\t\r\n",
  "\uFEFFtwa/tws;6;12\n0;0;0\n52;4,5;6\n;;\n150;4;7,5",
  'My boat\n"TWA\\TWS","6","12"\n0°,0,0\n52°,"4,5",6\n150°,4,7.5',
  "TWA \\ TWS, 6, 12\n0, 0, 0\n52, 4.5, 6\n150, 4, 7.5",
  "TWA  6  12\r150  4  7,5\r# close-hauled\r 52  4.5  6\r0 0 0",
])("reads %j", (text) => expect(readPolarTable(text)).toEqual(table));

test("a blank cell does not shift its row", () => {
  const { speeds } = readPolarTable("TWA;4;6;8\n50;;3;4\n90;3;;5\n120;3;4;");
  expect(speeds).toEqual([
    [0, 3, 4],
    [3, 4, 5],
    [3, 4, 0],
  ]);
});

test.each([
  ["hello", /Not a polar table/],
  ["TWA;6;6\n50;1;2\n90;1;2", /Line 1: wind speeds must rise/],
  ["TWA;6;8\n50;1;x\n90;1;2", /Line 2: "x" is not a boat speed/],
  ["TWA;6;8\n50;1;2\n\n90;1", /Line 4: 1 boat speeds for 2/],
  ["TWA,6,8\n50,1,5,2,5\n90,1,2", /Line 2: 4 boat speeds for 2/],
  ["TWA;6;8\n50;1;2\n50;1;2", /Line 3: 50° is already on line 2/],
  ["TWA;6;8\n50;1;2\n190;1;2", /Line 3: "190" is not a wind angle/],
  ["TWA;6;8\n50;0;0\n90;0;0", /Every boat speed/],
])("refuses %j", (text, words) => expect(() => readPolarTable(text)).toThrow(words));

test("a damaged table is read with finite speeds or refused", () => {
  const text = "TWA;6;12\n0;0;0\n52;4.5;6\n150;4;7.5";
  const damage = fc.string({ unit: fc.constantFrom(...';,. \t\n"-e09'), maxLength: 3 });
  const property = fc.property(fc.nat(text.length), fc.nat(3), damage, (at, cut, added) => {
    let read;
    try {
      read = readPolarTable(text.slice(0, at) + added + text.slice(at + cut));
    } catch (error) {
      return error instanceof InputError;
    }
    return Number.isFinite(speedFunction(read)(9, 100));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("no speed is made up outside the table", () => {
  const speed = speedFunction(table);
  expect([speed(12, 51), speed(12, -52), speed(3, 52), speed(40, 52)]).toEqual([0, 6, 2.25, 6]);
  expect(speed(12, 180)).toBeCloseTo(7.5 * Math.cos(Math.PI / 6));
});
