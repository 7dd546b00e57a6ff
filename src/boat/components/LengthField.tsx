import { NumberField } from "@/ui/NumberField";
import { fromUnit, toUnit, type Unit } from "@/units/preferences";

interface LengthFieldProps {
  label: string;
  unit: Unit;
  metres: number | null;
  limitsM: readonly [least: number, most: number];
  placeholder?: string;
  /** Gets null while the field is empty or wrong. */
  onChange: (metres: number | null) => void;
}

/** A length kept in metres and typed in the sailor's unit. */
export function LengthField({ unit, metres, limitsM, onChange, ...field }: LengthFieldProps) {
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
