import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useSnapshot } from "valtio";
import { DeviceList } from "@/account/components/DeviceList";
import { restorePurchase } from "@/account/purchase";
import {
  account,
  deleteAccount,
  refreshAccount,
  signIn,
  signInState,
  signOut,
} from "@/account/store";
import { messageOf } from "@/bytes/errors";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

type Task = "sign in" | "sign out" | "delete the account";

export function AccountSheet() {
  const { user, fullUnlocked } = useSnapshot(account);
  const { lapsed } = useSnapshot(signInState);
  const [busy, setBusy] = useState<Task>();
  const [failure, setFailure] = useState<{ task: Task; message: string }>();
  useEffect(() => void refreshAccount(), []);

  const run = (task: Task, work: () => Promise<unknown>) => () => {
    setBusy(task);
    setFailure(undefined);
    work()
      .catch((error) => setFailure({ task, message: messageOf(error) }))
      .finally(() => setBusy(undefined));
  };
  const failed = (task: Task) =>
    failure?.task === task && (
      <Banner tone="danger" title={`Could not ${task}`} message={failure.message} />
    );
  const openPurchase = () => router.navigate("/purchase");
  const restore = () => {
    openPurchase();
    void restorePurchase();
  };
  const signInButton = (
    <Button title="Sign in" busy={busy === "sign in"} onPress={run("sign in", signIn)} />
  );

  return (
    <Sheet title="Account" detent="full" footer={!user && signInButton}>
      {failed("sign in")}
      {lapsed && (
        <Banner
          tone="warning"
          title="Sign in again"
          message="The server no longer knows this device. Everything on it keeps working."
        />
      )}
      <Section>
        <Row
          icon="account"
          title={user?.email ?? "Not signed in"}
          subtitle={
            user ? "Signed in" : "Sign in to buy the full tier, or to use it on this device too."
          }
        />
      </Section>
      <Section footer="One purchase covers all your devices, and holds with no signal.">
        <Row title="Tier" value={fullUnlocked ? "Full" : "Free"} />
        {!fullUnlocked && <Row title="Buy the full tier" chevron onPress={openPurchase} />}
        {!fullUnlocked && <Row title="Restore a purchase" chevron onPress={restore} />}
      </Section>
      {user && <DeviceList key={user.id} />}
      {failed("sign out")}
      {user && (
        <>
          <Section padded>
            <Text variant="caption" tone="secondary">
              Signing out returns this device to the free tier. Signing in again needs the internet
              and your mail.
            </Text>
            <ConfirmButton
              title="Sign out"
              confirmTitle="Sign out here"
              variant="secondary"
              busy={busy === "sign out"}
              onConfirm={run("sign out", signOut)}
            />
          </Section>
          <Section padded>
            <Text variant="caption" tone="secondary">
              Deleting the account signs out every device and cannot be undone. Your charts and
              weather files stay.
            </Text>
            {failed("delete the account")}
            <ConfirmButton
              title="Delete account"
              confirmTitle="Delete for good"
              busy={busy === "delete the account"}
              onConfirm={run("delete the account", deleteAccount)}
            />
          </Section>
        </>
      )}
    </Sheet>
  );
}
