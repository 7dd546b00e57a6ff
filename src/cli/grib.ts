import { InputError } from "@/bytes/errors";
import { openGrib } from "@/cli/gribFile";
import { aboutFile, columns, printResult, runWithProgress } from "@/cli/output";
import type { GeoPoint } from "@/geo/position";
import { quantityTitle } from "@/weather/display";
import { Forecast, type ForecastFile } from "@/weather/forecast";
import { fieldStatistics } from "@/weather/grib/statistics";
import { membersOf, otherFieldsOf, summariseGrib } from "@/weather/grib/summary";
import { readPoint } from "@/weather/point";
import type { Quantity } from "@/weather/quantities";

const isoTime = (timeMs: number) => new Date(timeMs).toISOString().replace(".000Z", "Z");
const shortest = (value: number | null) => (value === null ? "none" : `${+value.toPrecision(7)}`);
const bearing = (deg: number) => `${String(Math.round(deg) % 360).padStart(3, "0")}°`;

export async function printInfo(path: string, options: { json?: boolean }): Promise<void> {
  const { index } = await openGrib(path);
  const { runTimeMs, validTimesMs, ...summary } = summariseGrib(index);
  const contents = { otherFields: otherFieldsOf(index), members: membersOf(index) };
  const times = validTimesMs.map(isoTime);
  const [south, west, north, east] = summary.bbox.map(shortest);
  printResult(
    options,
    { ...summary, ...contents, runTime: isoTime(runTimeMs), validTimes: times },
    (info) =>
      columns([
        ["Model", info.isGreatCircle ? `${info.model}, great circle` : info.model],
        ["Run", info.runTime],
        ["Valid", `${times[0]} to ${times[times.length - 1]}`],
        ["Steps", `${times.length}`],
        ["Area", `latitude ${south} to ${north}, longitude ${west} to ${east}`],
        ["Layers", info.layers.join(", ") || "none"],
        ["Fields", `${info.fields}`],
        ...(info.members.length > 0 ? [["Members", info.members.join(", ")]] : []),
        ...info.otherFields.map((field, i) => [i === 0 ? "Other" : "", quantityTitle(field)]),
      ]),
  );
}

export async function printPoint(
  paths: string[],
  options: { at: GeoPoint; time: number; member?: number; json?: boolean },
): Promise<void> {
  const files: ForecastFile[] = [];
  for (const path of paths) {
    files.push({ ...(await openGrib(path)), ensembleChoice: options.member });
  }
  const forecast = new Forecast(files);
  const { member } = options;
  if (member !== undefined && !forecast.members().some(({ choices }) => choices.includes(member))) {
    throw new InputError(`No file is an ensemble with a member ${member}.`);
  }
  const { origins, ...point } = await aboutFile(paths.join(", "), () =>
    runWithProgress("Unpacking", readPoint(forecast, options.at, options.time)),
  );
  const { wind, current } = point;
  const amount = (value: number | null, unit: string) =>
    value === null ? null : `${value.toFixed(1)} ${unit}`;
  const from = (deg: number | null) => (deg === null ? null : `from ${bearing(deg)}`);
  const lines: [Quantity, string | null][] = [
    ["wind", wind && `${amount(wind.speedKn, "kn")} from ${bearing(wind.directionDeg)}`],
    ["gust", amount(point.gustKn, "kn")],
    ["pressure", amount(point.pressureHpa, "hPa")],
    ["waves", amount(point.waveHeightM, "m")],
    ["waveDirection", from(point.waveDirectionDeg)],
    ["wavePeriod", amount(point.wavePeriodS, "s")],
    ["swell", amount(point.swellHeightM, "m")],
    ["swellDirection", from(point.swellDirectionDeg)],
    ["swellPeriod", amount(point.swellPeriodS, "s")],
    ["current", current && `${amount(current.speedKn, "kn")} towards ${bearing(current.setDeg)}`],
    ["precipitation", amount(point.rainMmH, "mm/h")],
    ["cloud", amount(point.cloudPercent, "%")],
    ["temperature", amount(point.temperatureC, "°C")],
    ["seaTemperature", amount(point.seaTemperatureC, "°C")],
    ["cape", amount(point.capeJKg, "J/kg")],
  ];
  const names = Object.fromEntries(
    Object.entries(origins).map(([key, origin]) => [key, origin?.name]),
  );
  printResult(options, { ...point, files: names, isSample: forecast.isSample }, () => [
    ...(forecast.isSample ? ["Sample: not a real forecast"] : []),
    ...columns(lines.map(([name, text]) => [name, text ?? "no data", names[name] ?? ""])),
  ]);
}

export async function printField(
  path: string,
  options: { index: number; at?: GeoPoint[]; json?: boolean },
): Promise<void> {
  const { index } = await openGrib(path);
  const { at = [] } = options;
  const field = index.fields[options.index];
  const statistics = await aboutFile(path, () => {
    if (!field) throw new InputError(`Its fields run from 0 to ${index.fields.length - 1}.`);
    return runWithProgress("Unpacking", fieldStatistics(index, field, at));
  });
  const { code, levelType, level, validTimeMs } = field.product;
  const result = { code, levelType, level, validTime: isoTime(validTimeMs), ...statistics };
  printResult(options, result, () =>
    columns([
      ["Parameter", `${code.join(".")} at level ${level} of type ${levelType}`],
      ["Valid", result.validTime],
      ["Points", `${result.count}, ${result.missing} missing`],
      ["Minimum", shortest(result.min)],
      ["Maximum", shortest(result.max)],
      ["Mean", shortest(result.mean)],
      ...at.map(({ lat, lon }, i) => [
        `${shortest(lat)},${shortest(lon)}`,
        shortest(result.values[i]),
      ]),
    ]),
  );
}
