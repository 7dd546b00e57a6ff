import { readdirSync } from "node:fs";
import path from "node:path";

import { boxRing, writeCell } from "@/charts/s57/write";
import { namePayload, positionPayload, vdm } from "@tests/support/ais";
import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled, tapChart } from "@tests/support/chart";
import { HARMONIC_TEXT } from "@tests/support/harmonicText";
import { rmc, sentence, standInBoat } from "@tests/support/nmea";
import { nightScreenFaults } from "@tests/support/screenFaults";
import { connectTcp, sourceShows } from "@tests/support/source";
import { wakeDatabase } from "@tests/support/tier";

/** Such as "/", "/charts/[id]" and "/+not-found". */
const ROUTES = readdirSync(path.resolve(__dirname, "../../src/app"), { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => `/${file.replaceAll(path.sep, "/").replace(/(\/?index)?\.tsx$/, "")}`);

const HOME = { lat: 49.5, lon: -6 };
const AT_HOME = `at=${HOME.lat},${HOME.lon}`;
const WRECK = { lat: 49.505, lon: -6.004 };
const SHIP = { mmsi: 235000001, lat: 49.51, lon: -5.996, sogKn: 12, cogDeg: 190 };
const INSTRUMENTS = [
  ...["SDDPT,12.1,0.4", "HEHDT,10.0,T", "WIMWV,40,R,15.0,N,A", "IIVHW,,T,,M,5.8,N,,K"].map(
    sentence,
  ),
  ...[positionPayload(SHIP), namePayload(SHIP.mmsi, "NORTHERN STAR")].map(vdm),
].join("");

const fileOf = (name, content) => ({ name, mimeType: "", buffer: Buffer.from(content) });
const CELL = writeCell([
  { class: "M_COVR", rings: [boxRing(-6.05, 49.47, -5.95, 49.53)], attributes: { CATCOV: 1 } },
  { class: "DEPARE", rings: [boxRing(-6.05, 49.47, -5.99, 49.53)], attributes: { DRVAL1: 20 } },
  { class: "DEPARE", rings: [boxRing(-5.99, 49.47, -5.985, 49.53)], attributes: { DRVAL1: 1 } },
  { class: "LNDARE", rings: [boxRing(-5.985, 49.47, -5.95, 49.53)] },
  { class: "WRECKS", point: [WRECK.lon, WRECK.lat], attributes: { VALSOU: 1 } },
  { class: "BOYLAT", point: [-5.995, 49.504], attributes: { BOYSHP: 1, COLOUR: 4 } },
  { class: "LIGHTS", point: [-5.992, 49.497], attributes: { COLOUR: 1, LITCHR: 2 } },
  { class: "SOUNDG", soundings: [[-6.006, 49.497, 23.5]] },
]);
const GPX = `<gpx version="1.1"><wpt lat="49.502" lon="-6.008"><name>Fairway</name></wpt>
  <rte><name>Passage</name><rtept lat="49.5" lon="-6"/><rtept lat="49" lon="-6.5"/></rte></gpx>`;

/** Walks through one app and notes what is wrong with each screen. */
function tourOf(app) {
  const { page } = app;
  const tour = {
    seen: new Set<string>(),
    faults: [] as string[],
    tap: (name) => app.button(name).last().click(),
    shows: (text) => page.getByText(text).last().waitFor(),

    /** As the browser's history moves the app: with no reload. */
    go: (address: string) =>
      page.evaluate((to) => {
        history.pushState(null, "", to);
        dispatchEvent(new PopStateEvent("popstate"));
      }, address),

    /** A name that is no route checks a state, such as an alarm. */
    async check(name: string) {
      const shape = new RegExp(`^${name.replace("+", "\\+").replace("[id]", "[^/]+")}$`);
      if (ROUTES.includes(name)) await page.waitForURL(({ pathname }) => shape.test(pathname));
      await chartSettled(app);
      const faults = await nightScreenFaults(app);
      const missing = page.getByText(/could not be (shown|drawn)|is no longer/);
      faults.push(...(await missing.allInnerTexts()));
      if (faults.length > 0 || process.env.FAIRLEAD_SCREENSHOTS) {
        await app.screenshot(`night ${name}`.replace(/\W+/g, "-"));
      }
      tour.faults.push(...faults.map((fault) => `${name}: ${fault}`));
      tour.seen.add(name);
    },

    async visit(route: string, query = "") {
      await tour.go(route + query);
      await tour.check(route);
    },

    async open(button, route: string) {
      await tour.tap(button);
      await tour.check(route);
    },
  };
  return tour;
}

async function asNewcomer({ check, go, tap, shows, visit }, app) {
  await app.button("I understand").waitFor();
  await check("safety notice");
  await tap("I understand");
  await go("/simulation");
  await tap("Start sailing");
  await shows("Wind angle");
  await check("simulation under way");
  await tap("End");
  await visit("/purchase");
  await tap("Unlock the full tier");
  await shows("The full tier is unlocked");
}

async function withCharts({ check, go, open, shows, tap, visit }, app) {
  await go("/charts");
  await app.importFile([fileOf("XX5TEST1.000", CELL), fileOf("passage.gpx", GPX)]);
  await open(/XX5TEST1.*Ready/, "/charts/[id]");
  await go(`/?${AT_HOME}&zoom=14`);
  await tapChart(app, WRECK);
  await shows("Everything charted here");
  await check("/place");
  await open(/^Everything charted here/, "/finding");
  await visit("/create", `?${AT_HOME}`);
  await go("/waypoints");
  await open(/^Fairway/, "/waypoints/point");
  await go("/routes");
  await open(/^Passage/, "/routes/route");
  await go("/charts/harbours");
  await tap(/^Sample Harbour/);
  await app.page.getByLabel(/^Preview of Sample/).waitFor();
  await check("/charts/harbours/chart");
  await tap("Download");
  await shows("Go to the harbour");
  await go("/tides");
  await app.importFile(
    fileOf("harmonics.txt", HARMONIC_TEXT.replace("50.7", "49.49").replace("-1.3", "-6")),
  );
  await open(/^Test Harbour/, "/tides/station");
  await visit("/ais/target", `?mmsi=${SHIP.mmsi}`);
}

async function withStart({ go, open, shows, tap }, app) {
  const { page } = app;
  await go(`/startline/line?${AT_HOME}&zoom=15`);
  for (const [end, lon] of [
    ["Pin end", -6.002],
    ["Committee boat end", -5.998],
  ]) {
    await tapChart(app, { lat: 49.502, lon });
    await page.getByRole("img", { name: end }).waitFor();
  }
  await go("/startline/timer");
  const gun = new Date(Date.now() + 8000).toISOString().slice(11, 19);
  await page.getByLabel(/^Gun at/).fill(gun);
  await tap("Set the gun");
  await go("/startline/starts");
  await open(/UTC/, "/startline/starts/replay");
  await shows("Export GPX");
}

async function withWeather({ check, go, open, shows, tap, visit }) {
  await go("/weather/corridor?via=49.5,-6;47,-8");
  await shows(/less than a box/);
  await check("/weather/corridor");
  await tap("Download corridor");
  await open(/· Great circle ·/, "/weather/[id]");
  await open(/^Passage view/, "/weather/passage");
  await go("/weather");
  await tap("Load sample forecast");
  await shows(/^Sample forecast$/);
  await visit("/weather/meteogram", `?${AT_HOME}`);
  await go("/routing");
  await tap("Try a sample passage");
  await tap("Run routing");
  await shows("ETA (Sample)");
  await check("/routing/result");
}

describeBrowser("every screen", () => {
  test("at night has no white or blue, and only labelled controls of 44 points", async () => {
    const at = `/?${AT_HOME}&zoom=14`;
    const app = await openApp({ at, theme: "night", acceptNotice: false });
    const tour = tourOf(app);
    const boat = await standInBoat();
    let place = HOME;
    const feed = setInterval(() => boat.send(rmc({ ...place, sogKn: 6 }) + INSTRUMENTS), 1000);
    try {
      await wakeDatabase(app);
      await asNewcomer(tour, app);
      await tour.tap("Close");
      await connectTcp(app, boat.port);
      await sourceShows(app, "Live");
      await withCharts(tour, app);
      await withStart(tour, app);
      await withWeather(tour);
      await tour.go("/routes");
      await tour.tap(/^Passage/);
      await tour.open("Follow route", "/");
      await tour.go("/anchor");
      await tour.tap("Drop at the boat");
      await tour.open("Arm the alarm", "anchor watch armed");

      // All that needs no item of its own, which takes in any new screen.
      await tour.go(at);
      for (const route of ROUTES.filter((each) => !tour.seen.has(each))) await tour.visit(route);

      await tour.go("/settings");
      await app.page
        .getByTestId("sheet")
        .getByText(/^Collision risk/)
        .waitFor();

      await tour.go("/startline");
      await app.page.setViewportSize({ width: 1180, height: 820 });
      await tour.check("the start on a tablet");
      const countdown = app.page.getByTestId("countdown").last();
      expect(await countdown.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);

      await tour.go(at);
      await app.page.setViewportSize({ width: 320, height: 568 });
      await tour.check("a crowded small phone");
      const danger = await app.button(/^Collision risk/).boundingBox();
      for (const name of [/^Turn the chart/, "Layers", "Menu"]) {
        const { y } = await app.button(name).boundingBox();
        expect(y).toBeGreaterThan(danger.y + danger.height);
      }
      const menu = await app.button("Menu").boundingBox();
      await app.page.mouse.click(menu.x + menu.width / 2, menu.y + menu.height / 2);
      await app.page.waitForURL("/menu");

      place = { ...HOME, lat: HOME.lat + 0.001 };
      await app.page.getByRole("alertdialog").waitFor();
      await tour.check("anchor alarm");
    } catch (error) {
      await app.screenshot("night-stuck");
      throw error;
    } finally {
      clearInterval(feed);
      await boat.close();
    }
    expect(tour.faults).toEqual([]);
  }, 600_000);
});
