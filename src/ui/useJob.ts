import { useEffect, useState } from "react";

import { messageOf } from "@/bytes/errors";
import type { Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";

export interface JobAnswer<T> {
  /** The last answer stays while the next is worked out, so that figures do not flicker. */
  value?: T;
  error?: string;
}

/** Runs a job for a screen, and again whenever the memoised `start` changes. */
export function useJob<T>(
  start: () => Job<T>,
  onProgress?: (fraction: number) => void,
): JobAnswer<T> & { pending: boolean } {
  const [answer, setAnswer] = useState<JobAnswer<T> & { start?: typeof start }>({});
  useEffect(() => {
    const cancel = new AbortController();
    const { signal } = cancel;
    runJob(start(), { priority: "screen", signal, onProgress }).then(
      (value) => signal.aborted || setAnswer({ start, value }),
      (error) => signal.aborted || setAnswer({ start, error: messageOf(error) }),
    );
    return () => cancel.abort();
  }, [start, onProgress]);
  return { value: answer.value, error: answer.error, pending: answer.start !== start };
}
