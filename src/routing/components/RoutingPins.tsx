import { usePathname } from "expo-router";
import { useSnapshot } from "valtio";

import { useAllowed } from "@/account/hooks/useAllowed";
import { MapPin } from "@/map/components/MapPin";
import { placeEnd, routingChoice, routingRun } from "@/routing/store";
import { LetterPin } from "@/ui/LetterPin";

export const END_LABELS = { from: "Start", to: "Destination" } as const;

/** The ends can be dragged only while the form is open, so that a stray touch loses no route. */
export function RoutingPins() {
  const choice = useSnapshot(routingChoice);
  const { answer } = useSnapshot(routingRun);
  const editing = usePathname() === "/routing";
  const allowed = useAllowed("routing");
  if (!allowed || (!editing && !answer)) return null;
  return (["from", "to"] as const).map(
    (end) =>
      choice[end] && (
        <MapPin
          key={end}
          at={choice[end]}
          label={END_LABELS[end]}
          onDrop={editing ? (at) => placeEnd(end, at) : undefined}
        >
          <LetterPin letter={end === "from" ? "A" : "B"} />
        </MapPin>
      ),
  );
}
