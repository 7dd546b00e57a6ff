import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { account } from "@/account/store";
import { tierAllows } from "@/account/tiers";
import { depthReading } from "@/boat/depth";
import { boatProfile } from "@/boat/store";
import { LockedTile } from "@/instruments/components/LockedTile";
import { Tile } from "@/instruments/components/Tile";
import { deriveValues } from "@/instruments/derive";
import { instrumentLayout, placeTile, removeTile } from "@/instruments/layout";
import { type TileInputs, TILES } from "@/instruments/tiles";
import { boatData } from "@/position/store";
import { useFormat } from "@/settings/hooks/useFormat";
import { IconButton } from "@/ui/IconButton";
import { spacing } from "@/ui/theme";
import { useNow } from "@/ui/useNow";
import { SECOND_MS } from "@/units/measures";

const LEAST_TILE_WIDTH = 160;

export function TileGrid({ editing }: { editing: boolean }) {
  const layout = useSnapshot(instrumentLayout);
  const user = useSnapshot(account);
  const { fix, readings } = useSnapshot(boatData);
  const inputs: TileInputs = {
    position: fix,
    nowMs: useNow(SECOND_MS),
    readings,
    derived: deriveValues(readings, layout),
    depth: depthReading(readings, useSnapshot(boatProfile)),
    format: useFormat(),
  };
  const [gridWidth, setGridWidth] = useState(0);
  const columns = Math.max(2, Math.floor(gridWidth / LEAST_TILE_WIDTH));
  const width = Math.floor((gridWidth - (columns - 1) * spacing.sm - 1) / columns);
  return (
    <View
      testID="tiles"
      style={styles.grid}
      onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
    >
      {gridWidth > 0 &&
        layout.tiles.map(({ type, pos }) => {
          const { label, feature, face } = TILES[type];
          const tools = editing && (
            <View style={styles.tools}>
              <IconButton
                icon="back"
                label={`Move ${label} earlier`}
                onPress={() => placeTile(type, pos - 1)}
              />
              <IconButton
                icon="delete"
                tone="danger"
                label={`Remove ${label}`}
                onPress={() => removeTile(type)}
              />
              <IconButton
                icon="forward"
                label={`Move ${label} later`}
                onPress={() => placeTile(type, pos + 1)}
              />
            </View>
          );
          return tierAllows(feature, user) ? (
            <Tile key={type} label={label} width={width} {...face(inputs)}>
              {tools}
            </Tile>
          ) : (
            <LockedTile key={type} label={label} width={width} feature={feature}>
              {tools}
            </LockedTile>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tools: { flexDirection: "row", justifyContent: "space-between", marginHorizontal: -spacing.sm },
});
