import type { ColourToken } from "@/charts/s52/palette";
import type { ChartSymbol } from "@/charts/s52/symbol";
import { widthOf } from "@/map/labels";

/** One layer of a symbol. Shapes are SVG paths in points, and colours are S-52 tokens. */
export type Ink = ChartSymbol["paint"];

/** A digit's width in Inter, as a fraction of the font's size. */
export const DIGIT_WIDTH = 0.62;

function shape(path: string, token: ColourToken, width?: number, dash?: readonly number[]): Ink {
  return (canvas, graphics, colour) => {
    const outline = graphics.skia.Path.MakeFromSVGString(path);
    if (!outline) throw new Error(`A symbol has a bad outline: ${path}`);
    const color = colour(token);
    canvas.drawPath(outline, width ? graphics.stroke(color, width, dash) : graphics.fill(color));
    outline.dispose();
  };
}

export const solid = (path: string, token: ColourToken = "CHBLK"): Ink => shape(path, token);

export const pen = (
  path: string,
  token: ColourToken = "CHBLK",
  width = 1.1,
  dash?: readonly number[],
): Ink => shape(path, token, width, dash);

/** Text centred on a point. */
export function letters(
  text: string,
  token: ColourToken,
  size: number,
  x = 0,
  y = 0,
  bold = true,
): Ink {
  return (canvas, graphics, colour) => {
    const font = graphics.font(size, bold ? "bold" : "regular");
    const left = x - widthOf(text, font) / 2;
    canvas.drawText(text, left, y + size * 0.365, graphics.fill(colour(token)), font);
  };
}

export function oval(radiusX: number, radiusY = radiusX, x = 0, y = 0): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function square(half: number): string {
  return `M${-half} ${-half}H${half}V${half}H${-half}z`;
}

export function sketch(key: string, sizePoints: number, ...inks: Ink[]): ChartSymbol {
  return {
    key,
    sizePoints,
    paint(canvas, graphics, colour) {
      for (const ink of inks) ink(canvas, graphics, colour);
    },
  };
}
