import { moved, rangeTo } from "@/startline/engine/plane";

const middle = { lat: 50.77, lon: -1.29 };
const pin = moved(middle, 270, 200);
const committeeBoat = moved(middle, 90, 200);
const behind = (metres) => moved(middle, 180, metres);
const apartM = (a, b) => rangeTo(a, b).distanceM;
const settle = () => jest.advanceTimersByTimeAsync(0);
let disk, app;

/** A new process, which shares nothing with the last but the disk. */
async function launch() {
  await settle();
  jest.clearAllTimers();
  jest.resetModules();
  const { keyValue } = require("@/platform/keyValue");
  keyValue.getItem = async (key) => disk.get(key) ?? null;
  keyValue.setItem = async (key, text) => void disk.set(key, text);
  app = {
    ...require("@/boat/store"),
    ...require("@/position/store"),
    ...require("@/startline/endWords"),
    ...require("@/startline/line"),
    ...require("@/startline/live"),
    ...require("@/startline/sightings"),
    ...require("@/startline/timer/store"),
    ...require("@/startline/wind/store"),
  };
  app.boatProfile.antennaFromBowM = 0;
  await app.startLive();
}

function sail(at, more = {}) {
  const fix = { timeOfDayMs: null, timeMs: null, sogKn: 5, cogDeg: 0, accuracyM: 3 };
  app.sinkFor("network").fix({ ...fix, ...at, ...more });
}

function lay() {
  app.placeEnd("pin", pin);
  app.placeEnd("committeeBoat", committeeBoat);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 5, 5, 12) });
  disk = new Map();
  await launch();
});
afterEach(() => jest.useRealTimers());

test("a fix is solved in its own turn, and the figures go when it is 2 s old", () => {
  lay();
  app.setGunIn(120);
  sail(behind(300));
  expect(app.liveStart.solution.distanceM).toBeCloseTo(300, 1);
  expect(app.liveStart.solution.timeToBurnS).toBeCloseTo(3.37, 1);
  jest.advanceTimersByTime(1900);
  expect(app.liveStart.solution.distanceM).toBeLessThan(298);
  jest.advanceTimersByTime(100);
  expect(app.liveStart).toMatchObject({ boat: null, solution: null });
  expect(app.liveStart.line.lengthM).toBeCloseTo(400, 1);
});

test.each([0, null])("a speed of %s gives a distance but no times", (sogKn) => {
  lay();
  app.setGunIn(120);
  sail(behind(300), { sogKn });
  expect(app.liveStart.solution).toMatchObject({ timeToLineS: null, timeToBurnS: null });
  expect(app.liveStart.solution.distanceM).toBeCloseTo(300, 1);
});

test("a ping is at the bow: by the course, then by the heading once there is one", () => {
  app.boatProfile.antennaFromBowM = null;
  sail(pin);
  app.pingEnd("pin");
  expect(apartM(app.startLine.pin, moved(pin, 0, 5))).toBeLessThan(0.01);
  app.boatProfile.antennaFromBowM = 8;
  app.sinkFor("network").reading("headingTrueDeg", 90);
  sail(pin);
  app.pingEnd("pin");
  expect(apartM(app.startLine.pin, moved(pin, 90, 8))).toBeLessThan(0.01);
  expect(app.endWords(app.startLine.pin, Date.now() + 12_000)).toBe("12 s ago · ±3 m");
  expect(app.endWords({ ...app.startLine.pin, accuracyM: null }, Date.now())).toBe("0 s ago");
});

test("a ping without a fresh fix changes nothing", () => {
  expect(app.pingEnd("pin")).toBe(false);
  sail(pin);
  jest.advanceTimersByTime(2000);
  expect(app.pingEnd("pin")).toBe(false);
  expect(app.startLine).toMatchObject({ pin: null, undoes: null });
});

test("pinging again keeps the other end and the timer, and can be undone", () => {
  lay();
  app.setGunIn(120);
  sail(moved(pin, 0, 30));
  app.pingEnd("pin");
  expect(app.startLine).toMatchObject({ committeeBoat, undoes: "pin ping" });
  expect(app.secondsToGun()).toBeCloseTo(120);
  app.undoPing();
  expect(app.startLine.pin).toMatchObject(pin);
});

