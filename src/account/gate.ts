import { proxy } from "valtio/vanilla";

import { account } from "@/account/store";
import { type Feature, tierAllows } from "@/account/tiers";

/** Goes by the cached flag, so it holds offline. */
export const isAllowed = (feature: Feature) => tierAllows(feature, account);

/** The feature for which the purchase sheet is about to open. `PurchasePrompt` opens it. */
export const purchasePrompt = proxy({ feature: null as Feature | null });

let wish: { feature: Feature; action: () => void } | undefined;

/** Runs `action` now if the tier allows. Otherwise it opens the purchase sheet, and runs it on unlocking. */
export function whenAllowed(feature: Feature, action: () => void = () => {}): void {
  if (isAllowed(feature)) return action();
  keepWish(feature, action);
  purchasePrompt.feature = feature;
}

export function keepWish(feature: Feature, action: () => void): void {
  wish = { feature, action };
}

/** What the sailor was doing when the purchase sheet opened for this feature. Given out once. */
export function takeWish(feature: Feature): (() => void) | undefined {
  const action = wish?.feature === feature ? wish.action : undefined;
  wish = undefined;
  return action;
}
