import { router, usePathname } from "expo-router";
import { useSnapshot } from "valtio";

import { type FaultKind, watchFaults } from "@/anchor/faults";
import { useBoatAtAnchor } from "@/anchor/hooks/useBoatAtAnchor";
import { useHindrances } from "@/anchor/hooks/useHindrances";
import { anchorWatch, watchReach } from "@/anchor/store";
import { APP_OPEN_ONLY, FAULT_WORDS } from "@/anchor/words";
import { boatData } from "@/position/store";
import { Notice } from "@/ui/Notice";

const openSheet = () => router.navigate("/anchor");

export function AnchorNotices() {
  const { state } = useSnapshot(anchorWatch);
  const faults = Object.keys(useSnapshot(watchFaults)) as FaultKind[];
  return (
    <>
      {faults.map((kind) => (
        <Notice key={kind} tone="danger" text={FAULT_WORDS[kind]} onPress={openSheet} />
      ))}
      {state !== "off" && <WatchNotices />}
    </>
  );
}

function WatchNotices() {
  const { radiusM } = useSnapshot(anchorWatch);
  const { appOpenOnly } = useSnapshot(watchReach);
  const { awayM, quietFor, onBackupGps, tooRough, length } = useBoatAtAnchor();
  const title = useSnapshot(boatData).simulated ? "Practice anchor watch" : "Anchor watch";
  const hindered = useHindrances().length > 0;
  const sheetOpen = usePathname() === "/anchor";
  const safe = awayM !== null && awayM <= radiusM && !tooRough;
  const place = awayM === null ? "no position" : `${length(awayM)} of ${length(radiusM)}`;
  return (
    <>
      {quietFor && <Notice tone="danger" text={`Alarm silenced for ${quietFor}`} />}
      {!sheetOpen && (
        <>
          <Notice
            tone={safe ? "info" : "warning"}
            stays={!safe}
            text={`${title}: ${tooRough ? "position too rough" : place}`}
          />
          {onBackupGps && <Notice tone="warning" text="Anchor watch is using the internal GPS" />}
          {hindered && (
            <Notice
              tone="warning"
              stays
              text="The anchor alarm may not be heard"
              onPress={openSheet}
            />
          )}
          {appOpenOnly && <Notice tone="warning" stays text={APP_OPEN_ONLY} />}
        </>
      )}
    </>
  );
}
