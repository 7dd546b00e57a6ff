import { featureTables, type Transaction } from "@/files/database";
import type { GeoPoint } from "@/geo/position";

export interface Waypoint extends GeoPoint {
  id: string;
  name: string;
}

export interface Route {
  id: string;
  name: string;
  waypointIds: readonly string[];
  /** Leg 0 runs from the first point to the second. At most one route has an active leg. */
  activeLeg: number | null;
  origin: "manual" | "routing";
}

/** Never changed in place, so a record that differs is another object. */
export interface Records {
  /** The sailor's own list. Routes may pass through them. */
  waypoints: readonly Waypoint[];
  /** Points that exist only for a route. */
  routePoints: readonly Waypoint[];
  routes: readonly Route[];
}

export const NO_RECORDS: Records = { waypoints: [], routePoints: [], routes: [] };

export const routeTables = featureTables("routes", [
  `CREATE TABLE waypoints (
     id TEXT PRIMARY KEY, name TEXT NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL,
     listed INTEGER NOT NULL);
   CREATE TABLE routes (
     id TEXT PRIMARY KEY, name TEXT NOT NULL, waypointIds TEXT NOT NULL, activeLeg INTEGER,
     origin TEXT NOT NULL)`,
]);

export async function selectRecords(sound = "TRUE"): Promise<Records> {
  const points = (listed: number) =>
    routeTables.query<Waypoint>(
      "SELECT id, name, lat, lon FROM waypoints WHERE listed = ? ORDER BY rowid",
      [listed],
    );
  const routes = await routeTables.query<Omit<Route, "waypointIds"> & { waypointIds: string }>(
    `SELECT * FROM routes WHERE ${sound} ORDER BY rowid`,
  );
  return {
    waypoints: await points(1),
    routePoints: await points(0),
    routes: routes.map((row) => ({ ...row, waypointIds: JSON.parse(row.waypointIds) })),
  };
}

/** Writes only what differs. */
export async function saveRecords(tx: Transaction, before: Records, after: Records): Promise<void> {
  const pointsIn = (records: Records) => [...records.waypoints, ...records.routePoints];
  await deleteMissing(tx, "waypoints", pointsIn(before), pointsIn(after));
  await deleteMissing(tx, "routes", before.routes, after.routes);
  for (const list of ["waypoints", "routePoints"] as const) {
    for (const { id, name, lat, lon } of changed(before[list], after[list])) {
      await tx.query(
        `INSERT INTO waypoints VALUES (?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE SET
           name = excluded.name, lat = excluded.lat, lon = excluded.lon, listed = excluded.listed`,
        [id, name, lat, lon, Number(list === "waypoints")],
      );
    }
  }
  for (const { id, name, waypointIds, activeLeg, origin } of changed(before.routes, after.routes)) {
    await tx.query(
      `INSERT INTO routes VALUES (?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE SET
         name = excluded.name, waypointIds = excluded.waypointIds, activeLeg = excluded.activeLeg`,
      [id, name, JSON.stringify(waypointIds), activeLeg, origin],
    );
  }
}

function changed<T>(before: readonly T[], after: readonly T[]): T[] {
  const old = new Set(before);
  return after.filter((record) => !old.has(record));
}

type Keyed = readonly { id: string }[];

async function deleteMissing(tx: Transaction, table: string, before: Keyed, after: Keyed) {
  const kept = new Set(after.map(({ id }) => id));
  for (const { id } of before) {
    if (!kept.has(id)) await tx.query(`DELETE FROM ${table} WHERE id = ?`, [id]);
  }
}
