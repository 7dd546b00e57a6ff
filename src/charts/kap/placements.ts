import { crsFromProj } from "@/charts/crs";
import { fitAffine } from "@/charts/raster/affine";
import type { KapHeader } from "@/charts/kap/header";
import type { PixelPoint, RasterImage } from "@/charts/raster/image";
import { type GeoPoint, wrap180, wrap360 } from "@/geo/position";

export type Reference = PixelPoint & GeoPoint;

/** One way to lay the picture on the earth, in the chart's own datum. */
export type Placement = Pick<RasterImage, "toPixel" | "toPlace">;

export const PROJECTIONS = ["merc", "tmerc", "poly", "lcc", "eqc"] as const;
export type ProjectionName = (typeof PROJECTIONS)[number];

export function statedProjection(header: KapHeader): ProjectionName | undefined {
  const name = header.field("KNP", "PR") ?? "";
  if (/TRANSVERSE|^U?TM$|GAUSS/i.test(name)) return "tmerc";
  if (/^MERCATOR/i.test(name)) return "merc";
  if (/POLYCONIC/i.test(name)) return "poly";
  return /^LAMBERT(?!.*AZIM)/i.test(name) ? "lcc" : undefined;
}

/** The fits in one projection, the likeliest first. */
export function fitsIn(name: ProjectionName, header: KapHeader, refs: Reference[]): Placement[] {
  const isNorthUp = !(Math.abs(wrap180(header.number("KNP", "SK"))) > 0.01);
  const pixels = refs.map(({ x, y }) => ({ x, y }));
  const shape = name === "lcc" ? standardParallels(header, refs) : "";
  const crs = crsFromProj(`+proj=${name} +lon_0=0 +lat_0=0 +x_0=0 +y_0=0 ${shape} +datum=WGS84`);
  const stated = name === "merc" || name === "eqc" ? NaN : header.number("KNP", "PP");

  return unwrappings(refs).flatMap((lons) => {
    const middle = middleOf(lons);
    const meridians = Number.isNaN(stated) ? [middle] : [middle + wrap180(stated - middle), middle];
    return meridians.flatMap((meridian): Placement[] => {
      const plane = refs.map(({ lat }, i) => crs.forward(lat, lons[i] - meridian));
      const fit = fitAffine(plane, pixels, isNorthUp);
      if (!fit || fit.isMirrored) return [];
      const toPixel = (lat: number, lon: number) => {
        // A chart of the whole world has both -180 and 180 on it.
        const east = lon - meridian;
        const isAtEdge = Math.abs(Math.abs(east) - 180) < 1e-9;
        return fit.toPixel(crs.forward(lat, isAtEdge ? 180 * Math.sign(east) : wrap180(east)));
      };
      const toPlace = (x: number, y: number) => {
        const point = fit.toPlane(x, y);
        const { lat, lon } = crs.inverse(point.x, point.y);
        return { lat, lon: lon + meridian };
      };
      return [{ toPixel, toPlace }];
    });
  });
}

const least = (values: number[]) => values.reduce((a, b) => Math.min(a, b));
const greatest = (values: number[]) => values.reduce((a, b) => Math.max(a, b));
const middleOf = (values: number[]) => (least(values) + greatest(values)) / 2;

/** The longitudes made continuous: the short way round, or else as on a chart wider than 180°. */
function unwrappings(refs: Reference[]): number[][] {
  const lons = refs.map(({ lon }) => lon);
  const near = lons.map((lon) => lons[0] + wrap180(lon - lons[0]));
  if (greatest(near) - least(near) < 10 && greatest(lons) - least(lons) < 360) return [near];
  const west = refs.reduce((a, b) => (b.x < a.x ? b : a)).lon;
  return [near, lons, lons.map(wrap360), lons.map((lon) => west + wrap360(lon - west))];
}

function standardParallels(header: KapHeader, refs: Reference[]): string {
  const stated = [header.number("KNQ", "P2"), header.number("KNQ", "P3")];
  const isCone = stated.every((lat) => Math.abs(lat) < 90) && stated[0] + stated[1] !== 0;
  // A cone cannot touch the equator.
  const middle = middleOf(refs.map(({ lat }) => lat)) || 1;
  const [first, second] = isCone ? stated : [middle, middle];
  return `+lat_1=${first} +lat_2=${second}`;
}

/** The file's own polynomials, if it has all four. */
export function polynomialFits(header: KapHeader): Placement[] {
  const [wpx, wpy, pwx, pwy] = ["WPX", "WPY", "PWX", "PWY"].map((tag) => header.lists(tag, 4)[0]);
  if (!wpx || !wpy || !pwx || !pwy) return [];
  const phase = header.lists("CPH", 1)[0]?.[0] ?? 0;
  const phased = (lon: number) => (lon < 0 ? lon + phase : lon - phase);
  const toPixel = (lat: number, lon: number) => {
    const u = phased(wrap180(lon));
    return { x: evaluate(wpx, u, lat), y: evaluate(wpy, u, lat) };
  };
  const toPlace = (x: number, y: number) => ({
    lat: evaluate(pwy, x, y),
    lon: phased(evaluate(pwx, x, y)),
  });
  return [{ toPixel, toPlace }];
}

/** The record's first number is its order. */
function evaluate(record: number[], u: number, v: number): number {
  const terms = [1, u, v, u * u, u * v, v * v, u * u * u, u * u * v, u * v * v, v * v * v];
  return terms.reduce((sum, term, i) => sum + term * (record[i + 1] ?? 0), 0);
}
