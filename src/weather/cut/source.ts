import { FORECAST_PARAMS, type ForecastModel } from "@/api/forecasts";
import { InputError } from "@/bytes/errors";
import { bboxUnion } from "@/geo/bbox";
import { DAY_MS, HOUR_MS } from "@/units/measures";
import { quantitiesOf } from "@/weather/cut/products";
import { Forecast } from "@/weather/forecast";
import type { GribIndex } from "@/weather/grib/field";
import { modelName } from "@/weather/grib/models";
import { seriesOf } from "@/weather/grib/series";
import type { FieldToWrite } from "@/weather/grib/writer";

const RESOLUTIONS_DEG = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2];
const STEPS_H = [0.25, 0.5, 1, 3, 6, 12, 24];

/** A run that can be cut. */
export interface CutSource {
  model: ForecastModel;
  forecast: Forecast;
  /** What every message says of where it came from. */
  origin: Pick<FieldToWrite, "runTimeMs" | "centre" | "process" | "mark">;
}

/** Works out what a run can offer from its fields. It is named after its model unless told. */
export function cutSourceOf(index: GribIndex, id: string, name?: string): CutSource {
  const forecast = new Forecast([{ id, name: id, index }]);
  const has = (quantity: Parameters<typeof seriesOf>[1]) =>
    forecast.validTimes(quantity).length > 0;
  const params = FORECAST_PARAMS.filter(has);
  if (params.length === 0) throw new InputError("It holds no weather that can be offered.");

  // The first parameter, which is wind if there is any, speaks for the run.
  const series = seriesOf(index, params[0]);
  const fields = series.flatMap(({ steps }) => steps.map(({ x }) => x));
  const runTimeMs = Math.max(...series.map((each) => each.runTimeMs));
  const timesMs = forecast.validTimes(params[0]);
  const [fromMs, toMs] = [timesMs[0], timesMs[timesMs.length - 1]];
  const gapsH = timesMs.slice(1).map((timeMs, at) => (timeMs - timesMs[at]) / HOUR_MS);
  const finestDeg = Math.min(...fields.map(({ grid }) => grid.spacingDeg));
  const { isSample } = forecast;
  const [{ centre, product }] = fields;
  return {
    forecast,
    origin: { runTimeMs, centre, process: product.process, mark: isSample ? "sample" : undefined },
    model: {
      id,
      name: isSample ? "Sample" : (name ?? modelName([fields[0]])),
      isSample,
      bbox: fields.map(({ grid }) => grid.bbox).reduce((a, b) => bboxUnion(a, b)),
      resolutions: fromNearest(RESOLUTIONS_DEG, finestDeg),
      steps: fromNearest(STEPS_H, Math.min(24, ...gapsH)),
      days: Math.max(1, Math.ceil((toMs - fromMs) / DAY_MS)),
      params,
      layers: params.flatMap(quantitiesOf).filter(has),
      run: new Date(runTimeMs).toISOString(),
      from: new Date(fromMs).toISOString(),
      to: new Date(toMs).toISOString(),
    },
  };
}

/** The choice nearest to the source's own, and the coarser ones. Finer ones would add nothing. */
function fromNearest(choices: number[], own: number): number[] {
  const misfits = choices.map((choice) => Math.abs(Math.log(choice / own)));
  return choices.slice(misfits.indexOf(Math.min(...misfits)));
}
