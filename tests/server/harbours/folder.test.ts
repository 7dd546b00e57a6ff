import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { unzipSync, zipSync } from "fflate";

import { harbourEntrySchema } from "@/api/harbours";
import { describeChartFile, withChartFile } from "@/server/harbours/chartFile";
import { folderCharts } from "@/server/harbours/sources/folder";
import { sampleCharts } from "@/server/harbours/sources/sample";
import { cellOf } from "@tests/support/cells";
import { corpusPath, describeCorpus } from "@tests/support/corpus";
import { writeKap } from "@tests/support/kapWriter";

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "harbour-folder-"));
afterAll(() => fs.rmSync(scratch, { recursive: true }));
const newDir = () => fs.mkdtempSync(path.join(scratch, "d"));

function open(files, { dir = newDir(), stateDir = newDir(), rescanMs = 0 } = {}) {
  const put = (name, bytes) => {
    fs.mkdirSync(path.dirname(path.join(dir, name)), { recursive: true });
    fs.writeFileSync(path.join(dir, name), bytes);
  };
  for (const [name, bytes] of Object.entries(files)) put(name, bytes);
  const warnings = [];
  const log = { info() {}, warn: (fields) => warnings.push(fields) };
  const source = folderCharts({ dir, rescanMs }, { stateDir, log });
  const names = async () => (await source.list()).map(({ name }) => name).sort();
  return { source, dir, stateDir, put, names, warnings };
}

async function fetched(source, id) {
  const to = path.join(newDir(), "chart");
  const delivered = await source.deliver(id, { to, signal: new AbortController().signal });
  return { ...delivered, to, bytes: new Uint8Array(fs.readFileSync(to)) };
}

const kap = (name, more = {}) => writeKap({ name, ...more });

test("notices added, changed and removed files, and nothing else", async () => {
  const { source, dir, put, names } = open({ "a.kap": kap("A"), "notes.md": "Not a chart" });
  const first = await source.list();
  put("a.kap", kap("A"));
  expect(await source.list()).toBe(first);

  put("south/b.zip", zipSync({ "b.kap": kap("B") }));
  put("a.kap", kap("A", { width: 80 }));
  expect(await names()).toEqual(["A", "B"]);
  const changed = await source.describe(first[0].id);
  expect(changed.editionDate > first[0].editionDate).toBe(true);
  expect((await fetched(source, changed.id)).bytes).toEqual(kap("A", { width: 80 }));

  fs.rmSync(path.join(dir, "a.kap"));
  expect(await names()).toEqual(["B"]);
});

test("the operator's country and licence go with every entry", async () => {
  const { dir, stateDir } = open({ "a.kap": kap("A") });
  const credits = { country: "Chile", licence: "CC BY 4.0", attribution: "A survey" };
  const source = folderCharts({ dir, ...credits }, { stateDir, log: console });
  expect(await source.list()).toMatchObject([{ name: "A", ...credits }]);
});

test("a corrected chart keeps its later date over a restart", async () => {
  const before = open({ "a.kap": kap("A") });
  await before.source.list();
  before.put("a.kap", kap("A2"));
  fs.utimesSync(path.join(before.dir, "a.kap"), 0, 0);
  const listed = await before.source.list();
  expect(await open({}, before).source.list()).toEqual(listed);
});

test("a broken file fails alone, is logged once, and comes back when mended", async () => {
  const { put, names, warnings } = open({
    "good.kap": kap("GOOD"),
    "page.kap": "<!doctype html><html></html>",
    "cut.zip": zipSync({ "b.kap": kap("B") }).subarray(0, 60),
    "XX5EMPTY.000": "",
  });
  expect([await names(), await names()]).toEqual([["GOOD"], ["GOOD"]]);
  expect(warnings.map(({ file }) => file).sort()).toEqual(["XX5EMPTY.000", "cut.zip", "page.kap"]);
  put("page.kap", kap("MENDED"));
  expect(await names()).toEqual(["GOOD", "MENDED"]);
});

