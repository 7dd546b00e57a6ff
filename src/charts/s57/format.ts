import type { ChartFormat, OpenChart } from "@/charts/chart";
import { cellMarks } from "@/charts/s52/marks";
import { paintCell } from "@/charts/s52/paint";
import type { Cell } from "@/charts/s57/cell";
import { cellLand } from "@/charts/s57/land";
import { openCell } from "@/charts/s57/parts";
import { pickCell } from "@/charts/s57/pick";

export function s57Chart(cell: Cell): OpenChart {
  return {
    bytes: cell.bytes,
    paint: (canvas, tile, view, graphics) => paintCell(canvas, cell, tile, view, graphics),
    marks: (scene, view) => cellMarks(cell, scene, view),
    pick: (query) => pickCell(cell, query),
    land: (box) => cellLand(cell, box),
  };
}

export const s57Format: ChartFormat = {
  *open({ files }, openFile) {
    return s57Chart(yield* openCell(files, openFile));
  },
};
