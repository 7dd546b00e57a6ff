import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { zipSync } from "fflate";

import { noise, outside, text } from "@tests/support/archives";
import { corpusBytes, describeCorpus } from "@tests/support/corpus";

const NOW = Date.UTC(2027, 0, 6, 7);
const PAGE = text("\ufeff<!DOCTYPE html><html><body>Sign in</body></html>");
const root = mkdtempSync(path.join(tmpdir(), "fairlead-test-"));
const newDevice = () => mkdtempSync(path.join(root, "device-"));
afterAll(() => {
  delete process.env.FAIRLEAD_DEVICE_DIR;
  rmSync(root, { recursive: true });
});

/** Starts the app afresh on a device's storage. `patch` may change the reader. */
async function start(device = newDevice(), patch = (reader) => reader) {
  process.env.FAIRLEAD_DEVICE_DIR = device;
  jest.resetModules();
  const app = {
    device,
    ...require("@/weather/store"),
    ...require("@/files/imports"),
    ...require("@/jobs/runner"),
    files: () => app.weatherLibrary.files,
    stored: () =>
      readdirSync(device, { recursive: true }).filter((name) => /(given|part)-\d+$/.test(name)),
    /** The storage as a kill at this moment would leave it. */
    kill() {
      const copy = newDevice();
      cpSync(device, copy, { recursive: true });
      return copy;
    },
  };
  await app.loadWeatherLibrary();
  await app.startImports([patch(app.gribReader)]);
  return app;
}

let grib;
beforeAll(async () => {
  const app = await start();
  const { path: file } = await app.addSampleForecast(NOW);
  grib = new Uint8Array(readFileSync(path.join(app.device, file)));
});

test("a file is known by content, and survives a restart with its new name", async () => {
  const app = await start();
  await app.importFiles([outside("attachment.dat", gzipSync(grib))]);
  expect(app.files()).toMatchObject([{ status: "ready", sizeBytes: grib.length, message: null }]);
  expect(app.stored()).toEqual([app.files()[0].path]);
  await app.renameWeatherFile(app.files()[0].id, " Biscay'; -- ");

  const again = await start(app.device);
  expect(again.files()).toEqual(app.files());
  expect(again.files()[0].name).toBe("Biscay'; --");
  await again.runJob(again.openForecast([again.files()[0].id]));

  await again.deleteWeatherFile(again.files()[0].id);
  expect([again.stored(), (await start(app.device)).files()]).toEqual([[], []]);
});

test("a new sample replaces the last", async () => {
  const app = await start();
  await app.addSampleForecast(NOW);
  const { id } = await app.addSampleForecast(NOW);
  expect(app.files()).toMatchObject([{ id, name: "Sample forecast", isSample: true }]);
  expect(app.stored()).toHaveLength(1);
});

test("a zip of GRIBs is one entry, which names a bad one", async () => {
  const app = await start();
  const zip = zipSync(
    { a: grib, "bad.grb": noise(99), b: grib, README: text("GRIB files") },
    { level: 0 },
  );
  await app.importFiles([outside("week.zip", zip)]);
  expect(app.files()).toMatchObject([
    { name: "week.zip", status: "ready", sizeBytes: 2 * grib.length },
  ]);
  expect(app.files()[0].message).toMatch(/^bad\.grb: /);
  expect(app.stored()).toHaveLength(1);
});

test("a cut-off download keeps the steps that arrived and says so", async () => {
  const app = await start();
  const packed = gzipSync(grib);
  await app.importFiles([
    outside("cut.gz", packed.subarray(0, packed.length >> 1)),
    outside("all", grib),
  ]);
  const [whole, cut] = app.files();
  expect(cut).toMatchObject({ status: "ready", message: expect.stringContaining("cut off") });
  expect(cut.steps).toBeLessThan(whole.steps);
});

test.each([
  ["gfs.grb2", PAGE, undefined, /HTML web page/],
  ["download", PAGE, "weather", /HTML web page/],
  ["gfs.grb", noise(5000), undefined, /GRIB/],
  ["notes.txt", text("Fair winds"), "weather", /GRIB/],
  ["gfs.grb.gz", text(""), undefined, /empty/],
  ["gfs.grb.gz", Uint8Array.of(0x1f, 0x8b, 8, 0, 0), undefined, /cut off/],
])("bad file %s (%#) becomes an entry in error", async (name, bytes, kind, message) => {
  const app = await start();
  await app.importFiles([outside(name, bytes)], kind);
  expect(app.files()).toMatchObject([
    { name, status: "error", message: expect.stringMatching(message) },
  ]);
  expect(app.stored()).toEqual([]);
});

test("a file that nobody claims gets a message, and spoils nothing else", async () => {
  const app = await start();
  await app.importFiles([
    outside("chart", PAGE),
    outside("gfs", grib),
    outside("photo", noise(99)),
  ]);
  expect(app.files()).toMatchObject([{ name: "gfs", status: "ready" }]);
  expect(app.importQueue.problems).toMatchObject([
    { name: "chart", message: expect.stringContaining("HTML") },
    { name: "photo", message: "This is not a kind of file that Fairlead reads." },
  ]);
  expect(app.stored()).toHaveLength(1);
});

test("a stored file that has gone shows as an error", async () => {
  const app = await start();
  await app.importFiles([outside("gfs", grib)]);
  rmSync(path.join(app.device, app.stored()[0]));
  const again = await start(app.device);
  await again.runJob(again.openForecast());
  expect(again.files()).toMatchObject([
    { status: "error", message: expect.stringContaining("Import it again") },
  ]);
});

