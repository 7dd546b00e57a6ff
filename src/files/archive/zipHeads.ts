import { type ByteSource, viewOf } from "@/bytes/source";
import { inflateSmall, inflateStart, SMALL_BYTES } from "@/files/archive/deflate";
import { LOCAL_HEADER, type ZipEntry } from "@/files/archive/zipDirectory";
import { awaited, type Job } from "@/jobs/job";

const BLOCK_BYTES = 32 * 1024;
/** Room for a usual local header, and for the code tables that deflate starts with. */
const [HEADER_BYTES, TABLE_BYTES] = [512, 192];

/** The first bytes of a zip's entries, with one read for many and no stream for each. */
export class ZipHeads {
  private block: Uint8Array = new Uint8Array(0);
  private view = viewOf(this.block);
  private blockAt = 0;

  constructor(
    private readonly source: ByteSource,
    private readonly length: number,
  ) {}

  holds({ headerAt }: ZipEntry): boolean {
    const end = Math.min(this.source.size, headerAt + HEADER_BYTES + SMALL_BYTES);
    return headerAt >= this.blockAt && end <= this.blockAt + this.block.length;
  }

  *moveTo({ headerAt }: ZipEntry): Job<void> {
    this.block = yield* awaited(this.source.read(headerAt, BLOCK_BYTES));
    this.view = viewOf(this.block);
    this.blockAt = headerAt;
  }

  /** Nothing for an entry that is unusual or damaged, which is left to its stream. */
  headOf({ headerAt, flags, method, packedBytes, size }: ZipEntry): Uint8Array | undefined {
    const { block, view } = this;
    const at = headerAt - this.blockAt;
    if (!size || flags & 1 || at + 30 > block.length) return undefined;
    if (view.getUint32(at, true) !== LOCAL_HEADER) return undefined;
    const start = at + 30 + view.getUint16(at + 26, true) + view.getUint16(at + 28, true);
    const wanted = Math.min(size, this.length);
    const end = (count: number) => start + Math.min(packedBytes, count);
    let head: Uint8Array | undefined;
    if (method === 0) head = block.slice(start, end(wanted));
    else if (method !== 8) return undefined;
    else if (Math.max(size, packedBytes) <= SMALL_BYTES)
      head = inflateSmall(block.subarray(start, end(SMALL_BYTES)), wanted);
    else head = inflateStart(block.subarray(start, end(TABLE_BYTES + wanted)), wanted);
    return head?.length === wanted ? head : undefined;
  }
}
