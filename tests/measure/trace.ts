/** The longest script task while the work runs, in the page's own CPU time. */
export async function longestTaskMs({ page, context }, work: () => Promise<unknown>) {
  await context.browser().startTracing(page, { categories: ["toplevel", "devtools.timeline"] });
  await work();
  const { traceEvents } = JSON.parse(String(await context.browser().stopTracing()));
  // A worker's tasks hold nothing up.
  const main = traceEvents.filter(({ args }) => args?.name === "CrRendererMain");
  const calls = traceEvents.filter(
    ({ name, pid, tid }) =>
      /^(FunctionCall|RunMicrotasks)$/.test(name) &&
      main.some((thread) => thread.pid === pid && thread.tid === tid),
  );
  if (calls.length === 0) throw new Error("The trace holds no script task.");
  return calls.reduce((most, { tdur = 0 }) => Math.max(most, tdur), 0) / 1000;
}
