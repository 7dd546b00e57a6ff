import { InputError } from "@/bytes/errors";
import type { Shelf } from "@/charts/library/importer";
import { daysLeft, WARNING_DAYS } from "@/charts/s63/expiry";
import type { Keyring } from "@/charts/s63/keyring";
import { readPermitFile } from "@/charts/s63/scheme/permits";
import { type SseCode, sseMessage } from "@/charts/s63/scheme/sse";
import { linesOf } from "@/charts/s63/scheme/text";
import { isoDate } from "@/charts/s63/store";
import { causeOf } from "@/files/dispatch";
import type { FoundFile } from "@/files/unwrap";
import { awaited, type Job } from "@/jobs/job";
import { countOf } from "@/units/count";

const MAX_BYTES = 64 * 1024 * 1024;
const MOST_NAMED = 3;

export function fewOf(names: readonly string[], most = MOST_NAMED): string {
  const more = names.length - most;
  return names.slice(0, most).join(", ") + (more > 0 ? ` and ${more} more` : "");
}

export function* contentOf(found: FoundFile): Job<Uint8Array> {
  if ((found.size ?? 0) > MAX_BYTES) throw new InputError("The file is larger than 64 MB.");
  return yield* awaited((yield* found.extract()).source.read(0, MAX_BYTES));
}

/** Merges one PERMIT.TXT into the keyring, with one message for each kind of trouble. */
export function* mergePermitFile(found: FoundFile, keyring: Keyring, shelf: Shelf): Job<void> {
  let bytes: Uint8Array;
  try {
    bytes = yield* contentOf(found);
  } catch (error) {
    return shelf.tell(found.name, causeOf(error));
  }
  const { permits, errors } = readPermitFile(bytes);
  const heading = linesOf(found.head).find((line) => line.includes(":DATE")) ?? "";
  const issued = heading.replace(/\D/g, "");
  const troubles = new Map<SseCode, string[]>();
  const add = (code: SseCode, subject: string) => {
    if (!troubles.has(code)) troubles.set(code, []);
    troubles.get(code)?.push(subject);
  };

  for (const { code, subject = "" } of errors) {
    add(code, subject);
    const cell = /^(\w{8}), /.exec(subject)?.[1];
    if (cell) keyring.note(cell, { isMalformed: true });
  }
  let older = 0;
  for (const permit of permits) {
    const isTaken = keyring.merge({ ...permit, issued });
    const days = daysLeft(isoDate(permit.expiry), keyring.nowMs);
    if (!keyring.mayFit(permit)) add(13, permit.cell);
    else if (!isTaken) older++;
    else if (permit.isSubscription && days <= WARNING_DAYS) add(days < 0 ? 15 : 20, permit.cell);
    yield;
  }
  for (const [code, subjects] of troubles)
    shelf.tell(found.name, sseMessage(code, fewOf(subjects)));
  if (older > 0) {
    shelf.tell(found.name, `${countOf(older, "permit")} left out, since a newer one is installed.`);
  }
}
