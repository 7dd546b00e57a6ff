import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";

import { messageOf } from "@/bytes/errors";
import { IHO_KEY, isIhoKey } from "@/charts/s63/scheme/keys";
import { adminKey, importAdminKey, loadAdminKey, resetAdminKey } from "@/charts/s63/store";
import { pickSmallFile } from "@/files/pickSmall";
import { Banner } from "@/ui/Banner";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

const MAX_KEY_BYTES = 64 * 1024;
const ABOUT =
  "Every protected chart is checked against this key. Load another, as a .CRT or .PUB file, only from a source that you trust.";

async function loadKey(): Promise<void> {
  const bytes = await pickSmallFile(MAX_KEY_BYTES);
  if (bytes) await importAdminKey(bytes);
}

export function AdminKeySection() {
  const { key } = useSnapshot(adminKey);
  const [isOpen, setOpen] = useState(false);
  const [problem, setProblem] = useState("");
  // The sheet can be up before the libraries have loaded.
  useEffect(() => void loadAdminKey(), []);
  const isIho = isIhoKey(key);
  const attempt = (change: () => unknown) => () => {
    setProblem("");
    (async () => change())().catch((error) => setProblem(messageOf(error)));
  };
  return (
    <>
      <Section title="Administrator key" footer={ABOUT}>
        <Row
          title={isIho ? "The IHO's key" : "Not the IHO's key"}
          tone={isIho ? undefined : "warning"}
          subtitle={key.expiry?.replace(/(....)(..)(..)/, "Until $1-$2-$3")}
          value={isOpen ? "Hide" : "Show"}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
        {isOpen &&
          (["p", "q", "g", "y"] as const).map((part) => (
            <Row key={part} title={part} subtitle={key[part].replace(/.{4}(?!$)/g, "$& ")} />
          ))}
        <Row title="Load another key" tone="accent" onPress={attempt(loadKey)} />
        {(!isIho || key.expiry !== IHO_KEY.expiry) && (
          <Row title="Reset to the built-in key" tone="accent" onPress={attempt(resetAdminKey)} />
        )}
      </Section>
      {!!problem && <Banner tone="danger" title="The key was not changed" message={problem} />}
    </>
  );
}
