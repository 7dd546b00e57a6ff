/* eslint-disable @typescript-eslint/no-require-imports -- Skia's index would load React Native */
import { quickened } from "@/map/canvasKit";
import { dataOf, Graphics, type SkiaApi } from "@/map/graphics";
import type { AssetName } from "@/platform/assetName";
import { openAsset } from "@/platform/assets";

let loading: Promise<Graphics> | undefined;

/** Skia on Node: the browser's WebAssembly build behind the same API that the phone has. */
export function nodeGraphics(): Promise<Graphics> {
  return (loading ??= load());
}

async function load(): Promise<Graphics> {
  const canvasKit = await require("canvaskit-wasm/bin/full/canvaskit")();
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
  const skia: SkiaApi = JsiSkApi(quickened(canvasKit));
  const typeface = async (name: AssetName) => {
    const source = await openAsset(name);
    const data = dataOf(skia, await source.read(0, source.size));
    const face = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!face) throw new Error("The chart's font is damaged. Install Fairlead again.");
    return face;
  };
  return new Graphics(skia, {
    regular: await typeface("fontRegular"),
    bold: await typeface("fontBold"),
  });
}
