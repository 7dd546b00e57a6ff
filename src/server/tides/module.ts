import { createHash } from "node:crypto";
import { readdirSync, statSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { findTideStations, getTidePrediction, type StationFacts } from "@/api/tides";
import { InputError, messageOf } from "@/bytes/errors";
import { runJob } from "@/jobs/runner";
import { diskSource } from "@/platform/nodeStorage";
import { serverModule } from "@/server/core/module";
import { Refusal } from "@/server/core/refusal";
import { bundledStations } from "@/server/tides/bundled";
import { predictorOf } from "@/tides/engine/predictor";
import type { TideStation } from "@/tides/engine/station";
import { harmonicSets, isNamedLikeHarmonics } from "@/tides/fileSets";
import { readHarmonics } from "@/tides/formats/harmonics";
import { stationsNear } from "@/tides/nearby";
import { tabulate } from "@/tides/prediction";

const tideSettings = z.object({
  FAIRLEAD_TIDE_DIR: z
    .string()
    .refine((dir) => statSync(dir, { throwIfNoEntry: false })?.isDirectory(), "must be a folder")
    .optional(),
});

/** Not the place in the file, which a new edition would give to another station. */
function lastingId({ kind, name, lat, lon }: TideStation): string {
  return createHash("sha256").update(`${kind} ${name} ${lat} ${lon}`).digest("hex").slice(0, 16);
}

function factsOf(station: TideStation): StationFacts {
  const { id, name, lat, lon, kind, datum, timeZone, floodDeg, ebbDeg } = station;
  return { id, name, lat, lon, kind, datum, timeZone, floodDeg, ebbDeg };
}

async function stationsIn(folder: string): Promise<TideStation[]> {
  const names = readdirSync(folder).filter(isNamedLikeHarmonics).sort();
  const files = names.map((name) => ({ name, source: diskSource(path.join(folder, name)) }));
  const byId = new Map<string, TideStation>();
  for (const set of harmonicSets(files)) {
    const stations = await runJob(readHarmonics(set)).catch((error) => {
      throw new InputError(`FAIRLEAD_TIDE_DIR: ${set[0].name}: ${messageOf(error)}`);
    });
    for (const station of stations) {
      const id = lastingId(station);
      if (!byId.has(id)) byId.set(id, { ...station, id });
    }
  }
  return [...byId.values()];
}

export const tidesModule = serverModule({
  name: "tides",
  settings: () => tideSettings,
  async start({ settings, handle }) {
    const folder = settings.FAIRLEAD_TIDE_DIR;
    let known = folder ? await stationsIn(folder) : undefined;
    const allStations = () => (known ??= bundledStations());

    handle(findTideStations, ({ query }) => {
      const stations = allStations();
      if (stations.length === 0) {
        throw new Refusal(503, "This server has no tide data. Import a harmonic file instead.");
      }
      return { stations: stationsNear(stations, query).map(factsOf) };
    });

    handle(getTidePrediction, ({ params: { stationId } }) => {
      const [station, another] = allStations().filter(({ id, code }) =>
        [id, code].includes(stationId),
      );
      if (!station) throw new Refusal(404, "The server has no such tide station.");
      if (another) throw new Refusal(409, "Several stations have this number. Search by place.");
      try {
        return tabulate(factsOf(station), predictorOf(station), Date.now());
      } catch (error) {
        throw error instanceof InputError ? new Refusal(503, error.message) : error;
      }
    });
  },
});
