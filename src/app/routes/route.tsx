import { FullTier } from "@/account/components/FullTier";
import { RouteSheet } from "@/routes/components/RouteSheet";

export default function GatedRouteSheet() {
  return (
    <FullTier feature="routes">
      <RouteSheet />
    </FullTier>
  );
}
