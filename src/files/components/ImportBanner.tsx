import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import { abandonImport, dismissProblem, importQueue } from "@/files/imports";
import { Banner } from "@/ui/Banner";
import { spacing } from "@/ui/theme";

/** More would cover the chart. The latest show, since they answer what was just done. */
const MOST_PROBLEMS = 2;

interface ImportBannerProps {
  /** Leaves out failures that the screen already lists as entries of this reader. */
  listedKind?: string;
}

/** Imports under way, each with a way to cancel, and those that failed. */
export function ImportBanner({ listedKind }: ImportBannerProps) {
  const { running, problems } = useSnapshot(importQueue);
  const shown = problems.filter(({ kind }) => !kind || kind !== listedKind).slice(-MOST_PROBLEMS);
  if (running.length + shown.length === 0) return null;
  return (
    <View style={styles.stack}>
      {running.map(({ id, name, progress }) => (
        <Banner
          key={id}
          title={`Importing ${name}`}
          message={`${Math.round(progress * 100)}% done`}
          action={{ title: "Cancel", onPress: () => abandonImport(id) }}
        />
      ))}
      {shown.map(({ id, name, message }) => (
        <Banner
          key={id}
          tone="danger"
          title={name}
          message={message}
          action={{ title: "Dismiss", onPress: () => dismissProblem(id) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm, maxWidth: "100%" } });
