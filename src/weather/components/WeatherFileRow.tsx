import { router } from "expo-router";
import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { whenAllowed } from "@/account/gate";
import { useAllowed } from "@/account/hooks/useAllowed";
import { messageOf } from "@/bytes/errors";
import { reportProblem } from "@/files/imports";
import { useFormat } from "@/settings/hooks/useFormat";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { weatherChoice } from "@/weather/active";
import { RepeatButton } from "@/weather/download/components/RepeatButton";
import { pastOrders } from "@/weather/download/requests";
import { AskAgainButton } from "@/weather/greatCircle/ask/components/AskAgainButton";
import type { PastCorridor } from "@/weather/greatCircle/ask/corridorTransfers";
import type { GribFile } from "@/weather/gribFiles";
import { deleteWeatherFile } from "@/weather/store";

export function WeatherFileRow({ file }: { file: GribFile }) {
  const { colors } = useAppearance();
  const [asking, setAsking] = useState(false);
  const isReady = file.status === "ready";
  const feature = file.isGreatCircle ? "greatCircle" : "weather";
  const isLocked = !useAllowed(feature);
  const open = () => whenAllowed(feature, () => router.push(`/weather/${file.id}`));
  const remove = () =>
    deleteWeatherFile(file.id).catch((error) =>
      reportProblem(file.name, `It could not be deleted. ${messageOf(error)}`),
    );

  return (
    <View>
      <View style={styles.line}>
        {isReady ? (
          <Pressable
            role="button"
            onPress={open}
            style={({ pressed }) => [styles.words, pressed && { backgroundColor: colors.fill }]}
          >
            <ReadyFile file={file} isLocked={isLocked} />
          </Pressable>
        ) : (
          <View role="alert" style={styles.words}>
            <Text bold numberOfLines={2}>
              {file.name}
            </Text>
            <Text variant="caption" tone="danger">
              Error: {file.message}
            </Text>
          </View>
        )}
        <View>
          {isLocked ? (
            <IconButton icon="lock" label={`Unlock ${file.name}`} onPress={open} />
          ) : file.isGreatCircle ? (
            <AskAgainButton file={file} />
          ) : (
            <RepeatButton file={file} />
          )}
          <IconButton
            icon="delete"
            label={`Delete ${file.name}`}
            onPress={isReady ? () => setAsking(!asking) : remove}
          />
        </View>
      </View>
      {asking && (
        <View aria-live="polite" style={styles.question}>
          <Button title="Keep" variant="secondary" onPress={() => setAsking(false)} />
          <Button title="Delete file" variant="destructive" onPress={remove} style={styles.fill} />
        </View>
      )}
    </View>
  );
}

function ReadyFile({ file, isLocked }: { file: GribFile; isLocked: boolean }) {
  const format = useFormat();
  const { pinnedFileId } = useSnapshot(weatherChoice);
  // A corridor travels zipped, and that size is the one to hold against a budget.
  const sentBytes = (useSnapshot(pastOrders)[file.id] as PastCorridor | undefined)?.sizeBytes;
  const size = sentBytes ? `${format.fileSize(sentBytes)} sent` : format.fileSize(file.sizeBytes);
  const facts = [
    `${file.model}${file.isGreatCircle ? " · Great circle" : ""} · ${size}`,
    format.area(file.bbox),
    `Run ${format.fullTime(file.runTime)} · ${format.age(file.runTime).replaceAll(" ", "\u00a0")}`,
  ];
  const caution = file.isSample ? "Sample: made-up weather, not for navigation." : file.message;
  return (
    <>
      <Text bold numberOfLines={2}>
        {file.name}
      </Text>
      {facts.map((fact) => (
        <Text key={fact} variant="caption" tone="secondary" tabular>
          {fact}
        </Text>
      ))}
      {isLocked && (
        <Text variant="caption" tone="warning" bold>
          Locked: not in use until you unlock the full tier
        </Text>
      )}
      {pinnedFileId === file.id && (
        <Text variant="caption" tone="accent" bold>
          Only this file is in use
        </Text>
      )}
      {!!caution && (
        <Text variant="caption" tone="warning">
          {caution}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
  words: { flex: 1, gap: 2, paddingVertical: spacing.md, paddingLeft: spacing.lg },
  question: { flexDirection: "row", gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  fill: { flex: 1 },
});
