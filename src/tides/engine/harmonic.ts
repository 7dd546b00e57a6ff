import { InputError } from "@/bytes/errors";
import { RADIANS } from "@/geo/position";
import type { ConstituentTable, HarmonicModel } from "@/tides/engine/station";
import { HOUR_MS, MINUTE_MS } from "@/units/measures";

export type Curve = (timeMs: number) => number;

/** The yearly tables step at New Year, which could double or hide an event, so years are blended. */
const BLEND_MS = HOUR_MS;

const yearOf = (timeMs: number) => new Date(timeMs).getUTCFullYear();
const startOf = (year: number) => Date.UTC(year, 0, 1);

export function checkCovered({ firstYear, years }: ConstituentTable, timeMs: number): void {
  if (timeMs >= startOf(firstYear) && timeMs < startOf(firstYear + years)) return;
  const span = `${firstYear} to ${firstYear + years - 1}`;
  throw new InputError(`The harmonic file covers ${span}, so it cannot predict ${yearOf(timeMs)}.`);
}

/** The station's value at any time. The caller checks that the tables cover it. */
export function harmonicCurve(model: HarmonicModel): Curve {
  const { firstYear, years } = model.table;
  const lastYear = firstYear + years - 1;
  const sums = new Map<number, Curve>();
  const sumFor = (year: number) => {
    if (!sums.has(year)) sums.set(year, yearSum(model, year));
    return sums.get(year)!;
  };
  let [year, startMs, endMs] = [0, 0, 0];
  let sum: Curve;

  const blend = (other: number, awayMs: number, timeMs: number) => {
    const weight = (1 - Math.sin(((awayMs / BLEND_MS) * Math.PI) / 2)) / 2;
    return sum(timeMs) * (1 - weight) + sumFor(other)(timeMs) * weight;
  };

  return (timeMs) => {
    if (!(timeMs >= startMs && timeMs < endMs)) {
      // A search may look a moment past the tables to bracket an event inside them.
      year = Math.min(Math.max(yearOf(timeMs), firstYear), lastYear);
      [startMs, endMs, sum] = [startOf(year), startOf(year + 1), sumFor(year)];
    }
    let value: number;
    if (timeMs - startMs < BLEND_MS && year > firstYear)
      value = blend(year - 1, timeMs - startMs, timeMs);
    else if (endMs - timeMs < BLEND_MS && year < lastYear)
      value = blend(year + 1, endMs - timeMs, timeMs);
    else value = sum(timeMs);
    return model.mean + (model.isSquared ? Math.sign(value) * Math.sqrt(Math.abs(value)) : value);
  };
}

function yearSum({ table, terms, zoneMinutes }: HarmonicModel, year: number): Curve {
  const waves = new Float64Array(terms.length);
  for (let i = 0; i < terms.length; i += 3) {
    const cell = terms[i] * table.years + year - table.firstYear;
    waves[i] = terms[i + 1] * table.nodeFactors[cell];
    waves[i + 1] = (table.speedsDegPerHour[terms[i]] * RADIANS) / HOUR_MS;
    waves[i + 2] = (table.equilibriumDeg[cell] - terms[i + 2]) * RADIANS;
  }
  const originMs = startOf(year) - zoneMinutes * MINUTE_MS;
  const { length } = waves;
  return (timeMs) => {
    const ms = timeMs - originMs;
    let sum = 0;
    for (let i = 0; i < length; i += 3)
      sum += waves[i] * Math.cos(waves[i + 1] * ms + waves[i + 2]);
    return sum;
  };
}
