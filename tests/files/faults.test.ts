import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { cell } from "@tests/stored/inputs";
import { noise, outside } from "@tests/support/archives";
import { corpusBytes, describeCorpus } from "@tests/support/corpus";

const FULL = /The disk is full\. Free some storage/;
const root = mkdtempSync(path.join(tmpdir(), "fairlead-test-"));
const newDevice = () => mkdtempSync(path.join(root, "device-"));
afterAll(() => {
  delete process.env.FAIRLEAD_DEVICE_DIR;
  rmSync(root, { recursive: true });
});

/** The storage as a kill at this moment would leave it. A lock ends with its process. */
function killed(device) {
  const copy = newDevice();
  cpSync(device, copy, { recursive: true, filter: (file) => !file.endsWith(".lock") });
  return copy;
}

/** Fresh modules on a device's storage. `app.onWrite` runs before each write, and may throw. */
function onDevice(device = newDevice()) {
  process.env.FAIRLEAD_DEVICE_DIR = device;
  jest.resetModules();
  const app = { device, onWrite: (_what) => {} };
  const spied = (run) => async (what, values) => {
    if (!/^\s*(SELECT|ROLLBACK|BEGIN)/.test(what)) app.onWrite(what);
    return run(what, values);
  };
  jest.doMock("@/platform/sql", () => ({
    async connectSql(isErasing) {
      app.sql = await jest.requireActual("@/platform/sql").connectSql(isErasing);
      return { exec: spied(app.sql.exec), query: spied(app.sql.query) };
    },
  }));
  const { fileStore } = require("@/platform/files");
  for (const call of ["create", "remove"]) fileStore[call] = spied(fileStore[call]);
  return Object.assign(app, require("@/files/database"));
}

async function start(device = newDevice()) {
  const app = onDevice(device);
  const { log } = require("@/platform/log");
  Object.assign(log, { warn() {}, error() {} });
  require("@/account/store").account.fullUnlocked = true;
  for (const name of [
    "files/imports",
    "files/damaged",
    "files/soundness",
    "weather/store",
    "charts/library/store",
    "routes/store",
    "routes/library",
    "jobs/runner",
  ])
    Object.assign(app, require(`@/${name}`));
  await Promise.all([app.loadChartLibrary(), app.loadWeatherLibrary(), app.loadRouteLibrary()]);
  await app.startImports([app.gribReader, app.chartReader]);
  return Object.assign(app, {
    problems: () => app.importQueue.problems.map(({ message }) => message).join("\n"),
    stored: () =>
      readdirSync(device, { recursive: true })
        .filter((name) => /(given|part)-\d+$/.test(name))
        .sort(),
    listed: () =>
      [...app.allCharts().flatMap(({ files }) => files), ...app.weatherLibrary.files]
        .flatMap((file) => file.path ?? [])
        .sort(),
  });
}

test("a kill at any step of a delete leaves no stray file or folder", async () => {
  const app = await start();
  const { id } = await app.addSampleForecast(Date.UTC(2027, 0, 6));
  const kills = [];
  app.onWrite = (what) =>
    /^(library|COMMIT|DELETE FROM kept)/.test(what) && kills.push(killed(app.device));
  await app.deleteWeatherFile(id);
  const left = [];
  for (const device of kills) {
    const again = await start(device);
    expect(again.stored()).toEqual(again.listed());
    left.push(readdirSync(path.join(device, "library")).length);
  }
  expect(left).toEqual([1, 0, 0]);
});

/** From its nth write on, the disk takes nothing more. */
function fillDisk(app, writes = 0) {
  app.onWrite = () => {
    if (writes-- <= 0) throw new Error("ENOSPC: no space left on device, write");
  };
}

const LINE = [
  { lat: 50, lon: -5 },
  { lat: 49, lon: -6 },
];

