import type { Target } from "@/ais/targets";
import type { Formatters } from "@/units/format";
import { MINUTE_MS } from "@/units/measures";
import { DASH } from "@/units/missing";

const BEACONS: Record<string, string> = { 970: "SART", 972: "Man overboard", 974: "EPIRB" };
const KINDS = { vessel: "Vessel", base: "Base station", aid: "Aid to navigation" };
const STATUSES = [
  "Under engine",
  "At anchor",
  "Not under command",
  "Restricted in manoeuvring",
  "Constrained by draught",
  "Moored",
  "Aground",
  "Fishing",
  "Under sail",
];

export function titleOf({ beacon, mmsi, name }: Target): string {
  return beacon ? `${BEACONS[mmsi.slice(0, 3)]} ${mmsi}` : (name ?? `MMSI ${mmsi}`);
}

export function flagOf({ beacon, dangerous }: Target): string | undefined {
  if (beacon) return beacon === "test" ? "Beacon test" : "Distress";
  return dangerous ? "Dangerous" : undefined;
}

export const isUrgent = (target: Target) => target.dangerous || target.beacon === "distress";

export const natureOf = ({ kind, status }: Target) =>
  STATUSES[status ?? -1] ?? (kind ? KINDS[kind] : DASH);

export function tcpaWords({ tcpaMs }: Target, format: Formatters): string {
  if (tcpaMs === null) return DASH;
  if (tcpaMs <= 0) return "past";
  return tcpaMs < MINUTE_MS ? "<1 min" : format.duration(tcpaMs);
}

/** The one that passes nearest. The soonest is often a moored boat that is well clear. */
export const nearestMiss = (targets: readonly Target[]) =>
  targets.reduce((a, b) => ((b.cpaM ?? Infinity) < (a.cpaM ?? Infinity) ? b : a));

export const approachWords = (target: Target, format: Formatters) =>
  `CPA ${format.range(target.cpaM)} · TCPA ${tcpaWords(target, format)}`;

/** A banner's two lines. A beacon is steered for, so it has a range and a bearing in place of a CPA. */
export function dangerWords(target: Target, others: number, format: Formatters): string {
  const { beacon, rangeM, bearingDeg } = target;
  const who = titleOf(target) + (others > 0 ? ` and ${others} more` : "");
  if (beacon !== "distress") return `Collision risk: ${who}\n${approachWords(target, format)}`;
  const where =
    rangeM === null ? "" : `\n${format.range(rangeM)}, bearing ${format.bearing(bearingDeg)}`;
  return `Distress beacon: ${who}${where}`;
}
