import { describeBrowser, openApp } from "@tests/support/browser";
import { viewChart } from "@tests/support/chart";

const middle = { lat: 50.77, lon: -1.29 };

describeBrowser("The start line's ends", () => {
  test("are refused a ping with no fix, tapped and dragged on the chart, and kept over a reload", async () => {
    const app = await openApp({ tier: "full" });
    const { page } = app;
    await viewChart(app, middle, 15, "/startline/line");
    await page.getByRole("button", { name: "Ping pin" }).click();
    await page.getByText("Not pinged: no fix in the last 2 s").waitFor();

    await page.mouse.click(90, 260);
    await page.getByRole("img", { name: "Pin end" }).waitFor();
    await page.mouse.click(260, 240);
    await page.getByRole("img", { name: "Committee boat end" }).waitFor();
    const place = page.getByText(/^Committee boat at/);
    const tapped = await place.textContent();
    await page.getByRole("img", { name: "Committee boat end" }).hover();
    await page.mouse.down();
    await page.mouse.move(300, 300, { steps: 5 });
    await page.mouse.up();
    await place.filter({ hasNotText: tapped }).waitFor();
    await page.reload();
    await page.getByRole("button", { name: "Ping pin" }).getByText("on the chart").waitFor();
    expect(await page.getByText(/ago · on the chart/).count()).toBe(2);
  });
});
