import { FullTier } from "@/account/components/FullTier";
import { TargetSheet } from "@/ais/components/TargetSheet";

export default function GatedTargetSheet() {
  return (
    <FullTier feature="ais">
      <TargetSheet />
    </FullTier>
  );
}
