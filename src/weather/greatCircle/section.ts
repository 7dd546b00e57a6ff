import { strFromU8, strToU8 } from "fflate";

import { joinBytes, viewOf } from "@/bytes/source";
import { wrap180 } from "@/geo/position";
import type { Forecast } from "@/weather/forecast";
import type { GribIndex } from "@/weather/grib/field";
import { hasMark, MARKS } from "@/weather/grib/marks";
import type { Corridor } from "@/weather/greatCircle/corridor";

// The layout is in docs/reference/great-circle-format.md.
const HAS_DEPARTURE = 1;
const HAS_SPEEDS = 2;
const KEEPS_START = 4;
/** Any other flag belongs to a later layout, whose numbers would be misread. */
const KNOWN_FLAGS = HAS_DEPARTURE | HAS_SPEEDS | KEEPS_START;
const PER_DEGREE = 1e5;
const NAME_CHARACTERS = 60;
const LATEST_MS = Date.UTC(10000, 0);

export interface CorridorDescription {
  corridor: Corridor;
  /** The source models' names, the first choice first. */
  models: readonly string[];
}

/**
 * The `local` bytes of a great-circle message. Give the corridor and models for a file's first
 * message only: the rest carry just the mark, which costs next to nothing once gzipped.
 */
export function writeCorridorSection({
  corridor,
  models = [],
  isSample = false,
}: Partial<CorridorDescription> & { isSample?: boolean } = {}): Uint8Array {
  const mark = isSample
    ? MARKS.greatCircleSample
    : joinBytes([MARKS.greatCircle, Uint8Array.of(0)]);
  if (!corridor) return mark;
  const { via, halfWidthNm, departureMs, speedRangeKn, keepsStart } = corridor;
  const numbers = [
    halfWidthNm * 1000,
    ...(departureMs === undefined ? [] : [Math.floor(departureMs / 1e6), departureMs % 1e6]),
    ...(speedRangeKn ?? []).map((kn) => kn * 1000),
    via.length,
    ...via.flatMap(({ lat, lon }) => [lat * PER_DEGREE, wrap180(lon) * PER_DEGREE]),
  ];
  const body = new Uint8Array(1 + 4 * numbers.length);
  body[0] =
    (departureMs === undefined ? 0 : HAS_DEPARTURE) |
    (speedRangeKn ? HAS_SPEEDS : 0) |
    (keepsStart ? KEEPS_START : 0);
  numbers.forEach((value, at) => viewOf(body).setInt32(1 + 4 * at, Math.round(value)));
  const names = models.map((name) => Array.from(name).slice(0, NAME_CHARACTERS).join(""));
  const described = joinBytes([body, strToU8(names.join("\n"))]);
  return joinBytes([mark, described, checkOf(described)]);
}

/** Nothing for a bare mark or a damaged section. The file's values are read without it. */
export function readCorridorSection(local: Uint8Array): CorridorDescription | undefined {
  const body = local.subarray(MARKS.greatCircleSample.length, -2);
  const check = local.subarray(-2);
  if (body.length === 0 || checkOf(body).some((byte, at) => byte !== check[at])) return undefined;
  const flags = body[0];
  if (flags & ~KNOWN_FLAGS) return undefined;
  let at = 1;
  const next = () => ((at += 4) <= body.length ? viewOf(body).getInt32(at - 4) : NaN);

  const corridor: Corridor = { via: [], halfWidthNm: next() / 1000 };
  if (flags & HAS_DEPARTURE) corridor.departureMs = next() * 1e6 + next();
  if (flags & HAS_SPEEDS) corridor.speedRangeKn = [next() / 1000, next() / 1000];
  if (flags & KEEPS_START) corridor.keepsStart = true;
  const length = next();
  if (!(length >= 2 && at + 8 * length <= body.length)) return undefined;
  corridor.via = Array.from({ length }, () => ({
    lat: next() / PER_DEGREE,
    lon: next() / PER_DEGREE,
  }));
  const models = strFromU8(body.subarray(at)).split("\n").filter(Boolean);
  return isPlausible(corridor) ? { corridor, models } : undefined;
}

function isPlausible({ via, halfWidthNm, departureMs = 0, speedRangeKn }: Corridor): boolean {
  const [slowKn, fastKn] = speedRangeKn ?? [0, 0];
  return (
    via.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180) &&
    halfWidthNm > 0 &&
    halfWidthNm <= 5400 &&
    Math.abs(departureMs) < LATEST_MS &&
    slowKn >= 0 &&
    fastKn >= slowKn
  );
}

/** Fletcher's sums, so that a changed byte cannot move the outline. */
function checkOf(bytes: Uint8Array): Uint8Array {
  let [low, high] = [1, 0];
  for (const byte of bytes) {
    low = (low + byte) & 0xff;
    high = (high + low) & 0xff;
  }
  return Uint8Array.of(high, low);
}

const descriptions = new WeakMap<GribIndex, CorridorDescription | undefined>();

/** What a great-circle file says of itself: the same object each time. */
export function descriptionOf(index: GribIndex): CorridorDescription | undefined {
  if (!descriptions.has(index)) {
    const marked = index.fields.filter((field) => hasMark(field, "greatCircle"));
    descriptions.set(
      index,
      marked.map(({ local }) => local && readCorridorSection(local)).find(Boolean),
    );
  }
  return descriptions.get(index);
}

/** The corridor of a file, or of the first file in a forecast that has one. */
export function corridorOf(source: GribIndex | Forecast): Corridor | undefined {
  const indexes = "files" in source ? source.files.map(({ index }) => index) : [source];
  return indexes.map((index) => descriptionOf(index)?.corridor).find(Boolean);
}
