const SCRIPT = /^(FunctionCall|RunMicrotasks|EvaluateScript)$/;

/** The events that no other holds, in order. */
function outermost(events) {
  let endUs = 0;
  return events
    .sort((a, b) => a.ts - b.ts || b.dur - a.dur)
    .filter(({ ts, dur = 0 }) => ts >= endUs && (endUs = ts + dur));
}

/** All the script that runs during the work, and its longest task, in the page's own CPU time. */
export async function scriptOf({ page, context }, work: () => Promise<unknown>) {
  await context.browser().startTracing(page, { categories: ["toplevel", "devtools.timeline"] });
  let trace;
  try {
    await work();
  } finally {
    trace = await context.browser().stopTracing();
  }
  const { traceEvents } = JSON.parse(String(trace));
  // A worker's tasks hold nothing up.
  const threads = traceEvents.filter(({ args }) => args?.name === "CrRendererMain");
  let [totalMs, longestMs] = [0, 0];
  for (const thread of threads) {
    const own = traceEvents.filter(({ pid, tid }) => pid === thread.pid && tid === thread.tid);
    const tasks = outermost(own.filter(({ name }) => name.endsWith("RunTask")));
    let [next, taskMs] = [0, 0];
    for (const { ts, tdur = 0 } of outermost(own.filter(({ name }) => SCRIPT.test(name)))) {
      for (; tasks[next]?.ts <= ts; next++) taskMs = 0;
      totalMs += tdur / 1000;
      longestMs = Math.max(longestMs, (taskMs += tdur / 1000));
    }
  }
  if (totalMs === 0) throw new Error("The trace holds no script task.");
  return { totalMs, longestMs };
}

export const longestTaskMs = async (app, work) => (await scriptOf(app, work)).longestMs;
