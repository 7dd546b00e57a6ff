import { boatProfile } from "@/boat/store";
import { OUTLINE_INKS, outlinesLayer } from "@/charts/outlines";
import { chartChoice, chartStyle } from "@/charts/style";
import { scaleWords, troubledFirst, troublesOf } from "@/charts/summary";
import { cameraAt } from "@/map/camera";
import { pictureOf, sceneOf } from "@tests/support/drawing";

test("the safety depth is 5 m until the draught is known, then draught plus margin", () => {
  expect(chartStyle("day")).toMatchObject({
    safetyDepthM: 5,
    soundings: true,
    lights: true,
    names: true,
  });
  boatProfile.draughtM = 2.1;
  chartChoice.marginM = 2.2;
  expect(chartStyle("day").safetyDepthM).toBe(4.3);
});

test("an outline follows the coverage across 180°, and is a small box from afar", async () => {
  const chart = { bbox: [-1, 179, 1, -179], coverage: [[179, -1, -179, -1, -179, 1, 179, 1]] };
  const layer = outlinesLayer({ charts: () => [chart] }, 3);
  const near = await sceneOf(cameraAt({ lat: 0, lon: 180 }, 6));
  const picture = await pictureOf([layer], near);
  const edges = [179, -179].map((lon) =>
    picture.at(near.projection.toScreen({ lat: 0, lon }).x, 200),
  );
  expect([...edges, picture.at(200, 200)]).toEqual([OUTLINE_INKS.day, OUTLINE_INKS.day, "clear"]);
  const far = await pictureOf([layer], await sceneOf(cameraAt({ lat: 0, lon: 180 }, 1)));
  expect(far.at(203, 200)).toBe(OUTLINE_INKS.day);
});

test("a set's troubles are counted and listed first", () => {
  const charts = [
    { name: "A", status: "ready", warnings: [], scale: 80000 },
    { name: "B", status: "ready", warnings: ["Update 2 is missing."], scale: 12000 },
    { name: "C", status: "error", warnings: [], scale: null },
  ];
  expect(troubledFirst(charts).map(({ name }) => name)).toEqual(["C", "B", "A"]);
  expect(troublesOf(charts)).toEqual({
    error: "1 chart cannot be shown",
    warning: "1 chart with warnings",
  });
  expect(scaleWords(charts)).toBe("1:12,000 to 1:80,000");
});
