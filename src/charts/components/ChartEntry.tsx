import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { ChartInfo } from "@/charts/chart";
import { ChartFacts } from "@/charts/components/ChartFacts";
import { goToChart } from "@/charts/components/goToChart";
import { factLines } from "@/charts/quilt/facts";
import { LayerLookRows } from "@/charts/shapefile/components/LayerLookRows";
import { dotted, editionWords, scaleWords } from "@/charts/summary";
import { useFormat } from "@/settings/hooks/useFormat";
import { IconButton } from "@/ui/IconButton";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

export const ChartEntry = memo(function ChartEntry({ chart }: { chart: ChartInfo }) {
  const { colors } = useAppearance();
  const format = useFormat();
  const { name, title, bbox, files, error, warnings } = chart;
  const sizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  const facts = [
    title ?? "",
    dotted(scaleWords([chart]), format.fileSize(sizeBytes)),
    dotted(editionWords(chart), chart.date),
    ...factLines(chart),
    bbox ? format.area(bbox) : "",
  ];
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <View style={styles.line}>
        <View style={styles.words}>
          <ChartFacts name={name} facts={facts} error={error} warning={warnings.join("\n")} />
        </View>
        {bbox && (
          <IconButton
            icon="pin"
            tone="accent"
            label={`Go to ${name}`}
            onPress={() => goToChart(bbox)}
          />
        )}
      </View>
      <LayerLookRows chart={chart} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: "hidden" },
  line: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
  words: { flex: 1, gap: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md },
});
