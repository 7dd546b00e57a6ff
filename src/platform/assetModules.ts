/* eslint-disable @typescript-eslint/no-require-imports -- Metro finds assets by their `require` */
import { Asset } from "expo-asset";

import type { AssetName } from "@/platform/assetName";

const MODULES: Record<AssetName, number | string> = {
  baseChart: require("../../generated/base-chart.bin"),
  fontRegular: require("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  fontBold: require("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
};

/** The asset as Metro bundled it, for the phone and the browser. */
export function bundledAsset(name: AssetName): Asset {
  return Asset.fromModule(MODULES[name]);
}
