import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { messageOf } from "@/bytes/errors";
import { packageRoot } from "@/platform/packageRoot";
import type { SmokeInput } from "./expect";
import { runOnHermes } from "./run";

/** Runs the default export of each file in checks/ on Hermes. A check fails by throwing. */
async function smokeTest(): Promise<void> {
  const input: SmokeInput = {
    baseChart: readFileSync(path.join(packageRoot, "generated/base-chart.bin"), "base64"),
  };
  for (const name of readdirSync(path.join(__dirname, "checks"))) {
    try {
      await runOnHermes(`export { default } from "./scripts/hermes/checks/${name}";`, input);
      console.log(`${name}: passed`);
    } catch (error) {
      console.error(`${name}: ${messageOf(error)}`);
      process.exitCode = 1;
    }
  }
}

void smokeTest();
