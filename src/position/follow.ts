import { proxy, subscribe } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";

import type { GeoPoint } from "@/geo/position";
import { type Camera, Projection } from "@/map/camera";
import { centreOn, lastView, mapView, middleInSight } from "@/map/store";
import { boatData, onFix } from "@/position/store";
import { sheetCover } from "@/ui/sheetCover";

/** Each move draws every layer again, so the boat may stray this far from the middle first. */
const SLACK_POINTS = 12;
/** A move that leaves the boat further out than this is meant to show something else. */
const ELSEWHERE_POINTS = 80;
/** From a view of a whole sea, following starts by closing in. */
const OCEAN_ZOOM = 6;
const COASTAL_ZOOM = 12;

export const following = proxy({ on: false });
let owedZoom: number | undefined;

export function toggleFollowing(): void {
  if (following.on) following.on = false;
  else followBoat();
}

/** With no boat yet, it begins at the first fix. */
export function followBoat(closeInTo = COASTAL_ZOOM): void {
  following.on = true;
  owedZoom = lastView.camera.zoom < OCEAN_ZOOM ? closeInTo : undefined;
  if (boatData.lastFix) centreOnBoat(boatData.lastFix);
}

function centreOnBoat(at: GeoPoint): void {
  centreOn(at, owedZoom ? { zoom: owedZoom } : {});
  owedZoom = undefined;
}

/** Returns the way to stop. */
export function startFollowing(): () => void {
  const letGo = () => void (following.on = false);
  const keepUp = (at: GeoPoint | null) => {
    const camera = mapView.move?.camera ?? lastView.camera;
    if (!following.on || !at) return;
    if (owedZoom || pointsOffCentre(at, camera) > SLACK_POINTS) centreOnBoat(at);
  };
  const stops = [
    onFix(keepUp),
    // A sheet moves the middle, and a zoom before the next fix would pass for a look elsewhere.
    subscribe(sheetCover, () => keepUp(boatData.lastFix)),
    subscribeKey(mapView, "drags", letGo, true),
    subscribeKey(
      mapView,
      "move",
      (move) => {
        const boat = boatData.lastFix;
        if (move && boat && pointsOffCentre(boat, move.camera) > ELSEWHERE_POINTS) letGo();
      },
      true,
    ),
  ];
  return () => stops.forEach((stop) => stop());
}

/** From the middle of the part of the chart that no sheet covers. */
function pointsOffCentre(at: GeoPoint, camera: Camera): number {
  const { x, y } = new Projection(camera, { ...mapView.size }).toScreen(at);
  const middle = middleInSight();
  return Math.hypot(x - middle.x, y - middle.y);
}
