/** Which tier each feature belongs to. It imports nothing, so that the server can ask it too. */

type Tier = "free" | "full";

export interface FeatureInfo {
  title: string;
  tier: Tier;
}

export const FEATURES = {
  weather: { title: "GRIB viewer", tier: "free" },
  weatherDownloads: { title: "Weather downloads", tier: "free" },
  baseChart: { title: "Base chart", tier: "free" },
  shapefiles: { title: "Shapefiles", tier: "free" },
  positionSources: { title: "Position sources", tier: "free" },
  boat: { title: "Boat settings", tier: "free" },
  basicInstruments: { title: "SOG, COG, position and time", tier: "free" },
  anchor: { title: "Anchor alarm", tier: "free" },
  waypoints: { title: "Waypoints", tier: "free" },
  simulation: { title: "Simulation", tier: "free" },

  routing: { title: "Weather routing", tier: "full" },
  routes: { title: "Routes", tier: "full" },
  instruments: { title: "Full instruments", tier: "full" },
  rasterCharts: { title: "Raster charts", tier: "full" },
  s57Charts: { title: "S-57 charts", tier: "full" },
  s63Charts: { title: "S-63 charts", tier: "full" },
  mbtiles: { title: "MBTiles charts", tier: "full" },
  harbourCharts: { title: "Harbour charts", tier: "full" },
  tides: { title: "Tides and currents", tier: "full" },
  satellite: { title: "Satellite link", tier: "full" },
  ais: { title: "AIS", tier: "full" },
  startLine: { title: "Start line", tier: "full" },
  greatCircle: { title: "Great-circle weather files", tier: "full" },
} as const satisfies Record<string, FeatureInfo>;

export type Feature = keyof typeof FEATURES;

/** For a name that comes from outside, as in a link. */
export function isFeature(name: unknown): name is Feature {
  return typeof name === "string" && Object.hasOwn(FEATURES, name);
}

export function tierAllows(feature: Feature, user: { fullUnlocked: boolean } | null): boolean {
  return FEATURES[feature].tier === "free" || user?.fullUnlocked === true;
}
