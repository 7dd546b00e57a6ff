import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled } from "@tests/support/chart";

describeBrowser("downloading weather", () => {
  test("a download of a dragged box fails, is retried, and puts wind on the chart", async () => {
    const app = await openApp({ at: "/?at=38,-14&zoom=4" });
    const { page } = app;
    await chartSettled(app);
    await page.goto("/weather");
    await app.button("Download").click();
    await page.getByText(/^About \d/).waitFor();

    const grip = await page.getByLabel("North-east corner of the area").boundingBox();
    const [x, y] = [grip.x + 22, grip.y + 22];
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 25, y - 20, { steps: 5 });
    await page.mouse.up();
    await chartSettled(app);
    await app.screenshot("download-sheet");

    await page.route("**/grib/request", (route) => route.abort());
    const sent = page.waitForRequest("**/grib/request");
    await app.button("Download forecast").click();
    const [, west, , east] = (await sent).postDataJSON().bbox;
    expect(west).toBeCloseTo(-24.5, 0);
    expect(east).toBeGreaterThan(-7);
    expect(east).toBeLessThan(-4.5);
    await page.getByText(/^Waiting for a connection/).waitFor();
    await app.screenshot("download-waiting");
    await page.getByText(/^Error: The server cannot be reached/).waitFor();
    await page.unroute("**/grib/request");
    await page.reload();
    await app.button("Retry").waitFor();
    await app.screenshot("download-error");
    await app.button("Retry").click();
    await app.button(/^Get the latest run/).waitFor();
    await chartSettled(app);
    await app.screenshot("download-ready");

    await page.goto(`/place?at=48,-14`);
    await page
      .getByText(/\d\s?kn/)
      .first()
      .waitFor();
    await page.getByText("Wind", { exact: true }).first().waitFor();
  });
});
