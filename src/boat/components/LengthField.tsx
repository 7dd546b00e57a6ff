import { useFormat } from "@/settings/hooks/useFormat";
import { NumberField } from "@/ui/NumberField";
import { fromUnit, toUnit } from "@/units/preferences";

interface LengthFieldProps {
  label: string;
  metres: number | null;
  limitsM: readonly [least: number, most: number];
  placeholder?: string;
  /** Gets null while the field is empty or wrong. */
  onChange: (metres: number | null) => void;
}

/** A length kept in metres and typed in the sailor's unit. */
export function LengthField({ metres, limitsM, onChange, ...field }: LengthFieldProps) {
  const unit = useFormat().units.height;
  return (
    <NumberField
      {...field}
      unit={unit.symbol}
      // Rounded inwards, so that whatever is accepted is within the limits.
      min={Math.ceil(toUnit(limitsM[0], unit) * 10) / 10}
      max={Math.floor(toUnit(limitsM[1], unit) * 10) / 10}
      value={metres === null ? undefined : Number(toUnit(metres, unit).toFixed(3))}
      onChange={(typed) => onChange(typed === undefined ? null : fromUnit(typed, unit))}
    />
  );
}
