import { useState } from "react";

import type { HarbourEntry } from "@/api/harbours";
import { messageOf } from "@/bytes/errors";
import { useFreeBytes } from "@/charts/harbour/hooks/useFreeBytes";
import { downloadHarbours } from "@/charts/harbour/store";
import { downloadCost } from "@/charts/harbour/words";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";

const NO_ROOM = "There is not enough storage. Choose fewer charts, or remove some that are aboard.";

interface DownloadActionProps {
  title: string;
  entries: readonly HarbourEntry[];
  onQueued?: () => void;
}

/** The button that starts downloads, under their total size and the free space. */
export function DownloadAction({ title, entries, onQueued }: DownloadActionProps) {
  const { words, fits } = downloadCost(entries, useFreeBytes());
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
        {words}
      </Text>
      <Button title={title} icon="download" busy={busy} disabled={!fits} onPress={start} />
    </>
  );
}
