import { z } from "zod";

import { endpoint } from "@/api/endpoint";

export const MOST_SPEED_FACTOR = 600;

const speedFactor = z.number().min(1).max(MOST_SPEED_FACTOR);

const helmSchema = z.discriminatedUnion("by", [
  z.object({ by: z.literal("heading"), deg: z.number().min(0).max(360).describe("True.") }),
  z.object({
    by: z.literal("wind"),
    deg: z.number().min(-180).max(180).describe("True wind angle, positive on starboard tack."),
  }),
]);
export type Helm = z.infer<typeof helmSchema>;

const reportSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  sog: z.number().describe("Knots. Zero while paused or stopped."),
  cog: z.number().describe("Degrees true."),
  time: z.iso.datetime().describe("The voyage's own clock."),
  wind: z.object({ twdDeg: z.number(), twsKn: z.number() }).nullable(),
  helm: helmSchema,
  speedFactor,
  state: z.enum(["running", "paused"]),
  stoppedBy: z.enum(["land", "forecast"]).nullable(),
  forecast: z.object({ name: z.string(), isSample: z.boolean() }),
});
export type VoyageReport = z.infer<typeof reportSchema>;

const open = { access: "anyone", neverBySatellite: true } as const;
const ofVoyage = {
  ...open,
  params: z.object({ id: z.string().max(64).describe("The secret that the start returned.") }),
  // A class of learners shares one address, and each asks once a second.
  rateLimit: { calls: 1800, seconds: 60 },
} as const;

export const startVoyage = endpoint({
  ...open,
  method: "POST",
  path: "/sim/start",
  summary: "Start a simulated voyage, on a beam reach",
  body: z.object({
    polarId: z.string().max(64).describe("One of the bundled polars."),
    lat: z.number().min(-85).max(85),
    lon: z.number().min(-180).max(180),
    speedFactor,
  }),
  reply: reportSchema.extend({ id: z.string().describe("The voyage's secret.") }),
  rateLimit: { calls: 120, seconds: 60 * 60 },
});

export const getVoyage = endpoint({
  ...ofVoyage,
  method: "GET",
  path: "/sim/{id}",
  summary: "Sail a voyage on to the present, and say where it is",
  reply: reportSchema,
});

const ordersSchema = z.object({ helm: helmSchema.optional(), speedFactor: speedFactor.optional() });
export type Orders = z.infer<typeof ordersSchema>;

export const steerVoyage = endpoint({
  ...ofVoyage,
  method: "POST",
  path: "/sim/{id}/steer",
  summary: "Change a voyage's heading, wind angle or speed factor",
  body: ordersSchema,
  reply: reportSchema,
});

export const pauseVoyage = endpoint({
  ...ofVoyage,
  method: "POST",
  path: "/sim/{id}/pause",
  summary: "Pause or resume a voyage",
  body: z.object({ paused: z.boolean() }),
  reply: reportSchema,
});

export const endVoyage = endpoint({
  ...ofVoyage,
  method: "DELETE",
  path: "/sim/{id}",
  summary: "End a voyage and delete it",
  reply: z.object({ state: z.literal("ended") }),
});
