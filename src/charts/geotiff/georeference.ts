import { InputError } from "@/bytes/errors";
import { type Crs, crsFromProj } from "@/charts/crs";
import type { Tags } from "@/charts/geotiff/directory";
import { geoKeysOf } from "@/charts/geotiff/geoKeys";
import { systemOf } from "@/charts/geotiff/system";
import { fitAffine } from "@/charts/raster/affine";
import type { RasterImage } from "@/charts/raster/image";
import { wrap180 } from "@/geo/position";

const PIXEL_IS_POINT = 2;
const WORLD_MERCATOR = "+proj=merc +datum=WGS84";
const POOR_FIT_PX = 5;

export const NO_GEOREFERENCE =
  "This TIFF is only a picture: it has no georeference, so it cannot be placed on the chart. If it came with a .tfw file, save it as a GeoTIFF.";

/** x = a + b × column + c × row, and y likewise from the other three. */
type Affine = [number, number, number, number, number, number];

interface TiePoint {
  column: number;
  row: number;
  x: number;
  y: number;
}

export interface Georeference extends Pick<RasterImage, "toPixel" | "toPlace"> {
  systemName: string;
  warnings: string[];
}

export function georeferenceOf(tags: Tags, width: number, height: number): Georeference {
  const ties: TiePoint[] = [];
  for (let at = 0; tags.tiePoints && at + 6 <= tags.tiePoints.length; at += 6) {
    const [column, row, , x, y] = tags.tiePoints.subarray(at, at + 6);
    ties.push({ column, row, x, y });
  }
  const stated = statedAffine(tags, ties);
  if (!stated && ties.length < 3) throw new InputError(NO_GEOREFERENCE);
  const keys = geoKeysOf(tags);
  const system = systemOf(keys, stated ? pointAt(stated, width / 2, height / 2) : ties[0]);
  const { crs, affine, missPx } = stated
    ? { crs: system.crs, affine: stated, missPx: 0 }
    : bestFit(ties, system.crs);
  const [, xColumn, xRow, y0, yColumn, yRow] = affine;
  if (!affine.every(Number.isFinite) || xColumn * yRow === xRow * yColumn) {
    throw new InputError("Its georeference is damaged: it gives the picture no area.");
  }

  const half = keys.rasterType === PIXEL_IS_POINT ? 0.5 : 0;
  const lap = lapOf(crs);
  const middle = pointAt(affine, width / 2, height / 2).x;
  const latitudes = [0, width].flatMap((x) => [0, height].map((y) => y0 + yColumn * x + yRow * y));
  if (crs.isGeographic && (Math.abs(middle) > 540 || latitudes.some((lat) => Math.abs(lat) > 91))) {
    throw new InputError("It claims to be in degrees, but its coordinates are not.");
  }
  const warnings = system.warning ? [system.warning] : [];
  if (missPx > POOR_FIT_PX) {
    warnings.push(`Its tie points fit poorly: it may be ${Math.round(missPx)} pixels out.`);
  }
  return {
    systemName: system.name,
    warnings,
    toPixel(lat, lon) {
      const { x, y } = crs.forward(lat, wrap180(lon));
      // A picture may run on past its projection's seam.
      const pixel = invert(affine, nearestCopy(x, middle, lap), y);
      return { x: pixel.x + half, y: pixel.y + half };
    },
    toPlace(x, y) {
      const point = pointAt(affine, x - half, y - half);
      const { lat, lon } = crs.inverse(point.x, point.y);
      return { lat, lon: wrap180(lon) };
    },
  };
}

function statedAffine(
  { pixelScale, transformation: m }: Tags,
  [tie]: TiePoint[],
): Affine | undefined {
  if (tie && pixelScale?.[0] && pixelScale[1]) {
    // Like GDAL, this takes a negative height for a slip of the sign.
    const [across, down] = [pixelScale[0], Math.abs(pixelScale[1])];
    return [tie.x - tie.column * across, across, 0, tie.y + tie.row * down, 0, -down];
  }
  return m?.length === 16 ? [m[3], m[0], m[1], m[7], m[4], m[5]] : undefined;
}

