import { classOf, codesOf, partsAt } from "@/charts/s52/aids/attributes";
import { INK, LINE_WIDTH, liveryKey, liveryOf, paintShape, PAPER } from "@/charts/s52/aids/livery";
import { block, disc, type Pen, penSymbol } from "@/charts/s52/aids/pen";
import {
  BY_BCNSHP,
  BY_BOYSHP,
  type StructureName,
  STRUCTURES,
  TOPMARKS,
  UNKNOWN_TOPMARK,
} from "@/charts/s52/aids/shapes";
import type { ColourToken } from "@/charts/s52/palette";
import type { ChartSymbol } from "@/charts/s52/symbol";
import type { Cell, Feature } from "@/charts/s57/cell";

const MOORING_BUOY = "7";
const TOPSHP_BY_CATCAM: Readonly<Record<number, string>> = { 1: "13", 2: "11", 3: "14", 4: "10" };
const STAFF = 2;
/** A daymark is what one sees of its beacon, so it is drawn larger than a topmark. */
const DAYMARK_SCALE = 1.35;
const ABOVE_WATER = block(-40, -60, 80, 60);

/** The shape of a buoy, beacon, float or light vessel. Null for anything else. */
export function structureOf(feature: Feature): StructureName | null {
  const kind = classOf(feature);
  if (kind.startsWith("BOY")) {
    return BY_BOYSHP[codesOf(feature, "BOYSHP")[0]] ?? (kind === "BOYINB" ? "super" : "pillar");
  }
  if (kind.startsWith("BCN")) return BY_BCNSHP[codesOf(feature, "BCNSHP")[0]] ?? "pile";
  if (kind === "MORFAC" && feature.attributes.CATMOR === MOORING_BUOY) return "mooring";
  return kind === "LITFLT" ? "float" : kind === "LITVES" ? "vessel" : null;
}

/** A structure carries its topmark in one picture, so the two come and go together. */
export function structureSymbol(feature: Feature, name: StructureName, cell: Cell): ChartSymbol {
  const parts = partsAt(feature, cell);
  const topmark =
    parts.find((part) => classOf(part) === "TOPMAR") ??
    parts.find((part) => classOf(part) === "DAYMAR") ??
    impliedTopmark(feature);
  return assemble(name, feature, topmark);
}

/** A cardinal mark charted with neither colours nor topmark must still show its safe side. */
function impliedTopmark(feature: Feature): Feature | undefined {
  const TOPSHP = TOPSHP_BY_CATCAM[codesOf(feature, "CATCAM")[0]];
  if (!TOPSHP || feature.attributes.COLOUR) return undefined;
  return { ...feature, class: "TOPMAR", attributes: { TOPSHP } };
}

/** Nothing where a structure carries it. Alone, it stands on a stake. */
export function topmarkSymbols(topmark: Feature, cell: Cell): ChartSymbol[] {
  if (partsAt(topmark, cell).some(structureOf)) return [];
  return [assemble("stake", { ...topmark, attributes: {} }, topmark)];
}

function assemble(name: StructureName, feature: Feature, topmark?: Feature): ChartSymbol {
  const structure = STRUCTURES[name];
  const livery = liveryOf(feature);
  const top = topmark && topOf(topmark, feature);
  const height = structure.height + (top ? STAFF + top.shape.height * top.scale : 0);
  const key = `${name} ${liveryKey(livery)} ${top?.key ?? ""}`;
  return penSymbol(key, Math.max(height + 2, structure.foot + 2, 13), (pen) => {
    pen.aside(() => {
      pen.clip(ABOVE_WATER);
      pen.canvas.rotate(structure.leanDeg, 0, 0);
      paintShape(pen, structure, livery);
      if (!top) return;
      pen.canvas.translate(0, -structure.height);
      pen.stroke(`M0 0V${-STAFF - top.shape.height / 2}`, INK, LINE_WIDTH);
      pen.canvas.translate(0, -STAFF);
      pen.canvas.scale(top.scale, top.scale);
      paintShape(pen, top.shape, top.livery);
    });
    paintFoot(pen, structure.foot);
  });
}

function topOf(topmark: Feature, structure: Feature) {
  const [code] = codesOf(topmark, "TOPSHP");
  // Topmarks of these marks are black by rule, whether or not the chart says so.
  const isBlack = /^(BOY|BCN)(CAR|ISD)$/.test(classOf(structure)) && !topmark.attributes.COLOUR;
  const livery = liveryOf(isBlack ? { ...topmark, attributes: { COLOUR: "2" } } : topmark);
  const scale = classOf(topmark) === "DAYMAR" ? DAYMARK_SCALE : 1;
  const shape = TOPMARKS[code] ?? UNKNOWN_TOPMARK;
  return { shape, livery, scale, key: `${code} ${scale} ${liveryKey(livery)}` };
}

/** The water or ground line, with the small circle that is the charted position. */
export function paintFoot(pen: Pen, half: number, ink: ColourToken = INK): void {
  const position = disc(0, 0, 1.7);
  pen.stroke(`M${-half} 0H${half}`, ink, 1.1);
  pen.fill(position, PAPER);
  pen.stroke(position, ink, LINE_WIDTH);
}
