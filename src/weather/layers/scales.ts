import { bboxWidthDeg } from "@/geo/bbox";
import type { Job } from "@/jobs/job";
import type { Forecast } from "@/weather/forecast";
import type { ColourScale } from "@/weather/layers/colourScale";
import type { Quantity } from "@/weather/quantities";

// Lightness falls steadily as the value rises, so the scales read without colour vision too.
const STRENGTH = [
  0xf7fafd, 0xd6eaf7, 0xb4e4e6, 0xafe0b2, 0xd2d47a, 0xf2bd6c, 0xf5a06e, 0xf08888, 0xe27eb2,
  0xc47fd6, 0x9f88e2,
];
const SEA_STATE = [0xfafdfb, 0xcff0e2, 0x9fdfdd, 0x86c6ec, 0x9aa8f2, 0xc08ee0, 0xe478ac];
const RAIN = [0xffffff, 0xb9e2f7, 0x86c3f4, 0x8ea2f2, 0xb98ae6, 0xe675b8];
const CLOUD = [0xffffff, 0xd2d2d4, 0xa09fa6];
const HEAT = [0xffffff, 0xffeaa6, 0xffc577, 0xfc9a72, 0xe874a0];
const PLAIN = [0xfffbd9, 0xd2efb4, 0x97dcc0, 0x78c0da, 0x8a9fe8, 0xab84d8];
/** These are lightest in the middle. */
const COLD_TO_WARM = [0x929ef0, 0x8ec8f2, 0xbce9e0, 0xfbf5c4, 0xffcf8c, 0xffa078, 0xf07884];
const LOW_TO_HIGH = [0xb488dc, 0x9aaef0, 0xb7dbf5, 0xfbfaf2, 0xffe0a8, 0xffb884, 0xf58e7c];

const WIND: ColourScale = { min: 0, max: 50, colours: STRENGTH };
const HEIGHT: ColourScale = { min: 0, max: 10, colours: SEA_STATE, favoursLow: true };
const PERIOD: ColourScale = { min: 2, max: 20, colours: PLAIN };

export const FIXED_SCALES: Partial<Record<Quantity, ColourScale>> = {
  wind: WIND,
  gust: WIND,
  pressure: { min: 983, max: 1043, colours: LOW_TO_HIGH },
  waves: HEIGHT,
  swell: HEIGHT,
  wavePeriod: PERIOD,
  swellPeriod: PERIOD,
  current: { min: 0, max: 5, colours: STRENGTH, favoursLow: true },
  precipitation: { min: 0, max: 15, colours: RAIN, favoursLow: true, startsClear: true },
  cloud: { min: 0, max: 100, colours: CLOUD, startsClear: true },
  cape: { min: 0, max: 4000, colours: HEAT, favoursLow: true, startsClear: true },
};

const SURVEY_SIDE = 96;
const fitted = new WeakMap<Forecast, Map<Quantity, ColourScale>>();

/** A quantity with no fixed scale gets one for the whole forecast, so colours hold as time moves. */
export function* scaleOf(forecast: Forecast, quantity: Quantity): Job<ColourScale> {
  const known = fitted.get(forecast) ?? new Map<Quantity, ColourScale>();
  fitted.set(forecast, known);
  let scale = FIXED_SCALES[quantity] ?? known.get(quantity);
  if (!scale) {
    const isTemperature = quantity === "temperature" || quantity === "seaTemperature";
    scale = {
      ...(yield* survey(forecast, quantity)),
      colours: isTemperature ? COLD_TO_WARM : PLAIN,
    };
    known.set(quantity, scale);
  }
  return scale;
}

/** The range over each grid at the first, middle and last steps. */
function* survey(forecast: Forecast, quantity: Quantity): Job<{ min: number; max: number }> {
  const times = forecast.validTimes(quantity);
  const out = new Float64Array(2);
  let [min, max] = [Infinity, -Infinity];
  for (const timeMs of new Set([times[0], times[times.length >> 1], times[times.length - 1]])) {
    const sampler = yield* forecast.sampler(quantity, timeMs, timeMs);
    for (const { bbox } of forecast.gridsAt(quantity, timeMs)) {
      const [south, west, north] = bbox;
      const lonStep = bboxWidthDeg(bbox) / SURVEY_SIDE;
      for (let row = 0; row <= SURVEY_SIDE; row++) {
        const lat = south + ((north - south) * row) / SURVEY_SIDE;
        for (let column = 0; column <= SURVEY_SIDE; column++) {
          if (!sampler.read(lat, west + column * lonStep, timeMs, out)) continue;
          if (out[0] < min) min = out[0];
          if (out[0] > max) max = out[0];
        }
        yield;
      }
    }
  }
  if (min > max) return { min: 0, max: 1 };
  const isConstant = max - min <= Math.abs(max) * 1e-6;
  return isConstant ? { min: min - 1, max: max + 1 } : { min, max };
}
