import type { ChartFormat, ChartFormatName } from "@/charts/chart";
import { geotiffFormat } from "@/charts/geotiff/format";
import { kapFormat } from "@/charts/kap/format";
import { mbtilesFormat } from "@/charts/mbtiles/format";
import { s57Format } from "@/charts/s57/format";
import { s63Format } from "@/charts/s63/format";
import { shapefileFormat } from "@/charts/shapefile/format";

export const CHART_FORMATS: Record<ChartFormatName, ChartFormat> = {
  s57: s57Format,
  s63: s63Format,
  kap: kapFormat,
  shapefile: shapefileFormat,
  mbtiles: mbtilesFormat,
  geotiff: geotiffFormat,
};
