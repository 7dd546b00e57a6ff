import fc from "fast-check";

import { InputError } from "@/bytes/errors";
import { memorySource } from "@/bytes/source";
import { askChart } from "@/charts/pick/ask";
import { openLayerFiles } from "@/charts/shapefile/files";
import { surveyLayer } from "@/charts/shapefile/survey";
import { chartStyle } from "@/charts/style";
import { loadCharts } from "@/cli/charts";
import { runJob } from "@/jobs/runner";
import { corpusJson, corpusPath, describeCorpus } from "@tests/support/corpus";

/** A PointZ file. */
function shpOf(points) {
  const file = Buffer.alloc(100 + 36 * points.length);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(11, 32);
  points.forEach((point, i) => {
    file.writeInt32BE(14, 104 + 36 * i);
    file.writeInt32LE(11, 108 + 36 * i);
    point.forEach((value, k) => file.writeDoubleLE(value, 112 + 36 * i + 8 * k));
  });
  return new Uint8Array(file);
}

async function survey(name, parts) {
  const files = Object.keys(parts).map((path) => ({ name: `${name}.${path}`, path }));
  const opened = await runJob(openLayerFiles(files, async ({ path }) => memorySource(parts[path])));
  return runJob(surveyLayer(name, opened));
}

test("metres without a .prj are refused", async () => {
  await expect(survey("a", { shp: shpOf([[5e5, 52e5, 0]]) })).rejects.toThrow(/no \.prj/);
});

test("Z is a depth only in a layer of depths, and heights are turned over", async () => {
  const shp = shpOf([
    [1, 2, -5],
    [1, 3, -8],
    [1, 4, 1],
  ]);
  expect((await survey("masts", { shp })).layer.look.depths).toBeNull();
  expect((await survey("bathy_ft", { shp })).layer.look.depths).toMatchObject({
    sign: -1,
    unit: "ft",
  });
  expect((await survey("SOUNDG", { shp })).layer.look.depths.sign).toBe(1);
});

test("a layer across 180° has a narrow box", async () => {
  const { bbox } = await survey("a", {
    shp: shpOf([
      [179, -17, 0],
      [-179, -16, 0],
    ]),
  });
  expect(bbox.map(Math.round)).toEqual([-17, 179, -16, -179]);
});

test("damaged files are read or refused with a reason", async () => {
  const edits = fc.array(fc.tuple(fc.nat(207), fc.nat(255)), { maxLength: 6 });
  const property = fc.asyncProperty(
    edits,
    fc.nat(400),
    fc.uint8Array({ minLength: 40 }),
    async (changes, cut, dbf) => {
      const shp = shpOf([
        [1, 2, 3],
        [4, 5, 6],
        [7, 8, 9],
      ]);
      for (const [at, byte] of changes) shp[at] = byte;
      await survey("depth", { shp: shp.slice(0, cut), dbf }).then(
        ({ bbox }) => expect(bbox.every(Number.isFinite)).toBe(true),
        (error) => expect(error).toBeInstanceOf(InputError),
      );
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 300 });
});

describeCorpus("real shapefiles", () => {
  test.each(Object.entries(corpusJson("shapefile/expected.json")))(
    "%s",
    async (file, { layers }) => {
      const { charts, openFile } = await loadCharts([corpusPath(`shapefile/${file}`)]);
      for (const [name, want] of Object.entries(layers)) {
        const chart = charts.find((each) => each.name === name.split("/").pop());
        expect(chart.error).toBeNull();
        const {
          featureCount,
          vertexCount,
          fieldCount,
          toleranceM,
          bbox: [w, s, e, n],
        } = want;
        expect(chart.shapefile).toMatchObject({ featureCount, vertexCount });
        expect(chart.shapefile.fields).toHaveLength(fieldCount);
        const metres = [1, Math.cos((s * Math.PI) / 180)].map((factor) => factor * 111_320);
        [s, w, n, e].forEach((edge, i) =>
          expect(Math.abs(chart.bbox[i] - edge) * metres[i % 2]).toBeLessThan(toleranceM),
        );
        for (const { inside, firstVertex, attributes } of want.probes) {
          if (!inside && !firstVertex) continue;
          const [lon, lat] = inside ?? firstVertex;
          const query = {
            at: { lat, lon },
            radiusM: toleranceM,
            scale: 1,
            style: chartStyle("day"),
          };
          const { findings } = await runJob(askChart([chart], openFile, query));
          expect(findings.map((each) => each.attributes)).toContainEqual(
            expect.objectContaining(attributes),
          );
        }
      }
    },
  );
});
