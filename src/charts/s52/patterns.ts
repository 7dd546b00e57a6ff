import type { Motif } from "@/charts/s52/lines";
import type { ColourToken } from "@/charts/s52/palette";

export interface Pattern {
  colour: ColourToken;
  width: number;
  /** Divides a tile's side, so that every tile carries on from its neighbour. */
  spacing: 8 | 16 | 32 | 64;
  /** Set at a square's corner and at its centre. */
  motif: Motif;
}

// prettier-ignore
export const PATTERNS = {
  dredged: { colour: "CHGRF", width: 1, spacing: 16, motif: [[0, 0, 0.1, 0]] },
  unsurveyed: { colour: "CHGRD", width: 0.7, spacing: 32, motif: [[-4, 0, 4, 0]] },
  foul: { colour: "CHGRD", width: 0.7, spacing: 32, motif: [[-2, -2, 2, 2], [-2, 2, 2, -2]] },
  rock: { colour: "CHGRD", width: 0.7, spacing: 16, motif: [[-2, 1, -0.5, -1.5, 2, 1]] },
  marsh: { colour: "LANDF", width: 0.5, spacing: 32,
    motif: [[-4, 0, 4, 0], [0, 0, 0, -4], [-1.5, 0, -3, -3], [1.5, 0, 3, -3]] },
  wood: { colour: "ROADS", width: 0.8, spacing: 32, motif: [[0, 3, 0, -3], [-2.5, 1, 0, -3, 2.5, 1]] },
  weed: { colour: "CHGRF", width: 0.8, spacing: 32, motif: [[-5, 1, -2, -1, 2, 1, 5, -1], [-2, -1, 0, -3]] },
  fish: { colour: "CHGRF", width: 0.8, spacing: 64,
    motif: [[6, -2, 1, 2, -2, 2, -5, 0, -2, -2, 1, -2, 6, 2, 6, -2]] },
  waves: { colour: "CHGRF", width: 0.8, spacing: 64, motif: [[-7, 1, -4, -2, -1, 1, 2, -2, 5, 1]] },
  ice: { colour: "CHGRF", width: 0.7, spacing: 32, motif: [[-3, 2, 0, -3], [1, 1, 5, 2]] },
} satisfies Record<string, Pattern>;

export type PatternName = keyof typeof PATTERNS;
