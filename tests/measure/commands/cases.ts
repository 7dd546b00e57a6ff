const AT = "--at=-30,-20";
const TIME = "--time=2026-05-03T01:00Z";
const CORRIDOR = "--via=-38,-28 --via=-22,-12 --out=out.gz";
const PASSAGE = "--from=-38,-28 --to=-25,-15 --departure=2026-05-01 --polar=boat.pol --gpx=out.gpx";
const KEYS = "--hw-id=12345 --admin-key=SA.PUB --today=2026-05-01";
const VIEW = `${AT} --out=out.png`;

const PACKINGS = {
  simple: "field.grb2",
  "GRIB 1": "edition1.grb",
  complex: "complex.grb2",
  "second order": "second.grb",
  "JPEG 2000": "jpeg.grb2",
  PNG: "png.grb2",
  CCSDS: "ccsds.grb2",
  IEEE: "ieee.grb2",
};

const CHARTS = {
  "S-57, 2,000 features": "XX5PLAIN.000",
  "S-63, 2,000 features": `sealed ${KEYS}`,
  "10 cells": "library",
  "KAP, 16 megapixels": "bay.kap",
  "GeoTIFF, 9 megapixels": "bay.tif",
  "MBTiles, 770 tiles": "raster.mbtiles",
  "MBTiles, 100 features a tile": "vector.mbtiles",
  "shapefile, 3,000 areas": "shapes",
};

const each = (inputs, name: string, argumentsFor) =>
  Object.entries(inputs).map(([label, input]) => [`${name}, ${label}`, argumentsFor(input)]);

/** A name, which states the usual size of what grows, and the arguments. */
export const casesAt = (times: number, udpPort: number) => [
  ["grib info, 120 × 120 points", "grib info fine.grb2"],
  ["grib info, 120 steps", "grib info long.grb2"],
  ["grib info, a folder of 40 files", "grib info steps"],
  ...each(
    { gzip: "small.grb2.gz", zip: "small.zip", bzip2: "small.grb2.bz2", mail: "small.eml" },
    "grib info, 170 KB",
    (file) => `grib info ${file}`,
  ),
  ["grib point, 120 × 120 points", `grib point fine.grb2 ${AT} ${TIME}`],
  ["grib point, 120 steps", `grib point long.grb2 ${AT} ${TIME}`],
  ...each(PACKINGS, "grib field, 250,000 points", (file) => `grib field ${file} --index=0 ${AT}`),
  ["grib corridor, 120 × 120 points", `grib corridor fine.grb2 ${CORRIDOR}`],
  ["grib corridor, 120 steps", `grib corridor long.grb2 ${CORRIDOR}`],
  [
    "grib corridor --max-bytes, 120 × 120 points",
    `grib corridor fine.grb2 ${CORRIDOR} --max-bytes=20000`,
  ],
  ["forecast ingest, 120 × 120 points", "forecast ingest fine --from=fine.grb2 --store=store"],
  ["forecast ingest, 120 steps", "forecast ingest long --from=long.grb2 --store=store"],

  ...each(CHARTS, "chart info", (chart) => `chart info ${chart} --json`),
  ["chart info, 10 updates", "chart info updated --json"],
  ["chart info, 10 cells in a zip", "chart info library.zip --json"],
  ["chart info, 10 S-63 cells", `chart info sealed-library ${KEYS} --json`],
  ...each(CHARTS, "chart pick", (chart) => `chart pick ${chart} ${AT}`),
  ...each(CHARTS, "chart render", (chart) => `chart render ${chart} ${VIEW} --zoom=13`),
  ["chart render, wind of 120 × 120 points", `chart render --grib=fine.grb2 ${VIEW} --zoom=5`],
  [
    "chart render, base chart 1024 × 768",
    `chart render --at=48,-5 --out=out.png --zoom=7 --size=${[1024, 768].map((side) => Math.round(side * Math.sqrt(times))).join("x")}`,
  ],

  ["route, 120 × 120 points", `route --grib=fine.grb2 ${PASSAGE}`],
  ["route, 120 steps", `route --grib=long.grb2 ${PASSAGE}`],
  ["route, 2-hour isochrones", `route --grib=wind.grb2 ${PASSAGE} --step-min=${120 / times}`],
  ["route, 200 islands", `route --grib=wind.grb2 ${PASSAGE} --land=land.json`],
  ["polar, a table of 480 speeds", "polar table.pol --tws=12 --twa=60"],
  ["polar, 480 Expedition pairs", "polar pairs.txt --tws=12 --twa=60"],
  ["polar, 480 ORC speeds", "polar orc.txt --tws=12 --twa=60"],
  ["nmea replay, 2 hours at once", `nmea replay boat.nmea --udp=${udpPort} --speed=1000000`],
  ["nmea summary, 2 hours", "nmea summary boat.nmea"],
  [
    "tide, text of 2,000 stations",
    "tide harmonics.txt --station=Harbour --from=2026-05-01 --to=2026-05-08",
  ],
  [
    "tide, a year from a TCD file",
    `tide corpus/tides/harmonics-dwf-20210110-free.tcd --station=8443970 --from=2026-01-01 --to=${2026 + times}-01-01`,
  ],
];
