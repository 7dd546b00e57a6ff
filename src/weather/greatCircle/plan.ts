import { FORECAST_PARAMS, type ForecastModel, type ForecastParam } from "@/api/forecasts";
import { DAY_MS, HOUR_MS } from "@/units/measures";
import { quantitiesOf } from "@/weather/cut/products";
import { corridorProblem } from "@/weather/greatCircle/corridor";
import { CorridorError, type CorridorRequest } from "@/weather/greatCircle/request";
import { stepsOf, type Sweep, type WindowStep } from "@/weather/greatCircle/steps";
import type { NamedQuantity } from "@/weather/quantities";

/** Enough to show a low. No model offers this spacing, so it never mixes with the corridor's own. */
export const OUTER = { halfWidthNm: 600, spacingDeg: 2.5, stepHours: 12 };

/** The detail of these first days is the last to go. */
export const EARLY_HOURS = 72;

const MAX_STEPS = 2000;

export interface Detail {
  resolution: number;
  stepHours: number;
}

/** How finely a passage is cut. */
export interface Quality {
  early: Detail;
  later: Detail;
  /** Multiplies the step in which every value is kept. */
  coarseness: number;
}

/** A request that has been checked against its models. */
export interface Passage {
  request: CorridorRequest;
  /** Finest first. */
  models: ForecastModel[];
  fromMs: number;
  toMs: number;
  asked: Quality;
}

/** One model's fields at one spacing. */
export interface Part extends Detail {
  role: "early" | "later" | "outer";
  model: ForecastModel;
  quantities: NamedQuantity[];
  steps: WindowStep[];
}

/** Throws `CorridorError`. */
export function passageOf(request: CorridorRequest, offered: readonly ForecastModel[]): Passage {
  const problem = corridorProblem(request.corridor);
  if (problem) throw new CorridorError("corridor", problem);
  if (request.models.length === 0) throw new CorridorError("models", "Choose a model.");
  if (request.params.length === 0) throw new CorridorError("params", "Choose a parameter.");
  const named = request.models.map((id) => {
    const model = offered.find((each) => each.id === id);
    if (!model) throw new CorridorError("models", `There is no model called ${id}.`);
    return model;
  });
  if (named.some(({ isSample }) => isSample !== named[0].isSample)) {
    throw new CorridorError("models", "A sample cannot be chained with a real model.");
  }
  const lacking = (param: ForecastParam) => !named.some(({ params }) => params.includes(param));
  const names = named.map(({ name }) => name).join(" or ");
  const missing = request.params.filter(lacking).join(" or ");
  if (missing) throw new CorridorError("params", `There is no ${missing} in ${names}.`);
  if (request.outerPressure && lacking("pressure")) {
    throw new CorridorError("outerPressure", `There is no pressure in ${names}.`);
  }

  const models = named.sort((a, b) => a.resolutions[0] - b.resolutions[0]);
  const longest = models.reduce((a, b) => (Date.parse(b.to) >= Date.parse(a.to) ? b : a));
  if ((request.days ?? 0) > longest.days) {
    throw new CorridorError("days", `${longest.name} offers days up to ${longest.days}.`);
  }
  const fromMs = Date.parse(longest.from);
  const toMs = Math.min(Date.parse(longest.to), fromMs + (request.days ?? Infinity) * DAY_MS);
  const resolution = Math.max(request.resolution ?? 0, models[0].resolutions[0]);
  const stepHours = Math.max(request.step ?? 0, Math.min(...models.map(({ steps }) => steps[0])));
  if (resolution > 10 || !isWhole(90 / resolution)) {
    throw new CorridorError("resolution", "Choose a resolution that divides 90°, up to 10°.");
  }
  if (
    stepHours > 48 ||
    !isWhole(stepHours * 60) ||
    toMs - fromMs > MAX_STEPS * stepHours * HOUR_MS
  ) {
    throw new CorridorError(
      "step",
      `Choose a step of whole minutes, up to 48 h, that gives ${MAX_STEPS} times at most.`,
    );
  }
  const detail = { resolution, stepHours };
  return { request, models, fromMs, toMs, asked: { early: detail, later: detail, coarseness: 1 } };
}

