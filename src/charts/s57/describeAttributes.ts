import type { Finding } from "@/charts/chart";
import { attributeName, attributeType } from "@/charts/s57/catalogue";
import type { Attributes } from "@/charts/s57/cell";
import { choicesOf } from "@/charts/s57/describeChoices";
import { cutLength } from "@/charts/s57/describeMeasures";
import type { Formatters } from "@/units/format";

const among = (acronyms: string) => new Set(acronyms.split(" "));
const DEPTHS = among("BURDEP DRVAL1 DRVAL2 VALDCO VALSOU");
const LENGTHS = among(
  "ELEVAT HEIGHT HORCLR HORLEN HORWID RADIUS VERCCL VERCLR VERCOP VERCSA VERLEN",
);
const BEARINGS = among("ORIENT SECTR1 SECTR2");
const DATES = among("CPDATE DATEND DATSTA PEREND PERSTA RECDAT SORDAT SUREND SURSTA");
const SCALES = among("CSCALE SCAMAX SCAMIN SCVAL1 SCVAL2");
const FILES = ["TXTDSC", "NTXTDS", "PICREP"];
const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
/** Accuracies stay in metres, since cutting one down would flatter it. */
// prettier-ignore
const SUFFIXES: Record<string, string> = {
  CURVEL: " kn", HORACC: " m", POSACC: " m", SOUACC: " m", VERACC: " m", LIFCAP: " t", SIGFRQ: " Hz",
  SIGPER: " s", ESTRNG: " nm", VALMXR: " nm", VALNMR: " nm", VALMAG: "°", VALACM: "′", VALLMA: "′",
};
/** Where the catalogue's name would not tell a sailor what the value is. */
// prettier-ignore
const PLAIN_NAMES: Record<string, string> = {
  DRVAL1: "Least depth", DRVAL2: "Greatest depth", OBJNAM: "Name", SCAMIN: "Shown from scale",
  VALSOU: "Depth", VALNMR: "Nominal range", VALDCO: "Depth",
};

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function detailsOf(attributes: Attributes, format: Formatters): Finding["details"] {
  return Object.keys(attributes)
    .filter((acronym) => !FILES.includes(acronym))
    .map((acronym) => ({
      label: PLAIN_NAMES[acronym] ?? capitalised(attributeName(acronym)),
      value: attributes[acronym] ? valueWords(attributes, acronym, format) : "Unknown",
    }));
}

export function attachmentsOf(attributes: Attributes): string[] {
  const names = FILES.flatMap((acronym) => attributes[acronym]?.split(",") ?? []);
  return [...new Set(names.map((name) => name.trim()).filter(Boolean))];
}

/** Numbers as numbers, lists as lists and unknown values as null, for programs. */
export function typedAttributes(attributes: Attributes): Finding["attributes"] {
  const typed = ([acronym, text]: [string, string]) => {
    const type = attributeType(acronym);
    if (text === "") return [acronym, null];
    if (type === "L") return [acronym, text.split(",").filter(Boolean).map(Number)];
    const isNumber = (type === "E" || type === "F" || type === "I") && Number.isFinite(+text);
    return [acronym, isNumber ? Number(text) : text];
  };
  return Object.fromEntries(Object.entries(attributes).map(typed));
}

function valueWords(attributes: Attributes, acronym: string, { units }: Formatters): string {
  const text = attributes[acronym];
  const type = attributeType(acronym);
  if (type === "E" || type === "L") return capitalised(choicesOf(attributes, acronym).join(", "));
  if (DATES.has(acronym)) return dateWords(text);
  const value = Number(text);
  if (!Number.isFinite(value)) return text;
  if (DEPTHS.has(acronym)) return cutLength(value, units.depth);
  if (LENGTHS.has(acronym)) return cutLength(value, units.height);
  if (BEARINGS.has(acronym)) return `${value}° true`;
  if (SCALES.has(acronym)) return `1:${value.toLocaleString("en")}`;
  return acronym in SUFFIXES ? value + SUFFIXES[acronym] : text;
}

/** A date may stop at its year or month, and one that comes every year starts with "--". */
function dateWords(text: string): string {
  const found = /^(\d{4}|--)(0[1-9]|1[0-2])?(\d\d)?$/.exec(text);
  if (!found || (found[3] && !found[2])) return text;
  const [, year, month, day] = found;
  const parts = [Number(day), MONTHS[Number(month) - 1], year === "--" ? "each year" : year];
  return parts.filter(Boolean).join(" ");
}
