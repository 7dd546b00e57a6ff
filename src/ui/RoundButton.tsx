import type { ReactNode } from "react";
import { Pressable, StyleSheet, type ViewProps } from "react-native";
import { Floating } from "@/ui/Floating";
import { Icon } from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { radii } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

interface RoundButtonProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A drawing in place of an icon. */
  children?: ReactNode;
  active?: boolean;
  disabled?: boolean;
  style?: ViewProps["style"];
}

/** A button that floats over the chart. */
export function RoundButton(props: RoundButtonProps) {
  const { label, onPress, icon, children, active, disabled, style } = props;
  const { colors } = useAppearance();
  return (
    <Floating style={[styles.round, style]}>
      <Pressable
        role="button"
        aria-label={label}
        aria-selected={active}
        disabled={disabled}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.round,
          styles.face,
          active && { backgroundColor: colors.accent },
          { opacity: pressed || disabled ? 0.45 : 1 },
        ]}
      >
        {icon ? <Icon name={icon} size={24} tone={active ? "onAccent" : "text"} /> : children}
      </Pressable>
    </Floating>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radii.round },
  face: { width: 48, height: 48, alignItems: "center", justifyContent: "center" },
});
