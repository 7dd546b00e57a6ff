import { SymbolView } from "expo-symbols";
import { PixelRatio, Platform } from "react-native";
import { type IconName, ICONS } from "@/ui/icons";
import type { Tone } from "@/ui/Text";
import { useAppearance } from "@/ui/useAppearance";

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides the tone. */
  color?: string;
}

/** Decoration only: the control round it carries the label. */
export function Icon({ name, size = 22, tone = "text", color }: IconProps) {
  const { colors } = useAppearance();
  const [ios, material] = ICONS[name];
  // On Android a symbol is a letter of a font, which large text would push out of its square.
  const textScale = Platform.OS === "android" ? PixelRatio.getFontScale() : 1;
  return (
    <SymbolView
      aria-hidden
      name={{ ios, android: material, web: material }}
      size={size / textScale}
      style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}
      tintColor={color ?? colors[tone]}
    />
  );
}
