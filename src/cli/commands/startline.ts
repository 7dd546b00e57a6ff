import type { Command } from "commander";

export function addStartLineCommands(program: Command): void {
  program
    .command("startline <file>")
    .description("Give the figures of a race start, from a JSON file of the line and the boat")
    .option("--json", "print one JSON object")
    .action(async (file, options) => (await import("@/cli/startline")).printStart(file, options));
}
