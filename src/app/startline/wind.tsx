import { FullTier } from "@/account/components/FullTier";
import { WindSheet } from "@/startline/wind/components/WindSheet";

export default function StartWindRoute() {
  return (
    <FullTier feature="startLine">
      <WindSheet />
    </FullTier>
  );
}
