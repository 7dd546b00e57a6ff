import { runJob } from "@/jobs/runner";
import { createFormatters } from "@/units/format";
import { PLOTTED } from "@/weather/meteogram/panels";
import { readSeries } from "@/weather/meteogram/series";
import { describeTendency, pressureBars } from "@/weather/meteogram/tendency";
import { describeOrigins, describeSample, tableOf } from "@/weather/meteogram/words";
import { firstOrigin } from "@/weather/point";
import { forecastOf, gridOf, HOUR, message, RUN } from "@tests/support/grib";

const seriesOf = async (messages, at = { lat: 45, lon: -5 }, times?) =>
  runJob(readSeries(await forecastOf(messages), at, PLOTTED, times));
const waves = (...hours) => hours.map((hour) => message(hour, { hour }));

test("every hour is read, across the batches of a long file", async () => {
  const { times, tracks } = await seriesOf(waves(...Array.from({ length: 20 }, (_, i) => 3 * i)));
  const hours = Array.from({ length: 58 }, (_, hour) => hour);
  expect(times).toEqual(hours.map((hour) => RUN + hour * HOUR));
  const values = hours.map((hour) => expect.closeTo(hour));
  expect(tracks).toEqual({ waves: { values, fileIds: hours.map(() => "0") } });
});

test("a gap stays a gap, and a place outside has nothing", async () => {
  expect((await seriesOf(waves(0, 1, 100, 101))).tracks.waves.values).toEqual([
    0,
    1,
    NaN,
    100,
    101,
  ]);
  expect((await seriesOf(waves(0, 1), { lat: 20, lon: -5 })).times).toEqual([]);
});

test("a second file is read at the first one's times", async () => {
  const times = [0, 1, 2, 3].map((hour) => RUN + hour * HOUR);
  expect((await seriesOf(waves(1, 2), undefined, times)).tracks.waves.values).toEqual([
    NaN,
    1,
    2,
    NaN,
  ]);
});

test("wind is named by where it comes from, also on 180°", async () => {
  const grid = gridOf(40, 175, 50, 185, 1);
  const wind = [10, 0].map((mps, i) =>
    message(mps, { code: [0, 2, 2 + i], levelType: 103, level: 10, grid }),
  );
  const series = await seriesOf(wind, { lat: 45, lon: -180 });
  const format = createFormatters();
  expect(describeSample(series, "wind", 0, format)).toBe("19.4 kn from 270°");
  expect(tableOf(series, [0], format)).toEqual({
    header: ["Time", "Wind kn", "From"],
    rows: [["00:00 UTC", "19.4", "270°"]],
  });
});

const pressure = (hpa, hour) =>
  message(hpa * 100, { hour, code: [0, 3, 1], levelType: 101, precision: 1 });

test("two forecasts that disagree make no tendency, but one in a file a step does", async () => {
  const changesOf = async (...files) => {
    const series = await runJob(
      readSeries(await forecastOf(...files), { lat: 45, lon: -5 }, PLOTTED),
    );
    return pressureBars(series).map(({ changeHpa }) => Math.round(changeHpa * 10) / 10);
  };
  const [first, second] = [
    [pressure(1010, 0), pressure(1009, 3)],
    [pressure(1002, 6), pressure(1001, 9)],
  ];
  expect(await changesOf(first, second)).toEqual([NaN, -1, NaN, -1]);
  expect(await changesOf(...first.map((step) => [step]))).toEqual([NaN, -1]);
});

test("the tendency is over 3 hours, whatever the file's step", async () => {
  const bars = pressureBars(await seriesOf([pressure(1010, 0), pressure(1002, 6)]));
  expect(bars.map((bar) => bar.hpa)).toEqual([1010, 1006, 1002].map((hpa) => expect.closeTo(hpa)));
  expect(bars.map((bar) => describeTendency(bar.changeHpa))).toEqual([
    "No tendency",
    "Falling quickly",
    "Falling quickly",
  ]);
  expect([0.04, 1.5, -1.6, 6.1].map(describeTendency)).toEqual([
    "Steady",
    "Rising slowly",
    "Falling",
    "Rising very rapidly",
  ]);
});

test("a file with two runs is named once", () => {
  const run = (name, hours) => ({ id: name, name, runTimeMs: Date.now() - hours * HOUR });
  expect(describeOrigins([run("A", 12), run("B", 3), run("A", 6)], createFormatters())).toBe(
    "A, run 12 h ago and 6 h ago; B, run 3 h ago",
  );
});

test("the source is that of the first place with a value", async () => {
  const forecast = await forecastOf(waves(0), [message(1, { grid: gridOf(20, -10, 30, 0, 1) })]);
  const nameAt = async (...lats) =>
    (
      await runJob(
        firstOrigin(
          forecast,
          "waves",
          lats.map((lat) => ({ lat, lon: -5 })),
          RUN,
        ),
      )
    )?.name;
  expect([await nameAt(45, 25), await nameAt(35, 25), await nameAt(35)]).toEqual([
    "0",
    "1",
    undefined,
  ]);
});
