import type { ChartFormat } from "@/charts/chart";
import { pictureChart } from "@/charts/mbtiles/pictures";
import { readTile, type TileLayout } from "@/charts/mbtiles/tileFile";
import { vectorChart } from "@/charts/mbtiles/vector/chart";
import { awaited } from "@/jobs/job";

export const mbtilesFormat: ChartFormat = {
  *open({ files, tiles }, openFile) {
    const layout = tiles as TileLayout;
    const source = yield* awaited(openFile(files[0]));
    if (layout.format !== "pbf") return pictureChart(source, layout);
    return vectorChart({
      zooms: layout.zooms,
      read: (tile) => readTile(source, layout.rowOrder, tile),
    });
  },
};
