import { InputError } from "@/bytes/errors";
import { crsFromProj } from "@/charts/crs";
import { onDatum, type Placed, unshiftedWarning } from "@/charts/datum";
import { datumNamed, epsgSystem } from "@/charts/epsg";

const DATUM_NAME = /\bDATUM\s*\[\s*"([^"]*)"/i;
/** Datums on these ellipsoids are within a few metres of WGS 84, unless EPSG says otherwise. */
const MODERN = /(DATUM|SPHEROID)\s*\[\s*"[^"]*(WGS.?(19)?84|GRS.?(19)?80)/i;
const GRADS = /UNIT\s*\[\s*"(grad|gon)/i;
/** Esri's dialect has no axes, so two Austrian cadastral grids are known by name. */
const SOUTH_UP =
  /South.Orient|"Scale_Factor"\s*,\s*-|AXIS\s*\[[^\]]*,\s*WEST|Gusterberg|St\W?.Stephen/i;
/** Some programs write this where they know no shift. */
const NO_SHIFT = /,\s*TOWGS84\s*\[[\s0.,-]*\]/i;
/** Programs disagree by kilometres on the sphere that these are drawn on. */
const WORLD_MAPS = /PROJECTION\s*\[\s*"(Miller|Van.?der.?Grinten|Orthographic)/i;
const VERSION_2 = /^\s*[A-Z]+CRS\s*\[/i;
const OWN_CODE = /\bID\s*\[\s*"EPSG"\s*,\s*(\d+)\s*\]\s*\]\s*$/i;

const refusal = (what: string) =>
  new InputError(
    `Its coordinates are ${what}, which Fairlead does not read. Convert it to WGS 84.`,
  );

/** Takes OGC's and Esri's dialects, and a point of the file, which chooses among shifts. */
export function placeByWkt(written: string, middle: { x: number; y: number }): Placed {
  if (VERSION_2.test(written)) {
    // proj4 misplaces some of these by hundreds of kilometres, so only the code is trusted.
    const listed = epsgSystem(Number(OWN_CODE.exec(written)?.[1]));
    if (!listed) throw refusal("described in WKT 2 without a known EPSG code");
    const { projection, datum } = listed;
    return onDatum(crsFromProj(`${projection} ${datum.ellipsoid}`), datum, middle);
  }
  if (SOUTH_UP.test(written)) throw refusal("on a south-up grid");
  if (WORLD_MAPS.test(written)) throw refusal(`in the ${WORLD_MAPS.exec(written)?.[1]} projection`);
  const text = written
    .trim()
    .replace(NO_SHIFT, "")
    .replace(/"Mercator_2SP"/i, '"Mercator"')
    // proj4 has the right formulas under this name only, and tells the pole by the parallel.
    .replace(/"Stereographic_North_Pole"/i, '"Stereographic_South_Pole"')
    .replace(/"Longitude_Of_Origin"/i, '"Central_Meridian"');
  const name = DATUM_NAME.exec(text)?.[1];
  const stated = crsFromProj(text);
  if (stated.isGeographic && GRADS.test(text)) throw refusal("in grads");
  if (!name || /TOWGS84/i.test(text)) return { crs: stated, warning: null };
  const datum = datumNamed(name);
  if (datum?.shifts.length) {
    // Under its own name or code, proj4 would shift it too.
    const bare = text
      .replace(DATUM_NAME, 'DATUM["Local"')
      .replace(/,\s*AUTHORITY\s*\[[^\]]*\]/gi, "");
    return onDatum(crsFromProj(bare), datum, middle);
  }
  const warning = unshiftedWarning(`Its datum, ${name.slice(0, 40)}, is unknown`);
  return { crs: stated, warning: datum || MODERN.test(text) ? null : warning };
}
