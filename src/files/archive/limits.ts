import { InputError } from "@/bytes/errors";

/** Refuses a whole archive, where other faults spoil only the entry that has them. */
export class OverLimit extends InputError {}

export function checkUnpackedBytes(bytes: number): void {
  if (bytes > 8 * 1024 ** 3)
    throw new OverLimit("The archive unpacks to more than the limit of 8 GB.");
}

export const MOST_ENTRIES = 100_000;

/** For the files that are extracted, which in a plain archive may be all. */
export function checkEntryCount(count: number): void {
  if (count > MOST_ENTRIES)
    throw new OverLimit("The archive has more than the limit of 100,000 entries.");
}

/** For the files that are only listed, since each still takes memory. */
export function checkListedCount(count: number): void {
  if (count > 500_000) {
    throw new OverLimit(
      "The archive has more than the limit of 100,000 entries, or 500,000 for S-63 charts.",
    );
  }
}

/** A SERIAL.ENC or a cell's signature: what holds one is an S-63 set, of which little is wanted. */
export const marksProtectedSet = ({ name }: { name: string }) =>
  /(^|\/)(serial\.enc|\w\w[i-n]\w{5}\.000)$/i.test(name);

export function checkDepth(levels: number): void {
  if (levels > 3) throw new OverLimit("Archives are nested deeper than the limit of 3 levels.");
}

export function checkEntryName(name: string): void {
  if (/^(\/|[a-z]:)|(^|\/)\.\.(\/|$)/i.test(name)) {
    throw new OverLimit(`The archive has an entry that leaves its folder: ${name}`);
  }
}

export function checkMailBytes(bytes: number): void {
  if (bytes > 64 * 1024 ** 2)
    throw new OverLimit("The e-mail or base64 text is over the limit of 64 MB.");
}
