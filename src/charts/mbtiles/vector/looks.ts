import type { Look } from "@/charts/s52/areas";

const LAND = /^(land|earth|landmass|land_polygons|countries|islands?)$/i;
/** Schemas with these layers store the water and leave the land as their background. */
const OVER_LAND = /^(water|landcover|transportation|streets)$/i;

/** From this priority up, a look is painted above the nautical layers. */
export const ABOVE_CHART = 4;

/** Water of unknown depth takes the shallowest shade: it must not pass for safe, or for drying. */
const RULES: [layers: RegExp, area: Look, line: Look["line"]][] = [
  [LAND, { priority: 1, fill: "LANDA" }, "coast"],
  [/^(land_?use|land_?cover|parks?|sites|aeroway)$/i, { priority: 1.5, tint: "URBAN" }, "relief"],
  [/^(DEPARE|DRGARE)$/, { priority: 2, fill: "DEPVS" }, "contour"],
  [
    /^(water(ways?|_polygons|_lines)?|oceans?|sea|lakes?|rivers?|canals?)$/i,
    { priority: 2, fill: "DEPVS", line: "bank" },
    "stream",
  ],
  [/^coast(lines?)?$/i, { priority: 3, line: "coast" }, "coast"],
  [/^(roads?|streets|transportation(_name)?|transit)$/i, { priority: 3, fill: "ROADS" }, "road"],
  [/^buildings?$/i, { priority: 3, fill: "CHBRN" }, "building"],
  [/^(boundary|boundaries|admin)$/i, { priority: 3, line: "faintLimit" }, "faintLimit"],
];

const PLAIN: Look = { priority: ABOVE_CHART, line: "outline" };

/** How a line or an area of a layer that is no S-57 class is painted. */
export function generalLook(layer: string, isArea: boolean): Look {
  const rule = RULES.find(([layers]) => layers.test(layer));
  if (!rule) return PLAIN;
  const [, area, line] = rule;
  return isArea ? area : { priority: area.priority, line };
}

export function liesOnLand(layers: string[]): boolean {
  const has = (names: RegExp) => layers.some((layer) => names.test(layer));
  return has(/^oceans?$/i) || (has(OVER_LAND) && !has(LAND));
}
