import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { shiftGun, startCountdown, startTimer, syncTimer } from "@/startline/timer/store";
import { Button } from "@/ui/Button";
import { spacing } from "@/ui/theme";

/** Start and Sync share the largest button, so that a stray tap cannot restart a countdown. */
export function TimerControls() {
  const { second } = useSnapshot(startTimer);
  const counting = second !== null && second > 0;
  const small = { variant: "secondary", style: styles.button } as const;
  return (
    <View style={styles.row}>
      <Button
        {...small}
        title="−1 min"
        disabled={(second ?? 0) <= 60}
        onPress={() => shiftGun(-1)}
      />
      <Button
        {...small}
        title="+1 min"
        disabled={second === null || second <= -60}
        onPress={() => shiftGun(1)}
      />
      <Button
        title={counting ? "Sync" : "Start"}
        onPress={counting ? syncTimer : startCountdown}
        style={[styles.button, styles.main]}
      />
      <Button {...small} title="More" onPress={() => router.push("/startline/timer")} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1, minHeight: 64, paddingHorizontal: 0 },
  main: { flex: 1.4 },
});
