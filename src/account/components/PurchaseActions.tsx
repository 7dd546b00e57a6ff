import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";
import { buyFullTier, purchase, restorePurchase } from "@/account/purchase";
import { callApi } from "@/api/client";
import { getStores } from "@/api/entitlements";
import { billing } from "@/platform/billing";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";

/** The store's price or, with the local billing, whether the server gives the tier away. */
async function readOffer(): Promise<{ title: string; note?: string }> {
  if (billing.store !== "local") return { title: `Buy for ${await billing.price()}` };
  const { stores } = await callApi(getStores, {});
  return stores.includes("local")
    ? {
        title: "Unlock the full tier",
        note: "This server is in local mode, so there is no charge.",
      }
    : { title: "Buy", note: "The full tier is sold in the phone app." };
}

export function PurchaseActions() {
  const { busy, message } = useSnapshot(purchase);
  const [offer, setOffer] = useState<Awaited<ReturnType<typeof readOffer>>>({ title: "Buy" });
  // Asked again after each attempt, since the signal may have come back.
  useEffect(() => {
    if (busy) return;
    readOffer().then(setOffer, () =>
      setOffer({ title: "Buy", note: "The price cannot be fetched at the moment." }),
    );
  }, [busy]);

  const words = message?.text ?? offer.note;
  return (
    <>
      {!!words && (
        <Text
          role={message ? "alert" : undefined}
          variant="caption"
          bold={!!message}
          tone={message?.tone === "danger" ? "danger" : "secondary"}
        >
          {words}
        </Text>
      )}
      <Button
        title={offer.title}
        busy={busy === "buy"}
        disabled={busy === "restore"}
        onPress={buyFullTier}
      />
      <Button
        title="Restore purchase"
        variant="secondary"
        busy={busy === "restore"}
        disabled={busy === "buy"}
        onPress={restorePurchase}
      />
    </>
  );
}
