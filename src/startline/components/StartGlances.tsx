import { useSnapshot } from "valtio";
import { useFormat } from "@/settings/hooks/useFormat";
import { liveStart } from "@/startline/live";
import { biasGlance } from "@/startline/wind/words";
import { Text } from "@/ui/Text";

export function SpeedGlance() {
  const format = useFormat();
  const { boat } = useSnapshot(liveStart);
  return boat && <Glance text={`SOG ${format.speed(boat.sogKn)}`} />;
}

export function BiasGlance() {
  const { bias } = useSnapshot(liveStart);
  return bias && <Glance text={biasGlance(bias)} />;
}

function Glance({ text }: { text: string }) {
  return (
    <Text variant="caption" bold tabular>
      {text}
    </Text>
  );
}
