import { useFocusEffect } from "expo-router";
import { type ReactNode, use, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ErrorBoundary } from "@/ui/ErrorBoundary";
import { SheetControlsContext } from "@/ui/sheetControls";
import { useAppearance } from "@/ui/useAppearance";

/** The frame of a route that fills the window. It brings its own way out. */
export function Screen({ children }: { children: ReactNode }) {
  const { colors } = useAppearance();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { setDetent } = use(SheetControlsContext);
  useFocusEffect(useCallback(() => setDetent("screen"), [setDetent]));
  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View style={[styles.fill, safe, { backgroundColor: colors.surface }]}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