describe("half way through an import", () => {
  /** Calls back once the reader has extracted and indexed its file. */
  const afterReading = (then) => (reader) => ({
    ...reader,
    *read(set, entry) {
      const outcome = yield* reader.read(set, entry);
      then();
      yield;
      return outcome;
    },
  });
  const zipped = () => [outside("gfs.grb.zip", zipSync({ gfs: grib }, { level: 0 }))];

  test("cancelling leaves nothing", async () => {
    const app = await start(
      undefined,
      afterReading(() => app.abandonImport(app.importQueue.running[0].id)),
    );
    await app.importFiles(zipped());
    expect([app.files(), app.stored(), app.importQueue]).toEqual([
      [],
      [],
      { running: [], problems: [] },
    ]);
  });

  test("a kill while reading is resumed, but only once", async () => {
    let killed;
    const app = await start(
      undefined,
      afterReading(() => (killed = app.kill())),
    );
    await app.importFiles(zipped());

    const [device, killedAgain] = [killed, newDevice()];
    const resumed = await start(
      device,
      afterReading(() => cpSync(device, killedAgain, { recursive: true })),
    );
    expect(resumed.files()).toMatchObject([{ status: "ready", sizeBytes: grib.length }]);
    expect(resumed.stored()).toEqual([resumed.files()[0].path]);

    const third = await start(killedAgain);
    expect(third.files()).toMatchObject([
      { status: "error", message: expect.stringContaining("interrupted") },
    ]);
    expect(third.stored()).toEqual([]);
  });

  test("a kill while copying leaves a failed entry and no file", async () => {
    let killed;
    const app = await start();
    const read = async (offset, length) => {
      if (offset > 0) killed ??= app.kill();
      return grib.subarray(offset, offset + length);
    };
    await app.importFiles([{ name: "gfs", source: { size: grib.length, read } }], "weather");
    const again = await start(killed);
    expect(again.files()).toMatchObject([
      { status: "error", message: expect.stringContaining("interrupted") },
    ]);
    expect(again.stored()).toEqual([]);
  });
});

test("a file larger than the free space is refused before it is copied", async () => {
  const app = await start();
  await app.importFiles([{ name: "huge", source: { size: 2 ** 52, read: async () => noise(9) } }]);
  expect(app.importQueue.problems[0].message).toContain("not enough storage");
});

describeCorpus("real downloads", () => {
  test.each(["era5-uk-several-files.zip", "route-zygrib-gfs-us-east-bermuda-8d.grb.bz2"])(
    "%s is one ready entry",
    async (name) => {
      const app = await start();
      await app.importFiles([outside(name, corpusBytes(`grib/${name}`))]);
      expect(app.files()).toMatchObject([{ name, status: "ready" }]);
      expect(app.stored()).toHaveLength(1);
    },
  );
});

test("a great-circle file is kept but unread until the tier is full", async () => {
  const app = await start();
  const { message } = require("@tests/support/grib");
  const { memorySource } = require("@/bytes/source");
  const source = memorySource(message(2, { mark: "greatCircle" }));
  await app.importFiles([{ name: "passage.grb2", source }]);
  const [file] = app.files();
  expect(file).toMatchObject({ status: "ready", isGreatCircle: true });
  expect(require("@/account/gate").purchasePrompt.feature).toBe("greatCircle");
  expect((await app.runJob(app.openForecast())).files).toEqual([]);
  await expect(app.runJob(app.openForecast([file.id]))).rejects.toThrow("full tier");
  require("@/account/store").account.fullUnlocked = true;
  expect((await app.runJob(app.openForecast())).files).toHaveLength(1);
});

describe("start-up", () => {
  const HOUR = 3_600_000;
  async function restartWith(pinned?) {
    const app = await start();
    const { message } = require("@tests/support/grib");
    for (const [name, ageH] of [
      ["today", 3],
      ["last week", 170],
    ]) {
      const runTimeMs = (Math.floor(Date.now() / HOUR) - ageH) * HOUR;
      const steps = [0, 12].map((hour) =>
        message(2, { runTimeMs, validTimeMs: runTimeMs + hour * HOUR }),
      );
      await app.importFiles([outside(name, Buffer.concat(steps))]);
    }
    await app.importFiles([outside("sample", grib)]);
    const again = await start(app.device);
    const { activeWeather, weatherChoice } = require("@/weather/active");
    require("@/map/store").mapView.size = { width: 800, height: 800 };
    weatherChoice.colours = "waves";
    weatherChoice.pinnedFileId = again.files().find(({ name }) => name === pinned)?.id ?? null;
    const namesOf = (files) => files.map(({ name }) => name).join();
    const seen = [];
    const shows = (names) =>
      new Promise((done) =>
        require("valtio/vanilla/utils").subscribeKey(
          activeWeather,
          "forecast",
          ({ files }) => {
            seen.push([namesOf(files), namesOf(again.files().filter(again.isIndexed))]);
            if (namesOf(files) === names) done(seen);
          },
          true,
        ),
      );
    const settled = shows(pinned ?? "last week,today");
    require("@/weather/follow").followWeatherLibrary();
    return settled;
  }

  test("shows the newest run before it opens older ones, and never opens an unused sample", async () => {
    expect(await restartWith()).toEqual([
      ["today", "today"],
      ["last week,today", "last week,today"],
    ]);
  });

  test("an ended file comes on the chart when its time does", async () => {
    await restartWith();
    const { activeWeather } = require("@/weather/active");
    const shown = () => activeWeather.shown.files.map(({ name }) => name);
    expect(shown()).toEqual(["today"]);
    await require("@/map/time").showTime(Date.now() - 165 * HOUR);
    expect(shown()).toEqual(["last week"]);
  });

  test("opens a pinned file alone", async () => {
    expect(await restartWith("last week")).toEqual([["last week", "last week"]]);
  });
});
