import { type Crs, crsFromWkt } from "@/charts/crs";

const DATUM = /DATUM\s*\[\s*"([^"]*)"(\s*,\s*SPHEROID\s*\[(?:[^[\]]|\[[^\]]*\])*\])/i;
const NAD27 = /North.American.(Datum.)?1927|NAD.?27/i;
/** The mean for the contiguous United States, in place of shift grids. */
const NAD27_SHIFT = "TOWGS84[-8,160,176,0,0,0,0]";
/** Datums on these ellipsoids are within a few metres of WGS 84. */
const MODERN = /WGS.?(19)?84|GRS.?(19)?80/i;

export function readPrj(text: string): { crs: Crs; warning: string | null } {
  const [, name = "", spheroid = ""] = DATUM.exec(text) ?? [];
  if (!name || MODERN.test(name + spheroid) || /TOWGS84/i.test(text)) {
    return { crs: crsFromWkt(text), warning: null };
  }
  // Under its own name, proj4 would look for the grids and shift nothing.
  const wkt = NAD27.test(name) ? text.replace(DATUM, `DATUM["Local"$2,${NAD27_SHIFT}`) : text;
  const warning = `Its datum, ${name.slice(0, 40)}, is an old one with no exact shift to WGS 84, so positions may be some hundred metres out.`;
  return { crs: crsFromWkt(wkt), warning };
}
