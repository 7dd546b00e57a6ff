import type { ChartInfo } from "@/charts/chart";
import { rankCharts, stackOf } from "@/charts/quilt/order";
import { overlaysAtZoom, overlaysInTile } from "@/charts/quilt/overlays";
import type { Scene } from "@/map/layer";
import { tilesInView, wrapTile } from "@/map/tiles";

/** The charts that may show at one zoom, each list top first. */
export interface Lineup {
  ranked: ChartInfo[];
  overlays: ChartInfo[];
}

export function lineupOf(charts: readonly ChartInfo[], zoom: number): Lineup {
  return { ranked: rankCharts(charts, zoom), overlays: overlaysAtZoom(charts, zoom) };
}

/** The quilt's charts come first, so that an overlay's labels give way to theirs. */
export function chartsInView(
  { ranked, overlays }: Lineup,
  { projection }: Pick<Scene, "projection">,
  margins: boolean,
): ChartInfo[] {
  const seen = new Set(
    tilesInView(projection)
      .map(wrapTile)
      .flatMap((tile) => [
        ...stackOf(ranked, tile, margins).map(({ chart }) => chart),
        ...overlaysInTile(overlays, tile),
      ]),
  );
  return [...ranked, ...overlays].filter((chart) => seen.has(chart));
}
