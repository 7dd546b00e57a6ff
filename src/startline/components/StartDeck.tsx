import { type Href, router } from "expo-router";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { BiasCard } from "@/startline/wind/components/BiasCard";
import { PingButtons } from "@/startline/components/PingButtons";
import { PracticeHelm } from "@/startline/components/PracticeHelm";
import { TimerControls } from "@/startline/components/TimerControls";
import { startLine } from "@/startline/line";
import { startPractice, stopPractice } from "@/startline/practice/store";
import { Button } from "@/ui/Button";
import { closeSheets } from "@/ui/closeSheets";
import { IconButton } from "@/ui/IconButton";
import { Segments } from "@/ui/Segments";
import { spacing } from "@/ui/theme";

const PANELS = {
  Ping: PingButtons,
  Timer: TimerControls,
  Wind: BiasCard,
  Helm: PracticeHelm,
  Tools,
};
type Panel = keyof typeof PANELS;

const SHEETS: [title: string, href: Href][] = [
  ["Figures", "/startline/figures"],
  ["Edit line", "/startline/line"],
  ["Saved starts", "/startline/starts"],
];

function Tools() {
  const { practice } = useSnapshot(startLine);
  return (
    <View style={styles.links}>
      {SHEETS.map(([title, href]) => (
        <Button
          key={title}
          title={title}
          variant="secondary"
          style={styles.link}
          onPress={() => router.push(href)}
        />
      ))}
      <Button
        title={practice ? "End practice" : "Practice"}
        variant="secondary"
        style={styles.link}
        onPress={practice ? stopPractice : startPractice}
      />
    </View>
  );
}

/** The controls, one group at a time and all within a thumb's reach. */
export function StartDeck({ onLock }: { onLock: () => void }) {
  const { pin, committeeBoat, practice } = useSnapshot(startLine);
  const opening: Panel = practice ? "Helm" : pin && committeeBoat ? "Timer" : "Ping";
  // Only practice changes the panel by itself: a ping must not put another button under the thumb.
  const [chosen, setChosen] = useState({ panel: opening as Panel, practice });
  if (chosen.practice !== practice) setChosen({ panel: opening, practice });
  const Shown = PANELS[chosen.panel];
  // Five would not fit a small phone, and the practice wind cannot be set.
  const left: Panel = practice ? "Wind" : "Helm";
  const names = (Object.keys(PANELS) as Panel[]).filter((name) => name !== left);
  return (
    <>
      <ScrollView style={styles.panel} keyboardShouldPersistTaps="handled">
        <Shown />
      </ScrollView>
      <View style={styles.bar}>
        <IconButton icon="close" label="Close" onPress={closeSheets} />
        <View style={styles.tabs}>
          <Segments
            tight
            title="Controls"
            options={names.map((name) => ({ value: name, label: name }))}
            value={chosen.panel}
            onChange={(panel) => setChosen({ panel, practice })}
          />
        </View>
        <IconButton icon="lock" label="Lock the screen" onPress={onLock} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 1 },
  bar: { flexDirection: "row", alignItems: "center" },
  tabs: { flex: 1 },
  links: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  link: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
