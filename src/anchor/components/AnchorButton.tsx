import { useSnapshot } from "valtio";

import { anchorWatch } from "@/anchor/store";
import { RoundButton } from "@/ui/RoundButton";

export function AnchorButton({ onPress }: { onPress: () => void }) {
  const { state } = useSnapshot(anchorWatch);
  return (
    <RoundButton
      icon="anchor"
      label={`Anchor alarm: ${state}`}
      active={state !== "off"}
      onPress={onPress}
    />
  );
}
