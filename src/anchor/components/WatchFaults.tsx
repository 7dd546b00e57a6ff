import { useSnapshot } from "valtio";

import { type FaultKind, watchFaults } from "@/anchor/faults";
import { useHindrances } from "@/anchor/hooks/useHindrances";
import { FAULT_WORDS } from "@/anchor/words";
import { Banner } from "@/ui/Banner";

/** What has failed, and what about the device would keep the alarm quiet. */
export function WatchFaults() {
  const faults = Object.entries(useSnapshot(watchFaults));
  const hindrances = useHindrances();
  return (
    <>
      {faults.map(([kind, cause]) => (
        <Banner key={kind} tone="danger" title={FAULT_WORDS[kind as FaultKind]} message={cause} />
      ))}
      {hindrances.map(({ message, fix }) => (
        <Banner
          key={message}
          tone="warning"
          message={message}
          action={fix && { title: "Fix", onPress: fix }}
        />
      ))}
    </>
  );
}
