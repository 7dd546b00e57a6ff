import { useSnapshot } from "valtio";
import { appearance, type Theme, THEMES } from "@/ui/theme";

export function useTheme(): Theme {
  return THEMES[useSnapshot(appearance).name];
}
