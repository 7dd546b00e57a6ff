import * as Location from "expo-location";
import type { WatchLocation } from "@/platform/boatTypes";
import { deviceLocationOf } from "@/platform/locationFields";

export const watchLocation: WatchLocation = (located, failed, mayAsk) => {
  let stopped = false;
  let watch: Location.LocationSubscription | undefined;
  const fail = (cause: string) => void (stopped || failed(cause));

  async function begin() {
    let { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted && mayAsk) ({ granted } = await Location.requestForegroundPermissionsAsync());
    if (!granted) return fail("Location is not allowed. Allow it for Fairlead in Settings.");
    if (stopped) return;
    watch = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.BestForNavigation,
        // The default filter starves a still boat of fixes.
        distanceInterval: 0,
        timeInterval: 1000,
        mayShowUserSettingsDialog: mayAsk,
      },
      (position) => void (stopped || located(deviceLocationOf(position))),
      fail,
    );
    if (stopped) watch.remove();
  }

  begin().catch((error: Error) => fail(`The GPS did not start: ${error.message}`));
  return () => {
    stopped = true;
    watch?.remove();
  };
};
