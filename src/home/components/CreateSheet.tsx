import { Redirect } from "expo-router";

import { PlaceActions } from "@/home/components/PlaceActions";
import { useLinkedPlace } from "@/map/hooks/useLinkedPlace";
import { useFormat } from "@/settings/hooks/useFormat";
import { Sheet } from "@/ui/Sheet";

/** What a long press offers. */
export function CreateSheet() {
  const format = useFormat();
  const at = useLinkedPlace();
  if (!at) return <Redirect href="/" />;
  return (
    <Sheet title={format.position(at)} detent="small">
      <PlaceActions at={at} />
    </Sheet>
  );
}
