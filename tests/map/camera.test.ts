import fc from "fast-check";

import { squaredGapToSegment } from "@/geo/segment";
import { greatCircleTrack, travel } from "@/geo/sphere";
import { cameraAt, cameraFitting, Projection } from "@/map/camera";
import { between, dragged, offsetInView, zoomedAbout } from "@/map/motion";
import { arcsOnScreen, trackOnScreen } from "@/map/polyline";
import { barCover, buttonCover, centreOn, mapView, placeInSight, showArea } from "@/map/store";
import { sheetCover } from "@/ui/sheetCover";

const size = { width: 400, height: 800 };
const berth = { lat: 50.7638, lon: -1.2977 };

test.each([0, 37, 250])("a tap finds its place again at berth scale with %i° up", (upDeg) => {
  const projection = new Projection(cameraAt(berth, 21, upDeg), size);
  const { x, y } = projection.toScreen(projection.toLatLon(31, 702));
  expect([x, y]).toEqual([expect.closeTo(31, 3), expect.closeTo(702, 3)]);
});

test("with east up, a place to the east is above the centre", () => {
  const projection = new Projection(cameraAt(berth, 10, 90), size);
  const { x, y } = projection.toScreen({ ...berth, lon: berth.lon + 0.1 });
  expect(x).toBeCloseTo(200);
  expect(y).toBeLessThan(400);
});

test.each([0, 120])("the chart follows the finger with %i° up", (upDeg) => {
  const camera = cameraAt(berth, 12, upDeg);
  const moved = dragged(camera, 30, -50);
  const expected = { x: expect.closeTo(30), y: expect.closeTo(-50) };
  expect(offsetInView(moved, camera.x, camera.y)).toEqual(expected);
  expect(new Projection(moved, size).toScreen(berth).x).toBeCloseTo(230);
});

test("a zoom keeps the place under the finger still all the way", () => {
  const from = cameraAt(berth, 8, 20);
  const place = new Projection(from, size).toLatLon(60, 100);
  const to = zoomedAbout(from, size, 2, 60, 100);
  for (const fraction of [0.3, 1]) {
    const { x, y } = new Projection(between(from, to, fraction), size).toScreen(place);
    expect([x, y]).toEqual([expect.closeTo(60), expect.closeTo(100)]);
  }
});

test("an area across 180° is fitted, and a track over it makes no jump", () => {
  const projection = new Projection(cameraFitting([-20, 176, -15, -176], size), size);
  const track = [176, 180, -176].map((lon) => ({ lat: -17, lon }));
  const xs = trackOnScreen(projection, track).map(({ x }) => x);
  expect(xs).toEqual([expect.closeTo(0), expect.closeTo(200), expect.closeTo(400)]);
});

test("an area stays clear of a sheet that rises during the move, but not after it", async () => {
  mapView.size = size;
  showArea([50, -2, 51, -1]);
  await (sheetCover.bottom = 400);
  const south = new Projection(mapView.move.camera, size).toScreen({ lat: 50, lon: -1 });
  expect(south.y).toBeLessThan(400);

  mapView.move = null;
  await (sheetCover.bottom = 0);
  expect(mapView.move).toBeNull();
});

describe("under the controls", () => {
  const aimed = () => new Projection(mapView.move.camera, mapView.size);
  async function layOut(window, sheet, bars, buttons) {
    mapView.size = window;
    Object.assign(sheetCover, { left: 0, bottom: 0 }, sheet);
    Object.assign(barCover, bars);
    await Object.assign(buttonCover, buttons);
  }
  const TABLET = { width: 1180, height: 820 };
  const COLUMNS = { width: 64, height: 222 };

  test.each([
    ["a tablet", TABLET, { left: 392 }, COLUMNS],
    ["an upright tablet", { width: 820, height: 1180 }, { left: 392 }, COLUMNS],
    ["a phone", { width: 390, height: 844 }, {}, COLUMNS],
    ["a small phone", { width: 320, height: 568 }, {}, { width: Infinity, height: 84 }],
  ])(
    "no corner of an area is hidden on %s, even by what appears during the move",
    async (_, window, sheet, buttons) => {
      for (const east of [0.1, 1, 1.5, 2, 3, 10]) {
        await layOut(window, {}, { top: 0, bottom: 0 }, { width: 0, height: 0 });
        showArea([50, 0, 51, east]);
        await layOut(window, sheet, { top: 150, bottom: 146 }, buttons);
        const { x: left, y: top } = aimed().toScreen({ lat: 51, lon: 0 });
        const { x: right, y: bottom } = aimed().toScreen({ lat: 50, lon: east });
        const [side, foot] = [
          Math.min(left - sheetCover.left, window.width - right),
          window.height - 146 - bottom,
        ];
        expect(Math.min(side, foot, top - 150)).toBeGreaterThan(15);
        expect(Math.max(side - buttons.width, foot - buttons.height)).toBeGreaterThan(15);
      }
    },
  );

  test("a notice that goes again, or a drag, does not start the fit afresh", async () => {
    await layOut(TABLET, {}, { top: 200, bottom: 0 }, COLUMNS);
    showArea([50, 0, 51, 1]);
    const { move } = mapView;
    await (barCover.top = 150);
    mapView.drags++;
    await (barCover.top = 300);
    expect(mapView.move).toBe(move);
  });

  test.each([{}, { left: 392 }, { bottom: 426 }])(
    "the place that was centred is the one in sight beside %j",
    async (sheet) => {
      await layOut(TABLET, {}, {}, {});
      centreOn(berth, { zoom: 12 });
      await layOut(TABLET, sheet, {}, {});
      expect(placeInSight(aimed())).toEqual({
        lat: expect.closeTo(berth.lat, 6),
        lon: expect.closeTo(berth.lon, 6),
      });
    },
  );
});

test("a leg in view keeps to its great circle, in few pieces where it is small", () => {
  const whole = (min, max) => fc.integer({ min, max });
  const view = fc.tuple(
    whole(-75, 75),
    whole(-180, 180),
    whole(0, 359),
    whole(1, 900),
    whole(2, 12),
    whole(0, 64),
  );
  fc.assert(
    fc.property(view, ([lat, lon, courseDeg, km, zoom, along]) => {
      const ends = [{ lat, lon }, travel({ lat, lon }, courseDeg, 1000 * km)];
      const projection = new Projection(cameraAt(greatCircleTrack(...ends)[along], zoom), size);
      const line = arcsOnScreen(projection, ends);
      const gaps = line
        .slice(1)
        .map(({ x, y }, i) => squaredGapToSegment(200 - x, 400 - y, line[i].x - x, line[i].y - y));
      expect(Math.sqrt(Math.min(...gaps))).toBeLessThan(0.25);
    }),
    { seed: 1, numRuns: 500 },
  );
  const leg = [berth, travel(berth, 90, 20_000)];
  expect(arcsOnScreen(new Projection(cameraAt(berth, 7), size), leg)).toHaveLength(2);
});
