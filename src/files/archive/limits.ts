import { InputError } from "@/bytes/errors";

/** Refuses a whole archive, where other faults spoil only the entry that has them. */
export class OverLimit extends InputError {}

export function checkUnpackedBytes(bytes: number): void {
  if (bytes > 8 * 1024 ** 3)
    throw new OverLimit("The archive unpacks to more than the limit of 8 GB.");
}

export function checkEntryCount(count: number): void {
  if (count > 100_000)
    throw new OverLimit("The archive has more than the limit of 100,000 entries.");
}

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
