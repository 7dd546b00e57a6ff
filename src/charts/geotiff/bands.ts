import { LRUCache } from "lru-cache";

import { type ByteSource, plainBytes, viewOf } from "@/bytes/source";
import type { Decoder } from "@/charts/geotiff/codecs/decoder";
import { jpegSamples } from "@/charts/geotiff/codecs/jpeg";
import { COMPRESSIONS, JPEG, UNCOMPRESSED } from "@/charts/geotiff/codecs/table";
import { damagedTiff } from "@/charts/geotiff/directory";
import type { Layout } from "@/charts/geotiff/layout";
import { awaited, type Job } from "@/jobs/job";
import type { SkiaApi } from "@/map/graphics";

/** Strips are often one row each, and a read for each would cost more than decoding it. */
const READ_AHEAD_BYTES = 128 * 1024;
const MAX_CURSORS = 4;

/** Rows of one block, a sample an element. Rows that the file lacks are left off the end. */
export type Band = Uint8Array | Uint16Array;

interface Cursor {
  decode: Decoder;
  /** The band that it gives next. */
  band: number;
}

/** Decodes the bands of one file's images, and keeps the latest. */
export class BandReader {
  private readonly bands: LRUCache<string, Band>;
  /** Where the decoding of large blocks stands, so that reading on does not start again. */
  private readonly cursors = new LRUCache<string, Cursor>({ max: MAX_CURSORS });
  private readonly layouts: Layout[] = [];
  private ahead: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array(0) };

  constructor(
    private readonly source: ByteSource,
    cacheBytes: number,
    private readonly loadSkia: () => Promise<SkiaApi>,
  ) {
    this.bands = new LRUCache({
      maxSize: cacheBytes,
      sizeCalculation: (band) => band.byteLength + 128,
    });
  }

  *read(layout: Layout, block: number, band: number): Job<Band> {
    if (!this.layouts.includes(layout)) this.layouts.push(layout);
    const blockKey = `${this.layouts.indexOf(layout)} ${block}`;
    const held = this.bands.get(`${blockKey} ${band}`);
    if (held) return held;

    const { rowBytes, bandRows, blockHeight, blocksAcross, blocksDown, height } = layout;
    const top = (Math.floor(block / blocksAcross) % blocksDown) * blockHeight;
    const rows = Math.min(blockHeight, height - top);
    const end = layout.offsets[block] + layout.byteCounts[block];
    // A sparse block is empty on purpose, and a cut-off file was warned of at import.
    const mayEndEarly = layout.byteCounts[block] === 0 || end > this.source.size;

    let cursor = this.cursors.get(blockKey);
    // Taken out while in use, since another window's job may run at any pause.
    this.cursors.delete(blockKey);
    if (!cursor || cursor.band > band) cursor = yield* this.start(layout, block, band);
    for (;;) {
      const bytes = new Uint8Array(Math.min(bandRows, rows - cursor.band * bandRows) * rowBytes);
      const filled = cursor.decode(bytes);
      if (filled < bytes.length && !mayEndEarly) {
        throw damagedTiff(`the pixels from row ${top + cursor.band * bandRows} cannot be decoded`);
      }
      const samples = samplesOf(bytes.subarray(0, filled - (filled % rowBytes)), layout);
      this.bands.set(`${blockKey} ${cursor.band}`, samples);
      yield;
      if (cursor.band++ < band) continue;
      const hasMore = layout.compression !== UNCOMPRESSED && cursor.band * bandRows < rows;
      if (hasMore) this.cursors.set(blockKey, cursor);
      return samples;
    }
  }

  private *start(layout: Layout, block: number, band: number): Job<Cursor> {
    const { compression, bandRows, rowBytes, tags } = layout;
    const isPlain = compression === UNCOMPRESSED;
    const skipped = isPlain ? band * bandRows * rowBytes : 0;
    const length = Math.min(
      layout.byteCounts[block] - skipped,
      isPlain ? bandRows * rowBytes : Infinity,
    );
    let input = yield* this.bytesAt(layout.offsets[block] + skipped, length);
    if (compression === JPEG)
      input = yield* jpegSamples(input, layout, yield* awaited(this.loadSkia()));
    else if (tags.fillOrder?.[0] === 2) input = input.map(reverseBits);
    return { decode: COMPRESSIONS[compression].start(input, layout), band: isPlain ? band : 0 };
  }

  private *bytesAt(offset: number, length: number): Job<Uint8Array> {
    const left = this.source.size - offset;
    const wanted = Math.min(length, left);
    if (wanted <= 0) return new Uint8Array(0);
    const from = offset - this.ahead.offset;
    if (from >= 0 && from + wanted <= this.ahead.bytes.length) {
      return this.ahead.bytes.subarray(from, from + wanted);
    }
    const asked = Math.min(Math.max(wanted, READ_AHEAD_BYTES), left);
    const bytes = plainBytes(yield* awaited(this.source.read(offset, asked)));
    if (wanted < READ_AHEAD_BYTES) this.ahead = { offset, bytes };
    return bytes.subarray(0, wanted);
  }
}

function reverseBits(byte: number): number {
  let reversed = 0;
  for (let bit = 0; bit < 8; bit++) reversed |= ((byte >> bit) & 1) << (7 - bit);
  return reversed;
}

function samplesOf(bytes: Uint8Array, layout: Layout): Band {
  const { bits, rowBytes, isLittleEndian } = layout;
  const step = layout.samples / layout.planes;
  const rowLength = layout.blockWidth * step;
  let band: Band = bytes;
  if (bits === 16) {
    const view = viewOf(bytes);
    band = new Uint16Array(bytes.length / 2).map((_, i) => view.getUint16(2 * i, isLittleEndian));
  } else if (bits < 8) {
    band = new Uint8Array((bytes.length / rowBytes) * rowLength);
    const mask = (1 << bits) - 1;
    for (let row = 0, to = 0; row < bytes.length; row += rowBytes) {
      for (let bit = 0; bit < rowLength * bits; bit += bits) {
        band[to++] = (bytes[row + (bit >> 3)] >> (8 - bits - (bit & 7))) & mask;
      }
    }
  }
  if (layout.hasPredictor) {
    for (let row = 0; row < band.length; row += rowLength) {
      for (let i = row + step, end = row + rowLength; i < end; i++) band[i] += band[i - step];
    }
  }
  return band;
}
