import { DEGREES, directionOf, RADIANS } from "@/geo/position";
import { cross, dot } from "@/geo/vector";
import type { Vector3 } from "@/platform/motionTypes";

export type CompassMount = "flat" | "vertical";

/** The boat's bow and mast in the phone's axes. Starboard is the phone's right in both mounts. */
const AXES: Record<CompassMount, { bow: Vector3; mast: Vector3 }> = {
  flat: { bow: [0, 1, 0], mast: [0, 0, 1] },
  vertical: { bow: [0, 0, -1], mast: [0, 1, 0] },
};

const MOST_TILT_DEG = 60;
/** The earth's field, with a margin. iOS reports zero until its compass is calibrated. */
const FIELD_MICROTESLA = { least: 20, most: 75 };

/** Positive to starboard. Undefined when the phone is tilted too far to be in its mount. */
export function mountedHeelDeg(mount: CompassMount, up: Vector3): number | undefined {
  const alongMast = dot(up, AXES[mount].mast);
  if (alongMast <= Math.hypot(...up) * Math.cos(MOST_TILT_DEG * RADIANS)) return undefined;
  return Math.atan2(-up[0], alongMast) * DEGREES;
}

/** The bow's magnetic heading at any heel and pitch. Undefined in a field that is not the earth's. */
export function mountedHeadingDeg(
  mount: CompassMount,
  up: Vector3,
  field: Vector3,
): number | undefined {
  const strength = Math.hypot(...field);
  if (strength < FIELD_MICROTESLA.least || strength > FIELD_MICROTESLA.most) return undefined;
  const east = cross(field, up);
  const north = cross(up, east);
  const { bow } = AXES[mount];
  return directionOf(dot(east, bow), dot(north, bow) / Math.hypot(...up));
}
