import { sharedGps } from "@/position/sources/internalGps";

function rig() {
  const time = { nowMs: 0 };
  const watches = [];
  const fixes = [];
  const gps = sharedGps({
    clock: () => time.nowMs,
    deliver: (fix) => fixes.push(fix),
    watch(_located, failed, mayAsk) {
      watches.push({ failed, mayAsk, stop: jest.fn() });
      return watches.at(-1).stop;
    },
  });
  const locate = (timeMs) =>
    gps.accept({ lat: 50, lon: -1, timeMs, speedMps: 1852 / 3600, courseDeg: 9, accuracyM: 4 });
  return { gps, time, watches, fixes, locate };
}

test("one watch serves every reason, and none runs without one", () => {
  const { gps, watches } = rig();
  gps.check();
  expect(watches).toHaveLength(0);
  gps.want("follow", true);
  gps.want("anchor", true);
  gps.want("follow", false);
  expect(watches).toHaveLength(1);
  expect(watches[0].stop).not.toHaveBeenCalled();
  gps.want("anchor", false);
  expect(watches[0].stop).toHaveBeenCalled();
  expect(gps.status().state).toBe("off");
});

test("a retry after a refusal asks nothing, but a new reason does", () => {
  const { gps, time, watches } = rig();
  gps.want("follow", true);
  watches[0].failed("Refused.");
  expect(gps.status()).toMatchObject({ state: "error", problem: "Refused." });
  time.nowMs = 10_000;
  gps.check();
  gps.want("anchor", true);
  expect(watches.map(({ mayAsk }) => mayAsk)).toEqual([true, false, true]);
});

test("a remembered place and a fix reported twice do not count", () => {
  const { locate, fixes } = rig();
  const now = Date.now();
  for (const timeMs of [now - 600_000, now, now + 1000, now, now + 1000]) locate(timeMs);
  expect(fixes.map(({ timeMs }) => timeMs - now)).toEqual([0, 1000]);
  expect(fixes[0].sogKn).toBeCloseTo(1);
});
