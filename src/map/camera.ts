import { type Bbox, bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { clamp } from "@/geo/clamp";
import { latAtY, lonAtX, worldX, worldY } from "@/geo/mercator";
import { type GeoPoint, RADIANS, wrap180 } from "@/geo/position";
import { SPHERE_RADIUS_M } from "@/geo/sphere";

/** The world is `TILE_POINTS * 2 ** zoom` points wide. */
export const TILE_POINTS = 256;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 21;

/** A point of a phone's screen is about 1/160 inch. */
const METRES_PER_POINT_OF_SCREEN = 0.0254 / 160;

export interface Camera {
  /** The centre of the view in world units. */
  x: number;
  y: number;
  zoom: number;
  /** The true direction that is up on the screen. */
  upDeg: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export function cameraAt({ lat, lon }: GeoPoint, zoom: number, upDeg = 0): Camera {
  return { x: worldX(lon), y: worldY(lat), zoom, upDeg };
}

/** The N of "1:N" at a latitude and a zoom. */
export function scaleAtZoom(lat: number, zoom: number): number {
  return new Projection(cameraAt({ lat, lon: 0 }, zoom), { width: 1, height: 1 }).scaleDenominator;
}

/** The north-up camera that shows the whole box in an area of the given size. */
export function cameraFitting(box: Bbox, { width, height }: Size): Camera {
  const spanX = bboxWidthDeg(box) / 360;
  const [top, bottom] = [worldY(box[2]), worldY(box[0])];
  const worldPoints = Math.min(width / spanX, height / (bottom - top));
  const zoom = clamp(Math.log2(worldPoints / TILE_POINTS), MIN_ZOOM, MAX_ZOOM - 3);
  return { x: (worldX(box[1]) + spanX / 2) % 1, y: (top + bottom) / 2, zoom, upDeg: 0 };
}

/** Converts between the world and a rectangle of the screen, in doubles and in points. */
export class Projection {
  /** Points across the whole world. */
  readonly worldPoints: number;
  private readonly cos: number;
  private readonly sin: number;

  constructor(
    readonly camera: Camera,
    readonly size: Size,
  ) {
    this.worldPoints = TILE_POINTS * 2 ** camera.zoom;
    this.cos = Math.cos(camera.upDeg * RADIANS);
    this.sin = Math.sin(camera.upDeg * RADIANS);
  }

  /** Takes `x` as it is, so that x + 1 is the next copy of the world to the east. */
  worldToScreen(x: number, y: number): ScreenPoint {
    const dx = (x - this.camera.x) * this.worldPoints;
    const dy = (y - this.camera.y) * this.worldPoints;
    return {
      x: this.size.width / 2 + dx * this.cos + dy * this.sin,
      y: this.size.height / 2 - dx * this.sin + dy * this.cos,
    };
  }

  screenToWorld(screenX: number, screenY: number): { x: number; y: number } {
    const dx = (screenX - this.size.width / 2) / this.worldPoints;
    const dy = (screenY - this.size.height / 2) / this.worldPoints;
    return {
      x: this.camera.x + dx * this.cos - dy * this.sin,
      y: this.camera.y + dx * this.sin + dy * this.cos,
    };
  }

  /** The world x of a longitude in the copy of the world nearest the centre. */
  nearestX(lon: number): number {
    const x = worldX(lon);
    return x - Math.round(x - this.camera.x);
  }

  toScreen({ lat, lon }: GeoPoint): ScreenPoint {
    return this.worldToScreen(this.nearestX(lon), worldY(lat));
  }

  toLatLon(screenX: number, screenY: number): GeoPoint {
    const { x, y } = this.screenToWorld(screenX, screenY);
    return { lat: latAtY(y), lon: wrap180(lonAtX(x)) };
  }

  holds({ x, y }: ScreenPoint, margin = 0): boolean {
    const { width, height } = this.size;
    return x >= -margin && y >= -margin && x <= width + margin && y <= height + margin;
  }

  /** The north-up rectangle of the world that holds the view. Its x is not wrapped. */
  get worldRect(): { left: number; top: number; right: number; bottom: number } {
    const { width, height } = this.size;
    const [cos, sin] = [Math.abs(this.cos), Math.abs(this.sin)];
    const halfX = (width * cos + height * sin) / 2 / this.worldPoints;
    const halfY = (width * sin + height * cos) / 2 / this.worldPoints;
    const { x, y } = this.camera;
    return {
      left: x - halfX,
      right: x + halfX,
      top: Math.max(0, y - halfY),
      bottom: Math.min(1, y + halfY),
    };
  }

  get bbox(): Bbox {
    const { left, top, right, bottom } = this.worldRect;
    return bboxFromSpan(latAtY(bottom), lonAtX(left), latAtY(top), (right - left) * 360);
  }

  /** At the centre of the view. */
  get metresPerPoint(): number {
    const parallelM = 2 * Math.PI * SPHERE_RADIUS_M * Math.cos(latAtY(this.camera.y) * RADIANS);
    return parallelM / this.worldPoints;
  }

  /** The N of "1:N" at the centre of the view. */
  get scaleDenominator(): number {
    return this.metresPerPoint / METRES_PER_POINT_OF_SCREEN;
  }
}
