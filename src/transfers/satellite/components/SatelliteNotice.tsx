import { useSnapshot } from "valtio";

import { satelliteCall, satelliteLink } from "@/transfers/satellite/store";
import { Notice } from "@/ui/Notice";

export const PHASE_WORDS = {
  idle: "no call",
  dialling: "dialling",
  connected: "connected",
  hangingUp: "hanging up",
};

export function SatelliteNotice({ onPress }: { onPress: () => void }) {
  const { on, rehearsing } = useSnapshot(satelliteLink);
  const { phase, hangUpProblem } = useSnapshot(satelliteCall);
  if (hangUpProblem && phase === "idle") {
    return <Notice tone="danger" text="The satellite call may still be on" onPress={onPress} />;
  }
  if (!on) return null;
  if (rehearsing) return <Notice text="Satellite link: rehearsal" onPress={onPress} />;
  if (phase === "idle") return <Notice text="Satellite link on" onPress={onPress} />;
  return (
    <Notice tone="warning" stays text={`Satellite link: ${PHASE_WORDS[phase]}`} onPress={onPress} />
  );
}
