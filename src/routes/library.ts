import pLimit from "p-limit";
import { proxy, ref } from "valtio/vanilla";

import { messageOf } from "@/bytes/errors";
import { damagedRows, withoutDamaged } from "@/files/damaged";
import { reportProblem } from "@/files/imports";
import {
  NO_RECORDS,
  type Records,
  type Route,
  routeTables,
  saveRecords,
  selectRecords,
  type Waypoint,
} from "@/routes/tables";

/** Shows only what is saved, but for a simulation's leg. `revision` rises with each change. */
export const routeLibrary = proxy({ ...NO_RECORDS, revision: 0, loaded: false });

let stored = NO_RECORDS;
let points = new Map<string, Waypoint>();
/** The routes as they were when a simulation began. Null outside one. */
let realRoutes: readonly Route[] | null = null;
const inTurn = pLimit(1);

const ROWS = { tables: routeTables, table: "routes", columns: ["waypointIds"], noun: "route" };

/** A listed waypoint, or a route's own point. */
export const waypointById = (id: string): Waypoint | undefined => points.get(id);

function show(records: Records): void {
  stored = records;
  points = new Map([...records.waypoints, ...records.routePoints].map((one) => [one.id, one]));
  routeLibrary.waypoints = ref([...records.waypoints]);
  routeLibrary.routePoints = ref([...records.routePoints]);
  routeLibrary.routes = ref([...records.routes]);
  routeLibrary.loaded = true;
  routeLibrary.revision++;
}

/** Never rejects: a failure shows in the import banner. */
export function loadRouteLibrary(): Promise<void> {
  return inTurn(async () => show(await withoutDamaged(ROWS, selectRecords))).catch((error) =>
    reportProblem("Storage", messageOf(error)),
  );
}

/** Each change sees the one before. Points that no route needs any more go with it. */
export function changeRecords(decide: (records: Records) => Partial<Records>): Promise<void> {
  return inTurn(async () => {
    if (!routeLibrary.loaded) show(await withoutDamaged(ROWS, selectRecords));
    const next = { ...stored, ...decide(stored) };
    const inUse = new Set(next.routes.flatMap(({ waypointIds }) => waypointIds));
    // A damaged route's points cannot be told from unused ones.
    if (!damagedRows[ROWS.table])
      next.routePoints = next.routePoints.filter(({ id }) => inUse.has(id));
    await routeTables.transaction((tx) => saveRecords(tx, withRealLeg(stored), withRealLeg(next)));
    show(next);
  });
}

/** A simulated boat may follow any route and leg. That is never saved, and ends with it. */
export function keepRealLeg(simulated: boolean): void {
  void inTurn(async () => {
    if (!simulated) show(withRealLeg(stored));
    realRoutes = simulated ? stored.routes : null;
  });
}

function withRealLeg(records: Records): Records {
  if (!realRoutes) return records;
  const real = realRoutes.find(({ activeLeg }) => activeLeg !== null);
  const routes = records.routes.map((route) => {
    const activeLeg = route.id === real?.id ? sameLeg(real, route.waypointIds) : null;
    return activeLeg === route.activeLeg ? route : { ...route, activeLeg };
  });
  return { ...records, routes };
}

/** The route may have been edited meanwhile, so the leg is found by the point that it leads to. */
function sameLeg({ waypointIds, activeLeg }: Route, ids: readonly string[]): number | null {
  if (activeLeg === null) return null;
  const to = waypointIds[activeLeg + 1];
  const index = ids[activeLeg + 1] === to ? activeLeg + 1 : ids.indexOf(to, 1);
  const leg = index > 0 ? index - 1 : activeLeg;
  return leg < ids.length - 1 ? leg : null;
}

/** Shows records that another transaction has saved. */
export function showAdded(added: Records): void {
  if (!routeLibrary.loaded) return void loadRouteLibrary();
  void inTurn(async () => {
    // A load that was waiting in line may have read them already.
    const known = new Set([...points.keys(), ...stored.routes.map(({ id }) => id)]);
    const isNew = ({ id }: { id: string }) => !known.has(id);
    show({
      waypoints: [...stored.waypoints, ...added.waypoints.filter(isNew)],
      routePoints: [...stored.routePoints, ...added.routePoints.filter(isNew)],
      routes: [...stored.routes, ...added.routes.filter(isNew)],
    });
  });
}
