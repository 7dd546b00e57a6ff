import { runOnMirror } from "@/server/forecasts/ingest/fromMirror";
import { LAYOUTS } from "@/server/forecasts/ingest/layouts";
import { Mirror } from "@/server/forecasts/ingest/mirror";
import { corpusBytes, describeCorpus } from "@tests/support/corpus";
import { putEcmwfFile, putGfsFile, sampleStep, startMirror, twoInOne } from "@tests/support/mirror";

const RUN = Date.parse("2026-05-01T00:00Z");
const HOUR = 3_600_000;
const AIR = "gfs.20260501/00/atmos/gfs.t00z.pgrb2.0p25.f003";

let site, said;
beforeEach(async () => {
  site = await startMirror();
  said = [];
});
afterEach(() => site.close());

/** Publishes steps of a GFS run, and gives the bytes that should be taken from each file. */
function publishGfs(cycle, hours) {
  return hours.flatMap((hour) => {
    const { u, v, gust, pressure, aloft, waves } = sampleStep(RUN + +cycle * HOUR, hour);
    const when = hour === 0 ? "anl" : `${hour} hour fcst`;
    const wind = twoInOne(u, v);
    putGfsFile(site, `gfs.20260501/${cycle}/atmos/gfs.t${cycle}z.pgrb2.0p25.f00${hour}`, [
      [pressure, `PRMSL:mean sea level:${when}`],
      [gust, `GUST:surface:${when}`],
      [aloft, `UGRD:500 mb:${when}`],
      [aloft, `PRATE:surface:0-${hour} hour ave fcst`],
      [wind, `UGRD:10 m above ground:${when}`, `VGRD:10 m above ground:${when}`],
    ]);
    const sea = `gfs.20260501/${cycle}/wave/gridded/gfswave.t${cycle}z.global.0p25.f00${hour}.grib2`;
    putGfsFile(site, sea, [[waves, `HTSGW:surface:${when}`]]);
    return [Buffer.concat([pressure, gust, wind]), waves];
  });
}

const digest = (files) => files.map((bytes) => Buffer.from(bytes).toString("base64")).sort();

async function take({ layout = LAYOUTS.gfs, address = site.address, patience, ...search } = {}) {
  const mirror = new Mirror(address, { retries: 2, firstPauseMs: 1, ...patience });
  const run = await runOnMirror(mirror, layout, {
    hours: 3,
    nowMs: RUN + 13 * HOUR,
    isHeld: () => false,
    say: (line) => said.push(line),
    ...search,
  });
  const files = [];
  await run.deliver(async ({ source }) => void files.push(await source.read(0, source.size)));
  return { ...run, files: digest(files) };
}

const askedFor = (path) => site.asked.filter((each) => each.path === path);

test("takes only the wanted messages of the newest complete run", async () => {
  const expected = publishGfs("00", [0, 3, 6]);
  publishGfs("06", [0, 6]);
  publishGfs("12", [0, 3]);
  const run = await take({ hours: 6 });
  expect(run).toMatchObject({ runTimeMs: RUN, endMs: RUN + 6 * HOUR, files: digest(expected) });
  expect(askedFor(AIR).map(({ range }) => range)).toEqual([
    expect.stringMatching(/^bytes=0-\d+$/),
    expect.stringMatching(/^bytes=\d+-$/),
  ]);
  expect(site.asked.filter(({ path }) => path.includes("t12z"))).toHaveLength(1);
  expect(said).toContain("The mirror lists no precipitation at 2 of the steps.");
});

test("a server that ignores Range gives the same bytes in one pass", async () => {
  const expected = publishGfs("00", [0, 3]);
  site.ignoresRange = true;
  expect((await take()).files).toEqual(digest(expected));
  expect(askedFor(AIR)).toHaveLength(1);
});

test("reads ECMWF's layout, keeps the address's token and skips runs that are too short", async () => {
  const expected = [0, 3].flatMap((hour) => {
    const { u, v, gust, pressure, aloft, waves } = sampleStep(RUN, hour);
    const stem = (kind) => `20260501/00z/ifs/0p25/${kind}/20260501000000-${hour}h-${kind}-fc`;
    putEcmwfFile(site, stem("oper"), [
      [v, { param: "10v" }],
      [aloft, { param: "u", levelist: "500" }],
      [gust, { param: "10fg3" }],
      [pressure, { param: "msl" }],
      [u, { param: "10u" }],
    ]);
    putEcmwfFile(site, stem("wave"), [[waves, { param: "swh" }]]);
    return [Buffer.concat([v, gust, pressure, u]), waves];
  });
  const run = await take({ layout: LAYOUTS.ecmwf, address: `${site.address}/?sig=abc` });
  expect(run.files).toEqual(digest(expected));
  expect(site.asked.every(({ url }) => url.endsWith("?sig=abc"))).toBe(true);

  site.asked.length = 0;
  await expect(take({ layout: LAYOUTS.ecmwf, hours: 240 })).rejects.toThrow("no complete ECMWF");
  expect(new Set(site.asked.map(({ path }) => path.split("/")[1]))).toEqual(
    new Set(["00z", "12z"]),
  );
});

