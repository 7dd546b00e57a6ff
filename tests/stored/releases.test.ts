// What any release stored opens whole in this one. See docs/developing/stored-data.md.
import { lstatSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { sql } from "drizzle-orm";

import { version } from "../../package.json";

const releases = readdirSync(__dirname)
  .filter((name) => /^\d+\.\d+\.\d+$/.test(name))
  .sort((a, b) => a.localeCompare(b, "en", { numeric: true }));
const newest = releases.at(-1);

const RealDate = Date;

/** The clock runs on from the given time. Jest's would stand still, which the app takes for a fault. */
function setClock(timeMs) {
  const backMs = RealDate.now() - timeMs;
  const now = () => RealDate.now() - backMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, given) => Reflect.construct(RealDate, given.length > 0 ? given : [now()]),
    get: (_, name) => (name === "now" ? now : RealDate[name]),
  });
}

test("the version in package.json has a fixture", () => expect(releases).toContain(version));

describe.each(releases)("what %s stored", (release) => {
  let app, facts, expected, found, backend;
  const stored = (name) => app.jsonOf(release, name);
  const ask = async (statement) => (await backend.db.execute(sql.raw(statement))).rows;

  beforeAll(async () => {
    // A new set of modules is a new app, with storage of its own.
    jest.resetModules();
    // prettier-ignore
    app = Object.assign({}, ...[
      "@tests/stored/opened", "@tests/stored/readings", "@tests/stored/storage", "@/account/store",
      "@tests/stored/remoteSource", "@/charts/library/store", "@/files/damaged", "@/files/soundness",
      "@tests/support/archives", "@tests/support/s63",
      "@/anchor/faults", "@/api/client", "@/api/forecasts", "@/api/harbours", "@/api/simulation",
      "@/charts/formats", "@/files/database", "@/files/imports", "@/files/library",
      "@/platform/keyValue", "@/server/accounts/codes", "@/server/entitlements/purchases",
      "@/server/s63/register", "@/settings/persisted", "@/transfers/queue", "@/weather/store",
      "@/anchor/store", "@/startline/timer/store",
    ].map((name) => require(name)));
    [facts, expected] = [stored("release.json"), stored("expected.json")];
    setClock(facts.madeAtMs);
    // The app's endless timers would keep Jest running.
    jest.spyOn(globalThis, "setInterval").mockReturnValue({ unref() {} } as any);
    // With no server yet, so that nothing lost can be fetched again.
    await app.startAppOn(release);
    found = await app.readings(facts.readAtMs);
    backend = await app.startBackendOn(release);
  });
  afterAll(async () => {
    app.stopTimer();
    await app.disarmWatch();
    await backend?.close();
    globalThis.Date = RealDate;
    jest.restoreAllMocks();
  });

  test("opens with no complaint, and every value is as that release read it", () => {
    const { waypoints, routePoints, routes, ...rest } = expected;
    // The timer reads two clocks, which can differ by a millisecond or so.
    const gun = expect.closeTo(rest.startTimer.gunMs, -2);
    expect(found).toMatchObject({
      ...rest,
      startTimer: { ...rest.startTimer, gunMs: gun },
      startLine: { ...rest.startLine, gunTime: gun },
    });
    // The interrupted import has added to these.
    for (const [name, list] of Object.entries<any[]>({ waypoints, routePoints, routes }))
      expect(found[name].slice(0, list.length)).toMatchObject(list);
    expect([app.importQueue.problems, app.storageFaults, app.watchFaults]).toEqual([[], {}, {}]);
    expect([app.databaseFile.isDamaged, app.damagedRows]).toEqual([false, {}]);
  });

  test("charts, weather and tides give the values that went into their files", () => {
    const chart = (name) => found.chartFiles.find((each) => each.name.includes(name));
    const depthOf = (name) => chart(name).content.find((each) => each.class === "DEPARE");
    // The first two as their updates left them.
    const depths = ["XX5PLAIN", "XX5SEALD", "XX5HARBR", "sound"].map(
      (name) => depthOf(name).attributes,
    );
    expect(depths).toMatchObject([6, 10, 4, 3].map((DRVAL1) => ({ DRVAL1 })));
    expect(chart("XX5PLAIN").notes).toMatchObject([{ text: "Silting" }]);
    expect(chart("SOUNDG").content).toMatchObject([{ attributes: { NAME: "β", Z: 8.5 } }]);
    expect(chart("SOUNDG").bbox).toEqual(
      [49.994, -4.009, 50.006, -3.991].map((deg) => expect.closeTo(deg, 3)),
    );
    expect(found.userPermit).toBe("E7506777EF24D968386BFC113031");
    expect(["harbour", "bay", "survey"].map((name) => chart(name).content)).toEqual([
      "#F0DCA0",
      "#2060A0",
      "#808080",
    ]);
    const winds = found.weatherFiles.flatMap(({ wind }) => wind?.speedKn ?? []);
    expect(winds).toEqual([9.71922, 9.71922, 19.43844]);
    const tideAt = (name) => found.tideStations.find((each) => each.name === name).value;
    expect(["Test Harbour", "Served", "Alone"].map(tideAt)).toEqual([3.5, 4.5, 5.5]);
    expect(found.anchor).toMatchObject({ state: "armed", radiusM: 45 });
  });

  test("a protected cell that was waiting for its permit opens when that comes", async () => {
    expect(found.unreadCharts).toEqual(["XX5NOKEY", "cut short.kap"]);
    await app.importFiles([
      app.outside("PERMIT.TXT", app.permitFile([app.permitLine("XX5NOKEY")])),
    ]);
    const content = await app.chartContent(app.allCharts().find(({ name }) => name === "XX5NOKEY"));
    expect(content.find((each) => each.class === "DEPARE").attributes).toMatchObject({ DRVAL1: 9 });
  });

  test("the interrupted import and downloads are finished", async () => {
    expect(found.waypoints.at(-1)).toMatchObject({ name: "Late", lat: 48.25, lon: -5.25 });
    const [{ receivedBytes, promised }] = found.transfers;
    expect(receivedBytes).toBe(700);
    for (const { id } of found.transfers) {
      await app.resumeTransfer(id);
      await app.until("a download", () => app.transferQueue.transfers.every(app.isHalted));
    }
    expect(app.transferQueue.transfers).toEqual([]);
    const [corridor, area] = app.weatherLibrary.files;
    expect(corridor).toMatchObject({
      isGreatCircle: true,
      status: "ready",
      name: expect.stringContaining("Next passage"),
    });
    expect(app.allCharts().map(({ name }) => name)).toContain("XX5LATER");
    expect(await app.weatherOf(area, facts.readAtMs)).toMatchObject({
      sizeBytes: promised.sizeBytes,
      wind: { speedKn: expect.closeTo(9.72, 2) },
    });
  });

  test("the backend knows the session, the purchase, the voyage, its runs and its charts", async () => {
    const { user } = expected.account;
    expect(await app.refreshAccount()).toBe(true);
    expect(app.account.user).toMatchObject(user);
    const [{ id }] = await ask("insert into users (email) values ('b@fairlead.test') returning id");
    const claim = app.claimPurchase(backend.db, id, "play", "test-purchase");
    await expect(claim).rejects.toThrow("another Fairlead account");
    const draws = ["ABCDE", "ABCDF"];
    expect(await app.registerHwId(backend.db, id, () => draws.shift())).toBe("ABCDF");
    const attempt = await app.tryCode(backend.db, "test-interaction", "wrong");
    expect(attempt.email).toBe("crew@fairlead.test");
    expect(await ask("select payload from oauth_records")).toEqual([
      { payload: { accountId: user.id } },
    ]);
    expect(await app.callApi(app.getVoyage, { params: { id: facts.voyageId } })).toMatchObject({
      lat: expect.closeTo(46, 1),
      lon: expect.closeTo(-9.2, 1),
      speedFactor: 1,
    });
    const isRun = ({ id }) => id === "test";
    const { models } = await app.callApi(app.listModels, {});
    expect(models.find(isRun)).toMatchObject(expected.models.models.find(isRun));
    const packed = await app.callApi(app.getHarbourCatalogue, { query: {} });
    expect(app.unpackCatalogue(packed)).toMatchObject(expected.harbourCatalogue);
  });

  test("a remote chart source that is down is served from what was kept of it", async () => {
    expect(
      await app.remoteChart(app.fixtureOf(`${release}/server`), { isReachable: false }),
    ).toMatchObject({
      title: "Far port",
      bbox: [50, -9, 50.01, -8.98],
    });
  });

  test("none of its migrations was edited, and its embedded database needs no conversion", async () => {
    expect(app.migrationDigests()).toMatchObject(facts.migrations);
    // PGlite cannot open a folder that another major version of PostgreSQL wrote.
    expect(parseInt((await ask("show server_version"))[0].server_version)).toBe(facts.postgres);
  });

  test("holds no absolute path, since a phone moves an app's folder at each update", () => {
    const root = app.fixtureOf(release);
    for (const name of readdirSync(root, { recursive: true }) as string[]) {
      expect([name, lstatSync(path.join(root, name)).isSymbolicLink()]).toEqual([name, false]);
      if (!/\.(json|sql)$/.test(name)) continue;
      const words = readFileSync(path.join(root, name), "utf8");
      expect([name, /["'](file:|\/\w+\/|[A-Z]:\\)/.exec(words)?.[0]]).toEqual([name, undefined]);
    }
  });

  // These fail when something is stored that the newest fixture lacks. Make the next version's.
  if (release !== newest) return;

  test("covers every migration, key, secret and chart format", () => {
    expect(facts.migrations).toEqual(app.migrationDigests());
    const { keys, secrets, features } = app.namesInSource();
    expect(features.sort()).toEqual([...app.declaredMigrations.keys()].sort());
    expect(Object.keys(stored("keys.json"))).toEqual(keys.sort());
    expect(Object.keys(stored("secrets.json"))).toEqual(secrets.sort());
    expect(Object.keys(expected)).toEqual(expect.arrayContaining(keys));
    const formats = new Set(expected.chartFiles.map(({ format }) => format));
    expect(formats).toEqual(new Set(Object.keys(app.CHART_FORMATS)));
  });

  test("covers every field of every key", async () => {
    const before = Object.entries<string>(stored("keys.json"));
    for (const [key] of before) app.storageFaults[key] = "Save it again";
    app.saveAgain();
    await new Promise(setImmediate);
    for (const [key, text] of before) {
      const fields = (value) => [key, Object.keys(JSON.parse(value)).sort()];
      expect(fields(await app.keyValue.getItem(key))).toEqual(fields(text));
    }
  });

  test("has a value in every column of every table", async () => {
    const onDevice = await app.libraryTables.query(
      "SELECT t.name || '.' || c.name AS name FROM sqlite_master t, pragma_table_info(t.name) c WHERE t.type = 'table'",
    );
    const onServer = await ask(
      "select table_name || '.' || column_name as name from information_schema.columns where table_schema = 'public'",
    );
    for (const [dump, columns] of Object.entries({ device: onDevice, server: onServer })) {
      const filled = filledColumns(app.textOf(release, `${dump}.sql`));
      expect(columns.length).toBeGreaterThan(20);
      expect(columns.filter(({ name }) => !filled.has(name))).toEqual([]);
    }
  });
});

/** Each "table.column" that some row of a dump gives a value. */
function filledColumns(dump) {
  const rows = dump.replace(/'[^']*'/g, "x").matchAll(/^INSERT INTO (\w+) \((.*?)\).*\((.*)\);$/gm);
  const filled = new Set();
  for (const [, table, names, values] of rows) {
    for (const [i, name] of names.split(", ").entries())
      if (values.split(", ")[i] !== "null") filled.add(`${table}.${name}`);
  }
  return filled;
}
