import { travel } from "@/geo/sphere";
import { HERE, reportOf } from "@tests/measure/ais";
import { rmc, sentence, standInBoat } from "@tests/support/nmea";
import { connectTcp, sourceShows } from "@tests/support/source";

const TICK_MS = 100;
const WATCH_MS = 2000;

/** Runs the work while a stand-in boat sends what `textAt` gives for each tenth of a second. */
async function withFeed(trial, textAt: (tick: number) => string, work: () => Promise<unknown>) {
  const boat = await standInBoat();
  let tick = 0;
  const ticker = setInterval(() => boat.clientCount() > 0 && boat.send(textAt(tick++)), TICK_MS);
  try {
    await trial.go(`/?at=${HERE.lat},${HERE.lon}&zoom=10`);
    await trial.rest();
    trial.isFed = true;
    await connectTcp(trial, boat.port);
    await sourceShows(trial, "Live");
    await work();
    await trial.go("/position");
    await trial.tap("Disconnect");
  } finally {
    trial.isFed = false;
    clearInterval(ticker);
    await boat.close();
  }
}

const fixEachSecond = (tick: number) =>
  tick % 10 ? "" : rmc({ ...travel(HERE, 0, tick * 0.3), sogKn: 6 });
const repeated = (count: number, textOf: (i: number) => string) =>
  Array.from({ length: count }, (_, i) => textOf(i)).join("");
const watch = (trial) => () => trial.page.waitForTimeout(WATCH_MS);

/** A season's starts, written where the app keeps them while it is not running. */
async function saveStarts({ page }, count: number) {
  const line = {
    pin: HERE,
    committeeBoat: travel(HERE, 90, 200),
    practice: false,
    boatLengthM: 10,
    complete: true,
  };
  const result = {
    lineLengthM: 200,
    distanceM: 9,
    sogKn: 6,
    earlyS: null,
    lateS: 3,
    alongLineM: 80,
  };
  const requests = Array.from({ length: count }, (_, i) => {
    const gunMs = Date.now() - (i + 1) * 3_600_000;
    const track = Array.from({ length: i ? 0 : 2 * count }, (_, left) => ({
      ...travel(travel(HERE, 90, 80), 180, 3 * left),
      ...{ timeMs: gunMs - 1000 * left, sogKn: 6, headingDeg: 0, twdDeg: 40 },
    })).reverse();
    return [`${i}`, JSON.stringify({ ...line, id: `${i}`, gunMs, result }), JSON.stringify(track)];
  });
  await page.goto("/sql/worker.js");
  await page.evaluate(async (rows) => {
    const worker = new Worker("/sql/worker.js", { type: "module" });
    worker.postMessage({
      sql: `INSERT INTO starts VALUES ${rows.map(() => "(?, ?, ?)")}`,
      values: rows.flat(),
    });
    const { data } = await new Promise((answered) => (worker.onmessage = answered));
    worker.terminate();
    if (data.error) throw new Error(data.error);
  }, requests);
}

export const BOAT_SCENES = {
  async starts(trial) {
    await saveStarts(trial, 30 * trial.times);
    await trial.page.goto(`/?at=${HERE.lat},${HERE.lon}&zoom=10`);
    await trial.rest();
    await trial.timeList("30 saved starts", () => trial.go("/startline/starts"), /UTC/);
    await trial.time("A start's review, 1 minute long", async () => {
      await trial.go("/startline/starts/replay?id=0");
      await trial.tap("Play");
      await trial.page.waitForTimeout(1000);
      await trial.tap("Pause");
    });
  },

  async simulation(trial) {
    await trial.go("/simulation");
    await trial.page.getByRole("radio", { name: `×${60 * trial.times}`, exact: true }).click();
    await trial.tap("Start sailing");
    await trial.shows("Wind angle");
    trial.isFed = true;
    await trial.time("Simulation at ×60, for 2 s", watch(trial));
    await trial.tap("End");
    trial.isFed = false;
  },

  nmea(trial) {
    const readings = (n: number) =>
      [
        `IIHDG,${n % 360},,,2,W`,
        `IIMWV,${n % 180},R,${n % 30},N,A`,
        `IIDPT,${n % 50},0.4`,
        `IIVHW,,T,,M,${n % 9},N,,K`,
      ]
        .map(sentence)
        .join("");
    const textAt = (tick: number) =>
      fixEachSecond(tick) + repeated(trial.times, (i) => readings(tick + i));
    return withFeed(trial, textAt, async () => {
      await trial.go("/instruments");
      await trial.page.waitForTimeout(500);
      await trial.time("Instruments, 40 sentences a second, for 2 s", watch(trial));
    });
  },

  anchor(trial) {
    let swung = 0;
    const swing = () =>
      rmc({
        ...travel(HERE, 9 * ++swung, 12 + 6 * Math.sin(swung / 50)),
        timeMs: Date.now() + 10 * swung,
      });
    let fixesATick = 1;
    return withFeed(
      trial,
      () => repeated(fixesATick, swing),
      async () => {
        await trial.go("/anchor");
        await trial.tap("Drop at the boat");
        await trial.tap("Arm the alarm");
        fixesATick = 8 * trial.times;
        await trial.time("Anchor track, 160 fixes in 2 s", watch(trial));
        fixesATick = 1;
        await trial.go("/anchor");
        await trial.tap("Disarm");
        await trial.tap("Stop the watch");
      },
    );
  },

  /** All are heard in the first second, and then each every 10 s. */
  ais(trial) {
    const [name, count] = ["500 AIS targets", 500 * trial.times];
    const textAt = (tick: number) => {
      const every = tick < 10 ? 10 : 100;
      return (
        fixEachSecond(tick) +
        repeated(count / every, (i) => reportOf(i * every + (tick % every), tick / 10, count))
      );
    };
    return withFeed(trial, textAt, async () => {
      await trial.go("/");
      await watch(trial)();
      await trial.time(`${name}, for 2 s`, watch(trial));
      await trial.time(`${name}: pan`, trial.pan);
      await trial.timeList(name, () => trial.go("/ais"), /^VESSEL/);
    });
  },
};