test("ids hold no path, and neither an id nor a link leads out of the folder", async () => {
  const { source, dir, names } = open({ "private/a.kap": kap("A") });
  const outside = open({ "b.kap": kap("B") }).dir;
  fs.symlinkSync(outside, path.join(dir, "linked"));
  fs.symlinkSync(path.join(outside, "b.kap"), path.join(dir, "b.kap"));
  expect(await names()).toEqual(["A"]);
  expect(JSON.stringify(await source.list())).not.toMatch(/private|a\.kap/);
  for (const id of ["private/a.kap", path.relative(dir, path.join(outside, "b.kap"))]) {
    await expect(fetched(source, id)).rejects.toThrow("no longer offered");
  }
});

test("a file that changed since it was read is not delivered under the old entry", async () => {
  const { source, put } = open({ "a.kap": kap("A") }, { rescanMs: 60_000 });
  const [{ id }] = await source.list();
  put("a.kap", "Half copied");
  await expect(fetched(source, id)).rejects.toThrow("just been changed");
});

test("a missing folder is an error at first, and later keeps its list", async () => {
  const missing = open({}, { dir: path.join(scratch, "none") });
  await expect(missing.names()).rejects.toThrow(/^The server cannot read its folder of charts.$/);
  missing.put("a.kap", kap("A"));
  expect(await missing.names()).toEqual(["A"]);
  fs.rmSync(missing.dir, { recursive: true });
  expect(await missing.names()).toEqual(["A"]);
});

test("the sample is a sound chart that matches its entry and says what it is", async () => {
  const source = sampleCharts();
  const [entry] = await source.list();
  const { to, fileName, bytes } = await fetched(source, entry.id);
  const { bbox, scale, editionDate, sizeBytes, format } = await describeChartFile(to, fileName);
  expect(harbourEntrySchema.parse(entry)).toMatchObject({ scale, editionDate, sizeBytes, format });
  bbox.forEach((degrees, i) => expect(degrees).toBeCloseTo(entry.bbox[i], 5));
  const { features, warnings } = cellOf(bytes);
  expect(warnings).toEqual([]);
  const names = [entry.name, fileName, ...features.flatMap((each) => each.attributes.OBJNAM ?? [])];
  expect(names).toContain("SAMPLE: not for navigation");
  expect(names.filter((name) => !/^sample/i.test(name))).toEqual([]);
});

describeCorpus("real cells", () => {
  test("each comes with its updates and notes as one zip", async () => {
    const { source, dir, names } = open({});
    fs.cpSync(corpusPath("s57/chesapeake"), path.join(dir, "private"), { recursive: true });
    expect(await names()).toEqual(["US4MD81M", "US5MD1MC"]);
    for (const { id, name, sizeBytes } of await source.list()) {
      const { bytes, to, fileName } = await fetched(source, id);
      const parts = fs
        .readdirSync(path.join(dir, "private", name), { recursive: true })
        .map((file) => `ENC_ROOT/${path.basename(file)}`)
        .filter((file) => /\/US\w{6}\.(\d{3}|TXT)$/.test(file));
      expect(Object.keys(unzipSync(bytes)).sort()).toEqual(parts.sort());
      expect([fileName, bytes.length]).toEqual([`${name}.zip`, sizeBytes]);
      expect(await withChartFile(to, fileName, ([chart]) => chart.warnings)).toEqual([]);
    }
  });

  test("an exchange set's title names its cell", async () => {
    const { dir, names } = open({});
    fs.cpSync(corpusPath("s57/boston/US5BOSCD"), dir, { recursive: true });
    expect(await names()).toEqual([expect.stringMatching(/Boston.* \(US5BOSCD\)$/)]);
  });

  test("of two editions, the later is the chart", async () => {
    const { source, dir } = open({});
    fs.cpSync(corpusPath("s57/alaska"), dir, { recursive: true });
    const [{ id }, ...more] = await source.list();
    const { to, fileName } = await fetched(source, id);
    expect([await withChartFile(to, fileName, ([chart]) => chart.edition), more]).toEqual([17, []]);
  });
});
