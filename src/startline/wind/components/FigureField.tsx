import { useFormat } from "@/settings/hooks/useFormat";
import { WIND_LIMITS, type WindFigure } from "@/startline/wind/choice";
import { NumberField } from "@/ui/NumberField";
import { fromUnit, toUnit, type Unit } from "@/units/preferences";

interface FigureFieldProps {
  figure: WindFigure;
  label: string;
  value: number | null;
  /** Gets null while the field is empty or wrong. */
  onChange: (value: number | null) => void;
}

const plain = (symbol: string): Unit => ({ symbol, scale: 1, decimals: 0 });

/** One of the racer's figures, in their own units and within its limits. */
export function FigureField({ figure, label, value, onChange }: FigureFieldProps) {
  const { units } = useFormat();
  const unit = {
    twdDeg: plain("° T"),
    twsKn: units.wind,
    dampingS: plain("s"),
    setDeg: plain("° T"),
    driftKn: units.speed,
    targetKn: units.speed,
    twaDeg: plain("°"),
    turnRateDegS: plain("°/s"),
    accelTauS: plain("s"),
  }[figure];
  const { min, max } = WIND_LIMITS[figure];
  return (
    <NumberField
      label={label}
      unit={unit.symbol}
      min={Math.ceil(toUnit(min, unit) * 10) / 10}
      max={Math.floor(toUnit(max, unit) * 10) / 10}
      value={value === null ? undefined : Number(toUnit(value, unit).toFixed(2))}
      onChange={(shown) => onChange(shown === undefined ? null : fromUnit(shown, unit))}
    />
  );
}
