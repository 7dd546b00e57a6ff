import { Command } from "commander";

const program = new Command("fairlead");

await program.parseAsync();
