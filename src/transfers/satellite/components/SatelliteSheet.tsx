import type { ReactNode } from "react";
import { useSnapshot } from "valtio";

import { MAX_SATELLITE_BYTES } from "@/api/forecasts";
import { airtimeOf } from "@/transfers/satellite/airtime";
import { forgetCall } from "@/transfers/satellite/call";
import { UnitSection } from "@/transfers/satellite/components/UnitSection";
import { satelliteCall, satelliteLink } from "@/transfers/satellite/store";
import { Banner } from "@/ui/Banner";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";

const HOTSPOTS = [
  { value: "ip", label: "Any IP link" },
  { value: "iridiumGo", label: "Iridium GO!" },
] as const;

const LIMITS =
  `One file at a time, of ${MAX_SATELLITE_BYTES / 1000} kB at most: about ` +
  `${airtimeOf(MAX_SATELLITE_BYTES).minutes} min. Fairlead makes no other internet call, ` +
  "but other apps on this device may. The boat's instruments carry on.";

/** `children` say whether the weather side is ready to leave the internet. */
export function SatelliteSheet({ children }: { children?: ReactNode }) {
  const { on, rehearsing, hotspot } = useSnapshot(satelliteLink);
  const { phase, hangUpProblem } = useSnapshot(satelliteCall);
  return (
    <Sheet title="Satellite link">
      {!!hangUpProblem && phase === "idle" && (
        <Banner
          tone="danger"
          title="The call may still be on"
          message={`${hangUpProblem} End the call on the unit, or switch it off.`}
          action={{ title: "It has ended", onPress: forgetCall }}
        />
      )}
      <Section footer={LIMITS}>
        <SwitchRow
          title="Weather by satellite"
          value={on}
          onChange={(value) => (satelliteLink.on = value)}
        />
        <SwitchRow
          title="Rehearse ashore"
          subtitle="The same limits over the internet. Nothing is dialled."
          value={rehearsing}
          onChange={(value) => (satelliteLink.rehearsing = value)}
        />
        <ChoiceRow
          title="Hotspot"
          options={HOTSPOTS}
          value={hotspot}
          onChange={(value) => (satelliteLink.hotspot = value)}
        />
      </Section>
      {children}
      {hotspot === "iridiumGo" && <UnitSection />}
    </Sheet>
  );
}
