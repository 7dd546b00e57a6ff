import type { ChartDisplay } from "@/charts/chart";
import { nameOf, type VectorContent } from "@/charts/mbtiles/vector/content";
import { drawListOf } from "@/charts/s52/marks";
import { spotAt } from "@/charts/s52/marksAnchors";
import type { DrawList, ListedMark } from "@/charts/s52/marksDraw";
import { oval, sketch, solid } from "@/charts/s52/symbolPen";
import { type Caption, shortened } from "@/charts/s52/text";
import type { Job } from "@/jobs/job";
import type { Scene } from "@/map/layer";

const DOT = sketch("plain point", 8, solid(oval(2.5), "CHGRD"));
const NAME = { rank: 3, size: 11, token: "CHBLK" } as const;

/** The S-52 symbols of a tile, over a dot and a name for each of its other points. */
export function* listMarks(
  content: VectorContent,
  scene: Scene,
  view: ChartDisplay,
): Job<DrawList> {
  const marks: ListedMark[] = [];
  for (const feature of content.general.features) {
    const { geometry, index } = feature;
    if (index % 256 === 255) yield;
    if (geometry.kind !== "point") continue;
    const anchor = spotAt(geometry.lon, geometry.lat);
    const name = view.style.names ? nameOf(content.properties[index]) : "";
    const captions: Caption[] = name ? [{ ...NAME, text: shortened(name) }] : [];
    const look = { role: "other" as const, priority: 0, symbols: [DOT], sectors: null, captions };
    const mark = { ...look, feature, anchor, extent: null, atEveryScale: true };
    marks.push({ mark, spots: [anchor] });
  }
  const list = yield* drawListOf(content.nautical, scene, view);
  return { ...list, marks: [...marks, ...list.marks] };
}
