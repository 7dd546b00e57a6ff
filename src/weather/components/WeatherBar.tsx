import { useCallback } from "react";
import { StyleSheet } from "react-native";
import { useSnapshot } from "valtio";

import { TimeSlider } from "@/map/components/TimeSlider";
import { useFormat } from "@/settings/hooks/useFormat";
import { Floating } from "@/ui/Floating";
import { spacing } from "@/ui/theme";
import { useJob } from "@/ui/useJob";
import { activeWeather, weatherChoice } from "@/weather/active";
import { ColourBar } from "@/weather/components/ColourBar";
import { WeatherSource } from "@/weather/components/WeatherSource";
import { quantityTitle, quantityUnit } from "@/weather/display";
import type { Forecast } from "@/weather/forecast";
import { useActiveForecast } from "@/weather/hooks/useActiveForecast";
import { quantitiesOf, shownLayers } from "@/weather/layers/choice";
import { FIXED_SCALES, scaleOf } from "@/weather/layers/scales";
import type { Quantity } from "@/weather/quantities";

/** The source, the colour bar and the time slider, while there is weather on the chart. */
export function WeatherBar({ compact }: { compact: boolean }) {
  const forecast = useActiveForecast();
  const { times } = useSnapshot(activeWeather);
  const layers = shownLayers(useSnapshot(weatherChoice), forecast);
  const [first] = quantitiesOf(layers);
  if (times.length === 0 || !first) return null;
  return (
    <Floating style={[styles.bar, !compact && styles.full]}>
      {!compact && <WeatherSource forecast={forecast} quantity={first} />}
      {layers.colours && !compact && <Legend forecast={forecast} quantity={layers.colours} />}
      <TimeSlider times={times} compact={compact} />
    </Floating>
  );
}

function Legend({ forecast, quantity }: { forecast: Forecast; quantity: Quantity }) {
  const { units } = useFormat();
  const { value, pending } = useJob(
    useCallback(() => scaleOf(forecast, quantity), [forecast, quantity]),
  );
  const scale = FIXED_SCALES[quantity] ?? (pending ? undefined : value);
  if (!scale) return null;
  return (
    <ColourBar title={quantityTitle(quantity)} scale={scale} unit={quantityUnit(quantity, units)} />
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xs, gap: 2 },
  full: { paddingTop: 6 },
});
