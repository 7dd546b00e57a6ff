import { classOf, hasAny, numberOf } from "@/charts/s52/aids/attributes";
import { ART, badge } from "@/charts/s52/pointsArt";
import type { ChartSymbol } from "@/charts/s52/symbol";
import type { Feature } from "@/charts/s57/cell";

type Choice = ChartSymbol | ((feature: Feature) => ChartSymbol | null);

interface PointRule {
  /** S-52's drawing priority. */
  priority: number;
  /** Null where a name or a description says it all. */
  symbol: Choice | null;
  /** Whether an area of this class carries the symbol too. */
  inAreas: boolean;
}

const point = (priority: number, symbol: Choice | null) => ({ priority, symbol, inAreas: false });
const anywhere = (priority: number, symbol: Choice) => ({ priority, symbol, inAreas: true });

/** An arrow with no known direction would mislead, so the fallback stands in for it. */
function pointing(feature: Feature, arrow: ChartSymbol, fallback: ChartSymbol | null) {
  const turnDeg = numberOf(feature, "ORIENT");
  return turnDeg === null ? fallback : { ...arrow, turnDeg };
}

const isTwoWay = (feature: Feature) => hasAny(feature, "TRAFIC", [4]);
const route = (feature: Feature) =>
  pointing(feature, isTwoWay(feature) ? ART.twoWay : ART.lane, null);

function restriction(feature: Feature): ChartSymbol | null {
  if (hasAny(feature, "RESTRN", [7, 14])) return ART.noEntry;
  if (hasAny(feature, "RESTRN", [1, 2])) return ART.noAnchoring;
  if (hasAny(feature, "RESTRN", [3, 4, 5, 6])) return ART.noFishing;
  return feature.attributes.RESTRN ? ART.caution : null;
}

const restrictionOr = (symbol: ChartSymbol) => (feature: Feature) => restriction(feature) ?? symbol;
const byProminence = (plain: ChartSymbol, conspicuous: ChartSymbol) => (feature: Feature) =>
  hasAny(feature, "CONVIS", [1]) ? conspicuous : plain;

