import { useSnapshot } from "valtio";

import { MapPin } from "@/map/components/MapPin";
import { InBatches } from "@/ui/InBatches";
import { LetterPin } from "@/ui/LetterPin";
import { corridorDraft, corridorEditing, spliceVia } from "@/weather/greatCircle/ask/draft";

export function CorridorPins() {
  const { via } = useSnapshot(corridorDraft);
  if (!useSnapshot(corridorEditing).isOpen) return null;
  const pins = via.map((at, index) => (
    <MapPin
      key={index}
      at={at}
      label={`Point ${index + 1} of the corridor`}
      onDrag={(to) => spliceVia(index, 1, to)}
      onDrop={(to) => spliceVia(index, 1, to)}
    >
      <LetterPin letter={String(index + 1)} />
    </MapPin>
  ));
  return <InBatches>{pins}</InBatches>;
}
