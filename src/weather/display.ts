import type { Formatters } from "@/units/format";
import type { Unit } from "@/units/preferences";
import { describeField } from "@/weather/grib/fieldNames";
import { isFieldQuantity, type NamedQuantity, type Quantity } from "@/weather/quantities";

type Units = Formatters["units"];

const fixed = (symbol: string, decimals: number): Unit => ({ symbol, scale: 1, decimals });

const DISPLAYS: Record<NamedQuantity, [title: string, unit: keyof Units | Unit]> = {
  wind: ["Wind", "wind"],
  gust: ["Gusts", "wind"],
  pressure: ["Pressure", "pressure"],
  waves: ["Waves", "height"],
  waveDirection: ["Wave direction", fixed("°", 0)],
  wavePeriod: ["Wave period", fixed("s", 1)],
  swell: ["Swell", "height"],
  swellDirection: ["Swell direction", fixed("°", 0)],
  swellPeriod: ["Swell period", fixed("s", 1)],
  current: ["Current", "speed"],
  precipitation: ["Precipitation", fixed("mm/h", 1)],
  cloud: ["Cloud", fixed("%", 0)],
  temperature: ["Air temperature", "temperature"],
  seaTemperature: ["Sea temperature", "temperature"],
  cape: ["CAPE", fixed("J/kg", 0)],
};

export function quantityTitle(quantity: Quantity): string {
  return isFieldQuantity(quantity) ? describeField(quantity).title : DISPLAYS[quantity][0];
}

/** Converts from what a sampler gives. A field's symbol is empty if we do not know its unit. */
export function quantityUnit(quantity: Quantity, units: Units): Unit {
  if (isFieldQuantity(quantity)) return fixed(describeField(quantity).symbol, 2);
  const unit = DISPLAYS[quantity][1];
  return typeof unit === "string" ? units[unit] : unit;
}
