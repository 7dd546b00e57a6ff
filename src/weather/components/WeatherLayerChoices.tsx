import { useSnapshot } from "valtio";

import { ChoiceRow } from "@/ui/ChoiceRow";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { changeWeatherChoice, weatherChoice } from "@/weather/active";
import { quantityTitle } from "@/weather/display";
import type { Forecast } from "@/weather/forecast";
import { useActiveForecast } from "@/weather/hooks/useActiveForecast";
import { ARROW_QUANTITIES, isDirection, layersFor, shownLayers } from "@/weather/layers/choice";
import type { Quantity } from "@/weather/quantities";

const NONE = { value: null, label: "None" };
const ARROW_LABELS = { current: "Current", waveDirection: "Waves", swellDirection: "Swell" };

/** Offers the layers that a forecast has: by default, the one on the chart. */
export function WeatherLayerChoices(props: { forecast?: Forecast }) {
  const onChart = useActiveForecast();
  const forecast = props.forecast ?? onChart;
  const shown = shownLayers(useSnapshot(weatherChoice), forecast);
  const offered = forecast.quantities();
  if (offered.length === 0) {
    return (
      <Section title="Weather" padded>
        <Text tone="secondary">Add a weather file to see its layers here.</Text>
      </Section>
    );
  }
  const colours = offered.filter((quantity) => !isDirection(quantity));
  const arrows = ARROW_QUANTITIES.filter((quantity) => offered.includes(quantity));
  const chooseColours = (quantity: Quantity | null) =>
    changeWeatherChoice(quantity ? layersFor(quantity, forecast) : { colours: null });
  return (
    <Section title="Weather">
      {colours.length > 0 && (
        <ChoiceRow
          title="Colours"
          options={[NONE, ...colours.map((value) => ({ value, label: quantityTitle(value) }))]}
          value={shown.colours}
          onChange={chooseColours}
        />
      )}
      {offered.includes("wind") && (
        <SwitchRow
          title="Wind barbs"
          value={shown.barbs}
          onChange={(barbs) => changeWeatherChoice({ barbs })}
        />
      )}
      {arrows.length > 0 && (
        <ChoiceRow
          title="Arrows"
          options={[NONE, ...arrows.map((value) => ({ value, label: ARROW_LABELS[value] }))]}
          value={shown.arrows}
          // The colours too, since a stand-in for absent ones would bring its arrows back.
          onChange={(value) => changeWeatherChoice({ colours: shown.colours, arrows: value })}
        />
      )}
      {offered.includes("pressure") && (
        <SwitchRow
          title="Isobars"
          value={shown.isobars}
          onChange={(isobars) => changeWeatherChoice({ isobars })}
        />
      )}
    </Section>
  );
}
