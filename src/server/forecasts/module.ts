import { statSync } from "node:fs";
import { join } from "node:path";

import { z } from "zod";

import { type ForecastRequest, listModels, requestForecast } from "@/api/forecasts";
import { serverModule } from "@/server/core/module";
import { Refusal } from "@/server/core/refusal";
import {
  findOffer,
  folderShelf,
  type Offer,
  offeredModels,
  sampleShelf,
  type Shelf,
  storeShelf,
} from "@/server/forecasts/catalogue";
import { fileCutter } from "@/server/forecasts/cutFiles";
import { fileReply } from "@/server/forecasts/fileReply";
import { planCut, RequestError, TooLargeError } from "@/weather/cut/plan";

const isFolder = (path: string) => statSync(path, { throwIfNoEntry: false })?.isDirectory();

export const forecastsModule = serverModule({
  name: "forecasts",
  settings: (mode) =>
    z.object({
      FAIRLEAD_FORECAST_STORE: z.string().optional(),
      FAIRLEAD_GRIB_DIR: z
        .string()
        .refine(isFolder, "must be a folder")
        .refine(() => mode === "local", "is for local mode only")
        .optional(),
    }),
  start({ settings, mode, dataDir, log, handle }) {
    const shelves = [storeShelf(settings.FAIRLEAD_FORECAST_STORE ?? join(dataDir, "forecasts"))];
    if (settings.FAIRLEAD_GRIB_DIR) {
      const onSkip = (file: string, why: string) => log.warn({ file, why }, "not offered");
      shelves.push(folderShelf(settings.FAIRLEAD_GRIB_DIR, onSkip));
    }
    if (mode === "local") shelves.push(sampleShelf);
    const cut = fileCutter();

    handle(listModels, async () => ({ models: await offeredModels(shelves) }));
    handle(requestForecast, async ({ body, c }) => {
      const offer = await offerFor(shelves, body);
      try {
        const file = await cut(offer, planCut(body, offer.model));
        return fileReply(file, offer.model.run, c.req.raw.headers);
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        const status = error instanceof TooLargeError ? 413 : 400;
        throw new Refusal(status, `${error.field}: ${error.message}`, error.field);
      }
    });
  },
});

async function offerFor(shelves: Shelf[], { model, run }: ForecastRequest): Promise<Offer> {
  const offer = await findOffer(shelves, model, run === undefined ? undefined : Date.parse(run));
  if (offer) return offer;
  if (run !== undefined && (await findOffer(shelves, model))) {
    throw new Refusal(410, "run: The server does not have this run. Ask for the latest.", "run");
  }
  throw new Refusal(404, `model: The server has no model "${model}".`, "model");
}
