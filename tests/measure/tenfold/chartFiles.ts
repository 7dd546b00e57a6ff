// Charts in each format, `reachDeg` either way from a place.
import { readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { deflateSync, gzipSync } from "node:zlib";

import { boxRing, writeCell } from "@/charts/s57/write";
import { worldX, worldY } from "@/geo/mercator";
import { blob, scattered, seaFeatures, seeded } from "@tests/measure/tenfold/shapes";
import { writeKap } from "@tests/support/kapWriter";
import { writeMbtiles } from "@tests/support/mbtiles";
import { palettePng, writeGeoTiff } from "@tests/support/pictureFiles";
import { outline, vectorTile } from "@tests/support/vectorTile";

export function cellFile(name: string, count: number, at, reachDeg: number) {
  const rings = [
    boxRing(at.lon - reachDeg, at.lat - reachDeg, at.lon + reachDeg, at.lat + reachDeg),
  ];
  const cover = { class: "M_COVR", attributes: { CATCOV: 1 }, rings };
  const sea = { class: "DEPARE", attributes: { DRVAL1: 30, DRVAL2: 50 }, rings };
  return writeCell([cover, sea, ...seaFeatures(count, at, reachDeg)], { name });
}

/** Rows of [colour, length], 40 pixels long on average. Every eighth row differs from the last. */
function runsOf(width: number, y: number) {
  const [random, runs] = [seeded(7919 * (1 + (y >> 3))), []];
  for (let x = 0; x < width; x += runs.at(-1)[1]) {
    runs.push([1 + Math.floor(4 * random()), Math.min(width - x, 1 + Math.floor(80 * random()))]);
  }
  return runs;
}

function pixelsOf(width: number, top: number, rows: number, lead = 0) {
  const pixels = Buffer.alloc((lead + width) * rows);
  for (let y = 0, at = 0; y < rows; y++) {
    at += lead;
    for (const [colour, length] of runsOf(width, top + y))
      pixels.fill(60 * colour, at, (at += length));
  }
  return pixels;
}

export function kapFile(side: number, { lat, lon }, reachDeg: number) {
  const bbox = [lat - reachDeg, lon - reachDeg, lat + reachDeg, lon + reachDeg];
  return writeKap({
    name: "Raster bay",
    width: side,
    height: side,
    bbox,
    runs: (y) => runsOf(side, y),
  });
}

export function geoTiffFile(side: number, { lat, lon }, reachDeg: number) {
  const stripRows = 16;
  const strips = Array.from({ length: Math.ceil(side / stripRows) }, (_, i) =>
    deflateSync(pixelsOf(side, i * stripRows, Math.min(stripRows, side - i * stripRows))),
  );
  const corner = { lat: lat + reachDeg, lon: lon - reachDeg };
  return writeGeoTiff({
    side,
    corner,
    pixelDeg: (2 * reachDeg) / side,
    strips,
    stripRows,
    compression: 8,
  });
}

/** A pyramid of five levels, up to zoom 15, whose base has `side` tiles either way. */
function tilesFile(name: string, format: string, side: number, { lat, lon }, tileAt) {
  const tiles = [0, 1, 2, 3, 4].flatMap((up) => {
    const [zoom, count] = [15 - up, Math.ceil(side / 2 ** up)];
    const [left, top] = [worldX(lon), worldY(lat)].map((middle) =>
      Math.round(middle * 2 ** zoom - count / 2),
    );
    return Array.from({ length: count ** 2 }, (_, i) => [
      zoom,
      left + (i % count),
      2 ** zoom - 1 - top - Math.floor(i / count),
      tileAt(i),
    ]);
  });
  const file = writeMbtiles({ tiles, metadata: { name, format } });
  const bytes = readFileSync(file);
  rmSync(path.dirname(file), { recursive: true });
  return bytes;
}

export function rasterTilesFile(side: number, at) {
  const greys = Uint8Array.from({ length: 768 }, (_, i) => i / 3);
  const pictures = Array.from({ length: 17 }, (_, i) =>
    palettePng(greys, pixelsOf(256, 256 * i, 256, 1)),
  );
  return tilesFile("Raster tiles", "png", side, at, (i) => pictures[i % pictures.length]);
}

/** `count` features in each tile. */
export function vectorTilesFile(count: number, at) {
  const features = seaFeatures(count, { lat: 2048, lon: 2048 }, 2048).map((feature) => {
    const { rings, line, point, soundings, attributes } = feature;
    if (soundings) return [feature.class, outline(1, [soundings[0]]), { DEPTH: soundings[0][2] }];
    return [
      feature.class,
      outline(rings ? 3 : line ? 2 : 1, rings?.[0].reverse() ?? line ?? [point]),
      attributes,
    ];
  });
  const tile = gzipSync(vectorTile(features, 4096));
  return tilesFile("Vector tiles", "pbf", 12, at, () => tile);
}

/** The .shp and .dbf of depth areas. */
export function shapeFiles(count: number, at, reachDeg: number) {
  const boxOf = ([x, y], reach) => [x - reach, y - reach, x + reach, y + reach];
  const doubles = (values) => Buffer.from(Float64Array.from(values).buffer);
  const integers = (...values) => Buffer.from(Int32Array.from(values).buffer);
  const radius = reachDeg / Math.sqrt(count);
  const records = scattered(count, at, reachDeg).map((centre, i) => {
    const ring = blob(centre, radius);
    const shape = Buffer.concat([
      integers(5),
      doubles(boxOf(centre, 1.3 * radius)),
      integers(1, ring.length + 1, 0),
      doubles([...ring, ring[0]].flat()),
    ]);
    return Buffer.concat([integers(i + 1, shape.length / 2).swap32(), shape]);
  });
  const extent = doubles([...boxOf([at.lon, at.lat], reachDeg + 2 * radius), 0, 0, 0, 0]);
  const words = 50 + (count * records[0].length) / 2;
  const shp = Buffer.concat([
    integers(9994, 0, 0, 0, 0, 0, words).swap32(),
    integers(1000, 5),
    extent,
    ...records,
  ]);

  const header = Buffer.alloc(65);
  header.writeUInt8(3);
  header.writeUInt32LE(count, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(7, 10);
  header.write("DRVAL1\0\0\0\0\0N\0\0\0\0\x06", 32);
  header.write("\r", 64);
  const rows = records.map((_, i) => String(i % 23).padStart(7)).join("");
  return { "Survey.shp": shp, "Survey.dbf": Buffer.concat([header, Buffer.from(rows)]) };
}
