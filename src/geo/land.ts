import type { Bbox } from "@/geo/bbox";
import type { Job } from "@/jobs/job";

export interface LandShape {
  /** An area's rings close by themselves and fill even-odd. A line has no inside. */
  kind: "area" | "line";
  /** Longitude and latitude pairs, within -180 to 180. No ring crosses 180°. */
  rings: Float64Array[];
}

/** Land that a route must keep off. */
export interface LandSource {
  /** What a routing result says that it avoided. */
  name: string;
  /** Every shape that may touch the box. Shapes can overlap, abut, or reach beyond it. */
  shapesIn(box: Bbox): Job<LandShape[]>;
}
