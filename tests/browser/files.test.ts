import { gzipSync } from "node:zlib";

import { runJob } from "@/jobs/runner";
import { sampleForecast } from "@/weather/sample";
import { describeBrowser, openApp } from "@tests/support/browser";

const EMPTY = "Import or download a weather file";
const picked = (name, bytes) => ({
  name,
  mimeType: "application/octet-stream",
  buffer: Buffer.from(bytes),
});

const storedImports = (page) =>
  page.evaluate(`(async () => {
    const library = await (await navigator.storage.getDirectory()).getDirectoryHandle("library");
    return (await Array.fromAsync(library.keys())).length;
  })()`);

describeBrowser("files in a browser", () => {
  test("picked files are listed, survive a reload and can be deleted", async () => {
    const app = await openApp({ at: "/weather" });
    const { page } = app;
    await page.getByText(EMPTY).waitFor();
    await app.screenshot("weather-files-empty");

    const grib = gzipSync(await runJob(sampleForecast(Date.now())));
    await app.importFile([picked("biscay.grb2.gz", grib), picked("login.grb2", "<html>Sign in")]);
    await app.button(/^biscay\.grb2\.gz/).waitFor();

    await page.reload();
    await app.button(/^biscay\.grb2\.gz/).waitFor();
    await page.getByText(/^Error: This is an HTML web page/).waitFor();
    await app.screenshot("weather-files");
    expect(await storedImports(page)).toBe(1);

    await app.button("Delete login.grb2").click();
    await app.button("Delete biscay.grb2.gz").click();
    await app.button("Delete file").click();
    await page.getByText(EMPTY).waitFor();
    await page.reload();
    await page.getByText(EMPTY).waitFor();
    // The list shows before the start sweeps up a removal that the reload cut short.
    for (let tries = 0; tries < 100 && (await storedImports(page)) > 0; tries++)
      await page.waitForTimeout(200);
    expect(await storedImports(page)).toBe(0);
  });

  test("a dropped file is imported, and a second tab is told why it has no data", async () => {
    const app = await openApp({ at: "/weather" });
    await app.button("Load sample forecast").click();
    await app.button(/^Sample forecast/).waitFor();
    await app.page.evaluate(`{
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File(["%PDF-1.7"], "pilot"));
      window.dispatchEvent(new DragEvent("drop", { dataTransfer, cancelable: true }));
    }`);
    await app.page.getByText("This is a PDF document").first().waitFor();
    // It is told once: on the chart while that has room, and otherwise in the sheet.
    await app.page.goto("/waypoints");
    await app.importFile(picked("marks.gpx", "%PDF-1.7"));
    await app.button("Dismiss").waitFor();
    await app.page.setViewportSize({ width: 320, height: 568 });
    await app.page.getByTestId("sheet").getByText("Dismiss").waitFor();
    await app.button("Dismiss").click();

    const second = await app.context.newPage();
    await second.goto("/weather");
    await second.getByText("Fairlead is open in another tab").first().waitFor();
    await app.page.close();
    await second.reload();
    await second.getByRole("button", { name: /^Sample forecast/ }).waitFor();
  });
});
