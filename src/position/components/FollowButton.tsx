import { useEffect, useRef } from "react";
import { useSnapshot } from "valtio";

import { following, toggleFollowing } from "@/position/follow";
import { connectSource, positionSource } from "@/position/sources/store";
import { boatData } from "@/position/store";
import { RoundButton } from "@/ui/RoundButton";

/** With no source ever chosen, a tap starts the device's GPS. `onNoBoat` is called if none is found. */
export function FollowButton({ onNoBoat }: { onNoBoat: () => void }) {
  const { on } = useSnapshot(following);
  const { problem } = useSnapshot(positionSource);
  const seeking = useRef(false);
  useEffect(() => {
    if (!seeking.current || !problem) return;
    seeking.current = false;
    if (boatData.lastFix || !following.on) return;
    toggleFollowing();
    onNoBoat();
  }, [problem, onNoBoat]);

  const press = () => {
    if (!on && !boatData.lastFix) {
      if (positionSource.active || positionSource.kind !== "internal") return onNoBoat();
      seeking.current = true;
      connectSource({ kind: "internal" });
    }
    toggleFollowing();
  };
  return (
    <RoundButton
      icon="follow"
      label={on ? "Stop following the boat" : "Follow the boat"}
      active={on}
      onPress={press}
    />
  );
}