const FAULTS = {
  "HTTP 503": (reply) => reply.writeHead(503).end(),
  "HTTP 429": (reply) => reply.writeHead(429).end(),
  "no answer for 0.4 s": (reply) => reply.writeHead(200).write("GRIB"),
  "other side closed": (reply) => reply.destroy(),
  "shorter than its index says": (reply) => reply.end("GRIB"),
};

test.each(Object.keys(FAULTS))("tries again after %s, and names it if it lasts", async (cause) => {
  const expected = publishGfs("00", [0, 3]);
  const patience = { silenceMs: cause.startsWith("no answer") ? 400 : 5000, retries: 1 };
  let left = 1;
  site.meddle = (path, reply) => path === AIR && left-- > 0 && (FAULTS[cause](reply), true);
  expect((await take({ patience })).files).toEqual(digest(expected));
  left = Infinity;
  await expect(take({ patience })).rejects.toThrow(new RegExp(`f003: .*failed 2 times.*${cause}`));
});

test("a refusal is not tried again, and an older run is not taken in its place", async () => {
  site.meddle = (_, reply) => reply.writeHead(401).end();
  await expect(take()).rejects.toThrow("HTTP 401");
  expect(site.asked).toHaveLength(1);
});

test.each([
  ["another step", () => site.files.get(AIR.replace("f003", "f006"))],
  ["cut off", () => site.files.get(AIR).subarray(0, -9)],
])("refuses a file that is not what its index says: %s", async (cause, spoil) => {
  publishGfs("00", [0, 3, 6]);
  if (cause === "another step") {
    site.files.set(`${AIR}.idx`, site.files.get(`${AIR.replace("f003", "f006")}.idx`));
  }
  site.files.set(AIR, spoil());
  await expect(take()).rejects.toThrow(cause);
});

test("refuses an index that points at other fields", async () => {
  publishGfs("00", [0, 3]);
  const index = site.files.get(`${AIR}.idx`);
  site.files.set(`${AIR}.idx`, index.replace("GUST", "VIS").replace("UGRD:500 mb", "GUST:surface"));
  await expect(take()).rejects.toThrow("It has no gust where its index says.");
});

test.each(["", "mirror.example", "ftp://mirror.example", "https://a:b@mirror.example"])(
  "refuses the address %j",
  (address) => expect(() => new Mirror(address)).toThrow("starts with https://"),
);

describeCorpus("real messages", () => {
  function messagesOf(name) {
    const messages = [];
    for (let rest = Buffer.from(corpusBytes(`grib/${name}`)); rest.length > 0;) {
      messages.push(rest.subarray(0, rest.readUInt32BE(12)));
      rest = rest.subarray(rest.readUInt32BE(12));
    }
    return messages;
  }

  /** One file of a step alone, since the corpus holds no whole run. */
  const oneFile = (layout, which, hour, wanted) => ({
    ...layout,
    hours: () => [hour],
    files: (...step) => [{ ...layout.files(...step)[which], ...(wanted && { wanted }) }],
  });

  test("GFS-Wave gives its six layers and nothing else", async () => {
    const messages = messagesOf("gfswave-atlantic-jpeg2000.grib2");
    const flat = (names) => names.split(" ").map((name) => `${name}:surface`);
    const trains = (name) => [1, 2, 3].map((n) => `${name}:${n} in sequence`);
    const names = [
      ...flat("WIND WDIR UGRD VGRD HTSGW PERPW DIRPW WVHGT"),
      ...[...trains("SWELL"), ...flat("WVPER"), ...trains("SWPER")],
      ...[...flat("WVDIR"), ...trains("SWDIR")],
    ];
    putGfsFile(
      site,
      "gfs.20230823/18/wave/gridded/gfswave.t18z.global.0p25.f001.grib2",
      messages.map((bytes, i) => [bytes, `${names[i]}:1 hour fcst`]),
    );
    const nowMs = Date.parse("2023-08-24T03:00Z");
    const run = await take({ layout: oneFile(LAYOUTS.gfs, 1, 1), hours: 1, nowMs });
    expect(run.files).toEqual(
      digest([Buffer.concat([4, 5, 6, 8, 12, 16].map((i) => messages[i]))]),
    );
    expect(said).toEqual([]);
  });

  test("ECMWF's cloud is taken from among its other fields", async () => {
    const messages = messagesOf("ecmwf-ifs-global-0p25-ccsds.grib2");
    putEcmwfFile(
      site,
      "20260310/00z/ifs/0p25/oper/20260310000000-0h-oper-fc",
      ["asn", "ptype", "rsn", "sd", "tcc"].map((param, i) => [messages[i], { param }]),
    );
    const layout = oneFile(LAYOUTS.ecmwf, 0, 0, { cloud: ["tcc"] });
    const run = await take({ layout, hours: 0, runTimeMs: Date.parse("2026-03-10T00:00Z") });
    expect(run.files).toEqual(digest([messages[4]]));
  });
});
