import { proxy, ref } from "valtio/vanilla";

import type { GeoPoint } from "@/geo/position";
import { boatData, onSimulated } from "@/position/store";
import { boatNow, bowOfBoat } from "@/startline/boat";
import { nudged } from "@/startline/engine/ends";
import { type LineEnd, loadSavedLine, savedEnd, saveEnd } from "@/startline/record";
import { HOUR_MS } from "@/units/measures";

export const END_NAMES = ["pin", "committeeBoat"] as const;
export type EndName = (typeof END_NAMES)[number];

export type LineEnds = Record<EndName, LineEnd | null>;

const NO_ENDS: LineEnds = { pin: null, committeeBoat: null };
const MOST_UNDOS = 20;
/** No committee leaves its marks down so long. */
const OLD_MS = 8 * HOUR_MS;

/** The line in use: the real one, a simulation's or the practice one. The timer keeps the gun. */
export const startLine = proxy({
  ...NO_ENDS,
  practice: false,
  /** What `undoPing` would take back, such as "pin ping". */
  undoes: null as string | null,
});

interface Change {
  title: string;
  before: LineEnds;
}

const simulatedLine = { ...NO_ENDS };
const boatLine = (): LineEnds =>
  boatData.simulated ? simulatedLine : { pin: savedEnd("pin"), committeeBoat: savedEnd("boat") };
const histories = { real: [] as Change[], simulated: [] as Change[], practice: [] as Change[] };
const history = () =>
  histories[startLine.practice ? "practice" : boatData.simulated ? "simulated" : "real"];

export const END_TITLES: Record<EndName, string> = { pin: "pin", committeeBoat: "committee boat" };

function show({ pin, committeeBoat }: LineEnds): void {
  const ends = { pin: pin && ref(pin), committeeBoat: committeeBoat && ref(committeeBoat) };
  Object.assign(startLine, ends, { undoes: history().at(-1)?.title ?? null });
  if (startLine.practice) return;
  if (boatData.simulated) return void Object.assign(simulatedLine, ends);
  saveEnd("pin", pin);
  saveEnd("boat", committeeBoat);
}

function change(title: string, ends: Partial<LineEnds>): void {
  const before = { pin: startLine.pin, committeeBoat: startLine.committeeBoat };
  if (history().push({ title, before }) > MOST_UNDOS) history().shift();
  show({ ...before, ...ends });
}

function endAt({ lat, lon }: GeoPoint, source: LineEnd["source"]): LineEnd {
  return { lat, lon, timeMs: Date.now(), accuracyM: null, source };
}

/** Puts an end at the bow. False, with nothing changed, when there is no fresh fix. */
export function pingEnd(name: EndName): boolean {
  const boat = boatNow();
  if (!boat) return false;
  const end = { ...endAt(bowOfBoat(boat), "ping"), accuracyM: boat.accuracyM };
  change(`${END_TITLES[name]} ping`, { [name]: end });
  return true;
}

export function placeEnd(name: EndName, at: GeoPoint, source: LineEnd["source"] = "chart"): void {
  change(`${END_TITLES[name]} move`, { [name]: endAt(at, source) });
}

/** The end keeps its time, since a nudge does not make yesterday's ping today's. */
export function nudgeEnd(name: EndName, by: Parameters<typeof nudged>[2]): void {
  const { pin, committeeBoat } = startLine;
  if (!pin || !committeeBoat) return;
  const ends = { pin, committeeBoat };
  const at = nudged(ends, name, by);
  if (at) change(`${END_TITLES[name]} nudge`, { [name]: { ...ends[name], ...at } });
}

export function swapEnds(): void {
  change("swap", { pin: startLine.committeeBoat, committeeBoat: startLine.pin });
}

export function clearLine(): void {
  change("clearing", NO_ENDS);
}

/** Takes back the last change to the line, whatever made it. */
export function undoPing(): void {
  const last = history().pop();
  if (last) show(last.before);
}

/** Changes between the real line and an empty practice line, which is never saved. */
export function setLinePractice(practice: boolean): void {
  if (practice === startLine.practice) return;
  histories.practice = [];
  startLine.practice = practice;
  show(practice ? NO_ENDS : boatLine());
}

/** Starts practice on a line that is already laid. */
export function layPracticeLine(pin: GeoPoint, committeeBoat: GeoPoint): void {
  setLinePractice(true);
  histories.practice = [];
  show({ pin: endAt(pin, "chart"), committeeBoat: endAt(committeeBoat, "chart") });
}

/** An end from the future was set under another clock, so its age is not known. */
export function endIsOld(end: LineEnd | null, nowMs: number): boolean {
  if (!end) return false;
  const anotherDay = new Date(end.timeMs).toDateString() !== new Date(nowMs).toDateString();
  const ageMs = Math.abs(nowMs - end.timeMs);
  // A start that runs over midnight keeps its line.
  return ageMs > (anotherDay ? HOUR_MS : OLD_MS);
}

/** A simulation begins with no line, and its own is never saved. */
function changeBoat(): void {
  Object.assign(simulatedLine, NO_ENDS);
  histories.simulated = [];
  if (!startLine.practice) show(boatLine());
}

export async function restoreLine(): Promise<void> {
  onSimulated(changeBoat);
  await loadSavedLine();
  if (!startLine.practice) show(boatLine());
}
