import type { SkCanvas } from "@shopify/react-native-skia";

import type { ColourToken } from "@/charts/s52/palette";
import type { ChartSymbol, ColourOf } from "@/charts/s52/symbol";
import { oval, pen as line, solid } from "@/charts/s52/symbolPen";
import type { Graphics } from "@/map/graphics";
import { INTERSECT } from "@/map/skiaEnums";

/** Draws SVG path data in the colours of S-52 tokens. */
export class Pen {
  constructor(
    readonly canvas: SkCanvas,
    private readonly graphics: Graphics,
    private readonly colour: ColourOf,
  ) {}

  fill(data: string, token: ColourToken): void {
    solid(data, token)(this.canvas, this.graphics, this.colour);
  }

  stroke(data: string, token: ColourToken, width = 1): void {
    line(data, token, width)(this.canvas, this.graphics, this.colour);
  }

  /** Whatever `draw` does to the canvas's place and clip ends with it. */
  aside(draw: () => void): void {
    this.canvas.save();
    draw();
    this.canvas.restore();
  }

  clip(data: string): void {
    const path = this.graphics.skia.Path.MakeFromSVGString(data);
    if (!path) throw new Error(`Not a path: ${data}`);
    this.canvas.clipPath(path, INTERSECT, true);
    path.dispose();
  }
}

/** A symbol that reaches no farther than `reach` points from its pivot. */
export function penSymbol(key: string, reach: number, draw: (pen: Pen) => void): ChartSymbol {
  return {
    key: `aid ${key}`,
    sizePoints: 2 * Math.ceil(reach),
    paint(canvas, graphics, colour) {
      const pen = new Pen(canvas, graphics, colour);
      pen.aside(() => draw(pen));
    },
  };
}

export function disc(x: number, y: number, r: number): string {
  return oval(r, r, x, y);
}

export function block(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}
