import { useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { subscribe } from "valtio";

import { messageOf } from "@/bytes/errors";
import { allCharts, chartLibrary } from "@/charts/library/store";
import { fewOf } from "@/charts/s63/permitFiles";
import { chartsStoppedBy, type PermitChoice, removePermits } from "@/charts/s63/removal";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { countOf } from "@/units/count";

const MOST_NAMED = 24;

const watchLibrary = (changed: () => void) => subscribe(chartLibrary, changed);

function consequenceOf(names: string[]): string {
  if (names.length === 0) return "No chart that opens now will be affected.";
  return (
    `${countOf(names.length, "chart")} will stop opening: ${fewOf(names, MOST_NAMED)}. ` +
    "To undo this you will need the supplier's PERMIT.TXT."
  );
}

export function RemovalQuestion({ choice, onClose }: { choice: PermitChoice; onClose(): void }) {
  const charts = useSyncExternalStore(watchLibrary, allCharts);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState("");
  const remove = () => {
    setBusy(true);
    removePermits(choice).then(onClose, (error) => {
      setBusy(false);
      setProblem(messageOf(error));
    });
  };
  return (
    <View role="alert" style={styles.question}>
      <Text bold>
        {choice.cell
          ? `Remove the permit for ${choice.cell}?`
          : `Remove all permits from supplier ${choice.supplier}?`}
      </Text>
      <Text variant="caption">
        {consequenceOf(chartsStoppedBy(choice, charts).map(({ name }) => name))}
      </Text>
      {!!problem && <Banner tone="danger" title="The removal failed" message={problem} />}
      <View style={styles.actions}>
        <Button
          title="Keep"
          variant="secondary"
          disabled={busy}
          onPress={onClose}
          style={styles.action}
        />
        <Button
          title="Remove"
          variant="destructive"
          busy={busy}
          onPress={remove}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { padding: spacing.lg, gap: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