test("a kill at any step of a migration leaves tables that the next start finishes", async () => {
  const steps = [
    "CREATE TABLE marks (name TEXT)",
    "ALTER TABLE marks ADD size; UPDATE marks SET name = name || '!'",
  ];
  const app = onDevice();
  await app.featureTables("marks", [steps[0]]).query("INSERT INTO marks VALUES ('Rock')");
  const kills = [];
  app.onWrite = () => kills.push(killed(app.device));
  await app.featureTables("marks", steps).ready();
  expect(kills).toHaveLength(3);
  for (const device of kills) {
    const marks = onDevice(device).featureTables("marks", steps);
    expect(await marks.query("SELECT * FROM marks")).toEqual([{ name: "Rock!", size: null }]);
  }
});

test("a route that a full disk refuses is not shown as saved, and saves once there is room", async () => {
  const app = await start();
  await app.createRoute("Out", LINE);
  fillDisk(app, 1);
  await expect(app.createRoute("Home", LINE)).rejects.toThrow("ENOSPC");
  expect(app.routeLibrary.routes).toHaveLength(1);
  fillDisk(app, Infinity);
  await app.createRoute("Home", LINE);
  const { routes, routePoints } = (await start(app.device)).routeLibrary;
  expect([routes.map(({ name }) => name), routePoints.length]).toEqual([["Out", "Home"], 4]);
});

test("a damaged record or file is named, and costs only itself", async () => {
  const app = await start();
  await app.createRoute("Out", LINE);
  await app.createRoute("Home", LINE);
  const sample = await app.addSampleForecast();
  const grib = readFileSync(path.join(app.device, sample.path));
  await app.importFiles([outside("spoilt", grib)]);
  writeFileSync(path.join(app.device, app.weatherLibrary.files[0].path), noise(500));
  await app.sql.exec(`UPDATE routes SET waypointIds = '["a' WHERE name = 'Out';
    UPDATE grib_files SET bbox = '[4' WHERE id = '${sample.id}'`);

  const again = await start(app.device);
  await again.runJob(again.openForecast());
  expect(again.importQueue.problems).toMatchObject([{ name: "spoilt" }]);
  const damaged = { routes: { names: ["Out"] }, grib_files: { names: ["Sample forecast"] } };
  expect(again.damagedRows).toMatchObject(damaged);
  expect(again.problems()).toMatch(/stored file cannot be read\. Import it again/);
  expect(again.routeLibrary.routes).toMatchObject([{ name: "Home" }]);

  await again.createRoute("Later", LINE);
  const later = await start(app.device);
  expect(later.damagedRows).toMatchObject(damaged);
  expect([later.stored().length, later.routeLibrary.routePoints.length]).toEqual([2, 6]);
  await later.removeDamagedRows();
  expect(later.stored()).toEqual(later.listed());
  expect((await start(app.device)).damagedRows).toEqual({});
});

