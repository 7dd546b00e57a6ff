import { boatProfile } from "@/boat/store";
import { cameraAt, Projection } from "@/map/camera";
import { centreOn, lastView, mapView, zoomBy } from "@/map/store";
import { following, startFollowing, toggleFollowing } from "@/position/follow";
import { BOAT_INKS, boatLayer } from "@/position/layer";
import { sinkFor } from "@/position/store";
import { Trail, TRAIL_POINTS } from "@/position/trail";
import { sheetCover } from "@/ui/sheetCover";
import { pictureOf, sceneOf } from "@tests/support/drawing";

const at = { lat: 50, lon: -4 };
const INK = BOAT_INKS.day;

async function draw(view, zoom, upDeg = 0) {
  const scene = await sceneOf(cameraAt(at, zoom, upDeg));
  const boat = { at, lost: false, readings: {}, profile: boatProfile, trail: [], ...view };
  const picture = await pictureOf([boatLayer({ boat: () => boat })], scene);
  return (rightM, downM) =>
    picture.at(...[rightM, downM].map((m) => 200 + m / scene.projection.metresPerPoint));
}

test("close up, the hull is to scale around its antenna and turns with the chart", async () => {
  const profile = { lengthM: 12, antennaFromBowM: 10, antennaToStarboardM: 1 };
  const view = { profile, readings: { headingTrueDeg: 90 } };
  const northUp = await draw(view, 20);
  expect([northUp(9.5, -1), northUp(-1.5, -1), northUp(-2.5, -1), northUp(2, 2)]).toEqual([
    INK.boat,
    INK.boat,
    "clear",
    "clear",
  ]);
  expect((await draw(view, 20, 90))(-1, -9.5)).toBe(INK.boat);
});

test("the course line is ten minutes long, and a lost boat has none", async () => {
  const readings = { sogKn: 6, cogDeg: 180 };
  const live = await draw({ readings }, 13);
  expect([live(0, 1852), live(0, 1950)]).toEqual([INK.boat, "clear"]);
  const lost = await draw({ readings, lost: true }, 13);
  expect([lost(0, 0), lost(0, 900)]).toEqual([INK.ghost, "clear"]);
});

test("the trail stays bounded for 12 hours and breaks at a gap", () => {
  const trail = new Trail();
  for (let s = 0; s < 43_200; s++) {
    if (s < 42_000 || s > 42_100) trail.add({ lat: 50 + s * 3e-5, lon: -4, arrivedMs: s * 1000 });
  }
  expect(trail.stretches).toHaveLength(2);
  expect(trail.stretches.flat()).toHaveLength(TRAIL_POINTS);
});

test("following that is asked for before any fix closes in on the first", () => {
  mapView.size = { width: 400, height: 800 };
  const stop = startFollowing();
  toggleFollowing();
  sinkFor("network").fix({ ...at, sogKn: null, cogDeg: null });
  expect(mapView.move.camera).toEqual(cameraAt(at, 12));
  toggleFollowing();
  stop();
});

test("following survives a zoom, and lets go on a drag or a look elsewhere", () => {
  mapView.size = { width: 400, height: 800 };
  const stop = startFollowing();
  const sail = (lat) => sinkFor("network").fix({ lat, lon: -4, sogKn: null, cogDeg: null });
  const aimedLat = () => new Projection(mapView.move.camera, mapView.size).toLatLon(200, 400).lat;
  sail(50);
  toggleFollowing();
  zoomBy(1);
  sail(50.1);
  expect(aimedLat()).toBeCloseTo(50.1, 5);
  mapView.drags++;
  sail(50.2);
  expect(aimedLat()).toBeCloseTo(50.1, 5);
  toggleFollowing();
  expect(following.on).toBe(true);
  centreOn({ lat: 45, lon: -4 });
  expect(following.on).toBe(false);
  stop();
});

test("following survives a zoom just after a side panel opens or closes", async () => {
  mapView.size = { width: 1180, height: 820 };
  const stop = startFollowing();
  sinkFor("network").fix({ ...at, sogKn: null, cogDeg: null });
  toggleFollowing();
  for (const left of [392, 0]) {
    // The move has ended, so nothing aims it again.
    lastView.camera = mapView.move.camera;
    mapView.move = null;
    sheetCover.left = left;
    await Promise.resolve();
    zoomBy(1);
    expect(following.on).toBe(true);
  }
  toggleFollowing();
  stop();
});

test.each([
  ["3 m on an ocean chart", 6, { at: { lat: 50.00003, lon: -4 } }, false],
  ["3 m in a harbour", 17, { at: { lat: 50.00003, lon: -4 } }, true],
  ["a turn", 6, { readings: { sogKn: 6, cogDeg: 20 } }, true],
  ["more speed", 13, { readings: { sogKn: 7, cogDeg: 0 } }, true],
  ["a lost fix", 6, { lost: true }, true],
  ["a longer boat", 6, { profile: { ...boatProfile, lengthM: 30 } }, true],
])("a frame is drawn only for a change that shows: %s", async (_, zoom, change, draws) => {
  const readings = { sogKn: 6, cogDeg: 0 };
  let boat = { at, lost: false, readings, profile: boatProfile, trail: [] };
  let tell;
  const layer = boatLayer({ boat: () => boat, watch: (changed) => (tell = changed) });
  const changed = jest.fn();
  layer.watch(changed);
  await pictureOf([layer], await sceneOf(cameraAt(at, zoom)));
  boat = { ...boat, ...change };
  tell();
  expect(changed).toHaveBeenCalledTimes(Number(draws));
});
