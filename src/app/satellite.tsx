import { useSnapshot } from "valtio";

import { FullTier } from "@/account/components/FullTier";
import { SatelliteSheet } from "@/transfers/satellite/components/SatelliteSheet";
import { satelliteLink } from "@/transfers/satellite/store";
import { StoredModels } from "@/weather/download/components/StoredModels";
import { useAllowed } from "@/account/hooks/useAllowed";

export default function GatedSatelliteSheet() {
  const { on, owesHangUp } = useSnapshot(satelliteLink);
  const allowed = useAllowed("satellite");
  const sheet = (
    <SatelliteSheet>
      <StoredModels />
    </SatelliteSheet>
  );
  // Whoever loses the tier must still be able to hang up and to switch the link off.
  return allowed || on || owesHangUp ? sheet : <FullTier feature="satellite">{sheet}</FullTier>;
}
