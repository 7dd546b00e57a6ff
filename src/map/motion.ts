import { type Camera, MAX_ZOOM, MIN_ZOOM, type Size, TILE_POINTS } from "@/map/camera";

// Camera arithmetic for gestures. These run on the UI thread, so they are worklets and take plain values.

/** Keeps the zoom in range and the view off the poles. */
export function heldInWorld(camera: Camera, size: Size): Camera {
  "worklet";
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom));
  const half = Math.min(0.5, size.height / 4 / (TILE_POINTS * 2 ** zoom));
  return { ...camera, zoom, y: Math.max(half, Math.min(1 - half, camera.y)) };
}

/** The camera after the chart is dragged by so many points. */
export function dragged(camera: Camera, dx: number, dy: number): Camera {
  "worklet";
  const worldPoints = TILE_POINTS * 2 ** camera.zoom;
  const turn = (camera.upDeg * Math.PI) / 180;
  const cos = Math.cos(turn) / worldPoints;
  const sin = Math.sin(turn) / worldPoints;
  return { ...camera, x: camera.x - dx * cos + dy * sin, y: camera.y - dx * sin - dy * cos };
}

/** Zooms by so many levels while the place under the given screen point stays put. */
export function zoomedAbout(
  camera: Camera,
  size: Size,
  levels: number,
  screenX: number,
  screenY: number,
): Camera {
  "worklet";
  const dx = screenX - size.width / 2;
  const dy = screenY - size.height / 2;
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom + levels));
  return dragged({ ...dragged(camera, -dx, -dy), zoom }, dx, dy);
}

/** Part of the way from one camera to another, by the short way round and with no sideways swing. */
export function between(from: Camera, to: Camera, fraction: number): Camera {
  "worklet";
  const levels = to.zoom - from.zoom;
  const moved =
    Math.abs(levels) < 1e-6 ? fraction : (1 - 2 ** (-levels * fraction)) / (1 - 2 ** -levels);
  const dx = to.x - from.x;
  const turn = to.upDeg - from.upDeg;
  return {
    x: from.x + (dx - Math.round(dx)) * moved,
    y: from.y + (to.y - from.y) * moved,
    zoom: from.zoom + levels * fraction,
    upDeg: from.upDeg + (turn - 360 * Math.round(turn / 360)) * fraction,
  };
}

/** Where a place in the world lies from the centre of the view, in screen points. */
export function offsetInView(camera: Camera, x: number, y: number): { x: number; y: number } {
  "worklet";
  const worldPoints = TILE_POINTS * 2 ** camera.zoom;
  const turn = (camera.upDeg * Math.PI) / 180;
  const east = (x - camera.x - Math.round(x - camera.x)) * worldPoints;
  const south = (y - camera.y) * worldPoints;
  return {
    x: east * Math.cos(turn) + south * Math.sin(turn),
    y: south * Math.cos(turn) - east * Math.sin(turn),
  };
}
