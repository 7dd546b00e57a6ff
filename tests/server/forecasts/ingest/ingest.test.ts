import { execFile } from "node:child_process";
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { openInputs } from "@/cli/inputs";
import { runJob } from "@/jobs/runner";
import { runInFiles } from "@/server/forecasts/ingest/fromFolder";
import { greatCircleStore } from "@/server/forecasts/ingest/greatCircle";
import { ingestRun } from "@/server/forecasts/ingest/ingest";
import { saveRunFile } from "@/server/forecasts/ingest/save";
import { findRun, latestRun, storedModelIds } from "@/server/forecasts/store";
import { fieldValues } from "@/weather/grib/values";
import { corpusBytes, corpusPath, describeCorpus } from "@tests/support/corpus";
import { indexOf } from "@tests/support/grib";
import { putGfsFile, sampleStep, startMirror } from "@tests/support/mirror";

const RUN = Date.parse("2020-05-01T00:00Z");
const HOUR = 3_600_000;

let root, store, folder;
beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), "fairlead-ingest-"));
  [store, folder] = [join(root, "store"), join(root, "incoming")];
  mkdirSync(folder);
});
afterEach(() => rmSync(root, { recursive: true }));

function deliver(cycle, hours, change = (bytes) => bytes) {
  for (const hour of hours) {
    const { u, v } = sampleStep(RUN + cycle * HOUR, hour);
    writeFileSync(join(folder, `${cycle}-${hour}.grib2`), change(Buffer.concat([u, v])));
  }
}

const ingest = ({ hours, from = folder, ...rest } = {}) =>
  ingestRun({
    store,
    modelId: "model",
    isLengthKnown: hours !== undefined,
    find: async () => runInFiles(await openInputs(from), hours),
    ...rest,
  });

const latestCycle = async () => ((await latestRun(store, "model")).runTimeMs - RUN) / HOUR;

test("takes a folder's newest run once, whatever lies beside it", async () => {
  deliver(0, [0, 3, 6]);
  deliver(6, [0, 3, 6]);
  writeFileSync(join(folder, "6-0.grib2.idx"), "1:0:d=2020050106:UGRD:10 m above ground:anl:\n");
  const first = await ingest({ name: "Coastal" });
  expect(first.isNew).toBe(true);
  expect(first.run.model).toMatchObject({
    name: "Coastal",
    run: "2020-05-01T06:00:00.000Z",
    to: "2020-05-01T12:00:00.000Z",
    params: ["wind"],
  });
  expect(await ingest()).toEqual({ ...first, isNew: false });
});

test("two ingests at once leave one run", async () => {
  deliver(0, [0, 3]);
  await Promise.all([ingest(), ingest()]);
  expect(readdirSync(join(store, "model"))).toHaveLength(1);
  expect(readdirSync(join(store, ".work"))).toEqual([]);
});

/** Claims more bits a value than the data holds, which the headers alone do not show. */
function spoilValues(bytes) {
  let at = 16;
  while (bytes[at + 4] !== 5) at += bytes.readUInt32BE(at);
  bytes[at + 19] = 30;
  return bytes;
}

test.each([
  ["shorter than the stored one", () => deliver(6, [0, 3])],
  ["wind is missing from 2020-05-01T09:00Z to 2020-05-01T15:00Z", () => deliver(6, [0, 3, 9, 12])],
  ["cut off", () => deliver(6, [0, 3, 6], (bytes) => bytes.subarray(0, -40))],
  ["6-0.grib2", () => deliver(6, [0, 3, 6], spoilValues)],
  ["in the future", () => deliver(24 * 365 * 200, [0, 3, 6])],
])("keeps the stored run when the next is not sound: %s", async (cause, arrive) => {
  deliver(0, [0, 3, 6]);
  await ingest();
  arrive();
  await expect(ingest()).rejects.toThrow(cause);
  expect(await latestCycle()).toBe(0);
  expect(readdirSync(join(store, ".work"))).toEqual([]);
});

test("with hours, passes over a run that is still arriving", async () => {
  deliver(0, [0, 3, 6, 12, 18]);
  deliver(6, [0, 3]);
  await ingest({ hours: 18 });
  expect(await latestCycle()).toBe(0);
  await expect(ingest({ hours: 24 })).rejects.toThrow("No run in the folder reaches 24 hours.");
});

test("drops a run a day after it was replaced, even with nothing new", async () => {
  deliver(0, [0, 3]);
  await ingest();
  deliver(6, [0, 3]);
  const { run } = await ingest();
  expect(await findRun(store, "model", RUN)).toBeDefined();
  const longAgo = new Date(Date.now() - 25 * HOUR);
  utimesSync(join(run.folder, "run.json"), longAgo, longAgo);
  await ingest();
  expect(await findRun(store, "model", RUN)).toBeUndefined();
  expect(await latestCycle()).toBe(6);
});

