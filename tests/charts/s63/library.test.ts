import { readFileSync } from "node:fs";

import { account } from "@/account/store";
import {
  allCharts,
  chartLibrary,
  chartReader,
  loadChartLibrary,
  openChartFile,
} from "@/charts/library/store";
import { chartTables } from "@/charts/library/tables";
import { chartsLayer } from "@/charts/quilt/layer";
import { openChart } from "@/charts/quilt/open";
import { standInForDevice } from "@/charts/s63/keyring";
import { checkClock, s63Notices } from "@/charts/s63/notices";
import { chartsStoppedBy, removePermits } from "@/charts/s63/removal";
import { recheckProtectedCharts } from "@/charts/s63/start";
import {
  cellRecords,
  importAdminKey,
  loadPermits,
  permitStore,
  resetAdminKey,
  saveRecords,
} from "@/charts/s63/store";
import { chartStyle } from "@/charts/style";
import { chartInfo } from "@/cli/chartInfo";
import { importFiles, startImports } from "@/files/imports";
import { runJob } from "@/jobs/runner";
import { cameraAt } from "@/map/camera";
import { storagePath } from "@/platform/nodeStorage";
import { secrets } from "@/platform/secrets";
import { noise, outside } from "@tests/support/archives";
import { corpusBytes, corpusPath, describeCorpus } from "@tests/support/corpus";
import { pictureOf, sceneOf } from "@tests/support/drawing";
import {
  charts,
  clear,
  contents,
  filesIn,
  TODAY,
  told,
  updates,
  zip,
} from "@tests/support/s63Library";
import { tracesOf } from "@tests/support/secrecy";
import { encryptCell, permitFile, permitLine } from "@tests/support/s63";

const setFiles = (name, prefix) => contents(`s63/generated/sets/${name}`, prefix);
const set = (name = "valid") => zip(setFiles(name));
const loose = (path) => outside(path.split("/").pop(), corpusBytes(`s63/${path}`));
const permit = (name = "valid") => loose(`generated/permits/${name}/PERMIT.TXT`);

