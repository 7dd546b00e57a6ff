import type { WatchLocation } from "@/platform/boatTypes";
import { deviceLocationOf } from "@/platform/locationFields";

const REFUSED = "Location is not allowed. Allow it in the browser's settings for this site.";
const POLL_MS = 4000;
const FRESH = { enableHighAccuracy: true, maximumAge: 0 };

export const watchLocation: WatchLocation = (located, failed, mayAsk) => {
  const { geolocation, permissions } = navigator;
  let stopped = false;
  let watch: number | undefined;
  let poll: ReturnType<typeof setInterval> | undefined;

  const report = (position: GeolocationPosition) => {
    if (stopped) return;
    located(deviceLocationOf(position));
    // A watch reports only changes, so a boat lying still would seem to have lost its fix.
    poll ??= setInterval(
      () => geolocation.getCurrentPosition(report, null, { ...FRESH, timeout: POLL_MS }),
      POLL_MS,
    );
  };
  const fail = (cause: string) => void (stopped || failed(cause));

  async function begin() {
    const allowed =
      mayAsk || (await permissions.query({ name: "geolocation" })).state === "granted";
    if (!allowed) return fail(REFUSED);
    if (stopped) return;
    watch = geolocation.watchPosition(
      report,
      ({ code, PERMISSION_DENIED }) =>
        fail(code === PERMISSION_DENIED ? REFUSED : "This device cannot find its position."),
      FRESH,
    );
  }

  begin().catch(() => fail("This browser gives no position."));
  return () => {
    stopped = true;
    clearInterval(poll);
    if (watch !== undefined) geolocation.clearWatch(watch);
  };
};
