import { useIsFocused, useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSnapshot } from "valtio";
import { Countdown } from "@/startline/components/Countdown";
import { LiveLineUp } from "@/startline/components/LiveLineUp";
import { StartDeck } from "@/startline/components/StartDeck";
import { StartNotices } from "@/startline/components/StartNotices";
import { StartNumbers } from "@/startline/components/StartNumbers";
import { TouchLock } from "@/startline/components/TouchLock";
import { startLine } from "@/startline/line";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

/** The burn's type size, as a part of the window's height. */
const FIGURE_SHARE = { portrait: 0.115, landscape: 0.24 };

/** One tree serves both orientations, so turning the phone loses neither the lock nor the track. */
export function StartScreen() {
  const { colors } = useAppearance();
  const { width, height } = useWindowDimensions();
  const { practice } = useSnapshot(startLine);
  const [locked, setLocked] = useState(false);
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  const focused = useIsFocused();

  const landscape = width > height;
  const size = Math.round(height * FIGURE_SHARE[landscape ? "landscape" : "portrait"]);
  const touches = { pointerEvents: locked ? "none" : "auto" } as const;
  return (
    <Screen>
      <View testID="start-screen" style={[styles.screen, landscape && styles.across]}>
        <View style={[styles.figures, landscape && styles.half, touches]}>
          <Countdown size={size} />
          <StartNumbers size={size} />
        </View>
        <View style={styles.half}>
          {practice && (
            <Text bold tone="onAccent" style={[styles.tag, { backgroundColor: colors.warning }]}>
              PRACTICE · not your real position
            </Text>
          )}
          <View style={[styles.picture, touches]}>
            {focused && <LiveLineUp key={String(practice)} />}
            <View style={styles.notices}>
              <StartNotices />
            </View>
          </View>
          {locked ? (
            <TouchLock onUnlock={() => setLocked(false)} />
          ) : (
            <StartDeck onLock={() => setLocked(true)} />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, padding: spacing.sm },
  across: { flexDirection: "row" },
  figures: { gap: spacing.xs, justifyContent: "space-around" },
  half: { flex: 1, gap: spacing.sm },
  picture: { flex: 1, minHeight: 72 },
  tag: { textAlign: "center", borderRadius: radii.sm, overflow: "hidden" },
  notices: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: spacing.xs,
    gap: spacing.xs,
    pointerEvents: "box-none",
  },
});
