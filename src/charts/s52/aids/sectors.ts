import type { SkCanvas } from "@shopify/react-native-skia";

import { classOf, hasAny, partsAt } from "@/charts/s52/aids/attributes";
import { arcOf, beamOf, lightToken } from "@/charts/s52/aids/lights";
import { type ColourToken, s52Colour } from "@/charts/s52/palette";
import type { Cell, Feature } from "@/charts/s57/cell";
import { RADIANS } from "@/geo/position";
import type { ScreenPoint } from "@/map/camera";
import type { Scene } from "@/map/layer";

// About half of S-52's millimetres, which are meant for a screen at twice a phone's distance.
const ARC_POINTS = 60;
const OUTER_ARC_POINTS = 75;
const LEG_POINTS = 82;
/** How far from its light anything here is drawn. */
export const SECTOR_REACH_POINTS = 120;
const DASHES = [4, 3];
const FAINT = [3, 7, 8];
const STROKE_STYLE = 1;

/** What one light draws round itself, in true bearings from the light. */
export interface LightSectors {
  arc: { fromDeg: number; sweepDeg: number; radius: number; token: ColourToken | null } | null;
  lines: { deg: number; length: number }[];
}

/** Null for anything but a sector light or a directional one. */
export function lightSectors(light: Feature, cell: Cell): LightSectors | null {
  if (classOf(light) !== "LIGHTS") return null;
  const arc = arcOf(light);
  const beamDeg = beamOf(light);
  const lines = beamDeg === null ? [] : [{ deg: beamDeg, length: SECTOR_REACH_POINTS }];
  if (!arc) return lines.length ? { arc, lines } : null;
  const { fromDeg, sweepDeg } = arc;
  for (const deg of [fromDeg, (fromDeg + sweepDeg) % 360]) lines.push({ deg, length: LEG_POINTS });
  const isUnderWider = partsAt(light, cell).some((part) => {
    const other = classOf(part) === "LIGHTS" && arcOf(part);
    if (!other || other.sweepDeg <= sweepDeg) return false;
    return startsWithin(arc, other) || startsWithin(other, arc);
  });
  const radius = isUnderWider ? OUTER_ARC_POINTS : ARC_POINTS;
  const token = hasAny(light, "LITVIS", FAINT) ? null : lightToken(light);
  return { arc: { fromDeg, sweepDeg, radius, token }, lines };
}

export function drawLightSectors(
  canvas: SkCanvas,
  { graphics, projection, theme }: Scene,
  at: ScreenPoint,
  { arc, lines }: LightSectors,
): void {
  const { upDeg } = projection.camera;
  const dashed = graphics.stroke(s52Colour("AIDLN", theme), 0.8, DASHES);
  for (const { deg, length } of lines) {
    const angle = (deg - upDeg) * RADIANS;
    const [x, y] = [at.x + length * Math.sin(angle), at.y - length * Math.cos(angle)];
    canvas.drawLine(at.x, at.y, x, y, dashed);
  }
  if (!arc) return;
  const { radius, token } = arc;
  const oval = { x: at.x - radius, y: at.y - radius, width: 2 * radius, height: 2 * radius };
  // Square ends, since a round one would carry the colour past the sector's limit.
  const band = (name: ColourToken, width: number) => {
    const colour = s52Colour(name, theme);
    return graphics.paint(`sector ${colour} ${width}`, colour, (paint) => {
      paint.setStyle(STROKE_STYLE);
      paint.setStrokeWidth(width);
    });
  };
  for (const paint of token ? [band("OUTLW", 4.6), band(token, 3.4)] : [dashed]) {
    // Skia's angles start at three o'clock.
    canvas.drawArc(oval, arc.fromDeg - upDeg - 90, arc.sweepDeg, false, paint);
  }
}

type Arc = NonNullable<ReturnType<typeof arcOf>>;

/** Sectors that only share a limit, give or take rounding, do not overlap. */
function startsWithin(inner: Arc, outer: Arc): boolean {
  const slackDeg = 1e-6;
  return (inner.fromDeg - outer.fromDeg + 360 + slackDeg) % 360 < outer.sweepDeg;
}
