import { FullTier } from "@/account/components/FullTier";
import { StationSheet } from "@/tides/components/StationSheet";

export default function StationRoute() {
  return (
    <FullTier feature="tides">
      <StationSheet />
    </FullTier>
  );
}
