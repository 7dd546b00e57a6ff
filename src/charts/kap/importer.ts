import { baseName } from "@/bytes/names";
import type { ChartInfo } from "@/charts/chart";
import { openStoredKap } from "@/charts/kap/format";
import { KapHeader, looksLikeKap } from "@/charts/kap/header";
import {
  type Arrival,
  type ChartImporter,
  failedChart,
  type Shelf,
} from "@/charts/library/importer";
import { rasterOutline } from "@/charts/raster/outline";
import { causeOf } from "@/files/dispatch";
import type { FoundFile } from "@/files/unwrap";
import { awaited, type Job, stage } from "@/jobs/job";
import { filtered } from "@/jobs/lists";

const MAX_LIST_BYTES = 256 * 1024;
/** Editions of one chart have borders that agree to about this many degrees. */
const SAME_BORDER_DEG = 0.001;

const isNamedLike = (name: string) => /\.(kap|no1|bsb)$/i.test(name);
const isPanelList = ({ name, head }: FoundFile) => /\.bsb$/i.test(name) && !looksLikeKap(head);

export const kapImporter: ChartImporter = {
  label: "BSB/KAP",
  feature: "rasterCharts",
  isNamedLike,
  claim: (files) => filtered(files, ({ name, head }) => isNamedLike(name) || looksLikeKap(head)),

  *describe(files, shelf) {
    const panels = files.filter((file) => !isPanelList(file));
    const arrivals: Arrival[] = [];
    for (const [i, from] of panels.entries()) {
      const read = describePanel(from, shelf);
      const { chart, isWhole } = yield* stage(i / panels.length, (i + 1) / panels.length, read);
      const old = shelf.installed.find((each) => isSameChart(each, chart));
      if (old?.date && chart.date && old.date > chart.date) {
        shelf.tell(chart.name, `This copy is older, so the one of ${old.date} stays installed.`);
      } else {
        // A damaged copy goes beside the installed one, which may be whole.
        const isTaken = arrivals.some(({ replaces }) => replaces === old);
        arrivals.push({ chart, from, replaces: isWhole && !isTaken ? old : undefined });
      }
    }
    const known = [...panels, ...shelf.installed.flatMap((chart) => chart.files)];
    const names = new Set(known.map(({ name }) => baseName(name).toUpperCase()));
    for (const list of files.filter(isPanelList)) {
      const fault = yield* checkPanelList(list, names);
      if (fault) shelf.tell(baseName(list.name), fault);
    }
    return arrivals;
  },
};

function* describePanel(
  from: FoundFile,
  shelf: Shelf,
): Job<{ chart: ChartInfo; isWhole: boolean }> {
  const blank = failedChart("kap", baseName(from.name), "");
  try {
    const files = [yield* stage(0, 0.3, shelf.take(from))];
    const image = yield* stage(0.3, 0.6, openStoredKap({ files }, shelf.openFile));
    const { title, scale, date, warnings } = image;
    const damaged = yield* stage(0.6, 1, image.rows.countDamaged());
    if (damaged > 0) {
      warnings.unshift(
        `The file is damaged in ${damaged} of its ${image.height} rows, which may be blank or wrong.`,
      );
    }
    const described = { title, scale, date, warnings, files, facts: [...image.facts] };
    return {
      chart: { ...blank, status: "ready", error: null, ...described, ...rasterOutline(image) },
      isWhole: damaged === 0 && !image.isCutOff,
    };
  } catch (error) {
    return { chart: { ...blank, error: causeOf(error) }, isWhole: false };
  }
}

/** The name is not enough, since home-made charts are often all called the same. */
function isSameChart(old: ChartInfo, { name, title, scale, bbox }: ChartInfo): boolean {
  return (
    old.format === "kap" &&
    old.name.toUpperCase() === name.toUpperCase() &&
    old.title === title &&
    old.scale === scale &&
    !!bbox &&
    !!old.bbox?.every((degrees, i) => Math.abs(degrees - bbox[i]) < SAME_BORDER_DEG)
  );
}

/** A .BSB file has no picture. It only tells which panels its chart should have. */
function* checkPanelList(list: FoundFile, names: Set<string>): Job<string | undefined> {
  try {
    const { source } = yield* list.extract();
    const header = new KapHeader(yield* awaited(source.read(0, MAX_LIST_BYTES)));
    const listed = header
      .tags()
      .filter((tag) => /^K\d+$/.test(tag))
      .flatMap((tag) => header.field(tag, "FN") ?? []);
    if (listed.length === 0) return "This is not a BSB chart or a list of its panels.";
    const missing = listed.filter((name) => !names.has(name.toUpperCase()));
    if (missing.length === 0) return undefined;
    return `It lists panels that did not come with it: ${missing.join(", ")}. Import those too.`;
  } catch (error) {
    return causeOf(error);
  }
}
