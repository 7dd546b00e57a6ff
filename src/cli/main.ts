import { Command } from "commander";
import { failWith } from "@/cli/output";
import { description, version } from "../../package.json";

const program = new Command("fairlead")
  .description(description)
  .version(version)
  .enablePositionalOptions()
  .showSuggestionAfterError(false)
  .configureOutput({ outputError: (text) => failWith(text.replace(/^error: /, "")) });

// Each command loads what it needs with `await import()` in its action, so start-up stays quick.

program.parseAsync().catch(failWith);