const isWhole = (value: number) => Math.abs(value - Math.round(value)) < 1e-6;

/** What a file will hold, finest model first, from the models' descriptions alone. */
export function planParts(passage: Passage, { early, later }: Quality): Part[] {
  const { request, models } = passage;
  const partOf = (
    role: Part["role"],
    model: ForecastModel,
    quantities: NamedQuantity[],
    detail: Detail,
    more?: Partial<Sweep>,
  ): Part => {
    const steps = stepsOf({
      corridor: request.corridor,
      limit: model.bbox,
      spacingDeg: detail.resolution,
      stepMs: detail.stepHours * HOUR_MS,
      ...timesOf(passage, model),
      ...more,
    });
    return { role, model, quantities, ...detail, steps };
  };

  const parts: Part[] = [];
  for (const model of [...models].reverse()) {
    const quantities = FORECAST_PARAMS.filter((param) => request.params.includes(param))
      .flatMap(quantitiesOf)
      .filter((quantity) => model.layers.includes(quantity));
    const beneath = parts.filter((part) => part.quantities.some((q) => quantities.includes(q)));
    const first = detailFor(model, early, Math.min(...beneath.map((part) => part.resolution)));
    const second = detailFor(model, later, Infinity);
    const { fromMs, toMs } = timesOf(passage, model);
    const changeMs = fromMs + EARLY_HOURS * HOUR_MS;
    const changes = second.resolution > first.resolution || second.stepHours > first.stepHours;
    const own =
      changes && beneath.length === 0 && changeMs < toMs
        ? splitAt(
            changeMs,
            partOf("early", model, quantities, first, { toMs: changeMs }),
            partOf("later", model, quantities, second, { fromMs: changeMs }),
          )
        : [partOf("early", model, quantities, first)];
    parts.unshift(...own.filter(({ steps }) => steps.length > 0 && quantities.length > 0));
  }

  const wide = models.findLast(({ params }) => params.includes("pressure"));
  if (request.outerPressure && wide && parts.length > 0) {
    const corridor = { ...request.corridor, halfWidthNm: OUTER.halfWidthNm };
    const stepHours = Math.max(OUTER.stepHours, early.stepHours, wide.steps[0]);
    parts.push(
      partOf(
        "outer",
        wide,
        ["pressure"],
        { resolution: OUTER.spacingDeg, stepHours },
        { corridor },
      ),
    );
  }
  return parts;
}

/**
 * Each spacing is a series of its own, so both hold the time of the change. At one spacing there is
 * one series, whose step at the change takes the later part's longer window.
 */
function splitAt(changeMs: number, early: Part, later: Part): Part[] {
  const [last, first] = [early.steps.at(-1), later.steps.at(0)];
  const isOneSeries = early.resolution === later.resolution;
  if (!isOneSeries || last?.timeMs !== changeMs || first?.timeMs !== changeMs)
    return [early, later];
  return [
    { ...early, steps: [...early.steps.slice(0, -1), { ...first, sinceMs: last.sinceMs }] },
    { ...later, steps: later.steps.slice(1) },
  ];
}

function timesOf({ fromMs, toMs }: Passage, { from, to }: ForecastModel) {
  return { fromMs: Math.max(fromMs, Date.parse(from)), toMs: Math.min(toMs, Date.parse(to)) };
}

/** A reader prefers the finer of two grids, so a model is cut finer than the one beneath it. */
function detailFor(
  { resolutions, steps }: ForecastModel,
  asked: Detail,
  beneathDeg: number,
): Detail {
  const resolution =
    asked.resolution < beneathDeg
      ? Math.max(asked.resolution, resolutions[0])
      : (resolutions.findLast((each) => each < beneathDeg) ?? resolutions[0]);
  return { resolution, stepHours: Math.max(asked.stepHours, steps[0]) };
}
