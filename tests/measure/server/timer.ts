import { once } from "node:events";
import { Worker } from "node:worker_threads";

import { type Call, msOf, type Started, withServer } from "../../../bench/large/builtServer";

interface Timing {
  ms: number;
  /** The longest that another caller waited for /me meanwhile. */
  meMs: number;
}

/** Notes the median of some turns. Work varies with its turn, or the server's caches would answer. */
export type Time = (
  name: string,
  work: (turn: number) => Promise<unknown>,
  turns?: number,
) => Promise<void>;

/** Measures at one size. `scale` is 1 or 10, and `folder` is its own. */
export type Subject = (scale: number, folder: string) => Promise<void>;

/** By name, for each size in turn. */
export const timings: Record<string, Timing[]> = {};

/** In a thread of its own, so that our handling of a large reply is not counted as its wait. */
const BYSTANDER = `
  const { parentPort, workerData: { api, headers } } = require("node:worker_threads");
  const me = () => fetch(api + "/me", { headers }).then((reply) => reply.text());
  let isWatching = false;
  parentPort.on("message", async (watch) => {
    if (!(isWatching = watch)) return;
    let longestMs = 0;
    do {
      const sentMs = performance.now();
      await me();
      longestMs = Math.max(longestMs, performance.now() - sentMs);
      await new Promise((resolve) => setTimeout(resolve, 20));
    } while (isWatching);
    parentPort.postMessage(longestMs);
  });
  me().then(me).then(() => parentPort.postMessage(0));`;

export function withTimer(
  settings: Record<string, string>,
  measure: (call: Call, time: Time, started: Started) => Promise<void>,
): Promise<void> {
  return withServer(settings, async (call, started) => {
    const bystander = new Worker(BYSTANDER, { eval: true, workerData: started, execArgv: [] });
    await once(bystander, "message");
    const time: Time = async (name, work, turns = 5) => {
      const times: number[] = [];
      bystander.postMessage(true);
      for (let turn = 0; turn < turns; turn++) times.push(await msOf(() => work(turn)));
      bystander.postMessage(false);
      const [meMs] = await once(bystander, "message");
      (timings[name] ??= []).push({ ms: times.sort((a, b) => a - b)[turns >> 1], meMs });
    };
    await measure(call, time, started).finally(() => bystander.terminate());
  });
}

export const listOf = <T>(length: number, make: (at: number) => T) =>
  Array.from({ length }, (_, at) => make(at));

/** Places spread evenly over the seas, in no order. */
export const placeOf = (at: number) => ({
  lat: ((at * 0.618034) % 1) * 120 - 60,
  lon: ((at * 0.754878) % 1) * 358 - 179,
});
