import type { PickQuery } from "@/charts/chart";
import { classOf, codesOf, hasAny, numberOf } from "@/charts/s52/aids/attributes";
import { aidLabel, lightDescription } from "@/charts/s52/aids/description";
import { isDanger } from "@/charts/s52/dangers";
import { className } from "@/charts/s57/catalogue";
import type { Feature } from "@/charts/s57/cell";
import { capitalised } from "@/charts/s57/describeAttributes";
import { choicesOf } from "@/charts/s57/describeChoices";
import { cutLength, depthRangeWords, depthWords } from "@/charts/s57/describeMeasures";

type Wording = Pick<PickQuery, "style" | "format">;
type Words = Record<number, string>;

// prettier-ignore
const BUOY_SHAPES: Words = {
  1: "conical buoy", 2: "can buoy", 3: "spherical buoy", 4: "pillar buoy", 5: "spar buoy",
  6: "barrel buoy", 7: "super-buoy", 8: "ice buoy",
};
const QUADRANTS: Words = { 1: "north", 2: "east", 3: "south", 4: "west" };
const PURPOSES: Record<string, string> = { ISD: "isolated danger", SAW: "safe water" };
// prettier-ignore
const WATER_LEVELS: Words = {
  1: "partly submerged", 2: "always dry", 3: "submerged", 4: "covers and uncovers", 5: "awash",
};
// prettier-ignore
const WRECKS: Words = {
  1: "wreck", 2: "dangerous wreck", 3: "remains of a wreck", 4: "wreck showing masts",
  5: "wreck showing its hull",
};
// prettier-ignore
const NOUNS: Record<string, string> = {
  UWTROC: "rock", LNDARE: "land", SBDARE: "seabed", SEAARE: "sea area", CBLSUB: "submarine cable",
  CBLOHD: "overhead cable", PIPSOL: "pipeline", PIPOHD: "overhead pipeline", ACHARE: "anchorage",
  TSSLPT: "traffic lane", BUISGL: "building", MORFAC: "mooring", M_QUAL: "survey quality",
};
/** The attribute whose choice is a better name than the class's own. */
// prettier-ignore
const KINDS: Record<string, string> = {
  LNDMRK: "CATLMK", MORFAC: "CATMOR", OBSTRN: "CATOBS", SLCONS: "CATSLC", HRBFAC: "CATHAF",
  SMCFAC: "CATSCF",
};
/** What each zone of confidence means, after the IHO's table of accuracies. */
const SURVEYS: Words = {
  1: "A1: seabed fully searched, positions to about 5 m",
  2: "A2: seabed fully searched, positions to 20 m",
  3: "B: uncharted hazards are not expected but may exist, positions to 50 m",
  4: "C: uncharted shoals are to be expected, positions to 500 m",
  5: "D: large uncharted shoals are to be expected, positions worse than 500 m",
  6: "not assessed",
};
// prettier-ignore
const CLEARANCES: Record<string, string> = {
  VERCLR: "clearance", VERCSA: "safe clearance", VERCCL: "clearance closed",
  VERCOP: "clearance open", HORCLR: "width",
};
const HEADROOMS = ["VERCLR", "VERCSA", "VERCCL", "VERCOP"];
const LONGEST_REMARK = 80;

export const isOverhead = (feature: Feature) => /^(BRIDGE|CBLOHD|PIPOHD)$/.test(classOf(feature));

/** One thing on the chart with all that it carries, such as "Red can buoy 4, Fl R 4s". */
export function summaryOf(feature: Feature, parts: Feature[], wording: Wording): string {
  const carried = parts.map((part) => equipmentWords(part, wording));
  const phrases = [...ownWords(feature, wording), ...carried].filter(Boolean);
  return capitalised([...new Set(phrases)].join(", "));
}

