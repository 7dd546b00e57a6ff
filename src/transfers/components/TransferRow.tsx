import { StyleSheet, View } from "react-native";

import { cancelTransfer, pauseTransfer, resumeTransfer } from "@/transfers/queue";
import type { Transfer } from "@/transfers/types";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { formatFileSize } from "@/units/quantities";

export const STATE_WORDS = {
  queued: "Queued",
  running: "Downloading",
  checking: "Checking",
  waiting: "Waiting for a connection",
  paused: "Paused",
};

export function TransferRow({ transfer }: { transfer: Transfer }) {
  const { id, name, state, promised, receivedBytes, message } = transfer;
  const amount = promised
    ? ` · ${formatFileSize(receivedBytes)} of ${formatFileSize(promised.sizeBytes)}`
    : "";
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text bold numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {state === "paused" && (
          <IconButton icon="play" label={`Resume ${name}`} onPress={() => resumeTransfer(id)} />
        )}
        {state !== "paused" && state !== "error" && (
          <IconButton icon="pause" label={`Pause ${name}`} onPress={() => pauseTransfer(id)} />
        )}
        <IconButton icon="close" label={`Cancel ${name}`} onPress={() => cancelTransfer(id)} />
      </View>
      <View style={styles.status}>
        {state === "error" ? (
          <>
            <Text role="alert" variant="caption" tone="danger">
              Error: {message}
            </Text>
            {receivedBytes > 0 && promised && (
              <ProgressBar value={receivedBytes / promised.sizeBytes} label={`Kept${amount}`} />
            )}
            <Button
              title="Retry"
              icon="retry"
              variant="secondary"
              onPress={() => resumeTransfer(id)}
            />
          </>
        ) : (
          <ProgressBar
            value={promised ? receivedBytes / promised.sizeBytes : 0}
            label={STATE_WORDS[state] + amount}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  line: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
  name: { flex: 1 },
  status: { gap: spacing.md, paddingRight: spacing.lg },
});
