// The commands' input files, each at `times` its usual size. All lie round one place in open sea.
import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { zipSync } from "fflate";

import { joinBytes } from "@/bytes/source";
import { coordinateField, featureId, s57File, u16, u32, vectorId } from "@/charts/s57/write";
import * as charts from "@tests/measure/tenfold/chartFiles";
import { blob, scattered, seeded } from "@tests/measure/tenfold/shapes";
import { positionPayload, vdm } from "@tests/support/ais";
import { gridOf, message, RUN } from "@tests/support/grib";
import { HARMONIC_TEXT } from "@tests/support/harmonicText";
import { rmc, sentence } from "@tests/support/nmea";
import { permitFile, permitLine, protectedSet, testAdminKeyFile } from "@tests/support/s63";

const AT = { lat: -30, lon: -20 };
const REACH_DEG = 0.05;

const listOf = (length: number, itemAt) => Array.from({ length }, (_, i) => itemAt(i));
const sideOf = (usual: number, times: number) => Math.round(usual * Math.sqrt(times));

/** Gusty wind over 20° square, for ten days if it has several steps. */
function forecast(side: number, steps: number, packing = "simple") {
  const [grid, random] = [
    { ...gridOf(-40, -30, -20, -10, 1), columns: side, rows: side },
    seeded(),
  ];
  const messages = listOf(steps, (step) => {
    const hour = Math.round((60 * 240 * step) / Math.max(1, steps - 1)) / 60;
    const speed = (a, b) => 5 + 4 * Math.sin(a / 3 - hour / 20) * Math.cos(b / 2) + random() / 4;
    const wind = { grid, hour, levelType: 103, level: 10, precision: 0.01, packing };
    return [
      message(speed, { ...wind, code: [0, 2, 2] }),
      message((lat, lon) => speed(lon, lat), { ...wind, code: [0, 2, 3] }),
    ];
  });
  return joinBytes(messages.flat());
}

function mailWith(name: string, bytes: Uint8Array) {
  const part = [
    `Content-Type: application/octet-stream; name="${name}"`,
    "Content-Transfer-Encoding: base64",
    "",
  ];
  const lines = Buffer.from(bytes)
    .toString("base64")
    .match(/.{1,76}/g);
  const head = [
    "From: grib@example.org",
    "MIME-Version: 1.0",
    "Content-Type: multipart/mixed; boundary=cut",
    "",
  ];
  return [...head, "--cut", ...part, ...lines, "--cut--", ""].join("\r\n");
}

/** Cells side by side, in rows of ten from the place. */
function library(count: number) {
  return listOf(count, (i) => {
    const name = `XX5L${String(i).padStart(4, "0")}`;
    const at = {
      lat: AT.lat + 2 * REACH_DEG * Math.floor(i / 10),
      lon: AT.lon + 2 * REACH_DEG * (i % 10),
    };
    return [`${name}.000`, charts.cellFile(name, 300, at, REACH_DEG)];
  });
}

/** Each inserts twenty wrecks. */
function updates(name: string, count: number) {
  return listOf(count, (i) => {
    const ids = listOf(20, (k) => 100_000 + 20 * i + k);
    const places = scattered(20 * (i + 1), AT, REACH_DEG);
    const nodes = ids.map((id, k) => [vectorId(110, id), coordinateField([places[k]])]);
    const wrecks = ids.map((id) => [
      featureId(id, "WRECKS", 1),
      ["FOID", [...u16(1), ...u32(id), ...u16(1)]],
      ["FSPT", [110, ...u32(id), 255, 255, 255]],
    ]);
    return [
      `${name}.${String(i + 1).padStart(3, "0")}`,
      s57File([...nodes, ...wrecks], { name, update: i + 1 }),
    ];
  });
}

function protectedCells(cells) {
  const permits = permitFile(Object.keys(cells).map((name) => permitLine(name.slice(0, -4))));
  return { ...protectedSet(cells), "PERMIT.TXT": permits };
}

/** A fix, two instruments and two AIS reports a second. */
function boatLog(seconds: number) {
  const ships = scattered(seconds / 20, AT, 0.5).map(([lon, lat], i) =>
    vdm(positionPayload({ mmsi: 235e6 + i, lat, lon })),
  );
  return listOf(seconds, (second) => {
    const fix = rmc({ ...AT, lon: AT.lon + second / 1e5, sogKn: 6, timeMs: RUN + 1000 * second });
    const readings =
      sentence(`IIMWV,${second % 360},R,${second % 30},N,A`) + sentence(`IIDPT,${second % 50},0.4`);
    return fix + readings + ships[second % ships.length] + ships[(7 * second) % ships.length];
  }).join("");
}

function polar(times: number, linesOf) {
  const spread = (count, from, to) =>
    listOf(count, (i) => +(from + ((to - from) * i) / (count - 1)).toFixed(2));
  const speed = (tws, twa) => (2 * Math.sqrt(tws) * Math.sin(twa / 75)).toFixed(2);
  const lines = linesOf(
    spread(sideOf(16, times), 2, 40),
    spread(sideOf(30, times), 35, 180),
    speed,
  );
  return lines.map((cells) => cells.join("\t")).join("\n");
}

function islands(count: number) {
  const coordinates = scattered(count, AT, 7).map((centre) => {
    const ring = blob(centre, 1 / Math.sqrt(count), 100);
    return [[...ring, ring[0]]];
  });
  return JSON.stringify({ type: "MultiPolygon", coordinates });
}

