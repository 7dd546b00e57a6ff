import { View, type ViewProps } from "react-native";
import { Text, type Tone } from "@/ui/Text";

interface StatProps {
  label: string;
  /** A trailing unit, as in "6.4 kn", is set smaller than the number. */
  value: string;
  unit?: string;
  tone?: Tone;
  style?: ViewProps["style"];
}

/** A key figure under its label. */
export function Stat({ label, value, unit, tone, style }: StatProps) {
  const [, figure = value, suffix = unit] = (!unit && /^([-−\d.]+) (\S+)$/.exec(value)) || [];
  return (
    <View accessible style={style}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="figure" tone={tone}>
        {figure}
        {!!suffix && <Text variant="caption" tone="secondary" bold>{` ${suffix}`}</Text>}
      </Text>
    </View>
  );
}
