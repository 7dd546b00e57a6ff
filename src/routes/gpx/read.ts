import iconv from "iconv-lite";
import sax from "sax";

import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import { xmlEncoding } from "@/bytes/xmlText";
import { streamOf } from "@/files/archive/stream";
import type { Job } from "@/jobs/job";
import type { GpxPoint } from "@/routes/gpx/write";

const BYTES_A_STEP = 4096;
/** Each takes more memory than its text, and all but track points are stored one by one. */
const MOST_TRACK_POINTS = 1_000_000;
const MOST_RECORDS = 200_000;
const MOST_DEPTH = 100;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** Faults that change no figure: a bare "&" in a name, and words before or after the XML. */
const HARMLESS = /entity|before first tag|outside of root node/;
/** The path of an element that holds points, and not of one in some maker's extension. */
const HOLDER = /^\/gpx(\/rte|\/trk|\/trk\/trkseg)?$/;

export interface GpxFile {
  waypoints: GpxPoint[];
  routes: { name: string; points: GpxPoint[] }[];
  tracks: { name: string; segments: GpxPoint[][] }[];
}

/** An open element. `named` is the point or line that a <name> in it would name. */
interface Element {
  path: string;
  named?: { name?: string };
}

/** Throws `InputError` at the first fault, so that a file is read whole or not at all. */
export function* readGpx(source: ByteSource): Job<GpxFile> {
  const input = streamOf(source, BYTES_A_STEP);
  const parser = gpxParser();
  let piece = yield* input();
  const decoder = iconv.getDecoder(xmlEncoding(piece ?? new Uint8Array(), "GPX file"));
  for (; piece; piece = yield* input()) parser.write(decoder.write(piece));
  parser.write(decoder.end() ?? "");
  return parser.finish();
}

function gpxParser() {
  const parser = sax.parser(true);
  const file: GpxFile = { waypoints: [], routes: [], tracks: [] };
  const open: Element[] = [{ path: "" }];
  let isGpx = false;
  let [trackPoints, records] = [0, 0];
  let name: string | null = null;

  parser.onerror = ({ message }) => {
    if (HARMLESS.test(message)) return void parser.resume();
    const [cause] = message.split("\n");
    throw new InputError(`The GPX file is broken at line ${parser.line + 1}: ${cause}`);
  };
  parser.ondoctype = (doctype) => {
    if (doctype.includes("<!ENTITY")) {
      throw new InputError("GPX files may not declare XML entities.");
    }
  };
  parser.onopentag = (node) => {
    const tag = node.name.slice(node.name.indexOf(":") + 1).toLowerCase();
    const parent = open[open.length - 1];
    const path = `${parent.path}/${tag}`;
    const named = add(file, path, (node as sax.Tag).attributes);
    if (!named && /^(wpt|rtept|trkpt|rte|trk)$/.test(tag) && HOLDER.test(parent.path)) {
      throw new InputError(`The GPX file has a <${tag}> out of place at line ${parser.line + 1}.`);
    }
    if (open.length > MOST_DEPTH) throw overLimit("100 levels of elements");
    if (tag === "trkpt" || tag === "trkseg") {
      if (++trackPoints > MOST_TRACK_POINTS) throw overLimit("a million track points");
    } else if (named && ++records > MOST_RECORDS) {
      throw overLimit("200,000 waypoints, routes and route points");
    }
    if (path === "/gpx") isGpx = true;
    if (!isGpx) throw notGpx();
    if (tag === "name" && parent.named) name = "";
    open.push({ path, named });
  };
  parser.ontext = parser.oncdata = (text) => {
    if (name !== null) name += text;
  };
  parser.onclosetag = () => {
    open.pop();
    const { named } = open[open.length - 1];
    if (name === null || !named) return;
    // Copied, since in V8 a part of a string keeps all the file's text around it in memory.
    named.name ||= name.trim().replace(/\r\n?/g, "\n").split("").join("");
    name = null;
  };

  return {
    write: (text: string) => void parser.write(text),
    finish(): GpxFile {
      if (!isGpx) throw notGpx();
      if (open.length > 1) throw new InputError("The GPX file is cut off before its end.");
      return file;
    },
  };
}

const overLimit = (limit: string) => new InputError(`The GPX file is over the limit of ${limit}.`);
const notGpx = () => new InputError("This is not a GPX file: it has no <gpx> element.");

function pushed<T>(list: T[], item: T): T {
  list.push(item);
  return item;
}

/** Adds the element to the file, and gives it if it is a point or a line. */
function add(file: GpxFile, path: string, attributes: Record<string, string>): Element["named"] {
  const { waypoints, routes, tracks } = file;
  switch (path) {
    case "/gpx/trk/trkseg/trkpt":
    case "/gpx/trk/trkpt": {
      const { segments } = tracks[tracks.length - 1];
      const points = segments[segments.length - 1] ?? pushed(segments, []);
      const label = () => `Point ${segments.flat().length + 1} of track ${tracks.length}`;
      return pushed(points, pointOf(attributes, label));
    }
    case "/gpx/rte/rtept": {
      const { points } = routes[routes.length - 1];
      const label = () => `Point ${points.length + 1} of route ${routes.length}`;
      return pushed(points, pointOf(attributes, label));
    }
    case "/gpx/wpt": {
      const label = () => `Waypoint ${waypoints.length + 1}`;
      return pushed(waypoints, pointOf(attributes, label));
    }
    case "/gpx/rte":
      return pushed(routes, { name: "", points: [] });
    case "/gpx/trk":
      return pushed(tracks, { name: "", segments: [] });
    case "/gpx/trk/trkseg":
      tracks[tracks.length - 1].segments.push([]);
  }
}

function pointOf(attributes: Record<string, string>, label: () => string): GpxPoint {
  return {
    name: "",
    lat: degrees(attributes.lat ?? attributes.LAT ?? attributes.Lat, "latitude", 90, label),
    lon: degrees(attributes.lon ?? attributes.LON ?? attributes.Lon, "longitude", 180, label),
  };
}

/** Some programs write the decimal comma of their language. */
function degrees(text: string | undefined, what: string, limit: number, label: () => string) {
  if (text === undefined) throw new InputError(`${label()} has no ${what}.`);
  const value = Number(text.replace(",", "."));
  if (DECIMAL.test(text.trim()) && Math.abs(value) <= limit) return value;
  throw new InputError(
    `${label()} has the ${what} "${text.slice(0, 30)}", which is not a number from -${limit} to ${limit}.`,
  );
}
