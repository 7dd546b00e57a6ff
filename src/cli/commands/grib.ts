import { type Command, InvalidArgumentError } from "commander";

import { integerIn, numberIn, parseLatLon, parseTime, repeated } from "@/cli/options";

const FILE = "a GRIB file, or an archive or folder of them";

export function addGribCommands(program: Command): void {
  const grib = program.command("grib").description("Look into weather files");
  const actions = () => import("@/cli/grib");

  grib
    .command("info")
    .description("List a file's model, times, area and layers")
    .argument("<file>", FILE)
    .option("--json", "print one JSON object")
    .action(async (file, options) => (await actions()).printInfo(file, options));

  grib
    .command("point")
    .description("Give the weather at one place and time")
    .argument("<file...>", FILE)
    .requiredOption("--at <lat,lon>", "the position in degrees", parseLatLon)
    .requiredOption("--time <time>", "the time in ISO 8601, UTC", parseTime)
    .option("--member <n>", "an ensemble's member, in place of its mean", integerIn(0))
    .option("--json", "print one JSON object")
    .action(async (files, options) => (await actions()).printPoint(files, options));

  grib
    .command("field")
    .description("Give one field's statistics and values, in the file's own units")
    .argument("<file>", FILE)
    .requiredOption("--index <n>", "the field, from 0 in file order", integerIn(0))
    .option("--at <lat,lon>", "a position to read; may be repeated", repeated(parseLatLon))
    .option("--json", "print one JSON object")
    .action(async (file, options) => (await actions()).printField(file, options));

  grib
    .command("corridor")
    .description("Cut a great-circle file along a passage, as gzipped GRIB 2")
    .argument("<file...>", `${FILE}; several are chained, the finest first`)
    .requiredOption(
      "--via <lat,lon>",
      "a point of the track; give two or more",
      repeated(parseLatLon),
    )
    .requiredOption("--out <file>", "the file to write")
    .option("--half-width-nm <nm>", "the reach either side of the track", numberIn(0.1, 1500), 150)
    .option(
      "--resolution <deg>",
      "degrees between points; the source's if absent",
      numberIn(0.001, 10),
    )
    .option("--step-hours <h>", "hours between times; the source's if absent", numberIn(0.25, 48))
    .option("--days <n>", "days from the first time; all if absent", integerIn(1))
    .option("--params <names>", "what to hold, with commas between", "wind")
    .option("--speed-range <min,max>", "in knots: hold only where the boat can be", parseSpeedRange)
    .option("--departure <time>", "ISO 8601, UTC; the forecast's first time if absent", parseTime)
    .option("--keep-start", "with --speed-range, keep the water behind the boat")
    .option("--outer-pressure", "add coarse pressure for 600 nm either side")
    .option("--max-bytes <n>", "make the best forecast that fits", integerIn(1))
    .option("--json", "print one JSON object")
    .action(async (files, options) =>
      (await import("@/cli/corridor")).writeCorridor(files, options),
    );
}

function parseSpeedRange(text: string): number[] {
  const speeds = text.split(",").map((each) => numberIn(0, 100)(each));
  if (speeds.length !== 2) throw new InvalidArgumentError("Give two speeds, as in 3,9.");
  return speeds;
}
