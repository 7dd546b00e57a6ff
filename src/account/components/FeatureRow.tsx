import { whenAllowed } from "@/account/gate";
import { useAllowed } from "@/account/hooks/useAllowed";
import type { Feature } from "@/account/tiers";
import { Row, type RowProps } from "@/ui/Row";

interface FeatureRowProps extends RowProps {
  feature: Feature;
  onPress: () => void;
}

/** A row that bears a lock, and leads through the purchase sheet, while the tier lacks its feature. */
export function FeatureRow({ feature, onPress, ...row }: FeatureRowProps) {
  const allowed = useAllowed(feature);
  return <Row {...row} lock={!allowed} onPress={() => whenAllowed(feature, onPress)} />;
}
