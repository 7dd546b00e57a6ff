import { StyleSheet } from "react-native";
import { useSnapshot } from "valtio";

import { TimeSlider } from "@/map/components/TimeSlider";
import { useFormat } from "@/settings/hooks/useFormat";
import { Floating } from "@/ui/Floating";
import { spacing } from "@/ui/theme";
import { activeWeather, weatherChoice } from "@/weather/active";
import { ColourBar } from "@/weather/components/ColourBar";
import { WIND_SCALE } from "@/weather/layers/colourScale";

/** The colour bar and the time slider, while there is weather on the chart. */
export function WeatherBar({ compact }: { compact: boolean }) {
  const { units } = useFormat();
  const { times } = useSnapshot(activeWeather);
  const { colours, barbs } = useSnapshot(weatherChoice);
  if (times.length === 0 || !(colours || barbs)) return null;
  return (
    <Floating style={[styles.bar, !compact && styles.full]}>
      {colours && !compact && <ColourBar title="Wind" scale={WIND_SCALE} unit={units.wind} />}
      <TimeSlider times={times} compact={compact} />
    </Floating>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.xs, gap: 2 },
  full: { paddingTop: spacing.sm },
});
