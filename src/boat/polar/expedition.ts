import { filledCells, linesOf, MAX_BOAT_KN, MAX_WIND_KN, numberIn } from "@/boat/polar/cells";
import { tableOfCurves, type WindCurve } from "@/boat/polar/curves";
import type { PolarTable } from "@/boat/polar/polar";
import { InputError } from "@/bytes/errors";

/** Tells the first line of figures from a title, which may hold a number or two. */
export function isPairsLine(line: string): boolean {
  const cells = filledCells(line);
  const numbers = cells.filter((cell) => /^[\d.,]+$/.test(cell)).length;
  return numbers >= 4 && numbers > cells.length / 2;
}

/** Expedition's layout: a line for each wind speed, followed by pairs of angle and boat speed. */
export function readPairs(text: string): PolarTable {
  const lines = linesOf(text);
  const curves: WindCurve[] = [];
  // A first line that is short or damaged must be refused, not passed over as a title.
  const first = lines.findIndex(
    (line) => isPairsLine(line) || /^([\d.,]+\n){3}/.test(`${filledCells(line).join("\n")}\n`),
  );
  for (let i = Math.max(first, 0); i < lines.length; i++) {
    const cells = filledCells(lines[i]);
    if (cells.length > 0) curves.push(curveOf(cells, i + 1));
  }
  return tableOfCurves(curves);
}

function curveOf([wind, ...cells]: string[], line: number): WindCurve {
  const twsKn = numberIn(wind, line, "a wind speed", MAX_WIND_KN);
  const unpaired = new InputError(
    `Line ${line}: expected a wind speed, then pairs of angle and boat speed with angles rising ` +
      "to 90° or more. A table needs TWA\\TWS in its corner",
  );
  if (cells.length < 4 || cells.length % 2 === 1) throw unpaired;
  const points: WindCurve["points"] = [];
  for (let i = 0; i < cells.length; i += 2) {
    const twaDeg = numberIn(cells[i], line, "a wind angle", 180);
    const speedKn = numberIn(cells[i + 1], line, "a boat speed", MAX_BOAT_KN);
    const twin = points.find((point) => point.twaDeg === twaDeg);
    if (!twin) points.push({ twaDeg, speedKn });
    else if (twin.speedKn !== speedKn) {
      throw new InputError(`Line ${line}: ${twaDeg}° has two boat speeds`);
    }
  }
  // The best beat and run have fixed columns, so their angles may be out of order.
  points.sort((a, b) => a.twaDeg - b.twaDeg);
  if (points[points.length - 1].twaDeg < 90) throw unpaired;
  return { twsKn, line, points };
}
