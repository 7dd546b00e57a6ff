import { useFocusEffect } from "expo-router";
import { type ReactNode, use, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetControlsContext } from "@/ui/sheetControls";
import { useAppearance } from "@/ui/useAppearance";

/**
 * The frame of a route that fills the window. It brings its own way out and shows the dangers, so a
 * fault in it is left to the shell, which puts a sheet in its place.
 */
export function Screen({ children }: { children: ReactNode }) {
  const { colors } = useAppearance();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { setDetent } = use(SheetControlsContext);
  useFocusEffect(useCallback(() => setDetent("screen"), [setDetent]));
  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return <View style={[styles.fill, safe, { backgroundColor: colors.surface }]}>{children}</View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
