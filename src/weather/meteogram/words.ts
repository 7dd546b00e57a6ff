import type { Formatters } from "@/units/format";
import { DASH } from "@/units/missing";
import { toUnit } from "@/units/preferences";
import { formatQuantity } from "@/units/quantities";
import { quantityTitle, quantityUnit } from "@/weather/display";
import type { Origin } from "@/weather/forecast";
import { PANELS } from "@/weather/meteogram/panels";
import type { PointSeries } from "@/weather/meteogram/series";
import type { PointReading } from "@/weather/point";
import type { NamedQuantity, Quantity } from "@/weather/quantities";

export const describeOrigin = (origin: Origin, format: Formatters) =>
  describeOrigins([origin], format);

/** A file that holds several runs is named once. */
export function describeOrigins(origins: readonly Origin[], format: Formatters): string {
  const words = origins.map((origin) => {
    const runs = origins.filter(({ id }) => id === origin.id);
    return `${origin.name}, run ${runs.map(({ runTimeMs }) => format.age(runTimeMs)).join(" and ")}`;
  });
  return Array.from(new Set(words)).join("; ");
}

/** Current is named by where it goes, and wind and waves by where they come from. */
const senseOf = (quantity: Quantity) => (quantity === "current" ? "to" : "from");

const DIRECTED_BY: Partial<Record<Quantity, Quantity>> = {
  wind: "wind",
  current: "current",
  waves: "waveDirection",
};

function bearingsOf({ tracks }: PointSeries, quantity: Quantity): number[] | undefined {
  const directed = DIRECTED_BY[quantity];
  const turnDeg = senseOf(quantity) === "to" ? 0 : 180;
  return directed && tracks[directed]?.towardsDeg?.map((deg) => deg + turnDeg);
}

function describe(quantity: Quantity, value: number, deg: number, format: Formatters): string {
  const size = formatQuantity(value, quantityUnit(quantity, format.units));
  return size !== DASH && Number.isFinite(deg)
    ? `${size} ${senseOf(quantity)} ${format.bearing(deg)}`
    : size;
}

/** Such as "12.0 kn from 240°". */
export function describeSample(
  series: PointSeries,
  quantity: Quantity,
  i: number,
  format: Formatters,
) {
  const value = series.tracks[quantity]?.values[i] ?? NaN;
  return describe(quantity, value, bearingsOf(series, quantity)?.[i] ?? NaN, format);
}

/** A row for each of the given samples, and a column for each quantity and direction. */
export function tableOf(series: PointSeries, samples: readonly number[], format: Formatters) {
  const header = ["Time"];
  const rows = samples.map((i) => [format.time(series.times[i])]);
  const addColumn = (title: string, cell: (i: number) => string) => {
    header.push(title);
    samples.forEach((i, row) => rows[row].push(cell(i)));
  };
  for (const quantity of PANELS.flatMap((panel) => panel.quantities)) {
    const values = series.tracks[quantity]?.values;
    if (!values) continue;
    const unit = quantityUnit(quantity, format.units);
    addColumn(`${quantityTitle(quantity)} ${unit.symbol}`, (i) =>
      format.number(toUnit(values[i], unit), unit.decimals),
    );
    const bearings = bearingsOf(series, quantity);
    const sense = senseOf(quantity) === "to" ? "Sets to" : "From";
    if (bearings) addColumn(sense, (i) => format.bearing(bearings[i]));
  }
  return { header, rows };
}

/** Every value of a reading but the wind, with the file that gave it. */
export function readingRows(reading: PointReading, format: Formatters) {
  const values: Record<Exclude<NamedQuantity, "wind">, number | null | undefined> = {
    gust: reading.gustKn,
    pressure: reading.pressureHpa,
    waves: reading.waveHeightM,
    waveDirection: reading.waveDirectionDeg,
    wavePeriod: reading.wavePeriodS,
    swell: reading.swellHeightM,
    swellDirection: reading.swellDirectionDeg,
    swellPeriod: reading.swellPeriodS,
    current: reading.current?.speedKn,
    precipitation: reading.rainMmH,
    cloud: reading.cloudPercent,
    temperature: reading.temperatureC,
    seaTemperature: reading.seaTemperatureC,
    cape: reading.capeJKg,
  };
  return (Object.keys(values) as (keyof typeof values)[]).flatMap((quantity) => {
    const [value, origin] = [values[quantity] ?? NaN, reading.origins[quantity]];
    if (!origin) return [];
    const setDeg = quantity === "current" && value > 0 ? reading.current?.setDeg : undefined;
    const text = quantity.endsWith("Direction")
      ? `from ${format.bearing(value)}`
      : describe(quantity, value, setDeg ?? NaN, format);
    return { title: quantityTitle(quantity), value: text, source: describeOrigin(origin, format) };
  });
}