test("a nudge moves an end by metres and keeps its age", () => {
  lay();
  const { timeMs } = app.startLine.pin;
  jest.advanceTimersByTime(5000);
  app.nudgeEnd("pin", { outwardM: 10 });
  expect(apartM(app.startLine.pin, moved(middle, 270, 210))).toBeLessThan(0.01);
  expect(app.startLine.pin.timeMs).toBe(timeMs);
});

test("reversed ends are noticed, and a swap mends them", async () => {
  lay();
  app.swapEnds();
  sail(behind(100));
  expect(app.liveStart.reversed).toBe(true);
  app.swapEnds();
  await settle();
  expect(app.liveStart.reversed).toBe(false);
  expect(app.liveStart.solution.distanceM).toBeCloseTo(100, 1);
});

test("ends in one place give no figures, and say so", () => {
  app.placeEnd("pin", pin);
  app.placeEnd("committeeBoat", pin);
  sail(behind(100));
  expect(app.liveStart).toMatchObject({ endsCoincide: true, solution: null });
});

test("a magnetic and a true bearing fix an end, and a fine cut is refused", () => {
  app.sinkFor("network").reading("variationDeg", -10);
  sail(moved(pin, 180, 100));
  const first = app.takeSighting(10, "magnetic");
  sail(moved(pin, 90, 100));
  const fine = app.takeSighting(355, "true");
  expect(() => app.placeEndByBearings("pin", first, fine)).toThrow("do not cross");
  app.placeEndByBearings("pin", first, app.takeSighting(270, "true"));
  expect(apartM(app.startLine.pin, pin)).toBeLessThan(0.1);
});

test("the line survives a restart, and is old the next day", async () => {
  lay();
  await launch();
  expect(app.startLine).toMatchObject({ pin, committeeBoat });
  const isOldAt = (...time) => app.endIsOld(app.startLine.pin, +new Date(2027, 5, ...time));
  expect([isOldAt(5, 17), isOldAt(6, 9)]).toEqual([false, true]);
});

test("a damaged end is dropped and the other kept", async () => {
  const boat = { boatLat: pin.lat, boatLon: pin.lon, boatOrigin: { timeMs: 0 } };
  disk.set("startLine", JSON.stringify({ pinLat: 1, pinOrigin: { timeMs: 0 }, ...boat }));
  await launch();
  expect(app.startLine).toMatchObject({ pin: null, committeeBoat: pin });
});

test("practice has its own boat and line, and leaves the real ones alone", async () => {
  lay();
  await settle();
  const saved = disk.get("startLine");
  sail(behind(300));
  app.feedPractice({ lat: 10, lon: 10, sogKn: 4, cogDeg: 0 });
  expect(app.startLine.pin).toBeNull();
  app.pingEnd("pin");
  expect(app.startLine.pin.lat).toBeCloseTo(10);
  await settle();
  expect(disk.get("startLine")).toBe(saved);
  expect(app.boatData.fix).toMatchObject(behind(300));
  app.feedPractice(null);
  expect(app.startLine).toMatchObject({ pin, undoes: "committee boat move" });
  expect(app.liveStart.solution.distanceM).toBeCloseTo(300, 1);
});

test.each([
  ["after", 5, false],
  ["before", -5, true],
])("in rolling starts, a boat that crosses %s the gun is judged by it", (_, behindM, over) => {
  lay();
  app.setTimerOptions({ rolling: true });
  app.setGunIn(1);
  sail(behind(behindM), { sogKn: 0 });
  jest.advanceTimersByTime(20_000);
  sail(behind(-50));
  expect(app.liveStart).toMatchObject({ timeToGunS: 281, over, reversed: false });
  jest.advanceTimersByTime(120_000);
  sail(behind(-50));
  expect(app.liveStart.over).toBe(true);
});

test("in rolling starts, a boat is over in the first sequence too, which no gun began", () => {
  lay();
  app.setTimerOptions({ rolling: true });
  sail(behind(5));
  app.startCountdown();
  jest.advanceTimersByTime(30_000);
  sail(behind(-50));
  expect(app.liveStart).toMatchObject({ over: true, reversed: true });
});

test("in rolling starts, the gun that has gone stays the boat's own, so her result shows", () => {
  lay();
  app.setTimerOptions({ rolling: true });
  app.setGunIn(1);
  const { gunMs } = app.startTimer;
  sail(behind(5), { sogKn: 0 });
  jest.advanceTimersByTime(10_000);
  sail(behind(-20));
  expect(app.liveStart.ownGunMs).toBe(gunMs);
});
