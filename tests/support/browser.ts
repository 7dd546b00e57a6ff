import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { chromium, type Locator } from "playwright-core";
import { chromiumPath } from "@tests/support/chromium";
import { launch } from "@tests/support/launcher";

const VIEWPORTS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };
const QUIET_FLAGS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-quic",
  "--no-first-run",
];
const SCREENSHOTS =
  process.env.FAIRLEAD_SCREENSHOTS ?? path.resolve(__dirname, "../../.cache/screenshots");

const openApps = new Set<{ close(): Promise<void> }>();

/**
 * A suite in Chromium. Apps that a test opens are closed after it, and an error that a page threw
 * fails the test. Without Chromium the body never runs and one skip is reported.
 */
export function describeBrowser(name, body) {
  if (!chromiumPath) return test.skip(`${name} (needs Chromium)`, () => {});
  describe(name, () => {
    afterEach(() => Promise.all([...openApps].map((app) => app.close())));
    body();
  });
}

/**
 * Opens the app on a launcher and a profile of its own, also from a script outside Jest.
 * `at` is the address, such as "/?at=50.77,-1.3&zoom=10". `tier: "full"` seeds the cached flag,
 * unknown to the server. `beside` is an open app whose launcher this one shares, as a second
 * device. Other options go to Playwright.
 */
export async function openApp({
  at = "/",
  device = "phone",
  acceptNotice = true,
  theme = "day",
  tier = "free",
  beside = undefined,
  ...options
} = {}) {
  const launcher = beside ? { ...beside.launcher, stop: async () => {} } : await launch();
  // On disk, as a user's is: an incognito profile keeps its files in memory, under a small quota.
  const profile = mkdtempSync(path.join(os.tmpdir(), "fairlead-profile-"));
  const context = await chromium
    .launchPersistentContext(profile, {
      executablePath: chromiumPath,
      args: QUIET_FLAGS,
      baseURL: launcher.url,
      viewport: VIEWPORTS[device],
      locale: "en-GB",
      timezoneId: "UTC",
      ...options,
    })
    .catch(async (error) => {
      await launcher.stop();
      throw error;
    });
  context.setDefaultTimeout(30_000);
  // The automatic theme follows the clock, which would make pixels depend on the hour of the run.
  await context.addInitScript((settings) => {
    if (location.protocol === "http:") localStorage.settings ??= settings;
  }, JSON.stringify({ theme }));
  if (tier === "full") {
    await context.addInitScript(() => {
      if (location.protocol === "http:") localStorage.account ??= '{"fullUnlocked":true}';
    });
  }
  const [page] = context.pages();
  const errors: string[] = [];
  // A DOMException has an empty stack.
  context.on("weberror", (event) => errors.push(event.error().stack || String(event.error())));

  const app = {
    page,
    context,
    launcher,
    /** What the pages threw. A test that expects an error takes it out. */
    errors,

    button: (name: string | RegExp) => page.getByRole("button", { name, exact: true }),

    /** Presses a button that opens the picker, and picks paths or `{ name, mimeType, buffer }`. */
    async importFile(
      files,
      button: Locator = page.getByRole("button", { name: /^Import/ }).last(),
    ) {
      const [picker] = await Promise.all([page.waitForEvent("filechooser"), button.click()]);
      await picker.setFiles(files);
    },

    /** Saves NAME.png in .cache/screenshots, or in FAIRLEAD_SCREENSHOTS, and gives its path. */
    async screenshot(name: string, of = page) {
      const file = path.resolve(SCREENSHOTS, `${name}.png`);
      await of.screenshot({ path: file });
      return file;
    },

    async close() {
      openApps.delete(app);
      await Promise.all([context.close(), launcher.stop()]);
      rmSync(profile, { recursive: true, force: true, maxRetries: 3 });
      if (errors.length > 0) throw new Error(`The page threw:\n${errors.join("\n")}`);
    },
  };
  openApps.add(app);

  try {
    await page.goto(at);
    if (acceptNotice) {
      await app.button("I understand").click();
      await app.button("I understand").waitFor({ state: "hidden" });
    }
  } catch (error) {
    // What the page threw says more than the wait that then ran out.
    await app.close();
    throw error;
  }
  return app;
}
