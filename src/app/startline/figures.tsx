import { FullTier } from "@/account/components/FullTier";
import { FiguresSheet } from "@/startline/components/FiguresSheet";

export default function FiguresSheetRoute() {
  return (
    <FullTier feature="startLine">
      <FiguresSheet />
    </FullTier>
  );
}
