import { FullTier } from "@/account/components/FullTier";
import { RouteEditSheet } from "@/routes/components/RouteEditSheet";

export default function GatedRouteEditSheet() {
  return (
    <FullTier feature="routes">
      <RouteEditSheet />
    </FullTier>
  );
}
