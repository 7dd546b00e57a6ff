import type { ChartFile } from "@/charts/chart";

/** A base or update file as it was delivered, with what its exchange set said of it. */
export interface SealedFile {
  file: ChartFile;
  signature: ChartFile | null;
  /** Of the encrypted bytes, to know the same file when it comes again. */
  fingerprint: number;
  /** The catalogue's, of the plain file; or empty. */
  crc: string;
  /** The catalogue's ISO date of issue; or empty. */
  issued: string;
  version: { edition: number; updateNumber: number } | null;
  supplier: string | null;
  /** Whose key vouched for it. It holds even if another key is loaded later. */
  verifiedBy: "iho" | "other" | null;
}

/** The newest that a supplier's PRODUCTS.TXT lists. Edition 0 is a cancelled cell. */
export interface Latest {
  edition: number;
  update: number;
  date: string;
}

/** What the library holds for a protected cell. It has no key and nothing decrypted. */
export interface Holding {
  /** Those in use, and those that wait for a permit, a key or an earlier update. */
  sealed: SealedFile[];
  /** The base comes first. */
  inUse: ChartFile[];
  /** The cell permits that open them, as delivered. A renewal may carry other keys. */
  openedBy: string[];
  latest: Latest | null;
}

export interface Protection extends Holding {
  /** The permit that it was last judged by, to tell when another has come. */
  judgedBy: string | null;
  permitValid: boolean;
  needsIdentity: boolean;
  /** ISO date of the permit's last day. */
  expiry: string | null;
  isSubscription: boolean;
}
