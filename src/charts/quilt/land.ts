import { InputError, messageOf } from "@/bytes/errors";
import type { ChartInfo, OpenFile } from "@/charts/chart";
import { openChart } from "@/charts/quilt/open";
import { bboxesMeet } from "@/geo/bbox";
import type { LandShape, LandSource } from "@/geo/land";
import { JobCancelled } from "@/jobs/job";

/** The land of all these charts, whatever their scale. */
export function chartLand(charts: readonly ChartInfo[], openFile: OpenFile): LandSource {
  return {
    name: "the installed charts' land",
    *shapesIn(box) {
      const found: LandShape[][] = [];
      for (const info of charts) {
        if (info.status !== "ready" || !info.bbox || !bboxesMeet(info.bbox, box)) continue;
        try {
          const chart = yield* openChart(info, openFile);
          if (chart.land) found.push(yield* chart.land(box));
        } catch (error) {
          if (error instanceof JobCancelled) throw error;
          // Going on without it could lead the route over its land.
          throw new InputError(
            `The land of chart ${info.name} could not be read, so import it again or delete it: ${messageOf(error)}`,
          );
        }
      }
      return found.flat();
    },
  };
}