/** A new object's own drawing instruction, where all it asks for is words. */
const ONLY_TEXT = /^TX\('[^;]*;?$/;

const FACILITIES: Record<string, ChartSymbol> = {
  1: badge("V"),
  12: badge("Water"),
  13: badge("Fuel"),
  26: badge("Pump"),
  28: badge("Slip"),
  29: badge("V"),
};

const RULES: [classes: string, rule: PointRule][] = [
  ["ACHARE", anywhere(3, ART.anchorage)],
  ["ACHBRT", anywhere(5, ART.anchorBerth)],
  ["AIRARE RUNWAY", point(3, ART.aircraft)],
  ["BERTHS", point(3, ART.berth)],
  ["BRIDGE DAMCON SLCONS CAUSWY ROADWY TUNNEL GRIDRN FLODOC PONTON", point(7, ART.structure)],
  ["BUAARE", point(3, ART.town)],
  ["BUISGL", point(4, byProminence(ART.building, ART.conspicuousBuilding))],
  ["CBLARE", anywhere(3, restrictionOr(ART.cable))],
  ["CGUSTA", point(7, badge("CG"))],
  ["CHKPNT", point(4, badge("Customs"))],
  ["CRANES", point(4, ART.crane)],
  ["CTNARE", anywhere(3, ART.caution)],
  ["CTRPNT", point(4, ART.controlPoint)],
  ["CTSARE", anywhere(3, ART.information)],
  ["CURENT", point(5, (feature) => pointing(feature, ART.current, ART.overfalls))],
  ["DISMAR", point(7, ART.distanceMark)],
  ["DMPGRD ICNARE LOGPON OSPARE SUBTLN", anywhere(3, restrictionOr(ART.information))],
  ["DWRTPT FAIRWY TWRTPT", anywhere(4, route)],
  ["FORSTC", point(4, ART.fort)],
  [
    "FSHFAC",
    anywhere(4, (feature) => (hasAny(feature, "CATFIF", [1]) ? ART.fishStakes : ART.fishery)),
  ],
  ["FSHGRD", anywhere(3, ART.fishery)],
  ["GATCON", point(8, ART.gate)],
  [
    "HRBFAC",
    anywhere(4, (feature) => {
      if (hasAny(feature, "CATHAF", [5])) return ART.marina;
      return hasAny(feature, "CATHAF", [4]) ? ART.fishingHarbour : ART.harbour;
    }),
  ],
  ["HULKES", point(5, ART.hulk)],
  ["LNDARE", point(8, ART.islet)],
  ["LNDELV", point(4, ART.height)],
  ["LNDRGN SEAARE SBDARE", point(3, null)],
  ["LOCMAG MAGVAR", point(3, ART.magnetic)],
  ["MARCUL", anywhere(4, ART.farm)],
  ["MIPARE SPLARE", anywhere(4, restrictionOr(ART.caution))],
  [
    "MORFAC",
    point(6, (feature) => {
      if (hasAny(feature, "CATMOR", [7])) return ART.mooringBuoy;
      return hasAny(feature, "CATMOR", [3, 5]) ? ART.pile : ART.dolphin;
    }),
  ],
  [
    "NEWOBJ",
    anywhere(6, ({ attributes }) => (ONLY_TEXT.test(attributes.SYMINS) ? null : ART.caution)),
  ],
  ["OFSPLF", point(5, ART.platform)],
  ["PILBOP", anywhere(6, ART.pilot)],
  ["PILPNT", point(5, ART.pile)],
  ["PIPARE", anywhere(3, restrictionOr(ART.pipeline))],
  ["PIPSOL", point(4, ART.pipeline)],
  ["PRCARE TSSCRS", anywhere(5, ART.precaution)],
  ["PRDARE", point(4, ART.works)],
  ["PYLONS", point(8, ART.pylon)],
  ["RADRFL", point(6, ART.reflector)],
  ["RADSTA RDOSTA", point(4, ART.station)],
  ["RAPIDS WATFAL", point(3, ART.rapids)],
  ["RCTLPT", anywhere(4, (feature) => pointing(feature, ART.advisedLane, ART.information))],
  [
    "RDOCAL",
    point(6, (feature) =>
      pointing(feature, isTwoWay(feature) ? ART.callingInBothWays : ART.callingIn, ART.station),
    ),
  ],
  ["RESARE", anywhere(5, restrictionOr(ART.information))],
  ["RETRFL", point(6, ART.retroReflector)],
  ["RSCSTA", point(7, badge("SAR"))],
  ["SILTNK", point(4, byProminence(ART.tank, ART.conspicuousTank))],
  ["SISTAT SISTAW", point(7, badge("SS"))],
  ["SLOGRD SLOTOP", point(3, ART.hill)],
  ["SMCFAC", anywhere(4, ({ attributes }) => FACILITIES[attributes.CATSCF] ?? ART.smallCraft)],
  ["SNDWAV", anywhere(4, ART.sandWaves)],
  ["SPRING", point(3, ART.spring)],
  [
    "TS_FEB",
    anywhere(5, (feature) =>
      pointing(feature, hasAny(feature, "CAT_TS", [1]) ? ART.flood : ART.ebb, ART.tidalStream),
    ),
  ],
  ["TS_PAD TS_PNH TS_PRH TS_TIS", anywhere(3, ART.tidalStream)],
  ["T_HMON T_NHMN T_TIMS", anywhere(3, ART.tide)],
  ["TSSLPT", anywhere(6, (feature) => pointing(feature, ART.lane, null))],
  ["TSSRON", anywhere(6, ART.roundabout)],
  ["VEGATN", point(3, ART.tree)],
  ["WATTUR", anywhere(3, ART.overfalls)],
  ["WEDKLP", anywhere(3, ART.weed)],
  ["M_NPUB", point(3, ART.information)],
];

const POINT_RULES = new Map(
  RULES.flatMap(([classes, rule]) => classes.split(" ").map((name) => [name, rule] as const)),
);

const UNKNOWN = point(5, ART.unknown);

/** The symbol of anything but an aid, a danger or a sounding. Null where it has none. */
export function pointSymbol(feature: Feature): { symbol: ChartSymbol; priority: number } | null {
  const { kind } = feature.geometry;
  const known = POINT_RULES.get(classOf(feature));
  const isMarked = known
    ? kind === "point" || (kind === "area" && known.inAreas)
    : kind === "point" || feature.class.startsWith("#");
  if (!isMarked) return null;
  const { symbol: choice, priority } = known ?? UNKNOWN;
  const symbol = typeof choice === "function" ? choice(feature) : choice;
  return symbol && { symbol, priority };
}
