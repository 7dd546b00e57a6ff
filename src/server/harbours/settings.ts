import { statSync } from "node:fs";

import { z } from "zod";

const statOf = (path: string) => statSync(path, { throwIfNoEntry: false });
const amount = z.coerce.number().positive();

export const harbourSettings = z
  .object({
    FAIRLEAD_HARBOUR_DIR: z
      .string()
      .refine((path) => statOf(path)?.isDirectory(), "must be a folder")
      .optional(),
    FAIRLEAD_HARBOUR_CATALOGUE_URL: z.url({ protocol: /^https?$/ }).optional(),
    FAIRLEAD_HARBOUR_TILES_URL: z.url({ protocol: /^https?$/ }).optional(),

    FAIRLEAD_HARBOUR_HOSTS: z
      .string()
      .transform((hosts) => hosts.split(/[\s,]+/).filter(Boolean))
      .optional(),
    FAIRLEAD_HARBOUR_AUTHORIZATION: z.string().optional(),

    FAIRLEAD_HARBOUR_COUNTRY: z.string().optional(),
    FAIRLEAD_HARBOUR_ATTRIBUTION: z.string().optional(),
    FAIRLEAD_HARBOUR_LICENCE: z.string().optional(),
    FAIRLEAD_HARBOUR_SURVEY_MB: z.coerce.number().min(0).optional(),

    FAIRLEAD_HARBOUR_TILES_LIST: z
      .string()
      .refine((path) => statOf(path)?.isFile(), "must be a file")
      .optional(),
    FAIRLEAD_HARBOUR_TILES_MOST: amount.int().optional(),
    FAIRLEAD_HARBOUR_TILES_PER_SECOND: amount.optional(),

    FAIRLEAD_HARBOUR_CACHE: z.string().optional(),
    FAIRLEAD_HARBOUR_CACHE_MB: amount.default(10_240),
    FAIRLEAD_HARBOUR_RECHECK_MINUTES: amount.default(360),
  })
  .refine(
    (set) =>
      [
        set.FAIRLEAD_HARBOUR_DIR,
        set.FAIRLEAD_HARBOUR_CATALOGUE_URL,
        set.FAIRLEAD_HARBOUR_TILES_URL,
      ].filter(Boolean).length <= 1,
    "set only one of FAIRLEAD_HARBOUR_DIR, FAIRLEAD_HARBOUR_CATALOGUE_URL and FAIRLEAD_HARBOUR_TILES_URL",
  )
  .refine(
    (set) => !set.FAIRLEAD_HARBOUR_TILES_URL === !set.FAIRLEAD_HARBOUR_TILES_LIST,
    "set both FAIRLEAD_HARBOUR_TILES_URL and FAIRLEAD_HARBOUR_TILES_LIST, or neither",
  );

export type HarbourSettings = z.output<typeof harbourSettings>;
