/** NaN stays NaN, and `least` wins if the limits cross. Not a worklet. */
export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}