describe("a damaged database file", () => {
  const PAGE = 4096;
  let device, sound, tables;
  const fileOf = (folder) => path.join(folder, "fairlead.db");
  function withBlank(table) {
    const { rootpage } = tables.find(({ name }) => name === table);
    return Buffer.from(sound).fill(0, (rootpage - 1) * PAGE, rootpage * PAGE);
  }
  beforeAll(async () => {
    const app = await start();
    await app.importFiles([outside("XX5PLAIN.000", cell("XX5PLAIN", -6, 7))]);
    await app.createRoute("Out", LINE);
    tables = await app.sql.query("SELECT * FROM sqlite_master");
    // Pages at the end, for a cut to take.
    await app.sql.exec("CREATE TABLE last AS SELECT zeroblob(20000)");
    [device, sound] = [app.device, readFileSync(fileOf(app.device))];
  });

  test.each([
    ["cut to nothing", () => Buffer.alloc(0), [0, 0]],
    ["overwritten", () => noise(sound.length), [0, 0]],
    ["cut short", () => sound.subarray(0, -PAGE - 100), [1, 1]],
    ["with a bad page of routes", () => withBlank("routes"), [1, 0]],
    ["with a bad page of permits", () => withBlank("s63_records"), [1, 1]],
  ])("%s gives what it can, and is erased only when asked", async (_, damage, counts) => {
    const copy = killed(device);
    const bytes = Buffer.from(damage());
    writeFileSync(fileOf(copy), bytes);
    const app = await start(copy);
    expect(app.databaseFile.isDamaged).toBe(true);
    expect([app.allCharts().length, app.routeLibrary.routes.length]).toEqual(counts);
    await expect(app.createRoute("Home", LINE)).rejects.toThrow("database file is damaged");
    await app.importFiles([outside("XX5OTHER.000", cell("XX5OTHER", -7, 7))]);
    expect(app.importQueue.problems.at(-1)).toMatchObject({
      name: "XX5OTHER.000",
      message: app.DATABASE_DAMAGED,
    });
    await app.eraseAtNextStart();
    expect([readFileSync(fileOf(copy)).equals(bytes), app.stored().length]).toEqual([true, 1]);

    const fresh = await start(copy);
    expect([fresh.databaseFile.isDamaged, fresh.stored()]).toEqual([false, []]);
    await fresh.createRoute("Home", LINE);
    expect((await start(copy)).routeLibrary.routes).toMatchObject([{ name: "Home" }]);
  });
});

describeCorpus("a chart's new edition", () => {
  const edition = (n) => [
    outside(
      "US1AK90M.000",
      corpusBytes(`s57/alaska/edition-${n}/${n === 9 ? "ENC_ROOT/US1AK90M/" : ""}US1AK90M.000`),
    ),
  ];
  const editions = (app) =>
    app
      .allCharts()
      .map((chart) => chart.edition)
      .join();
  let before;
  const kills = [];
  beforeAll(async () => {
    const app = await start();
    await app.importFiles(edition(9));
    before = killed(app.device);
    // A kill elsewhere in the transaction leaves what one at its COMMIT does.
    app.onWrite = (what) => /^(library|COMMIT)/.test(what) && kills.push(killed(app.device));
    await app.importFiles(edition(17));
  });

  test("killed at any write, leaves one edition whole and no stray file", async () => {
    const seen = new Set();
    for (const device of kills) {
      const app = await start(device);
      seen.add(editions(app));
      expect(app.stored()).toEqual(app.listed());
    }
    expect([...seen]).toEqual(["9", "17"]);
  });

  test("on a disk that fills at any write, says so and keeps the old one", async () => {
    const app = await start(killed(before));
    for (let writes = 0; editions(app) === "9"; writes++) {
      expect(app.problems()).toEqual(writes > 0 ? expect.stringMatching(FULL) : "");
      app.importQueue.problems = [];
      fillDisk(app, writes);
      await app.importFiles(edition(17));
    }
    const again = await start(app.device);
    expect([editions(again), again.stored()]).toEqual(["17", again.listed()]);
  });

  test("mends a damaged record", async () => {
    const app = await start(killed(before));
    await app.sql.exec("UPDATE charts SET info = substr(info, 1, 40)");
    const again = await start(app.device);
    expect([editions(again), Object.keys(again.damagedRows)]).toEqual(["", ["charts"]]);
    await again.importFiles(edition(17));
    await again.removeDamagedRows();
    expect([editions(again), again.stored()]).toEqual(["17", again.listed()]);
  });

  test("or the same one again, mends a damaged file", async () => {
    const app = await start(killed(before));
    writeFileSync(path.join(app.device, app.listed()[0]), noise(500));
    await app.importFiles(edition(9));
    expect(app.problems()).toBe("");
    expect(app.stored()).toEqual(app.listed());
    expect(readFileSync(path.join(app.device, app.listed()[0])).length).toBeGreaterThan(500);
  });
});
