import { describeBrowser, openApp } from "@tests/support/browser";

const fileOf = (text) => ({ name: "Tern.pol", mimeType: "text/plain", buffer: Buffer.from(text) });

describeBrowser("polars", () => {
  test("the Boat sheet imports a polar, explains a bad one and deletes one", async () => {
    const app = await openApp({ at: "/boat" });
    const button = (name) => app.page.getByRole("button", { name });
    await app.importFile(fileOf("TWA;6;12\n50;4;6\n150;4;7"), button("Import a polar"));
    await button("Polar, Tern").waitFor();
    await app.importFile(fileOf("TWA;6;12\n50;4;x\n150;4;7"), button("Import a polar"));
    await app.page
      .getByText(/Line 2: "x"/)
      .last()
      .waitFor();
    await button("Delete this polar").click();
    await app.page.waitForTimeout(500);
    await app.screenshot("boat-polar");
    await button("Delete polar").click();
    await button("Polar, None").waitFor();
    expect(await button("Delete this polar").count()).toBe(0);
  });
});
