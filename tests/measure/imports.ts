/** Imports every kind of file into one profile, which leaves it with a full library. */
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { zipSync } from "fflate";
import { chartSettled } from "@tests/support/chart";
import { corpusPath } from "@tests/support/corpus";

const TRACK_POINTS = 50_000;

function zipOf(place: string) {
  const folder = corpusPath(place);
  const files = readdirSync(folder, { recursive: true })
    .filter((name) => statSync(path.join(folder, name)).isFile())
    .map((name) => [name, readFileSync(path.join(folder, name))]);
  const buffer = Buffer.from(zipSync(Object.fromEntries(files)));
  return { name: `${path.basename(place)}.zip`, mimeType: "application/zip", buffer };
}

function longTrack() {
  const points = Array.from({ length: TRACK_POINTS }, (_, i) => {
    const [lat, lon] = [46 + Math.sin(i / 90) / 50 + i / 1e5, i / 1e4 - 8].map((n) => n.toFixed(6));
    return `<trkpt lat="${lat}" lon="${lon}"/>\n`;
  });
  const buffer = Buffer.from(`<gpx><trk><trkseg>${points.join("")}</trkseg></trk></gpx>`);
  return { name: "track.gpx", mimeType: "application/gpx+xml", buffer };
}

const corpus =
  (...names: string[]) =>
  () =>
    names.map(corpusPath);
const SPILL = "shapefile/LLOG-DELTA-9K-50UM-RUNOCT17_Spillets";

/** The screen that imports each kind, and its files. */
const IMPORTS = {
  GRIB: ["/weather", corpus("grib/route-gfs-biscay-16d-gust-rain-cloud.grb2")],
  "bzip2 GRIB": ["/weather", corpus("grib/route-zygrib-gfs-us-east-bermuda-8d.grb.bz2")],
  "global GRIB": ["/weather", corpus("grib/gfs-global-0p25-uv-spatial-diff.grib2")],
  "S-57 set": ["/charts", () => zipOf("s57/chesapeake")],
  "S-63 key": ["/charts/permits", corpus("s63/generated/TESTSA.PUB"), /^Load another key/],
  "S-63 permit": ["/charts/permits", corpus("s63/generated/permits/valid/PERMIT.TXT")],
  "S-63 set": ["/charts", () => zipOf("s63/generated/sets/valid")],
  KAP: ["/charts", corpus("raster/19350_1.KAP")],
  GeoTIFF: ["/charts", corpus("raster/cs_22900.tiff", "raster/derived_rgb_jpeg.tif")],
  MBTiles: [
    "/charts",
    corpus("mbtiles/derived_portsmouth_sparse.mbtiles", "mbtiles/enc_tacoma_vector.mbtiles"),
  ],
  shapefile: ["/charts", corpus(`${SPILL}.SHP`, `${SPILL}.SHX`, `${SPILL}.PRJ`)],
  GPX: ["/routes", longTrack],
  tides: ["/tides", corpus("tides/harmonics-dwf-20210110-free.tcd")],
} as const;

/** Gives what `measure` found for each kind. */
export async function importEveryKind(app, measure) {
  const { page } = app;
  const banner = page.getByText(/^Importing /).first();
  const figures = {};
  for (const [kind, [screen, filesOf, button = /^Import/]] of Object.entries(IMPORTS)) {
    const files = filesOf();
    await page.goto(screen);
    await chartSettled(app);
    figures[kind] = await measure(async () => {
      await app.importFile(files, page.getByRole("button", { name: button }).last());
      // A small file can be in before its banner is seen.
      await page.waitForTimeout(500);
      await banner.waitFor({ state: "detached" });
      await chartSettled(app);
    }, kind);
    // A key that is not the IHO's and a simplified track are only warnings.
    const warnings = await page.getByText(/^(SSE 26|Its track points were simplified)/).count();
    if ((await app.button("Dismiss").count()) > warnings)
      throw new Error(`The ${kind} import failed.`);
  }
  return figures;
}
