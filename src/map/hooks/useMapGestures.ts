import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import type { GeoPoint } from "@/geo/position";
import { type Camera, Projection } from "@/map/camera";
import type { LiveCamera } from "@/map/hooks/useLiveCamera";
import { dragged, zoomedAbout } from "@/map/motion";
import { mapView } from "@/map/store";

const FLING_MS = 750;
/** A cubic ease-out starts at three times its mean speed, so this carries on the finger's. */
const FLING_REACH_S = FLING_MS / 1000 / 3;
const SLOWEST_FLING = 120;
const FASTEST_FLING = 4000;
const TAP_ZOOM_MS = 250;
/** Generous, for a wet finger on a moving boat. */
const TAP_SLOP_POINTS = 14;

export interface MapPresses {
  onTap(at: GeoPoint): void;
  onLongPress(at: GeoPoint): void;
}

function countDrag(): void {
  mapView.drags++;
}

export function useMapGestures(live: LiveCamera, presses: MapPresses) {
  const { camera, size, place, glideTo, halt, settle } = live;
  const press = (kind: keyof MapPresses, view: Camera, x: number, y: number) =>
    presses[kind](new Projection(view, size).toLatLon(x, y));

  const pan = usePanGesture({
    averageTouches: true,
    minDistance: 6,
    onBegin: () => {
      halt();
    },
    onActivate: () => {
      scheduleOnRN(countDrag);
    },
    onUpdate: ({ changeX, changeY }) => {
      place(dragged(camera.get(), changeX, changeY));
    },
    onFinalize: () => {
      settle();
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const speed = Math.hypot(velocityX, velocityY);
      if (speed < SLOWEST_FLING) return;
      const reach = FLING_REACH_S * Math.min(1, FASTEST_FLING / speed);
      glideTo(dragged(camera.get(), velocityX * reach, velocityY * reach), FLING_MS);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      place(zoomedAbout(camera.get(), size, Math.log2(scaleChange), focalX, focalY));
    },
    onDeactivate: () => {
      settle();
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 220,
    maxDistance: 2 * TAP_SLOP_POINTS,
    onActivate: ({ x, y }) => {
      glideTo(zoomedAbout(camera.get(), size, 1, x, y), TAP_ZOOM_MS);
    },
  });
  const tap = useTapGesture({
    maxDistance: TAP_SLOP_POINTS,
    onActivate: ({ x, y }) => {
      scheduleOnRN(press, "onTap", camera.get(), x, y);
    },
  });
  const longPress = useLongPressGesture({
    maxDistance: TAP_SLOP_POINTS,
    onActivate: ({ x, y }) => {
      scheduleOnRN(press, "onLongPress", camera.get(), x, y);
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    longPress,
    useExclusiveGestures(doubleTap, tap),
  );
}
