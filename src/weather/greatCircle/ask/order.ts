import { type CorridorOrder, corridorOrderSchema } from "@/api/corridors";
import { FORECAST_PARAMS, type ForecastModel } from "@/api/forecasts";
import { bboxContains, bboxWidthDeg } from "@/geo/bbox";
import { chosenModel, nearest } from "@/weather/download/choice";
import type { CorridorDraft } from "@/weather/greatCircle/ask/draft";
import { corridorProblem } from "@/weather/greatCircle/corridor";

type Speeds = NonNullable<CorridorDraft["speedsKn"]>;

const isGlobal = ({ bbox }: ForecastModel) => bboxWidthDeg(bbox) > 355;

/** The models that can carry on from one. A sample never joins real weather. */
export function modelsBeyond(models: readonly ForecastModel[], first: ForecastModel) {
  return models.filter(
    ({ id, isSample, resolutions }) =>
      id !== first.id && isSample === first.isSample && resolutions[0] >= first.resolutions[0],
  );
}

/**
 * Unless the sailor says otherwise, the first model is one that has the start. Beyond a regional one
 * comes a global one, or else one that holds a track which the first does not.
 */
export function chainOf(draft: CorridorDraft, models: readonly ForecastModel[]): ForecastModel[] {
  const holds = ({ bbox }: ForecastModel, points = draft.via) =>
    points.every((at) => bboxContains(bbox, at));
  const atStart = models.filter((model) => !model.isSample && holds(model, draft.via.slice(0, 1)));
  const first = chosenModel([...atStart, ...models], draft.model);
  if (!first) return [];
  const others = draft.beyond === "" ? [] : modelsBeyond(models, first);
  const second =
    others.find(({ id }) => id === draft.beyond) ??
    (isGlobal(first) ? undefined : others.find(isGlobal)) ??
    (holds(first) ? undefined : others.find((model) => holds(model)));
  return second ? [first, second] : [first];
}

/** What a chain offers, and the nearest of it to the draft. */
export function optionsOf(draft: CorridorDraft, chain: readonly ForecastModel[]) {
  const offered = FORECAST_PARAMS.filter((param) => chain.some((m) => m.params.includes(param)));
  const mostDays = Math.max(1, ...chain.map(({ days }) => days));
  return {
    offered,
    mostDays,
    resolution: nearest(chain[0].resolutions, draft.resolution),
    step: nearest(chain[0].steps, draft.step),
    days: Math.min(draft.days, mostDays),
    params: offered.filter((param) => draft.params.includes(param)),
  };
}

/** The order that the form stands for, or what the sailor must put right first. */
export function orderOf(
  draft: CorridorDraft,
  chain: readonly ForecastModel[],
  boat: { nowMs: number; speedsKn: Speeds },
): { order?: CorridorOrder; objection?: string } {
  const { via, halfWidthNm, keepsStart, outerPressure, budgetKb } = draft;
  const { resolution, step, days, params } = optionsOf(draft, chain);
  if (halfWidthNm === null) return { objection: "Give the width either side." };
  if (params.length === 0) return { objection: "Choose at least one parameter." };
  const corridor: CorridorOrder["corridor"] = { via: [...via], halfWidthNm };
  if (draft.followsBoat) {
    const { slowest, fastest } = draft.speedsKn ?? boat.speedsKn;
    if (slowest === null || fastest === null) return { objection: "Give both speeds." };
    const departureMs = Math.max(draft.departureMs, boat.nowMs);
    Object.assign(corridor, { departureMs, speedRangeKn: [slowest, fastest], keepsStart });
  }
  const order: CorridorOrder = { corridor, models: chain.map(({ id }) => id), days, params };
  if (outerPressure) order.outerPressure = true;
  if (!draft.fitsBudget) Object.assign(order, { resolution, step });
  else if (budgetKb === null) return { objection: "Give the budget." };
  else order.maxBytes = Math.floor(budgetKb * 1000);
  const objection =
    corridorProblem(corridor) ?? corridorOrderSchema.safeParse(order).error?.issues[0].message;
  return objection ? { objection } : { order };
}
