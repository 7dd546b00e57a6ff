import { proxy, subscribe } from "valtio/vanilla";
import { instrumentLayout } from "@/instruments/layout";
import { mountedHeadingDeg, mountedHeelDeg } from "@/instruments/mount";
import type { Vector3, WatchSensor } from "@/platform/motionTypes";
import type { FeedSink } from "@/position/feed";

/** Off until asked for, so that a phone in a pocket never poses as the boat's compass. */
export const phoneSensors = proxy({ compass: false, barometer: false });

export type PhoneSensor = keyof typeof phoneSensors;

/** Why a sensor that is switched on gives nothing. */
export const sensorFaults = proxy<Partial<Record<PhoneSensor, string>>>({});

type ReadingSink = Pick<FeedSink, "reading">;

/** The weight of each new sample. It steadies the readings against a boat's jolts. */
const SAMPLE_WEIGHT = 0.3;

function smoothed(last: Vector3 | undefined, next: Vector3): Vector3 {
  if (!last) return next;
  const along = (axis: number) => last[axis] + SAMPLE_WEIGHT * (next[axis] - last[axis]);
  return [along(0), along(1), along(2)];
}

function startCompass(watch: WatchSensor, sink: ReadingSink) {
  let up: Vector3 | undefined;
  let field: Vector3 | undefined;
  const failed = (cause: string) => void (sensorFaults.compass = cause);
  const tilted = (sample: Vector3) => {
    up = smoothed(up, sample);
    const heelDeg = mountedHeelDeg(instrumentLayout.compassMount, up);
    if (heelDeg !== undefined) sink.reading("heelDeg", heelDeg);
  };
  const turned = (sample: Vector3) => {
    field = smoothed(field, sample);
    const mount = instrumentLayout.compassMount;
    if (!up) return;
    if (mountedHeelDeg(mount, up) === undefined)
      return failed(`The phone is not ${mount}. Put it in its mount, or change the mount.`);
    const headingDeg = mountedHeadingDeg(mount, up, field);
    if (headingDeg === undefined)
      return failed("The compass is disturbed. Move it from magnets and wave it in a figure of 8.");
    delete sensorFaults.compass;
    sink.reading("headingMagneticDeg", headingDeg);
  };
  const stops = [watch("up", tilted, failed), watch("magneticField", turned, failed)];
  return () => stops.forEach((stop) => stop());
}

function startBarometer(watch: WatchSensor, sink: ReadingSink) {
  return watch(
    "pressureHpa",
    (pressureHpa) => sink.reading("pressureHpa", pressureHpa),
    (cause) => void (sensorFaults.barometer = cause),
  );
}

/** Feeds the sink from each sensor for as long as it is switched on. */
export function followPhoneSensors(watch: WatchSensor, sink: ReadingSink): void {
  const follow = (sensor: PhoneSensor, start: typeof startCompass) => {
    let stop: (() => void) | undefined;
    const apply = () => {
      if (phoneSensors[sensor]) return void (stop ??= start(watch, sink));
      stop?.();
      stop = undefined;
      delete sensorFaults[sensor];
    };
    subscribe(phoneSensors, apply, true);
    apply();
  };
  follow("compass", startCompass);
  follow("barometer", startBarometer);
}
