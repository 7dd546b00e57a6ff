import type { ChartFormat } from "@/charts/chart";
import { openLayerFiles } from "@/charts/shapefile/files";
import { shapeMarks } from "@/charts/shapefile/marks";
import { paintShapes } from "@/charts/shapefile/paint";
import { pickShapes } from "@/charts/shapefile/pick";
import { ShapeSource } from "@/charts/shapefile/source";

export const shapefileFormat: ChartFormat = {
  *open({ name, files, shapefile }, openFile) {
    if (!shapefile) throw new Error("This chart is not a shapefile.");
    const opened = yield* openLayerFiles(files, openFile);
    const source = new ShapeSource(name.replace(/\.shp$/i, ""), shapefile, opened);
    return {
      bytes: source.bytes,
      paint: (canvas, tile, { style }, graphics) =>
        paintShapes(canvas, source, tile, style, graphics),
      marks: (scene, { style }) => shapeMarks(source, scene, style),
      pick: (query) => pickShapes(source, query),
    };
  },
};
