import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { messageOf } from "@/bytes/errors";
import type { HarbourAboard } from "@/charts/harbour/aboard";
import { openHarbour } from "@/charts/harbour/components/links";
import { removeHarbour } from "@/charts/harbour/store";
import { editionOf, sizeOf } from "@/charts/harbour/words";
import { dotted } from "@/charts/summary";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { spacing } from "@/ui/theme";

export function AboardRow({ entry, set, isOutdated }: HarbourAboard & { isOutdated: boolean }) {
  const [asking, setAsking] = useState(false);
  const [error, setError] = useState<string>();
  const remove = () => removeHarbour(entry.id).catch((cause) => setError(messageOf(cause)));
  const facts = dotted(
    isOutdated && "New edition",
    !set.visible && "Hidden",
    sizeOf(entry),
    editionOf(entry),
  );
  return (
    <View>
      <View style={styles.line}>
        <View style={styles.wide}>
          <Row title={entry.name} subtitle={facts} onPress={() => openHarbour(entry.id)} />
        </View>
        <IconButton
          icon={asking ? "close" : "delete"}
          label={`${asking ? "Keep" : "Remove"} ${entry.name}`}
          onPress={() => setAsking(!asking)}
        />
      </View>
      {asking && (
        <Button
          title={`Remove and free ${sizeOf(entry)}`}
          variant="destructive"
          onPress={remove}
          style={styles.inset}
        />
      )}
      {!!error && (
        <Banner
          tone="danger"
          title="It could not be removed"
          message={error}
          style={styles.inset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
  wide: { flex: 1 },
  inset: { margin: spacing.sm },
});
