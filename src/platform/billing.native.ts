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
import { Platform } from "react-native";
import { FULL_TIER_PRODUCT } from "@/platform/billingProduct";
import type { Billing, PaidPurchase, PurchaseResult } from "@/platform/billingTypes";

const isApple = Platform.OS === "ios";

/** Asked before each use, since Play drops its connection when it updates itself. */
async function connect(): Promise<void> {
  if (!(await initConnection())) throw new Error("Purchases are turned off on this phone.");
}

const isPaid = ({ productId, purchaseState }: Purchase) =>
  productId === FULL_TIER_PRODUCT && purchaseState === "purchased";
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

/** The outcome comes as an event, and a failure as an event, a rejection or both. */
function nextPurchase(): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    listeners.push(
      purchaseUpdatedListener(
        (purchase) => purchase.productId === FULL_TIER_PRODUCT && resolve(purchase),
        // Buying again what is owned delivers the same transaction, which would be held back.
        { dedupeTransactionIOS: false },
      ),
      purchaseErrorListener(reject),
    );
    requestPurchase({
      type: "in-app",
      request: { apple: { sku: FULL_TIER_PRODUCT }, google: { skus: [FULL_TIER_PRODUCT] } },
    }).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function purchaseFull(): Promise<PurchaseResult> {
  await connect();
  try {
    const purchase = await nextPurchase();
    return isPaid(purchase)
      ? { status: "paid", purchase: asPaid(purchase) }
      : { status: "pending" };
  } catch (error) {
    const { code, message } = error as { code?: ErrorCode; message: string };
    if (code === ErrorCode.UserCancelled) return { status: "cancelled" };
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
      return { status: "pending" };
    const [earlier] = code === ErrorCode.AlreadyOwned ? await owned() : [];
    if (earlier) return { status: "paid", purchase: asPaid(earlier) };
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
    await restorePurchases();
    return (await owned()).map(asPaid);
  },
  async unfinished() {
    await connect();
    const purchases: Purchase[] = await (isApple ? getPendingTransactionsIOS() : owned());
    return purchases.filter((each) => isPaid(each) && !isAcknowledged(each)).map(asPaid);
  },
  onPaid(listener) {
    purchaseUpdatedListener((purchase) => isPaid(purchase) && listener());
  },
};
