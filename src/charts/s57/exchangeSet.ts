import { strToU8 } from "fflate";

import { InputError } from "@/bytes/errors";
import { baseName, folderOf } from "@/bytes/names";
import type { ChartFile } from "@/charts/chart";
import { type Shelf } from "@/charts/library/importer";
import { isIso8211 } from "@/charts/s57/iso8211/records";
import { bytesOf, type CellPart, partOf } from "@/charts/s57/parts";
import { type ExchangeEntry, exchangeEntries, matchesCrc } from "@/charts/s57/read/exchangeCatalog";
import { findBytes } from "@/files/archive/stream";
import { causeOf } from "@/files/dispatch";
import type { FoundFile } from "@/files/unwrap";
import type { Job } from "@/jobs/job";
import { filtered, grouped, visitAll } from "@/jobs/lists";

const BAD_CRC = "It does not match the CRC in CATALOG.031, so it is damaged. Download it again.";

const [CATD, DSID, SIGNATURE] = ["CATD", "DSID", "// Signature part"].map((text) => strToU8(text));

const hasField = ({ head }: FoundFile, tag: Uint8Array) =>
  isIso8211(head) && findBytes(head, tag) >= 0;
export const isSignature = ({ head }: FoundFile) =>
  head[0] === SIGNATURE[0] && findBytes(head, SIGNATURE) === 0;

export const isCatalogue = (file: FoundFile) =>
  /(^|\/)catalog\.031$/i.test(file.name) || hasField(file, CATD);

export const isNamedLikeCell = (name: string) => /(\.000|(^|\/)\w{8}\.\d{3})$/.test(name);

export const isCellFile = (file: FoundFile) =>
  !isSignature(file) && !isCatalogue(file) && (isNamedLikeCell(file.name) || hasField(file, DSID));

/** Loose, only an exchange set's own kind of name counts, or a polar beside it would be swallowed. */
export const isSideFile = ({ name }: FoundFile) =>
  name.includes("/")
    ? /\.(txt|tiff?|jpe?g|png|xml)$/i.test(name)
    : /^([a-z0-9]{2}\w{6}|readme|useragreement)\.(txt|tif|jpg)$/i.test(name);

export function* claimCellFiles(files: readonly FoundFile[]): Job<FoundFile[]> {
  if ((yield* filtered(files, isCellFile)).length === 0) return [];
  return yield* filtered(
    files,
    (file) => isCellFile(file) || isCatalogue(file) || isSignature(file) || isSideFile(file),
  );
}

/** The cells, updates and notes of one import, with any catalogues that vouch for them. */
export class ExchangeSet {
  private sideFiles = new Map<string, FoundFile[]>();
  /** By path in capitals. */
  private readonly listed = new Map<string, ExchangeEntry>();

  constructor(
    private readonly files: readonly FoundFile[],
    private readonly shelf: Shelf,
  ) {}

  /** Reads the catalogues and finds the notes. It comes before all else. */
  *survey(): Job<void> {
    const sideFiles = yield* filtered(this.files, isSideFile);
    this.sideFiles = yield* grouped(sideFiles, ({ name }) => baseName(name).toUpperCase());
    for (const found of yield* filtered(this.files, isCatalogue)) {
      try {
        const bytes = yield* bytesOf(yield* this.shelf.take(found), this.shelf.openFile);
        const entries: ExchangeEntry[] = [];
        for (const entry of exchangeEntries(bytes)) if (entries.push(entry) % 128 === 0) yield;
        const folder = folderOf(found.name);
        yield* visitAll(entries, (entry) =>
          this.listed.set((folder + entry.path).toUpperCase(), entry),
        );
      } catch (error) {
        this.shelf.tell(found.name, `${causeOf(error)} The cells were read without its CRCs.`);
      }
    }
  }

  *takeCellFile(found: FoundFile): Job<CellPart> {
    const file = yield* this.shelf.take(found);
    if (file.sizeBytes === 0) throw new InputError("The file is empty.");
    const bytes = yield* bytesOf(file, this.shelf.openFile);
    // Before the CRC, which an encrypted set states for the plain cell.
    const part = partOf(file, bytes);
    const entry = this.entryOf(found);
    if (entry && !matchesCrc(entry, bytes)) throw new InputError(BAD_CRC);
    return part;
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

  entryOf(found: FoundFile): ExchangeEntry | undefined {
    return this.listed.get(found.name.toUpperCase());
  }

  /** Some offices give a cell's title where the standard asks for a long file name. */
  titleOf(found: FoundFile): string | null {
    const title = this.entryOf(found)?.title.trim();
    return title && !/\.\d{3}$/.test(title) ? title : null;
  }
}

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}