test("a great-circle-only model stays out of the open store until it is unmarked", async () => {
  deliver(0, [0, 3]);
  await ingest();
  await ingest({ greatCircleOnly: true });
  deliver(6, [0, 3]);
  expect(await ingest()).toMatchObject({ isNew: true, greatCircleOnly: true });
  expect(await storedModelIds(store)).toEqual([]);
  expect(await storedModelIds(greatCircleStore(store))).toEqual(["model"]);
  await ingest({ greatCircleOnly: false });
  expect(await latestCycle()).toBe(6);
});

test("a model's id cannot lead out of the store", async () => {
  await expect(ingest({ modelId: "../../x", greatCircleOnly: true })).rejects.toThrow("not valid");
  expect(readdirSync(root)).toEqual(["incoming"]);
});

test("the command takes a run from a mirror, asks nothing the second time, and has no default", async () => {
  const site = await startMirror();
  for (const hour of [0, 3]) {
    const { u, v, pressure, waves } = sampleStep(RUN, hour);
    putGfsFile(site, `gfs.20200501/00/atmos/gfs.t00z.pgrb2.0p25.f00${hour}`, [
      [pressure, `PRMSL:mean sea level:${hour} hour fcst`],
      [u, `UGRD:10 m above ground:${hour} hour fcst`],
      [v, `VGRD:10 m above ground:${hour} hour fcst`],
    ]);
    putGfsFile(site, `gfs.20200501/00/wave/gridded/gfswave.t00z.global.0p25.f00${hour}.grib2`, [
      [waves, `HTSGW:surface:${hour} hour fcst`],
    ]);
  }
  const command = ["--import=tsx", "src/cli/main.ts", "forecast", "ingest", "gfs", "--json"];
  const run = async (...more) =>
    JSON.parse(
      (await promisify(execFile)(process.execPath, [...command, `--store=${store}`, ...more]))
        .stdout,
    );
  const fromMirror = [`--mirror=${site.address}`, "--run=2020-05-01", "--hours=3"];
  try {
    const first = await run(...fromMirror);
    expect(first).toMatchObject({
      isNew: true,
      name: "GFS",
      params: ["wind", "pressure", "waves"],
    });
    site.asked.length = 0;
    expect(await run(...fromMirror)).toEqual({ ...first, isNew: false });
    expect(site.asked).toEqual([]);
    await expect(run()).rejects.toThrow("Give --from or --mirror.");
  } finally {
    await site.close();
  }
}, 60_000);

describeCorpus("real forecasts", () => {
  test.each([
    "route-ecmwf-brittany-10d.grb2",
    "route-gfs-biscay-16d-gust-rain-cloud.grb2",
    "route-saildocs-gfs-north-atlantic-4d-waves.grb",
  ])("%s is taken as complete", async (name) => {
    const { run } = await ingest({ from: corpusPath(`grib/${name}`) });
    expect(run.model.params).toContain("wind");
  });

  test("slow packings are stored as CCSDS with the very same values, and the rest as they are", async () => {
    const [other, waves, wind] = [
      "gefs-ensemble-member",
      "gfswave-atlantic-jpeg2000",
      "gfs-global-0p25-uv-spatial-diff",
    ].map((name) => Buffer.from(corpusBytes(`grib/${name}.grib2`)));
    const [a, b, c] = (await indexOf(waves)).fields.map(({ message: { offset, length } }) =>
      waves.subarray(offset, offset + length),
    );
    // Two fields in one message, the second from its section 4.
    const pair = Buffer.concat([b.subarray(0, -4), c.subarray(109)]);
    pair.writeUInt32BE(pair.length, 12);
    const before = await indexOf(
      Buffer.concat([other, a, pair, wind.subarray(0, wind.readUInt32BE(12)), other]),
    );
    await saveRunFile(before, join(folder, "saved"));
    const saved = readFileSync(join(folder, "saved"));
    const after = await indexOf(saved);
    expect(after.warnings).toEqual([]);
    expect(after.fields.filter(({ packing }) => packing.kind === "2.42")).toHaveLength(4);
    expect([saved.indexOf(other), saved.length - saved.lastIndexOf(other)]).toEqual([
      0,
      other.length,
    ]);
    for (const [at, field] of before.fields.entries()) {
      const was = await runJob(fieldValues(before, field));
      const is = await runJob(fieldValues(after, after.fields[at]));
      expect(after.fields[at].product).toEqual(field.product);
      expect(Buffer.from(is.buffer).equals(Buffer.from(was.buffer))).toBe(true);
    }
  });
});
