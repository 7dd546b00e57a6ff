import { z } from "zod";

import { InputError, messageOf } from "@/bytes/errors";
import { fileText } from "@/bytes/text";
import type { StartInput } from "@/startline/engine/types";

const position = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-360).max(360),
});
const direction = z.number().min(-360).max(360);
const speed = z.number().min(0).max(200);
const offset = z.number().min(-500).max(500).default(0);
const orNull = (value: z.ZodNumber) => value.nullable().default(null);

// Strict, since a misspelt offset would otherwise count as zero and give a wrong distance.
const startInput = z.strictObject({
  pin: position,
  committeeBoat: position,
  antenna: position,
  sogKn: orNull(speed),
  cogDeg: orNull(direction),
  headingDeg: orNull(direction),
  antennaToBowM: offset,
  antennaToStarboardM: offset,
  fixAgeS: z.number().min(0).max(3600).default(0),
  timeToGunS: orNull(z.number().min(-1e6).max(1e6)),
  twdDeg: orNull(direction),
  boatLengthM: z.number().min(0.1),
  closeHauled: z
    .strictObject({
      stwKn: speed,
      targetKn: speed,
      twaDeg: z.number().min(0).max(180),
      turnRateDegS: z.number().positive(),
      accelTauS: z.number().min(0).max(3600),
      setDeg: direction.default(0),
      driftKn: speed.default(0),
    })
    .nullish(),
});

/** Reads the line and the boat from a JSON file. */
export function readStartInput(bytes: Uint8Array): StartInput {
  let json: unknown;
  try {
    json = JSON.parse(fileText(bytes));
  } catch (error) {
    throw new InputError(`This is not JSON: ${messageOf(error)}`, { cause: error });
  }
  const { data, error } = startInput.safeParse(json);
  if (data) return data;
  const { path, message } = error.issues[0];
  throw new InputError(path.length > 0 ? `${path.join(".")}: ${message}` : message);
}
