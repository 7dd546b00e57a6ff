import { useSnapshot } from "valtio";

import { moveRulerEnd, ruler } from "@/charts/ruler/store";
import type { GeoPoint } from "@/geo/position";
import { MapPin } from "@/map/components/MapPin";
import { LetterPin } from "@/ui/LetterPin";

const PINS = [
  { end: "from", letter: "1", label: "Start of the ruler" },
  { end: "to", letter: "2", label: "End of the ruler" },
] as const;

export function RulerPins() {
  const { ends } = useSnapshot(ruler);
  if (!ends) return null;
  return PINS.map(({ end, letter, label }) => {
    const at = ends[end];
    if (at === "boat") return null;
    const move = (to: GeoPoint) => moveRulerEnd(end, to);
    return (
      <MapPin key={end} at={at} label={label} onDrag={move} onDrop={move}>
        <LetterPin letter={ends.from === "boat" ? "" : letter} />
      </MapPin>
    );
  });
}
