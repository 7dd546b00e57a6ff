import type { SkCanvas, SkImage, SkRect, SkRSXform } from "@shopify/react-native-skia";

import { RADIANS } from "@/geo/position";
import type { Scene } from "@/map/layer";

const COLUMNS = 8;

export interface SpriteMark {
  sprite: number;
  x: number;
  y: number;
  /** Clockwise from the sprite's own upright. */
  turnDeg: number;
}

/** A set of square symbols drawn once into an image, so that hundreds cost one draw call a frame. */
export class SpriteSheet {
  private sheet?: { key: string; image: SkImage; cells: SkRect[]; cellPixels: number };

  constructor(
    private readonly count: number,
    private readonly sizePoints: number,
    /** Draws one symbol, in points about its centre. */
    private readonly paint: (canvas: SkCanvas, sprite: number, scene: Scene) => void,
  ) {}

  draw(canvas: SkCanvas, scene: Scene, marks: readonly SpriteMark[]): void {
    if (marks.length === 0) return;
    const { image, cells, cellPixels } = this.sheetFor(scene);
    const { graphics } = scene;
    const scale = this.sizePoints / cellPixels;
    const centre = cellPixels / 2;
    const places = marks.map(({ x, y, turnDeg }): SkRSXform => {
      const cos = Math.cos(turnDeg * RADIANS) * scale;
      const sin = Math.sin(turnDeg * RADIANS) * scale;
      return graphics.skia.RSXform(cos, sin, x - centre * (cos - sin), y - centre * (sin + cos));
    });
    const sources = marks.map((mark) => cells[mark.sprite]);
    canvas.drawAtlas(image, sources, places, graphics.fill("#000"));
  }

  private sheetFor(scene: Scene) {
    const key = `${scene.theme} ${scene.pixelRatio}`;
    if (this.sheet?.key === key) return this.sheet;
    this.sheet?.image.dispose();
    // At least twice the points, so that a turned symbol stays sharp on a plain screen.
    const cellPixels = Math.ceil(this.sizePoints * Math.max(2, scene.pixelRatio));
    const cells = Array.from({ length: this.count }, (_, sprite) =>
      scene.graphics.skia.XYWHRect(
        (sprite % COLUMNS) * cellPixels,
        Math.floor(sprite / COLUMNS) * cellPixels,
        cellPixels,
        cellPixels,
      ),
    );
    const rows = Math.ceil(this.count / COLUMNS);
    const image = scene.graphics.rasterise(COLUMNS * cellPixels, rows * cellPixels, (canvas) => {
      cells.forEach((cell, sprite) => {
        canvas.save();
        canvas.translate(cell.x + cellPixels / 2, cell.y + cellPixels / 2);
        canvas.scale(cellPixels / this.sizePoints, cellPixels / this.sizePoints);
        this.paint(canvas, sprite, scene);
        canvas.restore();
      });
    });
    return (this.sheet = { key, image, cells, cellPixels });
  }
}
