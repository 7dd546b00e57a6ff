import type { ChartFormatName, ChartInfo, OpenFile } from "@/charts/chart";
import { openStoredTiff } from "@/charts/geotiff/format";
import { openStoredKap } from "@/charts/kap/format";
import type { Cell } from "@/charts/s57/cell";
import { openCell } from "@/charts/s57/parts";
import { openProtectedCell } from "@/charts/s63/format";
import { kindOf } from "@/charts/summary";
import { loadCharts, type ProtectionOptions } from "@/cli/charts";
import { columns, printResult } from "@/cli/output";
import type { Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";

type Details = (chart: ChartInfo, openFile: OpenFile) => Job<object>;

/** What each format adds for programs, which takes opening the chart. */
const DETAILS: Record<ChartFormatName, Details> = {
  *geotiff({ files }, openFile) {
    const { width, height } = yield* openStoredTiff(files[0], openFile);
    return { width, height };
  },
  *s57({ files }, openFile) {
    return countsOf(yield* openCell(files, openFile));
  },
  *mbtiles({ tiles }) {
    return { ...tiles };
  },
  *shapefile({ shapefile }) {
    yield;
    return { featureCount: shapefile?.featureCount, vertexCount: shapefile?.vertexCount };
  },
  *kap(chart, openFile) {
    const { width, height } = yield* openStoredKap(chart, openFile);
    return { width, height };
  },
  *s63(chart, openFile) {
    return countsOf(yield* openProtectedCell(chart, openFile));
  },
};

function countsOf({ features }: Cell) {
  const featuresByClass: Record<string, number> = {};
  let soundings = 0;
  for (const { class: name, geometry } of features) {
    const key = name.replace("#", "OBJL_");
    featuresByClass[key] = (featuresByClass[key] ?? 0) + 1;
    if (geometry.kind === "soundings") soundings += geometry.points.length / 3;
  }
  return { featuresByClass, soundings };
}

export interface InfoOptions extends ProtectionOptions {
  json?: boolean;
}

export async function chartInfo(path: string, options: InfoOptions): Promise<void> {
  const { charts, openFile } = await loadCharts([path], options);
  const listed = [];
  for (const chart of charts) {
    const { name, format, status, error, warnings, bbox, edition, updateNumber, scale, date } =
      chart;
    const isWanted = options.json && status === "ready";
    const details = isWanted ? await runJob(DETAILS[format](chart, openFile)) : {};
    const facts = { bbox, edition, updateNumber, scale, date, sse: chart.sse };
    listed.push({
      name,
      kind: kindOf(format),
      format,
      status,
      error,
      warnings,
      ...facts,
      ...details,
    });
  }
  printResult(options, { charts: listed }, () => columns(charts.map(rowOf)));
}

function rowOf(chart: ChartInfo): string[] {
  const { name, format, status, error, warnings, bbox, edition, updateNumber, scale } = chart;
  const cells = [
    name,
    format,
    status,
    scale ? `1:${scale}` : "",
    edition === null ? "" : `edition ${edition}, update ${updateNumber}`,
    bbox?.map((degrees) => degrees.toFixed(4)).join(",") ?? "",
    [error ?? "", ...warnings].join(" ").trim(),
  ];
  // Control characters from a file's name or content must not reach the terminal.
  return cells.map((cell) => cell.replace(/\p{Cc}/gu, " "));
}
