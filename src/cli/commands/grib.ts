import type { Command } from "commander";

import { integerIn, parseLatLon, parseTime, repeated } from "@/cli/options";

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
}
