import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { anchorWatch } from "@/anchor/store";
import { VoyageHelm } from "@/simulation/components/VoyageHelm";
import { VoyageSetup } from "@/simulation/components/VoyageSetup";
import {
  checkConnection,
  endSimulation,
  NEEDS_CONNECTION,
  pauseSimulation,
  simulation,
  startSimulation,
} from "@/simulation/store";
import { ONLY_WEATHER } from "@/transfers/satellite/link";
import { satelliteLink } from "@/transfers/satellite/store";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { spacing } from "@/ui/theme";

const RETRY = { title: "Try again", onPress: checkConnection };

export function SimulationSheet() {
  const { report, starting, offline, problem } = useSnapshot(simulation);
  const { state } = useSnapshot(anchorWatch);
  const { on: bySatellite } = useSnapshot(satelliteLink);
  const paused = offline || report?.state === "paused";
  const footer = report ? (
    <View style={styles.pair}>
      <Button title="End" variant="destructive" onPress={endSimulation} style={styles.half} />
      <Button
        title={paused ? "Resume" : "Pause"}
        icon={paused ? "play" : "pause"}
        disabled={offline}
        onPress={() => pauseSimulation(!paused)}
        style={styles.half}
      />
    </View>
  ) : (
    <Button
      title="Start sailing"
      busy={starting}
      disabled={state !== "off"}
      onPress={startSimulation}
    />
  );
  return (
    <Sheet title="Simulation" footer={footer}>
      {offline && (
        <Banner
          tone="warning"
          title={NEEDS_CONNECTION}
          message={bySatellite ? ONLY_WEATHER : undefined}
          action={report || bySatellite ? undefined : RETRY}
        />
      )}
      {!!problem && <Banner tone="danger" message={problem} />}
      {report ? <VoyageHelm report={report} offline={offline} /> : <VoyageSetup />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: spacing.sm },
  half: { flex: 1 },
});
