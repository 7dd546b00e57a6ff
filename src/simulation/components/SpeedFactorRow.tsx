import { MOST_SPEED_FACTOR } from "@/api/simulation";
import { ChoiceRow } from "@/ui/ChoiceRow";
import type { ChoiceProps } from "@/ui/Segments";

const FACTORS = [1, 10, 60, MOST_SPEED_FACTOR].map((value) => ({ value, label: `×${value}` }));

export function SpeedFactorRow(props: Pick<ChoiceProps<number>, "value" | "onChange">) {
  return <ChoiceRow title="Speed factor" options={FACTORS} {...props} />;
}
