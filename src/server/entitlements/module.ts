import { getStores, type Receipt, verifyReceipt } from "@/api/entitlements";
import { type Caller, type ModuleContext, serverModule } from "@/server/core/module";
import { checkAppleReceipt } from "@/server/entitlements/apple";
import { checkPlayReceipt } from "@/server/entitlements/play";
import { demand, type Proof } from "@/server/entitlements/proof";
import { claimPurchase, purchaseMigrations } from "@/server/entitlements/purchases";
import { type EntitlementSettings, entitlementSettings } from "@/server/entitlements/settings";

export const entitlementsModule = serverModule({
  name: "entitlements",
  settings: () => entitlementSettings,
  migrations: purchaseMigrations,
  start(context) {
    const { db, settings, mode, log, handle } = context;
    const stores: Receipt["store"][] = [];
    if (settings.FAIRLEAD_APPLE_ROOT_CERT) stores.push("apple");
    if (settings.FAIRLEAD_PLAY_LICENCE_KEY) stores.push("play");
    if (mode === "local") stores.push("local");
    if (stores.length === 0) log.warn("No store is set up, so the full tier cannot be bought");

    handle(getStores, () => ({ stores }));
    handle(verifyReceipt, async ({ body, user }) => {
      const { purchaseId, sandbox } = await prove(body, user, context);
      demand(
        !sandbox || mode === "local" || settings.FAIRLEAD_REVIEW_ACCOUNTS.includes(user.email),
        "A sandbox purchase unlocks only a review account.",
      );
      return claimPurchase(db, user.id, body.store, purchaseId);
    });
  },
});

async function prove(
  receipt: Receipt,
  user: Caller,
  { settings, mode }: ModuleContext<EntitlementSettings>,
): Promise<Proof> {
  const {
    FAIRLEAD_APP_ID: appId,
    FAIRLEAD_APPLE_ROOT_CERT: root,
    FAIRLEAD_PLAY_LICENCE_KEY: key,
  } = settings;
  switch (receipt.store) {
    case "apple":
      demand(root, "This server cannot check App Store purchases.");
      return checkAppleReceipt(receipt.jws, root, appId);
    case "play":
      demand(key, "This server cannot check Google Play purchases.");
      return checkPlayReceipt(receipt, key, appId);
    case "local":
      demand(mode === "local", "A local receipt unlocks only a server in local mode.");
      return { purchaseId: user.id, sandbox: false };
  }
}
