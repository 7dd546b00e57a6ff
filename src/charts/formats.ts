import type { ChartFormat, ChartFormatName } from "@/charts/chart";
import { s57Format } from "@/charts/s57/format";

export const CHART_FORMATS: Record<ChartFormatName, ChartFormat> = {
  s57: s57Format,
};
