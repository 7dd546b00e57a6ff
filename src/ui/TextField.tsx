import { useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { Text, textStyles } from "@/ui/Text";
import { radii, spacing, TOUCH_SIZE } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

export interface TextFieldProps extends Omit<
  TextInputProps,
  "onChange" | "onChangeText" | "style"
> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  unit?: string;
  error?: string;
}

/** A labelled field, to stand as a row of a `Section`. */
export function TextField({
  label,
  onChange,
  unit,
  error,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { dark, colors } = useAppearance();
  const [focused, setFocused] = useState(false);
  const edge = error ? colors.danger : focused ? colors.accent : colors.separator;
  return (
    <View style={styles.field}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor: edge }]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={dark ? "dark" : "light"}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.accent}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }]}
        />
        {!!unit && <Text tone="secondary">{unit}</Text>}
      </View>
      {!!error && (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    fontSize: textStyles.body.fontSize,
    // The box shows the focus, in the theme's colours.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
