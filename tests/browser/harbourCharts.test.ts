import { HARBOUR_HEADERS, packCatalogue } from "@/api/harbours";
import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled, countPixels, viewChart } from "@tests/support/chart";
import { unlock } from "@tests/support/tier";

const HARBOUR = { lat: 33, lon: -41 };
const isSand = (r, g, b) => r > b + 30 && g > b + 15;
const ROUTE = {
  name: "passage.gpx",
  mimeType: "application/gpx+xml",
  buffer: Buffer.from(
    `<gpx version="1.1"><rte><name>Passage</name><rtept lat="33" lon="-41"><name>Home</name></rtept>
     <rtept lat="33.5" lon="-40"><name>Away</name></rtept></rte></gpx>`,
  ),
};

describeBrowser("harbour charts", () => {
  test("a sailor searches, downloads, goes offline, reloads and sees the harbour", async () => {
    const app = await openApp({ at: "/charts" });
    const { page } = app;
    await unlock(app);
    await app.button(/^Harbour charts/).click();
    await page.getByLabel("Harbour or country").fill("nowhere");
    await page.getByText("No chart matches").waitFor();
    await page.getByLabel("Harbour or country").fill("sample");
    await page.getByRole("checkbox", { name: /^Select Sample/ }).click();
    await page.getByText(/^1 chart · .+ free$/).waitFor();
    await app.screenshot("harbours-browser");
    await app.button("Download selected").click();
    await app.button(/^Sample Harbour.*, Aboard/).click();
    await page.getByLabel(/^Preview of Sample/).waitFor();
    await app.screenshot("harbours-detail");

    await page.goto("/routes");
    await app.importFile(ROUTE);
    await app.button(/^Passage/).click();
    await app.button("Charts for this route").click();
    await page.getByText("No harbour chart at the finish").waitFor();
    await app.button(/with no chart, From .* along the route/).waitFor();
    expect(await page.getByText("No harbour chart at the start").count()).toBe(0);
    await app.screenshot("harbours-aboard");

    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await app.launcher.stop();
    await viewChart(app, HARBOUR, 14, "/");
    await app.screenshot("harbours-chart");
    expect(await countPixels(app, isSand)).toBeGreaterThan(2000);

    await page.goto("/charts/harbours");
    await page.getByText(/^Showing the list of/).waitFor();
    await page.getByRole("radio", { name: "Along route" }).click();
    await app.button(/^Sample Harbour.*, Aboard/).waitFor();
    await app.screenshot("harbours-offline");
    await app.button("Charts aboard").click();
    await app.button(/^Remove Sample/).click();
    await app.button(/^Remove and free/).click();
    await page.getByText("No harbour chart at the start").waitFor();
  }, 240_000);

  test("a download cut half way resumes from there after a restart", async () => {
    const app = await openApp({ at: "/charts", theme: "night", serviceWorkers: "block" });
    const { page } = app;
    await unlock(app);
    let half;
    const ranges = [];
    await page.route("**/api/harbours/charts/*/file", async (route) => {
      if (half) return route.abort();
      const response = await route.fetch();
      const body = await response.body();
      half = Math.floor(body.length / 2);
      const { "content-length": _whole, ...headers } = response.headers();
      await route.fulfill({ headers, body: body.subarray(0, half) });
    });
    await app.button(/^Harbour charts/).click();
    await app.button(/^Sample Harbour/).click();
    await app.button("Download").click();
    await page.getByRole("progressbar", { name: /^Waiting for a connection · / }).waitFor();
    await app.button(/^Pause Sample/).click();
    await page.getByRole("progressbar", { name: /^Paused/ }).waitFor();
    await page.getByLabel(/^Preview of Sample/).waitFor();
    await app.screenshot("harbours-paused");

    await page.unrouteAll();
    page.on("request", (request) => {
      if (request.url().endsWith("/file")) ranges.push(request.headers().range);
    });
    await page.reload();
    await app.button(/^Resume Sample/).click();
    await app.button("Go to the harbour").waitFor();
    expect(ranges).toEqual([`bytes=${half}-`]);
  }, 240_000);

  test("an old edition is updated, and 20,000 charts are listed a few rows at a time", async () => {
    const app = await openApp({ at: "/charts", device: "tablet", serviceWorkers: "block" });
    const { page } = app;
    await unlock(app);
    const backdate = async (route) => {
      const response = await route.fetch();
      const edition = { [HARBOUR_HEADERS.version.toLowerCase()]: "2020-01-01" };
      await route.fulfill({ response, headers: { ...response.headers(), ...edition } });
    };
    await page.route("**/api/harbours/charts/*/file", backdate, { times: 1 });
    await app.button(/^Harbour charts/).click();
    await page.getByRole("checkbox").click();
    await app.button("Download selected").click();
    await app.button("Charts aboard · 1 to update").click();
    await app.button("Update all").click();
    await page.getByText(/^No new editions/).waitFor();

    const entries = Array.from({ length: 20_000 }, (_, i) => {
      const [lat, lon] = [(i % 200) / 2 - 50, Math.floor(i / 200) - 50];
      const bbox = i < 19_000 ? [lat, lon, lat + 0.2, lon + 0.3] : null;
      const unstated = {
        country: null,
        editionDate: null,
        format: null,
        attribution: null,
        licence: null,
      };
      return {
        ...unstated,
        id: `${i}`,
        name: `Port ${10_000 + i}`,
        bbox,
        scale: 10_000,
        sizeBytes: 2e6,
      };
    });
    const json = packCatalogue(entries, "large");
    await page.route("**/api/harbours/catalogue*", (route) => route.fulfill({ json }));
    await viewChart(app, { lat: 38, lon: -9 }, 8, "/charts/harbours");
    await page.getByText("20,000 charts").waitFor();
    await app.button(/^Port 10000/).hover();
    await page.mouse.wheel(0, 2e6);
    await app.button(/^Port 29999/).waitFor();
    expect(await page.getByRole("checkbox").count()).toBeLessThan(150);
    await page.getByRole("radio", { name: "In view" }).click();
    await page.getByText("1,000 charts not yet placed").waitFor();
    await page.getByRole("checkbox").nth(3).click();
    await chartSettled(app);
    await app.screenshot("harbours-in-view");
    await app.button("Select all").click();
    await page.getByText(/^\d\d+ charts · .+ free$/).waitFor();
  }, 240_000);

  test("a free account is offered the full tier in place of the list", async () => {
    const app = await openApp({ at: "/charts" });
    await app.button(/^Harbour charts.*locked$/).click();
    await app.button("Unlock the full tier").waitFor();
    await app.page.goto("/charts/harbours");
    await app.page.waitForURL(/\/purchase\?feature=harbourCharts/);
    expect(await app.page.getByLabel("Harbour or country").count()).toBe(0);
  }, 120_000);
});
