import { type Bbox, bboxUnion } from "@/geo/bbox";
import { type GribIndex, isUsable } from "@/weather/grib/field";
import { fieldQuantityOf } from "@/weather/grib/fieldNames";
import { hasMark } from "@/weather/grib/marks";
import { modelName } from "@/weather/grib/models";
import { onceEach } from "@/weather/grib/once";
import { seriesOf } from "@/weather/grib/series";
import { descriptionOf } from "@/weather/greatCircle/section";
import { type FieldQuantity, QUANTITIES, type Quantity } from "@/weather/quantities";

export interface GribSummary {
  fields: number;
  model: string;
  /** The newest, if the file holds several runs. */
  runTimeMs: number;
  validTimesMs: number[];
  bbox: Bbox;
  layers: Quantity[];
  isGreatCircle: boolean;
  isSample: boolean;
  warnings: string[];
}

export function summariseGrib(index: GribIndex): GribSummary {
  const usable = index.fields.filter(isUsable);
  const isSample = isSampleGrib(index);
  return {
    fields: index.fields.length,
    model: isSample ? "Sample" : descriptionOf(index)?.models.join(" + ") || modelName(usable),
    runTimeMs: usable.reduce((newest, field) => Math.max(newest, field.runTimeMs), -Infinity),
    validTimesMs: sortedTimes(usable.map((field) => field.product.validTimeMs)),
    bbox: gribBbox(index),
    layers: QUANTITIES.filter((quantity) => seriesOf(index, quantity).length > 0),
    isGreatCircle: usable.some((field) => hasMark(field, "greatCircle")),
    isSample,
    warnings: [...index.warnings],
  };
}

/** The fields that no named quantity reads, in file order. */
export const otherFieldsOf = onceEach((index: GribIndex): readonly FieldQuantity[] => {
  const steps = QUANTITIES.flatMap((each) => seriesOf(index, each)).flatMap(({ steps }) => steps);
  const read = new Set(steps.flatMap(({ x, y = x }) => [x, y]).map(fieldQuantityOf));
  const all = new Set(index.fields.filter(isUsable).map(fieldQuantityOf));
  return Array.from(all).filter((quantity) => !read.has(quantity));
});

/** The members' numbers in order. None if there is nothing to choose between. */
export function membersOf({ fields }: GribIndex): number[] {
  const members = new Set(fields.filter(isUsable).flatMap(({ product }) => product.member ?? []));
  const hasMean = fields.some(({ product: { derivation = Infinity } }) => derivation <= 1);
  return members.size > 1 || hasMean ? Array.from(members).sort((a, b) => a - b) : [];
}

export function isSampleGrib(index: GribIndex): boolean {
  return index.fields.some(
    (field) => hasMark(field, "sample") || hasMark(field, "greatCircleSample"),
  );
}

export function gribBbox(index: GribIndex): Bbox {
  const grids = new Set(index.fields.filter(isUsable).map((field) => field.grid));
  return Array.from(grids, (grid) => grid.bbox).reduce((a, b) => bboxUnion(a, b));
}

/** In order, each once. */
export function sortedTimes(timesMs: readonly number[]): number[] {
  return Array.from(new Set(timesMs)).sort((a, b) => a - b);
}
