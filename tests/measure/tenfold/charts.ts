import { zipSync } from "fflate";

import * as files from "@tests/measure/tenfold/chartFiles";
import {
  permitFile,
  permitLine,
  protectedSet,
  TEST_HW_ID,
  testAdminKeyFile,
} from "@tests/support/s63";

const USER_PERMIT = "73871727080876A07E450C043031";
const REACH_DEG = 0.04;

const placeOf = (slot: number) => ({ lat: 25, lon: -50 + slot });
const sideOf = (usual: number, { times }) => Math.round(usual * Math.sqrt(times));

async function importAndView(trial, name: string, picked, listed: RegExp, at, zoom = 14) {
  await trial.timeImport(name, "/charts", picked, listed);
  await trial.timeView(name, at, zoom);
}

/** A larger chart covers the same water more finely, so that a view also holds ten times as much. */
export const CHART_SCENES = {
  cell(trial) {
    const cell = files.cellFile("XX5PLAIN", 2000 * trial.times, placeOf(0), REACH_DEG);
    return importAndView(
      trial,
      "S-57, 2,000 features",
      { "XX5PLAIN.000": cell },
      /XX5PLAINS-57[^·]*· Ready/,
      placeOf(0),
    );
  },

  async protectedCell(trial) {
    const cell = files.cellFile("XX5SEALD", 2000 * trial.times, placeOf(1), REACH_DEG);
    await trial.page.evaluate(
      (identity) => (localStorage.s63Identity = identity),
      `${TEST_HW_ID} ${USER_PERMIT}`,
    );
    await trial.page.goto("/charts/permits");
    await trial.importFile(
      { name: "SA.PUB", mimeType: "", buffer: Buffer.from(testAdminKeyFile()) },
      trial.button("Load another key"),
    );
    await trial.shows("Not the IHO's key");
    const picked = {
      "PERMIT.TXT": permitFile([permitLine("XX5SEALD")]),
      "Sealed.zip": zipSync(protectedSet({ "XX5SEALD.000": cell })),
    };
    await importAndView(trial, "S-63, 2,000 features", picked, /S-63[^·]*· Ready/, placeOf(1));
  },

  kap(trial) {
    const kap = files.kapFile(sideOf(3162, trial), placeOf(2), REACH_DEG);
    return importAndView(
      trial,
      "KAP, 10 megapixels",
      { "bay.kap": kap },
      /bay\.kapRaster · Ready/,
      placeOf(2),
    );
  },

  geoTiff(trial) {
    const tiff = files.geoTiffFile(sideOf(2000, trial), placeOf(3), REACH_DEG);
    return importAndView(
      trial,
      "GeoTIFF, 4 megapixels",
      { "sound.tif": tiff },
      /soundRaster · Ready/,
      placeOf(3),
    );
  },

  rasterTiles(trial) {
    const picked = { "raster.mbtiles": files.rasterTilesFile(sideOf(24, trial), placeOf(4)) };
    return importAndView(
      trial,
      "Raster MBTiles, 770 tiles",
      picked,
      /rasterMBTiles · Ready/,
      placeOf(4),
    );
  },

  vectorTiles(trial) {
    const picked = { "vector.mbtiles": files.vectorTilesFile(100 * trial.times, placeOf(5)) };
    return importAndView(
      trial,
      "Vector MBTiles, 100 a tile",
      picked,
      /vectorMBTiles · Ready/,
      placeOf(5),
    );
  },

  shapefile(trial) {
    const picked = files.shapeFiles(3000 * trial.times, placeOf(6), REACH_DEG);
    return importAndView(
      trial,
      "Shapefile, 3,000 areas",
      picked,
      /Shapefile[^·]*· Ready/,
      placeOf(6),
    );
  },

  /** Side by side, so this one grows in area. */
  async library(trial) {
    const count = 50 * trial.times;
    const columns = Math.ceil(Math.sqrt(count));
    const cells = Array.from({ length: count }, (_, i) => {
      const [north, east] = [Math.floor(i / columns), i % columns].map(
        (place) => 2 * REACH_DEG * (place - columns / 2),
      );
      const name = `XX5${10_000 + i}`;
      return [
        `${name}.000`,
        files.cellFile(name, 40, { lat: 31 + north, lon: -41 + east }, REACH_DEG),
      ];
    });
    const picked = { "Coast.zip": zipSync(Object.fromEntries(cells), { level: 1 }) };
    await importAndView(
      trial,
      "Library, 50 cells",
      picked,
      /Coast[^·]*· Ready/,
      { lat: 31, lon: -41 },
      12,
    );
    await trial.time("Library, 50 cells: the sets", () => trial.go("/charts"));
    await trial.timeList("Library, 50 cells", () => trial.tap(/Coast.*Ready/), /^XX510000/);
  },
};
