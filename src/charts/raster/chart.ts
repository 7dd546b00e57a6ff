import type { ChartInfo, Finding, OpenChart } from "@/charts/chart";
import type { RasterImage } from "@/charts/raster/image";
import { sheetOf } from "@/charts/raster/outline";
import { bytesOf } from "@/charts/raster/reduce";
import { facetsOf, matrixOf } from "@/charts/raster/warp";
import { windowReader } from "@/charts/raster/windows";
import { repaintCharts } from "@/charts/repaint";
import type { GeoPoint } from "@/geo/position";
import type { Job } from "@/jobs/job";
import { TILE_POINTS } from "@/map/camera";
import type { Graphics } from "@/map/graphics";
import { INTERSECT, LINEAR_FILTER, NO_MIPMAPS } from "@/map/skiaEnums";
import type { ThemeName } from "@/ui/themeName";

/** What is left of red, green and blue on a chart that has no colours for the theme. */
const DIMMING: Record<ThemeName, readonly number[]> = {
  day: [1, 1, 1],
  dusk: [0.46, 0.44, 0.4],
  night: [0.28, 0.19, 0.07],
};

export function rasterChart(image: RasterImage, info: ChartInfo): OpenChart {
  const sheet = sheetOf(image).bbox;
  const readWindow = windowReader(image, info.id, repaintCharts);
  return {
    bytes: image.bytes ?? 1024 * 1024,
    *paint(canvas, tile, { style: { theme } }, graphics) {
      const facets = facetsOf(image, sheet, tile);
      const hasColours = image.themes?.includes(theme);
      const part = facets.length > 0 && (yield* readWindow(facets, hasColours ? theme : "day"));
      if (!part) return;
      const { picture } = part;
      const drawn = graphics.imageOf(bytesOf(picture), picture.width, picture.height);
      const paint = dimmed(graphics, hasColours ? "day" : theme);
      try {
        for (const facet of facets) {
          canvas.save();
          canvas.scale(TILE_POINTS / tile.pixels, TILE_POINTS / tile.pixels);
          canvas.clipRect(facet, INTERSECT, false);
          canvas.concat(matrixOf(facet, part));
          canvas.scale(part.stepX, part.stepY);
          canvas.drawImageOptions(drawn, 0, 0, LINEAR_FILTER, NO_MIPMAPS, paint);
          canvas.restore();
          yield;
        }
      } finally {
        drawn.dispose();
      }
    },
    pick: ({ at }) => pickPixel(image, info, at),
  };
}

export function dimmed(graphics: Graphics, theme: ThemeName) {
  return graphics.paint(`raster ${theme}`, "black", (paint) => {
    paint.setAntiAlias(false);
    if (theme === "day") return;
    const matrix = [...DIMMING[theme], 1].flatMap((share, row) =>
      [0, 1, 2, 3, 4].map((column) => (column === row ? share : 0)),
    );
    paint.setColorFilter(graphics.skia.ColorFilter.MakeMatrix(matrix));
  });
}

function* pickPixel(image: RasterImage, info: ChartInfo, at: GeoPoint): Job<Finding[]> {
  const exact = image.toPixel(at.lat, at.lon);
  const [x, y] = [Math.floor(exact.x), Math.floor(exact.y)];
  if (!(x >= 0 && y >= 0 && x < image.width && y < image.height)) return [];
  const [red, green, blue, alpha] = yield* image.readWindow(x, y, 1, 1, "day");
  return [
    {
      summary: info.title ?? info.name,
      importance: 0,
      role: "place",
      class: "raster",
      attributes: { pixel: { x, y }, rgb: alpha ? [red, green, blue] : null },
      details: [...image.facts],
      attachments: [],
    },
  ];
}
