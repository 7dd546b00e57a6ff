import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { PurchaseActions } from "@/account/components/PurchaseActions";
import { takeWish } from "@/account/gate";
import { account } from "@/account/store";
import { type Feature, FEATURES, FULL_FEATURES, isFeature } from "@/account/tiers";
import { closeSheets } from "@/ui/closeSheets";
import { Icon } from "@/ui/Icon";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

export function PurchaseSheet() {
  const { feature } = useLocalSearchParams();
  const wanted = isFeature(feature) && FEATURES[feature].tier === "full" ? feature : undefined;
  const { fullUnlocked } = useSnapshot(account);
  useEffect(() => {
    if (fullUnlocked && wanted) goOnTo(wanted);
  }, [fullUnlocked, wanted]);

  const headline = wanted
    ? `${FEATURES[wanted].title}: part of the full tier`
    : "Everything Fairlead can do";
  return (
    <Sheet title="Full tier" detent="full" footer={!fullUnlocked && <PurchaseActions />}>
      <View style={styles.lead}>
        <Text variant="heading">{fullUnlocked ? "The full tier is unlocked" : headline}</Text>
        <Text tone="secondary">
          One purchase for all your devices. It keeps working with no signal.
        </Text>
      </View>
      <Section title="What it adds" padded>
        {FULL_FEATURES.map((each) => (
          <View key={each} style={styles.feature}>
            <Icon name="check" size={18} tone="accent" />
            <Text bold={each === wanted} style={styles.title}>
              {FEATURES[each].title}
            </Text>
          </View>
        ))}
      </Section>
    </Sheet>
  );
}

function goOnTo(feature: Feature): void {
  const wish = takeWish(feature);
  if (router.canGoBack()) router.back();
  else closeSheets();
  wish?.();
}

const styles = StyleSheet.create({
  lead: { gap: spacing.xs },
  feature: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
