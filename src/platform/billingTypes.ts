export type Receipt =
  | { store: "apple"; jws: string }
  | { store: "play"; data: string; signature: string }
  | { store: "local" };

export interface PaidPurchase {
  receipt: Receipt;
  /** Tells the store that the goods were delivered. Until then it keeps offering the purchase. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  | { status: "paid"; purchase: PaidPurchase }
  /** Waits for a parent's approval or a cash payment. */
  | { status: "pending" }
  | { status: "cancelled" };

/** Sells the full tier. A call rejects with the store's own reason. */
export interface Billing {
  store: Receipt["store"];
  /** As the store writes it, in the buyer's currency. */
  price(): Promise<string>;
  purchaseFull(): Promise<PurchaseResult>;
  /** All that the store's account owns. It may ask for the store's password. */
  restore(): Promise<PaidPurchase[]>;
  /** Paid for and not yet finished. It asks the user nothing. */
  unfinished(): Promise<PaidPurchase[]>;
  /** Calls back when a payment may have gone through, also outside `purchaseFull`. */
  onPaid(listener: () => void): void;
}
