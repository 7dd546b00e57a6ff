import { type Command, Option } from "commander";

import { numberIn, parseLatLon, parseSize, parseTime } from "@/cli/options";
import type { RenderOptions } from "@/cli/render";
import { MAX_ZOOM, MIN_ZOOM } from "@/map/camera";
import { THEME_NAMES } from "@/ui/themeName";

export function addChartCommands(program: Command): void {
  const chart = program.command("chart").description("draw charts");

  chart
    .command("render")
    .argument("[PATH...]", "charts to draw: files, folders or archives")
    .description("draw the chart to a PNG file, as the app does")
    .requiredOption("--at <LAT,LON>", "the centre", parseLatLon)
    .requiredOption("--zoom <Z>", `${MIN_ZOOM} to ${MAX_ZOOM}`, numberIn(MIN_ZOOM, MAX_ZOOM))
    .requiredOption("--out <PNG>", "the file to write")
    .addOption(
      new Option("--size <WxH>", "in pixels")
        .argParser(parseSize)
        .default({ width: 1024, height: 768 }, "1024x768"),
    )
    .addOption(new Option("--theme <name>", "the colours").choices(THEME_NAMES).default("day"))
    .option("--grib <FILE>", "a weather file to draw")
    .option("--layer <NAME>", "such as wind, waves or current; the file's first by default")
    .option("--time <TIME>", "of the weather; the file's first by default", parseTime)
    .action(async (paths: string[], options: RenderOptions) =>
      (await import("@/cli/render")).render(paths, options),
    );
}
