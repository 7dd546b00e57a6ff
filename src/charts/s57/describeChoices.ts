import { choiceName } from "@/charts/s57/catalogue";
import type { Attributes } from "@/charts/s57/cell";

/** Choices of edition 3.1 that the catalogue's source lacks. */
// prettier-ignore
const LATER_CHOICES: Record<string, Record<string, string> | undefined> = {
  RESTRN: {
    14: "area to be avoided", 15: "construction prohibited", 16: "discharging prohibited",
    17: "discharging restricted", 18: "industrial or mineral exploration prohibited",
    19: "industrial or mineral exploration restricted", 20: "drilling prohibited",
    21: "drilling restricted", 22: "removal of historical artefacts prohibited",
    23: "cargo transhipment prohibited", 24: "dragging prohibited", 25: "stopping prohibited",
    26: "landing prohibited", 27: "speed restricted",
  },
  CATREA: {
    26: "water skiing area", 27: "environmentally sensitive sea area",
    28: "particularly sensitive sea area",
  },
  CATOBS: { 10: "boom" },
};

/** The chosen values of an attribute, in words and in the chart's order. */
export function choicesOf(attributes: Attributes, acronym: string): string[] {
  const codes = (attributes[acronym] ?? "").split(",").filter(Boolean);
  return codes.map(
    (code) => choiceName(acronym, code) ?? LATER_CHOICES[acronym]?.[code] ?? `code ${code}`,
  );
}
