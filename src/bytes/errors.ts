/** A fault in what the user gave us. Its message is written for them and names the cause. */
export class InputError extends Error {
  override name = "InputError";
}

/** How Node, Android, iOS, SQLite and browsers each say it. */
const NO_ROOM = /ENOSPC|No space left|isn.t enough space|or disk is full|QuotaExceededError/;

export function messageOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof InputError || !NO_ROOM.test(`${error.name} ${error.message}`))
    return error.message;
  return "The disk is full. Free some storage, then try again.";
}
