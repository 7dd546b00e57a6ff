import type { Command } from "commander";

import { parseTime } from "@/cli/options";

export function addTideCommands(program: Command): void {
  program
    .command("tide <file>")
    .description("List a station's high and low waters, or its slacks and strongest streams")
    .requiredOption("--station <name>", "its name or a part of it, its official number, or #ID")
    .requiredOption("--from <time>", "the start, in UTC", parseTime)
    .requiredOption("--to <time>", "the end, in UTC", parseTime)
    .option("--json", "print one JSON object")
    .action(async (file, options) => (await import("@/cli/tide")).printTide(file, options));
}
