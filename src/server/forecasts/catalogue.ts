import type { ForecastModel } from "@/api/forecasts";
import { Refusal } from "@/server/core/refusal";
import type { CutSource } from "@/weather/cut/source";

/** A run on offer. Its files are opened only to cut it. */
export interface Offer {
  model: ForecastModel;
  /** Changes whenever the run's contents may have. */
  key: string;
  open(): Promise<CutSource>;
}

/** One place that models come from. */
export interface Shelf {
  modelIds(): Promise<string[]>;
  /** The run of that time, or the latest. */
  find(modelId: string, runTimeMs?: number): Promise<Offer | undefined>;
}

/** The first shelf that has a model answers for it. */
export async function findOffer(shelves: Shelf[], modelId: string, runTimeMs?: number) {
  for (const shelf of shelves) {
    const offer = await shelf.find(modelId, runTimeMs);
    if (offer && (runTimeMs === undefined || Date.parse(offer.model.run) === runTimeMs)) {
      return offer;
    }
  }
  return undefined;
}

/** The run that a request names, or the refusal that says what is missing. */
export async function offerFor(
  shelves: Shelf[],
  field: string,
  id: string,
  run?: string,
): Promise<Offer> {
  const offer = await findOffer(shelves, id, run === undefined ? undefined : Date.parse(run));
  if (offer) return offer;
  if (run !== undefined && (await findOffer(shelves, id))) {
    throw new Refusal(410, "run: The server does not have this run. Ask for the latest.", "run");
  }
  throw new Refusal(404, `${field}: The server has no model "${id}".`, field);
}

export async function offeredModels(shelves: Shelf[]): Promise<ForecastModel[]> {
  const ids = new Set((await Promise.all(shelves.map((shelf) => shelf.modelIds()))).flat());
  const models: ForecastModel[] = [];
  for (const id of ids) {
    const offer = await findOffer(shelves, id);
    if (offer) models.push(offer.model);
  }
  return models;
}
