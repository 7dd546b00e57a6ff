import { readdirSync, statSync } from "node:fs";

import { zipSync } from "fflate";

import { purchasePrompt } from "@/account/gate";
import { account } from "@/account/store";
import {
  allCharts,
  chartLibrary,
  chartReader,
  chartsOf,
  deleteChartSet,
  loadChartLibrary,
  openChartFile,
  setChartSetVisible,
  visibleCharts,
} from "@/charts/library/store";
import { cellLand } from "@/charts/s57/land";
import { openCell } from "@/charts/s57/parts";
import { s57File, writeCell } from "@/charts/s57/write";
import { abandonImport, importFiles, importQueue, startImports } from "@/files/imports";
import { runJob } from "@/jobs/runner";
import { storagePath } from "@/platform/nodeStorage";
import { noise, outside, text } from "@tests/support/archives";
import { corpusBytes, corpusPath, describeCorpus } from "@tests/support/corpus";

const filesIn = (root) =>
  readdirSync(root, { recursive: true }).filter((name) => statSync(`${root}/${name}`).isFile());
const contents = (path) =>
  Object.fromEntries(filesIn(corpusPath(path)).map((n) => [n, corpusBytes(`${path}/${n}`)]));
const folder = (path, name = "download") =>
  Object.entries(contents(path)).map(([file, bytes]) => outside(`${name}/${file}`, bytes));
const loose = (path) => outside(path.split("/").pop(), corpusBytes(path));
const boston = (...numbers) =>
  numbers.map((n) => loose(`s57/boston/US5BOSCD/ENC_ROOT/US5BOSCD/US5BOSCD.00${n}`));
const messages = async (files) =>
  (await importFiles(files)).problems.map(({ name, message }) => `${name}: ${message}`).join("\n");
const storedFiles = () => filesIn(storagePath("")).filter((name) => name.startsWith("library/"));

function only() {
  expect(chartLibrary.sets.map(({ chartCount }) => chartCount)).toEqual([1]);
  const [chart] = chartsOf(chartLibrary.sets[0].id);
  expect(storedFiles().sort()).toEqual(chart.files.map(({ path }) => path).sort());
  return chart;
}

beforeAll(async () => {
  await loadChartLibrary();
  await startImports([chartReader]);
});
beforeEach(() => void (account.fullUnlocked = true));
afterEach(async () => {
  for (const { id } of [...chartLibrary.sets]) await deleteChartSet(id);
  expect(storedFiles()).toEqual([]);
});

test.each([1, 5])(
  "a cancelled cell's name is taken by a later cell at edition %i",
  async (edition) => {
    const base = (header) => writeCell([{ class: "LIGHTS", point: [-4, 50] }], header);
    const file = (header) =>
      outside(
        `XX5TEST1.00${header.update ?? 0}`,
        header.update ? s57File([], header) : base(header),
      );
    const former = () => [
      file({ edition: 5, date: "20200101" }),
      file({ edition: 5, update: 1, date: "20210101" }),
      file({ edition: 0, update: 2, date: "20220101" }),
    ];
    expect(await messages(former())).toMatch(/cancelled/);
    for (const files of [[file({ edition, date: "20260101" })], former()]) {
      await importFiles(files);
      expect(only()).toMatchObject({
        status: "ready",
        edition,
        updateNumber: 0,
        date: "2026-01-01",
      });
    }
  },
);

test.each([
  [["a.oesenc", "b.oesenc"], /^a.oesenc: .*oeSENC[^\n]*$/],
  [["world/CM93OBJ.DIC", "world/00300000/Z/00300000.Z", "world/x.exd"], /^world: .*CM93[^\n]*$/],
  [["photos/a.jpg", "photos/b.jpg"], /^photos: The folder holds no file[^\n]*$/],
])("%j gives one message and no entry", async (names, message) => {
  expect(await messages(names.map((name) => outside(name, noise(2000))))).toMatch(message);
  expect(chartLibrary.sets).toEqual([]);
});

test("a web page saved as a cell is an entry in error", async () => {
  await importFiles([outside("US5XX01M.000", text("<html>Sign in</html>"))]);
  expect(only()).toMatchObject({ name: "US5XX01M", status: "error" });
});

