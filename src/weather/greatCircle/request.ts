import type { ForecastParam } from "@/api/forecasts";
import { InputError } from "@/bytes/errors";
import type { Corridor } from "@/weather/greatCircle/corridor";

export interface CorridorRequest {
  corridor: Corridor;
  /** Ids. The finest is used where and while it has values, and the coarser ones beyond. */
  models: readonly string[];
  /** In degrees, for the finest model. With `maxBytes`, the finest to try. The model's if absent. */
  resolution?: number;
  /** In hours. With `maxBytes`, the shortest to try. The model's if absent. */
  step?: number;
  /** From the first time of the run that lasts longest. All of them if absent. */
  days?: number;
  params: readonly ForecastParam[];
  /** Adds coarse pressure for 600 nm either side. */
  outerPressure?: boolean;
  /** Asks for the best forecast that fits. */
  maxBytes?: number;
}

/** What a file holds, which with a budget may be coarser than was asked. */
export interface CorridorChoice {
  /** Of the finest model, in the first days. */
  resolution: number;
  stepHours: number;
  /** Where the later days are coarser. */
  later?: { afterHours: number; resolution: number; stepHours: number };
  /** The most that a wind component is off by. */
  windErrorMps: number;
  days: number;
  /** Ids of those used, finest first. */
  models: string[];
  /** All of this in words for the sailor. */
  summary: string;
  /** The end of the summary, where the file holds less than was asked for. */
  shortfall?: string;
}

/** A request that its models cannot answer, or that no file can fit. */
export class CorridorError extends InputError {
  constructor(
    readonly field: keyof CorridorRequest,
    message: string,
  ) {
    super(message);
  }
}
