import { useEffect, useState } from "react";

import { callApi } from "@/api/client";
import { type ForecastModel, listModels } from "@/api/forecasts";
import { messageOf } from "@/bytes/errors";

const NO_MODELS = "The server has no forecasts yet. Try again later, or import a file.";

/** The server's models, or why there are none. Neither while it is being asked. */
export function useModels() {
  const [answer, setAnswer] = useState<{ models?: ForecastModel[]; problem?: string }>();
  useEffect(() => {
    if (answer) return;
    const stop = new AbortController();
    callApi(listModels, {}, { signal: stop.signal }).then(
      ({ models }) => setAnswer(models.length > 0 ? { models } : { problem: NO_MODELS }),
      (error) => stop.signal.aborted || setAnswer({ problem: messageOf(error) }),
    );
    return () => stop.abort();
  }, [answer]);
  return { ...answer, askAgain: () => setAnswer(undefined) };
}
