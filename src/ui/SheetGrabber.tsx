import { Pressable, StyleSheet, View } from "react-native";
import { SheetDragArea } from "@/ui/SheetDragArea";
import { radii, spacing, TOUCH_SIZE } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

/** The top edge of a sheet. Its target reaches down over the title, so that it takes little room. */
export function SheetGrabber({ raised, onPress }: { raised: boolean; onPress: () => void }) {
  const { colors } = useAppearance();
  return (
    <>
      <SheetDragArea>
        <View style={styles.edge} />
      </SheetDragArea>
      <View style={styles.over}>
        <SheetDragArea>
          <Pressable
            role="button"
            aria-label={raised ? "Lower the sheet" : "Raise the sheet"}
            onPress={onPress}
            style={styles.target}
          >
            <View style={[styles.bar, { backgroundColor: colors.secondary }]} />
          </Pressable>
        </SheetDragArea>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  edge: { height: spacing.lg },
  over: { position: "absolute", top: 0, alignSelf: "center", zIndex: 1 },
  target: { width: 72, height: TOUCH_SIZE, alignItems: "center", paddingTop: 7 },
  bar: { width: 38, height: 5, borderRadius: radii.round, opacity: 0.45 },
});
