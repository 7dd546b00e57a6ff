import { type Command, Option } from "commander";

import { numberIn, parseLatLon, parseSize, parseTime } from "@/cli/options";
import type { PickOptions } from "@/cli/pick";
import type { RenderOptions } from "@/cli/render";
import { MAX_ZOOM, MIN_ZOOM } from "@/map/camera";
import { THEME_NAMES } from "@/ui/themeName";

export function addChartCommands(program: Command): void {
  const chart = program.command("chart").description("draw charts");

  chart
    .command("pick")
    .description("tell what the most detailed chart has at a place")
    .argument("<PATH>", "a file, a folder or an archive")
    .requiredOption("--at <LAT,LON>", "the place", parseLatLon)
    .option("--radius <M>", "how far to look, in metres", numberIn(0.1, 100_000), 25)
    .option("--json", "print one JSON object")
    .action(async (path: string, options: PickOptions) =>
      (await import("@/cli/pick")).pick(path, options),
    );

  chart
    .command("info")
    .argument("<PATH>", "a file, folder or archive")
    .description("list the charts in it, and what is wrong with any")
    .option("--json", "print one JSON object")
    .action(async (path: string, options: { json?: boolean }) =>
      (await import("@/cli/chartInfo")).chartInfo(path, options),
    );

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
