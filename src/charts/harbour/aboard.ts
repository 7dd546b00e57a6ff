import type { HarbourEntry } from "@/api/harbours";
import type { ChartSet } from "@/charts/library/sets";
import { chartLibrary, chartsOf } from "@/charts/library/store";

export interface HarbourAboard {
  /** As it was delivered, with the bounds and size that it has aboard. */
  entry: HarbourEntry;
  set: ChartSet;
}

let held = { revision: -1, byId: new Map<string, HarbourAboard>() };

function aboardById(): Map<string, HarbourAboard> {
  const { revision, sets } = chartLibrary;
  if (held.revision === revision) return held.byId;
  held = { revision, byId: new Map() };
  for (const set of sets) {
    const entry = set.kind === "harbour" && chartsOf(set.id)[0].harbour;
    if (!entry) continue;
    const { bbox, sizeBytes } = set;
    held.byId.set(entry.id, { entry: { ...entry, bbox, sizeBytes }, set: { ...set } });
  }
  return held.byId;
}

/** The last added comes first. It changes with `chartLibrary.revision`. */
export const harboursAboard = () => [...aboardById().values()];

export const harbourAboard = (id: string) => aboardById().get(id);

export function isLaterEdition(offered: string | null, aboard: string | null): boolean {
  return offered !== null && (aboard === null || Date.parse(offered) > Date.parse(aboard));
}
