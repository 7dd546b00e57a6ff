import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type Purchase,
  type PurchaseAndroid,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from "expo-iap";
import { AppState, Platform } from "react-native";
import { FULL_TIER_PRODUCT } from "@/platform/billingProduct";
import type { Billing, PaidPurchase, PurchaseResult } from "@/platform/billingTypes";

const isApple = Platform.OS === "ios";

/** Asked before each use, since Play drops its connection when it updates itself. */
async function connect(): Promise<void> {
  if (!(await initConnection())) throw new Error("Purchases are turned off on this phone.");
}

const isOurs = (purchase?: Purchase | null): purchase is Purchase =>
  purchase?.productId === FULL_TIER_PRODUCT;
const isPaid = (purchase: Purchase) => isOurs(purchase) && purchase.purchaseState === "purchased";
const isAcknowledged = (purchase: Purchase) =>
  !!(purchase as PurchaseAndroid).isAcknowledgedAndroid;

function asPaid(purchase: Purchase): PaidPurchase {
  const { purchaseToken, dataAndroid, signatureAndroid } = purchase as PurchaseAndroid;
  return {
    receipt: isApple
      ? { store: "apple", jws: purchaseToken ?? "" }
      : { store: "play", data: dataAndroid ?? "", signature: signatureAndroid ?? "" },
    async finish() {
      if (!isAcknowledged(purchase)) await finishTransaction({ purchase, isConsumable: false });
    },
  };
}

const owned = async () => (await getAvailablePurchases()).filter(isPaid);

const resultOf = (purchase: Purchase): PurchaseResult =>
  isPaid(purchase) ? { status: "paid", purchase: asPaid(purchase) } : { status: "pending" };

/** A purchase or a failure comes as an event, as the call's own result, or both. */
function nextPurchase(): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    const take = (purchase?: Purchase | null) => isOurs(purchase) && resolve(purchase);
    listeners.push(
      // Buying again what is owned delivers the same transaction, which would be held back.
      purchaseUpdatedListener(take, { dedupeTransactionIOS: false }),
      purchaseErrorListener(reject),
    );
    requestPurchase({
      type: "in-app",
      request: { apple: { sku: FULL_TIER_PRODUCT }, google: { skus: [FULL_TIER_PRODUCT] } },
    }).then((result) => [result].flat().forEach(take), reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function purchaseFull(): Promise<PurchaseResult> {
  await connect();
  try {
    return resultOf(await nextPurchase());
  } catch (error) {
    const { code, message } = error as { code?: ErrorCode; message: string };
    if (code === ErrorCode.UserCancelled) return { status: "cancelled" };
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
      return { status: "pending" };
    // Play says this of a payment that is still pending too.
    const earlier = code === ErrorCode.AlreadyOwned && (await getAvailablePurchases()).find(isOurs);
    if (earlier) return resultOf(earlier);
    throw new Error(message, { cause: error });
  }
}

export const billing: Billing = {
  store: isApple ? "apple" : "play",
  purchaseFull,
  async price() {
    await connect();
    const [product] = (await fetchProducts({ skus: [FULL_TIER_PRODUCT], type: "in-app" })) ?? [];
    if (!product) throw new Error("The store does not offer the full tier at the moment.");
    return product.displayPrice;
  },
  async restore() {
    await connect();
    // On iOS this asks for the store's password, and fails if that is declined.
    if ((await owned()).length === 0) await restorePurchases();
    return (await owned()).map(asPaid);
  },
  async unfinished() {
    await connect();
    const purchases: Purchase[] = await (isApple ? getPendingTransactionsIOS() : owned());
    return purchases.filter((each) => isPaid(each) && !isAcknowledged(each)).map(asPaid);
  },
  onPaid(listener) {
    purchaseUpdatedListener((purchase) => isPaid(purchase) && listener());
    // Play sends no event for a payment made while the app slept, and refunds it after three days.
    AppState.addEventListener("change", (state) => state === "active" && listener());
  },
};
