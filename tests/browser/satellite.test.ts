import { describeBrowser, openApp } from "@tests/support/browser";
import { unlock } from "@tests/support/tier";

describeBrowser("the satellite link", () => {
  test("after a restart, the agreed forecast is the only call", async () => {
    const app = await openApp({ at: "/?at=38,-14&zoom=7" });
    await unlock(app);
    const { page } = app;
    await page.goto("/satellite");
    await page.getByText("Model list").waitFor();
    await page.getByRole("switch", { name: /Weather by satellite/ }).click();
    await app.screenshot("satellite-sheet");

    const calls = [];
    page.on("request", (sent) => calls.push(...(sent.url().match(/\/api\/.*/) ?? [])));
    await page.goto("/weather");
    await app.button("Download").click();
    await page.getByText(/min by satellite/).waitFor();
    await app.button("Download forecast").click();
    await page.getByText(/min of airtime/).waitFor();
    await app.screenshot("satellite-warning");
    await app.button("Use airtime").click();
    await app.button(/^Get the latest run/).waitFor();
    expect(calls).toEqual(["/api/grib/request"]);
  });
});
