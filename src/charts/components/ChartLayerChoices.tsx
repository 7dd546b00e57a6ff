import { useSnapshot } from "valtio";

import { SafetyDepthSection } from "@/charts/components/SafetyDepthSection";
import { chartChoice } from "@/charts/style";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";

const SWITCHES = [
  ["soundings", "Soundings"],
  ["lights", "Lights"],
  ["names", "Names"],
  ["outlines", "Chart outlines"],
] as const;

export function ChartLayerChoices() {
  const choice = useSnapshot(chartChoice);
  return (
    <>
      <Section title="Charts">
        {SWITCHES.map(([key, title]) => (
          <SwitchRow
            key={key}
            title={title}
            value={choice[key]}
            onChange={(on) => (chartChoice[key] = on)}
          />
        ))}
      </Section>
      <SafetyDepthSection title="Safe water" />
    </>
  );
}
