import { useEffect, useState } from "react";

import { callApi } from "@/api/client";
import { type CorridorOrder, quoteCorridor } from "@/api/corridors";
import { ApiError } from "@/api/errors";
import type { ForecastModel } from "@/api/forecasts";
import { messageOf } from "@/bytes/errors";
import { runJob } from "@/jobs/runner";
import { estimateCorridor } from "@/weather/greatCircle/estimate";

/** Editing must pause this long, so that a drag or a typed number asks once. */
const PAUSE_MS = 400;

export interface Quote {
  size?: { bytes: number; boxBytes: number; isExact: boolean };
  /** What the file will hold, in words. */
  summary?: string;
  shortfall?: string;
  objection?: string;
}

async function estimated(
  order: CorridorOrder,
  models: readonly ForecastModel[],
  signal: AbortSignal,
): Promise<Quote> {
  try {
    const { bytes, boxBytes, chosen } = await runJob(estimateCorridor(order, models), { signal });
    return {
      size: { bytes, boxBytes, isExact: false },
      summary: `Likely: ${chosen.summary}`,
      shortfall: chosen.shortfall,
    };
  } catch (error) {
    return { objection: messageOf(error) };
  }
}

async function quoted(order: CorridorOrder, signal: AbortSignal): Promise<Quote | undefined> {
  try {
    const { bytes, boxBytes, chosen } = await callApi(quoteCorridor, { body: order }, { signal });
    return {
      size: { bytes, boxBytes, isExact: true },
      summary: chosen.summary,
      shortfall: chosen.shortfall,
    };
  } catch (error) {
    const isRefused = error instanceof ApiError && error.kind === "refused" && error.status !== 429;
    return isRefused ? { objection: error.message } : undefined;
  }
}

/**
 * The server's exact size, or the device's estimate on the satellite link and when the server does
 * not answer. Nothing while it is being worked out, so that an earlier order's never shows.
 */
export function useQuote(
  order: CorridorOrder | undefined,
  chain: readonly ForecastModel[],
  isOnSatellite: boolean,
): Quote | undefined {
  const question = order && JSON.stringify([order, chain, isOnSatellite]);
  const [answer, setAnswer] = useState<{ question: string; quote: Quote }>();
  useEffect(() => {
    if (!question) return;
    const [asked, models, staysAboard] = JSON.parse(question);
    const stop = new AbortController();
    const timer = setTimeout(async () => {
      const exact = staysAboard ? undefined : await quoted(asked, stop.signal);
      const quote = exact ?? (await estimated(asked, models, stop.signal));
      if (!stop.signal.aborted) setAnswer({ question, quote });
    }, PAUSE_MS);
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [question]);
  return answer?.question === question ? answer?.quote : undefined;
}
