import { useSnapshot } from "valtio";

import { useAllowed } from "@/account/hooks/useAllowed";
import { showTides, tideDisplay } from "@/tides/store";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";

export function TideLayerChoices() {
  const { shown } = useSnapshot(tideDisplay);
  if (!useAllowed("tides")) return null;
  return (
    <Section title="Tides">
      <SwitchRow title="Tide and current stations" value={shown} onChange={showTides} />
    </Section>
  );
}
