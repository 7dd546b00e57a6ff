/** Reads one quantity from fields that are already unpacked, so it is quick and never waits. */
export interface Sampler {
  /**
   * Bilinear in space and linear in time. Writes a scalar to `out[0]`, or a vector's true east and
   * north parts to `out[0]` and `out[1]`; wind and current are in knots and point where the air or
   * water goes. Takes any longitude. Returns false where there is no data.
   */
  read(lat: number, lon: number, timeMs: number, out: Float64Array): boolean;
}
