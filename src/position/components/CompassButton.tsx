import Svg, { G, Path } from "react-native-svg";
import { useSnapshot } from "valtio";

import { lastView } from "@/map/store";
import { courseUp, isTurned, turnCourseUp, turnNorthUp } from "@/position/courseUp";
import { boatData } from "@/position/store";
import { RoundButton } from "@/ui/RoundButton";
import { useAppearance } from "@/ui/useAppearance";

/** Points north, and switches between north-up and course-up. With nothing to do, it is not shown. */
export function CompassButton() {
  const { colors } = useAppearance();
  const { on } = useSnapshot(courseUp);
  const { upDeg } = useSnapshot(lastView).camera;
  const hasBoat = useSnapshot(boatData).lastFix !== null;
  const canReset = on || isTurned(upDeg);
  if (!canReset && !hasBoat) return null;
  const ink = on ? colors.onAccent : colors.text;
  return (
    <RoundButton
      label={canReset ? "Turn the chart north-up" : "Turn the chart course-up"}
      active={on}
      onPress={canReset ? turnNorthUp : turnCourseUp}
    >
      <Svg aria-hidden width={40} height={40} viewBox="-20 -20 40 40">
        <G transform={`rotate(${-upDeg})`}>
          <Path d="M0-18l6 12H-6z" fill={on ? ink : colors.danger} />
          <Path
            d="M-4.5 11V-1l9 12V-1"
            fill="none"
            stroke={ink}
            strokeWidth={2.2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </RoundButton>
  );
}
