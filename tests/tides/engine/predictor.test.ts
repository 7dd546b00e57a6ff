import fc from "fast-check";

import { predictorOf } from "@/tides/engine/predictor";
import { setOf } from "@/tides/engine/station";
import { corpusBytes, corpusJson, describeCorpus } from "@tests/support/corpus";
import { HARBOUR, harmonicsText, NARROWS, stationsIn } from "@tests/support/harmonics";

const HOUR = 3_600_000;
const DAY = Date.UTC(2026, 5, 1);
const day = (station) =>
  predictorOf(station)
    .events(DAY, DAY + 12 * HOUR)
    .map((e) => [(e.timeMs - DAY) / HOUR, e.kind, Number(e.value.toFixed(3))]);

test("gives highs, lows, slacks, maxima and the set", async () => {
  const [harbour, narrows] = await stationsIn(harmonicsText());
  expect(day(harbour)).toEqual([
    [0, "high", 3.5],
    [6, "low", 0.5],
  ]);
  expect(day(narrows)).toEqual([
    [0, "maxFlood", 2],
    [3, "slack", 0],
    [6, "maxEbb", -2],
    [9, "slack", 0],
  ]);
  expect([setOf(narrows, 1), setOf(narrows, -1)]).toEqual([90, 270]);
});

test("applies the zone, feet, squared knots and a steady stream", async () => {
  const [zoned, hydraulic, river] = await stationsIn(
    harmonicsText([
      { ...HARBOUR, zone: "-03:30", units: "feet", mean: 10, amplitude: 10 },
      { ...NARROWS, units: "knots^2", amplitude: 9, mean: 0.5 },
      { ...NARROWS, mean: -3 },
    ]),
  );
  expect(day(zoned)[0]).toEqual([3.5, "high", 6.096]);
  expect(day(hydraulic)[0]).toEqual([0, "maxFlood", 3.5]);
  expect(day(river)).toEqual([
    [0, "minEbb", -1],
    [6, "maxEbb", -5],
  ]);
});

test("corrects a subordinate station and runs its curve through the events", async () => {
  const index = "tX:X:X: -1 50 0:0 Creek\n&60 0.5 0.25 -30 0 0.1 1 1 Test Harbour\n";
  const [creek] = await stationsIn(harmonicsText(), index);
  expect(day(creek)).toEqual([
    [1, "high", 2],
    [5.5, "low", 0.6],
  ]);
  expect(predictorOf(creek).at(DAY + 3.25 * HOUR)).toBeCloseTo(1.3, 6);
});

test("refuses a year outside the tables", async () => {
  const { at, events } = predictorOf((await stationsIn(harmonicsText()))[0]);
  const [start, end] = [Date.UTC(2020, 0), Date.UTC(2060, 0)];
  expect(() => at(start - 1)).toThrow("covers 2020 to 2059, so it cannot predict 2019");
  expect(() => events(end - HOUR, end + 1)).toThrow("cannot predict 2060");
  expect(events(end - 24 * HOUR, end)).toHaveLength(4);
});

describeCorpus("the published database", () => {
  const { official, tcd } = corpusJson("tides/expected.json");
  let stations;
  beforeAll(async () => (stations = await stationsIn(corpusBytes(`tides/${tcd.file}`))));

  test.each(official)("matches NOAA at $name", (known) => {
    const { events } = predictorOf(stations.find(({ id }) => id === String(known.recordIndex)));
    const slackMs = (known.formulaWorstMinutes + 2) * 60_000;
    for (const { time, kind, heightM, speedKn } of known.events) {
      const near = events(Date.parse(time) - slackMs, Date.parse(time) + slackMs);
      expect(near.map((event) => event.kind)).toEqual([kind]);
      expect(Math.abs(near[0].value - (heightM ?? speedKn))).toBeLessThanOrEqual(
        known.formulaWorstValue + (known.kind === "tide" ? 0.02 : 0.05),
      );
    }
  });

  test("corrections never give the same event twice running, or a reversal without a slack", () => {
    const NEXT = {
      high: ["low"],
      low: ["high"],
      maxFlood: ["slack", "minFlood"],
      maxEbb: ["slack", "minEbb"],
      minFlood: ["maxFlood"],
      minEbb: ["maxEbb"],
      slack: ["maxFlood", "maxEbb"],
    };
    const from = Date.UTC(2027, 0, 10);
    const faulty = stations.filter((station) => {
      if (station.model.type !== "offset") return false;
      const events = predictorOf(station).events(from, from + 72 * HOUR);
      return events.slice(1).some(({ kind, value, timeMs }, i) => {
        const last = events[i];
        if (!NEXT[last.kind].includes(kind) || timeMs <= last.timeMs) return true;
        return (kind === "high" && value <= last.value) || (kind === "low" && value >= last.value);
      });
    });
    expect(faulty.map(({ name }) => name)).toEqual([]);
  });

  test("events lie on the curve and do not depend on the window, also at New Year", () => {
    const midnight = Date.UTC(2027, 0);
    fc.assert(
      fc.property(fc.nat(stations.length - 1), fc.nat(24 * HOUR), (i, cut) => {
        const { at, events } = predictorOf(stations[i]);
        const [from, to] = [midnight - 12 * HOUR, midnight + 12 * HOUR];
        const whole = events(from, to);
        expect([...events(from, from + cut), ...events(from + cut, to)]).toEqual(whole);
        for (const { timeMs, value } of whole)
          expect(Math.abs(at(timeMs) - value)).toBeLessThan(0.04);
        expect(Math.abs(at(midnight) - at(midnight - 1))).toBeLessThan(0.001);
      }),
      { seed: 13, numRuns: 150 },
    );
  });
});
