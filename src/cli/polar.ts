import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";

import { checkPolarSize, readPolar } from "@/boat/polar/formats";
import type { Polar } from "@/boat/polar/polar";
import { speedFunction } from "@/boat/polar/speed";
import { aboutFile, printResult } from "@/cli/output";

export function openPolar(path: string): Promise<Polar> {
  return aboutFile(path, async () => {
    checkPolarSize((await stat(path)).size);
    return { id: path, name: basename(path), ...readPolar(await readFile(path)) };
  });
}

export async function printPolarSpeed(
  path: string,
  options: { tws: number; twa: number; json?: boolean },
): Promise<void> {
  const speedKn = speedFunction(await openPolar(path))(options.tws, options.twa);
  printResult(options, { speedKn }, () => `${speedKn.toFixed(2)} kn`);
}
