import type { Forecast } from "@/weather/forecast";
import { sortedTimes } from "@/weather/grib/summary";
import type { Quantity } from "@/weather/quantities";

export const ARROW_QUANTITIES = ["current", "waveDirection", "swellDirection"] as const;
type ArrowQuantity = (typeof ARROW_QUANTITIES)[number];

export interface WeatherLayers {
  colours: Quantity | null;
  barbs: boolean;
  arrows: ArrowQuantity | null;
  isobars: boolean;
}

export const DEFAULT_LAYERS: Readonly<WeatherLayers> = {
  colours: "wind",
  barbs: true,
  arrows: null,
  isobars: true,
};

const OWN_ARROWS: Partial<Record<Quantity, ArrowQuantity>> = {
  current: "current",
  waves: "waveDirection",
  wavePeriod: "waveDirection",
  waveDirection: "waveDirection",
  swell: "swellDirection",
  swellPeriod: "swellDirection",
  swellDirection: "swellDirection",
};

/** Directions are drawn as arrows, never as colours. */
export function isDirection(quantity: Quantity): boolean {
  return quantity === "waveDirection" || quantity === "swellDirection";
}

export function isVector(quantity: Quantity): boolean {
  return quantity === "wind" || quantity === "current" || isDirection(quantity);
}

/** The change that shows a quantity. Those of the sea bring their own arrows in place of barbs. */
export function layersFor(quantity: Quantity, forecast: Forecast): Omit<WeatherLayers, "isobars"> {
  const own = OWN_ARROWS[quantity];
  const arrows = own && forecast.timeRange(own) ? own : null;
  return { colours: isDirection(quantity) ? null : quantity, arrows, barbs: !arrows };
}

/** What a forecast shows when nothing says otherwise. */
export function firstLayers(forecast: Forecast): Partial<WeatherLayers> {
  const all = forecast.quantities();
  const first = all.find((each) => !isDirection(each)) ?? all[0];
  return first ? layersFor(first, forecast) : {};
}

/** The choice, less what the forecast lacks. A colour field that it lacks gives way to its first. */
export function shownLayers(choice: WeatherLayers, forecast: Forecast): WeatherLayers {
  const has = (quantity: Quantity) => forecast.timeRange(quantity) !== undefined;
  const { colours, barbs, arrows, isobars } = choice;
  const stand = colours && !has(colours) ? firstLayers(forecast) : { colours };
  return {
    colours: stand.colours ?? null,
    barbs: barbs && has("wind"),
    arrows: arrows && has(arrows) ? arrows : (stand.arrows ?? null),
    isobars: isobars && has("pressure"),
  };
}

/** The one that says most about the picture comes first. */
export function quantitiesOf({ colours, barbs, arrows, isobars }: WeatherLayers): Quantity[] {
  const all = [colours, barbs && "wind", arrows, isobars && "pressure"] as const;
  return Array.from(new Set(all.flatMap((quantity) => quantity || [])));
}

/** Every step of the layers, and the start of a first step that covers an interval. */
export function timesOf(layers: WeatherLayers, forecast: Forecast): number[] {
  return sortedTimes(
    quantitiesOf(layers).flatMap((quantity) =>
      forecast.validTimes(quantity).concat(forecast.timeRange(quantity)?.fromMs ?? []),
    ),
  );
}
