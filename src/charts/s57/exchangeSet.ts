import CRC32 from "crc-32";

import { InputError } from "@/bytes/errors";
import type { ChartFile } from "@/charts/chart";
import { baseName, type Shelf } from "@/charts/library/importer";
import { bytesOf, type CellPart, partOf } from "@/charts/s57/parts";
import { readExchangeCatalog } from "@/charts/s57/read/exchangeCatalog";
import { causeOf } from "@/files/dispatch";
import type { FoundFile } from "@/files/unwrap";
import type { Job } from "@/jobs/job";

const ENCRYPTED = "It is encrypted (S-63). Permit required.";
const BAD_CRC = "It does not match the CRC in CATALOG.031, so it is damaged. Download it again.";
const CIPHER_BLOCK_BYTES = 8;

const startOf = ({ head }: FoundFile) => String.fromCharCode(...head);
const folderOf = (name: string) => name.slice(0, name.lastIndexOf("/") + 1);
const isIso8211 = (file: FoundFile) => /^\d{5}[123]L/.test(startOf(file));
const isSignature = (file: FoundFile) => startOf(file).startsWith("// Signature part");

const isCatalogue = (file: FoundFile) =>
  /(^|\/)catalog\.031$/i.test(file.name) || (isIso8211(file) && startOf(file).includes("CATD"));

export const isNamedLikeCell = (name: string) => /(\.000|(^|\/)\w{8}\.\d{3})$/.test(name);

const isCellFile = (file: FoundFile) =>
  !isCatalogue(file) &&
  !isSignature(file) &&
  (isNamedLikeCell(file.name) || (isIso8211(file) && startOf(file).includes("DSID")));

/** Loose, only an exchange set's own kind of name counts, or a polar beside it would be swallowed. */
const isSideFile = ({ name }: FoundFile) =>
  name.includes("/")
    ? /\.(txt|tiff?|jpe?g|png|xml)$/i.test(name)
    : /^([a-z0-9]{2}\w{6}|readme|useragreement)\.(txt|tif|jpg)$/i.test(name);

export function claimCellFiles(files: readonly FoundFile[]): FoundFile[] {
  if (!files.some(isCellFile)) return [];
  return files.filter(
    (file) => isCellFile(file) || isCatalogue(file) || isSignature(file) || isSideFile(file),
  );
}

/** Cipher text comes in whole blocks and uses nearly every byte value, as no cell's header does. */
function looksEncrypted(file: FoundFile, size: number): boolean {
  const isScrambled = new Set(file.head).size > Math.min(200, file.head.length / 2);
  return !isIso8211(file) && size % CIPHER_BLOCK_BYTES === 0 && isScrambled;
}

/** The cells, updates and notes of one import, with any catalogues that vouch for them. */
export class ExchangeSet {
  readonly cellFiles: FoundFile[];
  private readonly sideFiles = new Map<string, FoundFile[]>();
  /** By path in capitals. */
  private readonly crcs = new Map<string, string>();

  constructor(
    private readonly files: readonly FoundFile[],
    private readonly shelf: Shelf,
  ) {
    this.cellFiles = files.filter(isCellFile);
    for (const file of files.filter(isSideFile)) {
      const name = baseName(file.name).toUpperCase();
      this.sideFiles.set(name, [...(this.sideFiles.get(name) ?? []), file]);
    }
  }

  *readCatalogues(): Job<void> {
    for (const found of this.files.filter(isCatalogue)) {
      try {
        const bytes = yield* bytesOf(yield* this.shelf.take(found), this.shelf.openFile);
        for (const { file, crc } of readExchangeCatalog(bytes)) {
          const path = folderOf(found.name) + file.replaceAll("\\", "/");
          if (crc) this.crcs.set(path.toUpperCase(), crc);
        }
      } catch (error) {
        this.shelf.tell(found.name, `${causeOf(error)} The cells were read without its CRCs.`);
      }
    }
  }

  *takeCellFile(found: FoundFile): Job<CellPart> {
    const file = yield* this.shelf.take(found);
    if (file.sizeBytes === 0) throw new InputError("The file is empty.");
    // Before the CRC, which an encrypted set states for the plain cell.
    if (looksEncrypted(found, file.sizeBytes)) throw new InputError(ENCRYPTED);
    const bytes = yield* bytesOf(file, this.shelf.openFile);
    if (!this.matchesCrc(found, bytes)) throw new InputError(BAD_CRC);
    return partOf(file, bytes);
  }

  /** The named notes and pictures: from this import, nearest the cell first, or as installed. */
  *takeNotes(names: Set<string>, near: FoundFile, installed: ChartFile[]): Job<ChartFile[]> {
    const notes: ChartFile[] = [];
    for (const name of names) {
      const [found] = [...(this.sideFiles.get(name) ?? [])].sort(
        (a, b) => sharedLength(b.name, near.name) - sharedLength(a.name, near.name),
      );
      let note = installed.find((file) => file.name.toUpperCase() === name);
      try {
        if (found) note = yield* this.shelf.take(found);
      } catch (error) {
        this.shelf.tell(name, causeOf(error));
      }
      if (note) notes.push(note);
    }
    return notes;
  }

  /** The standard puts the low byte first, but most producers write an ordinary number. */
  private matchesCrc({ name }: FoundFile, bytes: Uint8Array): boolean {
    const stated = this.crcs.get(name.toUpperCase());
    if (!stated) return true;
    const crc = new DataView(new ArrayBuffer(4));
    crc.setInt32(0, CRC32.buf(bytes));
    return [crc.getUint32(0), crc.getUint32(0, true)].includes(parseInt(stated, 16));
  }
}

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}
