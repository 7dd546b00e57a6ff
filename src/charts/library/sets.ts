import type { ChartInfo } from "@/charts/chart";
import type { ChartKind } from "@/charts/summary";
import { type Bbox, bboxUnion } from "@/geo/bbox";

/** One entry of the library. It is ready if any of its charts is. */
export interface ChartSet extends SetLabel {
  bbox: Bbox | null;
  /** The folder in the app's storage that its first chart is in. */
  path: string | null;
  /** False only when no permit opens any of its cells. Null where none is needed. */
  permitValid: boolean | null;
  /** An import under way is in `importQueue` until it is saved. */
  status: "ready" | "error";
  sizeBytes: number;
  chartCount: number;
  /** What is wrong with its charts, if anything. */
  message: string | null;
}

/** The part of an entry that does not follow from its charts. */
export interface SetLabel {
  id: string;
  kind: ChartKind;
  name: string;
  visible: boolean;
}

export interface StoredSet {
  label: SetLabel;
  charts: readonly ChartInfo[];
}

/** Charts to put in a set, which may be new, and charts to take out of it. */
export interface SetChange {
  label: SetLabel;
  added: ChartInfo[];
  removed: ChartInfo[];
}

const MOST_FAULTS = 3;

export function summariseSet({ label, charts }: StoredSet): ChartSet {
  const ready = charts.filter(({ status }) => status === "ready");
  const boxes = ready.flatMap(({ bbox }) => (bbox ? [bbox] : [])).sort((a, b) => a[1] - b[1]);
  const sizes = new Map(charts.flatMap(({ files }) => files.map((f) => [f.path, f.sizeBytes])));
  const permitted = charts.flatMap(({ protection }) => protection?.permitValid ?? []);
  const [firstPath] = sizes.keys();
  return {
    ...label,
    bbox: boxes.length > 0 ? boxes.reduce(bboxUnion) : null,
    path: firstPath?.slice(0, firstPath.lastIndexOf("/")) ?? null,
    permitValid: permitted.length > 0 ? permitted.includes(true) : null,
    status: ready.length > 0 ? "ready" : "error",
    sizeBytes: [...sizes.values()].reduce((sum, size) => sum + size, 0),
    chartCount: charts.length,
    message: faultsOf(charts),
  };
}

/** Errors come before warnings, each said once, with its charts' names unless all fail alike. */
export function faultsOf(charts: readonly ChartInfo[]): string | null {
  const shared = charts[0]?.error;
  if (shared && charts.every(({ error, warnings }) => error === shared && !warnings.length)) {
    return shared;
  }
  const alike = new Map<string, { text: string; names: Set<string> }>();
  const note = (name: string, text: string) => {
    // An S-63 message names its file, which is all that differs from one cell to the next.
    const cause = text.replace(/^(SSE \d\d) \(.*?\)/, "$1");
    const names = alike.get(cause)?.names ?? new Set();
    alike.set(cause, { text: names.size > 0 ? cause : text, names: names.add(name) });
  };
  for (const { name, error } of charts) if (error) note(name, error);
  for (const { name, warnings } of charts) for (const text of warnings) note(name, text);
  const faults = [...alike.values()].map(({ text, names }) => {
    const who = names.size > MOST_FAULTS ? `${names.size} charts` : [...names].join(", ");
    return charts.length > 1 ? `${who}: ${text}` : text;
  });
  const more = faults.length > MOST_FAULTS ? [`And ${faults.length - MOST_FAULTS} more.`] : [];
  return [...faults.slice(0, MOST_FAULTS), ...more].join(" ") || null;
}

/** The library after some changes. A new set comes first, and one left with no chart goes. */
export function withChanges(
  sets: readonly StoredSet[],
  changes: readonly SetChange[],
): StoredSet[] {
  let result = [...sets];
  for (const { label, added, removed } of changes) {
    const old = result.find((set) => set.label.id === label.id);
    const gone = new Set(removed);
    const charts = [...(old?.charts ?? []).filter((chart) => !gone.has(chart)), ...added];
    const changed = { label: old?.label ?? label, charts: charts.sort(byName) };
    result = old ? result.map((set) => (set === old ? changed : set)) : [changed, ...result];
  }
  return result.filter(({ charts }) => charts.length > 0);
}

export const byName = (a: ChartInfo, b: ChartInfo) =>
  Number(a.name > b.name) - Number(a.name < b.name);

export function pathsOf(charts: readonly ChartInfo[]): Set<string> {
  return new Set(charts.flatMap(({ files }) => files.map(({ path }) => path)));
}
