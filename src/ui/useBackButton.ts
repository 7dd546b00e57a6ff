import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `active`, Android's Back comes here, and does not close the sheet beneath or leave the app. */
export function useBackButton(active: boolean, onBack?: () => void): void {
  const pressed = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!active || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      pressed();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
