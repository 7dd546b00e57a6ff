import type { Cell, Coordinates, Feature } from "@/charts/s57/cell";
import { pointsOf } from "@/charts/s57/geometry";
import { type Bbox, bboxWidthDeg } from "@/geo/bbox";
import { keepSide } from "@/geo/clip";
import type { LandShape } from "@/geo/land";
import { RADIANS } from "@/geo/position";
import type { Job } from "@/jobs/job";

/** Land, and what is built on the water: breakwaters, piers, causeways, dams and platforms. */
const SOLID = new Set(
  "LNDARE SLCONS CAUSWY DAMCON DYKCON PONTON FLODOC HULKES PYLONS OFSPLF".split(" "),
);
/** These are solid if WATLEV says that they are partly or always dry. */
const SOLID_IF_DRY = new Set(["UWTROC", "OBSTRN", "WRECKS"]);
/** A point has no size, and a leg would never meet it. This is about 20 m. */
const POINT_REACH_DEG = 20 / 111_000;

const isSolid = ({ class: name, attributes: { WATLEV } }: Feature) =>
  SOLID.has(name) || (SOLID_IF_DRY.has(name) && (WATLEV === "1" || WATLEV === "2"));

/** The ground in a cell that a route must keep off. */
export function* cellLand(cell: Cell, box: Bbox): Job<LandShape[]> {
  const [south, west, north] = box;
  const shapes: LandShape[] = [];
  for (const feature of cell.search(west, south, west + bboxWidthDeg(box), north)) {
    if (!isSolid(feature)) continue;
    for (const shape of shapesOf(feature)) shapes.push(...cutAt180(shape));
    yield;
  }
  return shapes;
}

function shapesOf({ geometry }: Feature): LandShape[] {
  switch (geometry.kind) {
    case "area":
      return [{ kind: "area", rings: geometry.rings.map((ring) => pointsOf(ring)) }];
    case "line":
      return [{ kind: "line", rings: geometry.edges.map(({ edge }) => edge.points) }];
    case "point": {
      const { lon, lat } = geometry;
      const [x, y] = [POINT_REACH_DEG / Math.cos(lat * RADIANS), POINT_REACH_DEG];
      const ring = Float64Array.of(lon - x, lat, lon, lat + y, lon + x, lat, lon, lat - y);
      return [{ kind: "area", rings: [ring] }];
    }
    default:
      return [];
  }
}

/** A cell's longitudes run on past 180°, and a route's land must not. */
function cutAt180(shape: LandShape): LandShape[] {
  const { kind, rings } = shape;
  if (rings.every(isInRange)) return [shape];
  return [-360, 0, 360].flatMap((shift) => {
    const cut = rings
      .map((ring) => ring.map((value, i) => (i % 2 === 0 ? value + shift : value)))
      .flatMap((ring) => (kind === "area" ? [ring] : segmentsOf(ring)))
      .map((ring) => Float64Array.from(keepSide(keepSide(ring, 0, 180, -1), 0, -180, 1)))
      .filter((ring) => ring.length >= 4);
    return cut.length > 0 ? [{ kind, rings: cut }] : [];
  });
}

function isInRange(ring: Coordinates): boolean {
  for (let i = 0; i < ring.length; i += 2) if (Math.abs(ring[i]) > 180) return false;
  return true;
}

/** Cut whole, a line would gain a stretch along the meridian. */
function segmentsOf(line: Coordinates): Coordinates[] {
  return Array.from({ length: line.length / 2 - 1 }, (_, i) => line.subarray(2 * i, 2 * i + 4));
}
