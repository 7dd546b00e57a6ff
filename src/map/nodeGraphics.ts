import { dataOf, Graphics } from "@/map/graphics";
import type { AssetName } from "@/platform/assetName";
import { openAsset } from "@/platform/assets";
import { loadSkia } from "@/platform/skia";

let loading: Promise<Graphics> | undefined;

export function nodeGraphics(): Promise<Graphics> {
  return (loading ??= load());
}

async function load(): Promise<Graphics> {
  const skia = await loadSkia();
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
