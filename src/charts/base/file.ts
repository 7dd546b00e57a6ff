import { strFromU8 } from "fflate";

import { InputError } from "@/bytes/errors";
import { type ByteSource, viewOf } from "@/bytes/source";
import {
  type BaseTile,
  decodeTile,
  HEADER_BYTES,
  type Level,
  SIGNATURE,
  slotOf,
  TILE_COUNT,
} from "@/charts/base/format";
import { awaited, type Job } from "@/jobs/job";

export type OpenSource = () => Promise<ByteSource>;

/** Reads tiles of the base chart by range. It opens the file at the first read. */
export class BaseChartFile {
  private opened?: { source: ByteSource; offsets: DataView };

  constructor(private readonly openSource: OpenSource) {}

  *read(level: Level, x: number, y: number): Job<BaseTile> {
    const { source, offsets } = (this.opened ??= yield* awaited(this.open()));
    const at = 4 * slotOf(level, x, y);
    const start = offsets.getUint32(at, true);
    const length = offsets.getUint32(at + 4, true) - start;
    return decodeTile(length ? yield* awaited(source.read(start, length)) : new Uint8Array());
  }

  private async open() {
    const source = await this.openSource();
    const header = await source.read(0, HEADER_BYTES);
    const offsets = viewOf(header.subarray(SIGNATURE.length));
    // A short file would otherwise read as open sea, and routes would cross land.
    const whole =
      header.length === HEADER_BYTES &&
      strFromU8(header.subarray(0, SIGNATURE.length)) === SIGNATURE &&
      offsets.getUint32(4 * TILE_COUNT, true) === source.size;
    if (!whole) throw new InputError("The base chart is damaged. Install Fairlead again.");
    return { source, offsets };
  }
}
