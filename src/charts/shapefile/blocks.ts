import { InputError } from "@/bytes/errors";
import { type ByteSource, viewOf } from "@/bytes/source";
import type { LayerFiles } from "@/charts/shapefile/files";
import { type Block, emptyExtent } from "@/charts/shapefile/layer";
import { HEADER_BYTES, RECORD_HEADER_BYTES, startsLikeShapes } from "@/charts/shapefile/shp";
import { awaited, type Job } from "@/jobs/job";

const BLOCK_BYTES = 256 * 1024;
const MOST_ROW_BYTES = 1024 * 1024;
const MOST_RECORD_BYTES = 32 * 1024 * 1024;
const INDEX_ENTRY_BYTES = 8;

/** Reads a file's big-endian counts of 16-bit words, a stretch at a time. */
class WordCounts {
  private start = 0;
  private view = viewOf(new Uint8Array(0));

  constructor(private readonly source: ByteSource) {}

  holds(at: number): boolean {
    return at >= this.start && at + 4 <= this.start + this.view.byteLength;
  }

  *load(at: number): Job<void> {
    this.view = viewOf(yield* awaited(this.source.read((this.start = at), BLOCK_BYTES)));
  }

  bytesAt(at: number): number {
    return 2 * this.view.getUint32(at - this.start);
  }
}

/**
 * Divides the records into blocks, whose extents are still to be found. A whole .shx says where
 * they are, since editors leave dead records in the .shp. Without one they are taken in order.
 */
export function* findBlocks(files: LayerFiles): Job<{ blocks: Block[]; isCut: boolean }> {
  const { shp, shx, header, table } = files;
  const head = shx && (yield* awaited(shx.read(0, HEADER_BYTES)));
  const isIndexed = head && startsLikeShapes(head) && 2 * viewOf(head).getUint32(24) === shx.size;
  const index = isIndexed ? new WordCounts(shx) : null;
  const total = isIndexed ? Math.floor((shx.size - HEADER_BYTES) / INDEX_ENTRY_BYTES) : Infinity;
  const lengths = new WordCounts(shp);
  const mostRows = MOST_ROW_BYTES / (table?.rowBytes ?? 1);
  const blocks: Block[] = [];
  let isCut = header.statedBytes > shp.size;
  for (let record = 0, at = HEADER_BYTES; record < total; record++) {
    if (index) {
      const entry = HEADER_BYTES + record * INDEX_ENTRY_BYTES;
      if (!index.holds(entry)) yield* index.load(entry);
      at = index.bytesAt(entry);
    } else if (at === header.statedBytes || at === shp.size) break;
    let length = Infinity;
    if (at >= HEADER_BYTES && at + RECORD_HEADER_BYTES <= shp.size) {
      if (!lengths.holds(at + 4)) yield* lengths.load(at + 4);
      length = RECORD_HEADER_BYTES + lengths.bytesAt(at + 4);
    }
    if (at + length > shp.size) {
      isCut = true;
      if (index) continue;
      break;
    }
    if (length > MOST_RECORD_BYTES) {
      throw new InputError("One of its shapes is larger than 32 MB. Split or simplify it.");
    }
    const last = blocks[blocks.length - 1];
    const follows = last && last[0] + last[1] === record && last[2] + last[3] === at;
    if (follows && last[3] + length <= BLOCK_BYTES && last[1] < mostRows) {
      last[1]++;
      last[3] += length;
    } else {
      blocks.push([record, 1, at, length, emptyExtent()]);
      yield at / shp.size;
    }
    at += length;
  }
  return { blocks, isCut };
}
