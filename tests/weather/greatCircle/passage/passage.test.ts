import { baseChartLayer } from "@/charts/base/layer";
import { runJob } from "@/jobs/runner";
import { cameraAt } from "@/map/camera";
import { openAsset } from "@/platform/assets";
import { KNOTS_PER_MPS, METRES_PER_NM } from "@/units/measures";
import { isSuperseded } from "@/weather/greatCircle/ask/again";
import { passageEnds, viaText } from "@/weather/greatCircle/ask/track";
import { distanceTicks, shadePaths } from "@/weather/greatCircle/passage/cells";
import { coverageAt, trackAt } from "@/weather/greatCircle/passage/coverage";
import { readPassage } from "@/weather/greatCircle/passage/profile";
import { expectedPace, mostOnTheWay } from "@/weather/greatCircle/passage/progress";
import { corridorWarning, widerRequestLink } from "@/weather/greatCircle/passage/routeWarning";
import { writeCorridorSection } from "@/weather/greatCircle/section";
import { FIXED_SCALES } from "@/weather/layers/scales";
import { weatherLayer } from "@/weather/layers/weatherLayer";
import { pictureOf, sceneOf } from "@tests/support/drawing";
import { forecastOf, gridOf, HOUR, message, RUN } from "@tests/support/grib";

// Due north for 600 nm, so that a degree of latitude is a tenth of the way.
const [from, to] = [30, 40].map((lat) => ({ lat, lon: -40 }));
const whole = { via: [from, to], halfWidthNm: 60 };
const moving = { ...whole, departureMs: RUN, speedRangeKn: [4, 6] };
const HOURS = [0, 48, 96, 144];

function wind(corridor, east = () => 10, grid = gridOf(25, -45, 45, -35, 1), run = {}) {
  const local = corridor && writeCorridorSection({ corridor });
  return HOURS.flatMap((hour) =>
    [(lat) => east(lat, hour), 0].map((part, i) =>
      message(part, { code: [0, 2, 2 + i], levelType: 103, level: 10, grid, hour, local, ...run }),
    ),
  );
}

describe("the outline", () => {
  async function colouredAt(corridor, grid, hour, places) {
    const forecast = await forecastOf(wind(corridor, () => 15, grid));
    const choice = { colours: "wind", barbs: false, arrows: null, isobars: false };
    const scene = await sceneOf(cameraAt(places[0], 3), { timeMs: RUN + hour * HOUR });
    const base = baseChartLayer(() => openAsset("baseChart"));
    const layer = weatherLayer({ forecast: () => forecast, choice: () => choice });
    const [bare, drawn] = [await pictureOf([base], scene), await pictureOf([base, layer], scene)];
    return places
      .map((place) => scene.projection.toScreen(place))
      .map(({ x, y }) => bare.at(x, y) !== drawn.at(x, y));
  }

  test("colours stop at the window, which moves with the time", async () => {
    // Beside the track, which is drawn whole.
    const places = [
      { lat: 38, lon: -40.7 },
      { lat: 30, lon: -40.7 },
      { lat: 38, lon: -42 },
    ];
    expect(await colouredAt(moving, undefined, 0, places)).toEqual([false, true, false]);
    expect(await colouredAt(moving, undefined, 96, places)).toEqual([true, false, false]);
  });

  test("it crosses 180°", async () => {
    const via = [175, -175].map((lon) => ({ lat: 30, lon }));
    const places = [...via, { lat: 30, lon: 180 }, { lat: 33, lon: 179 }];
    const coloured = await colouredAt({ ...whole, via }, gridOf(25, 170, 35, 190, 1), 0, places);
    expect(coloured).toEqual([true, true, true, false]);
  });

  test("the whole track shows, though the window holds only its start", async () => {
    const forecast = await forecastOf(wind(moving));
    const [leg] = trackAt(forecast, "wind", RUN);
    expect([leg[0].lat, leg.at(-1).lat]).toEqual([expect.closeTo(30), expect.closeTo(40)]);
    expect(trackAt(forecast, "wind", RUN + 200 * HOUR)).toEqual([]);
  });

  test("outer pressure has an outline of its own", async () => {
    const local = writeCorridorSection({ corridor: whole });
    const shapes = async (grid) => {
      const file = [message(101_000, { code: [0, 3, 1], levelType: 101, grid, local })];
      return coverageAt(await forecastOf(file), "pressure", RUN);
    };
    expect(await shapes(gridOf(28, -42, 42, -38, 1))).toHaveLength(1);
    expect(await shapes(gridOf(18, -56, 52, -24, 2))).toHaveLength(2);
  });
});

