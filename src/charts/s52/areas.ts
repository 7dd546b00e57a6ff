import { depthShade } from "@/charts/s52/depth";
import type { LineName } from "@/charts/s52/lines";
import type { ColourToken } from "@/charts/s52/palette";
import type { PatternName } from "@/charts/s52/patterns";
import type { Feature } from "@/charts/s57/cell";

/** How a line or an area is painted. A line takes only `line`. */
export interface Look {
  /** From 1 to 8, drawn from low to high. */
  priority: number;
  fill?: ColourToken;
  /** A fill that the depths show through. */
  tint?: ColourToken;
  pattern?: PatternName;
  line?: LineName;
}

type Rule = Look | ((feature: Feature, safeFromM: number) => Look);

function has({ attributes }: Feature, name: string, ...values: number[]): boolean {
  return attributes[name]?.split(",").some((value) => values.includes(Number(value))) ?? false;
}

const isArea = (feature: Feature) => feature.geometry.kind === "area";

function byKind(area: Look, line: LineName): Rule {
  return (feature) => (isArea(feature) ? area : { priority: area.priority, line });
}

function shoreWork(feature: Feature): Look {
  const submerged = has(feature, "WATLEV", 3);
  if (submerged || has(feature, "WATLEV", 4, 5) || has(feature, "CONDTN", 1, 2)) {
    return { priority: 7, fill: submerged ? "DEPVS" : "DEPIT", line: "covered" };
  }
  if (isArea(feature)) return { priority: 7, fill: "BUILT", line: "outline" };
  return { priority: 7, line: has(feature, "CATSLC", 1, 2, 3, 4, 5, 7) ? "pier" : "quay" };
}

/** A danger never borrows the shade of safe water unless its own depth is known to be safe. */
function danger(feature: Feature, safeFromM: number): Look {
  if (has(feature, "CATOBS", 7)) return { priority: 4, pattern: "foul", line: "limit" };
  if (has(feature, "WATLEV", 1, 2)) return { priority: 4, fill: "CHBRN", line: "quay" };
  const depthM = parseFloat(feature.attributes.VALSOU);
  const pattern = has(feature, "CATOBS", 6) ? "foul" : undefined;
  if (depthM > safeFromM) return { priority: 4, pattern, line: depthM > 20 ? "barrier" : "danger" };
  const dries = depthM < 0 || has(feature, "WATLEV", 4);
  return { priority: 4, fill: dries ? "DEPIT" : "DEPVS", pattern, line: "danger" };
}

function track(feature: Feature): Look {
  if (isArea(feature)) return { priority: 6, line: "limit" };
  // A one-way track is digitised in the direction of its traffic.
  const oneWay = has(feature, "TRAFIC", 1, 2, 3);
  if (has(feature, "CATTRK", 1))
    return { priority: 6, line: oneWay ? "fixedOneWay" : "fixedTrack" };
  return { priority: 6, line: oneWay ? "oneWay" : "track" };
}

