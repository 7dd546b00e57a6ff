import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";

const POINTS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: "chart",
    title: "An aid to navigation",
    detail:
      "Fairlead does not replace official charts or a proper lookout. Its base chart shows no depths or hazards.",
  },
  {
    icon: "wind",
    title: "Forecasts can be wrong",
    detail:
      "Gusts and seas can be well above a model's figures. Check every route against your charts before you sail it.",
  },
  {
    icon: "warning",
    title: "Devices can fail",
    detail:
      "Positions drift and batteries run flat. Keep another way to navigate. The skipper answers for the boat and crew.",
  },
];

export function SafetyNoticePoints() {
  return POINTS.map(({ icon, title, detail }) => (
    <View key={title} style={styles.point}>
      <Icon name={icon} size={28} tone="accent" />
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: spacing.lg },
  words: { flex: 1, gap: 2 },
});
