import { statSync } from "node:fs";

import { z } from "zod";

import { quoteCorridor, requestCorridor } from "@/api/corridors";
import { listModels, requestForecast } from "@/api/forecasts";
import { serverModule } from "@/server/core/module";
import { areaFile } from "@/server/forecasts/areaFile";
import { offeredModels } from "@/server/forecasts/catalogue";
import { corridorFile } from "@/server/forecasts/corridorFile";
import { fileCutter, refusingByField } from "@/server/forecasts/cutFiles";
import { fileReply } from "@/server/forecasts/fileReply";
import { greatCircleShelf, openShelves, storeOf } from "@/server/forecasts/shelves";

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
  start(context) {
    const { handle } = context;
    const open = openShelves(context);
    const licensed = greatCircleShelf(storeOf(context));
    const all = [...open, licensed];
    const cut = fileCutter();

    handle(listModels, async () => ({ models: await offeredModels(all) }));
    handle(requestForecast, async ({ body, c, requireFull }) => {
      if (body.bySatellite) await requireFull();
      const { file, run } = await refusingByField(() => areaFile(open, licensed, cut, body));
      return fileReply(file, requestForecast.reply, run, c.req.raw.headers);
    });
    handle(quoteCorridor, async ({ body }) => {
      const { file, run } = await refusingByField(() => corridorFile(all, cut, body));
      return { ...file, bytes: file.length, run };
    });
    handle(requestCorridor, async ({ body, c }) => {
      const { file, run } = await refusingByField(() => corridorFile(all, cut, body));
      return fileReply(file, requestCorridor.reply, run, c.req.raw.headers);
    });
  },
});
