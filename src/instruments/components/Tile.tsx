import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TileFace } from "@/instruments/tiles";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { DASH } from "@/units/missing";

interface TileProps extends TileFace {
  label: string;
  width: number;
  /** Shown under the figure, while the grid is edited. */
  children?: ReactNode;
}

const FIGURE_HEIGHT = 60;
const LARGEST_FONT = 54;
/** A bold tabular digit's width, in ems, in the widest system font. */
const DIGIT_EMS = 0.66;

/** Spaces and punctuation are about half as wide as a digit. */
const widthEms = (line: string) => (DIGIT_EMS * (line.length + line.replace(/\W/g, "").length)) / 2;

export function Tile({ label, figure, unit, note, width, children }: TileProps) {
  const { colors } = useAppearance();
  const lines = figure.split("\n");
  const lineHeight = FIGURE_HEIGHT / lines.length;
  const fitting = (width - 2 * spacing.md) / Math.max(...lines.map(widthEms));
  const fontSize = Math.min(LARGEST_FONT / lines.length, fitting);
  const spoken = [label, figure === DASH ? "no data" : lines.join(" "), unit, note];
  return (
    <View style={[styles.tile, { width, backgroundColor: colors.card }]}>
      <View accessible role="group" aria-label={spoken.filter(Boolean).join(" ")}>
        <View style={styles.head}>
          <Text variant="heading" tone="secondary">
            {label}
          </Text>
          <Text variant="heading">{unit}</Text>
        </View>
        {/* The figure already fills the tile, so larger text could only cut digits off. */}
        <Text
          variant="figure"
          allowFontScaling={false}
          tone={figure === DASH ? "secondary" : "text"}
          style={{ fontSize, lineHeight }}
        >
          {figure}
        </Text>
        <Text variant="caption" tone="secondary">
          {note ?? "\u00a0"}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.lg },
  head: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
