import { useSnapshot } from "valtio";

import { countdownText } from "@/startline/timer/rules";
import { isStarting, startTimer } from "@/startline/timer/store";
import { Notice } from "@/ui/Notice";

export function TimerNotice({ onPress }: { onPress: () => void }) {
  const { second } = useSnapshot(startTimer);
  if (second === null || !isStarting({ second })) return null;
  const time = countdownText(Math.abs(second));
  return (
    <Notice
      stays
      text={second > 0 ? `Gun in ${time}` : `${time} since the gun`}
      onPress={onPress}
    />
  );
}
