import { chartTime, showPresent } from "@/map/time";
import { activeWeather, adoptForecast, followChartTime, reveal } from "@/weather/active";
import { Forecast } from "@/weather/forecast";
import { periodAt } from "@/weather/period";
import { gridOf, HOUR, indexOf, message, RUN } from "@tests/support/grib";
import { joinBytes } from "@/bytes/source";

const day = (count) => RUN + count * 24 * HOUR;
const grid = gridOf(40, -10, 42, -8, 1);

async function fileOf(id, fromDay, toDay) {
  const steps = [];
  for (let hour = fromDay * 24; hour <= toDay * 24; hour += 12) {
    steps.push(message(101_000, { code: [0, 3, 1], levelType: 101, grid, hour }));
  }
  return { id, name: id, index: await indexOf(joinBytes(steps)) };
}

let whole;
beforeAll(async () => {
  const spans = { old: [0, 2], later: [8, 9], yesterday: [19, 22], today: [20, 24] };
  const files = Object.entries(spans).map(([id, [from, to]]) => fileOf(id, from, to));
  whole = new Forecast(await Promise.all(files));
});
afterEach(() => jest.restoreAllMocks());

const ids = ({ files }) => files.map(({ id }) => id);

test.each([
  ["the present leaves out files that ended long ago", 20, 20, ["yesterday", "today"]],
  ["a later time keeps what still runs now", 24, 20, ["yesterday", "today"]],
  ["an old file has its own days", 1, 20, ["old"]],
  ["between files, the next comes", 5, 5, ["later"]],
  ["when all have ended, the last stays", 60, 60, ["today"]],
])("%s", (_, atDay, nowDay, expected) => {
  expect(ids(periodAt(whole, day(atDay), day(nowDay)).forecast)).toEqual(expected);
});

test("the slider goes to an old file that is opened, and comes back with Now", async () => {
  jest.spyOn(Date, "now").mockReturnValue(day(21));
  const ends = () => [activeWeather.times[0], activeWeather.times.at(-1)];
  showPresent();
  followChartTime();
  adoptForecast(whole);
  expect(ends()).toEqual([day(19), day(24)]);

  reveal(new Forecast([whole.files[0]]));
  expect([chartTime.timeMs, ...ends()]).toEqual([day(0), day(0), day(2)]);

  showPresent();
  await Promise.resolve();
  expect([chartTime.timeMs, ...ends()]).toEqual([day(21), day(19), day(24)]);
});
