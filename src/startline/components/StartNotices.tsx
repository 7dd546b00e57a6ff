import { router } from "expo-router";
import { useSnapshot } from "valtio";
import { LineNotices } from "@/startline/components/LineNotices";
import { displayChoice } from "@/startline/display/choice";
import { overWarning, shortWarning } from "@/startline/display/readout";
import { useAwake } from "@/startline/hooks/useAwake";
import { useSolution } from "@/startline/hooks/useSolution";
import { END_TITLES } from "@/startline/line";
import { liveStart } from "@/startline/live";
import { allowLockedGps, lockedGps } from "@/startline/timer/locked";
import { DangerNotices } from "@/ui/DangerNotices";
import { Notice } from "@/ui/Notice";

export function StartNotices() {
  const { boat } = useSnapshot(liveStart);
  const { solution, timeToGunS } = useSolution();
  const { barred } = useSnapshot(lockedGps);
  const awake = useAwake();
  const over = overWarning(solution, timeToGunS);
  const short = shortWarning(useSnapshot(displayChoice).rule, solution, timeToGunS);
  const racing = timeToGunS !== null && timeToGunS > 0;
  return (
    <>
      {!!over && <Notice tone="danger" text={over} />}
      <DangerNotices on="screen" />
      {!!short && <Notice text={short} />}
      {!boat && (
        <Notice tone="warning" text="No fresh position" onPress={() => router.push("/position")} />
      )}
      {!!solution?.beyondEnd && racing && (
        <Notice text={`Outside the ${END_TITLES[solution.beyondEnd]}`} />
      )}
      <LineNotices />
      {barred && (
        <Notice
          tone="warning"
          text="GPS stops if the screen locks. Allow location all the time"
          onPress={allowLockedGps}
        />
      )}
      {!awake && !racing && <Notice text="This device may let the screen sleep" />}
    </>
  );
}
