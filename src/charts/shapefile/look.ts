import type { ChartInfo } from "@/charts/chart";
import { DEPTH_UNITS } from "@/charts/shapefile/depths";
import type { LayerLook, ShapeLayer } from "@/charts/shapefile/layer";

const CONTENTS = {
  point: ["Points", "Soundings"],
  line: ["Lines", "Depth contours"],
  area: ["Areas", "Depth areas"],
};

/** The chart with a look, and the facts that follow from it. */
export function withLook(chart: ChartInfo, layer: ShapeLayer, look: LayerLook): ChartInfo {
  const { depths } = look;
  const count = layer.featureCount.toLocaleString("en-GB");
  const facts = [{ label: "Features", value: count }];
  // Not `FACT_LABELS.depthUnits`, which tells how to read the figures drawn: ours are converted.
  if (depths) facts.push({ label: "Depths read as", value: DEPTH_UNITS[depths.unit].title });
  const title = CONTENTS[layer.kind][depths ? 1 : 0];
  return { ...chart, title, facts, shapefile: { ...layer, look } };
}
