import type { ChartStyle } from "@/charts/chart";
import { hasAny } from "@/charts/s52/aids/attributes";
import type { ChartSymbol } from "@/charts/s52/symbol";
import { DIGIT_WIDTH, letters, oval, pen, sketch } from "@/charts/s52/symbolPen";
import type { Cell, Feature } from "@/charts/s57/cell";
import { worldX, worldY } from "@/geo/mercator";
import type { Job } from "@/jobs/job";
import { boxAround, CollisionGrid } from "@/map/labels";
import { METRES_PER_FOOT } from "@/units/preferences";

const SIZE = 11;
const SUBSCRIPT_SIZE = 8;
const SURE_POSITIONS = [0, 1, 10, 11];

interface DepthFigure {
  whole: string;
  /** Tenths, or feet after fathoms. */
  subscript: string;
  drying: boolean;
}

/** Rounds towards less water. The nudge keeps 2.3 × 10 from becoming 22. */
export function cutDown(value: number): number {
  return Math.floor(value + 1e-6);
}

function depthFigure(depthM: number, unit: ChartStyle["depthUnit"]): DepthFigure {
  const feet = depthM / METRES_PER_FOOT;
  const parts = unit === "fathom" ? 6 : 10;
  const signed = cutDown({ m: depthM * 10, ft: feet * 10, fathom: feet }[unit]);
  const drying = signed < 0;
  const whole = Math.floor(Math.abs(signed) / parts);
  const part = Math.abs(signed) % parts;
  // A drying height keeps its fraction, since dropping it would show more water.
  const fine = drying || whole < { m: 31, ft: 10, fathom: 11 }[unit];
  const shown = part > 0 ? fine : unit === "m" && whole < 10;
  return { whole: `${whole}`, subscript: shown ? `${part}` : "", drying };
}

export function isDoubtful(feature: Feature, positionQuality: number): boolean {
  return (
    !SURE_POSITIONS.includes(positionQuality) ||
    hasAny(feature, "QUASOU", [3, 4, 5, 8, 9]) ||
    hasAny(feature, "STATUS", [18])
  );
}

/** The key reads like "sounding 2_3 strong drying doubtful". */
export function soundingSymbol(depthM: number, style: ChartStyle, doubtful: boolean): ChartSymbol {
  const { whole, subscript, drying } = depthFigure(depthM, style.depthUnit);
  const strong = depthM <= style.safetyDepthM + 1e-6;
  const token = strong ? "SNDG2" : "SNDG1";
  const wholeWidth = whole.length * SIZE * DIGIT_WIDTH;
  const subscriptWidth = subscript.length * SUBSCRIPT_SIZE * DIGIT_WIDTH;
  const half = (wholeWidth + subscriptWidth) / 2;
  const inks = [
    letters(whole, token, SIZE, -subscriptWidth / 2, -0.5, strong),
    letters(subscript, token, SUBSCRIPT_SIZE, wholeWidth / 2, 3, strong),
  ];
  if (drying) inks.push(pen(`M${-half} 5.5h${wholeWidth - 1}`, token, 1));
  if (doubtful) inks.push(pen(oval(Math.max(9, half + 3.5), 9), token, 0.8));
  const figure = subscript ? `${whole}_${subscript}` : whole;
  const key = ["sounding", figure, strong && "strong", drying && "drying", doubtful && "doubtful"];
  const width = doubtful ? Math.max(20, 2 * half + 9) : 2 * half + 2;
  return {
    ...sketch(key.filter(Boolean).join(" "), width, ...inks),
    heightPoints: doubtful ? 20 : 13,
  };
}

export interface Sounding {
  x: number;
  y: number;
  depthM: number;
  feature: Feature;
  symbol: ChartSymbol;
}

/** Every sounding of the cell in world units, shoalest first. */
export function* cellSoundings(cell: Cell, style: ChartStyle): Job<Sounding[]> {
  const soundings: Sounding[] = [];
  const symbols = new Map<string, ChartSymbol>();
  for (const feature of cell.features) {
    if (feature.geometry.kind !== "soundings") continue;
    const { points, qualities } = feature.geometry;
    for (let i = 0; 3 * i < points.length; i++) {
      const depthM = points[3 * i + 2];
      const doubtful = isDoubtful(feature, qualities[i]);
      const key = `${depthM} ${doubtful}`;
      let symbol = symbols.get(key);
      if (!symbol) symbols.set(key, (symbol = soundingSymbol(depthM, style, doubtful)));
      const [x, y] = [worldX(points[3 * i]), worldY(points[3 * i + 1])];
      if (soundings.push({ x, y, depthM, feature, symbol }) % 256 === 0) yield;
    }
  }
  return soundings.sort((a, b) => a.depthM - b.depthM);
}

/**
 * Keeps each sounding that has room beside the shoaler ones. It looks at the whole cell and leaves
 * the same room in every direction, so neither panning nor turning changes which ones show.
 */
export function* thinSoundings<T extends Omit<Sounding, "feature">>(
  shoalestFirst: T[],
  worldPoints: number,
  gapPoints = 5,
): Job<T[]> {
  const grid = new CollisionGrid();
  const kept: T[] = [];
  for (let i = 0; i < shoalestFirst.length; i++) {
    const { x, y, symbol } = shoalestFirst[i];
    const origin = shoalestFirst[0];
    const at = { x: (x - origin.x) * worldPoints, y: (y - origin.y) * worldPoints };
    if (grid.claim(boxAround(at, Math.max(16, symbol.sizePoints) + gapPoints)))
      kept.push(shoalestFirst[i]);
    if (i % 256 === 255) yield;
  }
  return kept;
}
