import type { TileFeature } from "@/charts/mbtiles/vector/decode";
import type { Cell, Edge, EdgeUse, Feature, Geometry } from "@/charts/s57/cell";
import { type Bounds, emptyBounds, include } from "@/charts/s57/read/bounds";
import { searchOf } from "@/charts/s57/read/content";
import { latAtY, lonAtX } from "@/geo/mercator";
import type { TileAddress } from "@/map/tiles";

const FEATURE_BYTES = 600;
/** A number is held in degrees, and again once projected. */
const NUMBER_BYTES = 12;

/** Gathers a tile's features as a cell, so that the S-57 painter and picker can take them. */
export class CellBuilder {
  private readonly features: Feature[] = [];
  private readonly edges: Edge[] = [];
  private readonly boxes: Bounds[] = [];
  private readonly extent = emptyBounds();
  private box = emptyBounds();
  private bytes = 0;

  constructor(private readonly tile: TileAddress) {}

  /** Gives a feature for each point or polygon. With `depthM`, points are soundings. */
  add(
    source: TileFeature,
    what: Pick<Feature, "class" | "attributes">,
    depthM?: number,
  ): Feature[] {
    const first = this.features.length;
    for (const geometry of this.geometriesOf(source, depthM)) {
      const index = this.features.length;
      const group = /^(DEPARE|DRGARE|LNDARE|UNSARE)$/.test(what.class) ? 1 : 2;
      this.features.push({
        class: what.class,
        attributes: what.attributes,
        index,
        id: index,
        group,
        geometry,
        related: [],
      });
      this.boxes.push(this.box);
      include(this.extent, this.box[0], this.box[1], this.box[2], this.box[3]);
      this.box = emptyBounds();
      this.bytes += FEATURE_BYTES;
    }
    return this.features.slice(first);
  }

  finish(): Cell {
    const { features, edges, boxes, extent, bytes } = this;
    const [west, south, east, north] = this.place([0, 1, 1, 0]);
    return {
      name: "tile",
      edition: 0,
      updateNumber: 0,
      date: "",
      band: 0,
      scale: 0,
      bbox: [south, west, north, east],
      coverage: [],
      cancelled: false,
      warnings: [],
      features,
      edges,
      bytes,
      search: features.length > 0 ? searchOf(features, boxes, extent) : () => [],
    };
  }

  private *geometriesOf({ kind, paths }: TileFeature, depthM?: number): Generator<Geometry> {
    if (kind === "area") {
      for (const rings of polygonsOf(paths)) {
        yield { kind, rings: rings.map((ring) => this.edgesOf(ring, true)) };
      }
    } else if (kind === "line") {
      for (const path of paths) if (path.length >= 4) yield { kind, edges: this.edgesOf(path) };
    } else {
      for (const [x, y] of paths) {
        // A point in the margin is the neighbour's.
        if (x < 0 || x >= 1 || y < 0 || y >= 1) continue;
        const [lon, lat] = this.place([x, y]);
        yield depthM === undefined
          ? { kind, lon, lat, quality: 0 }
          : { kind: "soundings", points: Float64Array.of(lon, lat, depthM), qualities: SURVEYED };
      }
    }
  }

  /** Where the tile's side cut a ring, the edge is hidden: it is no shore or limit. */
  private edgesOf(path: number[], isRing = false): EdgeUse[] {
    const uses: EdgeUse[] = [];
    let start = 0;
    for (let i = 2; i < path.length; i += 2) {
      const hidden = isRing && isBeyond(path, i - 2);
      if (i + 2 < path.length && hidden === (isRing && isBeyond(path, i))) continue;
      const points = this.place(path.slice(start, i + 2));
      const edge = { index: this.edges.length, points, quality: 0 };
      this.edges.push(edge);
      uses.push({ edge, reversed: false, hidden });
      start = i;
    }
    return uses;
  }

  /** Turns a path to degrees, and grows the box of the feature in hand to hold it. */
  private place(path: number[]): Float64Array {
    const { zoom, x, y } = this.tile;
    const side = 2 ** zoom;
    const points = new Float64Array(path.length);
    for (let i = 0; i < path.length; i += 2) {
      const lon = (points[i] = lonAtX((x + path[i]) / side));
      const lat = (points[i + 1] = latAtY((y + path[i + 1]) / side));
      include(this.box, lon, lat, lon, lat);
    }
    this.bytes += path.length * NUMBER_BYTES;
    return points;
  }
}

const SURVEYED = new Uint8Array(1);

/** Whether the segment from `at` lies on or past one side of the tile. */
function isBeyond(path: number[], at: number): boolean {
  const x0 = path[at];
  const y0 = path[at + 1];
  const x1 = path[at + 2];
  const y1 = path[at + 3];
  return (
    (x0 <= 0 && x1 <= 0) || (x0 >= 1 && x1 >= 1) || (y0 <= 0 && y1 <= 0) || (y0 >= 1 && y1 >= 1)
  );
}

/** A ring wound like the first starts a polygon, and the others are its holes. */
function polygonsOf(rings: number[][]): number[][][] {
  const polygons: number[][][] = [];
  let outerSign = 0;
  for (const ring of rings) {
    let area = 0;
    for (let i = 2; i < ring.length; i += 2) {
      area += ring[i - 2] * ring[i + 1] - ring[i] * ring[i - 1];
    }
    if (area === 0) continue;
    outerSign ||= Math.sign(area);
    if (Math.sign(area) === outerSign) polygons.push([ring]);
    else polygons[polygons.length - 1].push(ring);
  }
  return polygons;
}
