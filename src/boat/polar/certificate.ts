import { filledCells, linesOf, MAX_BOAT_KN, MAX_WIND_KN, numberIn } from "@/boat/polar/cells";
import { tableOfCurves, type WindCurve } from "@/boat/polar/curves";
import type { PolarTable } from "@/boat/polar/polar";
import { InputError } from "@/bytes/errors";
import { RADIANS } from "@/geo/position";

const BEST_COURSES = [
  { angles: "beatangle", vmg: "beatvmg", names: "Beat Angles and Beat VMG", leastDeg: 10 },
  { angles: "gybeangle", vmg: "runvmg", names: "Gybe Angles and Run VMG", leastDeg: 100 },
];

export const isCertificateHeader = (line: string) =>
  /^[\s"',;|]*wind ?velocity[\s"',;|]+\d/i.test(line);

/** An ORC certificate's speeds: a table whose best beat and run are each an angle and a VMG. */
export function readCertificate(text: string): PolarTable {
  const lines = linesOf(text.replace(/(wind|beat|gybe|run) (?=[av])/gi, "$1"));
  const headerAt = lines.findIndex(isCertificateHeader);
  const curves: WindCurve[] = filledCells(lines[headerAt])
    .slice(1)
    .map((cell) => ({
      twsKn: numberIn(cell, headerAt + 1, "a wind speed", MAX_WIND_KN),
      line: headerAt + 1,
      points: [],
    }));

  const rows = new Map<string, { line: number; cells: string[] }>();
  for (let line = headerAt + 2; line <= lines.length; line++) {
    const [label, ...cells] = filledCells(lines[line - 1]);
    if (label === undefined) continue;
    if (cells.length !== curves.length) {
      throw new InputError(`Line ${line}: ${cells.length} values for ${curves.length} wind speeds`);
    }
    const key = label.toLowerCase().replace(/s$/, "");
    const twin = rows.get(key);
    if (twin) throw new InputError(`Line ${line}: ${label} is already on line ${twin.line}`);
    rows.set(key, { line, cells });
    if (BEST_COURSES.some(({ angles, vmg }) => key === angles || key === vmg)) continue;
    const twaDeg = numberIn(label, line, "a wind angle", 180);
    cells.forEach((cell, i) =>
      curves[i].points.push({ twaDeg, speedKn: numberIn(cell, line, "a boat speed", MAX_BOAT_KN) }),
    );
  }

  for (const { names, leastDeg, ...keys } of BEST_COURSES) {
    const [angles, vmg] = [rows.get(keys.angles), rows.get(keys.vmg)];
    if (!angles || !vmg) {
      const lone = angles ?? vmg;
      if (lone) throw new InputError(`Line ${lone.line}: a certificate needs both ${names}`);
      continue;
    }
    curves.forEach(({ points }, i) => {
      const twaDeg = numberIn(angles.cells[i], angles.line, "a wind angle", 180);
      if (twaDeg < leastDeg || twaDeg > leastDeg + 80 || twaDeg === 90) {
        throw new InputError(`Line ${angles.line}: ${twaDeg}° does not fit ${names}`);
      }
      const vmgKn = numberIn(vmg.cells[i], vmg.line, "a VMG", MAX_BOAT_KN);
      if (points.some((point) => point.twaDeg === twaDeg)) return;
      points.push({ twaDeg, speedKn: vmgKn / Math.abs(Math.cos(twaDeg * RADIANS)) });
    });
  }
  for (const { points } of curves) points.sort((a, b) => a.twaDeg - b.twaDeg);
  return tableOfCurves(curves);
}
