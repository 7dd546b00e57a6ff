/* eslint-disable @typescript-eslint/no-require-imports -- Skia's index would load React Native */
import type { Skia } from "@shopify/react-native-skia";

import { quickened } from "@/platform/canvasKit";

/** The browser's WebAssembly build behind the same API that the phone has. */
export async function startSkia(): Promise<typeof Skia> {
  const canvasKit = await require("canvaskit-wasm/bin/full/canvaskit")();
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
  return JsiSkApi(quickened(canvasKit));
}
