/** West, south, east, north. */
export type Bounds = [number, number, number, number];
export const emptyBounds = (): Bounds => [Infinity, Infinity, -Infinity, -Infinity];

export function include(bounds: Bounds, west: number, south: number, east: number, north: number) {
  if (west < bounds[0]) bounds[0] = west;
  if (south < bounds[1]) bounds[1] = south;
  if (east > bounds[2]) bounds[2] = east;
  if (north > bounds[3]) bounds[3] = north;
}