describeCorpus("protected charts", () => {
  const expected = () =>
    JSON.parse(readFileSync(corpusPath("s63/expected.json"), "utf8")).generated;

  beforeAll(async () => {
    await secrets.setItem("s63Identity", "12345");
    await loadChartLibrary();
    await startImports([chartReader]);
  });
  beforeEach(() => {
    account.fullUnlocked = true;
    jest.spyOn(Date, "now").mockReturnValue(TODAY);
    importAdminKey(corpusBytes("s63/generated/TESTSA.PUB"));
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    standInForDevice(undefined);
    await clear();
    expect(filesIn(storagePath("")).filter((name) => name.startsWith("library/"))).toEqual([]);
  });

  const outcomes = (listed) =>
    Object.fromEntries(
      listed.map(({ name, status, updateNumber, sse }) => [
        name,
        {
          loaded: status === "ready",
          updateNumber: updateNumber ?? undefined,
          sse: sse.filter((code) => code !== 26),
        },
      ]),
    );

  test.each([...Array(15).keys()])("case %i, in any order and through chart info", async (i) => {
    const { cells, ...given } = expected().cases[i];
    const files = () => zip(contents(`s63/${given.set}`));
    const permits = given.permit ? [loose(given.permit)] : [];
    for (const order of [[permits, [files()]], [[files()], permits], [[files(), ...permits]]]) {
      for (const batch of order) await importFiles(batch);
      await loadChartLibrary();
      expect(outcomes(charts())).toEqual(cells);
      expect(chartLibrary.sets.map(({ name }) => name)).toEqual(["set"]);
      await clear();
    }

    const out = jest.spyOn(process.stdout, "write").mockReturnValue(true);
    jest.spyOn(process.stderr, "write").mockReturnValue(true);
    await chartInfo(corpusPath(`s63/${given.set}`), {
      json: true,
      permit: given.permit && corpusPath(`s63/${given.permit}`),
      hwId: "12345",
      adminKey: corpusPath(`s63/${given.administratorKey}`),
      today: Date.parse(given.today),
    });
    expect(outcomes(JSON.parse(out.mock.calls.map(([text]) => text).join("")).charts)).toEqual(
      cells,
    );
  });

  test("an unsigned cell asks for its permit, and is then refused", async () => {
    await importFiles([loose("iho/GB100002.000")]);
    expect(chartLibrary.sets).toMatchObject([
      {
        kind: "s63",
        status: "error",
        permitValid: false,
        message: expect.stringMatching(/Permit required/),
      },
    ]);
    await importFiles([loose("iho/PERMIT.TXT")]);
    expect(charts()).toMatchObject([{ status: "error", sse: [24] }]);
  });

  test("a renewal applies what was refused, and an older permit changes nothing", async () => {
    await importFiles([set(), permit("expired")]);
    expect(s63Notices(allCharts(), TODAY).map(({ code }) => code)).toEqual([25, 27]);
    expect(chartLibrary.sets[0].permitValid).toBe(true);
    await importFiles([permit()]);
    expect(await told(permit("expired"), permit("other-device"))).toMatch(/3 permits left out/);
    expect(updates()).toEqual([1, 5, 0]);
    expect(permitStore.permits.map(({ expiry }) => expiry)).toEqual(Array(3).fill("2099-12-31"));
    expect(s63Notices(allCharts(), TODAY)).toEqual([]);
  });

  test("neither a permit with other keys nor a tampered copy takes a chart away", async () => {
    await importFiles([set(), permit()]);
    await importFiles([
      outside("permit.txt", permitFile([permitLine("US5BOSDC", { expiry: "21001231" })])),
    ]);
    expect(await told(set("tampered"))).toMatch(/SSE 09.*installed chart stays/);
    expect(charts().map(({ status, warnings }) => [status, warnings])).toEqual(
      Array(3).fill(["ready", []]),
    );
  });

  test("a removed permit shuts its cell, until it is imported again", async () => {
    await importFiles([set(), permit()]);
    const [, before] = allCharts();
    const open = () => runJob(openChart(before, openChartFile));
    const inMemory = await open();
    expect(await open()).toBe(inMemory);

    const one = { supplier: "ZZ", cell: "US5BOSCD" };
    expect(chartsStoppedBy(one, allCharts())).toEqual([before]);
    await removePermits(one);
    expect(allCharts().map(({ name }) => name)).toEqual(["US5BOSCC", "US5BOSDC"]);
    expect(charts()[1].error).toMatch(/Permit required/);
    expect(permitStore.permits.map(({ cell }) => cell)).toEqual(["US5BOSCC", "US5BOSDC"]);
    expect((await open()) === inMemory).toBe(false);

    await loadChartLibrary();
    await recheckProtectedCharts();
    expect(charts().map(({ sse }) => sse)).toEqual([[26], [11], [26]]);
    await importFiles([permit()]);
    expect(updates()).toEqual([1, 5, 0]);
  });

  test("removing a supplier's permits leaves another's", async () => {
    const other = () =>
      outside("PERMIT.TXT", permitFile([permitLine("US5BOSCC", { supplier: "YY" })]));
    await importFiles([set(), permit(), other()]);
    expect(chartsStoppedBy({ supplier: "YY" }, allCharts())).toEqual([]);
    await removePermits({ supplier: "YY" });
    expect(updates()).toEqual([1, 5, 0]);

    await importFiles([other()]);
    expect(chartsStoppedBy({ supplier: "ZZ" }, allCharts())).toHaveLength(3);
    await removePermits({ supplier: "ZZ" });
    expect(permitStore.permits).toMatchObject([{ supplier: "YY" }]);
    expect(chartLibrary.sets).toMatchObject([
      { status: "error", permitValid: false, message: expect.stringMatching(/^Permit required/) },
    ]);
    await importFiles([permit()]);
    expect(updates()).toEqual([1, 5, 0]);
  });

  test("a key inside a set is not trusted, and loading it opens the cells", async () => {
    resetAdminKey();
    const key = corpusBytes("s63/generated/TESTSA.PUB");
    await importFiles([zip({ ...setFiles("valid"), "IHO.PUB": key }), permit()]);
    expect(charts().map(({ sse }) => sse)).toEqual([[6], [6], [6]]);
    importAdminKey(key);
    await recheckProtectedCharts();
    expect(charts().map(({ sse }) => sse)).toEqual([[26], [26], [26]]);
  });

  test("media of several sets fill each other's gaps", async () => {
    const later = Object.entries(setFiles("valid", "b2/")).filter(
      ([name]) => !/CD\.000/.test(name),
    );
    const permits = corpusBytes("s63/generated/permits/valid/PERMIT.TXT");
    await importFiles([
      zip({
        ...setFiles("missing-update", "B1/"),
        ...Object.fromEntries(later),
        "permit.txt": permits,
      }),
    ]);
    expect(updates()).toEqual([1, 5, 0]);
  });

  test("only the permitted cells of a large set are copied", async () => {
    const others = [...Array(30).keys()].map((i) => [
      `ENC_ROOT/XX5CEL${10 + i}.000`,
      encryptCell(noise(4000)),
    ]);
    const large = zip({ ...setFiles("valid"), ...Object.fromEntries(others) }, "world.zip");
    expect(await told(large, permit())).toMatch("Copied 3 cells. Left out 30 other cells");
    expect(updates()).toEqual([1, 5, 0]);
    const later = outside("PERMIT.TXT", permitFile([permitLine("XX5CEL12")]));
    expect(await told(later)).toMatch("world.zip: Import this set again for XX5CEL12");
  });

  test("the clock is checked against the GPS, whose week counter may have rolled over", async () => {
    await importFiles([set(), permit()]);
    const codes = (daysBehind) => {
      checkClock(TODAY - daysBehind * 864e5, TODAY);
      return s63Notices(allCharts(), TODAY).map(({ code }) => code);
    };
    expect([3, -3, 7168, 0].map(codes)).toEqual([[14], [14], [], []]);
  });

  test("a cell draws as its plain twin, and nothing secret is stored", async () => {
    const draw = async () => {
      const own = allCharts().filter(({ name }) => name === "US5BOSCD");
      const layer = chartsLayer({
        charts: () => own,
        revision: () => 0,
        style: chartStyle,
        report: (problems) => expect(problems).toEqual([]),
        openFile: openChartFile,
      });
      return (await pictureOf([layer], await sceneOf(cameraAt({ lat: 42.34, lon: -70.99 }, 13))))
        .rgba;
    };
    await importFiles([set(), permit()]);
    const drawn = await draw();
    expect(new Set(drawn).size).toBeGreaterThan(50);

    const secret = tracesOf(expected().cells);
    const stored = filesIn(storagePath("")).filter((name) => !name.startsWith("inputs/"));
    const rows = await chartTables.query(
      "SELECT info FROM charts UNION SELECT record FROM s63_records",
    );
    expect(stored.length).toBeGreaterThanOrEqual(18);
    for (const bytes of [
      ...stored.map((n) => readFileSync(storagePath(n))),
      Buffer.from(JSON.stringify(rows)),
    ]) {
      expect(secret.filter((each) => bytes.includes(each))).toEqual([]);
    }

    await clear();
    await importFiles([zip(contents("s57/boston/US5BOSCD"))]);
    expect((await draw()).equals(drawn)).toBe(true);
  });
});

test("a world set's records are saved in a few statements, and read back whole", async () => {
  const record = { permits: [], skippedIn: 'The "world" set' };
  const changed = new Map(Array.from({ length: 2000 }, (_, i) => [`ZZ5${10000 + i}`, record]));
  let extra;
  await runJob(saveRecords({ alsoSave: (given) => (extra = given) }, changed, []));
  const query = jest.fn(chartTables.query);
  await extra.save({ query });
  expect(query).toHaveBeenCalledTimes(4);
  await loadPermits();
  expect([...cellRecords()].filter(([cell]) => changed.has(cell))).toEqual([...changed]);
});
