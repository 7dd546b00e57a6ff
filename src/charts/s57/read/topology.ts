import { InputError } from "@/bytes/errors";
import type { Edge, EdgeUse, Geometry } from "@/charts/s57/cell";
import { continues } from "@/charts/s57/geometry";
import { int32 } from "@/charts/s57/iso8211/subfields";
import { type Bounds, emptyBounds, include } from "@/charts/s57/read/bounds";
import { MAX_CELL_BYTES, type Parameters } from "@/charts/s57/read/header";
import {
  type CellRecord,
  FEATURE_POINTER_BYTES,
  VECTOR_POINTER_BYTES,
} from "@/charts/s57/read/records";
import type { RecordTable } from "@/charts/s57/read/recordTable";
import type { Rows } from "@/charts/s57/read/rows";

const POINT = 1;
const LINE = 2;
const AREA = 3;
const NONE: Geometry = { kind: "none" };
/** Edges share buffers, since making thousands of small ones is slow. */
const POOL_NUMBERS = 8192;

/** Turns the records' pointers and integers into geometry in degrees. */
export class Topology {
  readonly edges: Edge[] = [];
  /** Pointers that lead nowhere, and rings that do not close. */
  faults = 0;
  bytes = 0;
  /** By their records' places. */
  private readonly built: (Edge | undefined)[];
  /** Four numbers for each of `edges`. */
  private readonly edgeBounds: Float64Array;
  private pool = new Float64Array(0);
  private poolUsed = 0;
  /** The ring or line in hand. A list grown by `push` would keep room for 17 uses. */
  private readonly uses: EdgeUse[] = [];
  private readonly point = new Float64Array(2);

  constructor(
    private readonly records: RecordTable,
    private readonly parameters: Parameters,
    /** Added to western longitudes: 360 for a cell across 180°, otherwise 0. */
    private readonly westShift: number,
  ) {
    this.built = new Array(records.list.length);
    this.edgeBounds = new Float64Array(4 * records.list.length);
  }

  /** A feature's geometry. `bounds` grows to hold it. */
  geometryOf({ primitive, pointers }: CellRecord, bounds: Bounds): Geometry {
    if (pointers.length === 0) return NONE;
    if (primitive === POINT) return this.pointsAt(pointers, bounds);
    if (primitive !== LINE && primitive !== AREA) return NONE;

    const rings: EdgeUse[][] = [];
    const { uses, edgeBounds } = this;
    let count = 0;
    let outerRings = 0;
    for (let at = 0; at < pointers.length; at += FEATURE_POINTER_BYTES) {
      const edge = this.edge(pointers, at);
      if (!edge) {
        this.faults++;
        continue;
      }
      const box = 4 * edge.index;
      include(
        bounds,
        edgeBounds[box],
        edgeBounds[box + 1],
        edgeBounds[box + 2],
        edgeBounds[box + 3],
      );
      const usage = pointers.bytes[pointers.start + at + 6];
      const use = {
        edge,
        reversed: pointers.bytes[pointers.start + at + 5] === 2,
        hidden: usage === 3 || pointers.bytes[pointers.start + at + 7] === 1,
      };
      if (primitive === AREA && count > 0 && !continues(uses[count - 1], use)) this.faults++;
      uses[count++] = use;
      if (primitive === AREA && continues(use, uses[0])) {
        if (usage === 2) rings.push(uses.slice(0, count));
        else rings.splice(outerRings++, 0, uses.slice(0, count));
        count = 0;
      }
    }
    this.bytes += pointers.length * 6;
    if (primitive === LINE) return count > 0 ? { kind: "line", edges: uses.slice(0, count) } : NONE;
    if (count > 0) {
      this.faults++;
      rings.push(uses.slice(0, count));
    }
    return rings.length > 0 ? { kind: "area", rings: rings.slice() } : NONE;
  }

