import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { HarbourEntry, HarbourPage } from "@/api/harbours";
import { openHarbour } from "@/charts/harbour/components/links";
import { useHarbourProgress } from "@/charts/harbour/hooks/useHarbours";
import { scaleOf, sizeOf } from "@/charts/harbour/words";
import { dotted } from "@/charts/summary";
import { useFormat } from "@/settings/hooks/useFormat";
import { STATE_WORDS } from "@/transfers/components/TransferRow";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

/** Rows are all of one height, so that a long list needs no measuring. */
export const rowHeight = (fontScale: number) => Math.ceil(22 + 44 * fontScale);

interface HarbourRowProps {
  entry: HarbourPage["entries"][number];
  height: number;
  chosen: boolean;
  onToggle: (entry: HarbourEntry) => void;
}

function statusOf({ transfer, aboard }: ReturnType<typeof useHarbourProgress>) {
  if (!transfer) return aboard && (aboard.update ? "New edition" : "Aboard");
  const { state, promised, receivedBytes } = transfer;
  if (state === "error") return "Failed";
  if (state !== "running" || !promised) return STATE_WORDS[state];
  return `Downloading ${Math.floor((100 * receivedBytes) / promised.sizeBytes)}%`;
}

export const HarbourRow = memo(function HarbourRow(props: HarbourRowProps) {
  const { entry, height, chosen, onToggle } = props;
  const { colors } = useAppearance();
  const format = useFormat();
  const progress = useHarbourProgress(entry.id);
  const status = statusOf(progress);
  const isHeld = !progress.transfer && !!progress.aboard && !progress.aboard.update;
  const away = entry.distanceM ? `${format.distance(entry.distanceM)} off` : null;
  const facts = dotted(away, scaleOf(entry), sizeOf(entry), entry.country);
  const fill = { backgroundColor: colors.fill };
  const ring = chosen
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.secondary };
  return (
    <View
      style={[styles.row, { height, backgroundColor: colors.card, borderColor: colors.separator }]}
    >
      {isHeld || progress.transfer ? (
        <View style={styles.mark}>
          <Icon name={isHeld ? "check" : "download"} tone="accent" />
        </View>
      ) : (
        <Pressable
          role="checkbox"
          aria-checked={chosen}
          aria-label={`Select ${entry.name}`}
          onPress={() => onToggle(entry)}
          style={({ pressed }) => [styles.mark, pressed && fill]}
        >
          <View style={[styles.ring, ring]}>
            {chosen && <Icon name="check" size={16} tone="onAccent" />}
          </View>
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={[entry.name, status, facts].filter(Boolean).join(", ")}
        onPress={() => openHarbour(entry.id)}
        style={({ pressed }) => [styles.body, pressed && fill]}
      >
        <View style={styles.words}>
          <Text numberOfLines={1}>{entry.name}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {!!status && (
              <Text variant="caption" tone={status === "Failed" ? "danger" : "accent"} bold>
                {status}
              </Text>
            )}
            {status && facts ? ` · ${facts}` : facts}
          </Text>
        </View>
        <Icon name="chevron" size={18} tone="secondary" />
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", borderBottomWidth: StyleSheet.hairlineWidth },
  mark: { width: 56, alignItems: "center", justifyContent: "center" },
  ring: {
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderRadius: radii.round,
    alignItems: "center",
    justifyContent: "center",
  },
  body: { flex: 1, flexDirection: "row", alignItems: "center", paddingRight: spacing.lg },
  words: { flex: 1 },
});
