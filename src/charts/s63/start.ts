import { subscribe } from "valtio/vanilla";

import { messageOf } from "@/bytes/errors";
import type { ChartInfo } from "@/charts/chart";
import { openChartFile, reviseCharts } from "@/charts/library/store";
import { isOutdated, reassess } from "@/charts/s63/assess";
import { onIdentityChange } from "@/charts/s63/identity";
import { Keyring } from "@/charts/s63/keyring";
import { dismissSettledProblems } from "@/charts/s63/settledProblems";
import { adminKey, cellRecords, listPermits, loadAdminKey, permitStore } from "@/charts/s63/store";
import { reportProblem } from "@/files/imports";
import type { Job } from "@/jobs/job";
import { runJob } from "@/jobs/runner";

/** The codes that another administrator key may clear. */
const KEY_CODES: number[] = [5, 6, 8, 22];

/** Never rejects. Looks again at the cells that the device's identity or key may have changed. */
export async function recheckProtectedCharts(): Promise<void> {
  let keyring: Keyring | undefined;
  function* revise(chart: ChartInfo): Job<ChartInfo | null> {
    if (!chart.protection) return null;
    keyring ??= yield* Keyring.open();
    const waitsForKey = chart.sse?.some((code) => KEY_CODES.includes(code));
    if (!waitsForKey && !isOutdated(chart, keyring)) return null;
    return yield* reassess(chart, keyring, openChartFile);
  }
  try {
    await reviseCharts(revise);
    if (cellRecords().size > 0) listPermits(await runJob((await runJob(Keyring.open())).usable()));
  } catch (error) {
    reportProblem("S-63 charts", messageOf(error));
  }
  permitStore.isRead = true;
}

/** Call once the library is loaded. */
export async function startProtectedCharts(): Promise<void> {
  await loadAdminKey();
  subscribe(adminKey, () => void recheckProtectedCharts());
  dismissSettledProblems();
  onIdentityChange(() => void recheckProtectedCharts());
  void recheckProtectedCharts();
}
