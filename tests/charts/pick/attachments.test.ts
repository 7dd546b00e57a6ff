import { encodeImage } from "utif2";

import { memorySource } from "@/bytes/source";
import { readAttachment } from "@/charts/pick/attachments";
import { runJob } from "@/jobs/runner";
import { cameraAt } from "@/map/camera";
import { sceneOf } from "@tests/support/drawing";

const graphics = async () => (await sceneOf(cameraAt({ lat: 0, lon: 0 }, 3))).graphics;
const read = (name, bytes, tint?) => {
  const chart = { files: [{ name: name.toLowerCase() }] };
  const openFile = async () => memorySource(new Uint8Array(bytes));
  return runJob(readAttachment(chart, name, openFile, graphics, tint));
};

const NOTE = "Écueil <b>à 2 m</b>\r\nKeep clear\r\n";
test.each([
  ["Latin-1", Buffer.from(NOTE, "latin1")],
  ["UCS-2", Buffer.from(`\ufeff${NOTE}`, "utf16le")],
  ["big-endian UCS-2", Buffer.from(`\ufeff${NOTE}`, "utf16le").swap16()],
  ["marked UTF-8", Buffer.from(`\ufeff${NOTE}`)],
])("a note in %s reads the same", async (_, bytes) => {
  expect((await read("A.TXT", bytes)).text).toBe("Écueil <b>à 2 m</b>\nKeep clear");
});

test("a TIFF picture is decoded, and tinted for the night", async () => {
  const tiff = encodeImage(new Uint8Array([255, 255, 255, 255, 0, 0, 255, 255]), 2, 1);
  const { skia } = await graphics();
  const pixels = async (tint?) => {
    const { uri } = await read("A.TIF", tiff, tint);
    const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBase64(uri.split(",")[1]));
    return [...image.readPixels(0, 0, { width: 2, height: 1, colorType: 4, alphaType: 3 })];
  };
  expect(await pixels()).toEqual([255, 255, 255, 255, 0, 0, 255, 255]);
  expect(await pixels("#ff0000")).toEqual([255, 0, 0, 255, 0, 0, 0, 255]);
});

test("a damaged or missing file is named", async () => {
  await expect(read("A.TIF", Buffer.from("not a picture"))).rejects.toThrow("A.TIF is damaged");
  await expect(runJob(readAttachment({ files: [] }, "B.TXT"))).rejects.toThrow(
    "B.TXT did not come with this chart",
  );
});
