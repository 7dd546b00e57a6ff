import { describeBrowser, openApp } from "@tests/support/browser";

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

    await page.evaluate(() => localStorage.removeItem("s63Identity"));
    await page.reload();
    await page.getByText("Your earlier chart permits do not work here").last().waitFor();
    await app.screenshot("s63-restored");
  });
});
