import { Pressable, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { attempt } from "@/routes/components/attempt";
import { activeLeg, followRoute, stopFollowing } from "@/routes/following";
import { useLibrary } from "@/routes/hooks/useRouteFocus";
import { pointsOf } from "@/routes/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { Floating } from "@/ui/Floating";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useNow } from "@/ui/useNow";
import { HOUR_MS, MINUTE_MS } from "@/units/measures";

const STEER = { port: "steer left", starboard: "steer right" };

/** The active leg, while a route is followed. `compact` is one row, for a phone on its side. */
export function LegCard({
  compact,
  onOpen,
}: {
  compact: boolean;
  onOpen: (routeId: string) => void;
}) {
  const format = useFormat();
  const { routeId, xteM, steer, bearingDeg, distanceM, etaMs, arrived } = useSnapshot(activeLeg);
  const nowMs = useNow(MINUTE_MS);
  const route = useLibrary().routes.find((one) => one.id === routeId);
  if (route?.activeLeg == null) return null;

  const leg = route.activeLeg;
  const points = pointsOf(route);
  const isFar = etaMs !== null && etaMs - nowMs > 12 * HOUR_MS;
  const goal = `${arrived ? "Arrived at" : "To"} ${points[leg + 1]?.name ?? ""}`;
  const figures = [
    [
      "xte",
      steer ? `XTE, ${STEER[steer]}` : "XTE",
      format.distance(xteM == null ? null : Math.abs(xteM)),
    ],
    ["bearing", "True", format.bearing(bearingDeg)],
    ["distance", compact ? goal : "Distance", format.distance(distanceM)],
    ["eta", "ETA", isFar ? format.dateTime(etaMs) : format.time(etaMs)],
  ];
  const figureRow = (
    <View style={[styles.line, styles.figures]}>
      {figures.map(([key, label, value]) => (
        <View
          key={key}
          accessible
          testID={`leg-${key}`}
          style={compact && key === "distance" && styles.named}
        >
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {label}
          </Text>
          <Text bold tabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
  const title = (
    <Text bold numberOfLines={1}>
      {goal}
      <Text variant="caption" tone="secondary">{`  Leg ${leg + 1} of ${points.length - 1}`}</Text>
    </Text>
  );
  return (
    <Floating testID="active-leg" style={[styles.card, compact && styles.slim]}>
      <View style={styles.line}>
        <Pressable
          role="button"
          onPress={() => onOpen(route.id)}
          style={({ pressed }) => [styles.title, pressed && styles.pressed]}
        >
          {compact ? figureRow : title}
        </Pressable>
        {leg + 2 < points.length ? (
          <IconButton
            icon="next"
            label="Next leg"
            onPress={() => attempt(() => followRoute(route.id, leg + 1))}
          />
        ) : (
          <IconButton icon="close" label="Stop following" onPress={() => attempt(stopFollowing)} />
        )}
      </View>
      {!compact && figureRow}
    </Floating>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.md, paddingBottom: spacing.sm },
  slim: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  named: { maxWidth: 96 },
  line: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, minHeight: 44, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  figures: {
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingRight: spacing.md,
  },
});
