import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { pastRuns, type RoutingRun } from "@/routing/runs";
import { deleteRun, reopenRun } from "@/routing/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { spacing } from "@/ui/theme";

export function PastRuns() {
  const runs = useSnapshot(pastRuns).runs.filter(({ state }) => state !== "running");
  if (runs.length === 0) return null;
  return (
    <Section title="Earlier runs">
      {runs.map((run) => (
        <PastRun key={run.id} run={run} />
      ))}
    </Section>
  );
}

function PastRun({ run }: { run: RoutingRun }) {
  const format = useFormat();
  const ending = run.hasRoute ? "Stops short" : "Failed";
  const outcome = run.state === "done" ? `Arrives ${format.dateTime(run.eta)}` : ending;
  const to = format.position({ lat: run.endLat, lon: run.endLon });
  const trip = `Leaves ${format.dateTime(run.departure)}\nfor ${to}`;
  const open = async () => {
    if (await reopenRun(run.id)) router.navigate("/routing/result");
  };
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Row
          title={run.isSample ? `${outcome} (Sample)` : outcome}
          subtitle={run.hasRoute ? trip : `${trip}\n${run.reason}`}
          onPress={run.hasRoute ? open : undefined}
        />
      </View>
      <IconButton icon="delete" label={`Delete run: ${trip}`} onPress={() => deleteRun(run.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", paddingRight: spacing.md },
  words: { flex: 1 },
});
