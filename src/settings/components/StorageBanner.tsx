import { useSnapshot } from "valtio";
import { storageFaults } from "@/settings/persisted";
import { Banner } from "@/ui/Banner";

export function StorageBanner() {
  const [cause] = Object.values(useSnapshot(storageFaults));
  if (cause === undefined) return null;
  return (
    <Banner
      tone="warning"
      title="Settings could not be read or saved"
      message={`Check your settings and the device's free space. The cause: ${cause}`}
    />
  );
}
