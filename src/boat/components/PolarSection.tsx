import { useSnapshot } from "valtio";

import { PolarTargets } from "@/boat/components/PolarTargets";
import { usePolarOptions } from "@/boat/hooks/usePolarOptions";
import {
  deletePolar,
  polarChoice,
  polarLibrary,
  polarReader,
  polarWithId,
} from "@/boat/polar/store";
import { messageOf } from "@/bytes/errors";
import { ImportBanner } from "@/files/components/ImportBanner";
import { pickAndImport, reportProblem } from "@/files/imports";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

const NONE = { value: "", label: "None" };

export function PolarSection() {
  const options = usePolarOptions();
  const { polarId } = useSnapshot(polarChoice);
  const imported = useSnapshot(polarLibrary).polars.find(({ id }) => id === polarId);
  const polar = polarWithId(polarId);

  const importOne = async () => {
    const { entries } = await pickAndImport(polarReader.kind);
    const added = polarLibrary.polars.find(({ id }) => entries.some((entry) => entry.id === id));
    if (added) polarChoice.polarId = added.id;
  };
  return (
    <>
      <Section
        title="Performance"
        footer="Reads TWA\TWS tables, Expedition polars and the speeds of an ORC certificate."
      >
        <ChoiceRow
          title="Polar"
          options={[...options, NONE]}
          value={polarId ?? NONE.value}
          onChange={(id) => (polarChoice.polarId = id || null)}
        />
        {polar && <PolarTargets polar={polar} />}
        <Row title="Import a polar" icon="import" onPress={importOne} />
      </Section>
      <ImportBanner />
      {imported && (
        <ConfirmButton
          key={imported.id}
          title="Delete this polar"
          confirmTitle="Delete polar"
          onConfirm={() =>
            deletePolar(imported.id).catch((error) =>
              reportProblem(imported.name, messageOf(error)),
            )
          }
        />
      )}
    </>
  );
}
