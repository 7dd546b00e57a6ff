import { useSnapshot } from "valtio";

import { useFormat } from "@/settings/hooks/useFormat";
import { IconButton } from "@/ui/IconButton";
import { NumberField } from "@/ui/NumberField";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { HOUR_MS } from "@/units/measures";
import { changeDraft, corridorDraft, SPEED_KN } from "@/weather/greatCircle/ask/draft";

const DEPARTURE_STEP_MS = 6 * HOUR_MS;

interface Props {
  nowMs: number;
  polarName: string;
  suggestedKn: { slowest: number; fastest: number };
}

export function FollowSection({ nowMs, polarName, suggestedKn }: Props) {
  const format = useFormat();
  const { followsBoat, keepsStart, departureMs, speedsKn } = useSnapshot(corridorDraft);
  const follow = (
    <SwitchRow
      title="Follow the boat"
      subtitle="Each time holds only where you can be"
      value={followsBoat}
      onChange={(isOn) => changeDraft({ followsBoat: isOn })}
    />
  );
  if (!followsBoat)
    return <Section footer="Every time holds the whole corridor.">{follow}</Section>;

  const speeds = speedsKn ?? suggestedKn;
  const steps = Math.max(departureMs, nowMs) / DEPARTURE_STEP_MS;
  const leaveAt = (count: number) => changeDraft({ departureMs: count * DEPARTURE_STEP_MS });
  return (
    <Section footer={speedsKn ? undefined : `Speeds suggested from the polar: ${polarName}.`}>
      {follow}
      <Row title="Departure" subtitle={departureMs > nowMs ? format.dateTime(departureMs) : "Now"}>
        <IconButton
          icon="minus"
          label="Leave earlier"
          onPress={() => leaveAt(Math.ceil(steps) - 1)}
        />
        <IconButton
          icon="plus"
          label="Leave later"
          onPress={() => leaveAt(Math.floor(steps) + 1)}
        />
      </Row>
      {(["slowest", "fastest"] as const).map((end) => (
        <NumberField
          key={end}
          label={end === "slowest" ? "Slowest (kn)" : "Fastest (kn)"}
          {...SPEED_KN}
          value={speeds[end] ?? undefined}
          onChange={(kn) => changeDraft({ speedsKn: { ...speeds, [end]: kn ?? null } })}
        />
      ))}
      {speedsKn && (
        <Row
          title="Use the polar's speeds"
          tone="accent"
          onPress={() => changeDraft({ speedsKn: null })}
        />
      )}
      <SwitchRow
        title="If I stop or turn back"
        subtitle={keepsStart ? "Keeps the water behind you" : "No data if you fall behind"}
        value={keepsStart}
        onChange={(isOn) => changeDraft({ keepsStart: isOn })}
      />
    </Section>
  );
}
