import { router } from "expo-router";
import { Pressable, StyleSheet, View } from "react-native";

import type { ChartInfo } from "@/charts/chart";
import { ChartFacts } from "@/charts/components/ChartFacts";
import { ChartSetActions } from "@/charts/components/ChartSetActions";
import { LocatorMap } from "@/charts/components/LocatorMap";
import { useChartsToday } from "@/charts/hooks/useChartsToday";
import type { ChartSet } from "@/charts/library/sets";
import { soundingWords } from "@/charts/quilt/facts";
import { SetProtection } from "@/charts/s63/components/SetProtection";
import { CHART_KINDS, dotted, editionWords, scaleWords, troublesOf } from "@/charts/summary";
import { useFormat } from "@/settings/hooks/useFormat";
import { Icon } from "@/ui/Icon";
import { Section } from "@/ui/Section";
import { spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { countOf } from "@/units/count";

const needsPermit = ({ status, sse }: ChartInfo) =>
  status === "error" && sse?.some((code) => code === 10 || code === 11);

export function ChartSetCard({ set }: { set: ChartSet }) {
  const { colors } = useAppearance();
  const format = useFormat();
  const charts = useChartsToday(set.id);
  const box = set.status === "ready" ? set.bbox : null;
  const { error, warning } = troublesOf(charts);
  // A protected set's codes have rows of their own below.
  const hasCodes = charts.some(({ sse }) => sse?.length);
  const lacksPermits = charts.length > 0 && charts.every(needsPermit);
  const fault = set.status === "error" && !hasCodes ? (set.message ?? error) : error;
  const facts = [
    dotted(
      CHART_KINDS[set.kind].title,
      set.status === "ready" && "Ready",
      format.fileSize(set.sizeBytes),
    ),
    // Latitudes and longitudes each take a line, or a phone breaks a range in the middle.
    ...(set.bbox ? format.area(set.bbox).split(", ") : []),
    scaleWords(charts),
    charts.length === 1
      ? editionWords(charts[0])
      : charts.length > 1 && !set.name.startsWith(`${charts.length} `)
        ? countOf(charts.length, "chart")
        : "",
    charts.length === 1 && box ? soundingWords(charts[0]) : "",
  ];
  return (
    <Section>
      <Pressable
        role="button"
        disabled={charts.length === 0}
        onPress={() => router.push(`/charts/${set.id}`)}
        style={({ pressed }) => [styles.summary, pressed && { backgroundColor: colors.fill }]}
      >
        {box && <LocatorMap box={box} charts={charts} />}
        <View style={styles.words}>
          <ChartFacts
            name={set.name}
            facts={facts}
            error={lacksPermits ? "Permit required" : fault}
            warning={warning}
          />
        </View>
        {charts.length > 0 && <Icon name="chevron" size={18} tone="secondary" />}
      </Pressable>
      {hasCodes && <SetProtection charts={charts} />}
      <ChartSetActions set={set} box={box} />
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  words: { flex: 1, gap: 1 },
});
