import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "@/ui/Text";
import { radii, TOUCH_SIZE } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

interface Choice<T> {
  value: T;
  label: string;
}

export interface ChoiceProps<T> {
  title: string;
  options: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** A few options side by side. The title is only read by screen readers. `tight` keeps short labels to one row. */
export function Segments<T>({
  title,
  options,
  value,
  onChange,
  tight,
}: ChoiceProps<T> & { tight?: boolean }) {
  const { name, colors } = useAppearance();
  // At night the raised ground is too dim to mark the choice by itself.
  const chosenTone = name === "night" ? "accent" : "text";
  const raised = { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}` };
  return (
    <View
      role="radiogroup"
      aria-label={title}
      style={[styles.track, tight && styles.oneRow, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.target,
              tight && styles.tightTarget,
              { opacity: pressed ? 0.6 : 1 },
            ]}
          >
            <View style={[styles.segment, tight && styles.tightSegment, chosen && raised]}>
              <Text variant="caption" tone={chosen ? chosenTone : "secondary"} bold={chosen}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: radii.md },
  target: { flexGrow: 1, minWidth: 48, minHeight: TOUCH_SIZE, padding: 3 },
  oneRow: { flexWrap: "nowrap" },
  tightTarget: { minWidth: TOUCH_SIZE, paddingHorizontal: 2 },
  tightSegment: { paddingHorizontal: 0 },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radii.md - 3,
  },
});
