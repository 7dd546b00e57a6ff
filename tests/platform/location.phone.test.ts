import * as Location from "expo-location";
import { watchLocation } from "@/platform/location";

jest.mock("expo-location", () => ({
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  watchPositionAsync: jest.fn(),
}));
const settled = () => new Promise((resolve) => setTimeout(resolve));
beforeEach(() => jest.clearAllMocks());

test("it asks, then watches with no distance filter", async () => {
  const [remove, located] = [jest.fn(), jest.fn()];
  const watch = jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });
  const stop = watchLocation(located, jest.fn(), true);
  await settled();
  const [options, report] = watch.mock.lastCall!;
  expect(options).toMatchObject({ accuracy: 6, distanceInterval: 0 });
  const coords = { latitude: 50, longitude: -1, speed: -1, heading: -1, accuracy: 5 };
  report({ timestamp: 7, coords } as never);
  expect(located.mock.calls).toEqual([
    [{ lat: 50, lon: -1, timeMs: 7, speedMps: null, courseDeg: null, accuracyM: 5 }],
  ]);
  stop();
  expect(remove).toHaveBeenCalled();
});

test("a retry without permission fails and asks nothing", async () => {
  const failed = jest.fn();
  watchLocation(jest.fn(), failed, false);
  await settled();
  expect(failed).toHaveBeenCalledWith(expect.stringMatching(/not allowed/));
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
