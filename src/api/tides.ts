import { z } from "zod";

import { endpoint } from "@/api/endpoint";

const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  kind: z.enum(["height", "current"]),
  datum: z.string().nullable(),
  timeZone: z.string().nullable(),
  floodDeg: z.number().nullable(),
  ebbDeg: z.number().nullable(),
});
export type StationFacts = z.infer<typeof stationSchema>;

/** Values are metres above the datum, or knots with the flood positive. */
const predictionSchema = z.object({
  station: stationSchema,
  fromMs: z.number(),
  stepMs: z.number().positive(),
  values: z.array(z.number()).min(2),
  events: z.array(
    z.object({
      timeMs: z.number(),
      kind: z.enum(["high", "low", "slack", "maxFlood", "maxEbb", "minFlood", "minEbb"]),
      value: z.number(),
    }),
  ),
});
export type TidePrediction = z.infer<typeof predictionSchema>;

export const findTideStations = endpoint({
  method: "GET",
  path: "/tides",
  summary: "The tide and current stations near a place, nearest first",
  access: "full",
  query: z.object({
    lat: z.coerce.number().min(-90).max(90),
    lon: z.coerce.number().min(-180).max(180),
  }),
  reply: z.object({ stations: z.array(stationSchema) }),
});

export const getTidePrediction = endpoint({
  method: "GET",
  path: "/tides/{stationId}",
  summary: "A station's curve and events, from yesterday to 30 days ahead",
  access: "full",
  params: z.object({ stationId: z.string().max(64) }),
  reply: predictionSchema,
  rateLimit: { calls: 60, seconds: 60 },
});
