import { InputError } from "@/bytes/errors";
import { viewOf } from "@/bytes/source";

export const HEADER_BYTES = 100;
export const RECORD_HEADER_BYTES = 8;
const FILE_CODE = 9994;
const MULTIPATCH = 31;

export type ShapeKind = "point" | "line" | "area";

/** By a type's last digit. The tens add Z (1) or M (2). */
const KINDS: Record<number, ShapeKind> = { 1: "point", 3: "line", 5: "area", 8: "point" };

export interface Geometry {
  /** Pairs of x and y. Empty for a null shape. */
  xy: Float64Array;
  z: Float64Array | null;
  /** The vertex at which each part starts, and then the count of vertices. */
  parts: number[];
}

export interface ShpHeader {
  shapeType: number;
  kind: ShapeKind;
  hasZ: boolean;
  statedBytes: number;
  /** Of its bounds, in its own coordinates. */
  middle: { x: number; y: number };
}

const NOTHING: Geometry = { xy: new Float64Array(0), z: null, parts: [0] };

export function startsLikeShapes(head: Uint8Array): boolean {
  return head.length >= HEADER_BYTES && viewOf(head).getInt32(0) === FILE_CODE;
}

export function readHeader(head: Uint8Array): ShpHeader {
  if (!startsLikeShapes(head)) throw new InputError("This is not a shapefile: it has no header.");
  const view = viewOf(head);
  const shapeType = view.getUint32(32, true);
  if (shapeType === 0) throw new InputError("The shapefile holds no shapes.");
  const kind = shapeType < 30 ? KINDS[shapeType % 10] : undefined;
  if (!kind) {
    const what = shapeType === MULTIPATCH ? "3D surfaces" : `shapes of unknown type ${shapeType}`;
    throw new InputError(`It holds ${what}. Fairlead draws points, lines and polygons.`);
  }
  const hasZ = shapeType > 10 && shapeType < 20;
  const between = (at: number) => (view.getFloat64(at, true) + view.getFloat64(at + 16, true)) / 2;
  const middle = { x: between(36), y: between(44) };
  return { shapeType, kind, hasZ, middle, statedBytes: 2 * view.getUint32(24) };
}

/** One record's content, or null if it is damaged. Measures come last, and are not needed. */
export function readGeometry(
  view: DataView,
  start: number,
  length: number,
  { shapeType, kind, hasZ }: ShpHeader,
): Geometry | null {
  if (length < 4) return null;
  const type = view.getUint32(start, true);
  if (type === 0) return NOTHING;
  if (type !== shapeType) return null;
  const isSingle = type % 10 === 1;
  let [at, count, partCount] = [4, 1, 0];
  if (!isSingle) {
    at = kind === "point" ? 40 : 44;
    if (length < at) return null;
    count = view.getUint32(start + at - 4, true);
    if (kind !== "point") partCount = view.getUint32(start + 36, true);
    if (count === 0) return NOTHING;
  }
  const pointsAt = at + 4 * partCount;
  const zAt = pointsAt + 16 * count + (isSingle ? 0 : 16);
  if ((hasZ ? zAt + 8 * count : pointsAt + 16 * count) > length) return null;
  const parts = [0];
  for (let i = 1; i < partCount; i++) {
    const first = view.getUint32(start + at + 4 * i, true);
    if (first < parts[i - 1] || first > count) return null;
    parts.push(first);
  }
  parts.push(count);
  const z = hasZ ? doubles(view, start + zAt, count) : null;
  return { xy: doubles(view, start + pointsAt, 2 * count), z, parts };
}

function doubles(view: DataView, at: number, count: number): Float64Array {
  const values = new Float64Array(count);
  for (let i = 0; i < count; i++) values[i] = view.getFloat64(at + 8 * i, true);
  return values;
}
