import Flatbush from "flatbush";

import { InputError } from "@/bytes/errors";
import { classAcronym } from "@/charts/s57/catalogue";
import type { Cell, Coordinates, Feature } from "@/charts/s57/cell";
import { pointsOf } from "@/charts/s57/geometry";
import { type Bounds, emptyBounds, include } from "@/charts/s57/read/bounds";
import type { Parameters } from "@/charts/s57/read/header";
import { type CellRecord, FEATURE } from "@/charts/s57/read/records";
import type { RecordTable } from "@/charts/s57/read/recordTable";
import { Topology } from "@/charts/s57/read/topology";
import { bboxFromSpan } from "@/geo/bbox";
import type { Job } from "@/jobs/job";

export interface Content extends Pick<
  Cell,
  "features" | "edges" | "bbox" | "coverage" | "bytes" | "search"
> {
  /** How many features have broken geometry. */
  broken: number;
}

const NO_ATTRIBUTES = Object.freeze({});
const NO_RELATED: readonly number[] = [];
const YIELD_BYTES = 32_768;
/** Rough heap sizes of the objects round the coordinates. */
const FEATURE_BYTES = 450;
const EDGE_BYTES = 150;

/** Builds features, geometry and the spatial index from updated records. */
export function* buildContent(records: RecordTable, parameters: Parameters): Job<Content> {
  const sources = records.list.filter((record): record is CellRecord => record?.kind === FEATURE);
  let built = yield* buildFeatures(sources, new Topology(records, parameters, 0));
  if (widthOf(built.extent) > 180 || built.extent[0] < -180) {
    const across = yield* buildFeatures(sources, new Topology(records, parameters, 360));
    if (widthOf(across.extent) > 0 && widthOf(across.extent) <= 180) built = across;
  }
  const { features, boxes, extent, topology, broken } = built;
  if (widthOf(extent) < 0) throw new InputError("The cell has nothing to draw.");
  yield;
  linkRelated(sources, features);
  yield;
  return {
    features,
    edges: topology.edges,
    ...coverageOf(features, boxes, extent),
    search: searchOf(features, boxes, extent),
    bytes: topology.bytes + features.length * FEATURE_BYTES + topology.edges.length * EDGE_BYTES,
    broken,
  };
}

const widthOf = (bounds: Bounds) => bounds[2] - bounds[0];

function* buildFeatures(sources: CellRecord[], topology: Topology) {
  const built = {
    features: [] as Feature[],
    boxes: [] as Bounds[],
    extent: emptyBounds(),
    topology,
    broken: 0,
  };
  const { features, boxes, extent } = built;
  const buildSome = () => {
    const stop = Math.min(sources.length, features.length + 256);
    const mostBytes = topology.bytes + YIELD_BYTES;
    for (let index = features.length; index < stop && topology.bytes < mostBytes; index++) {
      const source = sources[index];
      const { faults } = topology;
      const box = emptyBounds();
      features.push({
        index,
        id: source.id >>> 0,
        class: classAcronym(source.classCode),
        group: source.group,
        attributes: source.attributes ?? NO_ATTRIBUTES,
        geometry: topology.geometryOf(source, box),
        related: NO_RELATED,
      });
      boxes.push(box);
      include(extent, box[0], box[1], box[2], box[3]);
      if (topology.faults > faults) built.broken++;
    }
  };
  while (features.length < sources.length) {
    buildSome();
    yield features.length / sources.length;
  }
  return built;
}

function linkRelated(sources: CellRecord[], features: Feature[]): void {
  const indexes = new Map<string, number>();
  sources.forEach(({ objectName }, index) => indexes.set(objectName, index));
  sources.forEach(({ related }, index) => {
    if (related) features[index].related = related.flatMap((name) => indexes.get(name) ?? []);
  });
}

/** The M_COVR areas that have data, or failing those the extent of everything. */
function coverageOf(features: Feature[], boxes: Bounds[], extent: Bounds) {
  const coverage: Coordinates[] = [];
  const covered = emptyBounds();
  for (const { class: name, attributes, geometry, index } of features) {
    if (name !== "M_COVR" || Number(attributes.CATCOV) !== 1 || geometry.kind !== "area") continue;
    for (const ring of geometry.rings) coverage.push(pointsOf(ring));
    include(covered, ...boxes[index]);
  }
  const [west, south, east, north] = coverage.length > 0 ? covered : extent;
  if (coverage.length === 0) {
    coverage.push(Float64Array.of(west, south, west, north, east, north, east, south, west, south));
  }
  return { coverage, bbox: bboxFromSpan(south, west, north, east - west) };
}

export function searchOf(features: Feature[], boxes: Bounds[], extent: Bounds): Cell["search"] {
  const placed = features.filter((feature) => feature.geometry.kind !== "none");
  return searchIn(indexOf(placed, boxes), placed, extent);
}

function indexOf(placed: Feature[], boxes: Bounds[]): Flatbush {
  const tree = new Flatbush(placed.length);
  for (const { index } of placed) {
    const box = boxes[index];
    tree.add(box[0], box[1], box[2], box[3]);
  }
  tree.finish();
  return tree;
}

/** Finds features in the cell's own order. */
function searchIn(tree: Flatbush, placed: Feature[], extent: Bounds): Cell["search"] {
  return (west, south, east, north) => {
    const width = Math.min(360, east >= west ? east - west : east - west + 360);
    const first =
      width === 360 ? extent[0] : west + 360 * Math.ceil((extent[0] - west - width) / 360);
    let found: number[] = [];
    for (let left = first; left <= extent[2]; left += 360) {
      const more = tree.search(left, south, left + width, north);
      found = found.length === 0 ? more : [...new Set([...found, ...more])];
    }
    return Array.from(Uint32Array.from(found).sort(), (at) => placed[at]);
  };
}
