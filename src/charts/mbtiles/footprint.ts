import { type Bbox, bboxFromSpan, bboxWidthDeg } from "@/geo/bbox";
import { latAtY, lonAtX, worldX, worldY } from "@/geo/mercator";

/** The tiles of one zoom that hold something, with rows from the north. */
export interface Footprint {
  zoom: number;
  cells: { x: number; y: number }[];
}

/** In cells. Across 180°, columns run on past the last. */
type Block = [left: number, top: number, right: number, bottom: number];

const cellsAt = (coarser: number, { zoom, cells }: Footprint) =>
  cells.map(({ x, y }) => ({ x: x >> (zoom - coarser), y: y >> (zoom - coarser) }));

/** All the ground of some footprints, in the squares of the coarsest. */
export function unionOf(footprints: readonly Footprint[]): Footprint {
  const zoom = Math.min(...footprints.map((each) => each.zoom));
  const cells = footprints.flatMap((each) => cellsAt(zoom, each));
  return { zoom, cells: [...new Map(cells.map((at) => [at.y * 2 ** zoom + at.x, at])).values()] };
}

/** Whether a shallower zoom charts more ground than the rim that tile cutters leave. */
export function reachesBeyond(shallow: Footprint, deep: Footprint): boolean {
  const zoom = Math.min(shallow.zoom, deep.zoom);
  const side = 2 ** zoom;
  const taken = new Set(cellsAt(zoom, deep).map(({ x, y }) => y * side + x));
  const steps = [0, -1, 1];
  return cellsAt(zoom, shallow).some(({ x, y }) =>
    steps.every((dy) =>
      steps.every((dx) => !taken.has((y + dy) * side + ((x + dx + side) % side))),
    ),
  );
}

/** The column after the widest empty stretch round the world. */
function westernColumn({ zoom, cells }: Footprint): number {
  const columns = [...new Set(cells.map(({ x }) => x))].sort((a, b) => a - b);
  let [west, widest] = [columns[0], columns[0] + 2 ** zoom - columns[columns.length - 1]];
  for (let i = 1; i < columns.length; i++) {
    const gap = columns[i] - columns[i - 1];
    if (gap > widest) [west, widest] = [columns[i], gap];
  }
  return west;
}

/** Rectangles that do not overlap and together make up the footprint. */
export function blocksOf(footprint: Footprint): Block[] {
  const west = westernColumn(footprint);
  const cells = footprint.cells
    .map(({ x, y }) => ({ x: x < west ? x + 2 ** footprint.zoom : x, y }))
    .sort((a, b) => a.y - b.y || a.x - b.x);
  const blocks: Block[] = [];
  const latest = new Map<string, Block>();
  for (let i = 0; i < cells.length;) {
    const { x: left, y } = cells[i];
    let right = left;
    for (; cells[i]?.y === y && cells[i].x === right; i++) right++;
    const above = latest.get(`${left} ${right}`);
    if (above?.[3] === y) above[3]++;
    else latest.set(`${left} ${right}`, blocks[blocks.push([left, y, right, y + 1]) - 1]);
  }
  return blocks;
}

const hullOf = (blocks: Block[]) =>
  [Math.min, Math.min, Math.max, Math.max].map((most, i) => most(...blocks.map((each) => each[i])));

/** Stated bounds that end inside the outer tiles cut off those tiles' blank parts. */
export function outlineOf(footprint: Footprint, stated: Bbox | null) {
  const side = 2 ** footprint.zoom;
  let blocks = blocksOf(footprint);
  const hull = hullOf(blocks);
  if (stated) {
    const left = worldX(stated[1]) * side;
    const right = left + (bboxWidthDeg(stated) / 360) * side;
    const edges = [left, worldY(stated[2]) * side, right, worldY(stated[0]) * side];
    const insets = edges.map((edge, i) => (i < 2 ? edge - hull[i] : hull[i] - edge));
    if (right > left && edges[3] > edges[1] && insets.every((inset) => Math.abs(inset) < 1)) {
      const trim = (at: number, i: number) => (i < 2 ? Math.max : Math.min)(at, edges[i]);
      blocks = blocks.map((block) => block.map(trim) as Block);
    }
  }
  const degreesOf = (block: number[]) => block.map((at, i) => (i % 2 ? latAtY : lonAtX)(at / side));
  const [west, north, east, south] = degreesOf(hull);
  const coverage = blocks.map(degreesOf).map(([w, n, e, s]) => [w, s, e, s, e, n, w, n]);
  return { bbox: bboxFromSpan(south, west, north, east - west), coverage };
}
