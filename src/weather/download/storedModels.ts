import { proxy, snapshot } from "valtio/vanilla";

import type { ForecastModel } from "@/api/forecasts";
import { DAY_MS } from "@/units/measures";

/** The server's last list, from which sizes are worked out on the satellite link. */
export const modelMemory = proxy({ models: [] as ForecastModel[], atMs: 0 });

/** The list with its runs moved on by the whole days since, as the server's will have. */
export function storedModels(nowMs: number): ForecastModel[] {
  const { models, atMs } = snapshot(modelMemory) as typeof modelMemory;
  const shiftMs = Math.max(0, Math.floor((nowMs - atMs) / DAY_MS)) * DAY_MS;
  const later = (time: string) => new Date(Date.parse(time) + shiftMs).toISOString();
  return models.map((model) => {
    const { run, from, to } = model;
    return { ...model, run: later(run), from: later(from), to: later(to) };
  });
}
