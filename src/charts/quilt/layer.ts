import { messageOf } from "@/bytes/errors";
import type {
  ChartInfo,
  ChartMarks,
  ChartStyle,
  IsShown,
  OpenChart,
  OpenFile,
} from "@/charts/chart";
import { clipToPatch } from "@/charts/quilt/clip";
import { coverageOf, coversPoint } from "@/charts/quilt/coverage";
import { chartsInView, type Lineup, lineupOf } from "@/charts/quilt/lineup";
import { OPEN_CHART_BYTES, openChart } from "@/charts/quilt/open";
import { shownScale, stackOf } from "@/charts/quilt/order";
import { opacityOf, overlaysInTile } from "@/charts/quilt/overlays";
import { repaints } from "@/charts/repaint";
import { s52Colour } from "@/charts/s52/palette";
import { chartChoice } from "@/charts/style";
import { type Job, JobCancelled } from "@/jobs/job";
import { chartText } from "@/map/chartText";
import { Labels } from "@/map/labels";
import type { MapLayer, Preparation, Scene } from "@/map/layer";
import { drawTiles, forgetTiles, prepareTiles, type TileContent, tileZoomOf } from "@/map/tiles";
import type { ThemeName } from "@/ui/themeName";

export interface ChartsFeed {
  charts(): readonly ChartInfo[];
  /** Changes whenever `charts` does. */
  revision(): number;
  style(theme: ThemeName): ChartStyle;
  openFile: OpenFile;
  /** What is missing from the view and why, a sentence each, after every preparation. */
  report(problems: string[]): void;
  /** Stands in for `openChart`. */
  open?(chart: ChartInfo): Job<OpenChart>;
  watch?(changed: () => void): () => void;
}

interface ShownMarks {
  marks: ChartMarks;
  isShown: IsShown;
}

/** Tiles come first, but water that looks finished must not go longer than this without its dangers. */
const MARKS_WAIT_MS = 600;
/** From this much farther out, the last view's marks would be one heap, and slow to lay out. */
const HEAP_LEVELS = 3;

let layerCount = 0;

