import { ScrollView, StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { airtimeOf, airtimeQuestions } from "@/transfers/satellite/airtime";
import { satelliteLink } from "@/transfers/satellite/store";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";
import { useBackButton } from "@/ui/useBackButton";
import { formatFileSize } from "@/units/quantities";

export function AirtimeWarning() {
  const { colors } = useAppearance();
  const { rehearsing } = useSnapshot(satelliteLink);
  const [question] = useSnapshot(airtimeQuestions).open;
  useBackButton(!!question, () => question.answer(false));
  if (!question) return null;
  const { bytes, name, answer } = question;
  return (
    <View role="alertdialog" aria-modal aria-label="Airtime warning" style={styles.cover}>
      <ScrollView
        style={[styles.card, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.body}
      >
        <Text role="heading" variant="title">
          {name ? "Up to" : "About"} {airtimeOf(bytes).minutes} min of airtime
        </Text>
        <Text>
          {name ? `${name}: up to` : "About"} {formatFileSize(bytes)} at 2.4 kbit/s, with dialling
          and the secure connection included.
        </Text>
        <Text tone="secondary">
          {rehearsing
            ? "This is a rehearsal over the internet. Nothing is dialled."
            : "Your provider charges for it. A dropped call is resumed, which adds about a minute."}
        </Text>
        <Button title={rehearsing ? "Rehearse" : "Use airtime"} onPress={() => answer(true)} />
        <Button title="Not now" variant="secondary" onPress={() => answer(false)} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: "rgba(0, 0, 0, 0.5)",
  },
  card: { flexGrow: 0, width: "100%", maxWidth: 400, borderRadius: radii.lg },
  body: { gap: spacing.md, padding: spacing.xl },
});
