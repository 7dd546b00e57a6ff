import { proxy } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";
import { account, adoptUser, signIn, signInLocally } from "@/account/store";
import { getMe, type User } from "@/api/account";
import { callApi, checkLinkTakes } from "@/api/client";
import { getStores, verifyReceipt } from "@/api/entitlements";
import { ApiError } from "@/api/errors";
import { messageOf } from "@/bytes/errors";
import { billing } from "@/platform/billing";
import type { PaidPurchase } from "@/platform/billingTypes";

const RETRY_MS = 60_000;
const NO_SERVER =
  "Fairlead's server is out of reach, so nothing was charged. Try again when you are online.";
const UNCONFIRMED =
  "Your purchase is safe, but Fairlead's server has not confirmed it yet. The app keeps trying, and you will not pay twice.";
const PENDING = "The store is waiting for the payment. The full tier unlocks once it goes through.";

type Action = "buy" | "restore";

export const purchase = proxy({
  busy: null as Action | null,
  message: null as { text: string; tone: "info" | "danger" } | null,
});

const tell = (text: string) => void (purchase.message = { text, tone: "info" });
const warn = (error: unknown) =>
  void (purchase.message = { text: messageOf(error), tone: "danger" });

/** A verdict on the request, which sending it again would not change. */
const isFinal = (error: unknown) =>
  error instanceof ApiError && [400, 403, 409, 422].includes(error.status ?? 0);
const isOutOfReach = (error: unknown) => error instanceof ApiError && error.kind !== "refused";

/** Signs in if need be, then buys. It never rejects: see `account` and `purchase.message`. */
export function buyFullTier(): Promise<void> {
  return attempt("buy", async () => {
    const { stores } = await callApi(getStores, {});
    if (!stores.includes(billing.store)) throw new Error(notSoldHere());
    if (!(await stillLocked(stores))) return;
    const result = await billing.purchaseFull();
    if (result.status === "paid") await redeem(result.purchase);
    if (result.status === "pending") tell(PENDING);
  });
}

/** Finds an earlier purchase, in the Fairlead account or else in the store's. It never rejects. */
export function restorePurchase(): Promise<void> {
  return attempt("restore", async () => {
    const { stores } = await callApi(getStores, {});
    if (!(await stillLocked(stores))) return;
    const owned = await billing.restore();
    if (owned.length === 0) tell(noPurchase());
    await redeemAll(owned);
  });
}

/** The store keeps a purchase until it is finished, so one that a crash cut short is found here. */
export function startPurchases(): void {
  billing.onPaid(() => purchase.busy === "buy" || void retryPurchases());
  let userId = account.user?.id;
  subscribeKey(account, "user", (user) => {
    if (user?.id !== userId && !purchase.busy) {
      // What was said of one account is not true of the next.
      purchase.message = null;
      void retryPurchases();
    }
    userId = user?.id;
  });
  void retryPurchases();
}

async function retryPurchases(): Promise<void> {
  if (!account.user) return;
  // A phone with no store, or with no signal, has nothing to report here.
  const found = await unfinished().catch(() => []);
  await redeemAll(found.length === 0 && owed ? [owed] : found);
}

async function unfinished(): Promise<PaidPurchase[]> {
  // The store's library reaches the internet by itself.
  checkLinkTakes(verifyReceipt);
  return billing.unfinished();
}

async function attempt(action: Action, work: () => Promise<void>): Promise<void> {
  if (purchase.busy) return;
  purchase.busy = action;
  purchase.message = null;
  try {
    await work();
  } catch (error) {
    warn(isOutOfReach(error) ? new Error(NO_SERVER) : error);
  } finally {
    purchase.busy = null;
  }
}

const noPurchase = () =>
  `No earlier purchase was found for ${account.user?.email}. If you used another address, sign out under Account and sign in with that one.`;

function notSoldHere(): string {
  return billing.store === "local"
    ? "Buy the full tier in the phone app, then sign in here with the same account."
    : "Fairlead's server cannot check this store's purchases, so nothing was charged.";
}

/** False too if sign-in is given up. Asks the server, so that no one pays for what they own. */
async function stillLocked(stores: string[]): Promise<boolean> {
  if (!account.user) await (stores.includes("local") ? signInLocally() : signIn());
  if (!account.user) return false;
  adoptIfSignedIn(await callApi(getMe, {}));
  return !!account.user && !account.fullUnlocked;
}

/** A slow answer may be about an account that has signed out meanwhile. */
function adoptIfSignedIn(user: User): void {
  if (user.id === account.user?.id) adoptUser(user);
}

async function redeemAll(purchases: PaidPurchase[]): Promise<void> {
  for (const each of purchases) await redeem(each);
}

let retryTimer: ReturnType<typeof setTimeout> | undefined;
/** Kept here too, since the store does not list a restored purchase as unfinished. */
let owed: PaidPurchase | undefined;

function retryLater(paid: PaidPurchase): void {
  owed = paid;
  clearTimeout(retryTimer);
  retryTimer = setTimeout(retryPurchases, RETRY_MS);
}

async function redeem(paid: PaidPurchase): Promise<void> {
  owed = undefined;
  try {
    adoptIfSignedIn(await callApi(verifyReceipt, { body: paid.receipt }));
  } catch (error) {
    if (isFinal(error)) return warn(error);
    tell(UNCONFIRMED);
    return retryLater(paid);
  }
  purchase.message = null;
  await paid.finish().catch(() => retryLater(paid));
}
