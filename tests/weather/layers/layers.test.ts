import { baseChartLayer } from "@/charts/base/layer";
import { BASE_PALETTES } from "@/charts/base/palette";
import { runJob } from "@/jobs/runner";
import { cameraAt } from "@/map/camera";
import { openAsset } from "@/platform/assets";
import { PRESSURE_UNITS } from "@/units/preferences";
import { arrowMarks } from "@/weather/layers/arrows";
import { barbMarks } from "@/weather/layers/barbs";
import { DEFAULT_LAYERS, shownLayers, timesOf } from "@/weather/layers/choice";
import { channelsOf, colourOverSea, fractionOf, ticksOf } from "@/weather/layers/colourScale";
import { contoursOf } from "@/weather/layers/contours";
import { weatherPicture } from "@/weather/layers/picture";
import { FIXED_SCALES, scaleOf } from "@/weather/layers/scales";
import { weatherLayer } from "@/weather/layers/weatherLayer";
import { pictureOf, sceneOf } from "@tests/support/drawing";
import { forecastOf, gridOf, HOUR, message, RUN } from "@tests/support/grib";

const base = baseChartLayer(() => openAsset("baseChart"));
const only = (colours) => ({ colours, barbs: false, arrows: null, isobars: false });
const current = (east, rest = {}) => [
  message(east, { code: [10, 1, 2], ...rest }),
  message(0, { code: [10, 1, 3], ...rest }),
];
const westerly = (grid) =>
  [10, 0].map((part, i) => message(part, { code: [0, 2, 2 + i], levelType: 103, level: 10, grid }));
const low = (lat, lon) => 99_050 + 50 * ((lat - 45) ** 2 + (lon + 5) ** 2);
const pressure = (value, hour = 0) => message(value, { code: [0, 3, 1], levelType: 101, hour });

async function draw(messages, choice, centre, zoom, theme = "day") {
  const forecast = await forecastOf(messages);
  const scene = await sceneOf(cameraAt(centre, zoom), { timeMs: RUN, theme });
  const { rgba, at } = await pictureOf(
    [base, weatherLayer({ forecast: () => forecast, choice: () => choice })],
    scene,
  );
  const atPlace = (lat, lon, dx = 0) => {
    const { x, y } = scene.projection.toScreen({ lat, lon });
    return at(x + dx, y);
  };
  return { rgba, atPlace };
}

async function numbers(messages, centre) {
  const forecast = await forecastOf(messages);
  const scene = await sceneOf(cameraAt(centre, 5));
  const layers = shownLayers(DEFAULT_LAYERS, forecast);
  return { scene, ...(await runJob(weatherPicture(forecast, layers, scene.projection, RUN))) };
}

test.each(["day", "dusk", "night"])("the sea has the colour bar's colour by %s", async (theme) => {
  const { atPlace } = await draw([message(3)], only("waves"), { lat: 46, lon: -7 }, 6, theme);
  const bar = colourOverSea(FIXED_SCALES.waves, theme, fractionOf(FIXED_SCALES.waves, 3));
  channelsOf(atPlace(46.3, -7.3)).forEach((value, i) =>
    expect(Math.abs(value - bar[i])).toBeLessThan(3),
  );
});

test("no rain leaves the chart as it is", () => {
  for (const theme of ["day", "dusk", "night"]) {
    expect(colourOverSea(FIXED_SCALES.precipitation, theme, 0)).toEqual(
      channelsOf(BASE_PALETTES[theme].sea),
    );
  }
});

test("colour ends sharply at the forecast's edge, also across 180°", async () => {
  const grid = gridOf(30, 175, 40, 183, 1);
  const { atPlace } = await draw([message(3, { grid })], only("waves"), { lat: 35, lon: 180 }, 5);
  expect(atPlace(33.3, -177, -2)).toBe(atPlace(33.3, 177.3));
  expect(atPlace(33.3, -177, -2)).not.toBe(BASE_PALETTES.day.sea);
  expect(atPlace(33.3, -177, 2)).toBe(BASE_PALETTES.day.sea);
});

test("current reaches the coast and stays off the land", async () => {
  const offshore = current((_, lon) => (lon < -1.5 ? 1 : NaN));
  const { atPlace } = await draw(offshore, only("current"), { lat: 44.2, lon: -1.4 }, 9);
  expect(atPlace(44.15, -1.38)).toBe(atPlace(44.15, -1.8));
  expect(atPlace(44.15, -1.38)).not.toBe(BASE_PALETTES.day.sea);
  expect(atPlace(44.15, -1.1)).toBe(BASE_PALETTES.day.land);
});

