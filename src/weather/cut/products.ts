import type { ForecastParam } from "@/api/forecasts";
import { directionOf } from "@/geo/position";
import { KNOTS_PER_MPS } from "@/units/measures";
import type { FieldToWrite } from "@/weather/grib/writer";
import type { NamedQuantity } from "@/weather/quantities";

/** One field of a cut file, and how it is made from what a sampler reads. */
export interface CutProduct extends Pick<FieldToWrite, "code" | "levelType" | "level"> {
  /** In GRIB's unit. A value is off by half of this at most. */
  precision: number;
  /** The usual span of values over a sea area, which sets the bits that a point takes. */
  usualRange: number;
  toGrib(x: number, y: number): number;
}

const SURFACE = { levelType: 1, level: 0 };
const TEN_METRES = { levelType: 103, level: 10 };

const itself = (x: number) => x;
const firstMps = (x: number) => x / KNOTS_PER_MPS;
const secondMps = (_x: number, y: number) => y / KNOTS_PER_MPS;
const comingFrom = (x: number, y: number) => directionOf(-x, -y);
const kelvin = (celsius: number) => celsius + 273.15;

const WIND = { ...TEN_METRES, precision: 1 / 16, usualRange: 30 };
const CURRENT = { ...SURFACE, precision: 1 / 128, usualRange: 3 };
const HEIGHT = { ...SURFACE, precision: 1 / 32, usualRange: 7, toGrib: itself };
const DIRECTION = { ...SURFACE, precision: 1, usualRange: 360, toGrib: comingFrom };
const PERIOD = { ...SURFACE, precision: 1 / 8, usualRange: 12, toGrib: itself };
const TEMPERATURE = { precision: 1 / 16, usualRange: 15, toGrib: kelvin };

export const PRODUCTS: Record<NamedQuantity, readonly CutProduct[]> = {
  wind: [
    { ...WIND, code: [0, 2, 2], toGrib: firstMps },
    { ...WIND, code: [0, 2, 3], toGrib: secondMps },
  ],
  gust: [{ ...WIND, ...SURFACE, code: [0, 2, 22], toGrib: firstMps }],
  pressure: [
    {
      code: [0, 3, 1],
      levelType: 101,
      level: 0,
      precision: 4,
      usualRange: 4000,
      toGrib: (hPa) => hPa * 100,
    },
  ],
  waves: [{ ...HEIGHT, code: [10, 0, 3] }],
  waveDirection: [{ ...DIRECTION, code: [10, 0, 10] }],
  wavePeriod: [{ ...PERIOD, code: [10, 0, 11] }],
  swell: [{ ...HEIGHT, code: [10, 0, 8] }],
  swellDirection: [{ ...DIRECTION, code: [10, 0, 7] }],
  swellPeriod: [{ ...PERIOD, code: [10, 0, 9] }],
  current: [
    { ...CURRENT, code: [10, 1, 2], toGrib: firstMps },
    { ...CURRENT, code: [10, 1, 3], toGrib: secondMps },
  ],
  precipitation: [
    {
      ...SURFACE,
      code: [0, 1, 7],
      precision: 2 ** -17,
      usualRange: 6 / 3600,
      toGrib: (mmH) => mmH / 3600,
    },
  ],
  cloud: [
    { code: [0, 6, 1], levelType: 10, level: 0, precision: 1, usualRange: 100, toGrib: itself },
  ],
  temperature: [{ ...TEMPERATURE, code: [0, 0, 0], levelType: 103, level: 2 }],
  seaTemperature: [{ ...TEMPERATURE, ...SURFACE, code: [10, 3, 0] }],
  cape: [{ ...SURFACE, code: [0, 7, 6], precision: 8, usualRange: 2000, toGrib: itself }],
};

export function quantitiesOf(param: ForecastParam): NamedQuantity[] {
  if (param === "waves") return ["waves", "waveDirection", "wavePeriod"];
  return param === "swell" ? ["swell", "swellDirection", "swellPeriod"] : [param];
}
