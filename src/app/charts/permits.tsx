import { FullTier } from "@/account/components/FullTier";
import { PermitsSheet } from "@/charts/s63/components/PermitsSheet";

export default function Permits() {
  return (
    <FullTier feature="s63Charts">
      <PermitsSheet />
    </FullTier>
  );
}
