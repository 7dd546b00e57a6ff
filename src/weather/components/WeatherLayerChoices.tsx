import { useSnapshot } from "valtio";

import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { changeWeatherChoice, weatherChoice } from "@/weather/active";
import type { Forecast } from "@/weather/forecast";

export function WeatherLayerChoices(_: { forecast?: Forecast }) {
  const { colours, barbs } = useSnapshot(weatherChoice);
  return (
    <Section title="Weather">
      <SwitchRow
        title="Wind colours"
        value={colours}
        onChange={(on) => changeWeatherChoice({ colours: on })}
      />
      <SwitchRow
        title="Wind barbs"
        value={barbs}
        onChange={(on) => changeWeatherChoice({ barbs: on })}
      />
    </Section>
  );
}
