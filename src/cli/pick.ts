import { InputError } from "@/bytes/errors";

import { askChart } from "@/charts/pick/ask";
import { chartStyle } from "@/charts/style";
import { loadCharts, type ProtectionOptions } from "@/cli/charts";
import { aboutFile, printResult, runWithProgress } from "@/cli/output";
import type { GeoPoint } from "@/geo/position";
import { createFormatters } from "@/units/format";

export interface PickOptions extends ProtectionOptions {
  at: GeoPoint;
  radius: number;
  json?: boolean;
}

export async function pick(path: string, options: PickOptions): Promise<void> {
  const { charts, openFile } = await loadCharts([path], options);
  const answer = await aboutFile(path, async () => {
    // At 1:1 the most detailed chart answers, and leaves nothing out for being too small.
    const view = { style: chartStyle("day"), scale: 1, format: createFormatters() };
    const query = { ...view, at: options.at, radiusM: options.radius };
    const ask = (among: typeof charts) =>
      runWithProgress("Reading", askChart(among, openFile, query));
    // A raster's margin answers only where no chart does.
    const found = (await ask(charts)) ?? (await ask(charts.map((it) => ({ ...it, ...it.sheet }))));
    const failed = charts.find(({ error }) => error);
    if (!found && failed) throw new InputError(`${failed.name}: ${failed.error}`);
    return found;
  });
  const findings = [answer, ...(answer?.overlays ?? [])].flatMap((each) => each?.findings ?? []);
  const features = findings
    .flatMap((finding) => [finding, ...(finding.parts ?? [])])
    .map(({ class: kind, summary, attributes }) => ({ class: kind, summary, attributes }));
  const raster = findings.find((finding) => finding.class === "raster")?.attributes;
  printResult(options, { chart: answer?.chart.name ?? null, features, ...raster }, ({ chart }) =>
    // A chart's own text must not steer the terminal.
    [chart ?? "No chart covers this place.", ...findings.map(({ summary }) => `  ${summary}`)].map(
      (line) => line.replace(/\p{Cc}/gu, " "),
    ),
  );
}
