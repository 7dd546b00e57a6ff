import { blockStoreOf } from "@/charts/raster/blockStore";
import type { RasterImage, RasterLevel } from "@/charts/raster/image";
import { FIRST_LEVEL, Overviews } from "@/charts/raster/overviews";
import { averaged, type Picture } from "@/charts/raster/reduce";
import { type Facet, reachOf, shrinkOf } from "@/charts/raster/warp";
import type { Job } from "@/jobs/job";
import type { ThemeName } from "@/ui/themeName";

/** Up to this many pixels of the file are averaged on the spot. */
const AT_ONCE_PIXELS = 2_000_000;

/** A reduced part of the picture. `x`, `y` and the steps are in pixels of the full one. */
export interface RasterWindow {
  picture: Picture;
  x: number;
  y: number;
  stepX: number;
  stepY: number;
}

/** Reads what a tile's facets show, with fewer than two pixels to each of the tile's. */
export function windowReader(image: RasterImage, chartId: string, whenBetter: () => void) {
  const built = new Map<ThemeName, Overviews>();
  const overviewsOf = (theme: ThemeName) => {
    const store = blockStoreOf(chartId);
    if (store && !built.has(theme)) built.set(theme, new Overviews(image, theme, chartId, store));
    return built.get(theme);
  };

  return function* (facets: readonly Facet[], theme: ThemeName): Job<RasterWindow | null> {
    const [shrink, reach] = [shrinkOf(facets), reachOf(facets)];

    const plan = (source: RasterLevel) => {
      const wanted = Math.min((shrink * source.width) / image.width, source.width + source.height);
      const halvings = Math.max(0, Math.floor(Math.log2(wanted)));
      const step = 2 ** halvings;
      const stepX = (step * image.width) / source.width;
      const stepY = (step * image.height) / source.height;
      // A pixel to spare on each side, so that smoothing leaves no seam between tiles.
      const x = Math.max(0, Math.floor(reach.left / stepX) - 1);
      const y = Math.max(0, Math.floor(reach.top / stepY) - 1);
      const width = Math.ceil(Math.min(source.width / step, reach.right / stepX + 1)) - x;
      const height = Math.ceil(Math.min(source.height / step, reach.bottom / stepY + 1)) - y;
      const pixels = Math.min(width * step, source.width) * Math.min(height * step, source.height);
      const isQuick = halvings < FIRST_LEVEL || pixels <= AT_ONCE_PIXELS;
      return { source, halvings, stepX, stepY, box: { x, y, width, height }, isQuick };
    };

    const fineEnough = (image.overviews ?? []).filter(({ width }) => image.width / width <= shrink);
    const own = plan(fineEnough.reduce<RasterLevel>((a, b) => (b.width < a.width ? b : a), image));
    const overviews = own.isQuick ? undefined : overviewsOf(theme);
    const { source, halvings, stepX, stepY, box, isQuick } = overviews ? plan(image) : own;
    if (!(box.width > 0 && box.height > 0)) return null;
    const picture =
      overviews && !isQuick
        ? yield* overviews.read(halvings, box, whenBetter)
        : yield* averaged(source, halvings, box, theme);
    return { picture, x: box.x * stepX, y: box.y * stepY, stepX, stepY };
  };
}
