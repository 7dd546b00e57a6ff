// The files that the fixture's sailor imports, and the forecast and charts that its server offers.
import { readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { gzipSync, zipSync } from "fflate";

import { joinBytes } from "@/bytes/source";
import { attributeField, featureId, s57File, writeCell } from "@/charts/s57/write";
import { writeGpx } from "@/routes/gpx/write";
import { outside, text } from "@tests/support/archives";
import { gridOf, message } from "@tests/support/grib";
import { HARBOUR, harmonicsText } from "@tests/support/harmonics";
import { writeKap } from "@tests/support/kapWriter";
import { writeMbtiles, TILES_TABLE } from "@tests/support/mbtiles";
import { palettePng, writeGeoTiff } from "@tests/support/pictureFiles";
import { permitFile, permitLine, protectedSet } from "@tests/support/s63";
import { outline, vectorTile } from "@tests/support/vectorTile";

/** Four days of 3 m/s eastward and 4 m/s northward, times `strength`. */
export function wind(runTimeMs, strength) {
  const common = { runTimeMs, grid: gridOf(44, -12, 48, -6, 0.5), levelType: 103, level: 10 };
  return joinBytes(
    [0, 24, 48, 72, 96].flatMap((hours) =>
      [2, 3].map((number) =>
        message((lat) => strength * (number + 1) + (lat - 46) / 4, {
          ...common,
          code: [0, 2, number],
          validTimeMs: runTimeMs + hours * 3_600_000,
        }),
      ),
    ),
  );
}

/** One depth area, centred on 50.005°N and 0.01° east of `west`. */
export function cell(name, west, depthM, more = {}) {
  const east = west + 0.02;
  // prettier-ignore
  const rings = [[[west, 50], [west, 50.01], [east, 50.01], [east, 50]]];
  const features = [
    { class: "M_COVR", attributes: { CATCOV: 1 }, rings },
    { class: "DEPARE", attributes: { DRVAL1: depthM, DRVAL2: 30, ...more }, rings },
  ];
  return writeCell(features, { name, edition: 1 });
}

/** Gives the depth area of a `cell` a new least depth. */
const update = (name, depthM) =>
  s57File([[featureId(2, "DEPARE", 3, 2, 3), attributeField("ATTF", { DRVAL1: depthM })]], {
    name,
    update: 1,
  });

const BLUE_TILE = palettePng(Buffer.from("2060a0", "hex"), Buffer.alloc(257 * 256));
// prettier-ignore
const DEPTH_TILE = gzipSync(vectorTile(
  [["DEPARE", outline(3, [[0, 0], [256, 0], [256, 256], [0, 256]]), { DRVAL1: 3, DRVAL2: 6 }]], 256));

function mbtiles(column, tile, metadata) {
  const file = writeMbtiles({
    tiles: [[14, column, 10827, tile]],
    metadata,
    schema: `PRAGMA page_size = 512; ${TILES_TABLE}`,
  });
  const bytes = readFileSync(file);
  rmSync(path.dirname(file), { recursive: true });
  return bytes;
}

/** 16 by 16 pixels of grey 128, on WGS 84. */
const geotiff = () =>
  writeGeoTiff({
    side: 16,
    corner: { lat: 50.016, lon: -3 },
    pixelDeg: 0.001,
    strips: [Buffer.alloc(256, 128)],
  });

const MERCATOR_PRJ = `PROJCS["World_Mercator",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],
PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Mercator"],PARAMETER["Central_Meridian",0],UNIT["Meter",1]]`;

/** Three soundings in a row, in metres of Mercator. The middle one is 8.5 m, at 50°N 4°W, and named in Greek. */
function shapefile() {
  const [file, index] = [208, 124].map((length) => {
    const bytes = Buffer.alloc(length);
    bytes.writeInt32BE(9994, 0);
    bytes.writeInt32BE(length / 2, 24);
    bytes.writeInt32LE(11, 32);
    return bytes;
  });
  [5, 8.5, 12].forEach((depthM, i) => {
    file.writeInt32BE(14, 104 + 36 * i);
    file.writeInt32LE(11, 108 + 36 * i);
    index.writeInt32BE(50 + 18 * i, 100 + 8 * i);
    index.writeInt32BE(14, 104 + 8 * i);
    [-445278 + 1000 * (i - 1), 6413525 + 1000 * (i - 1), depthM].forEach((value, k) =>
      file.writeDoubleLE(value, 112 + 36 * i + 8 * k),
    );
  });
  // One text field of one letter, in three rows.
  const table = Buffer.alloc(71);
  table.write("030000000300000041000200", "hex");
  table.write("NAME\0\0\0\0\0\0\0C\0\0\0\0\x01", 32, "latin1");
  table.write("\r \xe1 \xe2 \xe3", 64, "latin1");
  const parts = { shp: file, shx: index, dbf: table, prj: text(MERCATOR_PRJ), cpg: text("1253") };
  return Object.entries(parts).map(([extension, bytes]) => outside(`SOUNDG.${extension}`, bytes));
}

export const gpx = (name, lat) =>
  text(
    writeGpx({
      waypoints: [{ name, lat, lon: -5.25 }],
      routes: [{ name: `To ${name}`, points: [-5, -5.1, -5.2].map((lon) => ({ lat, lon })) }],
    }),
  );

const POLAR = "TWA\\TWS;6;12;20\n45;4;6;6.5\n90;5;7.25;8\n135;4.5;7;8.5\n180;3;5.5;7.5\n";
const STATION_INDEX = `TX:X:X: -1.3 50.7 0:0 Test Harbour
tX:X:X: -1 50 0:0 Creek
&60 0.5 0.25 -30 0 0.1 1 1 Test Harbour
`;

/** Each list is one import. */
export const imports = (runTimeMs) => [
  [outside("biscay.grb2", wind(runTimeMs, 2))],
  [outside("cut short.grb2", wind(runTimeMs, 2).subarray(0, 60))],
  [outside("marks.gpx", gpx("Île d'Er", 49.5))],
  [outside("Own boat.pol", text(POLAR))],
  [outside("HARMONIC", text(harmonicsText())), outside("HARMONIC.IDX", text(STATION_INDEX))],
  [outside("harmonics.txt", text(harmonicsText([{ ...HARBOUR, name: "Alone", mean: 4 }])))],
  [
    outside("XX5PLAIN.000", cell("XX5PLAIN", -6, 7, { TXTDSC: "XX5NOTE1.TXT" })),
    outside("XX5NOTE1.TXT", text("Silting")),
  ],
  [outside("XX5PLAIN.001", update("XX5PLAIN", 6))],
  [
    outside(
      "cut short.kap",
      writeKap({ width: 64, height: 64, runs: () => [[4, 64]] }).subarray(0, 60),
    ),
  ],
  [outside("PERMIT.TXT", permitFile([permitLine("XX5SEALD")]))],
  [
    outside(
      "set.zip",
      zipSync(
        protectedSet({
          "XX5SEALD.000": cell("XX5SEALD", -7, 11),
          "XX5SEALD.001": update("XX5SEALD", 10),
          "XX5NOKEY.000": cell("XX5NOKEY", -7.5, 9),
        }),
      ),
    ),
  ],
  [outside("harbour.kap", writeKap({ width: 4096, height: 2048, runs: () => [[4, 4096]] }))],
  [outside("bay.mbtiles", mbtiles(8100, BLUE_TILE, { name: "Tiled bay", format: "png" }))],
  [outside("sound.mbtiles", mbtiles(8110, DEPTH_TILE, { name: "Vector sound", format: "pbf" }))],
  [outside("survey.tif", geotiff())],
  shapefile(),
];
