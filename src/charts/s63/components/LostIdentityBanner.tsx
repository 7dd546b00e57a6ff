import { useSnapshot } from "valtio";

import { identityHistory } from "@/charts/s63/identity";
import { Banner } from "@/ui/Banner";

export function LostIdentityBanner() {
  if (!useSnapshot(identityHistory).wasLost) return null;
  return (
    <Banner
      tone="warning"
      title="Your earlier chart permits do not work here"
      message={
        "This data was restored from a backup, and a device's identity is never part of one. Send" +
        " your supplier the new user permit and ask for new permits. The charts are kept."
      }
      action={{ title: "Dismiss", onPress: () => (identityHistory.wasLost = false) }}
    />
  );
}
