import {
  cellsOf,
  isTableHeader,
  linesOf,
  MAX_BOAT_KN,
  MAX_WIND_KN,
  numberIn,
} from "@/boat/polar/cells";
import { tableOfCurves } from "@/boat/polar/curves";
import type { PolarTable } from "@/boat/polar/polar";
import { InputError } from "@/bytes/errors";

interface Row {
  line: number;
  twaDeg: number;
  speeds: (number | null)[];
}

/** Reads a table with wind speeds across the top and one line for each wind angle. */
export function readPolarTable(text: string): PolarTable {
  const lines = linesOf(text);
  const headerAt = lines.findIndex(isTableHeader);
  if (headerAt < 0) {
    throw new InputError("Not a polar table: no line has TWA\\TWS followed by wind speeds");
  }
  const header = cellsOf(lines[headerAt]);
  const margin = header.findIndex((cell) => cell !== "");
  const twsBins = header
    .slice(margin + 1)
    .map((cell) => numberIn(cell, headerAt + 1, "a wind speed", MAX_WIND_KN));
  if (twsBins.some((kn, i) => i > 0 && kn <= twsBins[i - 1])) {
    throw new InputError(`Line ${headerAt + 1}: wind speeds must rise from left to right`);
  }

  const rows: Row[] = [];
  for (let i = headerAt + 1; i < lines.length; i++) {
    const cells = cellsOf(lines[i]).slice(margin);
    if (cells.length === 0 || /^[#!]/.test(cells[0])) continue;
    rows.push(rowOf(cells, i + 1, twsBins.length));
  }
  rows.sort((a, b) => a.twaDeg - b.twaDeg);
  rows.forEach(({ twaDeg, line }, i) => {
    if (twaDeg === rows[i - 1]?.twaDeg) {
      throw new InputError(`Line ${line}: ${twaDeg}° is already on line ${rows[i - 1].line}`);
    }
  });
  if (rows.length < 2) throw new InputError("A polar needs lines for at least two wind angles");
  if (twsBins[twsBins.length - 1] >= 90 && rows[rows.length - 1].twaDeg < 90) {
    throw new InputError(
      `Line ${headerAt + 1}: these look like wind angles. Put wind speeds across the top, and a line for each angle`,
    );
  }

  // A sheet's last columns may never have been filled in, which is not to say that the boat stops.
  while (twsBins.length > 1 && rows.every((row) => row.speeds[twsBins.length - 1] === null)) {
    twsBins.pop();
    for (const row of rows) row.speeds.pop();
  }

  const speeds = rows.map((row) => withoutBlanks(row.speeds, twsBins));
  if (!speeds.some((row) => row.some((kn) => kn > 0))) {
    throw new InputError("Every boat speed in the polar is zero");
  }
  // ORC tables may give each wind speed's beat and run a row of its own, with zeros for the rest.
  const loneRows = speeds.filter((row) => row.filter(Boolean).length === 1).length;
  if (
    twsBins.length > 2 &&
    loneRows >= twsBins.length &&
    speeds.some((row) => row.every(Boolean))
  ) {
    return tableOfCurves(
      twsBins.map((twsKn, i) => ({
        twsKn,
        line: headerAt + 1,
        points: rows.flatMap(({ twaDeg, speeds: own }) =>
          own[i] ? [{ twaDeg, speedKn: own[i] }] : [],
        ),
      })),
    );
  }
  return { twsBins, twaBins: rows.map((row) => row.twaDeg), speeds };
}

function rowOf([angle, ...cells]: string[], line: number, columns: number): Row {
  const twaDeg = numberIn(angle, line, "a wind angle", 180);
  if (cells.length < columns || cells.slice(columns).some((cell) => cell !== "")) {
    throw new InputError(`Line ${line}: ${cells.length} boat speeds for ${columns} wind speeds`);
  }
  const speeds = cells
    .slice(0, columns)
    .map((cell) => (cell === "" ? null : numberIn(cell, line, "a boat speed", MAX_BOAT_KN)));
  return { line, twaDeg, speeds };
}

/** A blank between two speeds lies on the line that joins them. Any other blank is zero. */
function withoutBlanks(speeds: (number | null)[], twsBins: number[]): number[] {
  return speeds.map((kn, i) => {
    if (kn !== null) return kn;
    let [left, right] = [i, i];
    while (speeds[left] === null) left--;
    while (speeds[right] === null) right++;
    const [low, high] = [speeds[left], speeds[right]];
    if (typeof low !== "number" || typeof high !== "number") return 0;
    return low + ((high - low) * (twsBins[i] - twsBins[left])) / (twsBins[right] - twsBins[left]);
  });
}
