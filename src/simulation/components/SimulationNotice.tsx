import { useSnapshot } from "valtio";

import { NEEDS_CONNECTION, simulation } from "@/simulation/store";
import { Notice } from "@/ui/Notice";

const STOPS = { land: "stopped at land", forecast: "stopped where the forecast ends" };

export function SimulationNotice({ onPress }: { onPress: () => void }) {
  const { report, offline } = useSnapshot(simulation);
  if (!report) return null;
  const { stoppedBy, speedFactor } = report;
  const paused = report.state === "paused";
  const state = offline || paused ? "paused" : stoppedBy ? STOPS[stoppedBy] : `×${speedFactor}`;
  return (
    <>
      <Notice
        tone="warning"
        stays
        text={`Simulation ${state}: not your real position`}
        onPress={onPress}
      />
      {offline && <Notice tone="danger" text={NEEDS_CONNECTION} />}
    </>
  );
}
