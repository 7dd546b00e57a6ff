import { useSnapshot } from "valtio";
import { saveAgain, storageFaults } from "@/settings/persisted";
import { Banner } from "@/ui/Banner";
import { Notice } from "@/ui/Notice";

const TITLE = "Settings could not be read or saved";

export function StorageNotice({ onPress }: { onPress: () => void }) {
  const faulty = Object.keys(useSnapshot(storageFaults)).length > 0;
  return faulty && <Notice tone="warning" text={TITLE} onPress={onPress} />;
}

export function StorageBanner() {
  const [cause] = Object.values(useSnapshot(storageFaults));
  if (cause === undefined) return null;
  return (
    <Banner
      tone="warning"
      title={TITLE}
      message={cause}
      action={{ title: "Save now", onPress: saveAgain }}
    />
  );
}
