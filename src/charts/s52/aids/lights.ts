import { classOf, codesOf, hasAny, numberOf, partsAt } from "@/charts/s52/aids/attributes";
import { INK } from "@/charts/s52/aids/livery";
import { disc, penSymbol } from "@/charts/s52/aids/pen";
import { structureOf } from "@/charts/s52/aids/structures";
import type { ColourToken } from "@/charts/s52/palette";
import type { ChartSymbol } from "@/charts/s52/symbol";
import type { Cell, Feature } from "@/charts/s57/cell";
import { wrap360 } from "@/geo/position";

const WHITE_LIGHT: ColourToken = "LITYW";
/** By the colours of COLOUR, sorted. */
const TOKENS: Readonly<Record<string, ColourToken>> = {
  "3": "LITRD",
  "1,3": "LITRD",
  "4": "LITGN",
  "1,4": "LITGN",
  "1": WHITE_LIGHT,
  "6": WHITE_LIGHT,
  "9": WHITE_LIGHT,
  "11": WHITE_LIGHT,
};
const MAJOR_RANGE_NM = 10;
const RING_POINTS = 26;
const MORSE = 12;
const AERO = [5, 6];
const FLOODLIGHT = [8, 11];
const STRIP_LIGHT = [9];
/** Points up, and starts clear of the position circle. */
const FLARE = "M0 -3L-3.3 -15.5A3.5 3.5 0 1 1 3.3 -15.5Z";

const POSITION = penSymbol("light", 3, (pen) => pen.fill(disc(0, 0, 1.8), INK));
const FLOOD = penSymbol("floodlight", 16, (pen) => {
  pen.stroke("M5 -3L12 -7M6 0H14M5 3L12 7", INK, 2.6);
  pen.stroke("M5 -3L12 -7M6 0H14M5 3L12 7", WHITE_LIGHT, 1.4);
});
const STRIP = penSymbol("strip light", 16, (pen) => {
  pen.stroke("M4 2l2.5 -4l2.5 4l2.5 -4l2.5 4", INK, 2.6);
  pen.stroke("M4 2l2.5 -4l2.5 4l2.5 -4l2.5 4", WHITE_LIGHT, 1.4);
});

export function lightToken(light: Feature): ColourToken {
  const colours = [...new Set(codesOf(light, "COLOUR"))].sort((a, b) => a - b);
  return TOKENS[colours.join()] ?? "CHMGD";
}

export function isDirectional(light: Feature): boolean {
  return hasAny(light, "CATLIT", [1, 16]);
}

/** Where it shines, as true bearings from the light. Null for one that shows all round. */
export function arcOf(light: Feature): { fromDeg: number; sweepDeg: number } | null {
  const [first, second] = [numberOf(light, "SECTR1"), numberOf(light, "SECTR2")];
  if (first === null || second === null) return null;
  const sweepDeg = wrap360(second - first);
  return sweepDeg ? { fromDeg: (first + 180) % 360, sweepDeg } : null;
}

/** The true bearing from a directional light along its beam. */
export function beamOf(light: Feature): number | null {
  const seenDeg = isDirectional(light) ? numberOf(light, "ORIENT") : null;
  return seenDeg === null ? null : (seenDeg + 180) % 360;
}

export function lightSymbols(light: Feature, cell: Cell): ChartSymbol[] {
  const parts = partsAt(light, cell);
  const isCarried = parts.some((part) => structureOf(part) || classOf(part) === "LNDMRK");
  return [...(arcOf(light) ? [] : [glowOf(light, parts)]), ...(isCarried ? [] : [POSITION])];
}

function glowOf(light: Feature, parts: Feature[]): ChartSymbol {
  if (hasAny(light, "CATLIT", FLOODLIGHT)) return FLOOD;
  if (hasAny(light, "CATLIT", STRIP_LIGHT)) return STRIP;
  const token = lightToken(light);
  const beamDeg = beamOf(light);
  if (beamDeg !== null) return { ...flare(token, 0), turnDeg: beamDeg };
  const isMajor =
    (numberOf(light, "VALNMR") ?? 0) >= MAJOR_RANGE_NM &&
    !isDirectional(light) &&
    !hasAny(light, "CATLIT", AERO) &&
    !hasAny(light, "LITCHR", [MORSE]);
  if (isMajor) return ring(token);
  const isShared = parts.some((part) => classOf(part) === "LIGHTS" && !arcOf(part));
  return flare(token, isShared && token === WHITE_LIGHT ? 45 : 135);
}

/** Its angle is the screen's, so that in course-up it never swings over its upright buoy. */
function flare(token: ColourToken, screenDeg: number): ChartSymbol {
  return penSymbol(`flare ${token} ${screenDeg}`, screenDeg ? 17 : 22, (pen) => {
    pen.canvas.rotate(screenDeg, 0, 0);
    pen.fill(FLARE, token);
    pen.stroke(FLARE, "OUTLW", 0.5);
  });
}

function ring(token: ColourToken): ChartSymbol {
  // A coloured ring lies inside a white one of the same tower.
  const radius = token === WHITE_LIGHT ? RING_POINTS : RING_POINTS - 4;
  return penSymbol(`ring ${token}`, radius + 3, (pen) => {
    pen.stroke(disc(0, 0, radius), "OUTLW", 3.4);
    pen.stroke(disc(0, 0, radius), token, 2.4);
  });
}
