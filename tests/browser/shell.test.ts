import { describeBrowser, openApp } from "@tests/support/browser";

const heading = (page, name) => page.getByRole("heading", { name, exact: true });

/** Waits until the sheet rests with its top edge here. */
const restsAt = (page, top) =>
  page.waitForFunction(
    (y) =>
      Math.abs(document.querySelector("[data-testid=sheet]").getBoundingClientRect().top - y) < 0.5,
    top,
  );

/** Drags the sheet by a handle, and holds still before letting go so that it is no flick. */
async function drag(page, handle, down) {
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 40, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 10 + down, { steps: 16 });
  await page.waitForTimeout(200);
  await page.mouse.up();
}

const TOPS = { full: 12, half: 405, small: 608, closed: 844 };

describeBrowser("the shell", () => {
  test("settings and the accepted notice survive a reload", async () => {
    const { page, button } = await openApp({ at: "/settings" });
    const depth = page.getByRole("radiogroup", { name: "Depth" });
    await depth.getByRole("radio", { name: "fm" }).click();
    await page.getByRole("radio", { name: "Night" }).click();
    await page.reload();
    expect(await depth.getByRole("radio", { checked: true }).textContent()).toBe("fm");
    expect(await button("I understand").count()).toBe(0);
    const ground = await page
      .getByTestId("sheet")
      .evaluate((sheet) => getComputedStyle(sheet).backgroundColor);
    expect(ground).toBe("rgb(7, 1, 0)");
  });

  test("a sheet drags between its detents, scrolls to its end and closes", async () => {
    const { page, button } = await openApp({ at: "/menu" });
    await restsAt(page, TOPS.half);
    await drag(page, button("Raise the sheet"), -330);
    await restsAt(page, TOPS.full);
    await drag(page, heading(page, "Menu"), 620);
    await restsAt(page, TOPS.small);
    await button("About").scrollIntoViewIfNeeded();
    const last = await button("About").boundingBox();
    expect(last.y + last.height).toBeLessThanOrEqual(TOPS.closed);
    await drag(page, heading(page, "Menu"), 150);
    await restsAt(page, TOPS.closed);
    expect(new URL(page.url()).pathname).toBe("/");
  });

  test.each(["phone", "tablet"])("back and close work after a link, on a %s", async (device) => {
    const { page, button } = await openApp({ at: "/about", device });
    await button("Back").click();
    await heading(page, "Menu").waitFor();
    expect(await button("Back").count()).toBe(0);
    await button("Settings").click();
    await heading(page, "Settings").waitFor();
    await button("Back").click();
    await button("Settings").click();
    await heading(page, "Settings").waitFor();
    await button("Close").click();
    await page.waitForURL((url) => url.pathname === "/");
    await button("Close").waitFor({ state: "hidden" });
  });
});
