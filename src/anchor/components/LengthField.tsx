import { useFormat } from "@/settings/hooks/useFormat";
import { NumberField } from "@/ui/NumberField";
import { fromUnit, toUnit } from "@/units/preferences";

interface LengthFieldProps {
  label: string;
  metres: number | undefined;
  onChange: (metres: number | undefined) => void;
  /** The limits, in metres. */
  min: number;
  max: number;
}

/** A length typed in the sailor's metres or feet. */
export function LengthField({ label, metres, onChange, min, max }: LengthFieldProps) {
  const unit = useFormat().units.height;
  return (
    <NumberField
      label={`${label} (${unit.symbol})`}
      value={metres === undefined ? undefined : Number(toUnit(metres, unit).toFixed(3))}
      min={Math.ceil(toUnit(min, unit))}
      max={Math.floor(toUnit(max, unit))}
      onChange={(shown) => onChange(shown === undefined ? undefined : fromUnit(shown, unit))}
    />
  );
}
