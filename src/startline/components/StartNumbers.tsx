import { router } from "expo-router";
import { Pressable, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { BigFigure } from "@/startline/components/BigFigure";
import { BURN_RULES, chooseDisplay, displayChoice } from "@/startline/display/choice";
import { formatGap, formatSeconds, timesBy, verdictOf } from "@/startline/display/readout";
import { liveStart } from "@/startline/live";
import { startLibrary } from "@/startline/starts/library";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { formatNumber } from "@/units/quantities";

/** Each has a word and a shape, since glare and the night theme both take colour away. */
const VERDICTS = {
  early: { word: "▲ EARLY", ground: "warningFill", tone: "warning" },
  onTime: { word: "● ON TIME", ground: "card", tone: "success" },
  late: { word: "▼ LATE", ground: "accentFill", tone: "accent" },
  over: { word: "✕ OVER", ground: "danger", tone: "onAccent" },
  started: { word: "Course side", ground: "card", tone: "text" },
  unknown: { word: "", ground: "card", tone: "text" },
} as const;

/** Time to burn, distance to line and time to line. `size` is the burn's type size. */
export function StartNumbers({ size }: { size: number }) {
  const { colors } = useAppearance();
  const { rule, inLengths } = useSnapshot(displayChoice);
  const { solution, over, ownGunMs } = useSnapshot(liveStart);
  const { timeToLineS, timeToBurnS } = timesBy(rule, solution);
  const verdict = verdictOf(rule, solution, over);
  const { word, ground, tone } = VERDICTS[verdict ?? "unknown"];
  // Once the boat has started there is nothing to burn, and the card tells how it went.
  const saved = useSnapshot(startLibrary).starts.find((start) => start.gunMs === ownGunMs);
  const done = verdict === "started" && saved?.result.lateS != null ? saved : null;
  const burn = verdict === "over" ? "OVER" : formatSeconds(timeToBurnS);
  const half = [styles.card, styles.half, { backgroundColor: colors.card }];
  return (
    <View style={styles.numbers}>
      <Pressable
        role="button"
        accessibilityHint={done ? "Replays the start" : "Shows the other burns"}
        onPress={() =>
          router.push(done ? `/startline/starts/replay?id=${done.id}` : "/startline/figures")
        }
        style={({ pressed }) => [
          styles.card,
          { backgroundColor: colors[ground], opacity: pressed ? 0.7 : 1 },
        ]}
      >
        <View style={styles.head}>
          <Text variant="caption" tone={tone} bold style={styles.half}>
            {done ? "Tap to replay" : `Burn · ${BURN_RULES[rule]}`}
          </Text>
          <Text testID="start-verdict" variant="title" tone={tone}>
            {word || " "}
          </Text>
        </View>
        <BigFigure
          testID="start-burn"
          value={done ? `${formatNumber(done.result.lateS, 1)} s late` : burn}
          size={size}
          tone={tone}
        />
      </Pressable>
      <View style={styles.pair}>
        <Pressable
          role="button"
          accessibilityHint="Changes between metres and boat lengths"
          onPress={() => chooseDisplay({ inLengths: !inLengths })}
          style={({ pressed }) => [half, pressed && { backgroundColor: colors.fill }]}
        >
          <Text variant="caption" tone="secondary" bold>
            {inLengths ? "Distance · lengths" : "Distance · m"}
          </Text>
          <BigFigure
            testID="start-distance"
            value={formatGap(inLengths ? solution?.distanceBoatLengths : solution?.distanceM)}
            size={size * 0.7}
          />
        </Pressable>
        <View accessible style={half}>
          <Text variant="caption" tone="secondary" bold>
            Time to line
          </Text>
          <BigFigure testID="start-time" value={formatSeconds(timeToLineS)} size={size * 0.7} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  numbers: { gap: spacing.sm },
  card: { borderRadius: radii.lg, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  head: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  pair: { flexDirection: "row", gap: spacing.sm },
  half: { flex: 1 },
});
