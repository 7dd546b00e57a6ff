import { proxy } from "valtio/vanilla";

export const repaints = proxy({ count: 0 });

/** Tells the quilt that a chart now paints differently, though its files are the same. */
export function repaintCharts(): void {
  repaints.count++;
}
