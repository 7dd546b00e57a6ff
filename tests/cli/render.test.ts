import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { render } from "@/cli/render";
import { corpusPath, describeCorpus } from "@tests/support/corpus";

const folder = mkdtempSync(path.join(tmpdir(), "render-"));
afterAll(() => rmSync(folder, { recursive: true }));

async function png(options = {}) {
  const out = path.join(folder, "chart.png");
  const size = { width: 300, height: 200 };
  await render([], { at: { lat: 43, lon: -10 }, zoom: 6, out, size, theme: "day", ...options });
  return readFileSync(out);
}

test("writes a PNG of the size asked for", async () => {
  const bytes = await png();
  expect(bytes.toString("latin1", 1, 4)).toBe("PNG");
  expect([bytes.readUInt32BE(16), bytes.readUInt32BE(20)]).toEqual([300, 200]);
});

describeCorpus("with a weather file", () => {
  const grib = corpusPath("routing/gfs-iberia-20260422-10d.grb2");

  test("draws the wind of the time asked for", async () => {
    const later = await png({ grib, time: Date.parse("2026-04-25T12:00Z") });
    expect(later.equals(await png({ grib }))).toBe(false);
  });

  test("refuses a layer that the file lacks, and lists those that it has", async () => {
    await expect(png({ grib, layer: "current" })).rejects.toThrow("no current. It has: wind");
  });

  test("refuses a time that the file does not reach", async () => {
    await expect(png({ grib, time: 0 })).rejects.toThrow("its wind runs from 2026-04-22");
  });
});
