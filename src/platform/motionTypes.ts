/** In the device's axes: x to the right of the screen, y to its top edge, z out of it. */
export type Vector3 = readonly [x: number, y: number, z: number];

export interface MotionSamples {
  /** Points away from the earth, in g. */
  up: Vector3;
  /** In microtesla. */
  magneticField: Vector3;
  pressureHpa: number;
}

/** Watches one of the device's sensors, and returns the way to stop. */
export type WatchSensor = <K extends keyof MotionSamples>(
  sensor: K,
  sampled: (sample: MotionSamples[K]) => void,
  failed: (cause: string) => void,
) => () => void;
