import { writeCorridorSection } from "@/weather/greatCircle/section";
import { describeBrowser, openApp } from "@tests/support/browser";
import { message } from "@tests/support/grib";
import { wakeDatabase } from "@tests/support/tier";

describeBrowser("a great-circle file in the free tier", () => {
  test("is listed with a lock, and opens once unlocked", async () => {
    const app = await openApp({ at: "/weather" });
    const corridor = {
      via: [
        { lat: 48, lon: -5 },
        { lat: 42, lon: -9 },
      ],
      halfWidthNm: 60,
    };
    const local = writeCorridorSection({ corridor, models: ["GFS"] });
    const bytes = message((lat) => lat / 16, { local, packing: "ccsds" });
    await app.importFile({
      name: "passage.grb2",
      mimeType: "application/octet-stream",
      buffer: Buffer.from(bytes),
    });
    await app.button("Unlock the full tier").waitFor();

    await wakeDatabase(app);
    await app.page.goto("/weather");
    await app.page.getByText(/^Locked: not in use/).waitFor();
    await app.screenshot("great-circle-lock");
    await app.button("Unlock passage.grb2").click();
    await app.button("Unlock the full tier").click();
    await app.page.getByText("Point query").waitFor();
    const download = app.page.waitForEvent("download");
    await app.button("Share").click();
    expect((await download).suggestedFilename()).toBe("passage.grb2");
  });
});
