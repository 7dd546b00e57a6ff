import { XMLParser, XMLValidator } from "fast-xml-parser";

import { InputError } from "@/bytes/errors";
import { xmlText } from "@/bytes/xmlText";
import type { GpxContent, GpxPoint } from "@/routes/gpx/write";

type XmlNode = { [child: string]: unknown };

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Throws `InputError` at the first fault, so that a file is read whole or not at all. */
export function readGpx(bytes: Uint8Array): Required<GpxContent> {
  const [gpx] = children(parse(xmlText(bytes, "GPX file").trimStart()), "gpx");
  if (!gpx) throw new InputError("This is not a GPX file: it has no <gpx> element.");
  return {
    waypoints: children(gpx, "wpt").map((node, i) => pointOf(node, `Waypoint ${i + 1}`)),
    routes: children(gpx, "rte").map((route, i) =>
      lineOf(route, children(route, "rtept"), `route ${i + 1}`),
    ),
    tracks: children(gpx, "trk").map((track, i) => {
      const nodes = children(track, "trkseg").flatMap((part) => children(part, "trkpt"));
      return lineOf(track, nodes, `track ${i + 1}`);
    }),
  };
}

function parse(xml: string): XmlNode {
  if (/<!ENTITY/.test(xml)) throw new InputError("GPX files may not declare XML entities.");
  const verdict = XMLValidator.validate(xml);
  if (verdict !== true) {
    const { line, msg } = verdict.err;
    throw new InputError(
      /<gpx\b/.test(xml) && !/<\/gpx>/.test(xml)
        ? "The GPX file is cut off before its end."
        : `The GPX file is broken at line ${line}: ${msg}`,
    );
  }
  return new XMLParser({
    ignoreAttributes: false,
    removeNSPrefix: true,
    parseTagValue: false,
    // Also turns on numbered characters, such as &#233;.
    htmlEntities: true,
  }).parse(xml);
}

/** An empty element is parsed as "", and still counts. */
const children = (node: XmlNode, tag: string): XmlNode[] =>
  [node[tag] ?? []].flat().map((child) => Object(child));

function nameOf(node: XmlNode): string {
  const [name] = [node.name ?? ""].flat();
  return String(typeof name === "string" ? name : ((name as XmlNode)["#text"] ?? "")).trim();
}

const lineOf = (line: XmlNode, nodes: XmlNode[], label: string) => ({
  name: nameOf(line),
  points: nodes.map((node, i) => pointOf(node, `Point ${i + 1} of ${label}`)),
});

function pointOf(node: XmlNode, label: string): GpxPoint {
  const degrees = (value: unknown, what: string, limit: number) => {
    if (typeof value !== "string") throw new InputError(`${label} has no ${what}.`);
    if (DECIMAL.test(value) && Math.abs(Number(value)) <= limit) return Number(value);
    throw new InputError(
      `${label} has the ${what} "${value.slice(0, 30)}", which is not a number from -${limit} to ${limit}.`,
    );
  };
  return {
    name: nameOf(node),
    lat: degrees(node["@_lat"], "latitude", 90),
    lon: degrees(node["@_lon"], "longitude", 180),
  };
}
