import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonOptions } from "@/ui/Button";
import { spacing } from "@/ui/theme";

/** A second tap sooner than this is a bounce or a wet finger, not a decision. */
const DOUBLE_TAP_MS = 400;

interface ConfirmButtonProps extends Omit<ButtonOptions, "onPress"> {
  /** Says what will happen, such as "Delete file". */
  confirmTitle?: string;
  onConfirm: () => void;
}

/** Asks in place for a second tap before something that cannot be undone. */
export function ConfirmButton(props: ConfirmButtonProps) {
  const { confirmTitle = "Confirm", onConfirm, variant = "destructive", ...button } = props;
  const [asking, setAsking] = useState(false);
  const askedAtMs = useRef(0);

  const ask = () => {
    askedAtMs.current = Date.now();
    setAsking(true);
  };
  const confirm = () => {
    if (Date.now() - askedAtMs.current < DOUBLE_TAP_MS) return;
    setAsking(false);
    onConfirm();
  };

  if (!asking) return <Button {...button} variant={variant} onPress={ask} />;
  return (
    <View aria-live="polite" style={[styles.pair, button.style]}>
      <Button title="Cancel" variant="secondary" onPress={() => setAsking(false)} />
      <Button title={confirmTitle} variant={variant} onPress={confirm} style={styles.confirm} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: spacing.sm },
  confirm: { flex: 1 },
});
