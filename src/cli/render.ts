import { writeFile } from "node:fs/promises";

import { baseChartLayer } from "@/charts/base/layer";
import { nodeGraphics } from "@/cli/graphics";
import { runWithProgress } from "@/cli/output";
import type { LatLon } from "@/geo/position";
import { cameraAt, Projection, type Size } from "@/map/camera";
import { snapshot } from "@/map/snapshot";
import { openAsset } from "@/platform/assets";
import type { ThemeName } from "@/ui/themeName";

export interface RenderOptions {
  at: LatLon;
  zoom: number;
  out: string;
  size: Size;
  theme: ThemeName;
  grib?: string;
  time?: number;
}

export async function render(options: RenderOptions): Promise<void> {
  const layers = [baseChartLayer(() => openAsset("baseChart"))];
  const scene = {
    graphics: await nodeGraphics(),
    projection: new Projection(cameraAt(options.at, options.zoom), options.size),
    pixelRatio: 1,
    theme: options.theme,
    timeMs: 0,
  };
  const image = await runWithProgress("Drawing", snapshot(layers, scene));
  await writeFile(options.out, image.encodeToBytes());
}
