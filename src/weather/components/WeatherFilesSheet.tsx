import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { messageOf } from "@/bytes/errors";
import { ImportBanner } from "@/files/components/ImportBanner";
import { pickAndImport, reportProblem } from "@/files/imports";
import { TransferRow } from "@/transfers/components/TransferRow";
import { transferQueue } from "@/transfers/queue";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { spacing } from "@/ui/theme";
import { WeatherFileRow } from "@/weather/components/WeatherFileRow";
import { forecastTransfers } from "@/weather/download/forecastTransfers";
import { CorridorNews } from "@/weather/greatCircle/ask/components/CorridorNews";
import { CorridorRow } from "@/weather/greatCircle/ask/components/CorridorRow";
import { corridorTransfers } from "@/weather/greatCircle/ask/corridorTransfers";
import { addSampleForecast, gribReader, isInService, weatherLibrary } from "@/weather/store";

const KINDS = [forecastTransfers.name, corridorTransfers.name];

export function WeatherFilesSheet() {
  const { files, loaded } = useSnapshot(weatherLibrary);
  const { transfers } = useSnapshot(transferQueue);
  const downloads = transfers.filter(({ kind }) => KINDS.includes(kind));
  const isEmpty = files.length + downloads.length === 0;
  // The sample stays off the chart while a real forecast is aboard.
  const offersSample =
    downloads.length === 0 && !files.some((file) => isInService(file) && !file.isSample);
  const [makingSample, setMakingSample] = useState(false);

  const loadSample = async () => {
    setMakingSample(true);
    await addSampleForecast().catch((error) => reportProblem("Sample forecast", messageOf(error)));
    setMakingSample(false);
  };

  return (
    <Sheet
      title="Weather files"
      footer={
        <View style={styles.actions}>
          <Button
            title="Import a file"
            variant="secondary"
            style={styles.action}
            onPress={() => pickAndImport(gribReader.kind)}
          />
          <Button
            title="Download"
            style={styles.action}
            onPress={() => router.push("/weather/download")}
          />
        </View>
      }
    >
      <ImportBanner listedKind={gribReader.kind} />
      <CorridorNews />
      {!isEmpty && (
        <Section>
          {downloads.map((transfer) => (
            <TransferRow key={transfer.id} transfer={transfer} />
          ))}
          {files.map((file) => (
            <WeatherFileRow key={file.id} file={file} />
          ))}
        </Section>
      )}
      {loaded && isEmpty && (
        <EmptyState
          title="Import or download a weather file"
          message="GRIB 1 or 2, as it came: zip, gzip and bzip2 open too."
        />
      )}
      <Section>
        <CorridorRow />
      </Section>
      {offersSample && (
        <Button
          title="Load sample forecast"
          variant="secondary"
          busy={makingSample}
          onPress={loadSample}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
