import Svg, { Path, Rect } from "react-native-svg";
import { useAppearance } from "@/ui/useAppearance";

/** The app's mark: two sails over a wave. */
export function AboutMark({ size = 84 }: { size?: number }) {
  const { dark, colors } = useAppearance();
  const ink = dark ? colors.accent : colors.onAccent;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 84 84">
      <Rect width={84} height={84} rx={20} fill={dark ? colors.accentFill : colors.accent} />
      <Path d="M44 14c12 10 19 25 20 41H44z" fill={ink} />
      <Path d="M40 23v32H20c4-12 11-23 20-32z" fill={ink} opacity={0.7} />
      <Path
        d="M18 65q6-5 12 0t12 0t12 0t12 0"
        fill="none"
        stroke={ink}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