  private pointsAt(pointers: Rows, bounds: Bounds): Geometry {
    const nodes: CellRecord[] = [];
    let count = 0;
    for (let at = 0; at < pointers.length; at += FEATURE_POINTER_BYTES) {
      const node = this.node(pointers, at);
      if (!node) this.faults++;
      else if (nodes.length === 0 || (node.hasDepths && nodes[0].hasDepths)) {
        nodes.push(node);
        count += node.coordinates.length / 12;
      }
    }
    if (nodes.length === 0) return NONE;
    if (!nodes[0].hasDepths) {
      const { point } = this;
      this.decode(nodes[0].coordinates, 8, point, 0, bounds);
      return { kind: "point", lon: point[0], lat: point[1], quality: qualityOf(nodes[0]) };
    }
    const points = this.allocate(count * 3);
    const qualities = new Uint8Array(count);
    let size = 0;
    for (const node of nodes) {
      const from = size;
      size = this.decode(node.coordinates, node.coordinates.length, points, size, bounds, true);
      qualities.fill(qualityOf(node), from / 3, size / 3);
    }
    return { kind: "soundings", points, qualities };
  }

  private node({ bytes, start }: Rows, at: number): CellRecord | undefined {
    const node = this.records.get(bytes[start + at], int32(bytes, start + at + 1));
    return node && node.coordinates.length > 0 ? node : undefined;
  }

  private edge({ bytes, start }: Rows, at: number): Edge | undefined {
    const place = this.records.placeOf(bytes[start + at], int32(bytes, start + at + 1));
    return place < 0 ? undefined : (this.built[place] ??= this.buildEdge(this.records.list[place]));
  }

  private buildEdge(record: CellRecord | undefined): Edge | undefined {
    if (!record || record.hasDepths || record.pointers.length !== 2 * VECTOR_POINTER_BYTES)
      return undefined;
    const { pointers, coordinates } = record;
    const startAt = pointers.bytes[pointers.start + 7] === 2 ? VECTOR_POINTER_BYTES : 0;
    const start = this.node(pointers, startAt);
    const end = this.node(pointers, VECTOR_POINTER_BYTES - startAt);
    if (!start || !end) return undefined;

    const points = this.allocate(coordinates.length / 4 + 4);
    const bounds = emptyBounds();
    this.decode(start.coordinates, 8, points, 0, bounds);
    const size = this.decode(coordinates, coordinates.length, points, 2, bounds);
    this.decode(end.coordinates, 8, points, size, bounds);
    const edge = { index: this.edges.length, points, quality: qualityOf(record) };
    this.edges.push(edge);
    for (let side = 0; side < 4; side++) this.edgeBounds[4 * edge.index + side] = bounds[side];
    return edge;
  }

  /** Writes the first `length` bytes of rows from `out[size]` on, and gives the new size. */
  private decode(
    rows: Rows,
    length: number,
    out: Float64Array,
    size: number,
    bounds: Bounds,
    withDepths = false,
  ): number {
    const { perDegree, perMetre } = this.parameters;
    const { westShift } = this;
    const { bytes, start } = rows;
    let west = Infinity;
    let south = Infinity;
    let east = -Infinity;
    let north = -Infinity;
    for (let at = start, end = start + length; at < end; at += withDepths ? 12 : 8) {
      const lat = int32(bytes, at) / perDegree;
      let lon = int32(bytes, at + 4) / perDegree;
      if (lon < 0) lon += westShift;
      if (lon < west) west = lon;
      if (lon > east) east = lon;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
      out[size++] = lon;
      out[size++] = lat;
      if (withDepths) out[size++] = int32(bytes, at + 8) / perMetre;
    }
    if (north > 90 || south < -90 || east > 360 || west < -360) {
      throw new InputError("The file is damaged: it has a position off the globe.");
    }
    include(bounds, west, south, east, north);
    return size;
  }

  private allocate(numbers: number): Float64Array {
    this.bytes += numbers * 8;
    if (this.bytes > 8 * MAX_CELL_BYTES) throw new InputError("The cell has too many points.");
    if (numbers > POOL_NUMBERS / 8) return new Float64Array(numbers);
    if (this.poolUsed + numbers > this.pool.length) {
      this.pool = new Float64Array(POOL_NUMBERS);
      this.poolUsed = 0;
    }
    return this.pool.subarray(this.poolUsed, (this.poolUsed += numbers));
  }
}

function qualityOf({ attributes }: CellRecord): number {
  return (attributes && Number(attributes.QUAPOS)) || 0;
}
