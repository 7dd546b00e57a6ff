import { router } from "expo-router";
import { useSnapshot } from "valtio";

import { WatchFaults } from "@/anchor/components/WatchFaults";
import { useBoatAtAnchor } from "@/anchor/hooks/useBoatAtAnchor";
import { anchorWatch, watchReach } from "@/anchor/store";
import { APP_OPEN_ONLY } from "@/anchor/words";
import { Banner } from "@/ui/Banner";

/** Everything that could keep the alarm quiet, or make it ring for nothing. */
export function AnchorWarnings() {
  const { state, radiusM } = useSnapshot(anchorWatch);
  const { appOpenOnly } = useSnapshot(watchReach);
  const { fix, awayM, onBackupGps, tooRough } = useBoatAtAnchor();
  return (
    <>
      <WatchFaults />
      {!fix && (
        <Banner
          tone="warning"
          title="No position"
          message="An armed alarm rings after 60 seconds without one."
          action={{ title: "Source", onPress: () => router.navigate("/position") }}
        />
      )}
      {state === "off" && (awayM ?? 0) > radiusM && (
        <Banner tone="warning" message="The boat is outside the circle, so the alarm would ring." />
      )}
      {tooRough && (
        <Banner
          tone="warning"
          title="Position too rough"
          message="An armed alarm rings after 60 seconds of this. Give the GPS a view of the sky."
        />
      )}
      {!tooRough && (fix?.accuracyM ?? 0) > radiusM / 2 && (
        <Banner tone="warning" message="GPS is too rough for this radius. Expect false alarms." />
      )}
      {onBackupGps && (
        <Banner
          tone="warning"
          title="Using the internal GPS"
          message="The network source gives no position."
        />
      )}
      {appOpenOnly && <Banner tone="warning" title={APP_OPEN_ONLY} />}
    </>
  );
}
