import { useEffect } from "react";
import { AppState } from "react-native";
import { refreshAppearance } from "@/ui/theme";
import { MINUTE_MS } from "@/units/measures";

/** Keeps the automatic theme up with the sun, also on waking a phone that slept through dusk. */
export function useSunClock(): void {
  useEffect(() => {
    const timer = setInterval(() => refreshAppearance(), MINUTE_MS);
    const waking = AppState.addEventListener("change", () => refreshAppearance());
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
}
