import type { Feature } from "@/account/tiers";
import type { Tables, Transaction } from "@/files/database";
import type { FoundFile } from "@/files/unwrap";
import type { StoredFile } from "@/files/workspace";
import type { Job } from "@/jobs/job";

/** What a feature hands to the import pipeline to have its files read. */
export interface FileReader {
  /** Names the reader to a screen that imports on its behalf, such as "weather". */
  kind: string;
  /**
   * Needed for files of the full tier. They are imported in any tier, so that none is lost, and the
   * purchase sheet then opens. Whatever shows them asks `isAllowed`.
   */
  feature?: Feature;
  tables: Tables;
  /** Its entries change earlier ones, so each of its imports waits until the last is saved. */
  buildsOnStored?: boolean;
  /** It passes on the notes of a damaged archive itself. For other readers the import does. */
  tellsNotes?: boolean;
  /**
   * Sees every file of an import that no earlier reader took, and returns its own, in sets that
   * each become one entry. Files picked together arrive together, loose or from archives.
   */
  claim(files: readonly FoundFile[]): Job<FoundFile[][]>;
  /** Whether an unclaimed file of this name was meant for this reader, which then has a try. */
  isNamedLike(name: string): boolean;
  /** Throws `InputError` for a file of its kind that is too large, before it is copied. */
  checkSize?(head: Uint8Array, sizeBytes: number): void;
  /** Reads one set, extracting only the files it needs. Throws `InputError` for a bad one. */
  read(set: readonly FoundFile[], entry: NewEntry): Job<Outcome>;
  /** The entry in status error, for a set that could not be read. Without it, only the banner tells. */
  refuse?(refusal: Refusal): Outcome;
}

export interface NewEntry {
  id: string;
  /** Keeps an extracted file until `deleteEntry(id)`, and gives its path. The rest go. */
  keep(file: StoredFile): string;
  /** Stores several files end to end as one. */
  join(files: readonly StoredFile[]): Job<StoredFile>;
}

export interface Refusal {
  id: string;
  name: string;
  sizeBytes: number;
  message: string;
}

export interface Outcome {
  /** Writes the entry, inside the transaction that ends the import. */
  save(tx: Transaction): Promise<unknown>;
  /** Called once that is committed. */
  publish(): void;
  /** The entries that it makes or changes, where that is not just the new one. */
  entryIds?: readonly string[];
  /** Owns the kept files in the new entry's place, where they outlive it or are shared. */
  keeper?: string;
  /** What its entries need of the tier, where that differs from file to file. */
  features?: readonly Feature[];
  /** What the sailor should be told, although the set was read. */
  problems?: readonly (Pick<Refusal, "name" | "message"> & { kind?: string; tone?: "warning" })[];
}
