import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { type ChoiceProps, Segments } from "@/ui/Segments";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

/** What fits across a small phone. */
const MOST_SEGMENTS = 4;
const MOST_LETTERS = 26;

/** One of several options: segments when they fit on a line, or else a list that unfolds. */
export function ChoiceRow<T>(props: ChoiceProps<T>) {
  const { title, options } = props;
  if (options.length === 1 && options[0].value === props.value) {
    return <Row title={title} value={options[0].label} />;
  }
  const letters = options.reduce((sum, { label }) => sum + label.length, 0);
  if (options.length > MOST_SEGMENTS || letters > MOST_LETTERS) return <Picker {...props} />;
  return (
    <View style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.segments}>
        <Segments {...props} />
      </View>
    </View>
  );
}

/** Unfolds in place, because a system menu cannot take the night colours. */
function Picker<T>({ title, options, value, onChange }: ChoiceProps<T>) {
  const [open, setOpen] = useState(false);
  const choose = (next: T) => {
    setOpen(false);
    onChange(next);
  };
  return (
    <View>
      <Row
        title={title}
        value={options.find((option) => option.value === value)?.label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        <Icon name={open ? "collapse" : "expand"} size={18} tone="secondary" />
      </Row>
      {open && (
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {options.map((option) => (
            <Row
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              tone={option.value === value ? "accent" : "text"}
              onPress={() => choose(option.value)}
            >
              {option.value === value && <Icon name="check" size={20} tone="accent" />}
            </Row>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { minWidth: 104 },
  segments: { flexGrow: 1, flexShrink: 1 },
  options: { paddingLeft: spacing.lg },
});
