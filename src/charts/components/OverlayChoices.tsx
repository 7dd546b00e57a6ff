import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { useChartsOf } from "@/charts/hooks/useChartsOf";
import { overlaysOf, raiseOverlay, setOpacity } from "@/charts/quilt/overlays";
import { chartChoice } from "@/charts/style";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Segments } from "@/ui/Segments";
import { spacing } from "@/ui/theme";

const OPACITIES = [0.25, 0.5, 0.75, 1].map((value) => ({ value, label: `${value * 100}%` }));

export function OverlayChoices() {
  const charts = useChartsOf();
  const { overlayOrder, overlayOpacity } = useSnapshot(chartChoice);
  const overlays = overlaysOf(charts, overlayOrder);
  if (overlays.length === 0) return null;
  return (
    <Section
      title="Overlays"
      footer="Top first, each with its opacity. Hide one in the chart library."
    >
      {overlays.map((chart, place) => (
        <View key={chart.id}>
          <Row title={chart.name}>
            {place > 0 && (
              <IconButton
                icon="collapse"
                tone="accent"
                label={`Move ${chart.name} up`}
                onPress={() => raiseOverlay(charts, chart)}
              />
            )}
          </Row>
          <View style={styles.opacity}>
            <Segments
              title={`Opacity of ${chart.name}`}
              options={OPACITIES}
              value={overlayOpacity[chart.id] ?? 1}
              onChange={(opacity) => setOpacity(chart, opacity)}
            />
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  opacity: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
