import { useEffect } from "react";
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";

import { AnchorFigures } from "@/anchor/components/AnchorFigures";
import { WatchFaults } from "@/anchor/components/WatchFaults";
import { showWholeAnchorage } from "@/anchor/showAnchorage";
import { anchorWatch, disarmWatch, silenceAlarm } from "@/anchor/store";
import { ALARM_WORDS } from "@/anchor/words";
import { boatData } from "@/position/store";
import { ConfirmButton } from "@/ui/ConfirmButton";
import { ErrorBoundary } from "@/ui/ErrorBoundary";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { useBackButton } from "@/ui/useBackButton";

function silence(): void {
  silenceAlarm();
  showWholeAnchorage();
}

/** Covers every screen while the alarm rings. */
export function AnchorAlarm() {
  const { colors } = useAppearance();
  const { cause } = useSnapshot(anchorWatch);
  const { simulated } = useSnapshot(boatData);
  // An open keyboard would hide the buttons.
  useEffect(() => void (cause && Keyboard.dismiss()), [cause]);
  useBackButton(!!cause);
  if (!cause) return null;
  const { title, message } = ALARM_WORDS[cause];
  return (
    <SafeAreaView
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[styles.cover, { backgroundColor: colors.surface }]}
    >
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.body}>
          <View role="alert" style={styles.words}>
            <Icon name="anchor" size={64} tone="danger" />
            <Text variant="title" tone="danger" style={styles.title}>
              {simulated ? `Practice: ${title}` : title}
            </Text>
            <Text style={styles.centred}>{message}</Text>
          </View>
          <ErrorBoundary>
            <WatchFaults />
          </ErrorBoundary>
          <ErrorBoundary>
            <AnchorFigures />
          </ErrorBoundary>
        </ScrollView>
        <ConfirmButton title="Disarm" confirmTitle="Stop the watch" onConfirm={disarmWatch} />
        <Pressable
          role="button"
          onPress={silence}
          style={({ pressed }) => [
            styles.silence,
            { backgroundColor: colors.danger, opacity: pressed ? 0.7 : 1 },
          ]}
        >
          <Text variant="figure" tone="onAccent" style={styles.centred}>
            Silence for 2 minutes
          </Text>
        </Pressable>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, zIndex: 1000 },
  column: {
    flex: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 520,
    padding: spacing.lg,
    gap: spacing.lg,
  },
  body: { flexGrow: 1, justifyContent: "center", gap: spacing.xl },
  words: { alignItems: "center", gap: spacing.sm },
  title: { fontSize: 36, lineHeight: 42, textAlign: "center" },
  centred: { textAlign: "center" },
  silence: {
    minHeight: 120,
    justifyContent: "center",
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
});
