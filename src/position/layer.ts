import type { SkCanvas } from "@shopify/react-native-skia";

import type { BoatProfile } from "@/boat/store";
import type { GeoPoint } from "@/geo/position";
import { travel } from "@/geo/sphere";
import type { Projection } from "@/map/camera";
import type { MapLayer, Scene } from "@/map/layer";
import { drawTracks } from "@/map/polyline";
import type { Readings } from "@/position/feed";
import type { ThemeName } from "@/ui/themeName";
import { METRES_PER_NM } from "@/units/measures";

export const BOAT_INKS = {
  day: { boat: "#0A60C8", casing: "#FFFFFF", heading: "#0E1A26", ghost: "#556270" },
  dusk: { boat: "#72B1F5", casing: "#10161D", heading: "#D9E0E8", ghost: "#9CA9B8" },
  night: { boat: "#E08E0B", casing: "#000000", heading: "#DC5626", ghost: "#A03C10" },
} satisfies Record<ThemeName, Record<string, string>>;

/** The boat's least length on the screen. Once its real length is more, it is drawn to scale. */
const SYMBOL_POINTS = 30;
const HEADING_LINE_POINTS = 90;
const COURSE_LINE_HOURS = 10 / 60;
/** Slower than this, a receiver's course is noise. */
const LEAST_COURSE_KN = 0.5;

interface BoatView {
  at: GeoPoint;
  /** The position is only the last known. */
  lost: boolean;
  readings: Partial<Readings>;
  profile: BoatProfile;
  trail: readonly (readonly GeoPoint[])[];
}

export interface BoatFeed {
  boat(): BoatView | null;
  watch?: MapLayer["watch"];
}

function courseOf({ at, lost, readings: { sogKn = 0, cogDeg } }: BoatView) {
  if (lost || sogKn < LEAST_COURSE_KN || cogDeg === undefined) return undefined;
  return { deg: cogDeg, ahead: travel(at, cogDeg, sogKn * METRES_PER_NM * COURSE_LINE_HOURS) };
}

/** Equal for two boats that a view shows alike, to half a point and a degree. */
function lookOf(boat: BoatView | null, projection: Projection): string {
  if (!boat) return "";
  const course = courseOf(boat);
  const places = [boat.at, course?.ahead ?? boat.at].map((place) => {
    const { x, y } = projection.toScreen(place);
    return [Math.round(2 * x), Math.round(2 * y)];
  });
  const { headingTrueDeg } = boat.readings;
  const bow = headingTrueDeg?.toFixed(0) ?? `along ${course?.deg.toFixed(0)}`;
  return JSON.stringify([places, bow, boat.lost, boat.profile, boat.trail.length]);
}

export function boatLayer(feed: BoatFeed): MapLayer {
  let drawn: { look: string; projection: Projection } | undefined;
  return {
    title: "The boat",
    // A frame repaints the whole chart, and most fixes move the boat by less than a pixel.
    watch: (changed) =>
      feed.watch?.(() => {
        if (!drawn || lookOf(feed.boat(), drawn.projection) !== drawn.look) changed();
      }) ?? (() => {}),
    draw(canvas, scene) {
      const boat = feed.boat();
      drawn = { look: lookOf(boat, scene.projection), projection: scene.projection };
      if (!boat) return;
      const { graphics, projection } = scene;
      const ink = BOAT_INKS[scene.theme];
      const { at, lost, trail } = boat;
      const wake = trail.map((part, i) => (i === trail.length - 1 ? [...part, at] : part));
      drawTracks(canvas, scene, wake, graphics.stroke(`${lost ? ink.ghost : ink.boat}80`, 2));

      const course = courseOf(boat);
      if (course) {
        const { ahead } = course;
        const paints = [graphics.stroke(ink.casing, 4), graphics.stroke(ink.boat, 2)];
        drawTracks(canvas, scene, [[at, ahead]], ...paints);
        const end = projection.toScreen(ahead);
        if (projection.holds(end, 4)) canvas.drawCircle(end.x, end.y, 3.5, graphics.fill(ink.boat));
      }

      const point = projection.toScreen(at);
      const lengthPoints = Math.max(
        SYMBOL_POINTS,
        boat.profile.lengthM / projection.metresPerPoint,
      );
      if (!projection.holds(point, lengthPoints + HEADING_LINE_POINTS)) return;
      const { headingTrueDeg } = boat.readings;
      const bowDeg = headingTrueDeg ?? course?.deg;
      canvas.save();
      canvas.translate(point.x, point.y);
      if (lost) drawGhost(canvas, scene);
      else if (bowDeg === undefined) drawDot(canvas, scene);
      else {
        canvas.rotate(bowDeg - projection.camera.upDeg, 0, 0);
        drawHull(canvas, scene, boat.profile, lengthPoints, headingTrueDeg !== undefined);
      }
      canvas.restore();
    },
  };
}

function drawGhost(canvas: SkCanvas, { graphics, theme }: Scene): void {
  const ink = BOAT_INKS[theme];
  canvas.drawCircle(0, 0, 12, graphics.fill(`${ink.casing}99`));
  canvas.drawCircle(0, 0, 12, graphics.stroke(ink.ghost, 2, [4, 3.5]));
  canvas.drawCircle(0, 0, 3, graphics.fill(ink.ghost));
}

/** A boat that points no known way. */
function drawDot(canvas: SkCanvas, { graphics, theme }: Scene): void {
  canvas.drawCircle(0, 0, 10, graphics.fill(BOAT_INKS[theme].casing));
  canvas.drawCircle(0, 0, 7.5, graphics.fill(BOAT_INKS[theme].boat));
}

/** Bow up, with the antenna at the origin. */
function drawHull(
  canvas: SkCanvas,
  { graphics, theme }: Scene,
  { lengthM, antennaFromBowM, antennaToStarboardM }: BoatProfile,
  length: number,
  showsHeading: boolean,
): void {
  const ink = BOAT_INKS[theme];
  const toScale = length > SYMBOL_POINTS;
  const x = toScale ? (-antennaToStarboardM / lengthM) * length : 0;
  const bow = -length * (toScale ? Math.min(1, (antennaFromBowM ?? lengthM / 2) / lengthM) : 0.5);
  const side = length * (toScale ? 0.18 : 0.25);
  const [shoulder, waist, stern] = [bow + 0.25 * length, bow + 0.6 * length, bow + length];

  if (showsHeading) {
    const dashes = graphics.stroke(ink.heading, 1.5, [6, 4]);
    canvas.drawLine(x, bow, x, bow - HEADING_LINE_POINTS, dashes);
  }
  const builder = graphics.skia.PathBuilder.Make();
  builder.moveTo(x, bow);
  builder.cubicTo(x + side, shoulder, x + 1.15 * side, waist, x + 0.75 * side, stern);
  builder.lineTo(x - 0.75 * side, stern);
  builder.cubicTo(x - 1.15 * side, waist, x - side, shoulder, x, bow);
  builder.close();
  const hull = builder.detach();
  canvas.drawPath(hull, graphics.stroke(ink.casing, 4));
  canvas.drawPath(hull, graphics.fill(ink.boat));
  canvas.drawCircle(0, 0, 2, graphics.fill(ink.casing));
  hull.dispose();
  builder.dispose();
}