describe("under way", () => {
  test("routing starts at the boat only if it is on the passage", () => {
    const boat = { lat: 33, lon: -41 };
    expect(passageEnds(whole.via, boat)).toEqual({ from: boat, to });
    expect(passageEnds(whole.via, { lat: 50, lon: -5 })).toEqual({ from, to });
    expect(passageEnds(whole.via, null)).toEqual({ from, to });
  });

  test("a routing's small tacks count on a short passage and not on a long one", () => {
    const tack = (lats) => viaText(lats.map((lat, i) => ({ lat, lon: i === 1 ? -40.1 : -40 })));
    expect(tack([30, 31, 32])).toBe("30,-40;31,-40.1;32,-40");
    expect(tack([30, 35, 40])).toBe("30,-40;40,-40");
  });

  test("only a passage's latest file is asked for again", () => {
    const past = (runs, params) => ({ name: "Horta", runs, request: { models: ["gfs"], params } });
    const aboard = [
      past("2027-01-05T06:00:00.000Z", ["wind"]),
      past("2027-01-06T00:00:00.000Z", ["wind"]),
      past("2027-01-05T06:00:00.000Z", ["waves"]),
    ];
    expect(aboard.map((each) => isSuperseded(each, aboard))).toEqual([true, false, false]);
  });
});

describe("the passage view", () => {
  const east = (lat, hour) => (lat > 38 ? NaN : lat - 30 + hour / 48);
  const read = async () => runJob(readPassage(await forecastOf(wind(moving, east)), moving));

  test("reads the track through time, and leaves no data blank", async () => {
    const profile = await read();
    const column = profile.times.indexOf(RUN + 24 * HOUR);
    expect(Object.keys(profile.values)).toEqual(["wind"]);
    expect(profile.distancesM[48] / METRES_PER_NM).toBeCloseTo(300, 0);
    expect(profile.values.wind[column][48]).toBeCloseTo(5.5 * KNOTS_PER_MPS, 2);
    expect(profile.windFromDeg[column][48]).toBeCloseTo(270);
    expect(profile.values.wind[column][96]).toBeNaN();

    const frame = { x: (ms) => (ms - RUN) / HOUR, y: (metres) => metres / METRES_PER_NM };
    const paths = shadePaths(profile, profile.values.wind, FIXED_SCALES.wind, frame);
    const tops = paths.flatMap(({ path }) => path.match(/(?<=V)\d+/g).map(Number));
    // The sampler reaches half a grid step past the last value, to 38.5°.
    expect(Math.abs(Math.max(...tops) - 510)).toBeLessThan(4);
  });

  test("the most on the way says that the file falls short", async () => {
    const pace = expectedPace(moving, 0);
    expect(pace).toEqual({ departureMs: RUN, speedKn: 5 });
    const most = mostOnTheWay(await read(), "wind", pace);
    expect(most.isWhole).toBe(false);
    expect(Math.abs(most.value - 10 * KNOTS_PER_MPS)).toBeLessThan(1);
  });

  test("the distance axis ends at the destination", () => {
    expect(distanceTicks(1187.2).at(-1)).toBe(1187);
    expect(distanceTicks(0)[0]).toBe(0);
  });
});

describe("a routing's warning", () => {
  const at = (hour, lat, lon = -40) => ({ lat, lon, timeMs: RUN + hour * HOUR });
  const warn = async (files, route, trip = {}) =>
    runJob(
      corridorWarning(await forecastOf(...files), { from, to, departureMs: RUN, ...trip }, route),
    );
  const alongEdge = [at(0, 30), at(60, 35, -41.15), at(120, 40)];

  test("a route well inside has none", async () => {
    expect(await warn([wind(moving)], [at(0, 30), at(60, 35, -40.5), at(120, 40)])).toBeNull();
  });

  test("the edge offers twice the width", async () => {
    const warning = await warn([wind(moving)], alongEdge);
    expect(warning.kind).toBe("edge");
    expect(widerRequestLink(warning)).toMatch(
      "?via=30.000000,-40.000000;40.000000,-40.000000&halfWidthNm=120",
    );
  });

  test("another file that covers the place lifts it", async () => {
    expect(await warn([wind(moving), wind()], alongEdge)).toBeNull();
    expect(await warn([wind(moving), wind({ ...whole, halfWidthNm: 150 })], alongEdge)).toBeNull();
    expect(await warn([wind()], alongEdge)).toBeNull();
  });

  test("a file from an outdated run does not lift it", async () => {
    const older = (hours) =>
      wind(undefined, undefined, undefined, { runTimeMs: RUN - hours * HOUR });
    expect(await warn([wind(moving), older(12)], alongEdge)).toBeNull();
    expect((await warn([wind(moving), older(18)], alongEdge)).kind).toBe("edge");
  });

  test("a boat too fast, or too late to leave, is out of the window", async () => {
    expect((await warn([wind(moving)], [at(0, 30), at(24, 34)])).kind).toBe("window");
    expect((await warn([wind(moving)], [], { departureMs: RUN + 48 * HOUR })).kind).toBe("window");
    expect(await warn([wind(whole)], [at(0, 30), at(24, 34)])).toBeNull();
  });

  test("a destination outside offers a corridor to it", async () => {
    const far = { lat: 40, lon: -30 };
    expect(await warn([wind(moving)], [at(0, 30)], { to: far })).toMatchObject({
      kind: "outside",
      wider: { via: [from, far] },
    });
  });
});
