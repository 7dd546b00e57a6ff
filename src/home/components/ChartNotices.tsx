import { useSnapshot } from "valtio";

import { AisNotices } from "@/ais/components/AisNotices";
import { AnchorNotices } from "@/anchor/components/AnchorNotices";
import { QuiltNotices } from "@/charts/components/QuiltNotices";
import { SafetyDepthNotice } from "@/charts/components/SafetyDepthNotice";
import { ProtectionNotices } from "@/charts/s63/components/ProtectionNotices";
import { DamageNotice } from "@/files/components/DamageSheet";
import { ChartImportBanner } from "@/files/components/ImportBanner";
import { openSheet } from "@/home/components/openSheet";
import { mapView } from "@/map/store";
import { NoPositionNotice } from "@/position/components/NoPositionNotice";
import { StorageNotice } from "@/settings/components/StorageBanner";
import { SimulationNotice } from "@/simulation/components/SimulationNotice";
import { TimerNotice } from "@/startline/components/TimerNotice";
import { PastTidesNotice } from "@/tides/components/PastTidesNotice";
import { SatelliteNotice } from "@/transfers/satellite/components/SatelliteNotice";
import { Guarded, GuardedFaults } from "@/ui/Guarded";
import { Notice } from "@/ui/Notice";
import { WeatherNotices } from "@/weather/components/WeatherNotices";

export function ChartNotices() {
  const { failures } = useSnapshot(mapView);
  return (
    <Guarded name="A notice">
      <SimulationNotice onPress={() => openSheet("/simulation")} />
      <AnchorNotices />
      <AisNotices onOpen={openSheet} />
      <TimerNotice onPress={() => openSheet("/startline")} />
      <NoPositionNotice onPress={() => openSheet("/position")} />
      {Object.entries(failures).map(([layer, cause]) => (
        <Notice key={layer} tone="danger" text={`${layer} could not be drawn: ${cause}`} />
      ))}
      <GuardedFaults />
      <StorageNotice onPress={() => openSheet("/settings")} />
      <DamageNotice onPress={() => openSheet("/damage")} />
      <QuiltNotices onOpen={() => openSheet("/charts/here")} />
      <ProtectionNotices onOpen={openSheet} />
      <SafetyDepthNotice onAsk={() => openSheet("/charts/safety")} />
      <SatelliteNotice onPress={() => openSheet("/satellite")} />
      <WeatherNotices />
      <PastTidesNotice />
      <ChartImportBanner />
    </Guarded>
  );
}
