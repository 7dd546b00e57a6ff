import type { Command } from "commander";

import { numberIn } from "@/cli/options";

export function addPolarCommands(program: Command): void {
  program
    .command("polar <file>")
    .description("Give a polar's boat speed in one wind")
    .requiredOption("--tws <knots>", "the true wind speed", numberIn(0, Infinity))
    .requiredOption("--twa <degrees>", "the true wind angle, on either tack", numberIn(-360, 360))
    .option("--json", "print one JSON object")
    .action(async (file, options) => (await import("@/cli/polar")).printPolarSpeed(file, options));
}
