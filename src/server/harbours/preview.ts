import { readFile } from "node:fs/promises";

import pLimit from "p-limit";

import { baseChartLayer } from "@/charts/base/layer";
import { chartsLayer } from "@/charts/quilt/layer";
import { openChart } from "@/charts/quilt/open";
import { chartStyle } from "@/charts/style";
import { runJob } from "@/jobs/runner";
import { cameraFitting, Projection } from "@/map/camera";
import { nodeGraphics } from "@/map/nodeGraphics";
import { snapshot } from "@/map/snapshot";
import { openAsset } from "@/platform/assets";
import { Refusal } from "@/server/core/refusal";
import { boundsOf, withChartFile } from "@/server/harbours/chartFile";
import { writeWhole } from "@/server/harbours/disk";
import { type Copy, type CopyShelf } from "@/server/harbours/shelf";

const SIZE = { width: 480, height: 320 };

/** The whole of a file's charts over the base chart, as the app draws them by day, as a PNG. */
function drawPreview(path: string, fileName: string): Promise<Uint8Array> {
  return withChartFile(path, fileName, async (found, openFile) => {
    // The quilt would leave out a chart that is shown this small.
    const charts = found.map((chart) => ({ ...chart, coarsestScale: Infinity }));
    let problems: string[] = [];
    const quilt = chartsLayer({
      charts: () => charts,
      revision: () => 0,
      style: chartStyle,
      openFile,
      // Without its marks, which would bury a picture this small.
      *open(info) {
        const chart = yield* openChart(info, openFile);
        return { bytes: chart.bytes, paint: chart.paint.bind(chart), pick: chart.pick.bind(chart) };
      },
      report: (reported) => (problems = reported),
    });
    const image = await runJob(
      snapshot([baseChartLayer(() => openAsset("baseChart")), quilt], {
        graphics: await nodeGraphics(),
        projection: new Projection(cameraFitting(boundsOf(charts), SIZE), SIZE),
        pixelRatio: 1,
        theme: "day",
        timeMs: 0,
      }),
    );
    try {
      // The base chart alone would pass for the chart.
      if (problems.length > 0 && charts.length === 1) throw new Refusal(502, problems[0]);
      return image.encodeToBytes();
    } finally {
      image.dispose();
    }
  });
}

/** Draws each file once, and keeps the picture beside it. */
export function previewer(shelf: CopyShelf): (copy: Copy) => Promise<Uint8Array> {
  const pending = new Map<string, Promise<Uint8Array>>();
  // One at a time, since a drawing could evict another's tiles.
  const inTurn = pLimit(1);
  const make = async (copy: Copy, path: string) => {
    const png = await inTurn(() => drawPreview(shelf.pathOf(copy, "chart"), copy.fileName));
    // On a full disk it is drawn again next time.
    await writeWhole(path, png).catch(() => {});
    return png;
  };
  return (copy) => {
    const path = shelf.pathOf(copy, "png");
    const picture =
      pending.get(path) ??
      readFile(path)
        .catch(() => make(copy, path))
        .finally(() => pending.delete(path));
    pending.set(path, picture);
    return picture;
  };
}
