import { buf as crc32 } from "crc-32";

import type { ChartFile } from "@/charts/chart";
import { baseName, type Shelf } from "@/charts/library/importer";
import { ExchangeSet, folderOf, isSideFile } from "@/charts/s57/exchangeSet";
import { bytesOf } from "@/charts/s57/parts";
import {
  cellNameOf,
  encryptedAmong,
  foldersOf,
  isPermitFile,
  isProducts,
  isSerial,
  signatureNameOf,
} from "@/charts/s63/claim";
import { contentOf } from "@/charts/s63/permitFiles";
import type { Latest, SealedFile } from "@/charts/s63/protection";
import { readProducts, readSerial } from "@/charts/s63/scheme/setFiles";
import { isoDate } from "@/charts/s63/store";
import { causeOf } from "@/files/dispatch";
import type { FoundFile } from "@/files/unwrap";
import type { Job } from "@/jobs/job";

function groupBy(files: readonly FoundFile[], keyOf: (file: FoundFile) => string) {
  const groups = new Map<string, FoundFile[]>();
  for (const file of files) groups.set(keyOf(file), [...(groups.get(keyOf(file)) ?? []), file]);
  return groups;
}

/** By date, since a cancellation has no edition to compare. */
export function laterOf(old: Latest | null | undefined, offered: Latest | undefined) {
  if (!old || !offered) return offered ?? old ?? null;
  return offered.date >= old.date ? offered : old;
}

/** The protected exchange sets of one import: one set, media of several, or loose files. */
export class ProtectedSets {
  /** Encrypted base and update files, by cell. */
  readonly cells: Map<string, FoundFile[]>;
  readonly latest = new Map<string, Latest>();
  private readonly exchange: ExchangeSet;
  private readonly byPath: Map<string, FoundFile>;
  private readonly notesByFolder: Map<string, FoundFile[]>;
  /** By the folder of their SERIAL.ENC. */
  private readonly suppliers = new Map<string, string>();

  constructor(
    private readonly files: readonly FoundFile[],
    private readonly shelf: Shelf,
  ) {
    this.cells = groupBy(encryptedAmong(files), cellNameOf);
    this.exchange = new ExchangeSet(files, shelf);
    this.byPath = new Map(files.map((file) => [file.name.toUpperCase(), file]));
    const notes = files.filter((f) => isSideFile(f) && !isPermitFile(f) && !isProducts(f));
    this.notesByFolder = groupBy(notes, ({ name }) => folderOf(name));
  }

  *readLists(): Job<void> {
    yield* this.exchange.readCatalogues();
    for (const found of this.files.filter((file) => isSerial(file) || isProducts(file))) {
      try {
        const bytes = yield* contentOf(found);
        if (isSerial(found))
          this.suppliers.set(foldersOf(found.name)[0], readSerial(bytes).supplier);
        else this.noteProducts(bytes);
      } catch (error) {
        this.shelf.tell(found.name, causeOf(error));
      }
    }
  }

  private noteProducts(bytes: Uint8Array): void {
    for (const { cell, edition, update, issued, updated } of readProducts(bytes)) {
      const listed = { edition, update, date: updated ?? issued };
      this.latest.set(cell, laterOf(this.latest.get(cell), listed) ?? listed);
    }
  }

  supplierOf({ name }: FoundFile): string | null {
    return foldersOf(name).flatMap((folder) => this.suppliers.get(folder) ?? [])[0] ?? null;
  }

  titleOf = (found: FoundFile) => this.exchange.titleOf(found);

  *take(found: FoundFile): Job<SealedFile> {
    const file = yield* this.shelf.take(found);
    const signedBy = this.byPath.get(signatureNameOf(found));
    const { crc = "", comment = "" } = this.exchange.entryOf(found) ?? {};
    const [edition, update, issued] = ["EDTN", "UPDN", "ISDT"].map(
      (tag) => new RegExp(`${tag}=(\\d+)`).exec(comment)?.[1],
    );
    return {
      file,
      signature: signedBy && signedBy !== found ? yield* this.shelf.take(signedBy) : null,
      fingerprint: crc32(yield* bytesOf(file, this.shelf.openFile)),
      crc,
      issued: isoDate(issued ?? ""),
      version: edition ? { edition: Number(edition), updateNumber: Number(update ?? 0) } : null,
      supplier: this.supplierOf(found),
      verifiedBy: null,
    };
  }

  /** Until a cell can be read and name its notes, all that lie beside it are kept. */
  takeNotes(files: FoundFile[], wanted: Set<string> | null, held: ChartFile[]): Job<ChartFile[]> {
    const beside = files.flatMap(({ name }) => this.notesByFolder.get(folderOf(name)) ?? []);
    const all = [...beside, ...held].map(({ name }) => baseName(name).toUpperCase());
    return this.exchange.takeNotes(wanted ?? new Set(all), files[0], held);
  }
}
