import { type Bbox, bboxWidthDeg } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";

export function boxOutline(bbox: Bbox): GeoPoint[] {
  const [south, west, north] = bbox;
  const east = west + bboxWidthDeg(bbox);
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
  ];
}
