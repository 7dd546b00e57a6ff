import { Accelerometer, Barometer, type DeviceSensor, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import type { MotionSamples, WatchSensor } from "@/platform/motionTypes";

const SAMPLE_MS = 250;
/** At rest, iOS reports the pull of gravity and Android the push that resists it. */
const UPWARD = Platform.OS === "ios" ? -1 : 1;

function watcher<Measured, Sample>(
  name: string,
  sensor: DeviceSensor<Measured>,
  convert: (measured: Measured) => Sample,
) {
  return (sampled: (sample: Sample) => void, failed: (cause: string) => void) => {
    let stopped = false;
    let subscription: { remove(): void } | undefined;
    const listen = async () => {
      const available = await sensor.isAvailableAsync();
      if (stopped) return;
      if (!available) return failed(`This device has no ${name}.`);
      sensor.setUpdateInterval(SAMPLE_MS);
      subscription = sensor.addListener((measured) => sampled(convert(measured)));
    };
    listen().catch((error) => failed(`The ${name} did not start: ${error.message}`));
    return () => {
      stopped = true;
      subscription?.remove();
    };
  };
}

const WATCHERS: {
  [K in keyof MotionSamples]: ReturnType<typeof watcher<unknown, MotionSamples[K]>>;
} = {
  up: watcher(
    "accelerometer",
    Accelerometer,
    ({ x, y, z }) => [UPWARD * x, UPWARD * y, UPWARD * z] as const,
  ),
  magneticField: watcher("compass", Magnetometer, ({ x, y, z }) => [x, y, z] as const),
  pressureHpa: watcher("barometer", Barometer, ({ pressure }) => pressure),
};

export const watchSensor: WatchSensor = (sensor, sampled, failed) =>
  WATCHERS[sensor](sampled, failed);
