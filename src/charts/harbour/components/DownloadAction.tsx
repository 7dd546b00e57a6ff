import { useCallback, useState } from "react";

import type { HarbourEntry } from "@/api/harbours";
import { messageOf } from "@/bytes/errors";
import { downloadHarbours, sizeUpHarbours } from "@/charts/harbour/store";
import { loadWords } from "@/charts/harbour/words";
import { awaited } from "@/jobs/job";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { useJob } from "@/ui/useJob";

const NO_ROOM = "There is not enough storage. Choose fewer charts, or remove some that are aboard.";

interface DownloadActionProps {
  title: string;
  /** Keep it the same between renders. */
  entries: readonly HarbourEntry[];
  onQueued?: () => void;
}

/** The button that starts downloads, under their total size and the free space. */
export function DownloadAction({ title, entries, onQueued }: DownloadActionProps) {
  const { value: load } = useJob(useCallback(() => awaited(sizeUpHarbours(entries)), [entries]));
  const fits = load?.fits ?? true;
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const start = () => {
    setBusy(true);
    setError(undefined);
    downloadHarbours(entries)
      .then(onQueued, (cause) => setError(messageOf(cause)))
      .finally(() => setBusy(false));
  };
  const problem = fits ? error : NO_ROOM;
  return (
    <>
      {!!problem && <Banner tone="danger" message={problem} />}
      <Text variant="caption" tone="secondary" tabular style={{ textAlign: "center" }}>
        {load ? loadWords(load) : " "}
      </Text>
      <Button title={title} icon="download" busy={busy} disabled={!fits} onPress={start} />
    </>
  );
}
