import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type LimitField, limitFields, type LimitName } from "@/routing/limits";
import { routingChoice, setLimit } from "@/routing/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { readNumber } from "@/ui/numberEntry";
import { Section } from "@/ui/Section";
import { TextField } from "@/ui/TextField";
import { fromUnit, toUnit } from "@/units/preferences";

/** Told which fields hold wrong text, since a mistyped limit must not pass for none. */
type OnWrong = (update: (names: LimitName[]) => LimitName[]) => void;

export function RoutingLimits({ onWrong }: { onWrong: OnWrong }) {
  const { units } = useFormat();
  return (
    <Section title="Limits" footer="An empty field sets no limit.">
      <View style={styles.grid}>
        {limitFields(units).map((field) => (
          <View key={field.name + field.unit.symbol} style={styles.cell}>
            <Limit field={field} onWrong={onWrong} />
          </View>
        ))}
      </View>
    </Section>
  );
}

function Limit({ field, onWrong }: { field: LimitField; onWrong: OnWrong }) {
  const { name, label, unit, range } = field;
  const [text, setText] = useState(() => {
    const kept = routingChoice.limits[name];
    return kept === undefined ? "" : String(Number(toUnit(kept, unit).toFixed(2)));
  });
  // Rounded inwards, so that the router takes whatever the field does.
  const min = Math.ceil(toUnit(range[0], unit) * 10) / 10;
  const max = Math.floor(toUnit(range[1], unit) * 10 + 1e-9) / 10;
  const { error } = readNumber(text, { min, max });
  useEffect(() => {
    if (!error) return;
    onWrong((names) => [...names, name]);
    return () => onWrong((names) => names.filter((other) => other !== name));
  }, [error, name, onWrong]);

  const type = (next: string) => {
    setText(next);
    const typed = readNumber(next, { min, max });
    if (!typed.error) setLimit(name, typed.value && fromUnit(typed.value, unit));
  };
  return (
    <TextField
      label={label}
      unit={unit.symbol}
      keyboardType="numeric"
      returnKeyType="done"
      value={text}
      error={error}
      onChange={type}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "50%" },
});
