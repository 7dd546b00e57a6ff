import { type Command, Option } from "commander";

import { integerIn, numberIn } from "@/cli/options";

export function addNmeaCommands(program: Command): void {
  const nmea = program.command("nmea").description("Read and replay logs of boat data");
  const port = integerIn(1, 65535);

  nmea
    .command("summary")
    .description("Count a log's sentences and give its last fix")
    .argument("<file>", "an NMEA 0183 log")
    .option("--json", "print one JSON object")
    .action(async (file, options) => (await import("@/cli/nmea")).printLogSummary(file, options));

  nmea
    .command("replay")
    .description("Play a log as a stand-in boat on loopback")
    .argument("<file>", "an NMEA 0183 log")
    .option("--tcp <port>", "serve the log to each client of this port", port)
    .addOption(
      new Option("--udp <port>", "send the log to this port").argParser(port).conflicts("tcp"),
    )
    .option(
      "--speed <factor>",
      "how many times faster than it was recorded",
      numberIn(0.01, 1e6),
      1,
    )
    .action(async (file, options) => (await import("@/cli/nmea")).replayLog(file, options));
}
