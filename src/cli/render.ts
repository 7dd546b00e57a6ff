import { writeFile } from "node:fs/promises";

import { InputError } from "@/bytes/errors";
import { baseChartLayer } from "@/charts/base/layer";
import { nodeGraphics } from "@/cli/graphics";
import { openInputs } from "@/cli/inputs";
import { aboutFile, runWithProgress } from "@/cli/output";
import type { GeoPoint } from "@/geo/position";
import { cameraAt, Projection, type Size } from "@/map/camera";
import { snapshot } from "@/map/snapshot";
import { openAsset } from "@/platform/assets";
import type { ThemeName } from "@/ui/themeName";
import { Forecast, type ForecastFile } from "@/weather/forecast";
import { indexGrib } from "@/weather/grib/gribIndex";
import { weatherLayer } from "@/weather/layers/weatherLayer";

export interface RenderOptions {
  at: GeoPoint;
  zoom: number;
  out: string;
  size: Size;
  theme: ThemeName;
  grib?: string;
  time?: number;
}

export async function render(options: RenderOptions): Promise<void> {
  const layers = [baseChartLayer(() => openAsset("baseChart"))];
  if (options.time !== undefined && !options.grib) throw new InputError("--time needs --grib.");
  const wind = options.grib ? await windOf(options.grib, options.time) : undefined;
  if (wind) layers.push(wind.layer);
  const scene = {
    graphics: await nodeGraphics(),
    projection: new Projection(cameraAt(options.at, options.zoom), options.size),
    pixelRatio: 1,
    theme: options.theme,
    timeMs: wind?.timeMs ?? 0,
  };
  const image = await runWithProgress("Drawing", snapshot(layers, scene));
  await writeFile(options.out, image.encodeToBytes());
}

async function windOf(path: string, time: number | undefined) {
  const files: ForecastFile[] = [];
  for (const { name, source } of await openInputs(path)) {
    const index = await aboutFile(name, () => runWithProgress("Reading", indexGrib(source)));
    for (const warning of index.warnings) process.stderr.write(`warning: ${name}: ${warning}\n`);
    files.push({ id: name, name, index });
  }
  const forecast = new Forecast(files);
  const range = forecast.timeRange("wind");
  if (!range) throw new InputError(`${path}: the file has no wind.`);
  const timeMs = time ?? range.fromMs;
  // A picture without wind would pass for a calm.
  if (timeMs < range.fromMs || timeMs > range.toMs) {
    const [from, to] = [range.fromMs, range.toMs].map((ms) => new Date(ms).toISOString());
    throw new InputError(`${path}: its wind runs from ${from} to ${to}.`);
  }
  const choice = () => ({ colours: true, barbs: true });
  return { layer: weatherLayer({ forecast: () => forecast, choice }), timeMs };
}
