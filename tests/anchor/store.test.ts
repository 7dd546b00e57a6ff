import { distanceM, travel } from "@/geo/sphere";
import { corpusBytes, describeCorpus } from "@tests/support/corpus";
import { rmc, sentence } from "@tests/support/nmea";

const anchor = { lat: 50, lon: -5 };
let disk: Map<string, string>;

/** A new process, which shares nothing with the last but the disk. */
async function launch(prepare = (_app) => {}) {
  jest.clearAllTimers();
  jest.resetModules();
  const { keyValue } = require("@/platform/keyValue");
  keyValue.getItem = async (key) => disk.get(key) ?? null;
  keyValue.setItem = async (key, text) => void disk.set(key, text);
  const app = {
    keyValue,
    ...require("@/anchor/store"),
    ...require("@/anchor/faults"),
    ...require("@/anchor/swing"),
    ...require("@/platform/siren"),
    ...require("@/platform/vigil"),
    ...require("@/position/store"),
    ...require("@/position/sources/store"),
  };
  const { monotonicMs } = require("@/position/clock");
  const decoder = require("@/position/nmea/decoder").nmeaDecoder(app.sinkFor("network"));
  app.send = (text) => decoder.push(Buffer.from(text.trim() + "\r\n", "latin1"), monotonicMs());
  app.lie = (...distances) => {
    for (const metres of distances) {
      jest.advanceTimersByTime(1000);
      app.send(report(metres));
    }
  };
  prepare(app);
  await app.restoreWatch();
  return app;
}

const report = (metres) =>
  rmc({ ...travel(anchor, 0, metres), sogKn: 0, cogDeg: 0, timeMs: Date.now() });

async function armed(at = anchor) {
  const app = await launch();
  app.placeAnchor(at);
  app.setWatchRadius(30);
  await app.armWatch();
  return app;
}

beforeEach(() => {
  disk = new Map();
  jest.useFakeTimers({ now: Date.UTC(2026, 5, 1, 12) });
});
afterEach(() => jest.useRealTimers());

test("one wild fix does not ring, however many sentences repeat it", async () => {
  const app = await armed();
  app.lie(0, 0);
  for (let i = 0; i < 5; i++) {
    app.send(sentence("GPRMC,120003,A,5001.000,N,00500.000,W,0,0,010626,,,A"));
    app.send(sentence("GPGGA,120003,5001.000,N,00500.000,W,1,08,1.0,0,M,0,M,,"));
    app.send(sentence("GPGLL,5001.000,N,00500.000,W,120003,A,A"));
  }
  expect(app.anchorWatch.outside).toBe(1);
  app.lie(0, 0);
  expect(app.sirenRecord.ringing).toBe(false);
});

test.each([
  ["no watch withdraws", undefined, false],
  ["an unreadable watch leaves", "{", true],
])("a start with %s the notifications of the last run", async (_, saved, left) => {
  if (saved) disk.set("anchor", saved);
  const app = await launch(({ vigilRecord, sirenRecord }) => {
    vigilRecord.raiseAtMs = Date.now();
    sirenRecord.ringing = true;
  });
  expect([app.vigilRecord.raiseAtMs !== null, app.sirenRecord.ringing]).toEqual([left, left]);
});

test("a frozen feed rings 60 s after it froze", async () => {
  const app = await armed();
  const frozen = report(0);
  for (let second = 0; second < 60; second++) {
    expect(app.sirenRecord.ringing).toBe(false);
    app.send(frozen);
    jest.advanceTimersByTime(1000);
  }
  expect(app.sirenRecord).toMatchObject({ ringing: true, title: "Anchor alarm: no position" });
});

test.each([
  [30, 45, false],
  [30, 65, true],
  [100, 65, false],
  [100, 1400, true],
])("in %d m, a minute of fixes good to %d m rings: %s", async (radiusM, accuracyM, rings) => {
  const app = await armed();
  app.setWatchRadius(radiusM);
  for (let second = 0; second < 60; second++) {
    expect(app.sirenRecord.ringing).toBe(false);
    app.sinkFor("internal").fix({ ...anchor, sogKn: null, cogDeg: null, accuracyM });
    jest.advanceTimersByTime(1000);
  }
  expect(app.anchorWatch.cause).toBe(rings ? "noFix" : null);
});

test("rough fixes inside do not hide a drag", async () => {
  const app = await armed();
  for (let i = 0; i < 3; i++) {
    app.sinkFor("internal").fix({ ...anchor, accuracyM: 800 });
    app.sinkFor("internal").fix({ ...travel(anchor, 0, 40), accuracyM: 5 });
  }
  expect(app.anchorWatch.cause).toBe("dragging");
});

