import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { formatGap } from "@/startline/display/readout";
import { END_TITLES, type EndName, nudgeEnd } from "@/startline/line";
import { liveStart } from "@/startline/live";
import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Segments } from "@/ui/Segments";
import { spacing } from "@/ui/theme";

const STEPS = [1, 2, 5, 10, 25].map((value) => ({ value, label: `${value} m` }));
const NUDGES = [
  { title: "To course side", ahead: 1, out: 0 },
  { title: "To pre-start", ahead: -1, out: 0 },
  { title: "Outward", ahead: 0, out: 1 },
  { title: "Inward", ahead: 0, out: -1 },
];

export function EndNudge({ name }: { name: EndName }) {
  const { line } = useSnapshot(liveStart);
  const [stepM, setStepM] = useState(2);
  return (
    <Section
      padded
      title={`Nudge the ${END_TITLES[name]}`}
      footer={
        line
          ? `The line is ${formatGap(line.lengthM)} m. Outward makes it longer.`
          : "Set both ends first."
      }
    >
      <Segments title="Step" options={STEPS} value={stepM} onChange={setStepM} />
      <View style={styles.grid}>
        {NUDGES.map(({ title, ahead, out }) => (
          <Button
            key={title}
            variant="secondary"
            title={title}
            disabled={!line}
            onPress={() => nudgeEnd(name, { towardsCourseM: ahead * stepM, outwardM: out * stepM })}
            style={styles.cell}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: "45%", paddingHorizontal: spacing.xs },
});
