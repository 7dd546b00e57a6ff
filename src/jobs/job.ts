/**
 * Long work, written as a generator so that it shares the thread with the screen and the alarm.
 *
 * - `yield` offers a pause. It is cheap, so do it at least every few milliseconds.
 * - `yield 0.4` does the same and reports progress, from 0 to 1.
 * - `yield* awaited(promise)` waits, and gives the promise's result.
 *
 * Keep hot loops in plain functions: Hermes runs them slower inside a generator.
 */
export type Job<T> = Generator<Promise<unknown> | number | void, T, unknown>;

export function* awaited<T>(promise: Promise<T>): Job<T> {
  return (yield promise) as T;
}

/** Runs a part of a job whose own 0 to 1 is the stretch `from` to `to` of the whole. */
export function* stage<T>(from: number, to: number, part: Job<T>): Job<T> {
  try {
    let step = part.next();
    while (!step.done) {
      const { value } = step;
      let answer: unknown;
      try {
        answer = yield typeof value === "number" ? from + value * (to - from) : value;
      } catch (error) {
        step = part.throw(error);
        continue;
      }
      step = part.next(answer);
    }
    return step.value;
  } finally {
    part.return(undefined as T);
  }
}

/** Thrown inside a cancelled job, so that its `finally` blocks run, and then to its caller. */
export class JobCancelled extends Error {
  override name = "JobCancelled";
  constructor() {
    super("Cancelled");
  }
}
