import { describeBrowser, openApp } from "@tests/support/browser";
import { wakeDatabase } from "@tests/support/tier";

describeBrowser("the purchase sheet", () => {
  test("a refusal leaves the tier locked, and the next try goes on to the feature", async () => {
    const app = await openApp({ at: "/routing" });
    const { page } = app;
    await wakeDatabase(app);
    await page.getByText("Weather routing: part of the full tier").waitFor();
    await app.button("Unlock the full tier").waitFor();
    await app.screenshot("purchase");

    const refusal = { status: 422, json: { error: "The receipt is for another app." } };
    await app.context.route("**/entitlements/verify", (route) => route.fulfill(refusal), {
      times: 1,
    });
    await app.button("Unlock the full tier").click();
    await page.getByText(refusal.json.error).waitFor();
    await app.screenshot("purchase-refused");

    await app.button("Unlock the full tier").click();
    await page.getByText("Routing needs a weather file").waitFor();
    expect(new URL(page.url()).pathname).toBe("/routing");
  });
});
