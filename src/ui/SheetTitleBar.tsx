import { type Href, router, useRoute } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { closeSheets } from "@/ui/closeSheets";
import { IconButton } from "@/ui/IconButton";
import { SheetDragArea } from "@/ui/SheetDragArea";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

export interface SheetTitleBarProps {
  title: string;
  /** Shown beside the close button, usually an `IconButton`. */
  action?: ReactNode;
  /** Where Back leads when no sheet lies underneath, as after a link or a reload. */
  parent?: Href;
}

export function SheetTitleBar({ title, action, parent }: SheetTitleBarProps) {
  const { key } = useRoute();
  const routes = useNavigationState((state) => state.routes);
  const below = routes[routes.findIndex((route) => route.key === key) - 1];
  const nested = below !== undefined && below.name !== "index";
  const back = nested ? () => router.back() : parent && (() => router.replace(parent));
  return (
    <SheetDragArea>
      <View style={styles.bar}>
        {back && <IconButton icon="back" label="Back" onPress={back} />}
        <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {action}
        <IconButton icon="close" label="Close" onPress={closeSheets} />
      </View>
    </SheetDragArea>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, paddingHorizontal: spacing.sm, userSelect: "none" },
});
