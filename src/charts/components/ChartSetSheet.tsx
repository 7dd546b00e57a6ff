import { useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSnapshot } from "valtio";

import type { ChartInfo } from "@/charts/chart";
import { ChartEntry } from "@/charts/components/ChartEntry";
import { useChartsToday } from "@/charts/hooks/useChartsToday";
import { chartLibrary } from "@/charts/library/store";
import { troubledFirst } from "@/charts/summary";
import { EmptyState } from "@/ui/EmptyState";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";
import { spacing } from "@/ui/theme";

/** Fewer than this are found sooner by eye. */
const SEARCHED_FROM = 10;

const rowOf = ({ item }: { item: ChartInfo }) => <ChartEntry chart={item} />;

/** The charts of one set. Only the rows near the screen exist, since there can be thousands. */
export function ChartSetSheet() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const set = useSnapshot(chartLibrary).sets.find((one) => one.id === id);
  const charts = useChartsToday(id);
  const [search, setSearch] = useState("");
  const sorted = useMemo(() => troubledFirst(charts), [charts]);
  const wanted = search.trim().toLowerCase();
  const found = sorted.filter(({ name, title }) =>
    `${name} ${title ?? ""}`.toLowerCase().includes(wanted),
  );
  return (
    <Sheet title={set?.name ?? "Charts"} detent="full" parent="/charts" scroll={false}>
      <FlatList
        data={found}
        renderItem={rowOf}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          charts.length >= SEARCHED_FROM ? (
            <TextField
              label="Find a chart"
              autoCorrect={false}
              value={search}
              onChange={setSearch}
            />
          ) : undefined
        }
        ListEmptyComponent={
          wanted ? (
            <EmptyState title="No chart has that name" message="Try fewer letters." />
          ) : (
            <EmptyState title="No charts here" message="Go back to the library to import some." />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
