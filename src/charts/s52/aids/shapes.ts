import type { Shape } from "@/charts/s52/aids/livery";
import { block, disc } from "@/charts/s52/aids/pen";

export interface Structure extends Shape {
  afloat: boolean;
  /** Buoys lean, as on paper, which tells them from beacons at a glance. */
  leanDeg: number;
  /** Half the length of the water or ground line. */
  foot: number;
}

function buoy(body: string, width: number, height: number, more?: Partial<Structure>): Structure {
  return { body, width, height, afloat: true, leanDeg: 12, foot: 9, ...more };
}

function beacon(body: string, width: number, height: number, detail?: string): Structure {
  return { body, width, height, detail, afloat: false, leanDeg: 0, foot: width / 2 + 3 };
}

const LEVEL = { leanDeg: 0, foot: 11.5 };

/** Bodies of buoys run on below y = 0, where the water line cuts them. */
export const STRUCTURES = {
  cone: buoy("M-7 3Q-6.5 -7 0 -14Q6.5 -7 7 3Z", 14, 14),
  can: buoy(block(-6, -11, 12, 14), 12, 11),
  sphere: buoy(disc(0, -4.5, 7), 14, 11.5),
  pillar: buoy("M-7.5 3L-6.5 -3L-3.6 -4.5L-2.2 -17H2.2L3.6 -4.5L6.5 -3L7.5 3Z", 8, 17),
  spar: buoy(block(-2.2, -18, 4.4, 21), 4.4, 18, { foot: 6 }),
  barrel: buoy("M-5 -9H5A3.5 5.5 0 0 1 5 2H-5A3.5 5.5 0 0 1 -5 -9Z", 17, 9, {
    detail: "M5 -9A3.5 5.5 0 0 0 5 2",
    leanDeg: 0,
    foot: 10.5,
  }),
  super: buoy("M-10 0L-7.5 -8H7.5L10 0Z", 20, 8, LEVEL),
  ice: buoy("M-2 3L-4.2 -5L-2 -17H2L4.2 -5L2 3Z", 8.4, 17, { foot: 6 }),
  mooring: buoy("M-6 0Q-6 -7 0 -7Q6 -7 6 0Z", 12, 7, {
    detail: disc(0, -9, 2),
    leanDeg: 0,
    foot: 8,
  }),
  float: buoy("M-8 0L-11 -6H-3L-2 -12H2L3 -6H11L8 0Z", 22, 12, LEVEL),
  vessel: buoy("M-9 0L-12 -8Q-7 -6 -1.5 -6V-16H1.5V-6Q7 -6 12 -8L9 0Z", 24, 16, LEVEL),
  stake: beacon(block(-1.4, -13, 2.8, 13), 2.8, 13),
  withy: beacon(block(-1.1, -15, 2.2, 15), 2.2, 15, "M-1 -10L-5 -15M1 -10L5 -15"),
  tower: beacon("M-6 0L-4 -15H4L6 0Z", 12, 15),
  lattice: beacon("M-6 0L-3 -16H3L6 0Z", 12, 16, "M-6 0L4.5 -8L-3 -16M6 0L-4.5 -8L3 -16"),
  pile: beacon(block(-2.4, -14, 4.8, 14), 4.8, 14),
  cairn: beacon(disc(-3.5, -3.5, 3.5) + disc(3.5, -3.5, 3.5) + disc(0, -9.5, 3.5), 14, 13),
} satisfies Record<string, Structure>;

export type StructureName = keyof typeof STRUCTURES;

// prettier-ignore
export const BY_BOYSHP: Readonly<Record<number, StructureName>> = {
  1: "cone", 2: "can", 3: "sphere", 4: "pillar", 5: "spar", 6: "barrel", 7: "super", 8: "ice",
};
// prettier-ignore
export const BY_BCNSHP: Readonly<Record<number, StructureName>> = {
  1: "stake", 2: "withy", 3: "tower", 4: "lattice", 5: "pile", 6: "cairn", 7: "pile",
};

const up = (y: number) => `M-4 ${y}L0 ${y - 6.5}L4 ${y}Z`;
const down = (y: number) => `M0 ${y}L-4 ${y - 6.5}H4Z`;
const ball = (y: number) => disc(0, y - 3.2, 3.2);
const rhombus = (y: number) => `M0 ${y}l-4.5 -4.5l4.5 -4.5l4.5 4.5Z`;
const cross = (y: number) => `M-1.1 ${y}v-3h-3v-2.2h3v-3h2.2v3h3v2.2h-3v3Z`;
const top = (body: string, height: number, width = 8): Shape => ({ body, width, height });
/** Where the upper of two shapes stands. */
const OVER = -7.5;

/** Topmarks and daymarks by TOPSHP. */
export const TOPMARKS: Readonly<Record<number, Shape>> = {
  1: top(up(0), 6.5),
  2: top(down(0), 6.5),
  3: top(ball(0), 6.4, 6.4),
  4: top(ball(0) + ball(OVER), 14, 6.4),
  5: top(block(-3, -7, 6, 7), 7, 6),
  6: top(block(-4.5, -6, 9, 6), 6, 9),
  7: top(
    "M0 -2.4L-2.6 0.2L-4.2 -1.4L-1.6 -4L-4.2 -6.6L-2.6 -8.2L0 -5.6L2.6 -8.2L4.2 -6.6L1.6 -4L4.2 -1.4L2.6 0.2Z",
    8,
  ),
  8: top(cross(0), 8.2),
  9: {
    ...top("M0 0L-4 -2.3V-6.7L0 -9L4 -6.7V-2.3Z", 9),
    detail: "M0 -9V-4.5L-4 -2.3M0 -4.5L4 -2.3",
  },
  10: top(up(0) + down(-6.5), 13),
  11: top(down(0) + up(-8), 14.5),
  12: top(rhombus(0), 9, 9),
  13: top(up(0) + up(OVER), 14),
  14: top(down(0) + down(OVER), 14),
  15: top("M-4.5 0L0 -8L4.5 0H2.3L0 -4L-2.3 0Z", 8, 9),
  16: top("M-4.5 -8L0 0L4.5 -8H2.3L0 -4L-2.3 -8Z", 8, 9),
  17: { ...top(block(0, -8, 7, 5), 8, 14), detail: "M0 0V-3" },
  18: top(rhombus(0) + ball(-9.5), 16, 9),
  19: top(block(-3.5, -7, 7, 7), 7, 7),
  20: top(block(-4.5, -5, 9, 5), 5, 9),
  21: top(block(-2.8, -9, 5.6, 9), 9, 5.6),
  22: top("M-4.5 0L-2.5 -7H2.5L4.5 0Z", 7, 9),
  23: top("M-2.5 0L-4.5 -7H4.5L2.5 0Z", 7, 9),
  24: top("M-4.5 0L0 -8L4.5 0Z", 8, 9),
  25: top("M0 0L-4.5 -8H4.5Z", 8, 9),
  26: top(disc(0, -3.8, 3.8), 7.6),
  27: top(cross(0) + cross(-8.2), 16.4),
  28: top("M-1.1 0V-5.5H-4V-8H4V-5.5H1.1V0Z", 8),
  29: top(ball(0) + up(OVER), 14),
  30: top(ball(0) + cross(-6.4), 14.6),
  31: top(ball(0) + rhombus(-6.4), 15.4, 9),
  32: top(up(0) + ball(-6.5), 13),
};

/** For a shape that the chart does not give: a plate that looks like none of the others. */
export const UNKNOWN_TOPMARK = top("M-2 0L-4 -2V-5L-2 -7H2L4 -5V-2L2 0Z", 7);
