import { useGlobalSearchParams } from "expo-router";
import { useEffect, useState } from "react";

import { targetLink } from "@/ais/components/links";
import { targetAt } from "@/ais/layer";
import { AnchorPin } from "@/anchor/components/AnchorPin";
import { RulerPins } from "@/charts/ruler/components/RulerPins";
import { fromLinkParam, toLinkParam } from "@/geo/link";
import type { GeoPoint } from "@/geo/position";
import { ChartControls } from "@/home/components/ChartControls";
import { openSheet } from "@/home/components/openSheet";
import { CHART_LAYERS } from "@/home/layers";
import { cameraAt } from "@/map/camera";
import { MapView } from "@/map/components/MapView";
import { PlaceMark } from "@/map/components/PlaceMark";
import type { Graphics } from "@/map/graphics";
import { loadGraphics } from "@/map/hooks/loadGraphics";
import { offerTap } from "@/map/selection";
import { currentProjection, moveCamera } from "@/map/store";
import { linkAt } from "@/routes/components/links";
import { RoutePins } from "@/routes/components/RoutePins";
import { RoutingPins } from "@/routing/components/RoutingPins";
import { LinePins } from "@/startline/components/LinePins";
import { stationLinkAt } from "@/tides/components/links";
import { Guarded } from "@/ui/Guarded";
import { AreaPins } from "@/weather/download/components/AreaPins";
import { CorridorPins } from "@/weather/greatCircle/ask/components/CorridorPins";

/** A sheet about a place takes the stack's place, so that taps do not pile up behind Back. */
function openAbout(pathname: "/place" | "/create", at: GeoPoint): void {
  openSheet({ pathname, params: { at: toLinkParam(at) } });
}

function tap(at: GeoPoint): void {
  if (offerTap(at)) return;
  const target = targetAt(at, currentProjection());
  if (target) return openSheet(targetLink(target.mmsi));
  const link = linkAt(at) ?? stationLinkAt(at);
  if (link) openSheet(link);
  else openAbout("/place", at);
}

const longPress = (at: GeoPoint) => openAbout("/create", at);

/** A link with `at` and `zoom` sets the view. It stands alone, since every navigation renders it. */
function LinkedView() {
  const { at, zoom } = useGlobalSearchParams();
  useEffect(() => {
    const centre = fromLinkParam(at);
    if (centre && Number(zoom) > 0) moveCamera(cameraAt(centre, Number(zoom)), false);
  }, [at, zoom]);
  return null;
}

export function ChartScreen() {
  return (
    <>
      <Guarded name="The chart">
        <Chart />
      </Guarded>
      <ChartControls />
      <LinkedView />
    </>
  );
}

function Chart() {
  const [graphics, setGraphics] = useState<Graphics | Error>();
  useEffect(() => void loadGraphics().then(setGraphics, setGraphics), []);
  if (graphics instanceof Error) throw graphics;
  if (!graphics) return null;
  return (
    <MapView graphics={graphics} layers={CHART_LAYERS} onTap={tap} onLongPress={longPress}>
      <Guarded name="A pin">
        <RoutingPins />
        <RoutePins />
        <AreaPins />
        <CorridorPins />
        <LinePins />
        <AnchorPin />
        <RulerPins />
        <PlaceMark />
      </Guarded>
    </MapView>
  );
}
