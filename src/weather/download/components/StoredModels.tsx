import { useSnapshot } from "valtio";

import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { useModels } from "@/weather/download/hooks/useModels";
import { modelMemory } from "@/weather/download/storedModels";

/** Brings the stored list up to date while there is still internet, and shows its age. */
export function StoredModels() {
  const format = useFormat();
  const { problem } = useModels();
  const { models, atMs } = useSnapshot(modelMemory);
  if (models.length === 0) return problem ? <Banner tone="warning" message={problem} /> : null;
  return (
    <Section footer="Sizes are worked out from this list, so editing a request uses no airtime.">
      <Row title="Model list" value={format.dateTime(atMs)} />
    </Section>
  );
}