const stations = (count: number) =>
  listOf(
    count,
    (i) =>
      `# !longitude: ${i % 180}\n# !latitude: ${i % 60}\nPort ${i}\n+00:00 :Europe/London\n2.0 meters\nM2 1.5 ${i % 360}\n`,
  );

/** By name. A name may make one file, or a folder of them. */
const MADE = {
  "fine.grb2": (times) => forecast(sideOf(120, times), 41),
  "long.grb2": (times) => forecast(41, 120 * times + 1),
  "field.grb2": (times) => forecast(sideOf(500, times), 1),
  "ccsds.grb2": (times) => forecast(sideOf(500, times), 1, "ccsds"),
  "small.grb2": (times) => forecast(sideOf(40, times), 41),
  "small.grb2.gz": (_, content) => gzipSync(content("small.grb2")),
  "small.zip": (_, content) => zipSync({ "small.grb2": content("small.grb2") }),
  "small.eml": (_, content) => mailWith("small.grb2", content("small.grb2")),
  steps: (times) =>
    Object.fromEntries(listOf(40 * times, (hour) => [`f${hour}.grb2`, message(2, { hour })])),
  "XX5PLAIN.000": (times) => charts.cellFile("XX5PLAIN", 2000 * times, AT, REACH_DEG),
  updated: (times) => Object.fromEntries([...library(1), ...updates("XX5L0000", 10 * times)]),
  library: (times) => Object.fromEntries(library(10 * times)),
  "library.zip": (_, content) => zipSync(content("library")),
  sealed: (_, content) => protectedCells({ "XX5PLAIN.000": content("XX5PLAIN.000") }),
  "sealed-library": (_, content) => protectedCells(content("library")),
  "SA.PUB": testAdminKeyFile,
  "bay.kap": (times) => charts.kapFile(sideOf(4000, times), AT, REACH_DEG),
  "bay.tif": (times) => charts.geoTiffFile(sideOf(3000, times), AT, REACH_DEG),
  "raster.mbtiles": (times) => charts.rasterTilesFile(sideOf(24, times), AT),
  "vector.mbtiles": (times) => charts.vectorTilesFile(100 * times, AT),
  shapes: (times) => charts.shapeFiles(3000 * times, AT, REACH_DEG),
  "table.pol": (times) =>
    polar(times, (speeds, angles, at) => [
      ["TWA\\TWS", ...speeds],
      ...angles.map((twa) => [twa, ...speeds.map((tws) => at(tws, twa))]),
    ]),
  "pairs.txt": (times) =>
    polar(times, (speeds, angles, at) =>
      speeds.map((tws) => [tws, ...angles.flatMap((twa) => [twa, at(tws, twa)])]),
    ),
  "orc.txt": (times) =>
    polar(times, (speeds, angles, at) => [
      ["Wind Velocity", ...speeds],
      ["Beat Angles", ...speeds.map(() => 30)],
      ["Beat VMG", ...speeds.map((tws) => at(tws, 25))],
      ...angles.slice(0, -1).map((twa) => [`${twa}°`, ...speeds.map((tws) => at(tws, twa))]),
      ["Run VMG", ...speeds.map((tws) => at(tws, 180))],
      ["Gybe Angles", ...speeds.map(() => 180)],
    ]),
  "boat.pol": () => MADE["table.pol"](1),
  "wind.grb2": () => forecast(41, 41),
  "land.json": (times) => islands(200 * times),
  "boat.nmea": (times) => boatLog(7200 * times),
  "harmonics.txt": (times) => HARMONIC_TEXT + stations(2000 * times).join(""),
};

/** Made from another input by a program, which may be missing. */
const CONVERTED = {
  "edition1.grb": ["field.grb2", "grib_set -s edition=1 field.grb2 edition1.grb"],
  "complex.grb2": [
    "field.grb2",
    "grib_set -r -s packingType=grid_complex_spatial_differencing field.grb2 complex.grb2",
  ],
  "second.grb": [
    "edition1.grb",
    "grib_set -r -s packingType=grid_second_order edition1.grb second.grb",
  ],
  "jpeg.grb2": ["field.grb2", "grib_set -r -s packingType=grid_jpeg field.grb2 jpeg.grb2"],
  "png.grb2": ["field.grb2", "grib_set -r -s packingType=grid_png field.grb2 png.grb2"],
  "ieee.grb2": ["field.grb2", "grib_set -r -s packingType=grid_ieee field.grb2 ieee.grb2"],
  "small.grb2.bz2": ["small.grb2", "bzip2 -k small.grb2"],
};

function write(file: string, content) {
  if (typeof content === "string" || content instanceof Uint8Array) {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, content);
  } else for (const [name, inner] of Object.entries(content)) write(path.join(file, name), inner);
}

/** Gives a function that makes the input that a word names, if any. False means that it could not. */
export function inputMaker(folder: string, times: number) {
  const made = {};
  const content = (name: string) => (made[name] ??= MADE[name](times, content));
  mkdirSync(folder, { recursive: true });
  return function make(name: string): boolean {
    if (existsSync(path.join(folder, name))) return true;
    if (MADE[name]) write(path.join(folder, name), content(name));
    if (!CONVERTED[name]) return true;
    const [source, command] = CONVERTED[name];
    const [program, ...args] = command.split(" ");
    return make(source) && spawnSync(program, args, { cwd: folder }).status === 0;
  };
}
