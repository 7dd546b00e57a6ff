import { useSnapshot } from "valtio";

import { account } from "@/account/store";
import { type Feature, tierAllows } from "@/account/tiers";

/** `isAllowed`, for a component that is to be drawn again when the tier changes. */
export function useAllowed(feature: Feature): boolean {
  return tierAllows(feature, useSnapshot(account));
}
