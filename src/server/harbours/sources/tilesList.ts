import { z } from "zod";

import { InputError, messageOf } from "@/bytes/errors";
import { fileText } from "@/bytes/text";
import { type Bbox, bboxWidthDeg } from "@/geo/bbox";
import { MERCATOR_LIMIT_DEG } from "@/geo/mercator";

const words = z.string().trim().min(1).max(300);
const lat = z.number().min(-MERCATOR_LIMIT_DEG).max(MERCATOR_LIMIT_DEG);
const lon = z.number().min(-180).max(180);
const zoom = z.int().min(0).max(22);

// Named edges, because the order of a bare list of four differs from tool to tool.
const bounds = z
  .strictObject({ south: lat, west: lon, north: lat, east: lon })
  .transform(({ south, west, north, east }): Bbox => [south, west, north, east])
  .refine(([south, , north]) => south < north, "south must be less than north")
  .refine(
    (box) => bboxWidthDeg(box) > 0 && bboxWidthDeg(box) <= 180,
    "east must lie east of west, by 180° at most",
  );

const harbour = z
  .strictObject({
    id: z.string().regex(/^[a-z\d][\w-]{0,63}$/i, "use up to 64 letters, digits, - and _"),
    name: words,
    country: words.optional(),
    bounds,
    minZoom: zoom.default(12),
    maxZoom: zoom.default(16),
    editionDate: z.iso.date().optional(),
  })
  .refine((each) => each.minZoom <= each.maxZoom, "minZoom must not be above maxZoom");

const service = z.discriminatedUnion("protocol", [
  z.strictObject({ protocol: z.literal("xyz") }),
  z.strictObject({ protocol: z.literal("wmts"), layer: words, style: words.optional() }),
  z.strictObject({
    protocol: z.literal("wms"),
    layers: words,
    styles: z.string().default(""),
    version: z.enum(["1.3.0", "1.1.1"]).default("1.3.0"),
    format: z.enum(["image/png", "image/jpeg"]).default("image/png"),
  }),
]);

const list = z.strictObject({
  service,
  attribution: words,
  licence: words,
  editionDate: z.iso.date(),
  harbours: z
    .array(harbour)
    .min(1)
    .superRefine((harbours, context) => {
      const seen = new Set<string>();
      for (const [i, { id }] of harbours.entries()) {
        if (seen.has(id)) {
          context.addIssue({ code: "custom", path: [i, "id"], message: `${id} is used twice` });
        }
        seen.add(id);
      }
    }),
});

export type HarbourList = z.output<typeof list>;
export type ListedHarbour = HarbourList["harbours"][number];
export type TileService = HarbourList["service"];

export function readHarbourList(bytes: Uint8Array): HarbourList {
  let json: unknown;
  try {
    json = JSON.parse(fileText(bytes));
  } catch (error) {
    throw new InputError(`The list of harbours is not JSON in UTF-8 (${messageOf(error)}).`);
  }
  const { data, error } = list.safeParse(json);
  if (data) return data;
  const faults = error.issues
    .slice(0, 10)
    .map(({ path, message }) => `${z.core.toDotPath(path) || "the file"}: ${message}`);
  throw new InputError(`The list of harbours is wrong. ${faults.join("; ")}.`);
}
