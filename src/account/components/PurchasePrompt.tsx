import { router } from "expo-router";
import { useEffect } from "react";
import { useSnapshot } from "valtio";

import { purchasePrompt } from "@/account/gate";

/** Opens the purchase sheet for `whenAllowed`, whose callers need know nothing of the router. */
export function PurchasePrompt() {
  const { feature } = useSnapshot(purchasePrompt);
  useEffect(() => {
    if (!feature) return;
    purchasePrompt.feature = null;
    router.navigate({ pathname: "/purchase", params: { feature } });
  }, [feature]);
  return null;
}
