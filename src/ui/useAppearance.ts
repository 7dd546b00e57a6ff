import { useSnapshot } from "valtio";
import { appearance, type Theme, THEMES } from "@/ui/theme";

export function useAppearance(): Theme {
  return THEMES[useSnapshot(appearance).name];
}
