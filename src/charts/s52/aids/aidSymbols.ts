import { classOf } from "@/charts/s52/aids/attributes";
import { landmarkSymbol } from "@/charts/s52/aids/landmarks";
import { lightSymbols } from "@/charts/s52/aids/lights";
import { disc, penSymbol } from "@/charts/s52/aids/pen";
import { structureOf, structureSymbol, topmarkSymbols } from "@/charts/s52/aids/structures";
import type { ChartSymbol } from "@/charts/s52/symbol";
import type { Cell, Feature } from "@/charts/s57/cell";

/** Three waves of sound, to the lower left, where neither structure nor flare is. */
const FOG_SIGNAL = penSymbol("fog signal", 16, (pen) => {
  pen.canvas.rotate(-135, 0, 0);
  for (const r of [7, 10.5, 14]) {
    pen.stroke(`M${-0.42 * r} ${-0.91 * r}A${r} ${r} 0 0 1 ${0.42 * r} ${-0.91 * r}`, "CHMGD", 1.1);
  }
});
const RACON = penSymbol("racon", 18, (pen) => pen.stroke(disc(0, 0, 16), "CHMGD", 1.1));

const BY_CLASS: Readonly<Record<string, (feature: Feature, cell: Cell) => ChartSymbol[]>> = {
  TOPMAR: topmarkSymbols,
  DAYMAR: topmarkSymbols,
  LIGHTS: lightSymbols,
  FOGSIG: () => [FOG_SIGNAL],
  RTPBCN: () => [RACON],
  LNDMRK: (landmark) => [landmarkSymbol(landmark)],
};

/** Null for what is no aid to navigation, and empty for a part that another symbol shows. */
export function aidSymbols(feature: Feature, cell: Cell): ChartSymbol[] | null {
  const structure = structureOf(feature);
  if (structure) return [structureSymbol(feature, structure, cell)];
  return BY_CLASS[classOf(feature)]?.(feature, cell) ?? null;
}
