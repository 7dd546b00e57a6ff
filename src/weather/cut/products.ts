import type { ForecastParam } from "@/api/forecasts";
import { KNOTS_PER_MPS } from "@/units/measures";
import type { FieldToWrite } from "@/weather/grib/writer";
import type { NamedQuantity } from "@/weather/quantities";

/** One field of a cut file, and how it is made from what a sampler reads. */
export interface CutProduct extends Pick<FieldToWrite, "code" | "levelType" | "level"> {
  /** In GRIB's unit. A value is off by half of this at most. */
  precision: number;
  /** The usual span of values over a sea area, which sets the bits that a point takes. */
  usualRange: number;
  /** The first number read, unless this says the second, or where their vector comes from. */
  takes?: "y" | "direction";
  /** In GRIB's unit, a value is `value / perUnit + offset`. */
  perUnit?: number;
  offset?: number;
}

const SURFACE = { levelType: 1, level: 0 };
const TEN_METRES = { levelType: 103, level: 10 };

const WIND = { ...TEN_METRES, precision: 1 / 16, usualRange: 30, perUnit: KNOTS_PER_MPS };
const CURRENT = { ...SURFACE, precision: 1 / 128, usualRange: 3, perUnit: KNOTS_PER_MPS };
const HEIGHT = { ...SURFACE, precision: 1 / 32, usualRange: 7 };
const DIRECTION = { ...SURFACE, precision: 1, usualRange: 360, takes: "direction" } as const;
const PERIOD = { ...SURFACE, precision: 1 / 8, usualRange: 12 };
const TEMPERATURE = { precision: 1 / 16, usualRange: 15, offset: 273.15 };

export const PRODUCTS: Record<NamedQuantity, readonly CutProduct[]> = {
  wind: [
    { ...WIND, code: [0, 2, 2] },
    { ...WIND, code: [0, 2, 3], takes: "y" },
  ],
  gust: [{ ...WIND, ...SURFACE, code: [0, 2, 22] }],
  pressure: [
    {
      code: [0, 3, 1],
      levelType: 101,
      level: 0,
      precision: 4,
      usualRange: 4000,
      perUnit: 1 / 100,
    },
  ],
  waves: [{ ...HEIGHT, code: [10, 0, 3] }],
  waveDirection: [{ ...DIRECTION, code: [10, 0, 10] }],
  wavePeriod: [{ ...PERIOD, code: [10, 0, 11] }],
  swell: [{ ...HEIGHT, code: [10, 0, 8] }],
  swellDirection: [{ ...DIRECTION, code: [10, 0, 7] }],
  swellPeriod: [{ ...PERIOD, code: [10, 0, 9] }],
  current: [
    { ...CURRENT, code: [10, 1, 2] },
    { ...CURRENT, code: [10, 1, 3], takes: "y" },
  ],
  precipitation: [
    {
      ...SURFACE,
      code: [0, 1, 7],
      precision: 2 ** -17,
      usualRange: 6 / 3600,
      perUnit: 3600,
    },
  ],
  cloud: [{ code: [0, 6, 1], levelType: 10, level: 0, precision: 1, usualRange: 100 }],
  temperature: [{ ...TEMPERATURE, code: [0, 0, 0], levelType: 103, level: 2 }],
  seaTemperature: [{ ...TEMPERATURE, ...SURFACE, code: [10, 3, 0] }],
  cape: [{ ...SURFACE, code: [0, 7, 6], precision: 8, usualRange: 2000 }],
};

export function quantitiesOf(param: ForecastParam): NamedQuantity[] {
  if (param === "waves") return ["waves", "waveDirection", "wavePeriod"];
  return param === "swell" ? ["swell", "swellDirection", "swellPeriod"] : [param];
}
