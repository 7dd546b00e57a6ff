import fc from "fast-check";
import { InputError } from "@/bytes/errors";
import { readCatalogue } from "@/server/harbours/sources/catalogueXml";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";
import { catalogueXml, chartXml, outlineXml } from "@tests/support/harbourCatalogue";

const read = (...entries) => readCatalogue(Buffer.from(catalogueXml(...entries)));
const [first, last] = [chartXml("01", "a.zip"), chartXml("02", "b.zip")];

describeCorpus("real catalogues", () => {
  test.each(Object.entries(corpusJson("harbour/expected.json")))("%s", async (name, expected) => {
    const { root, title, items, faults } = await readCatalogue(corpusBytes(`harbour/${name}`));
    expect([root, title, faults]).toEqual([expected.root, expected.title, []]);
    expect(items).toHaveLength(expected.entryCount);
    expect(items[0]).toMatchObject(expected.first);
    expect(items.at(-1)).toMatchObject(expected.last);
  });
});

test("an outline gives bounds across 180°, and a withdrawn cell is not offered", async () => {
  const more = `<cscale>20000</cscale><zipfile_size>900</zipfile_size>${outlineXml([51, -181], [52, -179])}`;
  const { items, faults } = await read(
    chartXml("A", "a.zip", { more }),
    chartXml("B", "b.zip", { more: "<status>Cancelled</status>" }),
  );
  expect(items).toMatchObject([{ bbox: [51, 179, 52, -179], scale: 20000, sizeBytes: 900 }]);
  expect(faults).toEqual([]);
});

test.each([
  [chartXml("X", ""), "X has no link"],
  [chartXml("", "x.zip"), "no usable <number>"],
  [chartXml("X", "x.zip", { date: "2024-02-31T00:00:00Z" }), "not ISO 8601"],
  [chartXml("X", "x.zip", { more: outlineXml([95, 0]) }), "bad <lat>"],
  [chartXml("X", "x.zip", { title: "<b>" }), "XML is broken"],
  ["<chart><number>X</number>", "no </chart>"],
])("a broken entry fails alone: %#", async (broken, cause) => {
  const { items, faults } = await read(first, broken, last);
  expect(items.map(({ id }) => id)).toEqual(["01", "02"]);
  expect(faults).toEqual([expect.stringContaining(cause)]);
});

test("comments, CDATA, zones and repeated numbers", async () => {
  const title = "<![CDATA[<chart> & Co]]>";
  const twin = chartXml("01", "c.zip", { title, date: "2024-01-01T02:00:00+02:00" });
  expect((await read(`<!--${last}-->`, first, first, twin)).items).toMatchObject([
    { id: "01" },
    { id: "01 <chart> & Co", updated: "2024-01-01T00:00:00Z" },
  ]);
});

test.each(
  [
    ["<!DOCTYPE html><html></html>", "a web page"],
    [catalogueXml(first, last).slice(0, -30), "cut off"],
    [`<!DOCTYPE a [<!ENTITY b "c">]>${catalogueXml(first)}`, "entities"],
    [" ".repeat(64 * 2 ** 20 + 1), "64 MB"],
  ].map((row) => row.reverse()),
)("a whole catalogue is refused: %s", async (cause, text) => {
  await expect(readCatalogue(Buffer.from(text))).rejects.toThrow(cause);
});

test("damage gives entries or an InputError", async () => {
  const xml = catalogueXml(first, last);
  const damage = fc.string({ unit: fc.constantFrom(..."<>/&;![-x") });
  await fc.assert(
    fc.asyncProperty(fc.nat(xml.length), damage, (at, text) =>
      readCatalogue(Buffer.from(xml.slice(0, at) + text + xml.slice(at + 3))).then(
        ({ items }) => items.length > 0,
        (error) => error instanceof InputError,
      ),
    ),
    { seed: 1, numRuns: 500 },
  );
});
