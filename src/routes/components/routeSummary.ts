import type { GeoPoint } from "@/geo/position";
import { lengthOf } from "@/routes/legs";
import { countOf } from "@/units/count";
import type { Formatters } from "@/units/format";

/** "3 legs · 12.4 NM" */
export function routeSummary(points: readonly GeoPoint[], format: Formatters): string {
  const legs = points.length - 1;
  if (legs < 1) return "No legs yet";
  return `${countOf(legs, "leg")} · ${format.distance(lengthOf(points))}`;
}
