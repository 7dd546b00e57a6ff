import { KNOTS_PER_MPS } from "@/units/measures";
import type { Level, Parameter } from "@/weather/grib/parameters";
import type { NamedQuantity } from "@/weather/quantities";

export type Bounds = readonly [least: number, most: number];

/** How the fields of a step become a value. */
export interface Conversion {
  /** From the file's unit to the quantity's: value × scale + offset. */
  scale: number;
  offset?: number;
  /** The last part is a true direction, and any part before it is the speed. */
  bearing?: "from" | "towards";
  /** What is made of the interpolated vector, if it is not given as it is. */
  result?: "length" | "unitVector" | "degrees";
  /** Beyond these, in the file's unit, a number stands for land in a file with no bitmap. */
  believable?: Bounds;
  /** A total over the field's interval, to be divided by its hours. */
  isAmount?: boolean;
  /** Averages and totals become the mean of each step, kept within these bounds. */
  meanWithin?: Bounds;
}

/** One way in which files give a quantity. */
export interface Recipe extends Conversion {
  /** A scalar, a vector's x and y parts, or a speed and a direction. */
  parts: readonly Parameter[];
  /** Best first. */
  levels: readonly Level[];
}

const SURFACE: Level[] = ["surface", "seaLevel", "topOfSea", "unstated"];
const WIND = { levels: ["tenMetres", "surface", "seaLevel"], scale: KNOTS_PER_MPS } as const;
const CURRENT = { levels: SURFACE, scale: KNOTS_PER_MPS, believable: [-20, 20] } as const;
/** MET Norway states its waves at a height above the ground. */
const WAVES = { levels: [...SURFACE, "firstTrain", "twoMetres", "tenMetres"], scale: 1 } as const;
const WAVE_SIZE = { ...WAVES, believable: [-0.5, 900] } as const;
const WAVE_DIRECTION = { ...WAVES, bearing: "from", result: "unitVector" } as const;
const RAIN = { levels: SURFACE, meanWithin: [0, Infinity] } as const;
const CLOUD = { levels: ["wholeSky", "surface"], meanWithin: [0, 100] } as const;
const KELVIN = { scale: 1, offset: -273.15 };

/** Best first. */
export const RECIPES: Record<NamedQuantity, readonly Recipe[]> = {
  wind: [
    { ...WIND, parts: ["windEast", "windNorth"] },
    { ...WIND, parts: ["windSpeed", "windDirection"], bearing: "from" },
  ],
  gust: [
    { ...WIND, parts: ["gust"] },
    { ...WIND, parts: ["gustEast", "gustNorth"], result: "length" },
  ],
  pressure: [
    { parts: ["seaLevelPressure"], levels: ["seaLevel", "surface"], scale: 0.01 },
    { parts: ["pressure"], levels: ["seaLevel"], scale: 0.01 },
    { parts: ["etaPressure"], levels: ["seaLevel"], scale: 0.01 },
    { parts: ["mapsPressure"], levels: ["seaLevel"], scale: 0.01 },
  ],
  waves: [{ ...WAVE_SIZE, parts: ["waveHeight"] }],
  waveDirection: [
    { ...WAVE_DIRECTION, parts: ["meanWaveDirection"] },
    { ...WAVE_DIRECTION, parts: ["primaryWaveDirection"] },
  ],
  wavePeriod: [
    { ...WAVE_SIZE, parts: ["meanWavePeriod"] },
    { ...WAVE_SIZE, parts: ["primaryWavePeriod"] },
    { ...WAVE_SIZE, parts: ["peakWavePeriod"] },
  ],
  swell: [
    { ...WAVE_SIZE, parts: ["swellHeight"] },
    { ...WAVE_SIZE, parts: ["firstSwellHeight"] },
  ],
  swellDirection: [
    { ...WAVE_DIRECTION, parts: ["swellDirection"] },
    { ...WAVE_DIRECTION, parts: ["firstSwellDirection"] },
  ],
  swellPeriod: [
    { ...WAVE_SIZE, parts: ["swellPeriod"] },
    { ...WAVE_SIZE, parts: ["firstSwellPeriod"] },
  ],
  current: [
    { ...CURRENT, parts: ["currentEast", "currentNorth"] },
    { ...CURRENT, parts: ["currentSpeed", "currentSet"], bearing: "towards" },
  ],
  precipitation: [
    { ...RAIN, parts: ["rainRate"], scale: 3600 },
    { ...RAIN, parts: ["rainMm"], scale: 1, isAmount: true },
    { ...RAIN, parts: ["rainMetres"], scale: 1000, isAmount: true },
    { ...RAIN, parts: ["liquidRainRate"], scale: 3600 },
    { ...RAIN, parts: ["liquidRainMm"], scale: 1, isAmount: true },
  ],
  cloud: [
    { ...CLOUD, parts: ["cloudPercent"], scale: 1 },
    { ...CLOUD, parts: ["cloudFraction"], scale: 100 },
  ],
  temperature: [
    { ...KELVIN, parts: ["temperature"], levels: ["twoMetres"] },
    { ...KELVIN, parts: ["temperatureAt2m"], levels: ["twoMetres", "surface"] },
  ],
  seaTemperature: [
    { ...KELVIN, parts: ["seaTemperature"], levels: SURFACE, believable: [260, 320] },
    { parts: ["seaTemperatureInCelsius"], levels: SURFACE, scale: 1, believable: [-5, 45] },
  ],
  cape: [{ parts: ["cape"], levels: ["surface", "wholeSky", "liftedParcel"], scale: 1 }],
};
