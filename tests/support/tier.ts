/** Unlocks the full tier as a newcomer does, and loads the page that was open again. */
export async function unlock(app) {
  const { page } = app;
  const before = page.url();
  await wakeDatabase(app);
  await page.goto("/purchase");
  await app.button("Unlock the full tier").click();
  await page.getByText("The full tier is unlocked").waitFor();
  await page.goto(before);
}

/** The first query starts the embedded database, which on a busy machine outlasts the app's wait. */
export async function wakeDatabase(app) {
  const headers = { Authorization: "Bearer unknown" };
  await fetch(new URL("/api/me", app.launcher.url), { headers });
}
