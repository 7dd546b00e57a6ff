import { openApp } from "@tests/support/browser";

test("a gun at a time of day survives a reload, and a recall holds it", async () => {
  const app = await openApp({ at: "/startline/timer", tier: "full" });
  const { page } = app;
  try {
    await page
      .getByLabel("Gun at, in local time")
      .fill(new Date(Date.now() + 1_200_000).toISOString().slice(11, 19));
    await page.getByRole("button", { name: "Set the gun" }).click();
    await page
      .getByText(/^19:\d\d$/)
      .last()
      .waitFor();
    await app.screenshot("start-timer");
    await page.reload();
    await page
      .getByText(/^19:\d\d$/)
      .last()
      .waitFor();
    await page.getByRole("button", { name: "General recall" }).click();
    expect(await page.getByRole("timer").last().textContent()).toBe("6:00");
  } finally {
    await app.close();
  }
}, 90_000);
