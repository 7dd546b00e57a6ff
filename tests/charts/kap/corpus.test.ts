import { createHash } from "node:crypto";

import { chartInfo } from "@/cli/chartInfo";
import { pick } from "@/cli/pick";
import { corpusBytes, corpusJson, corpusPath, describeCorpus } from "@tests/support/corpus";
import { printed } from "@tests/support/printed";

import { colourAt, importFiles, indicesOf, open } from "./support";

describeCorpus("real KAP files", () => {
  const all = Object.entries(corpusJson("raster/expected.json"));
  const charts = all.filter(([, { format }]) => format === "bsb");

  test.each(charts)("%s has its pixels, colours and place", async (name, want) => {
    const image = await open(corpusBytes(`raster/${name}`));
    expect(image).toMatchObject({ width: want.width, height: want.height, scale: want.scale });
    expect(image.border).toHaveLength(want.plyCount);
    if (want.headerOnly) return expect(image.title).toMatch(/^Paepae-o-T.*\(Aotea Island\)$/);
    expect(image.title).toBe(want.name);
    expect(image.rows.index.isStored).toBe(want.hasRowIndex);
    const hash = createHash("sha256").update(await indicesOf(image));
    expect(hash.digest("hex")).toBe(want.indexSha256);
    for (const { x, y, lat, lon } of want.geoProbes) {
      const place = image.toPlace(x, y);
      for (const pixel of [image.toPixel(lat, lon), image.toPixel(place.lat, place.lon)]) {
        expect(Math.hypot(pixel.x - x, pixel.y - y)).toBeLessThan(want.tolerancePx);
      }
    }
    for (const { x, y, RGB, DSK = RGB, NGT = RGB } of want.colourProbes) {
      for (const [theme, rgb] of Object.entries({ day: RGB, dusk: DSK, night: NGT })) {
        expect(await colourAt(image, x, y, theme)).toEqual([...rgb, 255]);
      }
    }
  });

  test.each(charts)("%s through chart info and chart pick", async (name, want) => {
    const path = corpusPath(`raster/${name}`);
    const [chart] = (await printed(() => chartInfo(path, { json: true }))).charts;
    expect(chart).toMatchObject({ status: "ready", width: want.width, height: want.height });
    const [west, south, east, north] = want.outlineBbox;
    [south, west, north, east].forEach((edge, i) => expect(chart.bbox[i]).toBeCloseTo(edge, 6));
    if (want.headerOnly) return;
    expect(chart.warnings).toHaveLength(name === "australia4c.kap" ? 2 : 0);
    const image = await open(corpusBytes(`raster/${name}`));
    for (const { x, y, RGB } of want.colourProbes) {
      const at = image.toPlace(x + 0.5, y + 0.5);
      const answer = await printed(() => pick(path, { at, radius: 25, json: true }));
      expect(answer).toMatchObject({ pixel: { x, y }, rgb: RGB });
    }
  });

  test("a .BSB set names the panel that it lacks", async () => {
    const names = ["13283.BSB", "13283_2.KAP", "13283_3.KAP"];
    const files = Object.fromEntries(names.map((name) => [name, corpusBytes(`raster/${name}`)]));
    const { charts: panels, told } = await importFiles(files);
    expect(panels.map(({ date }) => date)).toEqual(["2019-04-27", "2019-04-27"]);
    expect(told).toEqual([expect.stringContaining("with it: 13283_1.KAP. ")]);
  });
});
