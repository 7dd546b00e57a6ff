import { proxy, ref } from "valtio/vanilla";

import { anchorWatch } from "@/anchor/store";
import { callApi } from "@/api/client";
import { ApiError } from "@/api/errors";
import { getHealth } from "@/api/health";
import * as api from "@/api/simulation";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import { messageOf } from "@/bytes/errors";
import { type GeoPoint, wrap180, wrap360 } from "@/geo/position";
import { setChartPresent, showPresent } from "@/map/time";
import { followBoat } from "@/position/follow";
import { setSimulated, takeSimulated } from "@/position/store";
import { MINUTE_MS, SECOND_MS } from "@/units/measures";

export const NEEDS_CONNECTION = "Simulation needs a connection";
export const WATCH_IS_ARMED =
  "The anchor watch is armed. A simulation would hide the real position from it, so disarm it first.";

/** In open water that the sample forecast covers, so that every server can sail from it. */
export const USUAL_START = { name: "off Brittany", at: { lat: 48, lon: -5.6 } };

/** Close enough to see the boat move, and wide enough to steer by the coast. */
const VOYAGE_ZOOM = 7;
/** The chart's weather keeps up with the voyage in steps, since each one draws it again. */
const CHART_STEP_MS = 10 * MINUTE_MS;
const PROMPTLY = { timeoutMs: 8 * SECOND_MS };

export const simulationChoice = proxy({
  polarId: GENERIC_POLARS[0].id,
  from: null as GeoPoint | null,
  speedFactor: 10,
});

export const simulation = proxy({
  /** Null when none is running. */
  report: null as api.VoyageReport | null,
  starting: false,
  offline: false,
  problem: null as string | null,
});

interface Run {
  params: { id: string };
  /** Calls go one at a time, so that an old reply never lands last. */
  calls: Promise<void>;
  timer?: ReturnType<typeof setTimeout>;
}

let run: Run | undefined;

const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.kind === "refused";

/** It waits longer than a poll does, since a server may be starting up. */
export async function checkConnection(): Promise<void> {
  const reached = await callApi({ ...getHealth, neverBySatellite: true }, {}).then(
    () => true,
    isRefusal,
  );
  if (!run) simulation.offline = !reached;
}

export async function startSimulation(): Promise<void> {
  const { polarId, speedFactor } = simulationChoice;
  const from = simulationChoice.from ?? USUAL_START.at;
  if (run || simulation.starting) return;
  Object.assign(simulation, { starting: true, problem: null });
  try {
    refuseIfWatching();
    const body = { polarId, lat: from.lat, lon: wrap180(from.lon), speedFactor };
    const { id, ...report } = await callApi(api.startVoyage, { body });
    // It may have been armed during the call.
    refuseIfWatching();
    run = { params: { id }, calls: Promise.resolve() };
    setSimulated(true);
    show(report);
    showPresent();
    followBoat(VOYAGE_ZOOM);
    pollSoon(run);
  } catch (error) {
    if (error instanceof ApiError && error.kind !== "refused") simulation.offline = true;
    else simulation.problem = messageOf(error);
  } finally {
    simulation.starting = false;
  }
}

function refuseIfWatching(): void {
  if (anchorWatch.state !== "off") throw new Error(WATCH_IS_ARMED);
}

export const steerSimulation = (body: api.Orders) =>
  send(({ params }) => callApi(api.steerVoyage, { params, body }, PROMPTLY));

/** Positive is to starboard. It is worked out when its turn comes, so that quick taps add up. */
export const turnSimulation = (byDeg: number) =>
  send(({ params }) => {
    const held = simulation.report?.helm;
    const helm = held && {
      by: held.by,
      deg: held.by === "wind" ? wrap180(held.deg - byDeg) : wrap360(held.deg + byDeg),
    };
    return callApi(api.steerVoyage, { params, body: { helm } }, PROMPTLY);
  });

export const pauseSimulation = (paused: boolean) =>
  send(({ params }) => callApi(api.pauseVoyage, { params, body: { paused } }, PROMPTLY));

/** Takes effect at once, with or without a link. */
export function endSimulation(): void {
  if (!run) return;
  const { params, timer } = run;
  run = undefined;
  clearTimeout(timer);
  Object.assign(simulation, { report: null, problem: null });
  setSimulated(false);
  setChartPresent(null);
  // If this fails, the server drops the voyage in a day.
  callApi(api.endVoyage, { params }, PROMPTLY).catch(() => {});
}

function pollSoon(polled: Run): void {
  polled.timer = setTimeout(async () => {
    await send(({ params }) => callApi(api.getVoyage, { params }, PROMPTLY));
    if (run === polled) pollSoon(polled);
  }, SECOND_MS);
}

/** Takes the place of any call after a dropped link, so that no order sets the boat off again. */
const pauseAfterDrop = ({ params }: Run) =>
  callApi(api.pauseVoyage, { params, body: { paused: true } }, PROMPTLY);

async function send(call: (run: Run) => Promise<api.VoyageReport>): Promise<void> {
  const sender = run;
  if (!sender) return;
  await (sender.calls = sender.calls.then(async () => {
    try {
      const report = run === sender && (await (simulation.offline ? pauseAfterDrop : call)(sender));
      if (report && run === sender) show(report);
    } catch (error) {
      if (run !== sender) return;
      if (!isRefusal(error)) simulation.offline = true;
      else {
        if (error.status === 404 || error.status === 410) endSimulation();
        simulation.problem = error.message;
      }
    }
  }));
}

function show(report: api.VoyageReport): void {
  Object.assign(simulation, { report: ref(report), offline: false, problem: null });
  const { lat, lon, sog, cog, wind, time } = report;
  setChartPresent(Math.floor(Date.parse(time) / CHART_STEP_MS) * CHART_STEP_MS);
  takeSimulated(
    // With no time, since the start timer and chart permits check the real clock against a fix's.
    { lat, lon, sogKn: sog, cogDeg: cog, timeMs: null, timeOfDayMs: null, accuracyM: null },
    {
      headingTrueDeg: cog,
      stwKn: sog,
      ...(wind && { ...wind, twaDeg: wrap180(wind.twdDeg - cog) }),
    },
  );
}
