import { getSystemErrorMap } from "node:util";
import { InputError, messageOf } from "@/bytes/errors";
import type { Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";

const PROGRESS_EVERY_MS = 100;
const CLEAR_LINE = "\r\x1b[K";

// A reader such as `head` may close the pipe early, which is no fault.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code === "EPIPE") process.exit(0);
  failWith(error);
});

/** Prints the result as one JSON object with `--json`, and otherwise as lines for people. */
export function printResult<T extends object>(
  options: { json?: boolean },
  result: T,
  forPeople: (result: T) => string | string[],
): void {
  const lines = options.json ? [JSON.stringify(result)] : [forPeople(result)].flat();
  process.stdout.write(`${lines.join("\n")}\n`);
}

/** Lines up rows of cells in columns. */
export function columns(rows: readonly (readonly string[])[]): string[] {
  const widths: number[] = [];
  for (const row of rows)
    row.forEach((cell, i) => (widths[i] = Math.max(widths[i] ?? 0, cell.length)));
  return rows.map((row) =>
    row
      .map((cell, i) => cell.padEnd(widths[i]))
      .join("  ")
      .trimEnd(),
  );
}

/** Runs a job, and shows how far it is when standard error is a terminal. */
export async function runWithProgress<T>(label: string, job: Job<T>): Promise<T> {
  if (!process.stderr.isTTY) return runJob(job);
  let shownAt = performance.now();
  const onProgress = (fraction: number) => {
    if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = performance.now();
    process.stderr.write(`${CLEAR_LINE}${label} ${Math.round(fraction * 100)}%`);
  };
  try {
    return await runJob(job, { onProgress });
  } finally {
    process.stderr.write(CLEAR_LINE);
  }
}

/** Does some work on a file, and puts the file's name in front of whatever goes wrong. */
export async function aboutFile<T>(file: string, work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    throw new InputError(`${file}: ${systemCause(error) ?? messageOf(error)}`, { cause: error });
  }
}

/** Ends the program with one line on standard error. FAIRLEAD_DEBUG=1 adds the stack. */
export function failWith(error: unknown): void {
  const path = (error as NodeJS.ErrnoException | undefined)?.path;
  const cause = systemCause(error);
  const message = path && cause ? `${path}: ${cause}` : messageOf(error);
  // Control characters from a file's name or content must not reach the terminal.
  const line = message.replace(/\s*\p{Cc}[\s\p{Cc}]*/gu, " ").trim();
  process.stderr.write(`fairlead: ${line}\n`);
  if (process.env.FAIRLEAD_DEBUG) console.error(error);
  process.exitCode = 1;
}

/** "no such file or directory", without the code and call that Node wraps round it. */
function systemCause(error: unknown): string | undefined {
  const errno = (error as NodeJS.ErrnoException | undefined)?.errno;
  return errno === undefined ? undefined : getSystemErrorMap().get(errno)?.[1];
}
