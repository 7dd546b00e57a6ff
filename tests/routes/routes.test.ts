import fc from "fast-check";
import { getDistance, getGreatCircleBearing } from "geolib";

import { account } from "@/account/store";
import { importFiles, startImports } from "@/files/imports";
import { wrap180 } from "@/geo/position";
import { clearBoatData, sinkFor } from "@/position/store";
import { activeLeg, followRoute, startFollowing } from "@/routes/following";
import { gpxReader } from "@/routes/gpx/reader";
import { legsOf, offsetFrom, turningPoints } from "@/routes/legs";
import { routeLibrary } from "@/routes/library";
import * as store from "@/routes/store";
import { selectRecords } from "@/routes/tables";
import { outside, text } from "@tests/support/archives";

const at = (lat, lon) => ({ lat, lon });
const settled = () => new Promise((resolve) => setTimeout(resolve, 30));

test("legs agree with geolib, and XTE with vector algebra, all round the globe", () => {
  const degrees = (limit) => fc.integer({ min: -limit * 97, max: limit * 97 }).map((n) => n / 97);
  const place = fc.record({ lat: degrees(80), lon: degrees(180) });
  const vector = ({ lat, lon }) => {
    const [p, l] = [lat, lon].map((deg) => (deg * Math.PI) / 180);
    return [Math.cos(p) * Math.cos(l), Math.cos(p) * Math.sin(l), Math.sin(p)];
  };
  fc.assert(
    fc.property(place, place, place, (from, to, boat) => {
      const [leg] = legsOf([from, to]);
      fc.pre(leg.distanceM > 1e4 && leg.distanceM < 1.9e7);
      // geolib's sphere has the equator's radius.
      expect(leg.distanceM / getDistance(from, to, 0.01)).toBeCloseTo(6371000 / 6378137, 5);
      expect(wrap180(leg.bearingDeg - getGreatCircleBearing(from, to))).toBeCloseTo(0, 5);
      const [a, b, c] = [from, to, boat].map(vector);
      const pole = [1, 2, 0].map((i) => b[i] * a[(i + 1) % 3] - b[(i + 1) % 3] * a[i]);
      const sine = pole.reduce((sum, n, i) => sum + n * c[i], 0) / Math.hypot(...pole);
      expect(offsetFrom(from, to, boat).acrossM).toBeCloseTo(6371000 * Math.asin(sine), 0);
    }),
    { seed: 9, numRuns: 500 },
  );
});

test("a routing loses only points that leave its line alone", () => {
  const line = [at(0, 0), at(0, 0), at(0, 1), at(0, 2), at(0.0001, 3), at(0, 4)];
  expect(turningPoints(line)).toEqual([line[0], ...line.slice(3)]);
});

test("a deleted waypoint stays in its route, and goes with it", async () => {
  const buoy = await store.addWaypoint(at(50, -1));
  const route = await store.createRoute("Out", [buoy, at(51, -1)]);
  expect(routeLibrary.waypoints).toEqual([buoy]);
  await store.deleteWaypoint(buoy.id);
  expect(store.pointsOf(route)[0]).toEqual(buoy);
  expect(await selectRecords()).toMatchObject({ waypoints: [], routePoints: [buoy, {}] });
  await store.discardRoute(route.id);
  expect(await selectRecords()).toEqual({ waypoints: [], routePoints: [], routes: [] });
});

test("follows a route across 180°", async () => {
  account.fullUnlocked = true;
  const stop = startFollowing();
  const sail = (lat, lon) => {
    sinkFor("network").fix({ lat, lon, sogKn: 6, cogDeg: 90 });
    return settled();
  };
  const { id } = await store.createRoute("", [at(0, 179.9), at(0, -179.9), at(1, -179.9)]);
  await followRoute(id);
  await sail(-0.001, 180);
  expect(activeLeg).toMatchObject({ leg: 0, steer: "port" });
  expect(activeLeg.xteM).toBeCloseTo(111.2, 1);
  expect((activeLeg.etaMs - Date.now()) / 3.6e6).toBeCloseTo(1, 2);
  await sail(-0.005, -179.899);
  expect(activeLeg.leg).toBe(1);
  expect((await selectRecords()).routes[0].activeLeg).toBe(1);
  clearBoatData();
  await store.insertPoint(id, 0, at(0, 179));
  await settled();
  expect(activeLeg).toMatchObject({ leg: 2, to: { lat: 1 }, xteM: null, etaMs: null });
  stop();
});

test("a sailor who goes back for a missed mark keeps that leg until it is rounded", async () => {
  account.fullUnlocked = true;
  const stop = startFollowing();
  const legAt = async (lat, lon) => {
    sinkFor("network").fix({ lat, lon, sogKn: 6, cogDeg: 90 });
    await settled();
    return activeLeg.leg;
  };
  const { id } = await store.createRoute("", [at(0, 0), at(0, 0.1), at(1, 0.1)]);
  await followRoute(id);
  expect(await legAt(0.005, 0.102)).toBe(1);
  await followRoute(id, 0);
  expect([await legAt(0.005, 0.103), await legAt(0, 0.099)]).toEqual([0, 0]);
  expect(await legAt(-0.001, 0.101)).toBe(1);
  clearBoatData();
  stop();
});

test.each([
  [1, 0, "C"],
  [1, 1, "C"],
  [1, 2, "D"],
  [2, 3, null],
  [0, 1, "C"],
  [0, 0, null],
])("on leg %i, removing point %i leaves the boat steering for %s", async (leg, index, goal) => {
  const points = [..."ABCD"].map((name, i) => ({ name, ...at(10, i) }));
  const { id } = await store.createRoute("Edited", points);
  await followRoute(id, leg);
  await store.removePoint(id, index);
  const route = routeLibrary.routes.find((one) => one.id === id);
  const to = route.activeLeg === null ? null : store.pointsOf(route)[route.activeLeg + 1].name;
  await store.discardRoute(id);
  expect(to).toBe(goal);
});

test("a GPX file is imported whole or not at all", async () => {
  await startImports([gpxReader]);
  const give = (lat) => {
    const xml = `<gpx><wpt lat="1" lon="2"/><rte><rtept lat="${lat}" lon="3"/></rte></gpx>`;
    return importFiles([outside("trip.gpx", text(xml))]);
  };
  const before = await selectRecords();
  expect((await give("north")).problems[0].message).toMatch(/Point 1 of route 1/);
  expect(await selectRecords()).toEqual(before);
  expect((await give(4)).problems).toEqual([]);
  expect(routeLibrary.routes.at(-1).name).toBe("trip");
  expect(routeLibrary.waypoints).toMatchObject([at(1, 2)]);
});
