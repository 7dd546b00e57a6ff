import { aisLayer } from "@/ais/layer";
import { anchorLayer } from "@/anchor/layer";
import { baseChartLayer } from "@/charts/base/layer";
import { harbourCoverageLayer } from "@/charts/harbour/layer";
import { libraryOutlineFeed } from "@/charts/outlineFeed";
import { outlinesLayer } from "@/charts/outlines";
import { libraryFeed } from "@/charts/quilt/feed";
import { chartsLayer } from "@/charts/quilt/layer";
import { rulerLayer } from "@/charts/ruler/layer";
import type { MapLayer } from "@/map/layer";
import { openAsset } from "@/platform/assets";
import { boatLayer } from "@/position/layer";
import { liveBoatFeed } from "@/position/onChart";
import { routesLayer } from "@/routes/layer";
import { routingBoatLayer } from "@/routing/boatLayer";
import { routingLayer } from "@/routing/layer";
import { routingFeed } from "@/routing/store";
import { startLineLayer } from "@/startline/layer";
import { tidesLayer } from "@/tides/layer";
import { activeWeatherFeed } from "@/weather/active";
import { downloadAreaLayer } from "@/weather/download/areaLayer";
import { corridorDraftLayer } from "@/weather/greatCircle/ask/layer";
import { weatherLayer } from "@/weather/layers/weatherLayer";

/** From the bottom up. */
export const CHART_LAYERS: readonly MapLayer[] = [
  baseChartLayer(() => openAsset("baseChart")),
  chartsLayer(libraryFeed),
  outlinesLayer(libraryOutlineFeed),
  weatherLayer(activeWeatherFeed),
  tidesLayer,
  routingLayer(routingFeed),
  routesLayer,
  routingBoatLayer(routingFeed),
  harbourCoverageLayer,
  downloadAreaLayer,
  corridorDraftLayer,
  rulerLayer,
  startLineLayer,
  anchorLayer,
  aisLayer,
  boatLayer(liveBoatFeed),
];
