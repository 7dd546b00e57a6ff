import { codesOf } from "@/charts/s52/aids/attributes";
import { block, disc, penSymbol } from "@/charts/s52/aids/pen";
import { STRUCTURES } from "@/charts/s52/aids/shapes";
import { paintFoot } from "@/charts/s52/aids/structures";
import type { ChartSymbol } from "@/charts/s52/symbol";
import type { Feature } from "@/charts/s57/cell";

interface Drawing {
  lines?: string;
  solid?: string;
  /** Half the length of its ground line. Without one, its middle is the position. */
  foot?: number;
}

const TOWER = "M-4.5 0L-2.5 -13V-17H2.5V-13L4.5 0M-2.5 -13H2.5";
const MAST = "M-4 0L0 -17L4 0";
const WAVES = "M-3.5 -19.5Q-5.5 -17 -3.5 -14.5M3.5 -19.5Q5.5 -17 3.5 -14.5";
const standing = (lines: string, solid?: string): Drawing => ({ lines, solid, foot: 6.5 });

const DRAWINGS = {
  plain: { lines: disc(0, 0, 4.5), solid: disc(0, 0, 1.3) },
  cairn: standing(STRUCTURES.cairn.body),
  cemetery: {
    lines: block(-8, -6, 16, 12) + "M-3.5 3.5V-3.5M-5.5 -1H-1.5M3.5 3.5V-3.5M1.5 -1H5.5",
  },
  chimney: standing("M-3 0L-1.8 -15H1.8L3 0M0 -17Q2 -20 4 -18.5T8 -19.5"),
  dish: standing("M-3.5 0L-1.5 -8L3.5 0M0.5 -11.5L4.5 -15.5", "M-4.5 -16A7 7 0 0 0 5.5 -7Z"),
  flagstaff: standing("M0 0V-17", "M0 -17H7.5V-12H0Z"),
  flare: standing(
    "M-2 0V-11H2V0",
    "M0 -12.5Q-4.5 -15 1 -20.5Q0.5 -17.5 2.3 -15.5Q2.5 -13 0 -12.5Z",
  ),
  mast: standing(MAST),
  radioMast: standing(MAST + WAVES),
  windsock: standing("M0 0V-17", "M0 -17L9 -14.5V-12.5L0 -12Z"),
  monument: standing("M-4 0L-2 -13L0 -16L2 -13L4 0M-3.3 -4L2.7 -8"),
  cross: standing("M0 0V-16M-4.5 -11.5H4.5"),
  dome: standing("M-5.5 0V-6M5.5 0V-6M0 -11V-15", "M-5.5 -6A5.5 5.5 0 0 1 5.5 -6Z"),
  radar: standing("M-3.5 0L-1.5 -11H1.5L3.5 0M0 -11V-14", block(-6, -16.5, 12, 2.5)),
  tower: standing(TOWER),
  radioTower: standing(TOWER + "M-5 -19.5Q-7 -16.5 -5 -13.5M5 -19.5Q7 -16.5 5 -13.5"),
  windmill: standing("M-4 0L0 -11L4 0M-6 -17L6 -5M6 -17L-6 -5"),
  turbine: standing("M0 0V-12M0 -12L3 -19M0 -12L-7.5 -13M0 -12L5 -6", disc(0, -12, 1.3)),
  spire: standing("M-3 0V-7H3V0", "M-3 -7L0 -19L3 -7Z"),
  boulder: standing("M-6 0L-5 -6L-1 -9L4 -7L6 0"),
  church: {
    solid:
      "M0 0L-2.8 -6.5H2.8ZM0 0L6.5 -2.8V2.8ZM0 0L2.8 6.5H-2.8ZM0 0L-6.5 2.8V-2.8Z" +
      disc(0, 0, 1.6),
  },
  temple: { lines: block(-5, -4, 10, 8) + "M-7 -5.6L7 5.6M7 -5.6L-7 5.6" },
  mosque: standing("M0 0V-11M-4.5 -17A4.6 4.6 0 1 0 4.5 -17", disc(0, -16.5, 1.2)),
  lighthouse: {
    solid: "M0 -7.5L1.8 -2.4L7.1 -2.3L2.9 0.9L4.4 6.1L0 3L-4.4 6.1L-2.9 0.9L-7.1 -2.3L-1.8 -2.4Z",
  },
} satisfies Record<string, Drawing>;

type Names = Readonly<Record<number, keyof typeof DRAWINGS>>;

// prettier-ignore
const BY_CATLMK: Names = {
  1: "cairn", 2: "cemetery", 3: "chimney", 4: "dish", 5: "flagstaff", 6: "flare", 7: "mast",
  8: "windsock", 9: "monument", 10: "monument", 11: "monument", 12: "monument", 13: "monument",
  14: "cross", 15: "dome", 16: "radar", 17: "tower", 18: "windmill", 19: "turbine", 20: "spire",
  21: "boulder",
};
// prettier-ignore
const BY_FUNCTN: Names = {
  20: "church", 21: "church", 22: "temple", 23: "temple", 24: "temple", 25: "temple",
  26: "mosque", 27: "mosque", 32: "radar", 33: "lighthouse",
};
const BROADCASTING = [29, 30, 31, 34];
const CONSPICUOUS = "1";

/** Bold and in ink if it is conspicuous, otherwise fine and brown. */
export function landmarkSymbol(landmark: Feature): ChartSymbol {
  const name = drawingOf(landmark);
  const { lines, solid, foot }: Drawing = DRAWINGS[name];
  const isBold = landmark.attributes.CONVIS === CONSPICUOUS || name === "lighthouse";
  const ink = isBold ? "CHBLK" : "LANDF";
  return penSymbol(`landmark ${name} ${ink}`, foot ? 22 : 10, (pen) => {
    if (solid) pen.fill(solid, ink);
    if (lines) pen.stroke(lines, ink, isBold ? 1.4 : 1);
    if (foot) paintFoot(pen, foot, ink);
  });
}

function drawingOf(landmark: Feature): keyof typeof DRAWINGS {
  const functions = codesOf(landmark, "FUNCTN");
  const built = BY_CATLMK[codesOf(landmark, "CATLMK")[0]] ?? "plain";
  if (functions.some((code) => BROADCASTING.includes(code))) {
    if (built === "mast") return "radioMast";
    if (built === "tower") return "radioTower";
  }
  return functions.map((code) => BY_FUNCTN[code]).find(Boolean) ?? built;
}
