import type { WatchSensor } from "@/platform/motionTypes";

/** Neither Node nor a browser offers a magnetometer or a barometer. */
export const watchSensor: WatchSensor = (_sensor, _sampled, failed) => {
  failed("These sensors work only in the phone app.");
  return () => {};
};
