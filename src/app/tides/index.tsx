import { FullTier } from "@/account/components/FullTier";
import { TidesSheet } from "@/tides/components/TidesSheet";

export default function TidesRoute() {
  return (
    <FullTier feature="tides">
      <TidesSheet />
    </FullTier>
  );
}
