import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/ui/theme";

/** A margin for a control among a section's rows. */
export function Inset({ children }: { children: ReactNode }) {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({ inset: { padding: spacing.lg, gap: spacing.md } });
