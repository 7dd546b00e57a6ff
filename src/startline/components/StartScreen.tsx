import { useIsFocused, useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";
import { Countdown } from "@/startline/components/Countdown";
import { LiveLineUp } from "@/startline/components/LiveLineUp";
import { StartDeck } from "@/startline/components/StartDeck";
import { BiasGlance, SpeedGlance } from "@/startline/components/StartGlances";
import { StartNotices } from "@/startline/components/StartNotices";
import { StartNumbers } from "@/startline/components/StartNumbers";
import { TouchLock } from "@/startline/components/TouchLock";
import { startLine } from "@/startline/line";
import { startTimer } from "@/startline/timer/store";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

/** The burn's type size, as a part of the height that the labels and notices leave. */
const FIGURE_SHARE = { portrait: 0.145, landscape: 0.34 };
/** The width of "+0:00" in type sizes, with some to spare for a wide font. */
const COUNTDOWN_EMS = 3;
const LABELS_HEIGHT = 110;
const NOTICE_HEIGHT = 50;
/** Upright on a short phone, the figures give up some height so that the picture can be read. */
const SHORT = { room: 500, share: 0.115 };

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
  const { message, soundFault } = useSnapshot(startTimer);
  const notices = [message, soundFault].filter(Boolean).length;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const room = height - top - bottom - LABELS_HEIGHT - notices * NOTICE_HEIGHT;
  const upright = room < SHORT.room ? SHORT.share : FIGURE_SHARE.portrait;
  const byHeight = room * (landscape ? FIGURE_SHARE.landscape : upright);
  const across = (width - left - right) / (landscape ? 2 : 1) - 2 * spacing.sm;
  const size = Math.round(Math.min(byHeight, across / COUNTDOWN_EMS));
  const touches = { pointerEvents: locked ? "none" : "auto" } as const;
  return (
    <Screen>
      <View testID="start-screen" style={[styles.screen, landscape && styles.across]}>
        <View style={[styles.figures, landscape && styles.half, touches]}>
          <Countdown size={size} left={<SpeedGlance />} right={<BiasGlance />} />
          <StartNumbers size={size} />
        </View>
        <View style={styles.half}>
          {practice && (
            <Text
              variant="caption"
              bold
              tone="onAccent"
              style={[styles.tag, { backgroundColor: colors.warning }]}
            >
              PRACTICE · not your real position
            </Text>
          )}
          <View style={[styles.picture, touches]}>
            {focused && <LiveLineUp key={String(practice)} />}
            <StartNotices />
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
  picture: { flex: 1, minHeight: 28, gap: spacing.xs, overflow: "hidden" },
  tag: { flexShrink: 0, textAlign: "center", borderRadius: radii.sm, overflow: "hidden" },
});
