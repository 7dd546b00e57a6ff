import { proxy, ref, subscribe } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import type { Bbox } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";
import { type Camera, cameraAt, cameraFitting, Projection, type Size } from "@/map/camera";
import { dragged, zoomedAbout } from "@/map/motion";
import { sheetCover } from "@/ui/sheetCover";

/** Room left for the data bar, the buttons and the slider when an area is fitted. */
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

export function zoomBy(levels: number): void {
  const { width, height } = mapView.size;
  const [x, y] = [(width + sheetCover.left) / 2, (height - sheetCover.bottom) / 2];
  moveCamera(zoomedAbout(aimedCamera(), mapView.size, levels, x, y));
}

/** Puts a place in the middle of the part of the chart that no sheet covers. */
export function centreOn(at: GeoPoint, view: Partial<Pick<Camera, "zoom" | "upDeg">> = {}): void {
  const { zoom, upDeg } = { ...aimedCamera(), ...view };
  moveCamera(clearOfSheet(cameraAt(at, zoom, upDeg)));
}

/** What the bars and notices over the chart hide, in points from its top and from any sheet. */
export const barCover = { top: 0, bottom: 0 };

let fitting: { box: Bbox; move: typeof mapView.move } | undefined;

/** A sheet asks for its area before it has said how much it covers, so a fit under way is aimed again. */
function fitAgain(): void {
  if (fitting && fitting.move === mapView.move) showArea(fitting.box);
}
subscribe(sheetCover, fitAgain);
subscribeKey(mapView, "size", fitAgain);

export function showArea(box: Bbox): void {
  const top = Math.max(FIT_MARGIN.top, barCover.top + PIN_ROOM);
  const bottom = Math.max(FIT_MARGIN.bottom, barCover.bottom + PIN_ROOM);
  const { width, height } = mapView.size;
  const room = {
    width: Math.max(120, width - sheetCover.left - 2 * FIT_MARGIN.side),
    height: Math.max(120, height - sheetCover.bottom - top - bottom),
  };
  const lower = (top - bottom) / 2;
  moveCamera(dragged(clearOfSheet(cameraFitting(box, room)), 0, lower));
  fitting = { box, move: mapView.move };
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
