import { useSnapshot } from "valtio";

import { AnchorNotices } from "@/anchor/components/AnchorNotices";
import { ImportBanner } from "@/files/components/ImportBanner";
import { openSheet } from "@/home/components/openSheet";
import { useProjection } from "@/map/hooks/useProjection";
import { mapView } from "@/map/store";
import { NoPositionNotice } from "@/position/components/NoPositionNotice";
import { Notice } from "@/ui/Notice";
import { WeatherNotices } from "@/weather/components/WeatherNotices";

/** Closer than this, a sailor might take the base map for a chart. */
const BASE_MAP_SCALE_LIMIT = 250_000;

export function ChartNotices() {
  const { failures } = useSnapshot(mapView);
  const { scaleDenominator } = useProjection();
  return (
    <>
      <AnchorNotices />
      <NoPositionNotice onPress={() => openSheet("/position")} />
      {Object.entries(failures).map(([layer, cause]) => (
        <Notice key={layer} tone="danger" text={`${layer} could not be drawn: ${cause}`} />
      ))}
      {scaleDenominator < BASE_MAP_SCALE_LIMIT && (
        <Notice tone="warning" text="Base map: no depths or rocks" />
      )}
      <WeatherNotices />
      <ImportBanner />
    </>
  );
}
