import { InputError, messageOf } from "@/bytes/errors";
import type { ChartInfo, OpenFile } from "@/charts/chart";
import { openChart } from "@/charts/quilt/open";
import { landOutside, openingAt } from "@/charts/quilt/openings";
import { bboxesMeet } from "@/geo/bbox";
import type { LandShape, LandSource } from "@/geo/land";
import type { GeoPoint } from "@/geo/position";
import { JobCancelled } from "@/jobs/job";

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
  const openings = ends.flatMap((end) => openingAt(cells, end) ?? []);
  const cellsLand: LandSource = {
    name: NAME,
    *shapesIn(box) {
      const found: LandShape[][] = [];
      for (const info of cells) {
        if (!info.bbox || !bboxesMeet(info.bbox, box)) continue;
        const finer = openings.filter(({ scale }) => scale < (info.scale ?? 0));
        found.push(yield* landOutside(landOf(info, openFile), finer).shapesIn(box));
      }
      return found.flat();
    },
  };
  return [landOutside(base, openings), cellsLand];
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
