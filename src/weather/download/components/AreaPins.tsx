import { useState } from "react";
import { useSnapshot } from "valtio";

import type { GeoPoint } from "@/geo/position";
import { MapPin } from "@/map/components/MapPin";
import { LetterPin } from "@/ui/LetterPin";
import { type Corner, cornerOf, CORNERS, downloadArea, withCorner } from "@/weather/download/area";

function move(corner: Corner, to: GeoPoint): void {
  if (downloadArea.box) downloadArea.box = withCorner(downloadArea.box, corner, to);
}

export function AreaPins() {
  const { box } = useSnapshot(downloadArea);
  // A dropped pin is made anew, to sit on its corner even where the box would not follow it.
  const [drops, setDrops] = useState(0);
  if (!box) return null;
  return CORNERS.map((corner) => (
    <MapPin
      key={`${corner.name} ${drops}`}
      at={cornerOf(box, corner)}
      label={`${corner.name} corner of the area`}
      onDrag={(to) => move(corner, to)}
      onDrop={(to) => {
        move(corner, to);
        setDrops(drops + 1);
      }}
    >
      <LetterPin letter="" />
    </MapPin>
  ));
}
