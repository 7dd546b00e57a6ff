import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/settings/hooks/useFormat";
import type { TideSource } from "@/tides/store";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { spacing } from "@/ui/theme";
import { useNow } from "@/ui/useNow";
import { countOf } from "@/units/count";
import { MINUTE_MS } from "@/units/measures";

export function SourceRow({ source, onDelete }: { source: TideSource; onDelete: () => void }) {
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const nowMs = useNow(MINUTE_MS);
  const { name, stations, endMs, skipped, error, unread } = source;
  const unusable = skipped ? `, and ${skipped} left out as unusable` : "";
  const content =
    endMs === undefined
      ? `${countOf(stations.length, "station")}${unusable}`
      : `${endMs < nowMs ? "Ended" : "Saved until"} ${format.fullTime(endMs)}`;
  return (
    <View>
      <Row
        title={name}
        subtitle={error ?? (unread ? "Reading…" : content)}
        tone={error ? "danger" : undefined}
      >
        {!asking && <IconButton icon="delete" label="Delete" onPress={() => setAsking(true)} />}
      </Row>
      {asking && (
        <View style={styles.choice}>
          <Button title="Cancel" variant="secondary" onPress={() => setAsking(false)} />
          <Button title="Delete tide data" variant="destructive" onPress={onDelete} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, padding: spacing.sm },
});
