import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { MapPin } from "@/map/components/MapPin";
import { markedPlace } from "@/map/selection";
import { useAppearance } from "@/ui/useAppearance";

/** An open ring, so that what was tapped stays in sight. */
export function PlaceMark() {
  const { at } = useSnapshot(markedPlace);
  const { colors } = useAppearance();
  if (!at) return null;
  return (
    <MapPin at={at} label="Chosen place">
      <View style={[styles.halo, { borderColor: colors.floating }]}>
        <View style={[styles.ring, { borderColor: colors.accent }]} />
      </View>
    </MapPin>
  );
}

const styles = StyleSheet.create({
  halo: { borderWidth: 2, borderRadius: 16 },
  ring: { width: 26, height: 26, borderWidth: 3, borderRadius: 13 },
});
