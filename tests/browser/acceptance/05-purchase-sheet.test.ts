import { describeBrowser, openApp } from "@tests/support/browser";

const UNLOCK = "Unlock the full tier";

describeBrowser("acceptance", () => {
  test("5. in the free tier, a tap on Routing opens the purchase sheet", async () => {
    const app = await openApp();
    expect(await app.page.getByTestId("data-bar").innerText()).not.toMatch(/depth/i);
    await app.button("Menu").click();
    await app.button("Routing, locked").waitFor();
    await app.screenshot("tier-menu");
    await app.button("Routing, locked").click();
    await app.button(UNLOCK).waitFor();
    expect(app.page.url()).toMatch(/\/purchase\?feature=routing$/);

    await app.button("Back").last().click();
    await app.button("Instruments").click();
    await app.button("Edit tiles").click();
    await app.button(/^TWS,.*locked$/).click();
    await app.button(UNLOCK).click();
    await app.page.getByRole("group", { name: "TWS no data" }).waitFor();
  });
});
