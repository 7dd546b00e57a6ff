import { usePathname } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { anchorWatch, placeAnchor } from "@/anchor/store";
import { MapPin } from "@/map/components/MapPin";
import { Icon } from "@/ui/Icon";
import { radii } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

/** It can be dragged only while the sheet is open, so that panning never moves the watch. */
export function AnchorPin() {
  const { colors } = useAppearance();
  const { anchor } = useSnapshot(anchorWatch);
  const editing = usePathname() === "/anchor";
  if (!anchor) return null;
  return (
    <MapPin at={anchor} label="Anchor" onDrop={editing ? placeAnchor : undefined}>
      <View style={[styles.disc, { backgroundColor: colors.accent }]}>
        <Icon name="anchor" size={18} tone="onAccent" />
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({ disc: { padding: 4, borderRadius: radii.round } });
