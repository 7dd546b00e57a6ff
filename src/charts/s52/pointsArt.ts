import type { ColourToken } from "@/charts/s52/palette";
import { type Ink, letters, oval, pen, sketch, solid, square } from "@/charts/s52/symbolPen";

const MAGENTA = "CHMGD";
const GREY = "CHGRD";
const ANCHOR = `M0-4.5V7M-3.5-2.5H3.5M-6 2.5Q-5 7 0 7Q5 7 6 2.5${oval(1.5, 1.5, 0, -6)}`;
const FISH = "M-7 0Q-1-6 7 3V-3Q-1 6-7 0z";
const DIAMOND = "M0-8L8 0L0 8L-8 0z";
const STRUCK = pen("M-8 8L8-8", MAGENTA, 1.4);
const BOAT = "M-5.5 2.5H5.5L3.5 5H-3.5zM0.5-6.5L5 1.5H0.5zM-0.7-4.5V1.5H-4.5z";

const ringed = (key: string, ...inks: Ink[]) => sketch(key, 20, pen(oval(8.5), MAGENTA), ...inks);
const built = (key: string, path: string, token: ColourToken = "CHBRN") =>
  sketch(key, 16, solid(path, token), pen(path, "CHBLK", 0.9));

/** A short word in a frame, for services that have no picture of their own. */
export function badge(word: string, token: ColourToken = MAGENTA) {
  const half = 3.5 + word.length * 2.9;
  const frame = pen(`M${-half}-6H${half}V6H${-half}z`, token, 0.9);
  const symbol = sketch(`badge ${word}`, 2 * half + 2, frame, letters(word, token, 8));
  return { ...symbol, heightPoints: 14 };
}

