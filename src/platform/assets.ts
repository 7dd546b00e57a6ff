import path from "node:path";

import type { AssetName, OpenAsset } from "@/platform/assetName";
import { diskSource } from "@/platform/nodeStorage";

const FILES: Record<AssetName, string> = {
  baseChart: "base-chart.bin",
  fontRegular: "Inter_400Regular.ttf",
  fontBold: "Inter_600SemiBold.ttf",
};

// The bundled command lies two folders deep, as this file does.
export const openAsset: OpenAsset = async (name) =>
  diskSource(path.join(__dirname, "../../generated", FILES[name]));
