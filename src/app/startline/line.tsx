import { FullTier } from "@/account/components/FullTier";
import { LineSheet } from "@/startline/components/LineSheet";

export default function GatedLineSheet() {
  return (
    <FullTier feature="startLine">
      <LineSheet />
    </FullTier>
  );
}
