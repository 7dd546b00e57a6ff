import { proxy } from "valtio/vanilla";

import type { ForecastModel, ForecastParam, ForecastRequest } from "@/api/forecasts";
import { messageOf } from "@/bytes/errors";
import type { Bbox } from "@/geo/bbox";
import { clamp } from "@/geo/clamp";
import { planCut, plannedBytes } from "@/weather/cut/plan";

export interface DownloadChoice {
  model: string;
  resolution: number;
  step: number;
  days: number;
  params: readonly ForecastParam[];
}

/** What the sailor last chose. A model that lacks some of it gives the nearest that it has. */
export const downloadChoice = proxy<DownloadChoice>({
  model: "",
  resolution: 0.5,
  step: 3,
  days: 5,
  params: ["wind", "gust", "pressure"],
});

/** Real weather comes before a sample. */
export function chosenModel(
  models: readonly ForecastModel[],
  id: string,
): ForecastModel | undefined {
  return (
    models.find((each) => each.id === id) ?? models.find((each) => !each.isSample) ?? models[0]
  );
}

export const nearest = (offered: readonly number[], wanted: number) =>
  offered.reduce((best, each) => (Math.abs(each - wanted) < Math.abs(best - wanted) ? each : best));

export function requestFor(
  choice: DownloadChoice,
  model: ForecastModel,
  bbox: Bbox,
): ForecastRequest {
  const params = model.params.filter((param) => choice.params.includes(param));
  return {
    bbox,
    model: model.id,
    resolution: nearest(model.resolutions, choice.resolution),
    step: nearest(model.steps, choice.step),
    days: clamp(choice.days, 1, model.days),
    params: params.length === 0 && choice.params.length > 0 ? model.params.slice(0, 1) : params,
  };
}

/** What a request would bring, or why the server would refuse it. */
export function quoteFor(
  request: ForecastRequest,
  model: ForecastModel,
): { sizeBytes?: number; untilMs?: number; objection?: string } {
  if (request.params.length === 0) return { objection: "Choose at least one parameter." };
  try {
    const plan = planCut(request, model);
    return { sizeBytes: plannedBytes(plan), untilMs: plan.steps.at(-1)?.timeMs };
  } catch (error) {
    return { objection: messageOf(error) };
  }
}
