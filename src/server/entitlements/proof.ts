import { Refusal } from "@/server/core/refusal";

/** What a genuine receipt proves. */
export interface Proof {
  /** The same in every receipt of one purchase. */
  purchaseId: string;
  /** Made in the store's test environment, where no money is paid. */
  sandbox: boolean;
}

/** A receipt that proves no purchase. The message is for the buyer. */
export const receiptRefusal = (reason: string) => new Refusal(422, reason, "receipt");

export function demand(condition: unknown, reason: string): asserts condition {
  if (!condition) throw receiptRefusal(reason);
}

export const OTHER_APP = "The receipt is for another app.";
export const OTHER_PRODUCT = "The receipt is for another product.";
