import { describeBrowser, openApp } from "@tests/support/browser";
import { testAdminKeyFile } from "@tests/support/s63";

const USER_PERMIT = "73871727080876A07E450C043031";

describeBrowser("the user permit", () => {
  test("can be copied, and its loss in a restored backup is told", async () => {
    const app = await openApp({
      at: "/charts",
      tier: "full",
      permissions: ["clipboard-read", "clipboard-write"],
    });
    const { page } = app;
    await page.evaluate((code) => (localStorage.s63Identity = `12348 ${code}`), USER_PERMIT);
    await page.goto("/charts/permits");
    await app.button("Copy").click();
    await page.getByText("Copied").waitFor();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(USER_PERMIT);
    expect(await page.locator("body").innerText()).not.toContain("12348");
    await app.screenshot("s63-user-permit");

    await page.reload();
    const key = { name: "SA.PUB", mimeType: "text/plain", buffer: Buffer.from(testAdminKeyFile()) };
    await app.importFile(key, app.button("Load another key"));
    await page.getByText("Not the IHO's key").waitFor();

    await page.evaluate(() => localStorage.removeItem("s63Identity"));
    await page.reload();
    // A key loaded while the app was still starting is kept.
    await page.getByText("Not the IHO's key").waitFor();
    await page.getByText("Your earlier chart permits do not work here").last().waitFor();
    await app.screenshot("s63-restored");
  });
});