/** Every installed chart as one: the best for the scale on top, and clear where there is none. */
export function chartsLayer(feed: ChartsFeed): MapLayer {
  const name = `charts ${layerCount++}`;
  /** Causes by chart. A change to the library gives each another try. */
  const failures = new Map<ChartInfo, string>();
  let failuresRevision = feed.revision();
  let failureCount = 0;
  let shown: { key: string; zoom: number; charts: ShownMarks[] } | undefined;
  /** When the view first changed from the one that the marks are for. */
  let behindSinceMs: number | undefined;
  const marksAreDue = () => performance.now() - (behindSinceMs ?? Infinity) > MARKS_WAIT_MS;

  function keyOf({ theme }: Scene): string {
    const { prefer, pinnedId, overlayOrder, overlayOpacity } = chartChoice;
    const chosen = JSON.stringify([
      feed.style(theme),
      prefer,
      pinnedId,
      overlayOrder,
      overlayOpacity,
    ]);
    return `${name} ${feed.revision()} ${repaints.count} ${failureCount} ${chosen}`;
  }

  /** A chart that fails leaves the quilt, and the others take its place. */
  function* withChart(info: ChartInfo, work: (chart: OpenChart) => Job<void>): Job<void> {
    if (failures.has(info)) return;
    try {
      yield* work(yield* feed.open?.(info) ?? openChart(info, feed.openFile));
    } catch (error) {
      if (error instanceof JobCancelled) throw error;
      failures.set(info, messageOf(error));
      failureCount++;
    }
  }

  function tilesOf({ ranked, overlays }: Lineup, scene: Scene): TileContent {
    const { graphics, theme } = scene;
    const style = feed.style(theme);
    return {
      key: keyOf(scene),
      covers: (tile) =>
        stackOf(ranked, tile, style.margins).length + overlaysInTile(overlays, tile).length > 0,
      *paint(canvas, tile) {
        for (const { chart: info, patch } of stackOf(ranked, tile, style.margins).reverse()) {
          const saved = canvas.save();
          clipToPatch(canvas, graphics, patch);
          // Nothing beneath may show through a gap in the data and pass for charted.
          canvas.drawPaint(graphics.fill(s52Colour("NODTA", theme)));
          const view = { style, scale: shownScale(info, tile.zoom) };
          yield* withChart(info, (chart) => chart.paint(canvas, tile, view, graphics));
          canvas.restoreToCount(saved);
        }
        for (const info of overlaysInTile(overlays, tile).reverse()) {
          const saved = canvas.save();
          const opacity = opacityOf(info);
          if (opacity < 1) canvas.saveLayer(graphics.fill(`rgba(0, 0, 0, ${opacity})`));
          const view = { style, scale: shownScale(info, tile.zoom) };
          yield* withChart(info, (chart) => chart.paint(canvas, tile, view, graphics));
          canvas.restoreToCount(saved);
        }
      },
    };
  }

  /** Gives false if the charts in view are too large to hold together. */
  function* prepareMarks(lineup: Lineup, scene: Scene, preparation: Preparation): Job<boolean> {
    const key = keyOf(scene);
    const view = { style: feed.style(scene.theme), scale: scene.projection.scaleDenominator };
    const inView = chartsInView(lineup, scene, view.style.margins);
    const charts: ShownMarks[] = [];
    let bytes = 0;
    for (const [place, info] of inView.entries()) {
      if (preparation.superseded && !marksAreDue()) return true;
      if (bytes > OPEN_CHART_BYTES) break;
      const better = info.isOverlay
        ? []
        : inView.slice(0, place).map((each) => coverageOf(each, view.style.margins));
      const isShown: IsShown = (x, y) => !better.some((other) => coversPoint(other, x, y));
      yield* withChart(info, function* (chart) {
        if (!chart.marks) return;
        charts.push({ marks: yield* chart.marks(scene, view), isShown });
        if (place < inView.length - 1) bytes += chart.bytes;
      });
    }
    shown = { key, zoom: scene.projection.camera.zoom, charts };
    behindSinceMs = undefined;
    preparation.show();
    return bytes <= OPEN_CHART_BYTES;
  }

  return {
    title: "Charts",
    watch: feed.watch,
    *prepare(scene, preparation) {
      if (failuresRevision !== feed.revision()) {
        failures.clear();
        // They will never be shown again, and may picture a chart whose permit has gone.
        forgetTiles(`${name} ${failuresRevision} `);
      }
      failuresRevision = feed.revision();
      const zoom = tileZoomOf(scene.projection);
      let isWhole: boolean;
      let countBefore: number;
      do {
        countBefore = failureCount;
        const sound = feed.charts().filter((chart) => !failures.has(chart));
        const lineup = lineupOf(sound, zoom);
        const tiles = tilesOf(lineup, scene);
        behindSinceMs ??= performance.now();
        let isCutShort = false;
        yield* prepareTiles(tiles, scene, {
          show: () => preparation.show(),
          get superseded() {
            return (isCutShort = preparation.superseded || marksAreDue());
          },
        });
        isWhole = yield* prepareMarks(lineup, scene, preparation);
        if (isCutShort) yield* prepareTiles(tiles, scene, preparation);
        if (preparation.superseded) return;
      } while (countBefore !== failureCount);
      const failed = lineupOf([...failures.keys()], zoom);
      const problems = chartsInView(failed, scene, feed.style(scene.theme).margins).map(
        (chart) => `Chart ${chart.name} could not be drawn: ${failures.get(chart)}`,
      );
      if (!isWhole) problems.push("Too many charts in view to show every symbol. Zoom in.");
      feed.report(problems);
    },
    draw(canvas, scene) {
      const key = keyOf(scene);
      drawTiles(canvas, { key }, scene);
      if (shown?.key !== key || shown.zoom - scene.projection.camera.zoom > HEAP_LEVELS) return;
      const labels = new Labels(canvas, scene.graphics);
      chartText.keep(scene.projection, name, labels.grid);
      for (const { marks, isShown } of shown.charts)
        marks.drawSymbols(canvas, scene, labels, isShown);
      for (const { marks, isShown } of shown.charts) marks.drawText(canvas, scene, labels, isShown);
    },
  };
}
