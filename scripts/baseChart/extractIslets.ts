// Makes data/islets.json.gz: the small islands that GSHHG has and OpenStreetMap's extract lacks.
// It needs Debian's gmt-gshhg-full and hdf5-tools.
//   npx tsx scripts/baseChart/extractIslets.ts [path to binned_GSHHS_f.nc]
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import Flatbush from "flatbush";
import simplify from "simplify-js";

import { RADIANS } from "@/geo/position";

import { ISLETS_FILE, packIslets, readCoast, type Ring } from "./sources";

const GSHHG = process.argv[2] ?? "/usr/share/gmt-gshhg/binned_GSHHS_f.nc";
const LARGEST_KM2 = 10;
/** GSHHG is often a few hundred metres out, so an islet this near known land is that land. */
const CLEARANCE_DEG = 400 / 111_000;
const TOLERANCE_DEG = 30 / 111_000;
const SEA_SHORE_LEVEL = 1;
const BIN_STEPS = 65535;

function dataset(name: string): ArrayBuffer {
  const folder = mkdtempSync(path.join(tmpdir(), "gshhg-"));
  try {
    const file = path.join(folder, "values");
    execFileSync("h5dump", ["-b", "LE", "-d", name, "-o", file, GSHHG]);
    return new Uint8Array(readFileSync(file)).buffer;
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** The file holds shores cut into bins of one degree, row by row from the north and from 0°. */
function readSmallIslands(): Ring[] {
  const firstSegments = new Int32Array(dataset("Id_of_first_segment_in_a_bin"));
  const segmentCounts = new Int16Array(dataset("N_segments_in_a_bin"));
  const details = new Int32Array(dataset("Embedded_npts_levels_exit_entry_for_a_segment"));
  const firstPoints = new Int32Array(dataset("Id_of_first_point_in_a_segment"));
  const owners = new Int32Array(dataset("Id_of_GSHHS_ID"));
  const areas = new Float64Array(dataset("The_km_squared_area_of_polygons"));
  const easts = new Uint16Array(dataset("Relative_longitude_from_SW_corner_of_bin"));
  const norths = new Uint16Array(dataset("Relative_latitude_from_SW_corner_of_bin"));

  const pieces = new Map<number, Ring[]>();
  firstSegments.forEach((first, bin) => {
    const [west, south] = [((bin + 180) % 360) - 180, 89 - Math.floor(bin / 360)];
    for (let segment = first; segment < first + segmentCounts[bin]; segment++) {
      const owner = owners[segment];
      const level = (details[segment] >> 6) & 7;
      if (level !== SEA_SHORE_LEVEL || Math.abs(areas[owner]) > LARGEST_KM2) continue;
      const piece = Array.from({ length: details[segment] >> 9 }, (_, i) => [
        west + easts[firstPoints[segment] + i] / BIN_STEPS,
        south + norths[firstPoints[segment] + i] / BIN_STEPS,
      ]);
      pieces.set(owner, [...(pieces.get(owner) ?? []), piece]);
    }
  });
  return [...pieces.values()].flatMap(joinPieces);
}

/** Chains the pieces of one island. Across 180° they do not meet, and each side is a ring. */
function joinPieces(pieces: Ring[]): Ring[] {
  const rings: Ring[] = [];
  for (let ring = pieces.pop(); ring; ring = pieces.pop()) {
    for (;;) {
      const [lon, lat] = ring[ring.length - 1];
      const next = pieces.findIndex(([start]) => Math.hypot(start[0] - lon, start[1] - lat) < 1e-4);
      if (next < 0) break;
      ring.push(...pieces.splice(next, 1)[0]);
    }
    rings.push([...ring, ring[0]]);
  }
  return rings;
}

function knownLandTest(): (islet: Ring) => boolean {
  const edges = readCoast()
    .flat()
    .flatMap((ring) => ring.slice(1).map((to, i) => [...ring[i], ...to]));
  const index = new Flatbush(edges.length);
  for (const [x1, y1, x2, y2] of edges) {
    index.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
  }
  index.finish();

  const isInland = ([x, y]: number[]) =>
    index.search(x, y, 180, y).filter((at) => {
      const [x1, y1, x2, y2] = edges[at];
      return y1 > y !== y2 > y && x < x1 + ((y - y1) / (y2 - y1)) * (x2 - x1);
    }).length %
      2 ===
    1;

  const isNearShore = ([x, y]: number[]) => {
    const squeeze = Math.cos(y * RADIANS);
    const reach = CLEARANCE_DEG / squeeze;
    return index.search(x - reach, y - CLEARANCE_DEG, x + reach, y + CLEARANCE_DEG).some((at) => {
      const [x1, y1, x2, y2] = edges[at];
      const [px, py, ex, ey] = [(x - x1) * squeeze, y - y1, (x2 - x1) * squeeze, y2 - y1];
      const along = Math.max(0, Math.min(1, (px * ex + py * ey) / (ex * ex + ey * ey) || 0));
      return Math.hypot(px - along * ex, py - along * ey) < CLEARANCE_DEG;
    });
  };
  return (islet) => islet.some(isNearShore) || isInland(islet[0]);
}

function simplified(ring: Ring): Ring {
  const points = simplify(
    ring.map(([x, y]) => ({ x, y })),
    TOLERANCE_DEG,
    true,
  );
  return points.length >= 4 ? points.map(({ x, y }) => [x, y]) : ring;
}

const isKnown = knownLandTest();
const islets = readSmallIslands().filter((ring) => !isKnown(ring));
writeFileSync(ISLETS_FILE, packIslets(islets.map(simplified)));
console.log(`Kept ${islets.length} islets`);
