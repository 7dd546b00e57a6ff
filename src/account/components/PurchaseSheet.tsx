import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { PurchaseActions } from "@/account/components/PurchaseActions";
import { takeWish } from "@/account/gate";
import { account } from "@/account/store";
import { type Feature, FEATURES, isFeature } from "@/account/tiers";
import { Button } from "@/ui/Button";
import { closeSheets } from "@/ui/closeSheets";
import { Row, type RowProps } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

const BENEFITS: RowProps[] = [
  { icon: "chart", title: "Nautical charts", subtitle: "Raster, S-57, S-63, MBTiles, harbours" },
  { icon: "route", title: "Routes and weather routing", subtitle: "The fastest way for your boat" },
  { icon: "clock", title: "Start line", subtitle: "Timer, bias and time to burn" },
  { icon: "satellite", title: "Weather by satellite", subtitle: "Small great-circle files" },
  { icon: "waves", title: "Tides and currents", subtitle: "Worked out on board" },
  { icon: "ship", title: "AIS", subtitle: "Ships around you, and collision risks" },
  { icon: "gauge", title: "Full instruments", subtitle: "Wind, depth and heading" },
];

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
    <Sheet
      title="Full tier"
      detent="full"
      footer={fullUnlocked ? <Button title="Done" onPress={closeSheets} /> : <PurchaseActions />}
    >
      <View style={styles.lead}>
        <Text variant="heading">{fullUnlocked ? "The full tier is unlocked" : headline}</Text>
        <Text tone="secondary">
          One purchase for all your devices. It keeps working with no signal.
        </Text>
      </View>
      <Section>
        {BENEFITS.map((benefit) => (
          <Row key={benefit.title} {...benefit} />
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
});
