import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { useSnapshot } from "valtio";

import { takeWish } from "@/account/gate";
import { account } from "@/account/store";
import { isFeature } from "@/account/tiers";

/** For the purchase sheet: once unlocked, it steps aside for what the sailor had asked for. */
export function useReturnOnUnlock(): void {
  const { feature } = useLocalSearchParams();
  const { fullUnlocked } = useSnapshot(account);
  useFocusEffect(
    useCallback(() => {
      const wish = fullUnlocked && isFeature(feature) && takeWish(feature);
      if (!wish) return;
      router.back();
      wish();
    }, [feature, fullUnlocked]),
  );
}
