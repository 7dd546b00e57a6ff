import type { ChartMarks, IsShown } from "@/charts/chart";
import { drawLightSectors, SECTOR_REACH_POINTS } from "@/charts/s52/aids/sectors";
import type { Spot } from "@/charts/s52/marksAnchors";
import type { FeatureMark } from "@/charts/s52/marksPlan";
import {
  AID_WIDTH,
  footprint,
  type Standing,
  thinDangers,
  topmarkRoom,
} from "@/charts/s52/marksRoom";
import { s52Colour } from "@/charts/s52/palette";
import type { Sounding } from "@/charts/s52/soundings";
import { type PlacedSymbol, symbolAtlas } from "@/charts/s52/symbolAtlas";
import type { Job } from "@/jobs/job";
import type { Projection, ScreenPoint } from "@/map/camera";
import type { Box } from "@/map/graphics";
import { boxAround, type CollisionGrid } from "@/map/labels";
import type { Scene } from "@/map/layer";

export interface ListedMark {
  mark: FeatureMark;
  /** Where it may stand, best first. */
  spots: Spot[];
}

export interface DrawList {
  marks: ListedMark[];
  soundings: Sounding[];
  safetyDepthM: number;
}

const BESIDE = ["right", "left", "below", "above"] as const;
const ON_THE_SPOT = ["centre", "above", "below", "right", "left"] as const;
/** The same words are not repeated within this distance. */
const REPEAT_POINTS = 140;
/** Light descriptions, buoy numbers and clearances, which come before a safe sounding. */
const VITAL_RANK = 7;

function locator(projection: Projection, isShown: IsShown, margin: number) {
  return ({ x, y }: Spot): ScreenPoint | null => {
    const at = projection.worldToScreen(x - Math.round(x - projection.camera.x), y);
    return projection.holds(at, margin) && isShown(x - Math.floor(x), y) ? at : null;
  };
}

/** An area's mark has no exact position, so it gives way to whatever has one. */
function givesWay({ role, extent }: FeatureMark): boolean {
  return role === "other" && extent !== null;
}

function placeSoundings(
  soundings: Sounding[],
  locate: (spot: Spot) => ScreenPoint | null,
  take: (box: Box) => boolean,
) {
  const placed: PlacedSymbol[] = [];
  for (const sounding of soundings) {
    const at = locate(sounding);
    if (!at) continue;
    const { symbol } = sounding;
    if (take(boxAround(at, symbol.sizePoints - 2, 10))) placed.push({ symbol, x: at.x, y: at.y });
  }
  return placed;
}

/** The marks, with the symbols that the scene shows already rasterised. */
export function* readyMarks(list: DrawList, scene: Scene): Job<ChartMarks> {
  const locate = locator(scene.projection, () => true, 0);
  yield* symbolAtlas(scene.graphics).prepare(scene, [
    ...list.marks.flatMap(({ mark, spots }) => (spots.some(locate) ? mark.symbols : [])),
    ...list.soundings.filter(locate).map(({ symbol }) => symbol),
  ]);
  return marksOf(list);
}

export function marksOf(list: DrawList): ChartMarks {
  let standing: Standing[] = [];
  const unsafe = list.soundings.filter(({ depthM }) => depthM <= list.safetyDepthM);
  const safe = list.soundings.filter(({ depthM }) => depthM > list.safetyDepthM);
  return {
    drawSymbols(canvas, scene, { grid }, isShown) {
      const locate = locator(scene.projection, isShown, SECTOR_REACH_POINTS);
      standing = thinDangers(
        list.marks
          .map(({ mark, spots }) => ({
            mark,
            places: spots.map(locate).filter((at) => at !== null),
          }))
          .filter(({ places }) => places.length > 0),
      );
      for (const { mark, places } of standing) {
        const topmark = topmarkRoom(mark, places[0]);
        if (topmark) grid.reserve(topmark);
        const isFirm = mark.role === "light" || (mark.symbols.length > 0 && !givesWay(mark));
        if (isFirm) grid.reserve(footprint(mark, places[0]));
      }
      // Nothing may push out an unsafe depth.
      const soundings = placeSoundings(unsafe, locate, (box) => {
        grid.reserve(box);
        return true;
      });
      const symbols: PlacedSymbol[] = [];
      for (const entry of standing) {
        const { mark, places } = entry;
        if (mark.sectors) drawLightSectors(canvas, scene, places[0], mark.sectors);
        if (mark.symbols.length === 0) continue;
        const at = givesWay(mark) ? claimNear(mark, places, grid) : places[0];
        entry.places = at ? [at] : [];
        if (at) for (const symbol of mark.symbols) symbols.push({ symbol, x: at.x, y: at.y });
      }
      const atlas = symbolAtlas(scene.graphics);
      atlas.draw(canvas, scene, soundings, true);
      atlas.draw(canvas, scene, symbols);
    },

    drawText(canvas, scene, labels, isShown) {
      const { theme } = scene;
      const halo = s52Colour("HALO", theme);
      const written = new Map<string, ScreenPoint[]>();
      const queue = standing.flatMap(({ mark, places }) =>
        mark.captions.map((caption) => ({ mark, places, caption })),
      );
      queue.sort((a, b) => b.caption.rank - a.caption.rank);
      const write = ({ mark, places, caption }: (typeof queue)[number]) => {
        const { text, size, weight } = caption;
        const isAid = mark.role === "aid" || mark.role === "light";
        const isBeside = isAid || mark.symbols.length > 0;
        const alone = mark.feature.class === "DEPCNT" ? undefined : ON_THE_SPOT;
        const sides = isBeside ? (caption.sides ?? BESIDE) : alone;
        const halfWidth = isAid ? AID_WIDTH / 2 : (mark.symbols[0]?.sizePoints ?? 0) / 2;
        const color = s52Colour(caption.token, theme);
        const style = { size, weight, color, halo, sides, gap: halfWidth + 3 };
        const others = written.get(text) ?? [];
        const repeats = (at: ScreenPoint) =>
          mark.role === "other" &&
          others.some(({ x, y }) => Math.hypot(x - at.x, y - at.y) < REPEAT_POINTS);
        if (places.length > 0 && repeats(places[0])) return;
        // A buoy's number or a clearance is worth a second try, farther out.
        const styles =
          caption.rank >= VITAL_RANK ? [style, { ...style, gap: style.gap + 11 }] : [style];
        const at = places.find((place) => styles.some((each) => labels.place(text, place, each)));
        if (!at) return;
        others.push(at);
        written.set(text, others);
      };
      queue.filter(({ caption }) => caption.rank >= VITAL_RANK).forEach(write);
      const locate = locator(scene.projection, isShown, SECTOR_REACH_POINTS);
      const soundings = placeSoundings(safe, locate, (box) => labels.grid.claim(box));
      symbolAtlas(scene.graphics).draw(canvas, scene, soundings, true);
      queue.filter(({ caption }) => caption.rank < VITAL_RANK).forEach(write);
    },
  };
}

/** The first free place. A traffic arrow or an unknown object shows even where there is none. */
function claimNear(mark: FeatureMark, places: ScreenPoint[], grid: CollisionGrid) {
  const free = places.find((at) => grid.claim(footprint(mark, at)));
  const mustShow = mark.priority >= 5 || mark.symbols[0].turnDeg !== undefined;
  return free ?? (mustShow ? places[0] : undefined);
}
