import { z } from "zod";

import { endpoint } from "@/api/endpoint";

/** What can be asked for. `waves` and `swell` bring their direction and period with them. */
export const FORECAST_PARAMS = [
  "wind",
  "gust",
  "pressure",
  "waves",
  "swell",
  "current",
  "precipitation",
  "cloud",
  "temperature",
  "seaTemperature",
  "cape",
] as const;

export type ForecastParam = (typeof FORECAST_PARAMS)[number];

export const MAX_FORECAST_BYTES = 100 * 1024 * 1024;

export const MAX_SATELLITE_BYTES = 50_000;

/** Sent with every forecast, whole or in part. Each speaks of the whole file. */
export const FORECAST_HEADERS = {
  /** In bytes. */
  length: "X-Forecast-Length",
  /** In hexadecimal. In quotes it is also the ETag, which `If-Range` takes. */
  sha256: "X-Forecast-Sha256",
  /** Send it back as `run` to resume. */
  run: "X-Forecast-Run",
} as const;

export const modelIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9_-]{0,63}$/, "Use up to 64 small letters, digits, - and _.");

export const bySatelliteSchema = z
  .boolean()
  .optional()
  .describe(`Needs the full tier, and refuses a file of over ${MAX_SATELLITE_BYTES} bytes.`);

const lat = z.number().min(-90).max(90);
const lon = z.number().min(-180).max(180);

export const geoPointSchema = z.object({ lat, lon });

const bboxSchema = z
  .tuple([lat, lon, lat, lon])
  .readonly()
  .describe("South, west, north, east. East is less than west across 180°.");

export const forecastModelSchema = z.object({
  id: modelIdSchema,
  name: z.string(),
  isSample: z.boolean().describe("Made-up weather, not for navigation."),
  isGreatCircle: z.boolean().optional().describe("Offered only as a corridor, in the full tier."),
  bbox: bboxSchema,
  resolutions: z.array(z.number()).describe("In degrees, finest first."),
  steps: z.array(z.number()).describe("In hours, shortest first."),
  days: z.number().describe("The most that can be asked for. The last may be a part of a day."),
  params: z.array(z.enum(FORECAST_PARAMS)),
  layers: z.array(z.string()).describe("All that the parameters bring, such as wavePeriod."),
  run: z.iso.datetime().describe("The latest run."),
  from: z.iso.datetime().describe("The run's first valid time."),
  to: z.iso.datetime().describe("The run's last valid time."),
});

export type ForecastModel = z.infer<typeof forecastModelSchema>;

export const forecastRequestSchema = z.object({
  bbox: bboxSchema
    .refine(([south, , north]) => south < north, "South must be less than north.")
    .refine(([, west, , east]) => west !== east && west - east < 360, "The area has no width."),
  model: modelIdSchema,
  resolution: z.number().positive().describe("Degrees between points."),
  step: z.number().positive().describe("Hours between times."),
  params: z.array(z.enum(FORECAST_PARAMS)).min(1).max(FORECAST_PARAMS.length),
  days: z.int().min(1).optional().describe("From the run's first time. All of them if absent."),
  run: z.iso.datetime().optional().describe("The latest if absent."),
  bySatellite: bySatelliteSchema,
});

export type ForecastRequest = z.infer<typeof forecastRequestSchema>;

export const listModels = endpoint({
  method: "get",
  path: "/grib/models",
  summary: "List the forecast models and their latest runs",
  access: "anyone",
  reply: z.object({ models: z.array(forecastModelSchema) }),
});

/** Answers with a GRIB 2 file, honours `Range`, and gives 410 for a run that has been dropped. */
export const requestForecast = endpoint({
  method: "post",
  path: "/grib/request",
  summary: "Cut a forecast from a run, as GRIB 2",
  access: "anyone",
  body: forecastRequestSchema,
  reply: "application/wmo-grib",
  rateLimit: { calls: 30, seconds: 60 },
});
