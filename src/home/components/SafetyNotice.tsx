import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";
import { AboutMark } from "@/home/components/AboutMark";
import { SafetyNoticePoints } from "@/home/components/SafetyNoticePoints";
import { changeSetting, settings } from "@/settings/store";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

/** Covers the app until it has been acknowledged once. */
export function SafetyNotice() {
  const { colors } = useAppearance();
  if (useSnapshot(settings).noticeAccepted) return null;
  return (
    <SafeAreaView
      role="dialog"
      aria-modal
      aria-label="Safety notice"
      style={[styles.cover, { backgroundColor: colors.surface }]}
    >
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.body}>
          <View style={styles.greeting}>
            <AboutMark />
            <Text role="heading" variant="title" style={styles.title}>
              Before you cast off
            </Text>
          </View>
          <SafetyNoticePoints />
        </ScrollView>
        <Button
          title="I understand"
          onPress={() => changeSetting("noticeAccepted", true)}
          style={styles.accept}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  column: { flex: 1, width: "100%", maxWidth: 460, maxHeight: 844 },
  body: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, padding: spacing.xxl },
  greeting: { alignItems: "center", gap: spacing.xl, marginBottom: spacing.md },
  title: { fontSize: 30, lineHeight: 36, textAlign: "center" },
  accept: { margin: spacing.xl, marginTop: spacing.sm },
});
