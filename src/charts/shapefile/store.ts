import { reviseCharts } from "@/charts/library/store";
import type { LayerLook } from "@/charts/shapefile/layer";
import { withLook } from "@/charts/shapefile/look";

export function changeLook(chartId: string, changes: Partial<LayerLook>): Promise<void> {
  return reviseCharts(function* (chart) {
    yield;
    const layer = chart.id === chartId && chart.shapefile;
    return layer ? withLook(chart, layer, { ...layer.look, ...changes }) : null;
  });
}
