import { proxy, ref, subscribe } from "valtio/vanilla";

import { edgesOf } from "@/charts/outlines";
import { type Bbox, bboxesMeet } from "@/geo/bbox";
import type { GeoPoint } from "@/geo/position";
import type { Projection, ScreenPoint } from "@/map/camera";
import type { MapLayer } from "@/map/layer";
import { drawScreenLines, trackOnScreen } from "@/map/polyline";
import { PALETTES } from "@/ui/palettes";

/** Boxes whose corners fall this close look alike, so one of them stands for all. */
const ALIKE_POINTS = 8;

export interface HarbourMarks {
  /** The coverage of the charts that are listed. */
  offered?: readonly Bbox[];
  chosen?: readonly Bbox[];
  /** Stretches of a route with no chart aboard. */
  gaps?: readonly (readonly GeoPoint[])[];
}

const shown = proxy({ marks: ref<HarbourMarks>({}) });

/** Puts a sheet's marks on the chart, and gives the way to take them off. */
export function showHarbourMarks(marks: HarbourMarks): () => void {
  shown.marks = ref(marks);
  return () => {
    if (shown.marks === marks) shown.marks = ref({});
  };
}

function distinctOutlines(projection: Projection, boxes: readonly Bbox[]): ScreenPoint[][] {
  const view = projection.bbox;
  const cellOf = ({ x, y }: ScreenPoint) =>
    `${Math.round(x / ALIKE_POINTS)} ${Math.round(y / ALIKE_POINTS)} `;
  const outlines = new Map<string, ScreenPoint[]>();
  for (const box of boxes) {
    if (!bboxesMeet(box, view)) continue;
    const [line] = edgesOf(projection, box, []);
    outlines.set(cellOf(line[0]) + cellOf(line[2]), line);
  }
  return [...outlines.values()];
}

export const harbourCoverageLayer: MapLayer = {
  title: "Harbour chart coverage",
  watch: (changed) => subscribe(shown, changed),
  draw(canvas, scene) {
    const { offered = [], chosen = [], gaps = [] } = shown.marks;
    const { graphics, projection, theme } = scene;
    const { accent, danger, surface } = PALETTES[theme];
    const stroke = (lines: ScreenPoint[][], ink: string, width: number) => {
      if (lines.length === 0) return;
      const paints = [graphics.stroke(surface, width + 2), graphics.stroke(ink, width)];
      drawScreenLines(canvas, scene, lines, ...paints);
    };
    const gapLines = gaps.map((gap) => trackOnScreen(projection, gap));
    stroke(distinctOutlines(projection, offered), accent, 1.25);
    stroke(distinctOutlines(projection, chosen), accent, 3.5);
    stroke(gapLines, danger, 4);
  },
};