/** Our own drawings, after the paper chart's conventions. */
export const ART = {
  unknown: sketch("unknown", 18, letters("?", MAGENTA, 17)),
  anchorage: sketch("anchorage", 18, pen(ANCHOR, MAGENTA, 1.3)),
  anchorBerth: ringed("anchor berth", pen("M0-5V5M-3-2.5H3M-4.5 2Q0 8 4.5 2", MAGENTA)),
  noAnchoring: sketch("no anchoring", 19, pen(ANCHOR, MAGENTA), STRUCK),
  noFishing: sketch("no fishing", 19, pen(FISH, MAGENTA), STRUCK),
  noEntry: ringed("no entry", pen("M-4.5 0H4.5", MAGENTA, 3)),
  caution: ringed("caution", letters("!", MAGENTA, 12)),
  information: ringed("information", letters("i", MAGENTA, 12)),
  precaution: sketch(
    "precaution",
    24,
    pen("M0-10L10 8H-10z", "TRFCD"),
    letters("!", "TRFCD", 11, 0, 1.5),
  ),
  marina: ringed("marina", solid(BOAT, MAGENTA)),
  fishingHarbour: ringed("fishing harbour", pen("M-6 0Q-1-5 5 2.5V-2.5Q-1 5-6 0z", MAGENTA)),
  harbour: ringed("harbour facility", letters("H", MAGENTA, 10)),
  smallCraft: sketch("small craft facility", 16, solid(BOAT, MAGENTA)),
  pilot: ringed("pilot", solid("M0-7L4 0L0 7L-4 0z", MAGENTA)),
  berth: sketch("berth", 10, pen(oval(3.5), MAGENTA)),
  station: ringed("radio station", solid(oval(1.4), MAGENTA)),
  callingIn: sketch("calling-in point", 28, pen(`${oval(4)}M-4-4L0-12L4-4`, "TRFCD", 1.3)),
  callingInBothWays: sketch(
    "calling-in point both ways",
    28,
    pen(`${oval(4)}M-4-4L0-12L4-4M-4 4L0 12L4 4`, "TRFCD", 1.3),
  ),
  reflector: sketch(
    "radar reflector",
    18,
    pen("M-5 1A5 5 0 0 1 5 1M0-4V-7M-3.5-2.5L-6-5M3.5-2.5L6-5", MAGENTA),
  ),
  retroReflector: sketch("retroreflector", 20, pen("M5-4V4M5-4h4M5 0h4M5 4h4", MAGENTA)),
  lane: sketch("traffic lane", 44, pen("M0-20L8-8H3V20H-3V-8H-8z", "TRFCD", 1.3)),
  advisedLane: sketch("advised lane", 44, pen("M0-20L8-8H3V20H-3V-8H-8z", "TRFCD", 1.3, [4, 3])),
  twoWay: sketch("two-way", 44, pen("M0-20L8-8H3V8H8L0 20L-8 8H-3V-8H-8z", "TRFCD", 1.3, [4, 3])),
  roundabout: sketch("roundabout", 28, pen("M0 10A10 10 0 1 1 10 0M-4 6L0 10L-4 13", "TRFCD", 1.5)),
  current: sketch("current", 32, pen("M-4-8L0-14L4-8M0-14V-4q3 2 0 4t0 4t0 4V14", GREY)),
  flood: sketch("flood stream", 32, pen("M-4-8L0-14L4-8M0-14V11l4 3M0 7l4 3M0 3l4 3", GREY)),
  ebb: sketch("ebb stream", 32, pen("M-4-8L0-14L4-8M0-14V14", GREY)),
  tidalStream: sketch("tidal stream", 18, pen(DIAMOND, MAGENTA), solid(oval(1.2), MAGENTA)),
  tide: sketch("tide station", 18, pen(DIAMOND, GREY), letters("T", GREY, 8)),
  overfalls: sketch(
    "overfalls",
    20,
    pen("M-8-2q2-4 4 0t4 0t4 0t4 0M-8 3q2-4 4 0t4 0t4 0t4 0", GREY),
  ),
  sandWaves: sketch("sand waves", 22, pen("M-9 2h2l2-4l2 4h2l2-4l2 4h2l2-4l2 4", GREY)),
  weed: sketch("weed", 22, pen("M-9 1q4-4 9-1t9-1M-5-1l2-4M-1 0l3 4M4 1l3-5M-7 0l2 4", GREY)),
  spring: sketch("spring", 14, pen("M-4 5H4M0 5V-2q-2-5-5-1M0-2q2-5 5-1", GREY)),
  fishery: sketch("fishery", 18, pen(FISH, GREY)),
  fishStakes: sketch("fish stakes", 18, pen("M-7 3H7M-7 3V-3M-2.3 3V-3M2.3 3V-3M7 3V-3", GREY)),
  farm: sketch("marine farm", 22, pen(`${FISH}M-9-5.5H9V5.5H-9z`, GREY)),
  cable: sketch("cable", 18, pen("M3-7L-3 0H3L-3 7", MAGENTA, 1.3)),
  pipeline: sketch("pipeline", 20, pen(`M-8 0H3${oval(2.5, 2.5, 5.5)}`, MAGENTA, 1.3)),
  magnetic: sketch("magnetic", 20, pen("M0 8V-8L5 1H0", MAGENTA)),
  aircraft: sketch("aircraft", 18, pen("M0-7V6M-7 2L0-2L7 2M-3 7L0 5.5L3 7", "LANDF", 1.6)),
  pile: sketch("pile", 6, solid(oval(2))),
  dolphin: built("dolphin", square(2.8), "LANDA"),
  mooringBuoy: sketch(
    "mooring buoy",
    16,
    solid("M-4.5 1.5Q-4.5-3.5 0-3.5T4.5 1.5z"),
    pen(`M-6.5 1.5H6.5${oval(1.5, 1.5, 0, -5.2)}`),
  ),
  platform: sketch("platform", 14, pen(square(5), "CHBLK", 1.4), solid(oval(1.5))),
  pylon: sketch("pylon", 10, pen(`${square(3)}M-3-3L3 3M3-3L-3 3`, "CHBLK", 0.9)),
  hulk: built("hulk", "M-7 0Q-3-3.5 6-2.5V2.5Q-3 3.5-7 0z"),
  gate: sketch("gate", 16, pen(`${oval(6.5)}M-3-4L1 0L-3 4M1-4L5 0L1 4`)),
  structure: built("structure", square(2.5)),
  building: sketch("building", 8, solid(square(2.8), "LANDF")),
  conspicuousBuilding: sketch("conspicuous building", 9, solid(square(3.4))),
  tank: sketch("tank", 9, solid(oval(3), "CHBRN"), pen(oval(3), "LANDF")),
  conspicuousTank: sketch("conspicuous tank", 9, solid(oval(3.5))),
  town: sketch("town", 10, solid(oval(3.5), "CHBRN"), pen(oval(3.5), "LANDF")),
  fort: sketch(
    "fort",
    14,
    pen("M-5.5-5.5L0-3.5L5.5-5.5L3.5 0L5.5 5.5L0 3.5L-5.5 5.5L-3.5 0z", "LANDF"),
  ),
  crane: sketch("crane", 16, pen("M-5 5H1M-2 5V-2L6-6V-1M-2-2L-5-1", "LANDF", 1.3)),
  works: sketch("works", 16, pen("M-5 6L4-4M5 6L-4-4M1-6L6-1M-1-6L-6-1", "LANDF", 1.3)),
  islet: built("islet", oval(2.6), "LANDA"),
  height: sketch("height", 7, pen(oval(2), "LANDF")),
  hill: sketch("hill", 16, pen("M-7 4L-2-4L1 0L3-2L7 4", "LANDF")),
  tree: sketch("tree", 14, pen(`M0 6V1M-3 6H3${oval(3.5, 3.5, 0, -2.5)}`, "LANDF")),
  controlPoint: sketch(
    "control point",
    12,
    pen("M0-5L4.5 3H-4.5z", "LANDF"),
    solid(oval(1), "LANDF"),
  ),
  distanceMark: sketch("distance mark", 8, pen(oval(2.2), MAGENTA)),
  rapids: sketch("rapids", 14, pen("M-5-4L0-1L5-4M-5 1L0 4L5 1", GREY)),
};
