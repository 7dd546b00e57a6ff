import type { ColourToken } from "@/charts/s52/palette";
import type { Cell, EdgeUse, Feature } from "@/charts/s57/cell";

const SHALLOW_M = 2;
const LEAST_DEEP_M = 10;
const FOOT_M = 0.3048;
const DEPTH_CLASSES = new Set(["DEPARE", "DRGARE", "depare"]);
const [SAFE, UNSAFE] = [1, 2];

export function isDepthArea(feature: Feature): boolean {
  return feature.geometry.kind === "area" && DEPTH_CLASSES.has(feature.class);
}

/** An area of unknown depth counts as drying. */
export function leastDepthM({ attributes }: Pick<Feature, "attributes">): number {
  const depth = parseFloat(attributes.DRVAL1);
  return Number.isNaN(depth) ? -1 : depth;
}

/** The contour that stands for a safety depth: the next deeper one that the cell has. */
export function safetyContourM(cell: Cell, safetyDepthM: number): number {
  return safetyOf(cell, safetyDepthM).contourM;
}

export function depthShade(feature: Pick<Feature, "attributes">, limitM: number): ColourToken {
  const least = leastDepthM(feature);
  const most = parseFloat(feature.attributes.DRVAL2);
  const clears = (depth: number) => least >= depth && !(most <= depth);
  if (!clears(0)) return "DEPIT";
  if (!clears(limitM)) return clears(SHALLOW_M) ? "DEPMS" : "DEPVS";
  return clears(Math.max(LEAST_DEEP_M, 2 * limitM)) ? "DEPDW" : "DEPMD";
}

export interface Safety {
  settingM: number;
  contourM: number;
  /** The charted depth from which water is safe. */
  limitM: number;
  /** Those with safe water on one side, and anything shallower or unsurveyed on the other. */
  edges: EdgeUse[];
  /** 1 for each edge of the cell that bounds land. */
  shore: Uint8Array;
}

const latest = new WeakMap<Cell, Safety>();

export function safetyOf(cell: Cell, settingM: number): Safety {
  const known = latest.get(cell);
  if (known?.settingM === settingM) return known;
  const inFeet = cell.name.toUpperCase().startsWith("US");
  let contourM = Infinity;
  for (const feature of cell.features) {
    if (!isDepthArea(feature)) continue;
    const least = leastDepthM(feature);
    const surveyed = inFeet ? uncutM(least) : least;
    if (surveyed >= settingM - 1e-6) contourM = Math.min(contourM, least);
  }
  if (contourM === Infinity) contourM = settingM;
  const limitM = Math.min(settingM, contourM);
  const safety = { settingM, contourM, limitM, ...edgesBetween(cell, limitM) };
  latest.set(cell, safety);
  return safety;
}

/** US contours are whole fathoms cut down to decimetres: 1.8 m stands for 6 ft, which is more. */
function uncutM(depthM: number): number {
  const exact = Math.round(depthM / (6 * FOOT_M)) * 6 * FOOT_M;
  return Math.floor(exact * 10) / 10 === depthM ? exact : depthM;
}

function edgesBetween(cell: Cell, limitM: number): Pick<Safety, "edges" | "shore"> {
  const shore = new Uint8Array(cell.edges.length);
  const sides = new Uint8Array(cell.edges.length);
  const safeUses: EdgeUse[] = [];
  const unmasked = new Uint8Array(cell.edges.length);
  for (const feature of cell.features) {
    if (feature.geometry.kind !== "area") continue;
    const isWater = isDepthArea(feature);
    if (!isWater && feature.class !== "LNDARE" && feature.class !== "UNSARE") continue;
    const side = isWater && leastDepthM(feature) >= limitM ? SAFE : UNSAFE;
    for (const ring of feature.geometry.rings) {
      for (const use of ring) {
        sides[use.edge.index] |= side;
        if (!use.hidden) unmasked[use.edge.index] = 1;
        if (feature.class === "LNDARE") shore[use.edge.index] = 1;
        if (side === SAFE) safeUses.push(use);
      }
    }
  }
  const edges = safeUses
    .filter(({ edge }) => sides[edge.index] === (SAFE | UNSAFE) && unmasked[edge.index])
    .map((use) => ({ ...use, hidden: false }));
  return { edges, shore };
}
