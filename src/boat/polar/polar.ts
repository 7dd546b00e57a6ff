/** A boat's speed in knots by true wind speed and true wind angle. */
export interface Polar {
  id: string;
  name: string;
  /** Knots, rising. */
  twsBins: number[];
  /** Degrees off the bow from 0 to 180, rising. */
  twaBins: number[];
  /** One row an angle, one column a wind speed: `speeds[twa][tws]`. */
  speeds: number[][];
}

export type PolarTable = Omit<Polar, "id" | "name">;
