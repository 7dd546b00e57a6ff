import { type RefObject, useEffect } from "react";
import { Platform, type ViewInstance } from "react-native";

import { Projection } from "@/map/camera";
import type { LiveCamera } from "@/map/hooks/useLiveCamera";
import type { MapPresses } from "@/map/hooks/useMapGestures";
import { zoomedAbout } from "@/map/motion";

const WHEEL_POINTS_A_LEVEL = 240;
/** A trackpad's pinch arrives as a wheel with the control key held, in far smaller steps. */
const PINCH_POINTS_A_LEVEL = 60;
const POINTS_A_LINE = 32;
const WHEEL_REST_MS = 100;

/** In a browser, the wheel zooms about the pointer and a right click is a long press. */
export function useMouse(
  view: RefObject<ViewInstance | null>,
  live: LiveCamera,
  onLongPress: MapPresses["onLongPress"],
): void {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const element = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    let rest: ReturnType<typeof setTimeout>;

    const zoom = (event: WheelEvent) => {
      event.preventDefault();
      const points = event.deltaY * (event.deltaMode === 0 ? 1 : POINTS_A_LINE);
      const levels = -points / (event.ctrlKey ? PINCH_POINTS_A_LEVEL : WHEEL_POINTS_A_LEVEL);
      live.halt();
      live.place(zoomedAbout(live.camera.get(), live.size, levels, event.clientX, event.clientY));
      clearTimeout(rest);
      rest = setTimeout(live.settle, WHEEL_REST_MS);
    };
    const create = (event: MouseEvent) => {
      event.preventDefault();
      const projection = new Projection(live.camera.get(), live.size);
      if (event.button === 2) onLongPress(projection.toLatLon(event.clientX, event.clientY));
    };

    element.addEventListener("wheel", zoom, { passive: false, signal: listening.signal });
    element.addEventListener("contextmenu", create, { signal: listening.signal });
    return () => {
      listening.abort();
      clearTimeout(rest);
    };
  }, [view, live, onLongPress]);
}
