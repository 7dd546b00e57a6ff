import type { Href } from "expo-router";

import type { GeoPoint } from "@/geo/position";
import { currentProjection } from "@/map/store";
import { stationUnder } from "@/tides/layer";

export const stationLink = (id: string): Href => ({ pathname: "/tides/station", params: { id } });

/** The sheet of the station under a tap on the chart. */
export function stationLinkAt(at: GeoPoint): Href | undefined {
  const station = stationUnder(at, currentProjection());
  return station && stationLink(station.id);
}
