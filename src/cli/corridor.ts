import { writeFile } from "node:fs/promises";

import { FORECAST_PARAMS, type ForecastParam } from "@/api/forecasts";
import { InputError } from "@/bytes/errors";
import { openGrib } from "@/cli/gribFile";
import { aboutFile, columns, printResult, runWithProgress } from "@/cli/output";
import type { GeoPoint } from "@/geo/position";
import { cutSourceOf, type CutSource } from "@/weather/cut/source";
import { cutCorridor } from "@/weather/greatCircle/cutCorridor";

interface CorridorOptions {
  via: GeoPoint[];
  out: string;
  halfWidthNm: number;
  resolution?: number;
  stepHours?: number;
  days?: number;
  params: string;
  speedRange?: [number, number];
  departure?: number;
  keepStart?: boolean;
  outerPressure?: boolean;
  maxBytes?: number;
  json?: boolean;
}

export async function writeCorridor(paths: string[], options: CorridorOptions): Promise<void> {
  const { via, halfWidthNm, resolution, days, outerPressure, maxBytes } = options;
  const params = options.params.split(",").map(paramNamed);
  const sources: CutSource[] = [];
  for (const path of new Set(paths)) {
    const { index } = await openGrib(path);
    sources.push(await aboutFile(path, () => cutSourceOf(index, path)));
  }
  const firstTimeMs = Math.max(...sources.map(({ model }) => Date.parse(model.from)));
  const following = options.speedRange && {
    speedRangeKn: options.speedRange,
    departureMs: options.departure ?? firstTimeMs,
    keepsStart: options.keepStart,
  };
  const request = {
    corridor: { via, halfWidthNm, departureMs: options.departure, ...following },
    models: sources.map(({ model }) => model.id),
    step: options.stepHours,
    ...{ resolution, days, params, outerPressure, maxBytes },
  };
  const { bytes, chosen } = await aboutFile(paths.join(", "), () =>
    runWithProgress("Cutting", cutCorridor(request, sources)),
  );
  await aboutFile(options.out, () => writeFile(options.out, bytes));
  printResult(options, { bytes: bytes.length, halfWidthNm, ...chosen }, (file) =>
    columns([
      ["Size", `${file.bytes} bytes`],
      ["Width", `${halfWidthNm} nm either side`],
      ["Holds", file.summary],
    ]),
  );
}

function paramNamed(name: string): ForecastParam {
  const param = FORECAST_PARAMS.find((each) => each.toLowerCase() === name.trim().toLowerCase());
  if (!param) throw new InputError(`"${name}" is not one of ${FORECAST_PARAMS.join(", ")}.`);
  return param;
}
