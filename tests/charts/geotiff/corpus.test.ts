import { createHash } from "node:crypto";
import { cpSync, readdirSync } from "node:fs";
import path from "node:path";

import { memorySource } from "@/bytes/source";
import { BandReader } from "@/charts/geotiff/bands";
import { readTiff } from "@/charts/geotiff/directory";
import { layoutOf } from "@/charts/geotiff/layout";
import { scanWindow } from "@/charts/geotiff/window";
import { chartInfo } from "@/cli/chartInfo";
import { loadCharts } from "@/cli/charts";
import { pick } from "@/cli/pick";
import { runJob } from "@/jobs/runner";
import { corpusBytes, corpusJson, corpusPath, describeCorpus } from "@tests/support/corpus";
import { printed } from "@tests/support/printed";

import { folder, gdal, open, PLACED } from "./gdal";

describeCorpus("GeoTIFFs of the corpus", () => {
  const files = Object.entries<any>(corpusJson("raster/expected.json")).filter(
    ([, { format }]) => format === "geotiff",
  );

  test.each(files)("%s has its places and colours", async (name, expected) => {
    const image = await open(corpusBytes(`raster/${name}`));
    for (const { x, y, lat, lon } of expected.geoProbes) {
      const pixel = image.toPixel(lat, lon);
      expect(Math.hypot(pixel.x - x, pixel.y - y)).toBeLessThan(0.05);
    }
    for (const { x, y, RGB } of expected.colourProbes) {
      const rgba = await runJob(image.readWindow(x, y, 1, 1, "day"));
      RGB.forEach((value, i) =>
        expect(Math.abs(rgba[i] - value)).toBeLessThanOrEqual(expected.colourTolerance ?? 0),
      );
    }
  });

  test.each(files.filter(([, { indexSha256 }]) => indexSha256))(
    "%s has every pixel",
    async (name, expected) => {
      const source = memorySource(corpusBytes(`raster/${name}`));
      const { directories, isLittleEndian } = await runJob(readTiff(source));
      const layout = layoutOf(directories[0], isLittleEndian);
      const indices = new Uint8Array(layout.width * layout.height);
      await runJob(
        scanWindow(
          new BandReader(source, 1e6),
          layout,
          { ...layout, x: 0, y: 0 },
          ([band], from, to, count) => indices.set(band.subarray(from, from + count), to),
        ),
      );
      expect(createHash("sha256").update(indices).digest("hex")).toBe(expected.indexSha256);
    },
  );

  test.each(files)("%s answers chart info and chart pick", async (name, expected) => {
    const file = corpusPath(`raster/${name}`);
    const { width, height, imageBbox, colourProbes } = expected;
    const { charts } = await printed(() => chartInfo(file, { json: true }));
    const [west, south, east, north] = imageBbox;
    const bbox = [south, west, north, east].map((degrees) => expect.closeTo(degrees, 5));
    expect(charts).toMatchObject([
      { kind: "raster", format: "geotiff", status: "ready", warnings: [], width, height, bbox },
    ]);

    const { x, y, RGB } = colourProbes[2];
    const at = (await open(corpusBytes(`raster/${name}`))).toPlace(x + 0.5, y + 0.5);
    const answer = await printed(() => pick(file, { at, radius: 25, json: true }));
    expect(answer).toMatchObject({ pixel: { x, y }, rgb: RGB });
  });

  test("beside a cell, a GeoTIFF is a chart and a plain TIFF stays the set's", async () => {
    const cell = readdirSync(corpusPath("s57"), { recursive: true })
      .map(String)
      .sort()
      .find((name) => /US5\w+\.000$/.test(name));
    cpSync(corpusPath(`s57/${cell}`), path.join(folder, "mixed", path.basename(cell)));
    gdal("gdal_create -outsize 20 20 mixed/US123456.TIF");
    gdal(`gdal_create -outsize 20 20 ${PLACED} mixed/scan.tif`);
    const { charts } = await loadCharts([path.join(folder, "mixed")]);
    expect(charts.map(({ format, status }) => `${format} ${status}`).sort()).toEqual([
      "geotiff ready",
      "s57 ready",
    ]);

    const alone = await loadCharts([path.join(folder, "mixed/US123456.TIF")]);
    expect(alone.charts[0].error).toContain("no georeference");
  });
});
