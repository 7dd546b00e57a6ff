import { router } from "expo-router";
import { useState } from "react";

import { messageOf } from "@/bytes/errors";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { TextField } from "@/ui/TextField";
import type { GribFile } from "@/weather/gribFiles";
import { shareWeatherFile } from "@/weather/share";
import { deleteWeatherFile, renameWeatherFile } from "@/weather/store";

export function WeatherFileActions({ file }: { file: GribFile }) {
  const [draft, setDraft] = useState<string>();
  const [nameError, setNameError] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const report = (what: string) => (error: unknown) =>
    setProblem(`It could not be ${what}. ${messageOf(error)}`);

  const rename = () =>
    renameWeatherFile(file.id, draft ?? "").then(
      () => setDraft(undefined),
      (error) => setNameError(messageOf(error)),
    );
  const edit = (text: string) => {
    setDraft(text);
    setNameError(undefined);
  };
  const share = () => shareWeatherFile(file).catch(report("shared"));
  const remove = () =>
    deleteWeatherFile(file.id).then(() => router.dismissTo("/weather"), report("deleted"));

  return (
    <>
      <Section>
        <Row title="Share" icon="share" onPress={share} />
        {draft === undefined ? (
          <Row title="Rename" icon="edit" onPress={() => edit(file.name)} />
        ) : (
          <TextField
            label="Name"
            value={draft}
            error={nameError}
            onChange={edit}
            onSubmitEditing={rename}
            autoFocus
            selectTextOnFocus
          />
        )}
      </Section>
      {draft !== undefined && <Button title="Save name" onPress={rename} />}
      {!!problem && <Banner tone="danger" message={problem} />}
      <ConfirmButton title="Delete" icon="delete" confirmTitle="Delete file" onConfirm={remove} />
    </>
  );
}
