import { router } from "expo-router";
import { useSnapshot } from "valtio";

import { account } from "@/account/store";
import { checkEditions, harbourCatalogue } from "@/charts/harbour/catalogue";
import { useFormat } from "@/settings/hooks/useFormat";
import { Banner } from "@/ui/Banner";

/** Says why the list may be old or missing, and what to do about it. */
export function CatalogueBanner() {
  const { error, checkedAtMs, checking } = useSnapshot(harbourCatalogue);
  const { user } = useSnapshot(account);
  const format = useFormat();
  if (!user) {
    return (
      <Banner
        tone="warning"
        title="Sign in to download harbour charts"
        message="Charts already aboard keep working."
        action={{ title: "Sign in", onPress: () => router.push("/account") }}
      />
    );
  }
  if (!error) return null;
  return (
    <Banner
      tone="warning"
      title={checkedAtMs ? `Showing the list of ${format.fullTime(checkedAtMs)}` : "No list yet"}
      message={checkedAtMs ? `${error} Downloads wait for a connection.` : error}
      action={{ title: checking ? "Trying…" : "Try again", onPress: () => void checkEditions() }}
    />
  );
}
