import { baseChartLayer } from "@/charts/base/layer";
import { type Outlined, outlinesLayer } from "@/charts/outlines";
import type { Bbox } from "@/geo/bbox";
import type { Job } from "@/jobs/job";
import { cameraFitting, Projection } from "@/map/camera";
import type { Scene } from "@/map/layer";
import { snapshot } from "@/map/snapshot";
import { openAsset } from "@/platform/assets";

export const LOCATOR_POINTS = 84;
/** Closer than this, a harbour's map would show no coast that anyone knows. */
const CLOSEST_ZOOM = 7;
const SHRINK_LEVELS = 2;

const land = baseChartLayer(() => openAsset("baseChart"), { isBare: true });

/** A small map of where some charts lie, as a data URI. */
export function* locatorPicture(
  box: Bbox,
  charts: readonly Outlined[],
  look: Pick<Scene, "graphics" | "theme">,
): Job<string> {
  // Fitted large and then shrunk, since a set that spans an ocean needs less than the chart's least zoom.
  const side = LOCATOR_POINTS * 0.7 * 2 ** SHRINK_LEVELS;
  const fitted = cameraFitting(box, { width: side, height: side });
  const projection = new Projection(
    { ...fitted, zoom: Math.min(fitted.zoom - SHRINK_LEVELS, CLOSEST_ZOOM) },
    { width: LOCATOR_POINTS, height: LOCATOR_POINTS },
  );
  const layers = [land, outlinesLayer({ charts: () => charts }, 2)];
  const image = yield* snapshot(layers, { ...look, projection, pixelRatio: 2, timeMs: 0 });
  const png = image.encodeToBase64();
  image.dispose();
  return `data:image/png;base64,${png}`;
}
