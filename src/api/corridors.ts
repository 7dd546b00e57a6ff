import { z } from "zod";

import { endpoint } from "@/api/endpoint";
import { ApiError } from "@/api/errors";
import {
  bySatelliteSchema,
  forecastRequestSchema,
  geoPointSchema,
  MAX_FORECAST_BYTES,
  modelIdSchema,
} from "@/api/forecasts";

const MOST_POINTS = 500;
const MOST_MODELS = 4;
const NO_NEWER_RUN = 409;

const speed = z.number().min(0).max(100);

const corridorSchema = z.object({
  via: z.array(geoPointSchema).min(2).max(MOST_POINTS).readonly(),
  halfWidthNm: z.number().positive().max(1500),
  departureMs: z.number().min(0).max(Date.UTC(9999, 0)).optional(),
  speedRangeKn: z
    .tuple([speed, speed])
    .refine(([least, most]) => least <= most, "Give the least speed first.")
    .readonly()
    .optional(),
  keepsStart: z.boolean().optional(),
});

/** The runs of a chain as one text, as `X-Forecast-Run` gives them. */
const runsSchema = z
  .string()
  .refine(
    (text) => text.split(",").every((run) => z.iso.datetime().safeParse(run).success),
    "Give each model's run as a UTC time, with commas between.",
  );

const { resolution, step, days, params } = forecastRequestSchema.shape;

export const corridorOrderSchema = z
  .object({
    corridor: corridorSchema,
    models: z
      .array(modelIdSchema)
      .min(1)
      .max(MOST_MODELS)
      .refine((ids) => new Set(ids).size === ids.length, "Name each model once.")
      .readonly()
      .describe("The finest is used where and while it has values."),
    resolution: resolution.optional(),
    step: step.optional(),
    days,
    params: params.readonly(),
    outerPressure: z.boolean().optional().describe("Coarse pressure for 600 nm either side."),
    maxBytes: z.int().positive().max(MAX_FORECAST_BYTES).optional(),
    run: runsSchema.optional().describe("Each model's run, in order. The latest if absent."),
    newerThan: runsSchema.optional().describe("The runs on board. With none newer, it gives 409."),
    bySatellite: bySatelliteSchema,
  })
  .superRefine((order, context) => {
    for (const field of ["run", "newerThan"] as const) {
      if ((order[field]?.split(",") ?? order.models).length === order.models.length) continue;
      context.addIssue({ code: "custom", path: [field], message: "Give one run for each model." });
    }
  });

/** A `CorridorRequest`, with which runs to cut it from and how it travels. */
export type CorridorOrder = z.infer<typeof corridorOrderSchema>;

const fineness = { resolution: z.number(), stepHours: z.number() };

const corridorQuoteSchema = z.object({
  bytes: z.int().describe("The file's exact length."),
  boxBytes: z.int().describe("The likely length of an area download around the corridor."),
  chosen: z.object({
    ...fineness,
    later: z.object({ afterHours: z.number(), ...fineness }).optional(),
    windErrorMps: z.number(),
    days: z.number(),
    models: z.array(z.string()).describe("Those that were used, finest first."),
    summary: z.string().describe("The same in words."),
    shortfall: z.string().optional().describe("What the models cannot give. It ends the summary."),
  }),
  run: z.string().describe("Send it back as `run` to get the very file that was quoted."),
  sha256: z.string(),
});

export const quoteCorridor = endpoint({
  method: "post",
  path: "/grib/corridor/quote",
  summary: "The size of a great-circle file, and what its budget chose",
  access: "full",
  body: corridorOrderSchema,
  reply: corridorQuoteSchema,
  rateLimit: { calls: 60, seconds: 60 },
  neverBySatellite: true,
});

/** Has the headers and the `Range` of `requestForecast`. */
export const requestCorridor = endpoint({
  method: "post",
  path: "/grib/corridor",
  summary: "Cut a great-circle file, as gzipped GRIB 2",
  access: "full",
  body: corridorOrderSchema,
  reply: "application/gzip",
  rateLimit: { calls: 30, seconds: 60 },
});

/** Whether a call with `newerThan` failed only because the file on board is still the latest. */
export function isNoNewerRun(error: unknown): boolean {
  return error instanceof ApiError && error.status === NO_NEWER_RUN && error.field === "newerThan";
}
