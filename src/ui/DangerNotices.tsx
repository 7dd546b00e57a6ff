import { View, type ViewProps } from "react-native";
import { useSnapshot } from "valtio";

import { dangerPlace, noticeBoard, postedOn } from "@/ui/noticeBoard";
import { NoticePill } from "@/ui/NoticePill";

interface DangerNoticesProps {
  on: typeof dangerPlace.on;
  style?: ViewProps["style"];
}

/** The dangers among the chart's notices. They show in whichever place is uppermost. */
export function DangerNotices({ on, style }: DangerNoticesProps) {
  const dangers = postedOn(useSnapshot(noticeBoard)).filter(({ tone }) => tone === "danger");
  if (useSnapshot(dangerPlace).on !== on || dangers.length === 0) return null;
  return (
    <View pointerEvents="box-none" style={[{ gap: 6 }, style]}>
      {dangers.map(({ id, ...notice }) => (
        <NoticePill key={id} {...notice} />
      ))}
    </View>
  );
}
