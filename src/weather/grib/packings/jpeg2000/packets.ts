import type { Job } from "@/jobs/job";
import type { Tile } from "@/weather/grib/packings/jpeg2000/codestream";
import { Cursor } from "@/weather/grib/packings/jpeg2000/cursor";
import {
  type Band,
  blockGrid,
  type CodeBlock,
  type Precinct,
  precinctsOf,
  type Resolution,
} from "@/weather/grib/packings/jpeg2000/layout";
import { Order, Style } from "@/weather/grib/packings/jpeg2000/parameters";
import { FIRST_RAW_PASS } from "@/weather/grib/packings/jpeg2000/passes";
import { TagTree } from "@/weather/grib/packings/jpeg2000/tagTree";
import { damagedValues } from "@/weather/grib/packings/packing";

const START_OF_PACKET = 0xff91;
const END_OF_HEADER = 0xff92;
/** One header bit can pass over any number of blocks, so the work that a byte may ask is capped. */
const VISITS_PER_BYTE = 256;

type BandState = ReturnType<typeof openBand>;
type Piece = { chunks: Uint8Array[]; length: number };

/** Hands each resolution its code blocks with their bytes (T.800, B.9 to B.12). */
export function* readPackets(tile: Tile, resolutions: Resolution[]): Job<void> {
  const cursor = new Cursor(tile.packets);
  const states = new Map<Precinct, BandState[]>();
  let visitsLeft = (tile.x1 - tile.x0) * (tile.y1 - tile.y0) + VISITS_PER_BYTE * cursor.left;
  for (const [precinct, layer] of packetOrder(tile, precinctsOf(tile, resolutions))) {
    if (cursor.accept(START_OF_PACKET)) cursor.take(4);
    const pieces: Piece[] = [];
    if (cursor.bits(1)) {
      const { bands, blocks } = resolutions[precinct.resolution];
      const open = states.get(precinct) ?? bands.map((band) => openBand(tile, precinct, band));
      states.set(precinct, open);
      for (const state of open) {
        if ((visitsLeft -= state.columns * state.rows) < 0) throw damagedValues();
        for (let at = 0; at < state.columns * state.rows; at++) {
          const block = includedBlock(cursor, state, at, layer);
          if (block?.passes === 0) blocks.push(block);
          if (block) readLengths(cursor, block, tile.coding.style, pieces);
          if (at % 256 === 255) yield;
        }
      }
    }
    cursor.endBits();
    cursor.accept(END_OF_HEADER);
    for (const { chunks, length } of pieces) chunks.push(cursor.take(length));
    yield;
  }
}

function* packetOrder(tile: Tile, precincts: Precinct[]): Generator<[Precinct, number]> {
  const layersRead = new Map<Precinct, number>();
  for (const { order, fromResolution, toResolution, layers } of tile.progressions) {
    const chosen = precincts.filter(
      ({ resolution }) => resolution >= fromResolution && resolution < toResolution,
    );
    for (const group of groupsOf(chosen, order)) {
      for (let layer = 0; layer < Math.min(layers, tile.layers); layer++) {
        for (const precinct of group) {
          if (layer < (layersRead.get(precinct) ?? 0)) continue;
          layersRead.set(precinct, layer + 1);
          yield [precinct, layer];
        }
      }
    }
  }
}

/** A group's precincts take turns, layer by layer, before the next group starts. */
function groupsOf(precincts: Precinct[], order: number): Precinct[][] {
  if (order === Order.layer) return [precincts];
  if (order === Order.resolution) {
    const present = new Set(precincts.map(({ resolution }) => resolution));
    return Array.from(present, (each) => precincts.filter(({ resolution }) => resolution === each));
  }
  if (order >= Order.position)
    precincts.sort((a, b) => a.y - b.y || a.x - b.x || a.resolution - b.resolution);
  return precincts.map((precinct) => [precinct]);
}

function openBand(tile: Tile, precinct: Precinct, band: Band) {
  const grid = blockGrid(tile, precinct, band);
  return {
    ...grid,
    band,
    firstLayers: new TagTree(grid.columns, grid.rows),
    emptyPlanes: new TagTree(grid.columns, grid.rows),
    blocks: new Map<number, CodeBlock>(),
  };
}

function includedBlock(
  cursor: Cursor,
  state: BandState,
  at: number,
  layer: number,
): CodeBlock | undefined {
  const known = state.blocks.get(at);
  if (known) return cursor.bits(1) ? known : undefined;
  const { band, columns } = state;
  const x = at % columns;
  const y = Math.floor(at / columns);
  if (state.firstLayers.read(cursor, x, y, layer + 1) > layer) return undefined;
  const planes = band.planes - state.emptyPlanes.read(cursor, x, y, band.planes);
  const { x0, y0, x1, y1 } = state.areaOf(x, y);
  const block = { x0, y0, x1, y1, band, planes, passes: 0, lengthBits: 3, segments: [] };
  state.blocks.set(at, block);
  return block;
}

function readLengths(cursor: Cursor, block: CodeBlock, style: number, pieces: Piece[]): void {
  const end = block.passes + readPassCount(cursor);
  while (cursor.bits(1)) block.lengthBits++;
  if (end > 3 * block.planes - 2 || block.lengthBits > 32) throw damagedValues();
  while (block.passes < end) {
    if (startsSegment(block.passes, style)) block.segments.push({ passes: 0, chunks: [] });
    const segment = block.segments[block.segments.length - 1];
    let passes = 1;
    while (block.passes + passes < end && !startsSegment(block.passes + passes, style)) passes++;
    const length = cursor.bits(block.lengthBits + 31 - Math.clz32(passes));
    pieces.push({ chunks: segment.chunks, length });
    segment.passes += passes;
    block.passes += passes;
  }
}

function startsSegment(pass: number, style: number): boolean {
  if (pass === 0 || style & Style.terminate) return true;
  return (style & Style.bypass) !== 0 && pass >= FIRST_RAW_PASS && pass % 3 !== 2;
}

function readPassCount(cursor: Cursor): number {
  let count = 1;
  for (const width of [1, 1, 2, 5]) {
    const more = cursor.bits(width);
    count += more;
    if (more < 2 ** width - 1) return count;
  }
  return count + cursor.bits(7);
}
