import { InputError, messageOf } from "@/bytes/errors";
import { Refusal } from "@/server/core/refusal";

/** The source answered, and what it sent is no use. */
export class BadDelivery extends InputError {}

export const LATE = Symbol("late");

/** The work's result, or `LATE`. The work carries on either way. */
export async function within<T>(ms: number, work: Promise<T>): Promise<T | typeof LATE> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const late = new Promise<typeof LATE>((resolve) => (timer = setTimeout(resolve, ms, LATE)));
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}

export const tooSlow = () =>
  new Refusal(504, "The chart source took too long to answer. Try again later.");

/** What to tell the sailor. Only an `InputError`'s words are known to hold no address or key. */
export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof InputError) return new Refusal(502, error.message);
  if (/ENOSPC|EDQUOT|disk is full/.test(messageOf(error))) {
    return new Refusal(507, "The server's disk is full, so it cannot fetch this chart now.");
  }
  return new Refusal(502, "The chart source failed. Try again later.");
}
