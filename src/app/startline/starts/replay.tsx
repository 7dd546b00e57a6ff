import { FullTier } from "@/account/components/FullTier";
import { SavedStartSheet } from "@/startline/components/SavedStartSheet";

export default function GatedSavedStartSheet() {
  return (
    <FullTier feature="startLine">
      <SavedStartSheet />
    </FullTier>
  );
}
