import { describeBrowser } from "@tests/support/browser";
import { openStart } from "@tests/support/startLine";

const savedGunMs = async ({ page }) => {
  const read = () => JSON.parse(localStorage.startLine ?? "{}").gunTime;
  return (await page.waitForFunction(read)).jsonValue();
};

describeBrowser("acceptance", () => {
  test("9. 300 m away at 5 kn, the burn is 1:03 with the gun in 3 min and 0:03 in 2", async () => {
    const start = await openStart();
    await start.pingLine();
    await start.panel("Timer");
    await start.button("Start").click();
    // The boat holds its speed, so the burn stays what it was when it lay 300 m away.
    start.sail({ offM: 300, sogKn: 5, atMs: (await savedGunMs(start)) - 300_000 });
    await start.button("−1 min").click();
    await start.button("−1 min").click();
    await start.reads("start-burn", "1:03");
    await start.button("−1 min").click();
    await start.reads("start-burn", "0:03");
    await start.reads("start-verdict", /EARLY/);

    await start.page.getByTestId("start-distance").click();
    await start.reads("start-distance", /^(2\d|30)$/);

    await start.button("Lock the screen").click();
    const unlock = start.button("Hold to unlock");
    await unlock.click();
    expect(await start.button("−1 min").count()).toBe(0);
    await unlock.click({ delay: 1600 });
    await start.button("Lock the screen").waitFor();
  });
});
