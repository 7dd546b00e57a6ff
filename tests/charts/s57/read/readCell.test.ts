import { createHash } from "node:crypto";

import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import { pointsOf } from "@/charts/s57/geometry";
import { matchesCrc, readExchangeCatalog } from "@/charts/s57/read/exchangeCatalog";
import { foreignChartMessage } from "@/charts/s57/read/foreign";
import { cellHeader } from "@/charts/s57/read/header";
import { RecordTable } from "@/charts/s57/read/recordTable";
import { cellOf } from "@tests/support/cells";
import {
  attributeField,
  boxRing,
  chars,
  coordinateField,
  featureId,
  iso8211,
  s57File,
  u16,
  vectorId,
  writeCell,
} from "@/charts/s57/write";

const base = writeCell([
  {
    class: "COALNE",
    line: [
      [1, 1],
      [2, 2],
      [3, 1],
    ],
  },
  { class: "DEPARE", rings: [boxRing(0, 0, 4, 4), boxRing(1, 1, 2, 2).reverse()] },
  {
    class: "WRECKS",
    point: [3, 3],
    attributes: { OBJNAM: "Måsen", VALSOU: 5, SCAMIN: 9 },
    national: { NOBJNM: "Пἀ海" },
  },
  {
    class: "SOUNDG",
    soundings: [
      [1, 3, 2.3],
      [2, 3, -0.5],
    ],
  },
  { class: "#9999", point: [1, 1], attributes: { "#9998": "x" } },
]);
const update = (number, ...records) => s57File(records, { update: number });
const modifyWreck = (version, values) => [
  featureId(3, "WRECKS", 1, version, 3),
  attributeField("ATTF", values),
];
const editCoast = (instruction, index, count, points) => [
  vectorId(130, 1, 2, 3),
  ["SGCC", [instruction, ...u16(index), ...u16(count)]],
  coordinateField(points),
];

test("reads geometry, all text levels and unknown classes", () => {
  const [, area, wreck, soundings, unknown] = cellOf(base).features;
  expect(area.geometry.rings.map((ring) => pointsOf(ring).length)).toEqual([10, 10]);
  expect(wreck.attributes).toMatchObject({ OBJNAM: "Måsen", NOBJNM: "Пἀ海" });
  expect([...soundings.geometry.points]).toEqual([1, 3, 2.3, 2, 3, -0.5]);
  expect(unknown).toMatchObject({ class: "#9999", attributes: { "#9998": "x" } });
  expect(cellHeader(update(2))).toMatchObject({
    name: "XX5TEST1",
    edition: 1,
    update: 2,
    purpose: "update",
  });
});

test("features share attributes only where every byte agrees", () => {
  // The two names have one hash.
  const names = ["Aa", "BB", "Aa", "BB", "BB"];
  const wrecks = names.map((OBJNAM, at) => ({
    class: "WRECKS",
    point: [at, 1],
    attributes: { OBJNAM },
    national: at === 3 ? { NOBJNM: "海" } : undefined,
  }));
  const read = cellOf(writeCell(wrecks)).features.map(({ attributes }) =>
    Object.values(attributes).join(),
  );
  expect(read).toEqual(["Aa", "BB", "Aa", "BB,海", "BB"]);
});

test("the record table finds what a map would, however the ids fall", () => {
  const id = fc.oneof(
    fc.integer({ min: -2, max: 5 }),
    fc.constantFrom(2 ** 30, 2 ** 31 - 1, -(2 ** 31)),
  );
  const step = fc.record({
    kind: fc.constantFrom(100, 110, 118, 130),
    id,
    isDeleted: fc.boolean(),
  });
  const agrees = (steps) => {
    let table = RecordTable.forFileOf(256);
    const model = new Map();
    for (const record of steps) {
      const { kind, id, isDeleted } = record;
      table = table.copy();
      if (isDeleted) table.delete(kind, id);
      else table.put(record);
      model[isDeleted ? "delete" : "set"](`${kind} ${id}`, record);
    }
    for (const { kind, id } of steps) expect(table.get(kind, id)).toBe(model.get(`${kind} ${id}`));
    expect(table.list.filter(Boolean)).toEqual([...model.values()]);
  };
  fc.assert(fc.property(fc.array(step, { maxLength: 80, size: "max" }), agrees), { seed: 1 });
});

test("reads a record of more than 99,999 bytes", () => {
  const line = Array.from({ length: 13_000 }, (_, at) => [at / 1000, 1]);
  expect(cellOf(writeCell([{ class: "COALNE", line }])).edges[0].points).toHaveLength(26_000);
});

test.each([-179, 181])("a cell from 179° to %d° is found from every copy of the world", (east) => {
  const cell = cellOf(writeCell([{ class: "DEPARE", rings: [boxRing(179, 1, east, 2)] }]));
  expect(cell.bbox).toEqual([1, 179, 2, -179]);
  const found = [179.5, -179.5, 540.5, 0, -178].map(
    (lon) => cell.search(lon, 1, lon + 0.1, 2).length,
  );
  expect(found).toEqual([1, 1, 1, 0, 0]);
  expect(cell.search(-180, -90, 180, 90)).toHaveLength(1);
});

