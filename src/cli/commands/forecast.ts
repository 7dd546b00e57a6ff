import { type Command, Option } from "commander";

import { integerIn, parseTime } from "@/cli/options";

export function addForecastCommands(program: Command): void {
  program
    .command("forecast")
    .description("Fill the backend's forecast store")
    .command("ingest")
    .description("Add a model's newest complete run to the store, and drop old runs")
    .argument("<model>", "the model's id in the store, such as gfs or ecmwf")
    .option("--from <folder>", "a folder, archive or file of GRIB data")
    .addOption(new Option("--mirror <address>", "a server of a centre's files").conflicts("from"))
    .addOption(
      new Option("--layout <centre>", "the mirror's layout, if the id is not its name")
        .choices(["gfs", "ecmwf"])
        .conflicts("from"),
    )
    .addOption(
      new Option("--run <time>", "this run of the mirror, in place of the newest")
        .argParser(parseTime)
        .conflicts("from"),
    )
    .option("--hours <n>", "how far a complete run reaches (240 from a mirror)", integerIn(0))
    .option("--name <name>", "the name that the app shows")
    .option("--great-circle-only", "keep the model out of area downloads, from now on")
    .option("--no-great-circle-only", "offer it for area downloads again")
    .option("--store <folder>", "the store, in place of the backend's own")
    .option("--json", "print one JSON object")
    .action(async (model, options) => (await import("@/cli/forecast")).ingest(model, options));
}
