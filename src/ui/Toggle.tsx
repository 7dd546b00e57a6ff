import { Host, Switch } from "@expo/ui";
import { Platform, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { radii } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

/** The face of a switch, whose row takes the tap. Stock switches keep a white knob in the dark. */
export function Toggle({ on }: { on: boolean }) {
  const { dark, colors } = useAppearance();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? 20 : 0, { duration: 160 }) }],
  }));
  if (Platform.OS !== "web" && !dark) {
    return (
      <View aria-hidden style={styles.inert}>
        <Host matchContents colorScheme="light" seedColor={colors.accent}>
          <Switch value={on} onValueChange={() => {}} />
        </Host>
      </View>
    );
  }
  const knobColor = dark && !on ? colors.secondary : colors.onAccent;
  return (
    <View style={[styles.track, { backgroundColor: on ? colors.accent : colors.separator }]}>
      <Animated.View style={[styles.knob, { backgroundColor: knobColor }, slide]} />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
  track: { width: 50, padding: 3, borderRadius: radii.round },
  knob: { width: 24, height: 24, borderRadius: radii.round },
});
