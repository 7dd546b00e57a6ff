import { baseName } from "@/charts/library/importer";
import {
  folderOf,
  isCatalogue,
  isCellFile,
  isSideFile,
  isSignature,
} from "@/charts/s57/exchangeSet";
import { isIso8211 } from "@/charts/s57/iso8211/records";
import { looksEncrypted } from "@/charts/s57/read/foreign";
import { signatureName } from "@/charts/s63/scheme/signature";
import type { FoundFile } from "@/files/unwrap";

const named = (pattern: RegExp) => (file: FoundFile) => pattern.test(baseName(file.name));
export const isSerial = named(/^serial\.enc$/i);
export const isProducts = named(/^products\.txt$/i);
const isMedia = named(/^media\.txt$/i);

export const isNamedLikePermits = (name: string) => /(^|\/)permit[^/]*\.txt$/i.test(name);

export function isPermitFile({ name, head }: FoundFile): boolean {
  if (isNamedLikePermits(name)) return true;
  return /:ENC\s+\w{8}\d{8}[0-9A-F]{48},/i.test(String.fromCharCode(...head));
}

/** A download may have added to the name, as in "US5BOSCD (1).000". */
export const cellNameOf = ({ name }: FoundFile) => baseName(name).split(/\W/)[0].toUpperCase();

export function signatureNameOf({ name }: FoundFile): string {
  return (folderOf(name) + signatureName(baseName(name))).toUpperCase();
}

export function encryptedAmong(files: readonly FoundFile[]): FoundFile[] {
  const names = new Set(files.map(({ name }) => name.toUpperCase()));
  return files.filter((file) => {
    if (!isCellFile(file) || isIso8211(file.head)) return false;
    const signature = signatureNameOf(file);
    if (signature !== file.name.toUpperCase() && names.has(signature)) return true;
    return (file.size ?? 0) % 8 === 0 && looksEncrypted(file.head);
  });
}

/** The folders that hold a file, the nearest first, down to "". */
export function foldersOf(name: string): string[] {
  const parts = name.toUpperCase().split("/");
  return parts.map((_, i) =>
    parts
      .slice(0, parts.length - 1 - i)
      .map((p) => `${p}/`)
      .join(""),
  );
}

export function claimProtectedFiles(files: readonly FoundFile[]): FoundFile[] {
  const encrypted = encryptedAmong(files);
  const own = new Set([...encrypted, ...files.filter(isPermitFile)]);
  // An update set may hold no cell, and still say which are out of date.
  if (encrypted.length === 0 && !files.some(isSerial)) return [...own];

  const signatures = new Set(encrypted.map(signatureNameOf));
  const plain = files.filter((f) => isCellFile(f) && isIso8211(f.head));
  const withPlain = new Set(plain.flatMap(({ name }) => foldersOf(name)));
  const withEncrypted = new Set(encrypted.flatMap(({ name }) => foldersOf(name)));
  // Catalogues and notes go with the kind of cell that lies nearest.
  const isNearEncrypted = ({ name }: FoundFile) =>
    !withPlain.has(foldersOf(name).find((f) => withPlain.has(f) || withEncrypted.has(f)) ?? "");
  return files.filter(
    (file) =>
      own.has(file) ||
      signatures.has(file.name.toUpperCase()) ||
      [isSerial, isProducts, isMedia].some((is) => is(file)) ||
      ([isCatalogue, isSideFile, isSignature].some((is) => is(file)) && isNearEncrypted(file)),
  );
}
