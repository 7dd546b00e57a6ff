import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled, tapChart, viewChart } from "@tests/support/chart";
import { unlock } from "@tests/support/tier";

/** Ends the first replies after 1,000 bytes, and gives the Range of each request. */
async function dropTwice({ page }) {
  const ranges = [];
  await page.route("**/grib/corridor", async (route) => {
    ranges.push(route.request().headers().range);
    if (ranges.length > 2) return route.continue();
    const response = await route.fetch();
    const headers = { ...response.headers(), "content-length": "1000" };
    await route.fulfill({ response, headers, body: (await response.body()).subarray(0, 1000) });
  });
  return ranges;
}

describeBrowser("great-circle files", () => {
  test("from drawing a corridor to routing on it, over a link that drops twice", async () => {
    const app = await openApp();
    const { page } = app;
    await unlock(app);
    await viewChart(app, { lat: 40, lon: -10 }, 4, "/weather");
    await app.button(/^Great-circle file/).click();
    await page.getByText("Tap the chart at your start.").waitFor();
    await tapChart(app, { lat: 49.5, lon: -6 });
    await page.waitForTimeout(400);
    await tapChart(app, { lat: 44, lon: -9 });
    await page.getByText(/\d+% less than a box/).waitFor();
    await page.getByText(/^3\d\d\snm · [\d.]+\s[kK]B · \d+ min airtime$/).waitFor();
    await chartSettled(app);
    await app.screenshot("corridor-sheet");
    await page.getByRole("switch", { name: /^If I stop or turn back/, checked: true }).waitFor();
    await page.getByRole("switch", { name: /^Fit a budget/ }).click();
    await page.getByLabel("Best forecast in (kB)").fill("9");
    const quote = await (await page.waitForResponse("**/grib/corridor/quote")).json();
    expect(quote.bytes).toBeLessThanOrEqual(9000);
    await page.getByText(quote.chosen.summary).waitFor();
    await app.screenshot("corridor-budget");

    const ranges = await dropTwice(app);
    await app.button("Download corridor").click();
    await app.button(/^Ask again from the boat/).click();
    await page.getByText(/^No newer run yet/).waitFor();
    expect(ranges).toEqual([undefined, "bytes=1000-", "bytes=2000-", undefined]);
    await app.screenshot("corridor-file");

    await page.goto("/routing");
    await app.button("Try a sample passage").click();
    await app.button("Run routing").click();
    await page.getByText("ETA (Sample)").waitFor();

    await app.button("Weather along this route").click();
    await page.getByText(/^4\d\d\snm · [\d.]+\s[kK]B/).waitFor();
    await chartSettled(app);
    await app.screenshot("corridor-along");

    await page.evaluate(() => (localStorage.satellite = '{"on":true,"rehearsing":true}'));
    const calls = [];
    page.on("request", (request) => request.url().includes("/api/") && calls.push(request.url()));
    await page.reload();
    await page.getByLabel("Width either side (nm)").fill("80");
    await page.getByText(/· about \d/).waitFor();
    await page.getByLabel("Best forecast in (kB)").fill("60");
    await app.button("Fit it into 50 kB").click();
    await app.button("Download corridor").click({ trial: true });
    expect(calls).toEqual([]);
  });

  test("the free tier sees a lock, and a link leads to the purchase sheet", async () => {
    const app = await openApp({ at: "/weather" });
    await app.button(/^Great-circle file.*locked$/).click();
    await app.button("Unlock the full tier").waitFor();
    await app.page.goto("/weather/corridor?via=48,-6;44,-9");
    await app.button("Unlock the full tier").waitFor();
    expect(await app.button("Download corridor").count()).toBe(0);
  });
});
