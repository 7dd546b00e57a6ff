import { writeFile } from "node:fs/promises";
import type { SkImage } from "@shopify/react-native-skia";
import { PNG } from "pngjs";

import { InputError } from "@/bytes/errors";
import { baseChartLayer } from "@/charts/base/layer";
import { chartsLayer } from "@/charts/quilt/layer";
import { chartStyle } from "@/charts/style";
import { loadCharts, type ProtectionOptions } from "@/cli/charts";
import { nodeGraphics } from "@/map/nodeGraphics";
import { openInputs } from "@/cli/inputs";
import { aboutFile, runWithProgress } from "@/cli/output";
import type { GeoPoint } from "@/geo/position";
import { cameraAt, Projection, type Size } from "@/map/camera";
import { RGBA_8888, UNPREMULTIPLIED } from "@/map/skiaEnums";
import { snapshot } from "@/map/snapshot";
import { openAsset } from "@/platform/assets";
import type { ThemeName } from "@/ui/themeName";
import { Forecast, type ForecastFile } from "@/weather/forecast";
import { indexGrib } from "@/weather/grib/gribIndex";
import { DEFAULT_LAYERS, firstLayers, layersFor } from "@/weather/layers/choice";
import { weatherLayer } from "@/weather/layers/weatherLayer";

export interface RenderOptions extends ProtectionOptions {
  at: GeoPoint;
  zoom: number;
  out: string;
  size: Size;
  theme: ThemeName;
  grib?: string;
  time?: number;
  layer?: string;
}

export async function render(paths: string[], options: RenderOptions): Promise<void> {
  const layers = [baseChartLayer(() => openAsset("baseChart"))];
  if (options.time !== undefined && !options.grib) throw new InputError("--time needs --grib.");
  if (options.layer && !options.grib) throw new InputError("--layer needs --grib.");
  if (paths.length > 0) layers.push(await quiltOf(paths, options));
  const weather = options.grib ? await weatherOf(options.grib, options) : undefined;
  if (weather) layers.push(weather.layer);
  const scene = {
    graphics: await nodeGraphics(),
    projection: new Projection(cameraAt(options.at, options.zoom), options.size),
    pixelRatio: 1,
    theme: options.theme,
    timeMs: weather?.timeMs ?? 0,
  };
  const image = await runWithProgress("Drawing", snapshot(layers, scene));
  await writeFile(options.out, pngOf(image));
}

/** Skia's encoder takes five times as long here, and a chart's flat colours pack better unfiltered. */
function pngOf(image: SkImage): Buffer {
  const size = { width: image.width(), height: image.height() };
  const rgba = image.readPixels(0, 0, {
    ...size,
    colorType: RGBA_8888,
    alphaType: UNPREMULTIPLIED,
  });
  if (!rgba) throw new Error("No memory to save the picture");
  const picture = Object.assign(new PNG(), size, { data: rgba });
  return PNG.sync.write(picture, { filterType: 0, deflateLevel: 6, deflateStrategy: 0 });
}

async function quiltOf(paths: string[], options: ProtectionOptions) {
  const { charts, openFile } = await loadCharts(paths, options);
  const report = (problems: string[]) => {
    for (const problem of problems) process.stderr.write(`warning: ${problem}\n`);
  };
  const problems = charts.flatMap(({ name, error, warnings }) =>
    (error ? [error] : warnings).map((problem) => `${name}: ${problem}`),
  );
  // A picture of the base chart alone would pass for the chart.
  if (!charts.some(({ status }) => status === "ready")) {
    throw new InputError(problems.join("\n") || `${paths.join(", ")}: no chart found.`);
  }
  report(problems);
  return chartsLayer({
    charts: () => charts,
    revision: () => 0,
    style: chartStyle,
    openFile,
    report,
  });
}

async function weatherOf(path: string, { time, layer }: RenderOptions) {
  const files: ForecastFile[] = [];
  for (const { name, source } of await openInputs(path)) {
    const index = await aboutFile(name, () => runWithProgress("Reading", indexGrib(source)));
    for (const warning of index.warnings) process.stderr.write(`warning: ${name}: ${warning}\n`);
    files.push({ id: name, name, index });
  }
  const forecast = new Forecast(files);
  const offered = forecast.quantities();
  const asked = offered.find((each) => each === layer);
  if (layer && !asked) {
    throw new InputError(`${path}: the file has no ${layer}. It has: ${offered.join(", ")}.`);
  }
  const choice = {
    ...DEFAULT_LAYERS,
    ...(asked ? layersFor(asked, forecast) : firstLayers(forecast)),
  };
  const quantity = choice.colours ?? choice.arrows;
  const range = quantity && forecast.timeRange(quantity);
  if (!range) throw new InputError(`${path}: the file has nothing to draw.`);
  const timeMs = time ?? range.fromMs;
  // A picture without weather would pass for a calm.
  if (timeMs < range.fromMs || timeMs > range.toMs) {
    const [from, to] = [range.fromMs, range.toMs].map((ms) => new Date(ms).toISOString());
    throw new InputError(`${path}: its ${quantity} runs from ${from} to ${to}.`);
  }
  return { layer: weatherLayer({ forecast: () => forecast, choice: () => choice }), timeMs };
}
