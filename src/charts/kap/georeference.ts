import { InputError } from "@/bytes/errors";
import { shiftAt, shiftWarning, unshiftedWarning } from "@/charts/datum";
import { datumNamed } from "@/charts/epsg";
import type { KapHeader } from "@/charts/kap/header";
import {
  fitsIn,
  type Placement,
  polynomialFits,
  PROJECTIONS,
  type Reference,
  statedProjection,
} from "@/charts/kap/placements";
import type { RasterImage } from "@/charts/raster/image";
import { type GeoPoint, wrap180 } from "@/geo/position";

/** Half a millimetre of paper at the usual 254 dots an inch. */
const POOR_FIT_PIXELS = 5;
const GOOD_FIT_PIXELS = 2;
/** With fewer, a wrong point cannot be told from a right one. */
const MIN_TO_OUTVOTE = 6;
/** Datums that lie within a few metres of WGS 84. */
const LIKE_WGS84 =
  /^(WGS(19)?84|WGE|NAD(19)?83|ETRS(19)?89|EUREF|GDA(94|2020)|NZGD2000|SIRGAS|RGF93|ITRF|WORLDGEODETICSYSTEM(19)?84|NORTHAMERICAN(DATUM)?(OF)?1983)/;

export interface Georeference extends Pick<RasterImage, "toPixel" | "toPlace" | "border"> {
  /** How far the worst reference point lies from where the fit puts it. */
  residualPx: number;
  isShifted: boolean;
  warnings: string[];
}

interface Judged {
  placement: Placement;
  residualPx: number;
  worst: Reference;
}

export function georeference(header: KapHeader): Georeference {
  const warnings: string[] = [];
  const refs = referencesOf(header);
  const { placement, residualPx } = place(header, refs, warnings);
  if (residualPx > POOR_FIT_PIXELS) {
    warnings.push(
      `Its reference points disagree by up to ${Math.round(residualPx)} pixels, so positions on it may be that far out.`,
    );
  }

  const mean = (key: "x" | "y") => refs.reduce((sum, ref) => sum + ref[key], 0) / refs.length;
  const { north, east } = shiftOf(header, placement.toPlace(mean("x"), mean("y")), warnings);
  const border = header
    .lists("PLY", 3)
    .filter(([, lat, lon]) => isPlace(lat, lon))
    .map(([, lat, lon]) => ({ lat: lat + north, lon: lon + east }));
  return {
    toPixel: (lat, lon) => placement.toPixel(lat - north, lon - east),
    toPlace(x, y) {
      const { lat, lon } = placement.toPlace(x, y);
      return { lat: lat + north, lon: wrap180(lon + east) };
    },
    border: new Set(border.map(({ lat, lon }) => `${lat},${lon}`)).size >= 3 ? border : null,
    residualPx,
    isShifted: north !== 0 || east !== 0,
    warnings,
  };
}

/** Degrees to add to the chart's own: its DTM record, or else its datum's shift at a point on it. */
function shiftOf(header: KapHeader, at: GeoPoint, warnings: string[]) {
  const [north, east] = (header.lists("DTM", 2)[0] ?? [0, 0]).map((seconds) => seconds / 3600);
  const name = header.field("KNP", "GD") ?? "";
  if (north || east || LIKE_WGS84.test(name.toUpperCase().replace(/[^A-Z\d]/g, ""))) {
    return { north, east };
  }
  const datum = datumNamed(name);
  const shift = datum && shiftAt(datum, at);
  if (shift) {
    warnings.push(shiftWarning(datum, shift));
    const moved = shift.crs.inverse(at.lon, at.lat);
    return { north: moved.lat - at.lat, east: wrap180(moved.lon - at.lon) };
  }
  if (datum?.shifts.length !== 0) {
    const cause = name
      ? `Its datum, ${name}, comes with no shift to WGS 84`
      : "Its datum is unknown";
    warnings.push(unshiftedWarning(cause));
  }
  return { north, east };
}

const isPlace = (lat: number, lon: number) => Math.abs(lat) <= 90 && Math.abs(lon) <= 360;

function referencesOf(header: KapHeader): Reference[] {
  // A repeated point would count twice in the fit.
  const byPixel = new Map<string, Reference>();
  for (const [, x, y, lat, lon] of header.lists("REF", 5)) {
    if (isPlace(lat, lon)) byPixel.set([x, y, lat, lon].join(), { x, y, lat, lon });
  }
  const refs = [...byPixel.values()];
  if (refs.length < 2) {
    throw new InputError("The chart has too few reference points to be placed on the earth.");
  }
  return refs;
}

function place(header: KapHeader, refs: Reference[], warnings: string[]): Judged {
  const projection = statedProjection(header);
  const fitTo = (points: Reference[]) =>
    bestOf(
      projection
        ? fitsIn(projection, header, points)
        : [...polynomialFits(header), ...PROJECTIONS.flatMap((it) => fitsIn(it, header, points))],
      points,
    );
  const fit = fitTo(refs);
  if (!fit) {
    throw new InputError(
      "The chart cannot be placed: its reference points lie in one line or contradict each other.",
    );
  }
  if (!projection) {
    const name = header.field("KNP", "PR");
    const cause = name
      ? `Its projection, ${name}, is not one that Fairlead knows`
      : "It names no projection";
    warnings.push(`${cause}, so it may be out of place between its reference points.`);
  }
  if (fit.residualPx > POOR_FIT_PIXELS && refs.length >= MIN_TO_OUTVOTE) {
    const without = fitTo(refs.filter((ref) => ref !== fit.worst));
    if (without && without.residualPx <= GOOD_FIT_PIXELS) {
      warnings.push("One of its reference points contradicts the others, and was left out.");
      return without;
    }
  }
  return fit;
}

/** The first that fits well, or else the first that none after it clearly betters. */
function bestOf(placements: Placement[], refs: Reference[]): Judged | undefined {
  let best: Judged | undefined;
  for (const placement of placements) {
    const misses = refs.map((ref) => missOf(placement, ref));
    const residualPx = misses.reduce((a, b) => Math.max(a, b));
    if (residualPx < (best?.residualPx ?? Infinity) / 2) {
      best = { placement, residualPx, worst: refs[misses.indexOf(residualPx)] };
    }
    if (residualPx <= GOOD_FIT_PIXELS) break;
  }
  return best;
}

/** The way back is tried too, since the polynomials for it are separate and can be wrong. */
function missOf({ toPixel, toPlace }: Placement, { x, y, lat, lon }: Reference): number {
  const there = toPixel(lat, lon);
  const back = toPlace(there.x, there.y);
  const again = toPixel(back.lat, lon + wrap180(back.lon - lon));
  return Math.max(Math.hypot(there.x - x, there.y - y), Math.hypot(again.x - x, again.y - y));
}
