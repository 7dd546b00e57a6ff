import { FullTier } from "@/account/components/FullTier";
import { RoutesSheet } from "@/routes/components/RoutesSheet";

export default function GatedRoutesSheet() {
  return (
    <FullTier feature="routes">
      <RoutesSheet />
    </FullTier>
  );
}
