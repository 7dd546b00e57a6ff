import type { Projection } from "@/map/camera";
import type { CollisionGrid } from "@/map/labels";

const taken = new WeakMap<Projection, Map<string, CollisionGrid>>();

/** Where the charts and the tides have put names and symbols in a view, so that the layers above can miss them. */
export const chartText = {
  revision: 0,
  keep(projection: Projection, layer: string, grid: CollisionGrid): void {
    taken.set(projection, (taken.get(projection) ?? new Map()).set(layer, grid));
    chartText.revision++;
  },
  gridOf: (projection: Projection, layer: string) => taken.get(projection)?.get(layer),
  gridsOf: (projection: Projection) => [...(taken.get(projection)?.values() ?? [])],
};
