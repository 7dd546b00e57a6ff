import { router } from "expo-router";
import { useSnapshot } from "valtio";

import { anchorWatch, placeAnchor } from "@/anchor/store";
import type { GeoPoint } from "@/geo/position";
import { Row } from "@/ui/Row";

/** An armed watch is never moved from here, since a long press can be an accident. */
export function AnchorAction({ at }: { at: GeoPoint }) {
  const armed = useSnapshot(anchorWatch).state !== "off";
  const set = () => {
    placeAnchor(at);
    router.replace("/anchor");
  };
  return (
    <Row
      icon="anchor"
      title="Set anchor"
      subtitle={armed ? "Disarm the anchor alarm first" : undefined}
      disabled={armed}
      onPress={set}
    />
  );
}
