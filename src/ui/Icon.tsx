import { SymbolView } from "expo-symbols";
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
  return (
    <SymbolView
      aria-hidden
      name={{ ios, android: material, web: material }}
      size={size}
      tintColor={color ?? colors[tone]}
    />
  );
}
