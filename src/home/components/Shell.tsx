import { Stack, usePathname } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PurchasePrompt } from "@/account/components/PurchasePrompt";
import { AnchorAlarm } from "@/anchor/components/AnchorAlarm";
import { ChartScreen } from "@/home/components/ChartScreen";
import { SafetyNotice } from "@/home/components/SafetyNotice";
import { SignInPrompt } from "@/home/components/SignInPrompt";
import { startApp } from "@/home/start";
import { AirtimeWarning } from "@/transfers/satellite/components/AirtimeWarning";
import { ErrorBoundary, NotShown } from "@/ui/ErrorBoundary";
import { Guarded } from "@/ui/Guarded";
import { Sheet } from "@/ui/Sheet";
import { SheetHost } from "@/ui/SheetHost";
import { useAppearance } from "@/ui/useAppearance";

const failedSheet = (failure: string, retry: () => void) => (
  <Sheet title="Fault">
    <NotShown failure={failure} retry={retry} />
  </Sheet>
);

/** A sheet guards its body, but a route can throw before it has drawn its sheet. */
const guardRoute = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary fallback={failedSheet}>{children}</ErrorBoundary>
);

const ROUTES = <Stack screenOptions={{ headerShown: false }} screenLayout={guardRoute} />;

/** Apart from the shell, so that going to another sheet does not render the chart screen again. */
function Sheets() {
  return <SheetHost open={usePathname() !== "/"}>{ROUTES}</SheetHost>;
}

/** The chart, which never unmounts, with every route as a sheet over it. */
export function Shell() {
  const { dark, colors } = useAppearance();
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
      <Sheets />
      <Guarded name="A question">
        <PurchasePrompt />
        <SignInPrompt />
        <AirtimeWarning />
        <SafetyNotice />
      </Guarded>
      <AnchorAlarm />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
