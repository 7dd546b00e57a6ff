import type { ChartInfo } from "@/charts/chart";
import { type Bbox, bboxesMeet, bboxWidthDeg } from "@/geo/bbox";
import { worldY } from "@/geo/mercator";
import type { GeoPoint } from "@/geo/position";
import type { Projection, ScreenPoint } from "@/map/camera";
import type { MapLayer } from "@/map/layer";
import { drawScreenLines, trackOnScreen } from "@/map/polyline";
import type { ThemeName } from "@/ui/themeName";

/** Green, which no chart uses for a limit, and which the night theme trades for amber. */
export const OUTLINE_INKS: Record<ThemeName, string> = {
  day: "#1B7F4B",
  dusk: "#5DB584",
  night: "#9A6200",
};
/** A smaller chart is drawn as a box of this size, so that it can be found from afar. */
const LEAST_POINTS = 6;
/** Up to this size a box says as much as the coverage, at a fraction of the points. */
const BOXED_POINTS = 40;

export type Outlined = Pick<ChartInfo, "bbox" | "coverage">;

export interface OutlineFeed {
  charts(): readonly Outlined[];
  watch?: MapLayer["watch"];
}

/** The edges of the charts that the sailor has. */
export function outlinesLayer(feed: OutlineFeed, widthPoints = 1.25): MapLayer {
  return {
    title: "Chart outlines",
    watch: feed.watch,
    draw(canvas, scene) {
      const { projection, graphics, theme } = scene;
      const view = projection.bbox;
      const lines = feed
        .charts()
        .flatMap(({ bbox, coverage }) =>
          bbox && bboxesMeet(bbox, view) ? edgesOf(projection, bbox, coverage) : [],
        );
      drawScreenLines(canvas, scene, lines, graphics.stroke(OUTLINE_INKS[theme], widthPoints));
    },
  };
}

export function edgesOf(projection: Projection, box: Bbox, coverage: number[][]): ScreenPoint[][] {
  const [top, bottom] = [worldY(box[2]), worldY(box[0])];
  const width = bboxWidthDeg(box) / 360;
  if (
    coverage.length > 0 &&
    Math.max(width, bottom - top) * projection.worldPoints > BOXED_POINTS
  ) {
    return coverage.map((ring) => trackOnScreen(projection, closed(ring)));
  }
  const least = LEAST_POINTS / projection.worldPoints;
  const [halfX, halfY] = [Math.max(width, least) / 2, Math.max(bottom - top, least) / 2];
  const [x, y] = [projection.nearestX(box[1] + width * 180), (top + bottom) / 2];
  const corner = (east: number, south: number) =>
    projection.worldToScreen(x + east * halfX, y + south * halfY);
  return [[corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1), corner(-1, -1)]];
}

function closed(ring: number[]): GeoPoint[] {
  const points: GeoPoint[] = [];
  for (let i = 0; i < ring.length; i += 2) points.push({ lon: ring[i], lat: ring[i + 1] });
  return [...points, ...points.slice(0, 1)];
}