test("the internal GPS keeps the watch when the network dies", async () => {
  const app = await armed();
  app.lie(0);
  for (let second = 0; second < 93; second++) {
    expect(app.sirenRecord.ringing).toBe(false);
    jest.advanceTimersByTime(1000);
    const at = travel(anchor, 0, second < 90 ? 0 : 40);
    app.acceptDeviceLocation({
      ...at,
      timeMs: Date.now(),
      speedMps: 0,
      courseDeg: 0,
      accuracyM: 5,
    });
  }
  expect(app.anchorWatch.cause).toBe("dragging");
});

test("the backup alarm follows fixes and silences, and goes with the watch", async () => {
  const app = await armed();
  app.lie(0, 40, 40, 40);
  expect(app.vigilRecord.raiseAtMs).toBe(Date.now() + 60_000);
  app.silenceAlarm();
  expect(app.vigilRecord.raiseAtMs).toBe(Date.now() + 120_000);
  expect(app.sirenRecord.ringing).toBe(false);
  jest.advanceTimersByTime(120_000);
  expect(app.sirenRecord.ringing).toBe(true);
  await app.disarmWatch();
  expect(app.sirenRecord.ringing).toBe(false);
  expect(app.vigilRecord).toEqual({ active: false, raiseAtMs: null });
  expect((await launch()).anchorWatch.state).toBe("off");
});

test("a kill loses neither the count, the alarm nor the silence", async () => {
  let app = await armed();
  const restart = () => app.checkWatch().then(launch);
  app.lie(0, 40, 40);
  app = await restart();
  expect([app.anchorWatch.state, app.vigilRecord.active]).toEqual(["armed", true]);
  expect(app.swingTrack()).not.toHaveLength(0);
  app.lie(40);
  app = await restart();
  expect(app.sirenRecord).toMatchObject({ ringing: true, title: "Anchor dragging" });
  app.silenceAlarm();
  app = await restart();
  expect(app.sirenRecord.ringing).toBe(false);
  jest.advanceTimersByTime(120_000);
  expect(app.sirenRecord.ringing).toBe(true);
});

test("setting the clock back does not put the alarm off", async () => {
  const app = await armed();
  jest.setSystemTime(Date.now() - 3_600_000);
  jest.advanceTimersByTime(60_000);
  expect(app.anchorWatch.cause).toBe("noFix");
});

test("failures of storage and sound are reported, and the sound is tried again", async () => {
  const app = await armed();
  app.keyValue.setItem = () => Promise.reject(new Error("Disk full"));
  jest.spyOn(app.siren, "ring").mockRejectedValueOnce(new Error("Refused"));
  app.lie(40, 40, 40);
  await app.checkWatch();
  expect(app.watchFaults).toMatchObject({ sound: "Refused", saving: "Disk full" });
  await jest.advanceTimersByTimeAsync(5000);
  expect([app.sirenRecord.ringing, app.watchFaults.sound]).toEqual([true, undefined]);
});

test("a record in a newer format is reported, and kept", async () => {
  disk.set("anchor", '{"format":2}');
  expect((await launch()).watchFaults.reading).toBe("It was saved by a newer Fairlead");
  expect(disk.get("anchor")).toBe('{"format":2}');
});

test("a damaged record is reported", async () => {
  disk.set("anchor", '{"state":"armed"}');
  expect((await launch()).watchFaults.reading).toBe("Its record is damaged");
});

describeCorpus("a real boat", () => {
  test("is left in peace while it lies still, and rings as it passes 30 m", async () => {
    const berth = { lat: 54 + 20.4738 / 60, lon: 13 + 30.3948 / 60 };
    const app = await armed(berth);
    const distances = [];
    app.onFix((fix) => distances.push(distanceM(berth, fix)));
    const log = Buffer.from(corpusBytes("nmea/boat/stationary-then-leaves.nmea"));
    for (const line of log.toString("latin1").split("\n")) {
      if (line.startsWith("$GPRMC")) jest.advanceTimersByTime(1000);
      app.send(line);
      if (app.sirenRecord.ringing) break;
    }
    expect(app.anchorWatch.cause).toBe("dragging");
    expect(distances.length).toBeGreaterThan(3600);
    expect(distances.findIndex((metres) => metres > 30)).toBe(distances.length - 3);
  });
});
