import { Skia } from "@shopify/react-native-skia";

import { dataOf, Graphics } from "@/map/graphics";
import type { AssetName } from "@/platform/assetName";
import { openAsset } from "@/platform/assets";

async function loadTypeface(name: AssetName) {
  const source = await openAsset(name);
  const data = dataOf(Skia, await source.read(0, source.size));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) throw new Error("The chart's font could not be read");
  return typeface;
}

export async function loadGraphics(): Promise<Graphics> {
  const [regular, bold] = await Promise.all([
    loadTypeface("fontRegular"),
    loadTypeface("fontBold"),
  ]);
  return new Graphics(Skia, { regular, bold });
}
