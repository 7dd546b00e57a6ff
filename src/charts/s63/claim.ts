import { baseName, folderOf } from "@/bytes/names";
import { fileText } from "@/bytes/text";
import { isCatalogue, isCellFile, isSideFile, isSignature } from "@/charts/s57/exchangeSet";
import { isIso8211 } from "@/charts/s57/iso8211/records";
import { looksEncrypted } from "@/charts/s57/read/foreign";
import { signatureName } from "@/charts/s63/scheme/signature";
import { findBytes } from "@/files/archive/stream";
import type { FoundFile } from "@/files/unwrap";
import type { Job } from "@/jobs/job";
import { filtered, visitAll } from "@/jobs/lists";

export const isSerial = ({ name }: FoundFile) => /(^|\/)serial\.enc$/i.test(name);
export const isProducts = ({ name }: FoundFile) => /(^|\/)products\.txt$/i.test(name);
const isMedia = ({ name }: FoundFile) => /(^|\/)media\.txt$/i.test(name);
/** ":E" and ":e", which few other files hold. */
const [SECTION, SMALL_SECTION] = [
  [0x3a, 0x45],
  [0x3a, 0x65],
];

export const isNamedLikePermits = (name: string) => /(^|\/)permit[^/]*\.txt$/i.test(name);

export function isPermitFile({ name, head }: FoundFile): boolean {
  if (isNamedLikePermits(name)) return true;
  const isWide = head[0] + head[1] === 0xff + 0xfe;
  if (!isWide && findBytes(head, SECTION) < 0 && findBytes(head, SMALL_SECTION) < 0) return false;
  return /:ENC[\s",;]+\w{8}\d{8}[0-9A-F]{48}\b/i.test(fileText(head));
}

/** A download may have added to the name, as in "US5BOSCD (1).000". */
export const cellNameOf = ({ name }: FoundFile) => baseName(name).split(/\W/, 1)[0].toUpperCase();

function signatureNameOf({ name }: FoundFile): string {
  return (folderOf(name) + signatureName(baseName(name))).toUpperCase();
}

interface SortedFiles {
  encrypted: FoundFile[];
  plain: FoundFile[];
  /** By encrypted file. */
  signatures: Map<FoundFile, FoundFile>;
}

/** By the list that was claimed, so that a large set is sorted only once. */
const sortedOnClaim = new WeakMap<readonly FoundFile[], SortedFiles>();

export function* sortFiles(files: readonly FoundFile[]): Job<SortedFiles> {
  const known = sortedOnClaim.get(files);
  if (known) return known;
  const sorted: SortedFiles = { encrypted: [], plain: [], signatures: new Map() };
  const byPath = new Map<string, FoundFile>();
  const unread: FoundFile[] = [];
  yield* visitAll(files, (file) => {
    byPath.set(file.name.toUpperCase(), file);
    if (isCellFile(file)) (isIso8211(file.head) ? sorted.plain : unread).push(file);
  });
  sorted.encrypted = yield* filtered(unread, (file) => {
    const signature = byPath.get(signatureNameOf(file));
    if (signature && signature !== file) return sorted.signatures.set(file, signature);
    return (file.size ?? 0) % 8 === 0 && looksEncrypted(file.head);
  });
  return sorted;
}

/** The folders that hold a file, in capitals, the nearest first, down to "". */
export function foldersOf(name: string): string[] {
  const folders = [folderOf(name).toUpperCase()];
  for (let folder = folders[0]; folder;) folders.push((folder = folderOf(folder.slice(0, -1))));
  return folders;
}

function* foldersWith(files: readonly FoundFile[]): Job<Set<string>> {
  const folders = new Set<string>();
  yield* visitAll(files, ({ name }) => foldersOf(name).forEach((folder) => folders.add(folder)));
  return folders;
}

export function* claimProtectedFiles(files: readonly FoundFile[]): Job<FoundFile[]> {
  const sorted = yield* sortFiles(files);
  const { encrypted, plain, signatures } = sorted;
  // An update set may hold no cell, and still say which are out of date.
  if (encrypted.length === 0 && (yield* filtered(files, isSerial)).length === 0) {
    return yield* filtered(files, isPermitFile);
  }

  const own = new Set<FoundFile>();
  yield* visitAll(encrypted, (file) => own.add(file).add(signatures.get(file) ?? file));
  const withPlain = yield* foldersWith(plain);
  const withEncrypted = yield* foldersWith(plain.length > 0 ? encrypted : []);
  // Catalogues and notes go with the kind of cell that lies nearest.
  const isNearEncrypted = ({ name }: FoundFile) =>
    !withPlain.has(foldersOf(name).find((f) => withPlain.has(f) || withEncrypted.has(f)) ?? "");
  const claimed = yield* filtered(
    files,
    (file) =>
      own.has(file) ||
      [isPermitFile, isSerial, isProducts, isMedia].some((is) => is(file)) ||
      ([isCatalogue, isSideFile, isSignature].some((is) => is(file)) && isNearEncrypted(file)),
  );
  sortedOnClaim.set(claimed, sorted);
  return claimed;
}
