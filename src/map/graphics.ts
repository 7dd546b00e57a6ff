import type {
  SkCanvas,
  SkData,
  SkFont,
  Skia,
  SkImage,
  SkPaint,
  SkTypeface,
} from "@shopify/react-native-skia";

import {
  LINEAR_FILTER,
  NO_MIPMAPS,
  RGBA_8888,
  ROUND,
  STROKE_STYLE,
  UNPREMULTIPLIED,
} from "@/map/skiaEnums";

export type SkiaApi = typeof Skia;

export interface Typefaces {
  regular: SkTypeface;
  bold: SkTypeface;
}

/** The phone's Skia reads the whole buffer behind a view, so a part is given one of its own. */
export function dataOf(skia: SkiaApi, bytes: Uint8Array): SkData {
  const isWhole = bytes.byteLength === bytes.buffer.byteLength;
  // eslint-disable-next-line no-restricted-syntax -- the one place
  return skia.Data.fromBytes(isWhole ? bytes : new Uint8Array(bytes));
}

/** Skia as the phone, the browser or Node gives it, with the paints and fonts that layers share. */
export class Graphics {
  private readonly paints = new Map<string, SkPaint>();
  private readonly fonts = new Map<string, SkFont>();

  constructor(
    readonly skia: SkiaApi,
    private readonly typefaces: Typefaces,
  ) {}

  /** Shared between callers: do not change or dispose of it. */
  fill(color: string): SkPaint {
    return this.paint(color, color);
  }

  /** Shared between callers: do not change or dispose of it. */
  stroke(color: string, width: number, dash?: readonly number[]): SkPaint {
    return this.paint(`${color} ${width} ${dash}`, color, (paint) => {
      paint.setStyle(STROKE_STYLE);
      paint.setStrokeWidth(width);
      paint.setStrokeJoin(ROUND);
      if (dash) paint.setPathEffect(this.skia.PathEffect.MakeDash([...dash], 0));
      else paint.setStrokeCap(ROUND);
    });
  }

  /** A shared paint of the caller's own making, built once for its key. */
  paint(key: string, color: string, finish?: (paint: SkPaint) => void): SkPaint {
    let paint = this.paints.get(key);
    if (!paint) {
      paint = this.skia.Paint();
      paint.setAntiAlias(true);
      paint.setColor(this.skia.Color(color));
      finish?.(paint);
      this.paints.set(key, paint);
    }
    return paint;
  }

  font(size: number, weight: keyof Typefaces = "regular"): SkFont {
    const key = `${weight} ${size}`;
    let font = this.fonts.get(key);
    if (!font) {
      font = this.skia.Font(this.typefaces[weight], size);
      font.setSubpixel(true);
      font.setLinearMetrics(true);
      this.fonts.set(key, font);
    }
    return font;
  }

  /** Draws on the CPU into an image of that many pixels. The caller disposes of it. */
  rasterise(width: number, height: number, draw: (canvas: SkCanvas) => void): SkImage {
    const surface = this.skia.Surface.Make(width, height);
    if (!surface) throw new Error(`No memory for a ${width} by ${height} picture`);
    try {
      draw(surface.getCanvas());
      return surface.makeImageSnapshot();
    } finally {
      surface.dispose();
    }
  }

  /** An image from straight RGBA bytes. The caller disposes of it. */
  imageOf(rgba: Uint8Array, width: number, height: number): SkImage {
    const data = dataOf(this.skia, rgba);
    const info = { width, height, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED };
    const image = this.skia.Image.MakeImage(info, data, width * 4);
    data.dispose();
    if (!image) throw new Error(`No memory for a ${width} by ${height} picture`);
    return image;
  }

  /** Stretches part of an image smoothly over a rectangle. */
  blit(canvas: SkCanvas, image: SkImage, from: Box, to: Box, paint?: SkPaint): void {
    // The phone's Skia takes null for no paint, but throws on undefined.
    canvas.drawImageRectOptions(image, from, to, LINEAR_FILTER, NO_MIPMAPS, paint ?? null);
  }
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}
