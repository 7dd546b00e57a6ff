import { router } from "expo-router";
import { useState } from "react";

import type { GeoPoint } from "@/geo/position";
import { attempt } from "@/routes/components/attempt";
import { routeLink } from "@/routes/components/links";
import { createRoute } from "@/routes/store";
import { Button } from "@/ui/Button";

interface Props {
  name: string;
  points: readonly GeoPoint[];
  onSaved: (routeId: string) => void;
}

/** Keeps a routing's track as a route, and opens it. */
export function SaveRouteButton({ name, points, onSaved }: Props) {
  const [busy, setBusy] = useState(false);
  const save = async () => {
    const places = points.map(({ lat, lon }) => ({ lat, lon }));
    setBusy(true);
    const { id } = await createRoute(name, places, "routing").finally(() => setBusy(false));
    onSaved(id);
    router.replace(routeLink(id));
  };
  return <Button busy={busy} title="Save as route" onPress={() => attempt(save)} />;
}