function ownWords(feature: Feature, wording: Wording): (string | null | undefined)[] {
  const { attributes } = feature;
  const { units } = wording.format;
  const kind = classOf(feature);
  const name = attributes.OBJNAM || attributes.NOBJNM;
  const measure = (acronym: string) => numberOf(feature, acronym);
  const range = () => depthRangeWords(measure("DRVAL1"), measure("DRVAL2"), units.depth);

  if (/^(BOY|BCN)/.test(kind)) return markWords(feature);
  if (kind === "DEPARE") return [range()];
  if (kind === "DRGARE") return ["dredged area", range(), name];
  if (kind === "LIGHTS") return ["light", name, equipmentWords(feature, wording)];
  if (kind === "M_QUAL")
    return [`survey quality ${SURVEYS[Number(attributes.CATZOC)] ?? "unknown"}`];

  const depthM = measure("VALSOU") ?? measure("VALDCO");
  const level = codesOf(feature, "WATLEV")[0];
  const depth = depthM !== null && depthWords(depthM, units.depth);
  if (isDanger(feature)) {
    const unknown = !level || level === 3 ? "depth unknown" : null;
    return [nounOf(feature), name, depth || WATER_LEVELS[level], depth ? null : unknown];
  }
  const clearances = Object.entries(CLEARANCES).map(([acronym, label]) => {
    const metres = measure(acronym);
    return metres === null ? null : `${label} ${cutLength(metres, units.height)}`;
  });
  const heading = /^(TSSLPT|NAVLNE|RECTRC|DWRTPT|RCTLPT)$/.test(kind) ? measure("ORIENT") : null;
  const remark = kind === "CTNARE" && attributes.INFORM?.length <= LONGEST_REMARK;
  return [
    nounOf(feature),
    name,
    depth || null,
    ...clearances,
    isOverhead(feature) && HEADROOMS.every((each) => measure(each) === null)
      ? "no clearance given"
      : null,
    heading === null ? null : wording.format.bearing(heading),
    ...(kind === "SBDARE" ? choicesOf(attributes, "NATSUR") : []),
    ...choicesOf(attributes, "RESTRN"),
    remark ? attributes.INFORM : null,
  ];
}

function nounOf(feature: Feature): string {
  const kind = classOf(feature);
  if (kind === "WRECKS") return WRECKS[Number(feature.attributes.CATWRK)] ?? "wreck";
  const chosen = kind in KINDS ? choicesOf(feature.attributes, KINDS[kind])[0] : undefined;
  return chosen ?? NOUNS[kind] ?? className(feature.class);
}

/** Colour, shape and what is painted on it. A cardinal mark goes by its quadrant. */
function markWords(mark: Feature): (string | null)[] {
  const kind = classOf(mark);
  const purpose = kind.endsWith("CAR")
    ? `${QUADRANTS[Number(mark.attributes.CATCAM)] ?? ""} cardinal`
    : PURPOSES[kind.slice(3)];
  const body = kind.startsWith("BOY")
    ? (BUOY_SHAPES[Number(mark.attributes.BOYSHP)] ?? "buoy")
    : "beacon";
  const looks = `${purpose ?? coloursOf(mark)} ${body}`.trim();
  const label = aidLabel(mark);
  return label && !label.includes(" ") ? [`${looks} ${label}`] : [looks, label];
}

function coloursOf({ attributes }: Feature): string {
  const colours = [...new Set(choicesOf(attributes, "COLOUR"))];
  return colours.join(colours.length === 2 ? " and " : "-");
}

function equipmentWords(part: Feature, { style, format }: Wording): string {
  const kind = classOf(part);
  if (kind === "LIGHTS") {
    const [from, to] = [numberOf(part, "SECTR1"), numberOf(part, "SECTR2")];
    const sector =
      from === null || to === null ? "" : `${format.bearing(from)}–${format.bearing(to)}`;
    const obscured = hasAny(part, "LITVIS", [7]) ? "obscured" : "";
    return [lightDescription(part, style), obscured, sector].filter(Boolean).join(" ") || "lit";
  }
  if (kind === "TOPMAR") return "topmark";
  if (kind === "DAYMAR") return `${coloursOf(part)} daymark`.trim();
  return aidLabel(part) ?? nounOf(part).toLowerCase();
}
