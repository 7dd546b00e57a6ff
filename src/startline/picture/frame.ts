import { type GeoPoint, RADIANS } from "@/geo/position";
import { bearingDeg, distanceM } from "@/geo/sphere";
import type { ScreenPoint, Size } from "@/map/camera";
import type { LineUpScene } from "@/startline/picture/scene";

/** Room for the ends' names and the wind arrow. */
const MARGIN = { x: 36, top: 40, bottom: 22 };
/** How much of the line is shown on each side of a boat that is on it. */
const LEAST_REACH_M = 120;
const REACH_PER_METRE_OFF = 3;
/** The scale moves in steps of a fifth, so that the picture does not breathe with each fix. */
const STEPS_PER_DOUBLING = 4;

export interface LineUpFrame {
  pointsPerM: number;
  at(place: GeoPoint): ScreenPoint;
  /** A true bearing as degrees clockwise from the top of the picture. */
  turnOf(trueDeg: number): number;
}

/** The line lies level with the course above it. The view closes in as the boat comes up to it. */
export function frameLineUp(scene: LineUpScene, { width, height }: Size): LineUpFrame {
  const { pin, committeeBoat, boat, bowAtGun } = scene;
  const upDeg = bearingDeg(pin, committeeBoat) - 90;
  const metresOf = (place: GeoPoint) => {
    const angle = (bearingDeg(pin, place) - upDeg) * RADIANS;
    const range = distanceM(pin, place);
    return { x: range * Math.sin(angle), y: -range * Math.cos(angle) };
  };

  const lineM = distanceM(pin, committeeBoat);
  let [xs, ys] = [[0, lineM], [0]];
  if (boat) {
    const bow = metresOf(boat.bow);
    const reach = Math.max(LEAST_REACH_M, REACH_PER_METRE_OFF * Math.abs(bow.y));
    const within = (value: number, middle: number) =>
      Math.min(middle + reach, Math.max(middle - reach, value));
    const foot = Math.min(lineM, Math.max(0, bow.x));
    xs = [within(0, foot), within(lineM, foot), bow.x - boat.lengthM, bow.x + boat.lengthM];
    ys = [0, bow.y - boat.lengthM, bow.y + boat.lengthM];
    // Minutes before the gun that place is far away, and would shrink everything else.
    const atGun = bowAtGun && metresOf(bowAtGun);
    if (atGun && Math.hypot(atGun.x - bow.x, atGun.y - bow.y) <= reach) {
      xs.push(atGun.x);
      ys.push(atGun.y);
    }
  }

  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const fit = Math.min(
    Math.max(1, width - 2 * MARGIN.x) / Math.max(1, right - left),
    Math.max(1, height - MARGIN.top - MARGIN.bottom) / Math.max(1, bottom - top),
  );
  const pointsPerM = 2 ** (Math.floor(Math.log2(fit) * STEPS_PER_DOUBLING) / STEPS_PER_DOUBLING);
  return {
    pointsPerM,
    turnOf: (trueDeg) => trueDeg - upDeg,
    at(place) {
      const { x, y } = metresOf(place);
      return {
        x: width / 2 + (x - (left + right) / 2) * pointsPerM,
        y: (height + MARGIN.top - MARGIN.bottom) / 2 + (y - (top + bottom) / 2) * pointsPerM,
      };
    },
  };
}
