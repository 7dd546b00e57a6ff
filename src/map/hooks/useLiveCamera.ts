import { createContext, useEffect, useMemo } from "react";
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { subscribeKey } from "valtio/vanilla/utils";

import type { Camera, Size } from "@/map/camera";
import { between, heldInWorld, offsetInView } from "@/map/motion";
import { lastView, mapView } from "@/map/store";

/** Layers are drawn this far beyond each edge, so that a drag has something to show. */
export const OVERSCAN_POINTS = 120;
const REDRAW_DRIFT_POINTS = 104;
const REDRAW_ZOOM_LEVELS = 0.3;
const REDRAW_TURN_DEG = 8;
const MOVE_MS = 320;

/** The camera as the UI thread has it. Its functions are worklets. */
export interface LiveCamera {
  camera: SharedValue<Camera>;
  size: Size;
  place(camera: Camera): void;
  glideTo(camera: Camera, durationMs: number): void;
  /** Ends a glide where it is. */
  halt(): void;
  /** Asks for a sharp picture of the view as it now stands. */
  settle(): void;
}

export const LiveCameraContext = createContext<LiveCamera | null>(null);

function publish(camera: Camera, settled: boolean): void {
  lastView.camera = { ...camera, x: camera.x - Math.floor(camera.x) };
  if (settled) mapView.move = null;
}

/** Moves the camera on the UI thread, and tells the layers only when their picture has worn thin. */
export function useLiveCamera(size: Size): LiveCamera {
  const camera = useSharedValue<Camera>({ ...lastView.camera });
  const published = useSharedValue<Camera>({ ...lastView.camera });
  const glide = useSharedValue<{ from: Camera; to: Camera } | null>(null);
  const progress = useSharedValue(0);

  const live = useMemo((): LiveCamera => {
    const tell = (settled: boolean) => {
      "worklet";
      published.set(camera.get());
      scheduleOnRN(publish, camera.get(), settled);
    };
    const place = (wanted: Camera) => {
      "worklet";
      const next = heldInWorld(wanted, size);
      camera.set(next);
      const drawn = published.get();
      const drift = offsetInView(next, drawn.x, drawn.y);
      const worn =
        Math.max(Math.abs(drift.x), Math.abs(drift.y)) > REDRAW_DRIFT_POINTS ||
        Math.abs(next.zoom - drawn.zoom) > REDRAW_ZOOM_LEVELS ||
        Math.abs(next.upDeg - drawn.upDeg) > REDRAW_TURN_DEG;
      if (worn) tell(false);
    };
    const settle = () => {
      "worklet";
      tell(true);
    };
    const halt = () => {
      "worklet";
      glide.set(null);
      cancelAnimation(progress);
    };
    const glideTo = (to: Camera, duration: number) => {
      "worklet";
      halt();
      const arrive = (finished?: boolean) => {
        "worklet";
        if (!finished) return;
        glide.set(null);
        camera.set(heldInWorld(to, size));
        settle();
      };
      if (duration === 0) return arrive(true);
      glide.set({ from: camera.get(), to: heldInWorld(to, size) });
      progress.set(0);
      progress.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic) }, arrive));
    };
    return { camera, size, place, glideTo, halt, settle };
  }, [camera, glide, progress, published, size]);

  const { place, glideTo } = live;
  useAnimatedReaction(
    () => progress.get(),
    (fraction) => {
      const path = glide.get();
      if (path) place(between(path.from, path.to, fraction));
    },
  );

  useEffect(() => {
    const obey = (move: typeof mapView.move) => {
      if (move) scheduleOnUI(glideTo, { ...move.camera }, move.animated ? MOVE_MS : 0);
    };
    obey(mapView.move);
    return subscribeKey(mapView, "move", obey);
  }, [glideTo]);

  return live;
}
