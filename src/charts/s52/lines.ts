import type { ColourToken } from "@/charts/s52/palette";

/** Strokes as runs of x and y, in points. */
export type Motif = readonly (readonly number[])[];

export interface LineStyle {
  colour: ColourToken;
  width: number;
  /** A solid line has none. */
  repeat?: {
    period: number;
    /** Pairs of from and to along the period, which follow the line's bends. */
    dashes: readonly number[];
    /** Set at `motifAt`, with x along the line and y to its right: the inside of an area. */
    motif?: Motif;
    motifAt?: number;
  };
  /** Takes its place on an edge whose position is approximate. */
  doubtful?: LineStyle;
}

const solid = (colour: ColourToken, width: number): LineStyle => ({ colour, width });

function dashed(colour: ColourToken, width: number, on = 6, off = 4): LineStyle {
  return { colour, width, repeat: { period: on + off, dashes: [0, on] } };
}

function surveyed(colour: ColourToken, width: number): LineStyle {
  return { colour, width, doubtful: dashed(colour, width, 5, 2 + width) };
}

function marked(line: LineStyle, period: number, dashes: number[], at: number, motif: Motif) {
  return { ...line, repeat: { period, dashes, motif, motifAt: at } };
}

// prettier-ignore
const MOTIFS = {
  tick: [[0, 0, 0, 4]],
  wave: [[-6, 0, -4.5, -1.6, -3, -2, -1.5, -1.6, 1.5, 1.6, 3, 2, 4.5, 1.6, 6, 0]],
  bulb: [[2, 0, 1.4, 1.4, 0, 2, -1.4, 1.4, -2, 0, -1.4, -1.4, 0, -2, 1.4, -1.4, 2, 0]],
  chevron: [[-3, 0, 0, 4, 3, 0]],
  arrow: [[-3, -3, 2, 0, -3, 3]],
  arrows: [[-3, -3, -8, 0, -3, 3], [3, -3, 8, 0, 3, 3]],
  boat: [[-5, -2, 3, -2, 6, 0, 3, 2, -5, 2, -5, -2]],
  cross: [[0, -2.5, 0, 2.5]],
  bolt: [[-3, 0, -1, -3, 1, 3, 3, 0]],
} satisfies Record<string, Motif>;

const TRACK_DASHES = [0, 8, 12, 20, 24, 32, 36, 44, 48, 68];

export const LINES = {
  coast: surveyed("CSTLN", 1),
  softCoast: dashed("CSTLN", 0.9, 4, 2.5),
  bank: solid("CSTLN", 0.5),
  islet: solid("CSTLN", 1.8),
  quay: surveyed("CSTLN", 1.1),
  pier: surveyed("CSTLN", 1.4),
  covered: dashed("CSTLN", 1.2, 4, 3),
  outline: solid("CSTLN", 0.7),
  contour: surveyed("DEPCN", 0.6),
  safety: surveyed("DEPSC", 1.6),
  stream: solid("DEPCN", 0.9),
  road: solid("ROADS", 1.2),
  relief: solid("ROADS", 0.6),
  railway: marked(solid("CHGRF", 0.7), 12, [0, 12], 6, MOTIFS.cross),
  building: solid("LANDF", 0.4),
  conspicuous: solid("CHBLK", 0.9),
  wall: solid("LANDF", 1),
  bridge: solid("CHGRD", 3),
  bridgeSide: solid("CHGRD", 1.1),
  overhead: marked(solid("CHGRD", 1.3), 34, [0, 8, 11, 25], 28, MOTIFS.bolt),
  danger: dashed("CHBLK", 1.5, 0.2, 3.6),
  barrier: dashed("CHBLK", 1, 5, 3),
  stakes: marked(solid("CHGRD", 0.8), 7, [0, 7], 3, MOTIFS.tick),
  limit: dashed("CHGRD", 0.8),
  faintLimit: dashed("CHGRF", 0.7, 4, 4),
  dredged: dashed("CHGRF", 0.9, 5, 3),
  fairway: dashed("CHGRD", 0.9, 10, 5),
  leading: dashed("CHBLK", 0.8, 8, 4),
  fixedTrack: marked(solid("CHBLK", 1), 90, [0, 90], 45, MOTIFS.arrows),
  fixedOneWay: marked(solid("CHBLK", 1), 90, [0, 90], 45, MOTIFS.arrow),
  track: marked(solid("CHGRD", 1), 72, TRACK_DASHES, 58, MOTIFS.arrows),
  oneWay: marked(solid("CHGRD", 1), 72, TRACK_DASHES, 58, MOTIFS.arrow),
  separation: solid("TRFCF", 4),
  traffic: dashed("TRFCD", 1.4, 10, 6),
  route: dashed("TRFCD", 0.9, 8, 5),
  ferry: marked(solid("CHMGF", 1), 70, [0, 8, 12, 20, 24, 32, 36, 44], 56, MOTIFS.boat),
  zone: dashed("CHMGF", 1, 7, 4),
  caution: dashed("CHMGD", 0.9, 7, 4),
  restricted: marked(solid("CHMGD", 0.9), 13, [0, 8], 4, MOTIFS.tick),
  anchorage: marked(solid("CHMGF", 1.1), 44, [0, 7, 11, 18, 22, 29], 36.5, MOTIFS.chevron),
  cable: marked(solid("CHMGF", 0.9), 12, [], 6, MOTIFS.wave),
  cableArea: marked(solid("CHMGF", 1), 49, [0, 7, 11, 18, 22, 29], 39, MOTIFS.wave),
  pipeline: marked(solid("CHMGD", 0.8), 17, [0, 9], 11, MOTIFS.bulb),
  outfall: marked(solid("CHGRD", 0.8), 17, [0, 9], 11, MOTIFS.bulb),
  pipelineArea: marked(solid("CHMGF", 1), 41, [0, 7, 11, 18, 22, 33], 35, MOTIFS.bulb),
  ripples: marked(solid("CHGRD", 0.8), 18, [], 6, MOTIFS.wave),
  unknown: dashed("CHMGD", 1.2, 3, 3),
} satisfies Record<string, LineStyle>;

export type LineName = keyof typeof LINES;
