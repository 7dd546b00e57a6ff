import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { memorySource } from "@/bytes/source";
import { openGeoTiff } from "@/charts/geotiff/image";
import { runJob } from "@/jobs/runner";
import { loadSkia } from "@/platform/skia";

export const folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-tiff-"));
afterAll(() => rmSync(folder, { recursive: true }));

export const bytesOf = (name) => new Uint8Array(readFileSync(path.join(folder, name)));
export const write = (name, content) => writeFileSync(path.join(folder, name), content);
export const open = (bytes) => runJob(openGeoTiff(memorySource(bytes), loadSkia));
export const whole = (level) => runJob(level.readWindow(0, 0, level.width, level.height, "day"));

/** Words are split at spaces, and `more` is passed as it is. */
export function gdal(line, more = [], input = "") {
  const [tool, ...words] = line.split(" ").filter(Boolean);
  return execFileSync(tool, [...more, ...words], { cwd: folder, input, stdio: "pipe" }).toString();
}

export const PLACED = "-a_srs EPSG:4326 -a_ullr -5 50 -4 49";
export const creation = (options) => options.replace(/(\w+=)/g, "-co $1");

/** Writes a raw four-band picture of runs, slopes and noise, and gives its RGBA. */
export function writePicture(name, width, height) {
  let seed = 1;
  const rgba = new Uint8Array(4 * width * height).map((_, i) => {
    const [x, y, band] = [(i >> 2) % width, Math.floor(i / 4 / width), i & 3];
    seed = (seed * 48271) % 2147483647;
    if (y % 50 < 15) return seed >> 8;
    return y % 50 < 35 ? 40 * band + 3 * (x >> 6) + y : x + y * band;
  });
  write(`${name}.raw`, rgba);
  write(
    `${name}.hdr`,
    `ENVI\nsamples = ${width}\nlines = ${height}\nbands = 4\ndata type = 1\ninterleave = bip\nbyte order = 0\n`,
  );
  return rgba;
}