const pointAt = ([x0, xColumn, xRow, y0, yColumn, yRow]: Affine, column: number, row: number) => ({
  x: x0 + xColumn * column + xRow * row,
  y: y0 + yColumn * column + yRow * row,
});

function invert([x0, xColumn, xRow, y0, yColumn, yRow]: Affine, x: number, y: number) {
  const area = xColumn * yRow - xRow * yColumn;
  return {
    x: ((x - x0) * yRow - (y - y0) * xRow) / area,
    y: ((y - y0) * xColumn - (x - x0) * yColumn) / area,
  };
}

/** How far x runs once round the earth on a cylindrical projection, and 0 on any other. */
function lapOf(crs: Crs): number {
  if (crs.isGeographic) return 360;
  const lap = 2 * Math.abs(crs.forward(0, 10).x - crs.forward(0, -170).x);
  const [west, east] = [crs.forward(45, 10), crs.forward(45, 100)];
  const bends = [west.x - crs.forward(0, 10).x, east.x - crs.forward(0, 100).x, west.y - east.y];
  return Number.isFinite(lap) && bends.every((bend) => Math.abs(bend) < lap * 1e-4) ? lap : 0;
}

/** Points in degrees do not say what the scan's projection is, and most charts are Mercator. */
function bestFit(ties: TiePoint[], crs: Crs) {
  const plain = fit(ties, crs);
  if (!crs.isGeographic) return plain;
  const mercator = crsFromProj(WORLD_MERCATOR);
  const projected = ties.map((tie) => {
    const { lat, lon } = crs.inverse(tie.x, tie.y);
    return { ...tie, ...mercator.forward(lat, wrap180(lon)) };
  });
  const onMercator = fit(projected, mercator);
  // Corners alone fit both. Without a point to prove otherwise, the file is taken at its word.
  return onMercator.missPx < plain.missPx - 0.5 ? onMercator : plain;
}

/** The short way round the earth, unless that mirrors or bends a picture over 180° wide. */
function fit(ties: TiePoint[], crs: Crs) {
  const lap = lapOf(crs);
  const leftmost = ties.reduce((a, b) => (b.column < a.column ? b : a));
  const [short, wide] = [ties[0].x, leftmost.x + 0.49 * lap].map((x) => fitNear(ties, x, lap));
  if (!short) throw new InputError("Its tie points lie on one line, so it cannot be placed.");
  const faultOf = ({ missPx, isMirrored }: typeof short) => missPx + Number(isMirrored);
  return { crs, ...(wide && faultOf(wide) < faultOf(short) - 0.5 ? wide : short) };
}

function fitNear(ties: TiePoint[], nearX: number, lap: number) {
  const plane = ties.map(({ x, y }) => ({ x: nearestCopy(x, nearX, lap), y }));
  const pixels = ties.map(({ column, row }) => ({ x: column, y: row }));
  const fitted = fitAffine(plane, pixels, false);
  if (!fitted) return undefined;
  const [origin, right, below] = [fitted.toPlane(0, 0), fitted.toPlane(1, 0), fitted.toPlane(0, 1)];
  const along = (key: "x" | "y") =>
    [origin[key], right[key] - origin[key], below[key] - origin[key]] as const;
  const affine: Affine = [...along("x"), ...along("y")];
  const missPx = plane
    .map(fitted.toPixel)
    .reduce(
      (worst, { x, y }, i) => Math.max(worst, Math.hypot(x - pixels[i].x, y - pixels[i].y)),
      0,
    );
  return { affine, missPx, isMirrored: fitted.isMirrored };
}

const nearestCopy = (x: number, near: number, lap: number) =>
  lap ? x - lap * Math.round((x - near) / lap) : x;
