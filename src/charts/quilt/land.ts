import { InputError, messageOf } from "@/bytes/errors";
import type { ChartInfo, OpenFile } from "@/charts/chart";
import { openChart } from "@/charts/quilt/open";
import { landOutside, type Opening, openingAt } from "@/charts/quilt/openings";
import { bboxesMeet } from "@/geo/bbox";
import type { LandShape, LandSource } from "@/geo/land";
import type { GeoPoint } from "@/geo/position";
import { type Job, JobCancelled } from "@/jobs/job";

const NAME = "the installed charts' land";

/** The base coast and every cell's land, but round the ends only that of the finest cell there. */
export function landForRoute(
  base: LandSource,
  charts: readonly ChartInfo[],
  openFile: OpenFile,
  ends: readonly GeoPoint[],
): LandSource[] {
  const cells = charts.filter(
    ({ format, status }) => /^s(57|63)$/.test(format) && status === "ready",
  );
  if (cells.length === 0) return [base];
  let known: Opening[] | undefined;
  function* allOpenings(): Job<Opening[]> {
    if (known) return known;
    const found: Opening[] = [];
    for (const end of ends) found.push(...(yield* openingWithLand(cells, end, openFile)));
    return (known = found);
  }
  const openedBase: LandSource = {
    name: base.name,
    *shapesIn(box) {
      return yield* landOutside(base, yield* allOpenings()).shapesIn(box);
    },
  };
  const cellsLand: LandSource = {
    name: NAME,
    *shapesIn(box) {
      const openings = yield* allOpenings();
      const found: LandShape[][] = [];
      for (const info of cells) {
        if (!info.bbox || !bboxesMeet(info.bbox, box)) continue;
        const finer = openings.filter(({ scale }) => scale < (info.scale ?? 0));
        found.push(yield* landOutside(landOf(info, openFile), finer).shapesIn(box));
      }
      return found.flat();
    },
  };
  return [openedBase, cellsLand];
}

/** A cell with no land near the end may hold only buoys or depths, and must not clear the shore. */
function* openingWithLand(cells: ChartInfo[], end: GeoPoint, openFile: OpenFile): Job<Opening[]> {
  const opening = openingAt(cells, end);
  if (!opening) return [];
  const shapes = yield* landOf(opening.cell, openFile).shapesIn(opening.box);
  if (shapes.some(({ kind }) => kind === "area")) return [opening];
  const others = cells.filter((cell) => cell !== opening.cell);
  return yield* openingWithLand(others, end, openFile);
}

function landOf(info: ChartInfo, openFile: OpenFile): LandSource {
  return {
    name: NAME,
    *shapesIn(box) {
      try {
        const chart = yield* openChart(info, openFile);
        return chart.land ? yield* chart.land(box) : [];
      } catch (error) {
        if (error instanceof JobCancelled) throw error;
        // Going on without it could lead the route over its land.
        throw new InputError(
          `The land of chart ${info.name} could not be read, so import it again or delete it: ${messageOf(error)}`,
        );
      }
    },
  };
}