test("night has no blue or white in any layer", async () => {
  const messages = [...westerly(undefined), pressure(low), ...current(1)];
  const { rgba } = await draw(
    messages,
    { ...DEFAULT_LAYERS, arrows: "current" },
    { lat: 45, lon: -5 },
    5,
    "night",
  );
  expect(
    rgba.reduce((most, value, i) => (i % 4 === 2 ? Math.max(most, value) : most), 0),
  ).toBeLessThan(40);
});

test("barbs point into the wind and flip south of the equator", async () => {
  const { barbs, scene } = await numbers(westerly(gridOf(-10, -10, 10, 10, 1)), { lat: 0, lon: 0 });
  const kinds = barbMarks(barbs, scene).map(
    ({ y, sprite, turnDeg }) => `${y > 200 ? "S" : "N"} ${sprite} ${Math.round(turnDeg)}`,
  );
  expect(new Set(kinds)).toEqual(new Set(["N 4 270", "S 36 270"]));
});

test("a file of current alone shows arrows that point where it sets", async () => {
  const { arrows, colours, scene } = await numbers(current(1), { lat: 45, lon: -5 });
  expect(colours.scale).toBe(FIXED_SCALES.current);
  expect(arrowMarks(arrows.grid, scene, true)[0].turnDeg).toBeCloseTo(90);
});

test("a low has one centre at its depth, inside closed isobars", async () => {
  const { isobars } = await numbers([pressure(low)], { lat: 45, lon: -5 });
  expect(isobars.centres).toEqual([
    expect.objectContaining({ sign: -1, hpa: expect.closeTo(990.5, 1) }),
  ]);
  const rings = isobars.lines.filter(({ level }) => level === 996);
  expect(rings).toHaveLength(1);
  expect(rings[0].points.at(-1)).toEqual(rings[0].points[0]);
});

test("a slope has no centre at the forecast's edge", async () => {
  const { isobars } = await numbers([pressure((lat, lon) => low(lat, lon + 8))], {
    lat: 45,
    lon: -8,
  });
  expect(isobars.centres).toEqual([]);
});

test("a contour lies at its level and stops at a gap", () => {
  const first = Float32Array.of(1, 5, 1, 5, NaN, 5);
  const [line, ...others] = contoursOf({ first, columns: 2, rows: 3 }, 4);
  expect(line.points.map(({ x, y }) => [x, y]).sort()).toEqual([
    [0.75, 0],
    [0.75, 1],
  ]);
  expect(others).toEqual([]);
});

test("the slider covers every shown layer", async () => {
  const forecast = await forecastOf([message(1), message(1, { hour: 3 }), pressure(low, 6)]);
  expect(timesOf(shownLayers(DEFAULT_LAYERS, forecast), forecast)).toEqual(
    expect.arrayContaining([RUN + 6 * HOUR]),
  );
  expect(timesOf({ ...only("waves"), isobars: true }, forecast)).toEqual(
    [0, 3, 6].map((hour) => RUN + hour * HOUR),
  );
});

test("an unknown field is scaled to its own range", async () => {
  const forecast = await forecastOf([
    message((lat) => lat * 10, { code: [0, 3, 5], levelType: 100, level: 50_000 }),
  ]);
  const scale = await runJob(scaleOf(forecast, shownLayers(DEFAULT_LAYERS, forecast).colours));
  expect([scale.min, scale.max]).toEqual([expect.closeTo(400), expect.closeTo(500)]);
});

test("the bar's figures are round in the user's unit", () => {
  const thirty = ticksOf(FIXED_SCALES.pressure, PRESSURE_UNITS.inhg).find(
    ({ label }) => label === "30",
  );
  expect(thirty.at).toBeCloseTo((1015.92 - 983) / 60);
});

test("a file is unpacked only once the view nears it", async () => {
  const forecast = await forecastOf([message(3)]);
  const read = jest.spyOn(forecast.files[0].index.source, "read");
  const readsAt = async (centre) => {
    const { projection } = await sceneOf(cameraAt(centre, 6));
    await runJob(weatherPicture(forecast, only("waves"), projection, RUN));
    return read.mock.calls.length;
  };
  expect(await readsAt({ lat: -35, lon: 175 })).toBe(0);
  expect(await readsAt({ lat: 46, lon: -7 })).toBeGreaterThan(0);
});
