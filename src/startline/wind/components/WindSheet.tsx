import { useSnapshot } from "valtio";
import { changeWindChoice } from "@/startline/wind/actions";
import { windChoice } from "@/startline/wind/choice";
import { BiasSummary } from "@/startline/wind/components/BiasCard";
import { CloseHauledSection } from "@/startline/wind/components/CloseHauledSection";
import { CurrentSection } from "@/startline/wind/components/CurrentSection";
import { ShiftPlot } from "@/startline/wind/components/ShiftPlot";
import { WindSources } from "@/startline/wind/components/WindSources";
import { startWind } from "@/startline/wind/store";
import { Section } from "@/ui/Section";
import { Segments } from "@/ui/Segments";
import { Sheet } from "@/ui/Sheet";

const STARTS = [
  { value: "upwind", label: "Upwind start" },
  { value: "downwind", label: "Downwind start" },
] as const;

export function WindSheet() {
  const choice = useSnapshot(windChoice);
  // The controls read the real boat, which must not be measured against a practice wind.
  if (useSnapshot(startWind).source === "practice") {
    return (
      <Sheet title="Wind and bias" parent="/startline">
        <Section padded footer="Practice has its own wind. Yours comes back when you end it.">
          <BiasSummary />
        </Section>
      </Sheet>
    );
  }
  return (
    <Sheet title="Wind and bias" parent="/startline" detent="full">
      <Section padded>
        <BiasSummary />
        <Segments
          title="Start"
          options={STARTS}
          value={choice.start}
          onChange={(start) => changeWindChoice({ start })}
        />
      </Section>
      <ShiftPlot />
      <WindSources />
      <CurrentSection />
      <CloseHauledSection />
    </Sheet>
  );
}
