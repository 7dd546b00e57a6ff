import { proxy, ref, subscribe } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import type { Bbox } from "@/geo/bbox";
import { type GeoPoint, wrap180 } from "@/geo/position";
import {
  type Camera,
  cameraAt,
  cameraFitting,
  Projection,
  type ScreenPoint,
  type Size,
} from "@/map/camera";
import { dragged, zoomedAbout } from "@/map/motion";
import { HALF_SHARE } from "@/ui/detents";
import { sheetCover } from "@/ui/sheetCover";

/** The least room left round an area that is fitted. */
const FIT_MARGIN = { top: 130, bottom: 80, side: 40 };
const PIN_ROOM = 16;

/** Where the chart was left. It is kept across restarts. */
export const lastView = proxy({ camera: cameraAt({ lat: 42, lon: -18 }, 3) });

export const mapView = proxy({
  size: { width: 0, height: 0 } as Size,
  /** The move that the app last asked for. `MapView` carries it out. */
  move: null as { camera: Camera; animated: boolean } | null,
  /** Counts the sailor's own drags, so that follow mode can let go. */
  drags: 0,
  /** Why a layer could not be drawn, by its title. */
  failures: {} as Record<string, string>,
});

/** Whether the layers are still catching up. It is apart from `mapView` because it changes often. */
export const mapActivity = proxy({ drawing: true });

export function currentProjection(): Projection {
  return new Projection({ ...lastView.camera }, { ...mapView.size });
}

export function moveCamera(camera: Camera, animated = true): void {
  mapView.move = ref({ camera, animated });
}

/** Where the chart is going, so that quick presses of a button add up. */
function aimedCamera(): Camera {
  return mapView.move?.camera ?? { ...lastView.camera };
}

/** The middle of the part of the chart that no sheet covers. */
export function middleInSight(
  { width, height }: Size = mapView.size,
  cover = sheetCover,
): ScreenPoint {
  return { x: (width + cover.left) / 2, y: (height - cover.bottom) / 2 };
}

/** The place that "here" means. Raising a sheet to read it all does not change the answer. */
export function placeInSight(view = currentProjection(), { left, bottom } = sheetCover): GeoPoint {
  const cover = { left, bottom: Math.min(bottom, Math.round(view.size.height * HALF_SHARE)) };
  const { x, y } = middleInSight(view.size, cover);
  const { lat, lon } = view.toLatLon(x, y);
  return { lat, lon: wrap180(lon) };
}

export function zoomBy(levels: number): void {
  const { x, y } = middleInSight();
  moveCamera(zoomedAbout(aimedCamera(), mapView.size, levels, x, y));
}

/** What the bars and notices over the chart hide, in points from its top and from any sheet. */
export const barCover = proxy({ top: 0, bottom: 0 });
/** What the round buttons hide in each corner above the lower bars. A row of them has no end. */
export const buttonCover = proxy({ width: 0, height: 0 });

let aiming: { cameraNow: () => Camera; move: typeof mapView.move; drags: number } | undefined;

function aim(cameraNow: () => Camera): void {
  moveCamera(cameraNow());
  aiming = { cameraNow, move: mapView.move, drags: mapView.drags };
}

/** A sheet asks for its view before it and the controls are laid out, so a move under way is aimed again. */
function aimAgain(): void {
  if (aiming?.move !== mapView.move || aiming.drags !== mapView.drags) return;
  const { cameraNow, move } = aiming;
  if (JSON.stringify(cameraNow()) !== JSON.stringify(move?.camera)) aim(cameraNow);
}
for (const cover of [sheetCover, barCover, buttonCover]) subscribe(cover, aimAgain);
subscribeKey(mapView, "size", aimAgain);

/** Puts a place in the middle of the part of the chart that no sheet covers. */
export function centreOn(at: GeoPoint, view: Partial<Pick<Camera, "zoom" | "upDeg">> = {}): void {
  const { zoom, upDeg } = { ...aimedCamera(), ...view };
  aim(() => clearOfSheet(cameraAt(at, zoom, upDeg)));
}

/** Fits an area clear of the sheet and every control: between the buttons or above them, whichever shows it larger. */
export function showArea(box: Bbox): void {
  let top = FIT_MARGIN.top;
  aim(() => {
    // It only grows, since notices come and go with the zoom, and the fit would chase them for ever.
    top = Math.max(top, barCover.top + PIN_ROOM);
    const [side, bottom] = [buttonCover.width + PIN_ROOM, barCover.bottom + PIN_ROOM];
    const between = fitWithin(box, { top, bottom, side });
    const above = fitWithin(box, { top, bottom: bottom + buttonCover.height, side: 0 });
    return between.zoom >= above.zoom && side < Infinity ? between : above;
  });
}

function fitWithin(box: Bbox, { top, ...least }: typeof FIT_MARGIN): Camera {
  const bottom = Math.max(FIT_MARGIN.bottom, least.bottom);
  const side = Math.max(FIT_MARGIN.side, least.side);
  const { width, height } = mapView.size;
  const room = {
    width: Math.max(120, width - sheetCover.left - 2 * side),
    height: Math.max(120, height - sheetCover.bottom - top - bottom),
  };
  return dragged(clearOfSheet(cameraFitting(box, room)), 0, (top - bottom) / 2);
}

/** Moves the chart only if a sheet or an edge hides the place. */
export function keepInSight(at: GeoPoint): void {
  const { width, height } = mapView.size;
  // No move would help under a sheet at its full height.
  if (height - sheetCover.bottom < FIT_MARGIN.top) return;
  const { x, y } = new Projection(aimedCamera(), { width, height }).toScreen(at);
  const lowest = height - sheetCover.bottom - FIT_MARGIN.bottom;
  if (x < sheetCover.left || x > width || y < 0 || y > lowest) centreOn(at);
}

function clearOfSheet(camera: Camera): Camera {
  return dragged(camera, sheetCover.left / 2, -sheetCover.bottom / 2);
}
