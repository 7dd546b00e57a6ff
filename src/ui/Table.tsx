import { useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { InBatches } from "@/ui/InBatches";
import { wholeColumns } from "@/ui/tableColumns";
import { Text } from "@/ui/Text";
import { radii, spacing, TOUCH_SIZE } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

interface TableProps {
  header: readonly string[];
  rows: readonly (readonly string[])[];
  selectedRow?: number;
  onPressRow?: (index: number) => void;
}

/** A generous width for one letter of caption text. */
const LETTER_WIDTH = 9;

/** The first column names the row, and the others hold figures. A wide table scrolls sideways, and says so. */
export function Table({ header, rows, selectedRow, onPressRow }: TableProps) {
  const { colors } = useAppearance();
  const [room, setRoom] = useState(Infinity);
  const least = header.map(
    (title, column) =>
      LETTER_WIDTH *
      rows.reduce((most, row) => Math.max(most, row[column]?.length ?? 0), title.length + 1),
  );
  const { widths, scrolls } = wholeColumns(least, room);
  const cells = (row: readonly string[], heading = false) =>
    widths.map((width, column) => (
      <Text
        key={column}
        role={heading ? "columnheader" : "cell"}
        variant="caption"
        tone={heading ? "secondary" : "text"}
        bold={heading}
        tabular
        style={{ width, flexGrow: 1, textAlign: column === 0 ? "left" : "right" }}
      >
        {row[column]}
      </Text>
    ));
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      {scrolls && (
        <Text variant="caption" tone="secondary" style={styles.hint}>
          Scroll sideways for more
        </Text>
      )}
      <ScrollView
        horizontal
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        contentContainerStyle={styles.grow}
      >
        <View role="table" style={styles.grow}>
          <View role="row" style={styles.row}>
            {cells(header, true)}
          </View>
          <InBatches>
            {rows.map((row, index) => (
              <Pressable
                key={index}
                role="row"
                focusable={!!onPressRow}
                onPress={onPressRow && (() => onPressRow(index))}
                style={({ pressed }) => [
                  styles.row,
                  { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
                  (index === selectedRow || (pressed && onPressRow)) && {
                    backgroundColor: colors.accentFill,
                  },
                ]}
              >
                {cells(row)}
              </Pressable>
            ))}
          </InBatches>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: "hidden" },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, textAlign: "right" },
  grow: { flexGrow: 1 },
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
