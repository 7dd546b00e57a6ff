import type { SkCanvas, SkPaint } from "@shopify/react-native-skia";

import { RADIANS } from "@/geo/position";
import type { ScreenPoint, Size } from "@/map/camera";
import type { Graphics } from "@/map/graphics";
import { widthOf } from "@/map/labels";
import { frameLineUp } from "@/startline/picture/frame";
import type { LineUpScene } from "@/startline/picture/scene";
import type { Colors } from "@/ui/palettes";

/** A hull one unit long, with its bow at the origin. */
const HULL = "M0 0Q.24 .38 .13 1L-.13 1Q-.24 .38 0 0Z";
const ARROW = "M0 .5L.3 0H.09V-.5H-.09V0H-.3Z";
/** Far out a hull to scale would vanish. Its bow is still in the right place. */
const LEAST_HULL_POINTS = 14;
const LABEL_POINTS = 14;
const EDGE = 8;
/** From far off the ends are closer than their names are wide. */
const NAMES_APART = 60;

export function drawLineUp(
  canvas: SkCanvas,
  graphics: Graphics,
  scene: LineUpScene & { size: Size; colors: Colors },
): void {
  const { size, colors, boat, bowAtGun, twdDeg, track = [], laylinesDeg = [] } = scene;
  const { at, turnOf, pointsPerM } = frameLineUp(scene, size);
  const [pin, committee] = [at(scene.pin), at(scene.committeeBoat)];
  const font = graphics.font(LABEL_POINTS, "bold");

  const line = (from: ScreenPoint, to: ScreenPoint, paint: SkPaint) =>
    canvas.drawLine(from.x, from.y, to.x, to.y, paint);
  const label = (text: string, x: number, y: number, color: string) => {
    const width = widthOf(text, font);
    const left = Math.max(EDGE, Math.min(size.width - EDGE - width, x - width / 2));
    canvas.drawText(text, left, y, graphics.fill(color), font);
  };
  const shape = (svg: string, place: ScreenPoint, turn: number, scale: number, color: string) => {
    const path = graphics.skia.Path.MakeFromSVGString(svg);
    if (!path) return;
    canvas.save();
    canvas.translate(place.x, place.y);
    canvas.rotate(turn, 0, 0);
    canvas.scale(scale, scale);
    canvas.drawPath(path, graphics.fill(color));
    canvas.restore();
    path.dispose();
  };

  const { y } = pin;
  canvas.drawRect({ x: 0, y: 0, width: size.width, height: y }, graphics.fill(colors.accentFill));
  line({ x: 0, y }, { x: size.width, y }, graphics.stroke(colors.secondary, 1.5, [3, 5]));
  for (const trackDeg of laylinesDeg) {
    const angle = turnOf(trackDeg) * RADIANS;
    for (const end of [pin, committee]) {
      const length = Math.abs(end.x) + size.width + size.height;
      const from = { x: end.x - length * Math.sin(angle), y: y + length * Math.cos(angle) };
      line(end, from, graphics.stroke(colors.success, 1.5, [9, 6]));
    }
  }
  line(pin, committee, graphics.stroke(colors.text, 3));

  const wake = track.map(at);
  wake.slice(1).forEach((to, i) => line(wake[i], to, graphics.stroke(colors.secondary, 2)));

  canvas.drawCircle(pin.x, y, 7, graphics.fill(colors.warning));
  shape(HULL, { x: committee.x, y: y - 9 }, 0, 24, colors.text);
  const spread = Math.max(0, NAMES_APART - (committee.x - pin.x)) / 2;
  label(pin.x < 0 ? "‹ Pin" : "Pin", pin.x - spread, y - 14, colors.text);
  const committeeName = committee.x > size.width ? "Committee ›" : "Committee";
  label(committeeName, committee.x + spread, y - 14, colors.text);

  if (twdDeg != null) {
    const place = { x: 20, y: size.height - 20 };
    shape(ARROW, place, turnOf(twdDeg), 26, colors.accent);
    label("Wind", place.x + 34, place.y + 5, colors.accent);
  }

  if (!boat) return;
  const bow = at(boat.bow);
  if (bowAtGun) {
    const atGun = at(bowAtGun);
    const color = atGun.y < y ? colors.danger : colors.accent;
    line(bow, atGun, graphics.stroke(color, 2));
    canvas.drawCircle(atGun.x, atGun.y, 6, graphics.stroke(color, 3));
    // In a good start the ring is on the line, which would strike its name through.
    const nameY = Math.abs(atGun.y - y) < LABEL_POINTS ? y + LABEL_POINTS + 5 : atGun.y + 5;
    if (atGun.x > 0 && atGun.x < size.width)
      label("Gun", atGun.x + (atGun.x < bow.x ? -26 : 26), nameY, color);
  }
  const color = bow.y < y && !scene.started ? colors.danger : colors.accent;
  const hullPoints = Math.max(LEAST_HULL_POINTS, boat.lengthM * pointsPerM);
  if (boat.headingDeg === null) canvas.drawCircle(bow.x, bow.y, 6, graphics.fill(color));
  else shape(HULL, bow, turnOf(boat.headingDeg), hullPoints, color);
}
