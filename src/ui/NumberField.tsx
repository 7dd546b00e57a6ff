import { useState } from "react";
import { Platform } from "react-native";
import { type NumberRange, readNumber } from "@/ui/numberEntry";
import { TextField, type TextFieldProps } from "@/ui/TextField";

interface NumberFieldProps extends NumberRange, Omit<TextFieldProps, "value" | "onChange"> {
  value: number | undefined;
  /** Gets `undefined` while the field is empty or wrong, so that no stale number is used. */
  onChange: (value: number | undefined) => void;
}

export function NumberField({ value, onChange, min, max, error, ...field }: NumberFieldProps) {
  const [text, setText] = useState(String(value ?? ""));
  const [seen, setSeen] = useState(value);
  const typed = readNumber(text, { min, max });
  // A value set from outside replaces the text. The echo of our own leaves "1." as typed.
  if (!Object.is(value, seen)) {
    setSeen(value);
    if (value !== typed.value) setText(String(value ?? ""));
  }
  // The decimal pad of iOS has no minus sign.
  const needsMinus = min !== undefined && min < 0 && Platform.OS === "ios";
  return (
    <TextField
      keyboardType={needsMinus ? "numbers-and-punctuation" : "numeric"}
      returnKeyType="done"
      {...field}
      value={text}
      error={typed.error ?? error}
      onChange={(next) => {
        setText(next);
        onChange(readNumber(next, { min, max }).value);
      }}
      // A caller that kept its last good value must not seem to hold an empty one.
      onBlur={(event) => {
        if (!typed.error && value !== typed.value) setText(String(value ?? ""));
        field.onBlur?.(event);
      }}
    />
  );
}
