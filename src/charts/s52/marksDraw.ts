import type { ChartMarks, IsShown } from "@/charts/chart";
import { drawLightSectors, SECTOR_REACH_POINTS } from "@/charts/s52/aids/sectors";
import type { Spot } from "@/charts/s52/marksAnchors";
import type { FeatureMark } from "@/charts/s52/marksPlan";
import { s52Colour } from "@/charts/s52/palette";
import type { Sounding } from "@/charts/s52/soundings";
import { type PlacedSymbol, symbolAtlas } from "@/charts/s52/symbolAtlas";
import type { Projection, ScreenPoint } from "@/map/camera";
import type { Box } from "@/map/graphics";
import { boxAround, type CollisionGrid } from "@/map/labels";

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

interface Standing {
  mark: FeatureMark;
  /** One place for a symbol, or the choices for text that stands alone. */
  places: ScreenPoint[];
}

const BESIDE = ["right", "left", "below", "above"] as const;
const ON_THE_SPOT = ["centre", "above", "below", "right", "left"] as const;
/** The same words are not repeated within this distance. */
const REPEAT_POINTS = 140;
const AID_WIDTH = 14;

function locator(projection: Projection, isShown: IsShown, margin: number) {
  return ({ x, y }: Spot): ScreenPoint | null => {
    const at = projection.worldToScreen(x - Math.round(x - projection.camera.x), y);
    return projection.holds(at, margin) && isShown(x - Math.floor(x), y) ? at : null;
  };
}

/** The room that text must leave. An aid stands on its position, and its flare may be overprinted. */
function footprint({ role, symbols }: FeatureMark, at: ScreenPoint): Box {
  if (role === "aid") return boxAround({ x: at.x, y: at.y - 7 }, AID_WIDTH, 20);
  if (role === "light") return boxAround(at, AID_WIDTH, 6);
  const [{ sizePoints, heightPoints = sizePoints }] = symbols;
  return boxAround(at, sizePoints - 2, heightPoints - 2);
}

/** An area's mark has no exact position, so it gives way to whatever has one. */
function givesWay({ role, extent }: FeatureMark): boolean {
  return role === "other" && extent !== null;
}

function placeSoundings(
  list: DrawList,
  locate: (spot: Spot) => ScreenPoint | null,
  grid: CollisionGrid,
) {
  const placed: PlacedSymbol[] = [];
  for (const sounding of list.soundings) {
    const at = locate(sounding);
    if (!at) continue;
    const { symbol, depthM } = sounding;
    const box = boxAround(at, symbol.sizePoints - 2, 10);
    // A symbol may push out a safe depth, but never an unsafe one.
    if (depthM > list.safetyDepthM && !grid.isFree(box)) continue;
    grid.reserve(box);
    placed.push({ symbol, x: at.x, y: at.y });
  }
  return placed;
}

export function marksOf(list: DrawList): ChartMarks {
  let standing: Standing[] = [];
  return {
    drawSymbols(canvas, scene, { grid }, isShown) {
      const locate = locator(scene.projection, isShown, SECTOR_REACH_POINTS);
      standing = [];
      for (const { mark, spots } of list.marks) {
        const places = spots.map(locate).filter((at) => at !== null);
        if (places.length === 0) continue;
        standing.push({ mark, places });
        const isFirm = mark.role === "light" || (mark.symbols.length > 0 && !givesWay(mark));
        if (isFirm) grid.reserve(footprint(mark, places[0]));
      }
      const soundings = placeSoundings(list, locate, grid);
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

    drawText(_canvas, { theme }, labels) {
      const halo = s52Colour("HALO", theme);
      const written = new Map<string, ScreenPoint[]>();
      const queue = standing.flatMap(({ mark, places }) =>
        mark.captions.map((caption) => ({ mark, places, caption })),
      );
      queue.sort((a, b) => b.caption.rank - a.caption.rank);
      for (const { mark, places, caption } of queue) {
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
        if (places.length > 0 && repeats(places[0])) continue;
        // A buoy's number or a clearance is worth a second try, farther out.
        const styles = caption.rank >= 7 ? [style, { ...style, gap: style.gap + 11 }] : [style];
        const at = places.find((place) => styles.some((each) => labels.place(text, place, each)));
        if (at) written.set(text, [...others, at]);
      }
    },
  };
}

/** The first free place. A traffic arrow or an unknown object shows even where there is none. */
function claimNear(mark: FeatureMark, places: ScreenPoint[], grid: CollisionGrid) {
  const free = places.find((at) => grid.claim(footprint(mark, at)));
  const mustShow = mark.priority >= 5 || mark.symbols[0].turnDeg !== undefined;
  return free ?? (mustShow ? places[0] : undefined);
}
