import { type Href, router, useFocusEffect, useLocalSearchParams, usePathname } from "expo-router";
import type { ReactNode } from "react";

import { keepWish } from "@/account/gate";
import { useAllowed } from "@/account/hooks/useAllowed";
import type { Feature } from "@/account/tiers";

/** Wraps a route, however it is reached. Its children are not mounted until the tier allows. */
export function FullTier({ feature, children }: { feature: Feature; children: ReactNode }) {
  return useAllowed(feature) ? children : <ToPurchase feature={feature} />;
}

function ToPurchase({ feature }: { feature: Feature }) {
  const pathname = usePathname();
  const params = useLocalSearchParams();
  useFocusEffect(() => {
    keepWish(feature, () => router.navigate({ pathname, params } as Href));
    // In place of this route, so that Back does not lead straight to the purchase sheet again.
    router.replace({ pathname: "/purchase", params: { feature } });
  });
  return null;
}
