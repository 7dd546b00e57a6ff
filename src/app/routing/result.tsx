import { FullTier } from "@/account/components/FullTier";
import { RoutingResultSheet } from "@/routing/components/RoutingResultSheet";

export default function RoutingResultRoute() {
  return (
    <FullTier feature="routing">
      <RoutingResultSheet />
    </FullTier>
  );
}
