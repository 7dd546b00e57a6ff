import {
  FORECAST_PARAMS,
  type ForecastModel,
  type ForecastRequest,
  MAX_FORECAST_BYTES,
} from "@/api/forecasts";
import { InputError } from "@/bytes/errors";
import { DAY_MS, HOUR_MS } from "@/units/measures";
import { type Lattice, latticeOver } from "@/weather/cut/lattice";
import { PRODUCTS, quantitiesOf } from "@/weather/cut/products";
import type { NamedQuantity } from "@/weather/quantities";

/** The world at 0.25°. A field is packed in one go, so a larger one would hold up other work. */
export const MAX_POINTS = 1440 * 721;

/** The sections of a message around its values. */
const MESSAGE_BYTES = 179;

/** One time of a cut. Each has its own points, so a cut can follow a passage. */
export interface CutStep {
  timeMs: number;
  /** Rain is the mean from here to `timeMs`. */
  sinceMs: number;
  lattice: Lattice;
  /** One byte a point. Those that are 0 are left out of the file. */
  mask?: Uint8Array;
}

export interface CutPlan {
  quantities: NamedQuantity[];
  steps: CutStep[];
}

/** A request that its model cannot answer. */
export class RequestError extends InputError {
  constructor(
    readonly field: keyof ForecastRequest,
    message: string,
  ) {
    super(message);
  }
}

export class TooLargeError extends RequestError {
  constructor(what: string) {
    super("bbox", `${what} Choose a smaller area, a coarser resolution or fewer days.`);
  }
}

/** What a request will hold, from the model's description alone. Throws `RequestError`. */
export function planCut(request: ForecastRequest, model: ForecastModel): CutPlan {
  const refuse = (field: keyof ForecastRequest, offer: string) =>
    new RequestError(field, `${model.name} offers ${offer}.`);
  if (!model.resolutions.includes(request.resolution)) {
    throw refuse("resolution", `resolutions of ${model.resolutions.join(", ")}°`);
  }
  if (!model.steps.includes(request.step)) {
    throw refuse("step", `steps of ${model.steps.join(", ")} h`);
  }
  if ((request.days ?? 0) > model.days) throw refuse("days", `days up to ${model.days}`);
  if (!request.params.every((param) => model.params.includes(param))) {
    throw refuse("params", `only ${model.params.join(", ")}`);
  }
  const plan = layOut(request, model);
  if (plan.steps.length === 0) throw refuse("bbox", "nothing in this area at this resolution");
  if (plannedBytes(plan) > MAX_FORECAST_BYTES) throw tooManyBytes();
  const { rows, columns } = plan.steps[0].lattice;
  if (rows * columns > MAX_POINTS) throw new TooLargeError("This grid has over a million points.");
  return plan;
}

export function tooManyBytes(): TooLargeError {
  return new TooLargeError(`This forecast would be over ${MAX_FORECAST_BYTES / 2 ** 20} MB.`);
}

/** The likely size of the file. Calm weather and land make it less. */
export function plannedBytes({ quantities, steps }: CutPlan): number {
  const products = quantities.flatMap((quantity) => PRODUCTS[quantity]);
  let [bits, bytes] = [0, 0];
  for (const { usualRange, precision } of products) {
    bits += Math.ceil(Math.log2(usualRange / precision));
  }
  for (const { lattice, mask } of steps) {
    const points = lattice.rows * lattice.columns;
    const kept = mask ? mask.reduce((sum, each) => sum + Math.sign(each), 0) : points;
    bytes += (kept * bits) / 8 + products.length * (MESSAGE_BYTES + (mask ? points / 8 : 0));
  }
  return Math.ceil(bytes);
}

function layOut(request: ForecastRequest, model: ForecastModel): CutPlan {
  const quantities = FORECAST_PARAMS.filter((param) => request.params.includes(param))
    .flatMap(quantitiesOf)
    .filter((quantity) => model.layers.includes(quantity));
  const lattice = latticeOver(request.bbox, model.bbox, request.resolution);
  const stepMs = request.step * HOUR_MS;
  const fromMs = Date.parse(model.from);
  const toMs = Math.min(Date.parse(model.to), fromMs + (request.days ?? Infinity) * DAY_MS);
  const steps: CutStep[] = [];
  for (let timeMs = fromMs; lattice && timeMs <= toMs; timeMs += stepMs) {
    steps.push({ timeMs, sinceMs: timeMs - stepMs, lattice });
  }
  return { quantities, steps };
}