test("updates apply in order, and remove or blank values", () => {
  const cell = cellOf(base, [
    update(2, modifyWreck(3, { VALSOU: "" })),
    update(1, modifyWreck(2, { VALSOU: 3, SCAMIN: "\x7f" })),
  ]);
  expect(cell.features[2].attributes).toEqual({ OBJNAM: "Måsen", NOBJNM: "Пἀ海", VALSOU: "" });
  expect(cell).toMatchObject({ updateNumber: 2, warnings: [] });
});

test.each([
  [editCoast(1, 2, 1, [[2.5, 2]]), [1, 1, 2, 2, 2.5, 2, 3, 1]],
  [editCoast(2, 1, 1, []), [1, 1, 3, 1]],
  [editCoast(3, 1, 1, [[2, 3]]), [1, 1, 2, 3, 3, 1]],
])("an update edits an edge's points (%#)", (change, points) => {
  expect([...pointsOf(cellOf(base, [update(1, change)]).features[0].geometry.edges)]).toEqual(
    points,
  );
});

test.each([
  ["a wrong version", modifyWreck(7, {})],
  ["an unknown record", [featureId(99, "WRECKS", 1, 2, 2)]],
  ["an index out of range", editCoast(2, 5, 1, [])],
  ["an edge deleted while in use", [vectorId(130, 1, 2, 2)]],
  ["a point off the globe", editCoast(3, 1, 1, [[2, 95]])],
])("an update with %s leaves the last good chart", (_, fault) => {
  const cell = cellOf(base, [
    update(1, modifyWreck(2, { VALSOU: 4 })),
    update(2, modifyWreck(3, { VALSOU: 9 }), fault),
    update(3),
  ]);
  expect(cell).toMatchObject({
    updateNumber: 1,
    warnings: [expect.stringMatching(/^Update 2 was not applied/)],
  });
  expect(cell.features[2].attributes.VALSOU).toBe("4");
});

test("an announced edition warns, and only a later cancellation cancels", () => {
  expect(cellOf(base, [s57File([], { edition: 2, update: 1 })]).warnings[0]).toMatch(
    /Edition 2 has been issued/,
  );
  const cancelledOn = (date) =>
    cellOf(base, [s57File([], { edition: 0, update: 4, date })]).cancelled;
  expect(["20250101", "20260601"].map(cancelledOn)).toEqual([false, true]);
});

test("what is not a readable cell is named", () => {
  const noise = createHash("shake256", { outputLength: 4096 }).update("cell").digest();
  expect(() => cellOf(noise)).toThrow(/encrypted/);
  expect(() => cellOf(new Uint8Array(2 ** 26 + 1))).toThrow(/64 MB/);
  expect(() => cellOf(update(1))).toThrow(/needs its base cell/);
  expect(() => cellOf(s57File([]))).toThrow(/nothing to draw/);
  const s101 = Buffer.from(s57File([], { name: "ABCDEFGH" }));
  s101.write("S-100 Part", s101.indexOf("ABCDEFGH") - 2);
  expect(() => cellOf(s101)).toThrow(/S-101/);
  expect(foreignChartMessage("OC-49-1.oesu")).toMatch(/oeSENC/);
  expect(foreignChartMessage("cm93/00300000/Z/00300000.Z")).toMatch(/CM93/);
  expect(foreignChartMessage("US5MD1MC.000")).toBeUndefined();
});

test("a catalogue gives paths, bounds and a CRC in either byte order", () => {
  const row = "CD0000000001A\\B.000\x1fBay\x1fV01X01\x1fBIN1\x1f2\x1f3\x1f4\x1fCBF43926\x1f\x1f";
  const [entry] = readExchangeCatalog(iso8211([[["CATD", chars(row)]]]));
  expect(entry).toMatchObject({ path: "A/B.000", title: "Bay", bbox: [1, 2, 3, 4] });
  const file = Uint8Array.from(chars("123456789"));
  expect([entry.crc, "2639F4CB", "2639F4CC"].map((crc) => matchesCrc({ crc }, file))).toEqual([
    true,
    true,
    false,
  ]);
});

describe("damage", () => {
  const options = { seed: 57, numRuns: 1500 };
  const damaged = (bytes) =>
    fc
      .array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 })
      .map((hits) => {
        const copy = bytes.slice();
        for (const [at, value] of hits) copy[at] = value;
        return copy;
      });

  test("a cell cut short anywhere is refused", () => {
    for (let size = 0; size < base.length; size++)
      expect(() => cellOf(base.subarray(0, size))).toThrow(InputError);
  });

  test("a damaged cell is refused or has finite geometry", () => {
    const isSound = (bytes) => {
      try {
        const cell = cellOf(bytes);
        return [...cell.bbox, ...cell.edges.flatMap((edge) => [...edge.points])].every(
          Number.isFinite,
        );
      } catch (error) {
        return error instanceof InputError;
      }
    };
    fc.assert(fc.property(damaged(base), isSound), options);
  });

  test("a damaged update is applied or changes nothing", () => {
    const before = JSON.stringify(cellOf(base).features);
    const good = update(1, modifyWreck(2, { VALSOU: 3 }), editCoast(3, 1, 1, [[2, 3]]));
    const isWhole = (bytes) => {
      const cell = cellOf(base, [bytes]);
      return cell.updateNumber === 1 || JSON.stringify(cell.features) === before;
    };
    fc.assert(fc.property(damaged(good), isWhole), options);
  });
});
