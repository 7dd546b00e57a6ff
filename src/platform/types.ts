import type { ByteSource } from "@/bytes/source";

/** Small texts that outlive a restart, such as settings. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47, such as "en-GB". */
  languageTag: string;
  regionCode: string | null;
  measurementSystem: "metric" | "us" | "uk" | null;
  temperatureUnit: "celsius" | "fahrenheit" | null;
  uses24hourClock: boolean | null;
  timeZone: string | null;
}

/** Paths are relative to the app's storage, with "/", because iOS moves the container. */
export interface FileStore {
  /** Holds no handle, so there is nothing to close. */
  open(path: string): Promise<ByteSource>;
  /** Makes the folders on the way, and replaces a file of that name. */
  create(path: string): Promise<FileWriter>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. One that is not there is no fault. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none if it is not there. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
}

interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * A file not yet in the app's storage: its bytes, or the system's own way to put it at a path.
 * One from a folder is named from that folder down, with "/", and can be read before it is copied.
 */
export type OutsideFile =
  | { name: string; source: ByteSource }
  | { name: string; size: number; source?: ByteSource; placeAt(path: string): Promise<void> };

/** SHA-256 in hexadecimal. It may put a copy at `scratchPath` meanwhile. Throws `JobCancelled`. */
export type ChecksumOf = (
  source: ByteSource,
  scratchPath: string,
  signal: AbortSignal,
) => Promise<string>;

/** Gives no files when the user backs out. */
export type PickFiles = () => Promise<OutsideFile[]>;

export interface IncomingFiles {
  /** Hears of files from other apps or dropped on the window. Returns a way to stop. */
  listen(listener: (files: OutsideFile[]) => void): () => void;
  /** Takes a link that the system opened the app with. False if it is not a file's. */
  offerLink(url: string): boolean;
}

/** Hands a stored file to the share sheet, or saves it as a download. */
export type ShareFile = (path: string, name: string, mimeType: string) => Promise<void>;

export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs any number of statements, without parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement and gives its rows, if any. */
  query<Row>(statement: string, values?: readonly SqlValue[]): Promise<Row[]>;
}
