import type { CanvasKit, ImageInfo } from "canvaskit-wasm";

/**
 * Skia's WebAssembly build, spared some of its work. It draws a pixel at a time, so each conversion
 * of alpha shows. The original stays as it is, since its fallback to a plain canvas needs straight pixels.
 */
export function quickened(canvasKit: CanvasKit): CanvasKit {
  const { AlphaType, ColorSpace, ColorType } = canvasKit;
  const model = canvasKit.MakeSurface(1, 1);
  if (!model) throw new Error("No memory to draw in");
  const premultiplied = {
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
    colorSpace: ColorSpace.SRGB,
  };

  return Object.assign(Object.create(canvasKit), {
    // As on the phone. On straight pixels a translucent fill takes fifteen times as long.
    MakeSurface: (width: number, height: number) =>
      model.makeSurface({ ...premultiplied, width, height }),
    // An image that is known to be opaque is drawn without blending.
    MakeImage(info: ImageInfo, pixels: Uint8Array, rowBytes: number) {
      const hides = info.colorType === ColorType.RGBA_8888 && isOpaque(pixels);
      return canvasKit.MakeImage(
        hides ? { ...info, alphaType: AlphaType.Opaque } : info,
        pixels,
        rowBytes,
      );
    },
  });
}

function isOpaque(rgba: Uint8Array): boolean {
  for (let at = 3; at < rgba.length; at += 4) if (rgba[at] !== 255) return false;
  return true;
}
