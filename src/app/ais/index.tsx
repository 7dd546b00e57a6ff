import { FullTier } from "@/account/components/FullTier";
import { TargetListSheet } from "@/ais/components/TargetListSheet";

export default function GatedTargetListSheet() {
  return (
    <FullTier feature="ais">
      <TargetListSheet />
    </FullTier>
  );
}
