import { usePathname } from "expo-router";
import { useSnapshot } from "valtio";

import { account } from "@/account/store";
import { tierAllows } from "@/account/tiers";
import { MapPin } from "@/map/components/MapPin";
import { useProjection } from "@/map/hooks/useProjection";
import { END_LABELS } from "@/startline/endWords";
import { END_NAMES, placeEnd, startLine } from "@/startline/line";
import { LetterPin } from "@/ui/LetterPin";

/** Farther out, the two pins merge into one that hides the boat. */
const FARTHEST_M_PER_POINT = 60;

/** They can be dragged only while the line's sheet is open, so that panning never moves an end. */
export function LinePins() {
  const line = useSnapshot(startLine);
  const allowed = tierAllows("startLine", useSnapshot(account));
  const editing = usePathname() === "/startline/line";
  const isFarOut = useProjection().metresPerPoint > FARTHEST_M_PER_POINT;
  if (!allowed || (isFarOut && !editing)) return null;
  return END_NAMES.map((name) => {
    const end = line[name];
    const label = END_LABELS[name];
    return (
      end && (
        <MapPin
          key={name}
          at={end}
          label={`${label} end`}
          onDrop={editing ? (at) => placeEnd(name, at) : undefined}
        >
          <LetterPin letter={label[0]} />
        </MapPin>
      )
    );
  });
}
