import { useFocusEffect } from "expo-router";
import { type ReactNode, use, useCallback } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { Detent } from "@/ui/detents";
import { ErrorBoundary } from "@/ui/ErrorBoundary";
import { SheetControlsContext } from "@/ui/sheetControls";
import { SheetTitleBar, type SheetTitleBarProps } from "@/ui/SheetTitleBar";
import { spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

interface SheetProps extends SheetTitleBarProps {
  /** The height to open at. Changing it moves the sheet. */
  detent?: Detent;
  /** Stays in view under the body, for the main action. */
  footer?: ReactNode;
  /** False for a body that scrolls by itself, such as a long list. */
  scroll?: boolean;
  children?: ReactNode;
}

/** The frame of every route. */
export function Sheet({ detent = "half", footer, scroll = true, children, ...bar }: SheetProps) {
  const { colors } = useAppearance();
  const { bottomInset, setDetent } = use(SheetControlsContext);
  useFocusEffect(useCallback(() => setDetent(detent), [detent, setDetent]));

  const body = <ErrorBoundary>{children}</ErrorBoundary>;
  const bodyInset = footer ? 0 : bottomInset;
  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <SheetTitleBar {...bar} />
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.body, { paddingBottom: spacing.xl + bodyInset }]}
        >
          {body}
        </ScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: bodyInset }]}>{body}</View>
      )}
      {!!footer && (
        <View
          style={[
            styles.footer,
            { borderColor: colors.separator, paddingBottom: spacing.md + bottomInset },
          ]}
        >
          <ErrorBoundary>{footer}</ErrorBoundary>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { gap: 20, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
