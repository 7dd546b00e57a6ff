import { InputError, messageOf } from "@/bytes/errors";
import { type Bbox, bboxesMeet } from "@/geo/bbox";
import { clamp } from "@/geo/clamp";
import type { LandShape, LandSource } from "@/geo/land";

/** Land from the polygons and lines of a GeoJSON text. */
export function geoJsonLand(name: string, text: string): LandSource {
  let root: unknown;
  try {
    root = JSON.parse(text);
  } catch (error) {
    throw new InputError(`Not GeoJSON: ${messageOf(error)}`);
  }
  const shapes = shapesOf(root).filter((shape) => shape.rings.some((ring) => ring.length >= 4));
  if (shapes.length === 0) throw new InputError("The GeoJSON has no polygons or lines");

  const byLatitude = Array.from({ length: 181 }, (): { shape: LandShape; box: Bbox }[] => []);
  for (const shape of shapes) {
    const box = boxOf(shape);
    for (let lat = Math.floor(box[0]); lat <= box[2]; lat++)
      byLatitude[lat + 90].push({ shape, box });
  }
  return {
    name,
    *shapesIn(wanted) {
      const found = new Set<LandShape>();
      for (let lat = Math.floor(wanted[0]); lat <= wanted[2]; lat++) {
        for (const { shape, box } of byLatitude[lat + 90] ?? []) {
          if (bboxesMeet(box, wanted)) found.add(shape);
        }
      }
      return [...found];
    },
  };
}

function shapesOf(node: unknown): LandShape[] {
  if (node === null) return [];
  const { type, coordinates, features, geometry, geometries } = Object(node);
  const area = (rings: unknown): LandShape => ({ kind: "area", rings: listOf(rings).map(ringOf) });
  const line = (points: unknown): LandShape => ({ kind: "line", rings: [ringOf(points)] });
  switch (type) {
    case "FeatureCollection":
      return listOf(features).flatMap(shapesOf);
    case "GeometryCollection":
      return listOf(geometries).flatMap(shapesOf);
    case "Feature":
      return shapesOf(geometry);
    case "Polygon":
      return [area(coordinates)];
    case "MultiPolygon":
      return listOf(coordinates).map(area);
    case "LineString":
      return [line(coordinates)];
    case "MultiLineString":
      return listOf(coordinates).map(line);
    case "Point":
    case "MultiPoint":
      return [];
    default:
      throw new InputError(`Not GeoJSON: an object has the type ${JSON.stringify(type ?? null)}`);
  }
}

function listOf(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  throw new InputError("Not GeoJSON: a list of features or coordinates is missing");
}

function ringOf(value: unknown): Float64Array {
  const points = listOf(value);
  const ring = new Float64Array(points.length * 2);
  points.forEach((point, i) => {
    const [lon, lat] = listOf(point);
    if (
      typeof lon !== "number" ||
      typeof lat !== "number" ||
      Math.abs(lon) > 180.001 ||
      Math.abs(lat) > 90
    ) {
      throw new InputError(
        `${JSON.stringify([lon, lat])} is not a longitude and latitude in degrees`,
      );
    }
    ring[i * 2] = clamp(lon, -180, 180);
    ring[i * 2 + 1] = lat;
  });
  return ring;
}

function boxOf({ rings }: LandShape): Bbox {
  let [south, west, north, east] = [90, 180, -90, -180];
  for (const ring of rings) {
    for (let i = 0; i < ring.length; i += 2) {
      west = Math.min(west, ring[i]);
      east = Math.max(east, ring[i]);
      south = Math.min(south, ring[i + 1]);
      north = Math.max(north, ring[i + 1]);
    }
  }
  return [south, west, north, east];
}
