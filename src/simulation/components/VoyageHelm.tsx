import { StyleSheet, View } from "react-native";

import type { Helm, VoyageReport } from "@/api/simulation";
import { wrap180, wrap360 } from "@/geo/position";
import { useFormat } from "@/settings/hooks/useFormat";
import { SpeedFactorRow } from "@/simulation/components/SpeedFactorRow";
import { steerSimulation, turnSimulation } from "@/simulation/store";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ChoiceRow } from "@/ui/ChoiceRow";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Stat } from "@/ui/Stat";
import { spacing } from "@/ui/theme";

const MODES = [
  { value: "heading", label: "Heading" },
  { value: "wind", label: "Wind angle" },
] as const;
const TURNS = { "−10°": -10, "−1°": -1, "+1°": 1, "+10°": 10 };
const STOPS = {
  land: "Stopped at land. Steer away from it to sail on.",
  forecast: "The forecast ends here. Steer back, or start another voyage.",
};

export function VoyageHelm({ report, offline }: { report: VoyageReport; offline: boolean }) {
  const format = useFormat();
  const { sog, cog, wind, helm, stoppedBy, forecast } = report;
  const twaDeg = wind && Math.round(wrap180(wind.twdDeg - cog));
  const steerBy = (by: Helm["by"]) =>
    steerSimulation({
      helm: { by, deg: by === "wind" ? (twaDeg ?? 0) : wrap360(Math.round(cog)) },
    });
  const angle = twaDeg === null ? "–" : `${Math.abs(twaDeg)}°`;
  const side = !twaDeg ? undefined : twaDeg < 0 ? "port" : "stbd";
  return (
    <>
      {stoppedBy && <Banner tone="warning" message={STOPS[stoppedBy]} />}
      <Section padded>
        <View style={styles.line}>
          <Stat label="Speed" value={format.speed(offline ? 0 : sog)} style={styles.part} />
          <Stat label="Heading" value={format.bearing(cog)} style={styles.part} />
          <Stat label="Wind angle" value={angle} unit={side} style={styles.part} />
        </View>
      </Section>
      <View style={styles.line}>
        {Object.entries(TURNS).map(([title, deg]) => (
          <Button
            key={title}
            title={title}
            variant="secondary"
            disabled={offline}
            style={styles.turn}
            onPress={() => turnSimulation(deg)}
          />
        ))}
      </View>
      <Section footer="Minus turns to port, and plus to starboard.">
        <ChoiceRow<Helm["by"]>
          title="Steer by"
          options={MODES}
          value={helm.by}
          onChange={steerBy}
        />
        <SpeedFactorRow
          value={report.speedFactor}
          onChange={(speedFactor) => steerSimulation({ speedFactor })}
        />
        <Row title="Voyage time" value={format.dayTime(Date.parse(report.time))} />
        <Row
          title="Wind"
          value={`${format.windSpeed(wind?.twsKn)} from ${format.bearing(wind?.twdDeg)}`}
        />
        <Row title="Forecast" value={forecast.isSample ? "Sample, made up" : forecast.name} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  part: { flexGrow: 1 },
  turn: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
