import { z } from "zod";

import { InputError } from "@/bytes/errors";
import { type Bbox, bboxOfTrack, bboxUnion } from "@/geo/bbox";

export interface CatalogueItem {
  id: string;
  title: string;
  /** As written, so perhaps relative to the catalogue. */
  url: string;
  updated: string | null;
  targetFilename: string | null;
  sizeBytes: number | null;
  scale: number | null;
  bbox: Bbox | null;
}

const isoDate = z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()]);

const children = (node: unknown, tag: string): unknown[] => [Object(node)[tag] ?? []].flat();

export function textOf(node: unknown, tag: string): string | null {
  const [text] = children(node, tag);
  return (typeof text === "string" && text.trim()) || null;
}

/** A parsed `<chart>` or `<cell>`, or nothing for one that has been withdrawn. */
export function itemOf(node: unknown): CatalogueItem | undefined {
  if ((textOf(node, "status") ?? "active").toLowerCase() !== "active") return undefined;
  const id = textOf(node, "number") ?? textOf(node, "name");
  if (!id || id.length > 200) throw new InputError("it has no usable <number> or <name>");
  const url = textOf(node, "zipfile_location");
  if (!url) {
    const isManual = textOf(node, "manual_download_url");
    throw new InputError(`${id} ${isManual ? "can only be fetched by hand" : "has no link"}`);
  }
  return {
    id,
    title: (textOf(node, "title") ?? textOf(node, "lname") ?? id).replace(/\s+/g, " "),
    url,
    updated: dateOf(textOf(node, "zipfile_datetime_iso8601"), id),
    targetFilename: textOf(node, "target_filename"),
    sizeBytes: countOf(textOf(node, "zipfile_size")),
    scale: countOf(textOf(node, "cscale")),
    bbox: outlineOf(node, id),
  };
}

const countOf = (text: string | null) => (/^\d{1,15}$/.test(text ?? "") && Number(text)) || null;

/** In UTC to the second, so that dates compare as text. A time with no zone is taken as UTC. */
function dateOf(text: string | null, id: string): string | null {
  if (!text) return null;
  const iso = text.replace(" ", "T").replace(/(T.*[+-]\d\d)(\d\d)$/, "$1:$2");
  if (!isoDate.safeParse(iso).success)
    throw new InputError(`${id} has a date that is not ISO 8601`);
  return new Date(/T[\d:.]+$/.test(iso) ? `${iso}Z` : iso).toISOString().replace(/\.\d+/, "");
}

function outlineOf(node: unknown, id: string): Bbox | null {
  const degrees = (vertex: unknown, tag: string, most: number) => {
    const value = Number(textOf(vertex, tag) ?? NaN);
    if (Math.abs(value) <= most) return value;
    throw new InputError(`${id} has a bad <${tag}> in its outline`);
  };
  const boxes = children(node, "cov")
    .flatMap((cov) => children(cov, "panel"))
    .map((panel) => children(panel, "vertex"))
    .filter((vertices) => vertices.length > 0)
    // NOAA writes the western Pacific as longitudes below -180.
    .map((vertices) =>
      bboxOfTrack(
        vertices.map((each) => ({
          lat: degrees(each, "lat", 90),
          lon: degrees(each, "long", 360),
        })),
      ),
    );
  return boxes.length > 0 ? boxes.reduce(bboxUnion) : null;
}
