import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import { useState } from "react";
import { Share, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { ensureIdentity, identity } from "@/charts/s63/identity";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

const HOW_TO_ORDER =
  "Give this code to an S-63 chart supplier when you order. Import the PERMIT.TXT and the " +
  "charts that they send, in any order. Permits work on this installation only: another " +
  "phone or a reinstall needs new ones.";

export function UserPermitSection() {
  const { userPermit, isTest, busy, needsSignIn, problem } = useSnapshot(identity);
  if (userPermit) return <UserPermit code={userPermit} />;
  if (isTest) {
    return (
      <Banner
        title="Test identity"
        message="In local mode Fairlead uses the standard's published test identity. It opens test charts only, so there is no user permit to order with."
      />
    );
  }
  return (
    <Section padded title="Your user permit" footer="Once you have it, no signal is needed.">
      <Text>To order protected charts, this device needs its own user permit.</Text>
      {!!problem && <Banner tone="danger" message={problem} />}
      {needsSignIn ? (
        <Button title="Sign in to get it" onPress={() => router.push("/account")} />
      ) : (
        <Button title="Get user permit" busy={busy} onPress={() => void ensureIdentity()} />
      )}
    </Section>
  );
}

function UserPermit({ code }: { code: string }) {
  const [note, setNote] = useState("");
  const copy = async () => {
    const isCopied = await setStringAsync(code).catch(() => false);
    setNote(isCopied ? "Copied" : "It could not be copied. Select the code instead.");
  };
  const share = () =>
    Share.share({ message: code }).catch((error) => {
      // A browser rejects when its share sheet is merely closed.
      if (error?.name !== "AbortError") setNote("It cannot be shared from here. Use Copy.");
    });
  return (
    <Section padded title="Your user permit" footer={HOW_TO_ORDER}>
      <Text selectable bold tabular>
        {code}
      </Text>
      <View style={styles.actions}>
        <Button title="Copy" variant="secondary" style={styles.action} onPress={copy} />
        <Button
          title="Share"
          icon="share"
          variant="secondary"
          style={styles.action}
          onPress={share}
        />
      </View>
      {!!note && (
        <Text role="status" variant="caption" tone="secondary">
          {note}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
