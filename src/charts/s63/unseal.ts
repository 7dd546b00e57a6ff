import { InputError } from "@/bytes/errors";
import type { OpenFile } from "@/charts/chart";
import { bytesOf, type CellPart, partOf } from "@/charts/s57/parts";
import { matchesCrc } from "@/charts/s57/read/exchangeCatalog";
import type { Keyring } from "@/charts/s63/keyring";
import type { Holding, SealedFile } from "@/charts/s63/protection";
import { decryptCell } from "@/charts/s63/scheme/decrypt";
import type { CellPermit } from "@/charts/s63/scheme/permits";
import { verifySignature } from "@/charts/s63/scheme/signature";
import { SseError } from "@/charts/s63/scheme/sse";
import { adminKey, hasExpired, isoDate } from "@/charts/s63/store";
import type { Job } from "@/jobs/job";

/** A file that has passed every check, with its content in memory. */
export interface Unsealed extends CellPart {
  sealed: SealedFile;
  plain: Uint8Array;
  permit: CellPermit;
  /** The permits whose keys were tried. */
  tried: string[];
}

/** Permit, signature, decryption, CRC and date of issue. Throws at the first that fails. */
export function* unseal(
  cell: string,
  sealed: SealedFile,
  held: Holding | undefined,
  keyring: Keyring,
  openFile: OpenFile,
): Job<Unsealed> {
  const { file, signature } = sealed;
  const permit = keyring.permitFor(cell, sealed.supplier);
  if (permit instanceof SseError) throw permit;
  const tried = [...new Set([permit.text, ...(held?.openedBy ?? [])])].filter((text) =>
    keyring.mayFit({ text }),
  );
  const keys = tried.flatMap((text) => keyring.keysOf({ text }));
  const checkIssued = (date: string) => {
    if (date > isoDate(permit.expiry)) throw new SseError(15, file.name);
  };
  // Before decrypting too, since a later edition may have keys that this permit lacks.
  checkIssued(sealed.issued);

  const bytes = yield* bytesOf(file, openFile);
  let { verifiedBy } = sealed;
  if (!verifiedBy) {
    const { key, isIho } = adminKey;
    if (!signature) throw new SseError(24, file.name);
    if (hasExpired(key, keyring.nowMs)) throw new SseError(22);
    yield* verifySignature(bytes, yield* bytesOf(signature, openFile), key, file.name);
    verifiedBy = isIho ? "iho" : "other";
  }
  const plain = yield* decryptCell(bytes, keys, file.name);
  if (!matchesCrc(sealed, plain)) throw new SseError(16, file.name);
  const part = partOf(file, plain);
  if (part.cell !== cell) throw new InputError(`${file.name} holds another cell, ${part.cell}.`);
  checkIssued(part.date);
  return { ...part, sealed: { ...sealed, verifiedBy }, plain, permit, tried };
}
