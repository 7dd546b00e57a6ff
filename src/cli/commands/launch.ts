import type { Command } from "commander";
import { InputError } from "@/bytes/errors";
import { integerIn } from "@/cli/options";

/** Fixed, because a browser keeps the app's files and settings under its address. */
const DEFAULT_PORT = 7245;

/** `fairlead` with no command. */
export function addLaunchCommands(program: Command): void {
  program
    .option("--port <number>", "the port to serve the app on", integerIn(0, 65535), DEFAULT_PORT)
    .addHelpText("after", "\nWith no command, it serves the app to this machine's browser.")
    .helpCommand(true)
    .allowExcessArguments()
    .action(async ({ port }: { port: number }) => {
      const [word] = program.args;
      if (word) throw new InputError(`unknown command '${word}'. See "fairlead --help".`);
      const { startLauncher } = await import("@/server/launcher/start");
      console.log(`Fairlead is at ${await startLauncher(port)}\nPress Ctrl+C to stop.`);
    });
}
