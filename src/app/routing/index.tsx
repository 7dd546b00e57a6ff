import { FullTier } from "@/account/components/FullTier";
import { RoutingSheet } from "@/routing/components/RoutingSheet";

export default function RoutingRoute() {
  return (
    <FullTier feature="routing">
      <RoutingSheet />
    </FullTier>
  );
}
