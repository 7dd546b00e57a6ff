import { KNOTS_PER_MPS } from "@/units/measures";
import type { GribField } from "@/weather/grib/field";
import type { Quantity } from "@/weather/quantities";

const ECMWF_TABLES = new Set([128, 140, 151, 228]);
const NOAA = 7;

/**
 * Our names for parameters. Keys are GRIB 2's discipline, category and number, `wmo.` and a number
 * of GRIB 1's international table, or `noaa.` or `ecmwf.` and a local one.
 */
const PARAMETERS = {
  windEast: ["0.2.2", "wmo.33", "ecmwf.128.165"],
  windNorth: ["0.2.3", "wmo.34", "ecmwf.128.166"],
  gust: ["0.2.22", "noaa.180", "ecmwf.128.49", "ecmwf.228.29"],
  seaLevelPressure: ["0.3.1", "wmo.2", "ecmwf.128.151"],
  pressure: ["0.3.0", "wmo.1"],
  waveHeight: ["10.0.3", "wmo.100", "ecmwf.140.229"],
  currentEast: ["10.1.2", "wmo.49"],
  currentNorth: ["10.1.3", "wmo.50"],
  rainRate: ["0.1.7", "0.1.52", "wmo.59"],
  rainMm: ["0.1.8", "wmo.61"],
  rainMetres: ["ecmwf.128.228"],
  cloudPercent: ["0.6.1", "wmo.71"],
  cloudFraction: ["ecmwf.128.164"],
};

export type Parameter = keyof typeof PARAMETERS;

const BY_KEY = new Map(
  Object.entries(PARAMETERS).flatMap(([name, keys]) => keys.map((key) => [key, name as Parameter])),
);

export function parameterOf(field: GribField): Parameter | undefined {
  const { code } = field.product;
  if (field.edition === 2) return BY_KEY.get(`${code[0]}.${code[1]}.${code[2]}`);
  const table = code[0];
  const number = code[1];
  if (table >= 128) {
    const isEcmwf = (field.centre === 98 || field.subCentre === 98) && ECMWF_TABLES.has(table);
    return isEcmwf ? BY_KEY.get(`ecmwf.${table}.${number}`) : undefined;
  }
  if (number < 128) return BY_KEY.get(`wmo.${number}`);
  return field.centre === NOAA ? BY_KEY.get(`noaa.${number}`) : undefined;
}

export type Level = "tenMetres" | "surface" | "seaLevel" | "topOfSea" | "wholeSky";

/** Our name for a field's level, if it is one that matters at sea. */
export function levelOf({ edition, product: { levelType, level } }: GribField): Level | undefined {
  const is = (inEdition1: number, inEdition2: number) =>
    levelType === (edition === 1 ? inEdition1 : inEdition2);
  if (is(105, 103)) return level === 10 ? "tenMetres" : level === 0 ? "surface" : undefined;
  if (levelType === 1) return "surface";
  if (is(102, 101) || (is(103, 102) && level === 0)) return "seaLevel";
  if (levelType === 160 && level <= 2) return "topOfSea";
  return levelType === 10 || levelType === 200 ? "wholeSky" : undefined;
}

/** One way in which files give a quantity. */
export interface Recipe {
  /** A scalar, or a vector's x and y parts. */
  parts: readonly Parameter[];
  /** Best first. */
  levels: readonly Level[];
  /** From the file's unit to the quantity's. */
  scale: number;
  /** A total over the field's interval, to be divided by its hours. */
  isAmount?: boolean;
  /** Averages and totals become the mean of each step, kept within these bounds. */
  meanWithin?: readonly [least: number, most: number];
}

const AIR: Level[] = ["tenMetres", "surface", "seaLevel"];
const SEA: Level[] = ["surface", "seaLevel", "topOfSea"];
const RAIN = { levels: SEA, meanWithin: [0, Infinity] } as const;
const CLOUD = { levels: ["wholeSky", "surface"], meanWithin: [0, 100] } as const;

/** Best first. */
export const RECIPES: Partial<Record<Quantity, readonly Recipe[]>> = {
  wind: [{ parts: ["windEast", "windNorth"], levels: AIR, scale: KNOTS_PER_MPS }],
  gust: [{ parts: ["gust"], levels: AIR, scale: KNOTS_PER_MPS }],
  pressure: [
    { parts: ["seaLevelPressure"], levels: ["seaLevel", "surface"], scale: 0.01 },
    { parts: ["pressure"], levels: ["seaLevel"], scale: 0.01 },
  ],
  waves: [{ parts: ["waveHeight"], levels: SEA, scale: 1 }],
  current: [{ parts: ["currentEast", "currentNorth"], levels: SEA, scale: KNOTS_PER_MPS }],
  precipitation: [
    { ...RAIN, parts: ["rainRate"], scale: 3600 },
    { ...RAIN, parts: ["rainMm"], scale: 1, isAmount: true },
    { ...RAIN, parts: ["rainMetres"], scale: 1000, isAmount: true },
  ],
  cloud: [
    { ...CLOUD, parts: ["cloudPercent"], scale: 1 },
    { ...CLOUD, parts: ["cloudFraction"], scale: 100 },
  ],
};
