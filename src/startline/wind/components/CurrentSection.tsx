import { useSnapshot } from "valtio";
import { useFormat } from "@/settings/hooks/useFormat";
import { changeWindChoice, typeCurrent } from "@/startline/wind/actions";
import { type CurrentSource, windChoice } from "@/startline/wind/choice";
import { FigureField } from "@/startline/wind/components/FigureField";
import { startCurrent } from "@/startline/wind/store";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Section } from "@/ui/Section";

const SOURCES = [
  { value: "none", label: "None" },
  { value: "instruments", label: "Instruments" },
  { value: "typed", label: "Typed in" },
] as const;

const WHY_UNKNOWN: Record<CurrentSource, string> = {
  none: "Close-hauled times and laylines allow for no current.",
  instruments: "No current is allowed for. It needs a fix, a heading and speed through the water.",
  typed: "No current is allowed for. Type today's set and drift.",
};

export function CurrentSection() {
  const format = useFormat();
  const choice = useSnapshot(windChoice, { sync: true });
  const { setDeg, driftKn, source } = useSnapshot(startCurrent);
  const age = source === "typed" ? `typed at ${format.time(choice.currentTakenMs)}` : "live";
  const known = `${format.speed(driftKn)} towards ${format.bearing(setDeg)}, ${age}.`;
  return (
    <Section title="Current" footer={driftKn === null ? WHY_UNKNOWN[source] : known}>
      <ChoiceRow<CurrentSource>
        title="Source"
        options={SOURCES}
        value={source}
        onChange={(currentSource) => changeWindChoice({ currentSource })}
      />
      {source === "typed" && (
        <FigureField
          figure="setDeg"
          label="Set, towards"
          value={choice.setDeg}
          onChange={(value) => typeCurrent({ setDeg: value })}
        />
      )}
      {source === "typed" && (
        <FigureField
          figure="driftKn"
          label="Drift"
          value={choice.driftKn}
          onChange={(value) => typeCurrent({ driftKn: value })}
        />
      )}
    </Section>
  );
}
