import { proxy } from "valtio/vanilla";

import type { FAULT_WORDS } from "@/anchor/words";
import { messageOf } from "@/bytes/errors";

export type FaultKind = keyof typeof FAULT_WORDS;

/** Why each part of the watch last failed, until it next succeeds. */
export const watchFaults = proxy<Partial<Record<FaultKind, string>>>({});

/** Starts the work at once and never rejects, so that one failure stops nothing else. */
export async function attempt(kind: FaultKind, work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
    delete watchFaults[kind];
  } catch (error) {
    watchFaults[kind] = messageOf(error);
  }
}
