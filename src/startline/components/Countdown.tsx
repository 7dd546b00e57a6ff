import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { countdownText, LAST_SECONDS } from "@/startline/timer/rules";
import { openingSeconds, startTimer } from "@/startline/timer/store";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

const HOLDS = {
  postponed: "Postponed: Start when the flag drops",
  recalled: "General recall: Start when the flag drops",
};
/** Longer times shrink to the width of this many characters. */
const FULL_SIZE_LETTERS = 5;

interface CountdownProps {
  size: number;
  /** Small figures on each side of the label. They give way to a postponement's words. */
  left?: ReactNode;
  right?: ReactNode;
}

export function Countdown({ size, left, right }: CountdownProps) {
  const timer = useSnapshot(startTimer, { sync: true });
  const { second, hold, message, soundFault } = timer;
  const text = countdownText(second ?? openingSeconds(timer));
  const fontSize = size * Math.min(1, FULL_SIZE_LETTERS / text.length);
  const idle = hold ? HOLDS[hold] : `Ready: ${timer.sequence.join("-")}`;
  const label = second === null ? idle : second > 0 ? "Time to gun" : "Since the gun";
  const closing = second !== null && second >= 0 && second <= LAST_SECONDS;
  return (
    <View style={styles.block}>
      <View style={styles.head}>
        <View style={styles.left}>{!hold && left}</View>
        <Text variant="caption" tone="secondary" bold style={styles.label}>
          {label}
        </Text>
        <View style={styles.right}>{!hold && right}</View>
      </View>
      <Text
        role="timer"
        testID="countdown"
        variant="figure"
        tone={second === null ? "secondary" : closing ? "warning" : "text"}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight: size * 1.05 }}
      >
        {text}
      </Text>
      {!!message && (
        <Notice tone="warning" text={message} onPress={() => (startTimer.message = null)} />
      )}
      {!!soundFault && (
        <Notice tone="warning" text={soundFault} onPress={() => (startTimer.soundFault = null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: "center" },
  head: { flexDirection: "row", alignSelf: "stretch", alignItems: "center" },
  label: { flexShrink: 1, textAlign: "center" },
  left: { flex: 1, alignItems: "flex-start" },
  right: { flex: 1, alignItems: "flex-end" },
});
