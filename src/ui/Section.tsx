import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { InBatches } from "@/ui/InBatches";
import { Text } from "@/ui/Text";
import { radii, spacing } from "@/ui/theme";
import { useAppearance } from "@/ui/useAppearance";

interface SectionProps {
  title?: string;
  footer?: string;
  /** For free content, such as figures or a plot: a margin inside and no lines between children. */
  padded?: boolean;
  children?: ReactNode;
}

/** A group of rows on a card. */
export function Section({ title, footer, padded, children }: SectionProps) {
  const { colors } = useAppearance();
  return (
    <View style={styles.section}>
      {!!title && (
        <Text role="heading" variant="caption" tone="secondary" bold style={styles.note}>
          {title}
        </Text>
      )}
      <View style={[styles.card, padded && styles.padded, { backgroundColor: colors.card }]}>
        <InBatches>
          {Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && !padded && (
                <View style={[styles.line, { backgroundColor: colors.separator }]} />
              )}
              {child}
            </Fragment>
          ))}
        </InBatches>
      </View>
      {!!footer && (
        <Text variant="caption" tone="secondary" style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  card: { borderRadius: radii.lg, overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.md },
  line: { height: StyleSheet.hairlineWidth, marginLeft: spacing.lg },
  note: { paddingHorizontal: spacing.lg },
});
