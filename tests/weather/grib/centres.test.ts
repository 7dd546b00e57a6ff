import { joinBytes, viewOf } from "@/bytes/source";
import { readProduct } from "@/weather/grib/product2";
import { summariseGrib } from "@/weather/grib/summary";
import { forecastOf, HOUR, indexOf, message, pointOf, RUN } from "@tests/support/grib";

const KN = 3600 / 1852;
const SUMMED = { statistic: "accumulation", startMs: RUN - HOUR };

/** Fields under a centre's codes: two numbers in GRIB 1, three in GRIB 2. */
async function layersOf(centre, codes, levelType, level, interval) {
  const index = await indexOf(joinBytes(codes.map(() => message(290))));
  index.fields.forEach((field, i) => {
    const code = codes[i].split(".").map(Number);
    Object.assign(field, { centre, edition: code.length - 1 });
    Object.assign(field.product, { code, levelType, level, interval });
  });
  return summariseGrib(index).layers.join();
}

// The codes are those of ecCodes' definitions.
test.each([
  [98, "10.3.14 10.3.15", 160, 0, "current"],
  [98, "151.131 151.132", 160, 0, "current"],
  [88, "1.49 1.50", 160, 3, "current"],
  [88, "1.100", 105, 10, "waves"],
  [98, "0.1.193", 1, 0, "precipitation", SUMMED],
  [98, "0.1.193", 1, 0, "", { ...SUMMED, statistic: "average" }],
  [88, "1.49 1.50", 160, 10, ""],
  [255, "10.1.2 10.1.3", 255, 0, "current"],
  [255, "0.2.2 0.2.3", 255, 0, ""],
  [98, "10.0.74", 101, 0, "swellDirection"],
  [98, "192.140.237", 101, 0, "swell"],
  [98, "140.121 140.122 140.123", 102, 0, "swell,swellDirection,swellPeriod"],
  [85, "10.0.47 10.0.53 10.0.50", 1, 0, "swell,swellDirection,swellPeriod"],
  [98, "128.123", 1, 0, "gust"],
  [98, "0.7.6", 18, 5000, "cape"],
  [78, "0.7.6", 193, 0, "cape"],
  [7, "0.7.6", 193, 0, ""],
  [78, "202.4 202.9", 102, 0, "waveDirection,wavePeriod"],
  [94, "253.33 253.34 253.162 253.163", 105, 10, "wind,gust"],
  [82, "1.228", 105, 10, "gust"],
  [82, "253.71", 105, 0, ""],
  [99, "253.71", 105, 0, "cloud"],
  [99, "253.181", 105, 0, ""],
  [99, "253.181", 105, 0, "precipitation", SUMMED],
  [85, "0.1.65", 1, 0, "precipitation", SUMMED],
  [34, "200.33 200.34", 105, 10, "wind"],
  [7, "253.33 253.34", 105, 10, ""],
  [255, "2.180", 1, 0, "gust"],
  [59, "0.3.198", 101, 0, "pressure"],
])("centre %d, %s at level %d:%d gives '%s'", async (...row) => {
  const [centre, codes, levelType, level, layers, interval] = row;
  expect(await layersOf(centre, codes.split(" "), levelType, level, interval)).toBe(layers);
});

test("of several depths the shallowest is read, and u meets its own v", async () => {
  const part = (number, level, value) =>
    message(value, { code: [10, 1, number], levelType: 160, level });
  const forecast = await forecastOf([part(2, 2, 3), part(2, 0, 1), part(3, 2, 3), part(3, 0, 0)]);
  const { current } = await pointOf(forecast, 45, -5);
  expect(current).toEqual({ speedKn: expect.closeTo(KN), setDeg: expect.closeTo(90) });
});

test.each([14.5, 287.65])("a sea temperature written as %d is 14.5 °C", async (value) => {
  const forecast = await forecastOf([message(value, { code: [10, 3, 0] })]);
  expect((await pointOf(forecast, 45, -5)).seaTemperatureC).toBeCloseTo(14.5);
});

test.each([
  ["runs on if it never falls", [2, 5, 6], [2, 3, 1]],
  ["is each step's own if it falls", [2, 5, 1], [2, 5, 1]],
])("rain that states no interval %s", async (_, totals, rates) => {
  const messages = totals.map((mm, at) => message(mm, { code: [0, 1, 8], hour: at + 1 }));
  const forecast = await forecastOf(messages);
  for (const [at, rate] of rates.entries()) {
    expect((await pointOf(forecast, 45, -5, at + 0.5)).rainMmH).toBeCloseTo(rate);
  }
});

test.each([
  ["NCEP's start before the run", -7, 23, 16, -7],
  ["Canada's length that counts back", 24, -24, 0, -24],
])("%s, in two's complement", (_, forecastHour, length, endHour, startHour) => {
  const section = new Uint8Array(58);
  const view = viewOf(section);
  section[8] = 8;
  section[17] = section[48] = 1;
  view.setInt32(18, forecastHour);
  view.setUint16(34, 2026);
  section.set([5, 1, endHour], 36);
  view.setInt32(49, length);
  const { validTimeMs, interval } = readProduct(section, 0, RUN);
  expect([interval.startMs, validTimeMs]).toEqual([startHour, endHour].map((h) => RUN + h * HOUR));
});
