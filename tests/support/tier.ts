/** Unlocks the full tier as a newcomer does, and loads the page that was open again. */
export async function unlock(app) {
  const { page } = app;
  const before = page.url();
  await page.goto("/purchase");
  await app.button("Unlock the full tier").click();
  await page.getByText("The full tier is unlocked").waitFor();
  await page.goto(before);
}
