import { FullTier } from "@/account/components/FullTier";
import { StartsSheet } from "@/startline/components/StartsSheet";

export default function GatedStartsSheet() {
  return (
    <FullTier feature="startLine">
      <StartsSheet />
    </FullTier>
  );
}
