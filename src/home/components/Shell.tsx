import { Stack, usePathname } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PurchasePrompt } from "@/account/components/PurchasePrompt";
import { AnchorAlarm } from "@/anchor/components/AnchorAlarm";
import { ChartScreen } from "@/home/components/ChartScreen";
import { SafetyNotice } from "@/home/components/SafetyNotice";
import { SignInPrompt } from "@/home/components/SignInPrompt";
import { startApp } from "@/home/start";
import { AirtimeWarning } from "@/transfers/satellite/components/AirtimeWarning";
import { ErrorBoundary } from "@/ui/ErrorBoundary";
import { SheetHost } from "@/ui/SheetHost";
import { useAppearance } from "@/ui/useAppearance";

/** The chart, which never unmounts, with every route as a sheet over it. */
export function Shell() {
  const { dark, colors } = useAppearance();
  const pathname = usePathname();
  const [started, setStarted] = useState(false);
  useEffect(() => void startApp().then(() => setStarted(true)), []);

  // Nothing shows until the settings are in, so that night never opens on a bright frame.
  if (!started) return null;
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.surface }]}>
      <StatusBar style={dark ? "light" : "dark"} />
      <ErrorBoundary>
        <ChartScreen />
      </ErrorBoundary>
      <SheetHost open={pathname !== "/"}>
        <Stack screenOptions={{ headerShown: false }} />
      </SheetHost>
      <PurchasePrompt />
      <SignInPrompt />
      <AirtimeWarning />
      <SafetyNotice />
      <AnchorAlarm />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
