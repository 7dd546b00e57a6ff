import { useSnapshot } from "valtio";

import { LengthField } from "@/boat/components/LengthField";
import { PolarSection } from "@/boat/components/PolarSection";
import { SounderSection } from "@/boat/components/SounderSection";
import { boatProfile, PROFILE_LIMITS_M } from "@/boat/store";
import { StorageBanner } from "@/settings/components/StorageBanner";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

export function BoatSheet() {
  const profile = useSnapshot(boatProfile, { sync: true });
  return (
    <Sheet title="Boat" detent="full">
      <StorageBanner />
      <Section title="Hull">
        <LengthField
          label="Length"
          metres={profile.lengthM}
          limitsM={PROFILE_LIMITS_M.lengthM}
          onChange={(metres) => (boatProfile.lengthM = metres ?? boatProfile.lengthM)}
        />
        <LengthField
          label="Draught"
          placeholder="Not set"
          metres={profile.draughtM}
          limitsM={PROFILE_LIMITS_M.draughtM}
          onChange={(metres) => (boatProfile.draughtM = metres)}
        />
      </Section>
      <PolarSection />
      <Section
        title="GPS antenna"
        footer="Places the hull around the position. Starboard of the centreline is positive, port negative."
      >
        <LengthField
          label="From the bow"
          placeholder="Midships"
          metres={profile.antennaFromBowM}
          limitsM={[0, profile.lengthM]}
          onChange={(metres) => (boatProfile.antennaFromBowM = metres)}
        />
        <LengthField
          label="From the centreline"
          placeholder="0"
          metres={profile.antennaToStarboardM}
          limitsM={PROFILE_LIMITS_M.antennaToStarboardM}
          onChange={(metres) =>
            (boatProfile.antennaToStarboardM = metres ?? boatProfile.antennaToStarboardM)
          }
        />
      </Section>
      <SounderSection />
    </Sheet>
  );
}
