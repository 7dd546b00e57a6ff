import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { useFormat } from "@/settings/hooks/useFormat";
import * as helm from "@/startline/practice/store";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

const NUDGE_DEG = 10;

/** Steers the practice boat. It shows nothing outside practice. */
export function PracticeHelm() {
  const { on, steerDeg, twaDeg, eased } = useSnapshot(helm.practice);
  const { colors } = useAppearance();
  const format = useFormat();
  if (!on) return null;
  const offWindDeg = Math.abs(twaDeg);
  const controls: [title: string, onPress: () => void][] = [
    [`−${NUDGE_DEG}°`, () => helm.steerBy(-NUDGE_DEG)],
    [offWindDeg > 90 ? "Gybe" : "Tack", helm.changeTack],
    ["Beat", helm.sailCloseHauled],
    [eased ? "Trim" : "Ease", helm.toggleSheets],
    [`+${NUDGE_DEG}°`, () => helm.steerBy(NUDGE_DEG)],
  ];
  return (
    <View style={[styles.helm, { backgroundColor: colors.warningFill }]}>
      <View style={styles.row}>
        <Text variant="caption" bold tabular style={styles.words}>
          {`Steer ${format.bearing(steerDeg)} · TWA ${offWindDeg}° ${twaDeg < 0 ? "port" : "stbd"}`}
        </Text>
        <IconButton icon="retry" label="Put the boat back" onPress={helm.startPractice} />
        <IconButton icon="close" label="End practice" onPress={helm.stopPractice} />
      </View>
      <View style={styles.row}>
        {controls.map(([title, onPress], index) => (
          <Button key={index} title={title} onPress={onPress} style={styles.control} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  helm: { padding: spacing.xs, borderRadius: radii.lg },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  words: { flex: 1, paddingLeft: spacing.sm },
  control: { flex: 1, paddingHorizontal: 0 },
});
