import { proxy } from "valtio/vanilla";

import { featureTables } from "@/files/database";
import type { Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";
import type { SqlValue } from "@/platform/types";
import type { RoutingAnswer, RoutingOrder } from "@/routing/answer";
import type { Isochrone } from "@/routing/engine/types";

const MOST_RUNS = 10;
/** Isochrones are kept to about a metre, which halves their text. */
const DEGREE_PARTS = 1e5;

/** A stored run, without its bulky result. */
export interface RoutingRun {
  id: string;
  startLat: number;
  startLon: number;
  endLat: number;
  endLon: number;
  departure: number;
  /** Only an arrival is "done". */
  state: "queued" | "running" | "done" | "failed";
  eta: number | null;
  /** Why it failed. */
  reason: string | null;
  /** 1 if there is a route to show, whole or in part. */
  hasRoute: number;
  isSample: number;
  routeId: string | null;
}

/** Newest first. */
export const pastRuns = proxy({ runs: [] as RoutingRun[] });

const tables = featureTables("routing", [
  `CREATE TABLE routing_runs (
     id TEXT PRIMARY KEY,
     startLat REAL NOT NULL, startLon REAL NOT NULL, endLat REAL NOT NULL, endLon REAL NOT NULL,
     departure INTEGER NOT NULL, polarId TEXT NOT NULL, gribIds TEXT NOT NULL,
     stepMin INTEGER NOT NULL,
     state TEXT NOT NULL CHECK (state IN ('queued', 'running', 'done', 'failed')),
     eta INTEGER, reason TEXT, routeId TEXT,
     hasRoute INTEGER NOT NULL DEFAULT 0, isSample INTEGER NOT NULL DEFAULT 0,
     answer TEXT, isochrones TEXT NOT NULL DEFAULT '[]')`,
]);

async function change(statement: string, values: SqlValue[]): Promise<void> {
  pastRuns.runs = await tables.transaction(async (tx) => {
    await tx.query(statement, values);
    await tx.query(
      `DELETE FROM routing_runs
       WHERE rowid NOT IN (SELECT rowid FROM routing_runs ORDER BY rowid DESC LIMIT ?)`,
      [MOST_RUNS],
    );
    return tx.query<RoutingRun>(
      `SELECT id, startLat, startLon, endLat, endLon, departure, state, eta, reason, hasRoute,
         isSample, routeId
       FROM routing_runs ORDER BY rowid DESC`,
    );
  });
}

/** For the app's start, when nothing can still be running. */
export function loadRuns(): Promise<void> {
  return change(
    "UPDATE routing_runs SET state = 'failed', reason = ? WHERE state IN ('queued', 'running')",
    ["The app closed before this run finished."],
  );
}

export function recordStart(id: string, order: RoutingOrder): Promise<void> {
  const { from, to, departureMs, polar, gribIds, stepMin } = order;
  const ends = [from.lat, from.lon, to.lat, to.lon];
  return change(
    `INSERT INTO routing_runs
       (id, startLat, startLon, endLat, endLon, departure, polarId, gribIds, stepMin, state)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, 'running')`,
    [id, ...ends, departureMs, polar.id, JSON.stringify(gribIds), stepMin],
  );
}

/** One at a time, since an ocean's hold tens of thousands of numbers. */
function* isochronesJson(isochrones: readonly Isochrone[]): Job<string> {
  const rounded = (deg: number) => Math.round(deg * DEGREE_PARTS) / DEGREE_PARTS;
  const fronts: string[] = [];
  for (const { timeMs, lines } of isochrones) {
    fronts.push(JSON.stringify({ timeMs, lines: lines.map((line) => Array.from(line, rounded)) }));
    yield;
  }
  return `[${fronts.join(",")}]`;
}

export async function recordAnswer(
  id: string,
  { isochrones, ...answer }: RoutingAnswer,
): Promise<void> {
  const fronts = await runJob(isochronesJson(isochrones));
  const { state, etaMs, reason, isSample } = answer;
  return change(
    `UPDATE routing_runs
     SET state = ?, eta = ?, reason = ?, hasRoute = 1, isSample = ?, answer = ?, isochrones = ?
     WHERE id = ?`,
    [state, etaMs, reason, Number(isSample), JSON.stringify(answer), fronts, id],
  );
}

export function recordFailure(id: string, reason: string | null): Promise<void> {
  return change("UPDATE routing_runs SET state = 'failed', reason = ? WHERE id = ?", [reason, id]);
}

export function recordRoute(id: string, routeId: string): Promise<void> {
  return change("UPDATE routing_runs SET routeId = ? WHERE id = ?", [routeId, id]);
}

export function eraseRun(id: string): Promise<void> {
  return change("DELETE FROM routing_runs WHERE id = ?", [id]);
}

export async function storedAnswer(id: string): Promise<RoutingAnswer | null> {
  const [row] = await tables.query<{ answer: string; isochrones: string }>(
    "SELECT answer, isochrones FROM routing_runs WHERE id = ? AND hasRoute",
    [id],
  );
  if (!row) return null;
  const fronts: { timeMs: number; lines: number[][] }[] = JSON.parse(row.isochrones);
  const isochrones = fronts.map(({ timeMs, lines }) => ({
    timeMs,
    lines: lines.map((line) => Float32Array.from(line)),
  }));
  return { ...JSON.parse(row.answer), isochrones };
}
