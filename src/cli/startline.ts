import { readFile, stat } from "node:fs/promises";

import { InputError } from "@/bytes/errors";
import { aboutFile, columns, printResult } from "@/cli/output";
import { readStartInput } from "@/startline/engine/input";
import { solveStart } from "@/startline/engine/solve";
import type { Bias, Crossing, StartSolution, TackSolution } from "@/startline/engine/types";
import { DASH } from "@/units/missing";
import { formatMinutesSeconds } from "@/units/times";

const MOST_BYTES = 1024 * 1024;

export async function printStart(path: string, options: { json?: boolean }): Promise<void> {
  const answer = solveStart(
    await aboutFile(path, async () => {
      if ((await stat(path)).size > MOST_BYTES)
        throw new InputError("The file is over the limit of 1 MB.");
      return readStartInput(await readFile(path));
    }),
  );
  printResult(options, answer, (start) => {
    if ("error" in start)
      throw new InputError(`${path}: The ends coincide, so there is no line to measure from.`);
    return columns(rowsOf(start));
  });
}

function rowsOf(start: StartSolution): string[][] {
  const doubt = start.lineWarning ? `, unusually ${start.lineWarning}` : "";
  return [
    ["Line", `${start.lineLengthM.toFixed(1)} m${doubt}`],
    ["Distance to line", sideText(start.distanceM)],
    ["Time to line", clock(start.timeToLineS)],
    ["Time to burn", burnText(start.timeToBurnS)],
    ["On this course", crossingText(start.onCourse)],
    ["On starboard", crossingText(start.closeHauled?.starboard)],
    ["On port", crossingText(start.closeHauled?.port)],
    ["To the pin", clock(start.toEnds.pin.timeS)],
    ["To the committee boat", clock(start.toEnds.committeeBoat.timeS)],
    ["At the gun", sideText(start.distanceAtGunM)],
    ["Favoured end", start.bias ? biasText(start.bias) : DASH],
  ];
}

function clock(seconds: number | null): string {
  if (seconds === null) return DASH;
  return formatMinutesSeconds(Math.round(Math.abs(seconds)));
}

function burnText(burnS: number | null): string {
  return burnS === null ? DASH : `${clock(burnS)} ${burnS < 0 ? "late" : "early"}`;
}

function sideText(metres: number | null): string {
  if (metres === null) return DASH;
  return `${Math.abs(metres).toFixed(1)} m ${metres < 0 ? "over" : "behind"}`;
}

function crossingText(crossing: Crossing | TackSolution | null | undefined): string {
  if (!crossing || crossing.timeToLineS === null) return DASH;
  const where = `${crossing.betweenEnds ? "between" : "outside"} the ends`;
  return `${clock(crossing.timeToLineS)} to the line, burn ${burnText(crossing.timeToBurnS)}, ${where}`;
}

function biasText({ favoured, deg, metres, boatLengths, start }: Bias): string {
  if (favoured === "square") return `neither (${start} start)`;
  const by = `${Math.abs(deg).toFixed(1)}°, ${metres.toFixed(0)} m, ${boatLengths.toFixed(1)} lengths`;
  return `${favoured === "pin" ? "pin" : "committee boat"} by ${by} (${start} start)`;
}
