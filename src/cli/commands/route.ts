import type { Command } from "commander";

import { integerIn, numberIn, parseLatLon, parseNumber, parseTime } from "@/cli/options";

export function addRouteCommands(program: Command): void {
  program
    .command("route")
    .description("Find the quickest route through a forecast")
    .requiredOption("--grib <file...>", "weather files with wind, and with current, gusts or waves")
    .requiredOption(
      "--polar <file>",
      "the boat's polar, as a table, Expedition pairs or ORC speeds",
    )
    .requiredOption("--from <lat,lon>", "the start", parseLatLon)
    .requiredOption("--to <lat,lon>", "the destination", parseLatLon)
    .requiredOption("--departure <time>", "the time in ISO 8601, UTC", parseTime)
    .option("--step-min <minutes>", "the time between isochrones", integerIn(1), 60)
    .option("--max-wind-kn <knots>", "the most wind to sail in", parseNumber)
    .option("--max-gust-kn <knots>", "the strongest gust to sail in", parseNumber)
    .option("--max-wave-m <metres>", "the highest waves to sail in", parseNumber)
    .option("--off-land-nm <miles>", "the distance to keep off land", numberIn(0, 50), 0)
    .option("--polar-percent <percent>", "the share of the polar's speeds", parseNumber, 100)
    .option("--land <geojson>", "land to avoid, in place of the base chart's coastline")
    .option("--gpx <file>", "also write the route as GPX")
    .option("--json", "print one JSON object")
    .action(async (options) => (await import("@/cli/route")).printRoute(options));
}
