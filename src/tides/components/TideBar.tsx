import { usePathname } from "expo-router";
import { useMemo } from "react";
import { useSnapshot } from "valtio";

import { useAllowed } from "@/account/hooks/useAllowed";
import { TimeSlider } from "@/map/components/TimeSlider";
import { tideDisplay, tideLibrary } from "@/tides/store";
import { Floating } from "@/ui/Floating";
import { spacing } from "@/ui/theme";
import { useNow } from "@/ui/useNow";
import { HOUR_MS, MINUTE_MS } from "@/units/measures";

/** The time slider for a chart with tides but no weather: two days, from six hours ago. */
export function TideBar({ compact }: { compact: boolean }) {
  const allowed = useAllowed("tides");
  const { shown } = useSnapshot(tideDisplay);
  const { sources } = useSnapshot(tideLibrary);
  const firstHour = Math.floor(useNow(MINUTE_MS) / HOUR_MS) - 6;
  const times = useMemo(
    () => Array.from({ length: 49 }, (_, i) => (firstHour + i) * HOUR_MS),
    [firstHour],
  );
  // Above another sheet, the little chart that is left matters more.
  const isWanted = usePathname().startsWith("/tides") || !compact;
  if (!isWanted || !allowed || !shown || sources.length === 0) return null;
  return (
    <Floating style={{ paddingHorizontal: spacing.xs }}>
      <TimeSlider times={times} compact={compact} />
    </Floating>
  );
}
