import type { WatchLocation } from "@/platform/boatTypes";

export const watchLocation: WatchLocation = (_located, failed) => {
  failed("This device has no GPS of its own.");
  return () => {};
};
