import { Row, type RowProps } from "@/ui/Row";
import { Toggle } from "@/ui/Toggle";

interface SwitchRowProps extends Pick<RowProps, "title" | "subtitle" | "icon" | "disabled"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Toggle on={value} />
    </Row>
  );
}
