import { type Job, JobCancelled } from "@/jobs/job";
import { pause } from "@/jobs/pause";

const SLICE_MS = 8;
/** Leaves room for a job's last step within the 50 ms at which a touch feels late. */
const LONGEST_SLICE_MS = 24;

/** What the sailor is looking at goes first, then what they asked for, then housekeeping. */
const PRIORITIES = ["screen", "task", "background"] as const;

export interface JobOptions {
  /** "task" by default. */
  priority?: (typeof PRIORITIES)[number];
  signal?: AbortSignal;
  /** Starts before the next frame, unless other jobs are waiting. For the answer to an input. */
  atOnce?: boolean;
  /** Called at most once a slice. */
  onProgress?: (fraction: number) => void;
}

interface Running extends JobOptions {
  job: Job<unknown>;
  /** What the job gets when it next runs. */
  answer?: { value: unknown } | { error: unknown };
  cancelled?: boolean;
  resolve: (value: never) => void;
  reject: (error: unknown) => void;
}

const queues: Running[][] = PRIORITIES.map(() => []);
let scheduled = false;
let sliceEnd = 0;
let pausedMs = 0;
let slices = 0;

export function runJob<T>(job: Job<T>, options: JobOptions = {}): Promise<T> {
  if (options.atOnce && !scheduled) sliceEnd = performance.now() + SLICE_MS;
  return new Promise<T>((resolve, reject) => enqueue({ ...options, job, resolve, reject }));
}

function enqueue(running: Running): void {
  queues[PRIORITIES.indexOf(running.priority ?? "task")].push(running);
  if (scheduled) return;
  scheduled = true;
  // A quick promise should not cost a whole pause while the slice still has time left.
  if (performance.now() < sliceEnd) void Promise.resolve().then(drain);
  else giveWay();
}

function giveWay(): void {
  pausedMs = performance.now();
  pause(beginSlice);
}

/** Where slow frames keep a task waiting, its slice grows with the wait, so that it keeps its share. */
function beginSlice(): void {
  const nowMs = performance.now();
  const owedMs = queues[1].length > 0 ? Math.min(nowMs - pausedMs, LONGEST_SLICE_MS) : 0;
  sliceEnd = nowMs + Math.max(SLICE_MS, owedMs);
  slices++;
  drain();
}

function drain(): void {
  for (let queue = nextQueue(); queue; queue = nextQueue()) {
    advance(queue.shift() as Running);
    if (performance.now() >= sliceEnd) break;
  }
  scheduled = nextQueue() !== undefined;
  if (scheduled) giveWay();
}

/** Every fourth slice goes to a waiting task, so that a busy screen cannot starve it. */
function nextQueue(): Running[] | undefined {
  if (slices % 4 === 0 && queues[1].length > 0) return queues[1];
  return queues.find((queue) => queue.length > 0);
}

/** Runs one job until it ends, waits or has used the slice. */
function advance(running: Running): void {
  let progress: number | undefined;
  try {
    for (;;) {
      const step = resume(running);
      if (step.done) return running.resolve(step.value as never);
      if (typeof step.value === "number") progress = step.value;
      else if (step.value) {
        wakeAfter(step.value, running);
        break;
      }
      if (performance.now() >= sliceEnd) {
        enqueue(running);
        break;
      }
    }
    if (progress !== undefined) running.onProgress?.(progress);
  } catch (error) {
    running.reject(error);
  }
}

function resume(running: Running): ReturnType<Job<unknown>["next"]> {
  const { job, answer } = running;
  running.answer = undefined;
  if (running.signal?.aborted && !running.cancelled) {
    running.cancelled = true;
    return job.throw(new JobCancelled());
  }
  return answer && "error" in answer ? job.throw(answer.error) : job.next(answer?.value);
}

function wakeAfter(promise: Promise<unknown>, running: Running): void {
  const wake = (answer: Running["answer"]) => {
    running.answer = answer;
    enqueue(running);
  };
  promise.then(
    (value) => wake({ value }),
    (error: unknown) => wake({ error }),
  );
}
