import { Pressable, StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import type { Tone } from "@/ui/Text";
import { radii, TOUCH_SIZE } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
}

/** A small round button on a sheet, with a full-size target round it. */
export function IconButton({ icon, label, onPress, tone = "secondary" }: IconButtonProps) {
  const { colors } = useAppearance();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.centred, styles.target, { opacity: pressed ? 0.5 : 1 }]}
    >
      <View style={[styles.centred, styles.disc, { backgroundColor: colors.fill }]}>
        <Icon name={icon} size={18} tone={tone} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  disc: { width: 34, height: 34 },
});
