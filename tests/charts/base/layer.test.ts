import { baseChartLayer } from "@/charts/base/layer";
import { BASE_PALETTES } from "@/charts/base/palette";
import { cameraAt } from "@/map/camera";
import { openAsset } from "@/platform/assets";
import { pictureOf, sceneOf } from "@tests/support/drawing";

const layer = baseChartLayer(() => openAsset("baseChart"));
const { sea, land } = BASE_PALETTES.day;
const view = async (lat, lon, zoom, theme = "day") =>
  pictureOf([layer], await sceneOf(cameraAt({ lat, lon }, zoom), { theme }));

test.each([1, 3, 5, 7, 12, 21])("tells land from sea at zoom %d", async (zoom) => {
  expect((await view(23.41234, 10.91234, zoom)).at(200, 200)).toBe(land);
  expect((await view(24.41234, -41.91234, zoom)).at(200, 200)).toBe(sea);
});

test.each([7, 9, 14])("no tile's edge or 180° shows as a coast at zoom %d", async (zoom) => {
  for (const [lat, lon] of [
    [21.943, 11.25],
    [67.2, 180],
  ]) {
    const { rgba } = await view(lat, lon, zoom + (lon === 180 ? 2 : 0));
    const darkestRed = rgba.reduce((least, value, i) => (i % 4 ? least : Math.min(least, value)));
    expect(darkestRed).toBeGreaterThan(200);
  }
});

test("the Cargados Carajos islets show from far out", async () => {
  const { at } = await view(-16.6, 59.6, 4);
  const near = Array.from({ length: 81 }, (_, i) => at(196 + (i % 9), 196 + i / 9));
  expect(near.some((colour) => parseInt(colour.slice(1, 3), 16) < 190)).toBe(true);
});

test("land that is not drawn yet does not pass for open sea", async () => {
  const scene = await sceneOf(cameraAt({ lat: -25.41234, lon: 133.91234 }, 10));
  const { at } = await pictureOf([{ ...layer, prepare: undefined }], scene);
  expect(at(200, 200)).toBe(BASE_PALETTES.day.undrawn);
});

test("night has no white or blue, names included", async () => {
  const { rgba } = await view(50.75, -1.3, 10, "night");
  expect(rgba.some((value, i) => i % 4 === 0 && value > 180)).toBe(true);
  expect(rgba.some((value, i) => i % 4 === 2 && value > 0)).toBe(false);
});

test("opens nothing until it is prepared, then reads a small part of the file", async () => {
  const source = await openAsset("baseChart");
  let bytesRead = 0;
  const read = (offset, length) => ((bytesRead += length), source.read(offset, length));
  const open = jest.fn(async () => ({ size: source.size, read }));
  const fresh = baseChartLayer(open);
  expect(open).not.toHaveBeenCalled();
  await pictureOf([fresh], await sceneOf(cameraAt({ lat: 48.3, lon: -4.6 }, 9)));
  expect(open).toHaveBeenCalledTimes(1);
  expect(bytesRead).toBeLessThan(150_000);
});
