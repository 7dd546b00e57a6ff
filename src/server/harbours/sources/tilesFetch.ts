import { setTimeout as sleep } from "node:timers/promises";

import { InputError } from "@/bytes/errors";
import { formatOf } from "@/charts/mbtiles/tileFile";
import type { TileAddress } from "@/map/tiles";
import { type Ask, type Upstream, UpstreamError } from "@/server/harbours/upstream";

const GAP_STATUSES = [404, 410];
// Only these are repeated, because an exception's own words may quote the request and its key.
const KNOWN_CODES = [
  "LayerNotDefined",
  "StyleNotDefined",
  "InvalidCRS",
  "InvalidSRS",
  "InvalidFormat",
  "InvalidParameterValue",
  "MissingParameterValue",
  "OperationNotSupported",
  "TileOutOfRange",
  "NoApplicableCode",
];
const OGC_CODE = new RegExp(`code=["'](${KNOWN_CODES.join("|")})["']`, "i");

/** Lets callers through one at a time. Timed from the last release, so a stall makes no burst. */
export function pacer(perSecond: number): () => Promise<void> {
  let rested: Promise<void> = Promise.resolve();
  return () => {
    const turn = rested;
    rested = turn.then(() => sleep(1000 / perSecond));
    return turn;
  };
}

/** A picture, or null where the service has none. Anything else in its place is an error. */
export async function fetchPicture(
  source: Upstream,
  address: string,
  { zoom, x, y }: TileAddress,
  ask: Ask,
): Promise<Uint8Array | null> {
  const answer = await source.bytes(address, ask).catch((error) => {
    if (error instanceof UpstreamError && GAP_STATUSES.includes(error.status ?? 0)) return null;
    throw error;
  });
  if (!answer?.body.length) return null;
  const bytes = Buffer.from(answer.body);
  const instead = (what: string) =>
    new InputError(`The chart source sent ${what} in place of tile ${zoom}/${x}/${y}.`);

  const format = formatOf(bytes);
  if (format && format !== "pbf") {
    if (!isWhole(format, bytes)) throw instead("part of a picture");
    return answer.body;
  }
  const text = bytes.toString("latin1", 0, 4096);
  if (/<(\w+:)?(Service)?Exception/.test(text)) {
    const code = OGC_CODE.exec(text)?.[1];
    if (code === "TileOutOfRange") return null;
    throw instead(code ? `a service exception (${code})` : "a service exception");
  }
  const isPage = /<(!doctype html|html|head|body)\b/i.test(text);
  throw instead(isPage ? "a web page" : "something other than PNG, JPEG or WebP");
}

/** A reply with no stated length can be cut without the connection showing it. */
function isWhole(format: "png" | "jpg" | "webp", bytes: Buffer): boolean {
  if (format === "webp") return bytes.readUInt32LE(4) + 8 <= bytes.length;
  return bytes.includes(format === "png" ? "IEND" : "\xff\xd9", 0, "latin1");
}
