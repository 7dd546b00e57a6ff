import { z } from "zod";

import { endpoint } from "@/api/endpoint";

/** Sent with every chart, whole or in part. Each speaks of the whole file. */
export const HARBOUR_HEADERS = {
  /** In bytes. */
  length: "X-Harbour-Length",
  /** In hexadecimal. In quotes it is also the ETag, which `If-Range` takes. */
  sha256: "X-Harbour-Sha256",
  /** The file's `editionDate`, if it has one. Older than the entry's while the source is down. */
  version: "X-Harbour-Edition",
} as const;

/** A chart that the server is still fetching is answered with this status. Ask again. */
export const STILL_FETCHING = 503;

const MAX_ROUTE_POINTS = 1000;

const lat = z.number().min(-90).max(90);
const lon = z.number().min(-180).max(180);

const bboxSchema = z
  .tuple([lat, lon, lat, lon])
  .refine(([south, , north]) => south <= north, "South must not be above north.")
  .readonly()
  .describe("South, west, north, east. East is less than west across 180°.");

export const harbourEntrySchema = z.object({
  id: z.string().min(1).max(200).describe("The same from one edition to the next."),
  name: z.string().min(1),
  country: z.string().nullable(),
  bbox: bboxSchema.nullable().describe("Null until the server has learnt where the chart is."),
  scale: z.number().positive().nullable().describe("The N of 1:N."),
  editionDate: z.string().nullable().describe("An ISO date or time. A later one is an update."),
  sizeBytes: z.number().nonnegative().nullable(),
  format: z.string().nullable().describe("Such as kap, s57, mbtiles or geotiff."),
  attribution: z.string().nullable(),
  licence: z.string().nullable(),
});

export type HarbourEntry = z.infer<typeof harbourEntrySchema>;

const harbourQuerySchema = z.object({
  name: z.string().max(200).optional().describe("Words of the name or country, in any order."),
  bbox: bboxSchema.optional(),
  near: z
    .array(z.object({ lat, lon }))
    .min(1)
    .max(MAX_ROUTE_POINTS)
    .readonly()
    .optional()
    .describe("One point, or the points of a route. The nearest charts come first."),
  withinM: z.number().nonnegative().optional().describe("From `near`. No limit if absent."),
  offset: z.int().min(0).optional(),
  limit: z.int().min(1).max(500).optional().describe("50 if absent."),
});

export type HarbourQuery = z.infer<typeof harbourQuerySchema>;

const harbourPageSchema = z.object({
  entries: z.array(harbourEntrySchema.extend({ distanceM: z.number().optional() })),
  total: z.int().describe("On all pages."),
  unplaced: z.int().describe("Left out of a search by place because they have no bounds yet."),
});

export type HarbourPage = z.infer<typeof harbourPageSchema>;

const { shape } = harbourEntrySchema;
const textIndex = z.int().describe("An index into `texts`.");

const packedCatalogueSchema = z.object({
  revision: z.string().describe("Changes with any entry."),
  texts: z.array(z.string().nullable()),
  rows: z
    .array(
      z.tuple([
        ...[shape.id, shape.name, shape.bbox, shape.scale, shape.sizeBytes],
        ...[textIndex, textIndex, textIndex, textIndex, textIndex],
      ] as const),
    )
    .nullable()
    .describe(
      "id, name, bbox, scale, sizeBytes, country, editionDate, format, attribution, licence. " +
        "Null if the revision is the one `known`.",
    ),
});

/** The entries without their keys, and with each repeated text once. */
export type PackedCatalogue = z.infer<typeof packedCatalogueSchema>;

export function packCatalogue(entries: readonly HarbourEntry[], revision: string): PackedCatalogue {
  const texts = new Map<string | null, number>();
  const at = (text: string | null) => texts.get(text) ?? texts.set(text, texts.size).size - 1;
  const rows: PackedCatalogue["rows"] = entries.map((each) => [
    ...([each.id, each.name, each.bbox, each.scale, each.sizeBytes] as const),
    ...([at(each.country), at(each.editionDate), at(each.format)] as const),
    ...([at(each.attribution), at(each.licence)] as const),
  ]);
  return { revision, texts: [...texts.keys()], rows };
}

export function unpackCatalogue({ texts, rows }: PackedCatalogue): HarbourEntry[] {
  return (rows ?? []).map(([id, name, bbox, scale, sizeBytes, ...indexes]) => {
    const [country, editionDate, format, attribution, licence] = indexes.map((at) => texts[at]);
    return { id, name, country, bbox, scale, editionDate, sizeBytes, format, attribution, licence };
  });
}

const params = z.object({ id: shape.id });

export const getHarbourCatalogue = endpoint({
  method: "get",
  path: "/harbours/catalogue",
  summary: "List every harbour chart, compactly, for use offline",
  neverBySatellite: true,
  access: "full",
  query: z.object({ known: z.string().optional().describe("The revision already held.") }),
  reply: packedCatalogueSchema,
  rateLimit: { calls: 60, seconds: 60 },
});

export const searchHarbours = endpoint({
  method: "post",
  path: "/harbours/search",
  summary: "Find harbour charts by name, box, or distance from a point or a route",
  access: "full",
  body: harbourQuerySchema,
  reply: harbourPageSchema,
});

export const getHarbour = endpoint({
  method: "get",
  path: "/harbours/charts/{id}",
  summary: "Describe one harbour chart",
  access: "full",
  params,
  reply: harbourEntrySchema,
});

export const getHarbourPreview = endpoint({
  method: "get",
  path: "/harbours/charts/{id}/preview",
  summary: "Draw a small picture of a harbour chart",
  neverBySatellite: true,
  access: "full",
  params,
  reply: "image/png",
});

/** Honours `Range`. `Content-Disposition` has a name for the file. */
export const downloadHarbour = endpoint({
  method: "get",
  path: "/harbours/charts/{id}/file",
  summary: "Download a harbour chart",
  neverBySatellite: true,
  access: "full",
  params,
  reply: "application/octet-stream",
});
