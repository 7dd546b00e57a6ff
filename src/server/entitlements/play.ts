import { type KeyObject, verify } from "node:crypto";
import { z } from "zod";
import { FULL_TIER_PRODUCT } from "@/platform/billingProduct";
import { demand, OTHER_APP, OTHER_PRODUCT, type Proof } from "@/server/entitlements/proof";

const PURCHASED = 0;
const PENDING = 4;

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.number(),
  purchaseToken: z.string().min(1),
});

/** Checks Google Play's purchase data, which Play signs with the app's licence key. */
export function checkPlayReceipt(
  { data, signature }: { data: string; signature: string },
  key: KeyObject,
  appId: string,
): Proof {
  demand(
    verify("sha1", Buffer.from(data), key, Buffer.from(signature, "base64")),
    "The receipt was not signed by Google Play.",
  );
  const { data: purchase } = purchaseSchema.safeParse(readJson(data));
  demand(purchase, "The receipt is not of a purchase.");
  demand(purchase.packageName === appId, OTHER_APP);
  demand(purchase.productId === FULL_TIER_PRODUCT, OTHER_PRODUCT);
  demand(purchase.purchaseState !== PENDING, "The payment is still pending.");
  demand(purchase.purchaseState === PURCHASED, "The purchase was cancelled or refunded.");
  return { purchaseId: purchase.purchaseToken, sandbox: false };
}

/** The same key signs licence checks, which are not JSON. */
function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
