import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import { describeChartFile } from "@/server/harbours/chartFile";
import { catalogueCharts } from "@/server/harbours/sources/catalogue";
import { corpusBytes, corpusPath, describeCorpus } from "@tests/support/corpus";
import { catalogueXml, chartXml, outlineXml } from "@tests/support/harbourCatalogue";
import { harbourSource, IMPATIENT } from "@tests/support/harbourSource";

let source, dir, opened, log;
const publish = (...entries) => source.put("/list.xml", catalogueXml(...entries));
const asked = (path) => source.requests.filter((each) => each.path === path).length;
const order = (more = {}) => ({ to: `${dir}/out`, signal: new AbortController().signal, ...more });

function open(more = {}) {
  const settings = { ...IMPATIENT, url: `${source.url}/list.xml`, mostSurveyBytes: 0, ...more };
  opened.push(catalogueCharts(settings, { stateDir: dir, log }));
  return opened.at(-1);
}

beforeEach(async () => {
  source = await harbourSource();
  [dir, opened] = [mkdtempSync(`${tmpdir()}/catalogue-`), []];
  log = { info: jest.fn(), warn: jest.fn() };
});
afterEach(async () => {
  await Promise.all([...opened, source].map((each) => each.close()));
  rmSync(dir, { recursive: true });
});

test("the last good catalogue outlasts a bad one, and a restart with the source down", async () => {
  publish(chartXml("A", "a.kap"), chartXml("B", ""));
  const charts = open({ refreshMs: 0 });
  const listed = await charts.list();
  expect(listed).toMatchObject([{ id: "A", bbox: null }]);
  expect(log.warn.mock.calls[0][0].faults).toEqual(["Entry 2 was left out: B has no link."]);
  expect(await charts.list()).toBe(listed);
  source.fail("html");
  expect(await charts.list()).toBe(listed);
  source.fail("down", { times: 99 });
  expect(await open().list()).toEqual(listed);
});

test("a catalogue over 64 MB is refused unread", async () => {
  source.fail({ headers: { "content-length": 64 * 2 ** 20 + 1 }, body: "<" });
  await expect(open().list()).rejects.toThrow("limit of 64 MB");
});

test("a chart is delivered under a safe name, and revalidated", async () => {
  publish(chartXml("A", "get?id=1", { more: "<target_filename>../../a.zip</target_filename>" }));
  source.put("/get?id=1", "bytes");
  const charts = open();
  const { fileName, validator } = await charts.deliver("A", order());
  expect([fileName, readFileSync(`${dir}/out`, "utf8")]).toEqual(["a.zip", "bytes"]);
  expect(await charts.deliver("A", order({ validator }))).toBe("unchanged");
});

test("a link to another host works only once that host is allowed", async () => {
  const other = await harbourSource();
  opened.push(other);
  publish(chartXml("A", other.put("/a.kap", "bytes")));
  await expect(open().deliver("A", order())).rejects.toThrow("has not allowed");
  expect(other.requests).toEqual([]);
  const allowed = open({ allowedHosts: [other.host] });
  expect(await allowed.deliver("A", order())).toMatchObject({ fileName: "a.kap" });
});

describeCorpus("learning bounds", () => {
  const KAP = "raster/golfe_morbihan_A1.kap";
  const surveying = { mostSurveyBytes: 2 ** 20, surveyPauseMs: 30, refreshMs: 0 };
  beforeEach(() => source.put("/a.kap", corpusBytes(KAP)));

  test("places what has no outline, past a bad file, and only once", async () => {
    source.put("/page.zip", "<html></html>");
    const outlined = chartXml("O", "o.zip", { more: outlineXml([1, 2], [3, 4]) });
    publish(outlined, chartXml("P", "page.zip"), chartXml("A", "a.kap"));
    const charts = open(surveying);
    while (!(await charts.describe("A")).bbox) await sleep(20);
    await charts.close();
    const { bbox, sizeBytes } = await describeChartFile(corpusPath(KAP));
    const again = open(surveying);
    const expected = [{ bbox: [1, 2, 3, 4] }, { bbox: null }, { bbox, sizeBytes, format: "kap" }];
    expect(await again.list()).toMatchObject(expected);
    await sleep(150);
    expect(["/o.zip", "/page.zip", "/a.kap"].map(asked)).toEqual([0, 1, 1]);
  });

  test("a download places its chart; a new edition keeps the place, another title does not", async () => {
    publish(chartXml("A", "a.kap"));
    const charts = open({ refreshMs: 0 });
    await charts.deliver("A", order());
    const { bbox } = await describeChartFile(corpusPath(KAP));
    const date = "2025-01-01T00:00:00Z";
    publish(chartXml("A", "a.kap", { date }));
    expect(await charts.describe("A")).toMatchObject({ bbox, editionDate: date, sizeBytes: null });
    publish(chartXml("A", "b.kap", { date, title: "Elsewhere" }));
    expect((await charts.describe("A")).bbox).toBeNull();
  });
});
