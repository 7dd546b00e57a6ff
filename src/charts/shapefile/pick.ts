import type { Finding, PickQuery } from "@/charts/chart";
import { depthText } from "@/charts/s52/text";
import type { Rows } from "@/charts/shapefile/dbf";
import type { Shape } from "@/charts/shapefile/files";
import { crossingsAt, distanceToLine } from "@/charts/shapefile/geometry";
import type { ShapeSource } from "@/charts/shapefile/source";
import { worldX, worldY } from "@/geo/mercator";
import { RADIANS } from "@/geo/position";
import type { Job } from "@/jobs/job";

const EQUATOR_M = 40_075_017;
const MOST_FINDINGS = 20;
const DEPTH_CLASSES = { point: "SOUNDG", line: "DEPCNT", area: "DEPARE" };

interface Hit {
  shape: Shape;
  rows: Rows;
  vertex: number;
  distance: number;
}

/** The areas under a finger, or the lines or points within its reach, nearest first. */
export function* pickShapes(source: ShapeSource, query: PickQuery): Job<Finding[]> {
  const { kind } = source.layer;
  const [tapX, y] = [worldX(query.at.lon), worldY(query.at.lat)];
  const reach = query.radiusM / (EQUATOR_M * Math.cos(query.at.lat * RADIANS));
  let hits: Hit[] = [];
  const nearest = () => hits.sort((a, b) => a.distance - b.distance).slice(0, MOST_FINDINGS);
  yield* source.each([tapX - reach, y - reach, tapX + reach, y + reach], (shape, rows, turns) => {
    const hit: Hit = { shape, rows, vertex: 0, distance: Infinity };
    for (const x of turns.map((turn) => tapX - turn)) {
      if (kind === "line") hit.distance = Math.min(hit.distance, distanceToLine(shape, x, y));
      else if (kind === "area") {
        if (crossingsAt(shape, y).filter((at) => at < x).length % 2 === 1) hit.distance = 0;
      } else {
        for (let i = 0; i < shape.xy.length; i += 2) {
          const distance = Math.hypot(shape.xy[i] - x, shape.xy[i + 1] - y);
          if (distance < hit.distance) [hit.distance, hit.vertex] = [distance, i / 2];
        }
      }
    }
    if (hit.distance <= reach && hits.push(hit) > 10 * MOST_FINDINGS) hits = nearest();
  });
  return nearest().map((hit) => findingOf(source, hit, query));
}

function findingOf(source: ShapeSource, hit: Hit, { style }: PickQuery): Finding {
  const { shape, rows, vertex } = hit;
  const { kind } = source.layer;
  const attributes = rows.attributes(shape.row);
  if (kind === "point" && shape.z && !("Z" in attributes)) attributes.Z = shape.z[vertex];
  const depths =
    kind === "area" ? source.depths(shape, rows) : [source.depthAt(shape, rows, vertex)];
  const words = depths.map((depthM) =>
    Number.isNaN(depthM) ? "unknown" : depthText(depthM, style),
  );
  const hasDepth = depths.some((depthM) => !Number.isNaN(depthM));
  const noun = { point: "Sounding", line: "Depth contour", area: "Depth area" }[kind];
  const summary = [source.label(shape, rows), hasDepth && `${noun}, ${words.join(" to ")}`];
  return {
    summary: summary.filter(Boolean).join(": ") || source.name,
    importance: { point: 3, line: 2, area: 1 }[kind],
    role: kind === "area" || hasDepth ? "place" : "mark",
    class: hasDepth ? DEPTH_CLASSES[kind] : source.name,
    attributes,
    details: Object.entries(attributes).flatMap(([label, value]) =>
      value === null ? [] : { label, value: String(value) },
    ),
    attachments: [],
  };
}
