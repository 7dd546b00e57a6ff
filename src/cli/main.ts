import nodeModule from "node:module";
import { Command } from "commander";
import { addChartCommands } from "@/cli/commands/chart";
import { addForecastCommands } from "@/cli/commands/forecast";
import { addGribCommands } from "@/cli/commands/grib";
import { addLaunchCommands } from "@/cli/commands/launch";
import { addNmeaCommands } from "@/cli/commands/nmea";
import { addPolarCommands } from "@/cli/commands/polar";
import { addRouteCommands } from "@/cli/commands/route";
import { addServeCommands } from "@/cli/commands/serve";
import { addStartLineCommands } from "@/cli/commands/startline";
import { addTideCommands } from "@/cli/commands/tide";
import { failWith } from "@/cli/output";
import { description, version } from "../../package.json";

// From Node 22, compiled code is kept between runs.
(nodeModule as { enableCompileCache?(): unknown }).enableCompileCache?.();

const program = new Command("fairlead")
  .description(description)
  .version(version)
  .enablePositionalOptions()
  .showSuggestionAfterError(false)
  .configureOutput({ outputError: (text) => failWith(text.replace(/^error: /, "")) });

// Each command loads what it needs with `await import()` in its action, so start-up stays quick.

addGribCommands(program);
addChartCommands(program);
addRouteCommands(program);
addPolarCommands(program);
addNmeaCommands(program);
addStartLineCommands(program);
addTideCommands(program);
addServeCommands(program);
addForecastCommands(program);

// Last, or the other commands would inherit its settings.
addLaunchCommands(program);

program.parseAsync().catch(failWith);
