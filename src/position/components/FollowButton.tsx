import { useSnapshot } from "valtio";

import { following, toggleFollowing } from "@/position/follow";
import { boatData } from "@/position/store";
import { RoundButton } from "@/ui/RoundButton";

/** `onNoBoat` is called instead when there has never been a position to follow. */
export function FollowButton({ onNoBoat }: { onNoBoat: () => void }) {
  const { on } = useSnapshot(following);
  return (
    <RoundButton
      icon="follow"
      label={on ? "Stop following the boat" : "Follow the boat"}
      active={on}
      onPress={() => (boatData.lastFix ? toggleFollowing() : onNoBoat())}
    />
  );
}
