import { useEffect, useMemo, useState } from "react";
import { useSnapshot } from "valtio";

import { callApi } from "@/api/client";
import { type ForecastModel, listModels } from "@/api/forecasts";
import { messageOf } from "@/bytes/errors";
import { satelliteLink } from "@/transfers/satellite/store";
import { modelMemory, storedModels } from "@/weather/download/storedModels";

const NO_MODELS = "The server has no forecasts yet. Try again later, or import a file.";
const NONE_STORED =
  "No model list is stored. Switch the satellite link off and open this once with internet.";

const offer = (models: ForecastModel[], problem: string) =>
  models.length > 0 ? { models } : { problem };

function remember(models: ForecastModel[]): ForecastModel[] {
  if (models.length > 0)
    Object.assign(modelMemory, { models: JSON.parse(JSON.stringify(models)), atMs: Date.now() });
  return models;
}

/** The server's models, or why there are none. Neither while it is being asked. */
export function useModels() {
  const [answer, setAnswer] = useState<{ models?: ForecastModel[]; problem?: string }>();
  const { on } = useSnapshot(satelliteLink);
  const [openedMs] = useState(Date.now);
  const stored: typeof answer = useMemo(
    () => (on ? offer(storedModels(openedMs), NONE_STORED) : undefined),
    [on, openedMs],
  );
  useEffect(() => {
    if (answer || on) return;
    const stop = new AbortController();
    callApi(listModels, {}, { signal: stop.signal }).then(
      ({ models }) => setAnswer(offer(remember(models), NO_MODELS)),
      (error) => stop.signal.aborted || setAnswer({ problem: messageOf(error) }),
    );
    return () => stop.abort();
  }, [answer, on]);
  return { ...(stored ?? answer), askAgain: () => setAnswer(undefined) };
}

/** The same, less the models that come only as great-circle files. */
export function useAreaModels(): ReturnType<typeof useModels> {
  const answer = useModels();
  if (!answer.models) return answer;
  const models = answer.models.filter(({ isGreatCircle }) => !isGreatCircle);
  return { ...offer(models, NO_MODELS), askAgain: answer.askAgain };
}
