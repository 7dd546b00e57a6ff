import type { AssetName, OpenAsset } from "@/platform/assetName";
import { generatedPath } from "@/platform/generated";
import { diskSource } from "@/platform/nodeStorage";

const FILES: Record<AssetName, string> = {
  baseChart: "base-chart.bin",
  fontRegular: "Inter_400Regular.ttf",
  fontBold: "Inter_600SemiBold.ttf",
};

export const openAsset: OpenAsset = async (name) => diskSource(generatedPath(FILES[name]));
