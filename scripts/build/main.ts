import { Argument, program } from "commander";
import { messageOf } from "@/bytes/errors";
import { runNode } from "./tools";

/** Each is quick when it has nothing to do. The base chart always comes first. */
const PARTS: Record<string, () => Promise<void>> = {
  chart: async () => {},
  web: async () => (await import("./web")).buildWeb(),
  cli: async () => (await import("./cli")).buildCli(),
};

program
  .name("npm run build --")
  .addArgument(new Argument("[part...]", "all of them by default").choices(Object.keys(PARTS)))
  .action(async (parts: string[]) => {
    await runNode(["--import=tsx", "scripts/baseChart/build.ts"]);
    await Promise.all((parts.length > 0 ? parts : Object.keys(PARTS)).map((part) => PARTS[part]()));
  })
  .parseAsync()
  .catch((error) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  });
