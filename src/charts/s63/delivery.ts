import { buf as crc32 } from "crc-32";

import { baseName, folderOf } from "@/bytes/names";
import type { ChartFile } from "@/charts/chart";
import { type Shelf } from "@/charts/library/importer";
import { ExchangeSet, isSideFile } from "@/charts/s57/exchangeSet";
import { bytesOf } from "@/charts/s57/parts";
import {
  cellNameOf,
  foldersOf,
  isPermitFile,
  isProducts,
  isSerial,
  sortFiles,
} from "@/charts/s63/claim";
import { contentOf } from "@/charts/s63/permitFiles";
import type { Latest, SealedFile } from "@/charts/s63/protection";
import { readProducts, readSerial } from "@/charts/s63/scheme/setFiles";
import { isoDate } from "@/charts/s63/store";
import { causeOf } from "@/files/dispatch";
import type { FoundFile } from "@/files/unwrap";
import type { Job } from "@/jobs/job";
import { filtered, grouped, visitAll } from "@/jobs/lists";

/** By date first, since a cancellation has no edition to compare. Within a day it comes last. */
export function laterOf(old: Latest | null | undefined, offered: Latest | undefined) {
  if (!old || !offered) return offered ?? old ?? null;
  if (offered.date !== old.date) return offered.date > old.date ? offered : old;
  const [was, is] = [old, offered].map(({ edition }) => edition || Number.MAX_SAFE_INTEGER);
  return (is - was || offered.update - old.update) >= 0 ? offered : old;
}

/** The protected exchange sets of one import: one set, media of several, or loose files. */
export class ProtectedSets {
  /** Encrypted base and update files, by cell. */
  cells = new Map<string, FoundFile[]>();
  readonly latest = new Map<string, Latest>();
  private readonly exchange: ExchangeSet;
  private signatures = new Map<FoundFile, FoundFile>();
  private notesByFolder = new Map<string, FoundFile[]>();
  /** By the folder of their SERIAL.ENC. */
  private readonly suppliers = new Map<string, string>();

  constructor(
    private readonly files: readonly FoundFile[],
    private readonly shelf: Shelf,
  ) {
    this.exchange = new ExchangeSet(files, shelf);
  }

  /** Finds the cells and their notes, and reads the lists. It comes before all else. */
  *survey(): Job<void> {
    const { files } = this;
    const { encrypted, signatures } = yield* sortFiles(files);
    this.signatures = signatures;
    this.cells = yield* grouped(encrypted, cellNameOf);
    const notes = yield* filtered(
      files,
      (f) => isSideFile(f) && !isPermitFile(f) && !isProducts(f),
    );
    this.notesByFolder = yield* grouped(notes, ({ name }) => folderOf(name));
    yield* this.exchange.survey();
    for (const found of yield* filtered(files, (file) => isSerial(file) || isProducts(file))) {
      try {
        const bytes = yield* contentOf(found);
        if (isSerial(found))
          this.suppliers.set(foldersOf(found.name)[0], readSerial(bytes).supplier);
        else yield* this.noteProducts(bytes);
      } catch (error) {
        this.shelf.tell(found.name, causeOf(error));
      }
    }
  }

  private *noteProducts(bytes: Uint8Array): Job<void> {
    yield* visitAll(yield* readProducts(bytes), ({ cell, edition, update, issued, updated }) => {
      const listed = { edition, update, date: updated && updated > issued ? updated : issued };
      this.latest.set(cell, laterOf(this.latest.get(cell), listed) ?? listed);
    });
  }

  supplierOf({ name }: FoundFile): string | null {
    return foldersOf(name).flatMap((folder) => this.suppliers.get(folder) ?? [])[0] ?? null;
  }

  titleOf = (found: FoundFile) => this.exchange.titleOf(found);

  private stated(found: FoundFile, tag: string): string {
    return new RegExp(`${tag}=(\\d+)`).exec(this.exchange.entryOf(found)?.comment ?? "")?.[1] ?? "";
  }

  /** How many files these cells come to, with their signatures and the notes beside them. */
  *fileCount(cells: readonly string[]): Job<number> {
    const folders = new Set<string>();
    let count = 0;
    yield* visitAll(cells, (cell) => {
      for (const { name } of this.cells.get(cell) ?? []) {
        const folder = folderOf(name);
        count += 2 + (folders.has(folder) ? 0 : (this.notesByFolder.get(folder)?.length ?? 0));
        folders.add(folder);
      }
    });
    return count;
  }

  *take(found: FoundFile): Job<SealedFile> {
    const file = yield* this.shelf.take(found);
    const signedBy = this.signatures.get(found);
    const [edition, update, issued] = ["EDTN", "UPDN", "ISDT"].map((tag) =>
      this.stated(found, tag),
    );
    return {
      file,
      signature: signedBy ? yield* this.shelf.take(signedBy) : null,
      fingerprint: crc32(yield* bytesOf(file, this.shelf.openFile)),
      crc: this.exchange.entryOf(found)?.crc ?? "",
      issued: isoDate(issued),
      version: edition ? { edition: Number(edition), updateNumber: Number(update) } : null,
      supplier: this.supplierOf(found),
      verifiedBy: null,
    };
  }

  /** Until a cell can be read and name its notes, all that lie beside it are kept. */
  takeNotes(files: FoundFile[], wanted: Set<string> | null, held: ChartFile[]): Job<ChartFile[]> {
    const beside = files.flatMap(({ name }) => this.notesByFolder.get(folderOf(name)) ?? []);
    const all = [...beside, ...held].map(({ name }) => baseName(name).toUpperCase());
    // A later set of the same media may bring a note anew, under its old name.
    const newest = files.reduce((a, b) =>
      this.stated(b, "ISDT") > this.stated(a, "ISDT") ? b : a,
    );
    return this.exchange.takeNotes(wanted ?? new Set(all), newest, held);
  }
}
