import type { SkCanvas, SkFont } from "@shopify/react-native-skia";

import type { ScreenPoint } from "@/map/camera";
import type { Box, Graphics, Typefaces } from "@/map/graphics";

const CELL_POINTS = 64;
const PADDING = 2;
const HALO_WIDTH = 3;
/** Of Inter, as a fraction of the font's size. */
const CAP_HEIGHT = 0.73;

/**
 * The parts of the screen that are taken. Boxes are compared exactly and the cells only speed up
 * the search, so what fits does not depend on how far the chart is panned.
 */
export class CollisionGrid {
  private readonly cells = new Map<number, Box[]>();

  isFree(box: Box): boolean {
    return cellsOf(box).every((cell) => !this.cells.get(cell)?.some((other) => meet(box, other)));
  }

  /** Takes the space whether or not it is free, as a symbol that must show does. */
  reserve(box: Box): void {
    for (const cell of cellsOf(box)) {
      const boxes = this.cells.get(cell);
      if (boxes) boxes.push(box);
      else this.cells.set(cell, [box]);
    }
  }

  /** Takes the space only if it is free. */
  claim(box: Box): boolean {
    const free = this.isFree(box);
    if (free) this.reserve(box);
    return free;
  }
}

export type LabelSide = "centre" | "right" | "left" | "above" | "below";

export interface LabelStyle {
  size: number;
  weight?: keyof Typefaces;
  color: string;
  halo: string;
  /** Wider than the usual 3 points, it blots out what lower layers wrote there. */
  haloWidth?: number;
  /** Where the text may lie from its point, best first. Centred by default. */
  sides?: readonly LabelSide[];
  /** Points between the point and the text. Leave 2 more than a reserved symbol's half width. */
  gap?: number;
  /** What other layers have taken, which the text must also miss. */
  clearOf?: readonly CollisionGrid[];
}

const DIRECTIONS: Record<LabelSide, readonly [number, number]> = {
  centre: [0, 0],
  right: [1, 0],
  left: [-1, 0],
  above: [0, -1],
  below: [0, 1],
};

/**
 * Upright text with a halo, for one drawing of a layer. First come, first placed: to keep labels
 * still while panning, offer them in an order that does not depend on the view, and include those
 * a label's width outside it.
 */
export class Labels {
  constructor(
    private readonly canvas: SkCanvas,
    private readonly graphics: Graphics,
    readonly grid = new CollisionGrid(),
  ) {}

  /** Draws the text on the first side that has room. Gives whether there was one. */
  place(text: string, at: ScreenPoint, style: LabelStyle): boolean {
    const { canvas, graphics } = this;
    const { size, weight = "regular", sides = ["centre"], gap = 0, haloWidth = HALO_WIDTH } = style;
    const font = graphics.font(size, weight);
    const width = widthOf(text, font);
    for (const side of sides) {
      const [dx, dy] = DIRECTIONS[side];
      const x = at.x + dx * (gap + width / 2);
      const y = at.y + dy * (gap + size / 2);
      const box = boxAround({ x, y }, width + 2 * PADDING, size + 2 * PADDING);
      if (style.clearOf?.some((other) => !other.isFree(box)) || !this.grid.claim(box)) continue;
      const [left, baseline] = [x - width / 2, y + (size * CAP_HEIGHT) / 2];
      canvas.drawText(text, left, baseline, graphics.stroke(style.halo, haloWidth), font);
      canvas.drawText(text, left, baseline, graphics.fill(style.color), font);
      return true;
    }
    return false;
  }
}

export function boxAround({ x, y }: ScreenPoint, width: number, height = width): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

const letterWidths = new WeakMap<SkFont, Map<string, number>>();

/** Not `getTextWidth`, which on the phone rounds down at every letter. */
export function widthOf(text: string, font: SkFont): number {
  let known = letterWidths.get(font);
  if (!known) letterWidths.set(font, (known = new Map()));
  let sum = 0;
  for (const letter of text) {
    let width = known.get(letter);
    if (width === undefined)
      known.set(letter, (width = font.getGlyphWidths(font.getGlyphIDs(letter))[0] ?? 0));
    sum += width;
  }
  return sum;
}

function cellsOf({ x, y, width, height }: Box): number[] {
  const cells: number[] = [];
  for (let row = Math.floor(y / CELL_POINTS); row * CELL_POINTS <= y + height; row++) {
    for (let column = Math.floor(x / CELL_POINTS); column * CELL_POINTS <= x + width; column++) {
      cells.push(row * 4096 + column);
    }
  }
  return cells;
}

function meet(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}
