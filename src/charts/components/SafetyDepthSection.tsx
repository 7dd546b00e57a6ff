import { useSnapshot } from "valtio";

import { LengthField } from "@/boat/components/LengthField";
import { boatProfile, PROFILE_LIMITS_M } from "@/boat/store";
import { chartChoice, MARGIN_LIMITS_M, safetyDepthOf } from "@/charts/style";
import { useFormat } from "@/settings/hooks/useFormat";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

export function SafetyDepthSection({ title }: { title?: string }) {
  const format = useFormat();
  const { draughtM } = useSnapshot(boatProfile, { sync: true });
  const { marginM } = useSnapshot(chartChoice, { sync: true });
  return (
    <Section
      title={title}
      footer="Shallower water is shaded, and its dangers are marked. The tide is not counted."
    >
      <LengthField
        label="Draught"
        placeholder="Not set"
        metres={draughtM}
        limitsM={PROFILE_LIMITS_M.draughtM}
        onChange={(metres) => (boatProfile.draughtM = metres)}
      />
      <LengthField
        label="Margin"
        metres={marginM}
        limitsM={MARGIN_LIMITS_M}
        onChange={(metres) => (chartChoice.marginM = metres ?? chartChoice.marginM)}
      />
      <Row
        title="Safety depth"
        subtitle={draughtM === null ? "Until you give the draught" : undefined}
        value={format.depth(safetyDepthOf(draughtM, marginM))}
      />
    </Section>
  );
}
