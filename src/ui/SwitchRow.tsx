import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Row, type RowProps } from "@/ui/Row";
import { radii } from "@/ui/theme";
import { useTheme } from "@/ui/useTheme";

interface SwitchRowProps extends Pick<RowProps, "title" | "subtitle" | "icon" | "disabled"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target. We draw the switch, as the stock one keeps a white knob at night. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const { dark, colors } = useTheme();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: 160 }) }],
  }));
  const knobColor = dark && !value ? colors.secondary : colors.onAccent;
  return (
    <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.separator }]}>
        <Animated.View style={[styles.knob, { backgroundColor: knobColor }, slide]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.round },
  knob: { width: 24, height: 24, borderRadius: radii.round },
});