/** By the classes that share a rule. Lower-case classes are those of inland charts. */
const TABLE: Record<string, Rule> = {
  "DEPARE depare": (feature, safeFromM) => ({ priority: 1, fill: depthShade(feature, safeFromM) }),
  DRGARE: (feature, safeFromM) => ({
    priority: 1,
    fill: depthShade(feature, safeFromM),
    pattern: "dredged",
    line: "dredged",
  }),
  LNDARE: (feature) =>
    isArea(feature) ? { priority: 1, fill: "LANDA" } : { priority: 8, line: "islet" },
  UNSARE: { priority: 1, fill: "NODTA", pattern: "unsurveyed", line: "faintLimit" },
  "RIVERS CANALS LAKARE": byKind({ priority: 2, fill: "DEPVS", line: "bank" }, "stream"),
  "DOCARE LOKBSN lokbsn lkbspt": { priority: 2, fill: "DEPVS", line: "outline" },
  "CANBNK LAKSHR RIVBNK canbnk rivbnk": { priority: 2, line: "bank" },
  "PONTON FLODOC HULKES ponton flodoc hulkes": byKind(
    { priority: 5, fill: "BUILT", line: "outline" },
    "pier",
  ),
  "DRYDOC GRIDRN": { priority: 4, line: "outline" },
  BUAARE: { priority: 2, fill: "URBAN" },
  "BUISGL SILTNK FORSTC LNDMRK CRANES": (feature) => ({
    priority: 4,
    fill: "CHBRN",
    line: has(feature, "CONVIS", 1) ? "conspicuous" : isArea(feature) ? "building" : "wall",
  }),
  "AIRARE PRDARE SQUARE termnl": { priority: 2, line: "relief" },
  "ROADWY RUNWAY": byKind({ priority: 3, fill: "ROADS" }, "road"),
  RAILWY: { priority: 4, line: "railway" },
  "LNDELV SLOGRD": { priority: 3, line: "relief" },
  "SLOTOP FNCLNE": { priority: 3, line: "building" },
  DYKCON: byKind({ priority: 3, fill: "CHBRN", line: "building" }, "wall"),
  LNDRGN: (feature) => ({
    priority: 3,
    pattern: has(feature, "CATLND", 2, 12) ? "marsh" : undefined,
  }),
  VEGATN: (feature) => ({
    priority: 3,
    pattern: has(feature, "CATVEG", 7, 11, 21) ? "marsh" : "wood",
    line: isArea(feature) ? undefined : "relief",
  }),
  ICEARE: { priority: 3, fill: "NODTA", pattern: "ice", line: "limit" },
  COALNE: (feature) => ({
    priority: 7,
    line: has(feature, "CATCOA", 6, 7, 8, 10) ? "softCoast" : "coast",
  }),
  "SLCONS CAUSWY slcons": shoreWork,
  "DAMCON GATCON MORFAC OFSPLF PYLONS gatcon": byKind(
    { priority: 6, fill: "BUILT", line: "quay" },
    "pier",
  ),
  "BRIDGE bridge": byKind({ priority: 8, tint: "CHGRF", line: "bridgeSide" }, "bridge"),
  "CBLOHD PIPOHD CONVYR cblohd pipohd convyr": { priority: 8, line: "overhead" },
  "TUNNEL OILBAR LOGPON": { priority: 4, line: "limit" },
  DEPCNT: { priority: 5, line: "contour" },
  "WRECKS OBSTRN UWTROC uwtroc": danger,
  SBDARE: (feature) =>
    has(feature, "WATLEV", 4) && has(feature, "NATSUR", 9, 11, 14)
      ? { priority: 3, pattern: "rock", line: "faintLimit" }
      : { priority: 3, line: isArea(feature) ? undefined : "faintLimit" },
  WEDKLP: { priority: 3, pattern: "weed", line: "faintLimit" },
  SNDWAV: byKind({ priority: 4, pattern: "waves", line: "faintLimit" }, "ripples"),
  "WATTUR RAPIDS WATFAL": { priority: 3, line: "ripples" },
  FSHFAC: byKind({ priority: 4, pattern: "fish", line: "limit" }, "stakes"),
  MARCUL: { priority: 4, pattern: "fish", line: "limit" },
  FAIRWY: { priority: 4, line: "fairway" },
  NAVLNE: { priority: 4, line: "leading" },
  "RECTRC RCRTCL": track,
  TSEZNE: { priority: 4, tint: "TRFCF" },
  TSELNE: { priority: 7, line: "separation" },
  TSSBND: { priority: 7, line: "traffic" },
  "DWRTPT ISTZNE PRCARE": { priority: 5, line: "traffic" },
  "DWRTCL TWRTPT RADLNE RDOCAL ASLXIS rdocal": { priority: 6, line: "route" },
  "FERYRT feryrt": { priority: 4, line: "ferry" },
  "ACHARE ACHBRT achare achbrt": { priority: 3, line: "anchorage" },
  "RESARE MIPARE resare": { priority: 5, line: "restricted" },
  "CTNARE DMPGRD OSPARE PILBOP": { priority: 3, line: "caution" },
  "SPLARE SUBTLN CTSARE ICNARE ARCSLN RADRNG LOCMAG trnbsn": { priority: 3, line: "zone" },
  "HRBFAC SMCFAC hrbfac": { priority: 3, line: "zone" },
  NEWOBJ: { priority: 6, line: "caution" },
  CBLSUB: { priority: 3, line: "cable" },
  CBLARE: { priority: 3, line: "cableArea" },
  PIPSOL: (feature) => ({
    priority: 6,
    line: has(feature, "CATPIP", 2, 3, 4, 5) ? "outfall" : "pipeline",
  }),
  PIPARE: { priority: 3, line: "pipelineArea" },
  "ADMARE CONZNE COSARE CUSZNE EXEZNE FRPARE FSHGRD FSHZNE HRBARE STSLNE TESARE": {
    priority: 2,
    line: "faintLimit",
  },
  "BERTHS CHKPNT SWPARE TIDEWY berths hrbare hrbbsn lokare prtare brgare comare wtwaxs": {
    priority: 3,
    line: "faintLimit",
  },
};

const RULES = new Map(
  Object.entries(TABLE).flatMap(([names, rule]) =>
    names.split(" ").map((name) => [name, rule] as const),
  ),
);

/** The classes whose outlines mean nothing on the water: they show by a name, a symbol or a tap. */
const UNPAINTED_CLASSES: ReadonlySet<string> = new Set(
  (
    "SEAARE MAGVAR TSSLPT TSSCRS TSSRON RCTLPT TS_FEB TS_PAD TS_PNH TS_PRH TS_TIS T_HMON T_NHMN " +
    "T_TIMS M_ACCY M_COVR M_CSCL M_HDAT M_HOPA M_NPUB M_NSYS M_PROD M_QUAL M_SDAT M_SREL M_UNIT " +
    "M_VDAT m_nsys m_sdat m_vdat wtware wtwprf"
  ).split(" "),
);

const UNKNOWN: Look = { priority: 6, line: "unknown" };

/** `safeFromM` is the charted depth from which water is safe. */
export function lookOf(feature: Feature, safeFromM: number): Look | null {
  const rule = RULES.get(feature.class);
  if (!rule) return UNPAINTED_CLASSES.has(feature.class) ? null : UNKNOWN;
  return typeof rule === "function" ? rule(feature, safeFromM) : rule;
}
