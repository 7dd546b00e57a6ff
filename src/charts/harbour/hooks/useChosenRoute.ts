import { useMemo } from "react";
import { useSnapshot } from "valtio";

import { routeLibrary } from "@/routes/library";
import { pointsOf } from "@/routes/store";

/** The route with this id, or else the one being sailed, or else the last made. */
export function useChosenRoute(id: string | undefined) {
  const { routes, revision } = useSnapshot(routeLibrary);
  const route =
    routes.find((each) => each.id === id) ??
    routes.find(({ activeLeg }) => activeLeg !== null) ??
    routes.at(-1);
  const { points } = useMemo(
    () => ({ revision, points: route ? pointsOf(route) : [] }),
    [revision, route],
  );
  const options = routes.map((each) => ({ value: each.id, label: each.name }));
  return { routeId: route?.id, points, options };
}
