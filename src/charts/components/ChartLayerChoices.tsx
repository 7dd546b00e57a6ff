import { router } from "expo-router";
import { useSnapshot } from "valtio";

import { OverlayChoices } from "@/charts/components/OverlayChoices";
import { SafetyDepthSection } from "@/charts/components/SafetyDepthSection";
import { chartChoice } from "@/charts/style";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";

const SWITCHES = [
  ["soundings", "Soundings"],
  ["lights", "Lights"],
  ["names", "Names"],
  ["outlines", "Chart outlines"],
  ["margins", "Raster margins"],
] as const;

const PREFERENCES = [
  { value: "scale", label: "Best scale" },
  { value: "vector", label: "Vector" },
  { value: "raster", label: "Raster" },
] as const;

export function ChartLayerChoices() {
  const choice = useSnapshot(chartChoice);
  return (
    <>
      <Section title="Charts">
        <Row
          title="Charts here"
          subtitle="Read their facts or pin one"
          chevron
          onPress={() => router.push("/charts/here")}
        />
        <ChoiceRow
          title="Prefer"
          options={PREFERENCES}
          value={choice.prefer}
          onChange={(prefer) => (chartChoice.prefer = prefer)}
        />
        {SWITCHES.map(([key, title]) => (
          <SwitchRow
            key={key}
            title={title}
            value={choice[key]}
            onChange={(on) => (chartChoice[key] = on)}
          />
        ))}
      </Section>
      <OverlayChoices />
      <SafetyDepthSection title="Safe water" />
    </>
  );
}
