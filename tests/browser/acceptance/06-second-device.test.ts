import { describeBrowser, openApp } from "@tests/support/browser";

async function signIn(app, name: string) {
  // The first sign-in waits for the database to be made and the provider to load.
  app.context.setDefaultTimeout(90_000);
  const [popup] = await Promise.all([
    app.page.waitForEvent("popup"),
    app.button("Sign in").click(),
  ]);
  await popup.getByLabel("Email address").fill("buyer@example.org");
  await popup.getByRole("button", { name: "Send code" }).click();
  await popup.getByLabel("Code").fill(await popup.locator("#shown").innerText());
  await app.screenshot(name, popup);
  await popup.getByRole("button", { name: "Sign in" }).click({ noWaitAfter: true });
  await app.page.getByText("This device", { exact: true }).waitFor();
}

describeBrowser("acceptance", () => {
  test("6. after a purchase, signing in on a second device opens routing there, offline too", async () => {
    const first = await openApp({ at: "/account" });
    await first.screenshot("account-signed-out");
    await signIn(first, "account-code-day");
    await first.button("Buy the full tier").click();
    await first.button("Unlock the full tier").click();
    await first.page.waitForFunction(() => JSON.parse(localStorage.account).fullUnlocked);

    const second = await openApp({ at: "/menu", beside: first, theme: "night" });
    await second.button("Routing, locked").waitFor();
    await second.button("Account").click();
    await signIn(second, "account-code-night");
    await second.page.getByText(/^Last seen/).waitFor();
    await second.screenshot("account-signed-in");
    await second.page.goto("/routing");
    await second.page.getByText("Routing needs a weather file").waitFor();

    // Removed from the second device, the first is led to sign-in and keeps its tier.
    await second.page.goto("/account");
    await second.button("Remove").click();
    await second.page.waitForTimeout(500);
    await second.button("Remove").click();
    await second.page.getByText(/^Last seen/).waitFor({ state: "hidden" });
    await first.page.goto("/");
    await first.page.getByText("Sign in again", { exact: true }).waitFor();
    await first.page.getByText("Full", { exact: true }).waitFor();
    await first.screenshot("account-lapsed");

    await second.page.goto("/routing");
    await second.page.evaluate(() => navigator.serviceWorker.ready);
    await first.close();
    await second.context.setOffline(true);
    await second.page.reload();
    await second.page.getByText("Routing needs a weather file").waitFor();
    expect(second.page.url()).toMatch(/\/routing$/);
  }, 300_000);
});
