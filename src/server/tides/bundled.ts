import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";

import { generatedPath } from "@/platform/generated";
import type { HarmonicModel, OffsetModel, TideStation } from "@/tides/engine/station";

type Stored<M> = M extends OffsetModel ? Omit<M, "reference"> & { reference: number } : number;

/** The file that scripts/tides makes. A number for a model is a place in `references`. */
export interface StationFile {
  table: {
    firstYear: number;
    years: number;
    speedsDegPerHour: number[];
    equilibriumDeg: number[];
    nodeFactors: number[];
  };
  references: Pick<HarmonicModel, "mean" | "terms">[];
  stations: (Omit<TideStation, "model"> & { model: Stored<TideStation["model"]> })[];
}

/** The stations that come with the server. Their phases are for Greenwich. */
export function bundledStations(): TideStation[] {
  const packed = readFileSync(generatedPath("tide-stations.json.gz"));
  const file: StationFile = JSON.parse(gunzipSync(packed).toString());
  const table = {
    ...file.table,
    speedsDegPerHour: Float64Array.from(file.table.speedsDegPerHour),
    equilibriumDeg: Float64Array.from(file.table.equilibriumDeg),
    nodeFactors: Float64Array.from(file.table.nodeFactors),
  };
  const references = file.references.map((own): HarmonicModel => ({
    type: "harmonic",
    table,
    zoneMinutes: 0,
    isSquared: false,
    ...own,
  }));
  return file.stations.map(({ model, ...facts }) => ({
    ...facts,
    model:
      typeof model === "number"
        ? references[model]
        : { ...model, reference: references[model.reference] },
  }));
}
