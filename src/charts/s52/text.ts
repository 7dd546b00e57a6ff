import type { ChartStyle } from "@/charts/chart";
import { classOf, numberOf } from "@/charts/s52/aids/attributes";
import { aidLabel, lightDescription } from "@/charts/s52/aids/description";
import type { ColourToken } from "@/charts/s52/palette";
import type { Feature } from "@/charts/s57/cell";
import { cutLength, depthWords } from "@/charts/s57/describeMeasures";
import type { LabelSide } from "@/map/labels";
import { LENGTH_UNITS } from "@/units/preferences";

export interface Caption {
  text: string;
  /** Higher is placed first. */
  rank: number;
  size: number;
  token: ColourToken;
  weight?: "bold";
  /** Best first, where it stands beside a symbol. */
  sides?: readonly LabelSide[];
}

const LEFT_FIRST = ["left", "above", "right", "below"] as const;
const NAME_LETTERS = 32;

const SEABEDS = ",M,Cy,Si,S,St,G,P,Cb,R,,Lava,,,Co,,,Sh,Bo".split(",");
const SEABED_QUALITIES = ",f,m,c,bk,sy,so,sf,v,ca,h".split(",");

const place = { rank: 5, size: 11, token: "CHBLK" } as const;
const minor = { rank: 2, size: 10, token: "CHGRD" } as const;
const regulated = { rank: 4, size: 10, token: "CHMGD" } as const;

/** The classes whose names are printed. */
const NAMES: Record<string, Omit<Caption, "text">> = {
  BUAARE: { rank: 6, size: 12, token: "CHBLK", weight: "bold" },
  SEAARE: { rank: 5, size: 12, token: "CHGRD" },
  LNDARE: place,
  LNDRGN: place,
  OFSPLF: minor,
  FAIRWY: minor,
  BERTHS: regulated,
  ACHARE: regulated,
  ACHBRT: regulated,
  HRBFAC: regulated,
  SMCFAC: regulated,
  RDOCAL: regulated,
};

/** With its unit, since a contour's figure would otherwise read as a sounding. */
export function depthText(depthM: number, { depthUnit }: ChartStyle): string {
  return depthWords(depthM, LENGTH_UNITS[depthUnit]).replace("depth ", "");
}

const CLEARANCES = { VERCSA: "safe clr", VERCLR: "clr", VERCCL: "clr cl", VERCOP: "clr op" };

function clearances(feature: Feature, style: ChartStyle): string {
  const figures = Object.entries(CLEARANCES).flatMap(([acronym, word]) => {
    const metres = numberOf(feature, acronym);
    return metres === null ? [] : `${word} ${cutLength(metres, LENGTH_UNITS[style.heightUnit])}`;
  });
  // Under a power line, only the safe clearance counts.
  return numberOf(feature, "VERCSA") === null ? figures.join(", ") : figures[0];
}

function bearing(feature: Feature): string {
  const degrees = numberOf(feature, "ORIENT");
  if (degrees === null) return "";
  const [whole, tenth] = `${(Math.round(degrees * 10) % 3600) / 10}`.split(".");
  return `${whole.padStart(3, "0")}${tenth ? `.${tenth}` : ""}°T`;
}

function seabed({ attributes }: Feature): string {
  const qualities = attributes.NATQUA?.split(",") ?? [];
  const parts = (attributes.NATSUR ?? "").split(/[,/]/).flatMap((code, i) => {
    const nature = SEABEDS[Number(code)];
    return nature ? (SEABED_QUALITIES[Number(qualities[i])] ?? "") + nature : [];
  });
  return parts.join(".") || (SEABED_QUALITIES[Number(qualities[0])] ?? "");
}

type Writer = (feature: Feature, style: ChartStyle) => string;

function measure(acronym: string, write: (value: number, style: ChartStyle) => string): Writer {
  return (feature, style) => {
    const value = numberOf(feature, acronym);
    return value === null ? "" : write(value, style);
  };
}

const headroom = { rank: 9, size: 11, token: "CHBLK", weight: "bold" } as const;
const course = { rank: 6, size: 10, token: "CHBLK" } as const;
const rate = measure("CURVEL", (knots) => `${knots} kn`);

/** Figures that show whether or not names do. */
const FIGURES: Record<string, [Writer, Omit<Caption, "text">]> = {
  BRIDGE: [clearances, headroom],
  CBLOHD: [clearances, headroom],
  PIPOHD: [clearances, headroom],
  CONVYR: [clearances, headroom],
  NAVLNE: [bearing, course],
  RECTRC: [bearing, course],
  RCRTCL: [bearing, course],
  DWRTCL: [bearing, course],
  NEWOBJ: [({ attributes }) => /TX\('([^']+)'/.exec(attributes.SYMINS)?.[1] ?? "", minor],
  CURENT: [rate, minor],
  TS_FEB: [rate, minor],
  DRGARE: [
    measure("DRVAL1", (m, style) => `dredged ${depthText(m, style)}`),
    { ...minor, rank: 4 },
  ],
  SWPARE: [measure("DRVAL1", (m, style) => `swept ${depthText(m, style)}`), minor],
  DEPCNT: [measure("VALDCO", depthText), { rank: 3, size: 9, token: "CHGRD" }],
  SBDARE: [seabed, { ...minor, rank: 1 }],
  LNDELV: [
    measure("ELEVAT", (m, style) => cutLength(m, LENGTH_UNITS[style.heightUnit])),
    { rank: 0, size: 9, token: "LANDF" },
  ],
};

export function shortened(name: string): string {
  return name.length > NAME_LETTERS ? `${name.slice(0, NAME_LETTERS - 1).trimEnd()}…` : name;
}

export function aidCaptions(feature: Feature, style: ChartStyle): Caption[] {
  if (feature.class === "LIGHTS") {
    return [{ text: lightDescription(feature, style), rank: 7, size: 10, token: "CHBLK" }];
  }
  const text = style.names ? aidLabel(feature) : null;
  if (!text) return [];
  const look = /^(BOY|BCN|LIT)/i.test(feature.class)
    ? ({ rank: 8, size: 11, token: "CHBLK", weight: "bold" } as const)
    : { ...minor, rank: 4 };
  // In quotes, as on a paper chart, or a buoy's number would read as a depth.
  const printed = /^\d+$/.test(text) ? `"${text}"` : shortened(text);
  return [{ ...look, text: printed, sides: LEFT_FIRST }];
}

/** What is printed on or beside anything but an aid. */
export function captions(feature: Feature, style: ChartStyle): Caption[] {
  const found: Caption[] = [];
  const [write, figureLook] = FIGURES[classOf(feature)] ?? [];
  const isLandContour = feature.class === "LNDELV" && feature.geometry.kind === "line";
  const figure = !isLandContour && write?.(feature, style);
  if (figure) found.push({ ...figureLook, text: figure });
  const name = (feature.attributes.OBJNAM || feature.attributes.NOBJNM)?.trim();
  const nameLook = NAMES[classOf(feature)];
  if (name && nameLook && style.names) found.push({ ...nameLook, text: shortened(name) });
  return found;
}
