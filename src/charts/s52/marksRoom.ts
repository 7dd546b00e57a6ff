import type { FeatureMark } from "@/charts/s52/marksPlan";
import type { ScreenPoint } from "@/map/camera";
import type { Box } from "@/map/graphics";
import { boxAround, CollisionGrid } from "@/map/labels";

export interface Standing {
  mark: FeatureMark;
  /** One place for a symbol, or the choices for text that stands alone. */
  places: ScreenPoint[];
}

export const AID_WIDTH = 14;
/** A caption beside an aid reaches no higher than this above its position. */
const SHOULDER_POINTS = 9;
/** A buoy leans to the right by up to this share of its height. */
const LEAN = 0.3;

/** The room that text must leave. An aid stands on its position, and its flare may be overprinted. */
export function footprint({ role, symbols }: FeatureMark, at: ScreenPoint): Box {
  if (role === "aid") return boxAround({ x: at.x, y: at.y - 7 }, AID_WIDTH, 20);
  if (role === "light") return boxAround(at, AID_WIDTH, 6);
  const [{ sizePoints, heightPoints = sizePoints }] = symbols;
  return boxAround(at, sizePoints - 2, heightPoints - 2);
}

/** The upper part of an aid, which may be taller than its footprint and lean out of it. */
export function topmarkRoom({ role, symbols }: FeatureMark, { x, y }: ScreenPoint): Box | null {
  if (role !== "aid" || symbols.length === 0) return null;
  const height = symbols[0].sizePoints / 2;
  if (height <= SHOULDER_POINTS) return null;
  const width = AID_WIDTH + LEAN * height;
  return { x: x - AID_WIDTH / 2, y: y - height, width, height: height - SHOULDER_POINTS };
}

const isDanger = ({ role, extent }: FeatureMark) => role === "danger" && !extent;
/** Apart from the points, since its mark has no exact position and must not hide one that has. */
const isDangerArea = ({ role, extent }: FeatureMark) => role === "danger" && !!extent;
const isIslet = ({ feature, extent }: FeatureMark) => feature.class === "LNDARE" && !extent;

/** All dangers in safe water have one priority, above the rest. */
function worstFirst({ mark: a }: Standing, { mark: b }: Standing): number {
  return b.priority - a.priority || (a.depthM ?? 0) - (b.depthM ?? 0) || 0;
}

/** Leaves out each danger that would overprint a worse one, and each islet that would another. */
export function thinDangers(standing: Standing[]): Standing[] {
  const points = standing.filter(({ mark }) => mark.symbols.length > 0);
  const crowded = new Set(
    [isDanger, isDangerArea, isIslet].flatMap((isOfKind) => {
      const grid = new CollisionGrid();
      return points
        .filter(({ mark }) => isOfKind(mark))
        .sort(worstFirst)
        .filter(({ mark, places }) => !grid.claim(footprint(mark, places[0])));
    }),
  );
  return standing.filter((each) => !crowded.has(each));
}
