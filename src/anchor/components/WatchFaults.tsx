import { useSnapshot } from "valtio";

import { type FaultKind, watchFaults } from "@/anchor/faults";
import { FAULT_WORDS } from "@/anchor/words";
import { Banner } from "@/ui/Banner";

export function WatchFaults() {
  return Object.entries(useSnapshot(watchFaults)).map(([kind, cause]) => (
    <Banner key={kind} tone="danger" title={FAULT_WORDS[kind as FaultKind]} message={cause} />
  ));
}
