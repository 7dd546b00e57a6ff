import { useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { buzz, tick } from "@/platform/haptics";
import { log } from "@/platform/log";
import { accuracyWords, endWords } from "@/startline/endWords";
import {
  END_NAMES,
  END_TITLES,
  endIsOld,
  type EndName,
  pingEnd,
  startLine,
  undoPing,
} from "@/startline/line";
import { liveStart } from "@/startline/live";
import { Text } from "@/ui/Text";
import { radii, spacing, TOUCH_SIZE } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { useNow } from "@/ui/useNow";
import { SECOND_MS } from "@/units/measures";

const REFUSAL_MS = 6 * SECOND_MS;

export function PingButtons() {
  const { colors } = useAppearance();
  const line = useSnapshot(startLine);
  const { boat } = useSnapshot(liveStart);
  const nowMs = useNow(SECOND_MS);
  // An object, so that each refusal shows for its full time.
  const [refused, setRefused] = useState<object | null>(null);
  useEffect(() => {
    if (!refused) return;
    const timer = setTimeout(() => setRefused(null), REFUSAL_MS);
    return () => clearTimeout(timer);
  }, [refused]);

  const ping = (name: EndName) => {
    const taken = pingEnd(name);
    setRefused(taken ? null : {});
    (taken ? tick() : buzz()).catch((error) => log.error("The haptic answer failed", error));
  };

  let status = boat ? `GPS ${accuracyWords(boat.accuracyM) ?? "live"}` : "No fresh GPS fix";
  if (boat?.practice) status = "Practice boat";
  if (refused) status = "Not pinged: no fix in the last 2 s";

  return (
    <View>
      <View style={styles.pair}>
        {END_NAMES.map((name) => {
          const end = line[name];
          const wanted = !end || endIsOld(end, nowMs);
          const tone = wanted ? "onAccent" : "accent";
          const title = `Ping ${END_TITLES[name]}`;
          return (
            <Pressable
              key={name}
              role="button"
              aria-label={title}
              accessibilityHint={endWords(end, nowMs)}
              onPress={() => ping(name)}
              style={({ pressed }) => [
                styles.button,
                name === "committeeBoat" && styles.wider,
                { backgroundColor: wanted ? colors.accent : colors.accentFill },
                pressed && styles.pressed,
              ]}
            >
              <Text variant="heading" tone={tone} style={styles.centred}>
                {title}
              </Text>
              <Text variant="caption" tone={tone} tabular style={styles.centred}>
                {endWords(end, nowMs)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <View style={styles.foot}>
        <Text
          role={refused ? "alert" : undefined}
          variant="caption"
          tone={refused ? "danger" : boat ? "secondary" : "warning"}
          bold={!!refused || !boat}
          style={styles.status}
        >
          {status}
        </Text>
        {line.undoes !== null && (
          <Pressable
            role="button"
            onPress={undoPing}
            style={({ pressed }) => [styles.undo, pressed && styles.pressed]}
          >
            <Text variant="caption" tone="accent" bold>
              Undo {line.undoes}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: 68,
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radii.lg,
  },
  wider: { flex: 1.25 },
  centred: { textAlign: "center" },
  foot: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  status: { flex: 1 },
  undo: { minHeight: TOUCH_SIZE, flexShrink: 1, justifyContent: "center" },
  pressed: { opacity: 0.7 },
});
