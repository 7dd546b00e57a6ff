import { useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSnapshot } from "valtio";

import { account } from "@/account/store";
import type { HarbourEntry } from "@/api/harbours";
import { checkEditions } from "@/charts/harbour/catalogue";
import { CatalogueBanner } from "@/charts/harbour/components/CatalogueBanner";
import { DownloadAction } from "@/charts/harbour/components/DownloadAction";
import { HarbourFilters, NO_FILTER } from "@/charts/harbour/components/HarbourFilters";
import { HarbourRow, rowHeight } from "@/charts/harbour/components/HarbourRow";
import { NoHarbours } from "@/charts/harbour/components/NoHarbours";
import { StorageButton } from "@/charts/harbour/components/StorageButton";
import { useHarbourMarks } from "@/charts/harbour/hooks/useHarbourMarks";
import { useHarbourEntries, useHarboursAboard } from "@/charts/harbour/hooks/useHarbours";
import { type HarbourFilter, useHarbourSearch } from "@/charts/harbour/hooks/useHarbourSearch";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { spacing, TOUCH_SIZE } from "@/ui/theme";
import { countOf } from "@/units/count";

/** A longer list is narrowed first, so that one slip does not queue a whole catalogue. */
const MOST_AT_ONCE = 300;

const boxesOf = (entries: readonly HarbourEntry[]) =>
  entries.flatMap(({ bbox }) => (bbox ? [bbox] : []));

export function HarbourBrowserSheet() {
  const { route } = useLocalSearchParams<{ route?: string }>();
  const [filter, setFilter] = useState<HarbourFilter>(
    route ? { ...NO_FILTER, scope: "route", routeId: route } : NO_FILTER,
  );
  const { entries, total, unplaced, ...search } = useHarbourSearch(filter);
  const { ids, chosen, choose, toggle } = useChosenHarbours();
  const [headerHeight, setHeaderHeight] = useState(0);
  const height = rowHeight(useWindowDimensions().fontScale);

  const signedIn = !!useSnapshot(account).user;
  useEffect(() => {
    if (signedIn) void checkEditions();
  }, [signedIn]);
  useHarbourMarks({
    offered: useMemo(() => boxesOf(entries), [entries]),
    chosen: useMemo(() => boxesOf(chosen), [chosen]),
  });

  const header = (
    <View
      style={styles.header}
      onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
    >
      <CatalogueBanner />
      <HarbourFilters filter={filter} onChange={(change) => setFilter({ ...filter, ...change })} />
      {unplaced > 0 && (
        <Banner
          title={`${countOf(unplaced, "chart")} not yet placed`}
          message="A search by place leaves these out. Find them by name under All."
        />
      )}
      <View style={styles.tally}>
        <Text variant="caption" tone="secondary" bold aria-live="polite" style={styles.count}>
          {total > 0 && countOf(total, "chart")}
        </Text>
        {chosen.length > 0 && (
          <Button
            title="Clear"
            variant="secondary"
            style={styles.small}
            onPress={() => choose(null)}
          />
        )}
        {total > 1 && total <= MOST_AT_ONCE && (
          <Button
            title="Select all"
            variant="secondary"
            style={styles.small}
            onPress={() => choose(entries)}
          />
        )}
      </View>
    </View>
  );
  return (
    <Sheet
      title="Harbour charts"
      parent="/charts"
      detent={filter.scope === "view" ? "half" : "full"}
      scroll={false}
      footer={
        chosen.length > 0 ? (
          <DownloadAction
            title="Download selected"
            entries={chosen}
            onQueued={() => choose(null)}
          />
        ) : (
          <StorageButton />
        )
      }
    >
      <FlatList
        data={entries}
        extraData={ids}
        renderItem={({ item }) => (
          <HarbourRow entry={item} height={height} chosen={ids.has(item.id)} onToggle={toggle} />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: height,
          offset: headerHeight + index * height,
        })}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListEmptyComponent={<NoHarbours {...search} />}
      />
    </Sheet>
  );
}

/** It outlives a search, so that ports can be gathered one name at a time. */
function useChosenHarbours() {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const [catalogue, aboard] = [useHarbourEntries(), useHarboursAboard()];
  const chosen = useMemo(() => {
    const held = new Set(aboard.flatMap(({ entry, update }) => (update ? [] : entry.id)));
    return catalogue.filter(({ id }) => ids.has(id) && !held.has(id));
  }, [catalogue, aboard, ids]);
  const toggle = useCallback(({ id }: HarbourEntry) => {
    setIds((old) => {
      const next = new Set(old);
      return next.delete(id) ? next : next.add(id);
    });
  }, []);
  const choose = (more: readonly HarbourEntry[] | null) =>
    setIds(new Set(more && [...ids, ...more.map(({ id }) => id)]));
  return { ids, chosen, choose, toggle };
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tally: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: TOUCH_SIZE },
  count: { flex: 1 },
  small: { minHeight: TOUCH_SIZE },
});