describeCorpus("the chart library", () => {
  test("a zipped exchange set is one entry, which outlives a restart, hidden", async () => {
    const zip = zipSync(contents("s57/iho-chart1"), { level: 0 });
    const { entries, problems } = await importFiles([outside("Chart 1.zip", zip)]);
    expect(problems).toEqual([]);
    await setChartSetVisible(entries[0].id, false);
    const before = allCharts();
    await loadChartLibrary();
    expect(chartLibrary.sets).toMatchObject([{ name: "Chart 1", chartCount: 14, visible: false }]);
    expect(allCharts()).toEqual(before);
    expect(visibleCharts()).toEqual([]);
  });

  test("the free tier imports a chart, and shows it on unlocking", async () => {
    account.fullUnlocked = false;
    await importFiles(boston(0));
    expect([visibleCharts().length, purchasePrompt.feature]).toEqual([0, "s57Charts"]);
    account.fullUnlocked = true;
    expect(visibleCharts()).toHaveLength(1);
  });

  test("updates wait for their base and for a gap to close, in any case and folder", async () => {
    await importFiles(boston(3, 4));
    expect(only().error).toMatch(/only updates/);
    await importFiles(boston(0, 1));
    expect(only()).toMatchObject({
      updateNumber: 1,
      warnings: [expect.stringMatching(/2 is missing/)],
    });
    await importFiles(
      boston(5, 2).map((f, i) => ({ ...f, name: `u/${i}/${f.name.toLowerCase()}` })),
    );
    expect(only()).toMatchObject({ status: "ready", updateNumber: 5, warnings: [] });
  });

  test("an unreadable update leaves a warning until a good copy comes, unless it is held", async () => {
    await importFiles(boston(0, 1));
    const page = (number) => [outside(`US5BOSCD.00${number}`, text("<html>Sign in</html>"))];
    expect(await messages(page(1))).toMatch(/update 1, stays/);
    expect(only().warnings).toEqual([]);
    await importFiles(page(2));
    expect(await messages(page(2))).toMatch(/US5BOSCD.002 was not read/);
    expect(only().warnings).toEqual([expect.stringMatching(/^US5BOSCD.002 was not read/)]);
    await importFiles(boston(2));
    expect(only()).toMatchObject({ updateNumber: 2, warnings: [] });
  });

  test("two imports at once build on each other", async () => {
    await Promise.all([importFiles(boston(0, 1)), importFiles(boston(2, 3))]);
    expect(only().updateNumber).toBe(3);
  });

  test("a re-issue replaces the base, and keeps the later updates", async () => {
    await importFiles(boston(0, 1, 2, 3, 4, 5));
    await importFiles([loose("s57/made/reissue/US5BOSCD.000")]);
    expect(only().files.map(({ name }) => name.slice(-3))).toEqual(["000", "004", "005"]);
  });

  test("a cancelled cell says so, and its old files do not revive it", async () => {
    await importFiles(boston(0, 1, 2, 3, 4, 5));
    expect(await messages([loose("s57/made/cancel/US5BOSCD.006")])).toMatch(/cancelled/);
    await importFiles(boston(0));
    expect(only().error).toMatch(/cancelled/);
    expect(allCharts()).toEqual([]);
  });

  test("only an edition that is newer and reads replaces a cell", async () => {
    await importFiles(folder("s57/alaska/edition-9"));
    const cut = corpusBytes("s57/alaska/edition-17/US1AK90M.000").subarray(0, 50_000);
    expect(await messages([outside("US1AK90M.000", cut)])).toMatch(/Edition 9, update 8, stays/);
    await importFiles(folder("s57/alaska/edition-17"));
    const newer = only();
    expect(newer).toMatchObject({ edition: 17, updateNumber: 2, warnings: [] });
    expect(newer.files.map(({ name }) => name)).toContain("US1AK90A.TXT");
    expect(await messages(folder("s57/alaska/edition-9"))).toMatch(/Nothing newer/);
    expect(only()).toBe(newer);
  });

  test("a cell that fails its CRC fails alone, and a good copy mends the entry", async () => {
    const files = contents("s57/iho-chart1");
    files["ENC_ROOT/AA5C1MOO.000"][9000] ^= 1;
    await importFiles([outside("set.zip", zipSync(files, { level: 0 }))]);
    expect(allCharts()).toHaveLength(13);
    expect(chartLibrary.sets[0].message).toMatch(/^AA5C1MOO: .*CRC/);
    await importFiles(folder("s57/iho-chart1", "set"));
    expect(chartLibrary.sets).toMatchObject([{ chartCount: 14, message: null }]);
  });

  test("encrypted cells ask for their permit", async () => {
    await importFiles(folder("s63/generated/sets/valid"));
    const errors = chartsOf(chartLibrary.sets[0].id).map(({ error }) => error);
    expect(errors.length).toBeGreaterThan(0);
    for (const error of errors) expect(error).toMatch(/Permit required/);
  });

  test("a cancelled import leaves nothing", async () => {
    const importing = importFiles(folder("s57/iho-chart1"));
    while (!(importQueue.running[0]?.progress > 0.4)) await new Promise(setImmediate);
    abandonImport(importQueue.running[0].id);
    await importing;
    expect([chartLibrary.sets, storedFiles()]).toEqual([[], []]);
  });

  test("land comes as areas, lines and points, cut at 180°", async () => {
    const edge = { points: Float64Array.of(179, 0, 181, 0, 181, 2, 179, 2, 179, 0) };
    const features = [
      { kind: "area", rings: [[{ edge }]] },
      { kind: "line", edges: [{ edge: { points: Float64Array.of(170, 0, 171, 0) } }] },
      { kind: "point", lon: 182, lat: 0 },
    ].map((geometry) => ({ class: "LNDARE", attributes: {}, geometry }));
    const shapes = await runJob(cellLand({ search: () => features }, [-5, 160, 5, -160]));
    const spans = shapes.map(({ kind, rings: [ring] }) => {
      const lons = ring.filter((_, i) => i % 2 === 0).map(Math.round);
      return [kind, Math.min(...lons), Math.max(...lons)].join();
    });
    expect(spans).toEqual(["area,-180,-179", "area,179,180", "line,170,171", "area,-178,-178"]);

    await importFiles(boston(0));
    const cell = await runJob(openCell(only().files, openChartFile));
    const kinds = new Set((await runJob(cellLand(cell, cell.bbox))).map(({ kind }) => kind));
    expect(kinds).toEqual(new Set(["area", "line"]));
  });
});
