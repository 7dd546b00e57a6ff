import { useState } from "react";

import { attempt } from "@/routes/components/attempt";
import { TextField } from "@/ui/TextField";

/** Saves as it is typed, so that closing the sheet loses nothing. */
export function NameField({ name, onName }: { name: string; onName: (name: string) => unknown }) {
  const [draft, setDraft] = useState<string>();
  return (
    <TextField
      label="Name"
      value={draft ?? name}
      error={draft?.trim() === "" ? `Enter a name, or it stays “${name}”.` : undefined}
      selectTextOnFocus
      onChange={(text) => {
        setDraft(text);
        if (text.trim()) void attempt(() => onName(text.trim()));
      }}
      onBlur={() => setDraft(undefined)}
    />
  );
}
