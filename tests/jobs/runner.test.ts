import { awaited, JobCancelled, stage } from "@/jobs/job";
import { runJob } from "@/jobs/runner";

function* spin(log, name, turns) {
  for (let i = 0; i < turns; i++) {
    log.push(name);
    yield;
  }
}

test("a job gets a promise's value, and its rejection as a throw", async () => {
  function* job() {
    const value = yield* awaited(Promise.resolve(6));
    try {
      yield* stage(0, 1, awaited(Promise.reject(new Error("aground"))));
    } catch (error) {
      return `${value} ${error.message}`;
    }
  }
  expect(await runJob(job())).toBe("6 aground");
});

test("a stage's progress is scaled into its stretch of the whole", () => {
  function* half() {
    yield 0.5;
    return "done";
  }
  const whole = stage(0.5, 1, half());
  expect([whole.next().value, whole.next().value]).toEqual([0.75, "done"]);
});

test("cancelling runs the job's clean-up, even one that waits", async () => {
  const cancel = new AbortController();
  let cleaned = false;
  function* endless() {
    try {
      for (;;) yield 0.1;
    } finally {
      cleaned = yield* awaited(Promise.resolve(true));
    }
  }
  const running = runJob(endless(), { signal: cancel.signal, onProgress: () => cancel.abort() });
  await expect(running).rejects.toBeInstanceOf(JobCancelled);
  expect(cleaned).toBe(true);
});

test("an endless job lets timers fire", async () => {
  let fired = false;
  setTimeout(() => (fired = true), 1);
  function* untilFired() {
    while (!fired) yield;
    return "woken";
  }
  expect(await runJob(untilFired())).toBe("woken");
});

test("the screen goes before housekeeping", async () => {
  const log = [];
  await Promise.all([
    runJob(spin(log, "background", 1), { priority: "background" }),
    runJob(spin(log, "screen", 2), { priority: "screen" }),
  ]);
  expect(log).toEqual(["screen", "screen", "background"]);
});

test("a busy screen does not starve a task", async () => {
  let taskDone = false;
  function* busy() {
    while (!taskDone) yield;
  }
  const screen = runJob(busy(), { priority: "screen" });
  await runJob(spin([], "task", 3)).then(() => (taskDone = true));
  await expect(screen).resolves.toBeUndefined();
});

let fakeClockMs = 1e12;

test.each([
  ["task", 1, 8],
  ["task", 16, 16],
  ["task", 200, 24],
  ["background", 200, 8],
])("a %s job that waits %i ms for a frame runs for %i ms", async (priority, frameMs, sliceMs) => {
  // Well past the slice of the test before.
  let nowMs = (fakeClockMs += 1e6);
  const clock = jest.spyOn(performance, "now").mockImplementation(() => nowMs);
  const cancel = new AbortController();
  let ranMs = 0;
  function* ticking() {
    for (; ; ranMs++) {
      nowMs++;
      yield 0;
    }
  }
  const options = { priority, signal: cancel.signal, onProgress: () => cancel.abort() };
  const running = runJob(ticking(), options).catch(() => {});
  nowMs += frameMs;
  await running;
  clock.mockRestore();
  expect(ranMs + 1).toBe(sliceMs);
});
