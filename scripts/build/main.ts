import { Argument, program } from "commander";
import { messageOf } from "@/bytes/errors";
import { runNode } from "./tools";

/** The base chart, the tide stations and the empty database always come first. */
const DATA = ["scripts/baseChart/build.ts", "scripts/tideStations.ts", "scripts/emptyDatabase.ts"];

/** Each is quick when it has nothing to do. */
const PARTS: Record<string, () => Promise<void>> = {
  chart: async () => {},
  web: async () => (await import("./web")).buildWeb(),
  cli: async () => (await import("./cli")).buildCli(),
};

program
  .name("npm run build --")
  .addArgument(new Argument("[part...]", "all of them by default").choices(Object.keys(PARTS)))
  .action(async (parts: string[]) => {
    await Promise.all(DATA.map((script) => runNode(["--import=tsx", script])));
    await Promise.all((parts.length > 0 ? parts : Object.keys(PARTS)).map((part) => PARTS[part]()));
  })
  .parseAsync()
  .catch((error) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  });
