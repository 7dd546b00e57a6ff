import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled, longPressChart, screenPointOf, tapChart } from "@tests/support/chart";
import { rmc, standInBoat } from "@tests/support/nmea";
import { connectTcp, sourceShows } from "@tests/support/source";

const at = "/?at=50.4,-1.3&zoom=9";
const shows = (app, text) => app.page.getByText(text).last().waitFor();

async function drag(app, label, to) {
  const end = await screenPointOf(app, to);
  const box = await app.page.getByRole("img", { name: label, exact: true }).boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await app.page.mouse.move(x - 4, y);
  await app.page.mouse.down();
  // The move that starts a drag does not carry the pin.
  await app.page.mouse.move(x, y);
  await app.page.mouse.move(end.x, end.y, { steps: 3 });
  await app.page.mouse.up();
}

describeBrowser("waypoints and routes", () => {
  test("a waypoint is added by long press, named, moved by typing and opened by a tap", async () => {
    const app = await openApp({ at });
    await longPressChart(app, { lat: 50.5, lon: -1.3 });
    await chartSettled(app);
    const third = await app.button("Set anchor").boundingBox();
    expect(third.y + third.height).toBeLessThanOrEqual(app.page.viewportSize().height);
    await app.screenshot("routes-offers");
    await app.button("Add waypoint").click();
    await app.page.getByLabel("Name", { exact: true }).fill("Race mark");
    await app.button(/^Move,/).click();
    await app.page.getByLabel("Position", { exact: true }).fill("50 33 N 1 24 W");
    await app.button("Move waypoint").click();
    await app.button(/^Move, 50°\s?33\.0/).waitFor();
    await app.page.goto(at);
    await tapChart(app, { lat: 50.55, lon: -1.4 });
    await app.page.getByRole("heading", { name: "Race mark" }).waitFor();
    await chartSettled(app);
    await app.screenshot("routes-waypoint");
  });

  test("a route is edited, then followed from an NMEA feed across a restart", async () => {
    const app = await openApp({ at: at.replace("/", "/routes/edit"), tier: "full" });
    await tapChart(app, { lat: 50.3, lon: -1.3 });
    await shows(app, /^No legs yet/);
    await tapChart(app, { lat: 50.5, lon: -1.5 });
    await shows(app, /^1 leg/);
    await drag(app, "Point 2", { lat: 50.5, lon: -1.1 });
    await drag(app, "Middle of leg 1", { lat: 50.5, lon: -1.3 });
    await chartSettled(app);
    await app.screenshot("routes-edit");
    await shows(app, /^2 legs · (19|20)\.\d/);
    await app.button("Done").click();
    await chartSettled(app);
    await app.screenshot("routes-legs");
    await app.button("Follow route").click();

    const boat = await standInBoat();
    let [lat, timeMs] = [50.4, Date.now()];
    const report = () => rmc({ lat, lon: -1.28, sogKn: 6, cogDeg: 0, timeMs: (timeMs += 1000) });
    const timer = setInterval(() => boat.send(report()), 500);
    try {
      await connectTcp(app, boat.port);
      await sourceShows(app, "Live");
      await app.button("Close").last().click();
      const figure = (name, hasText) =>
        app.page.getByTestId(`leg-${name}`).filter({ hasText }).waitFor();
      // 1.2′ of longitude east of a northward leg is 0.76 miles, give or take a finger's aim.
      await figure("xte", /steer left\s*0\.[6-9]/);
      await figure("bearing", /35[1-4]°/);
      await figure("distance", /(5\.[7-9]|6\.[0-3])/);
      await figure("eta", /\d\d:\d\d/);
      await chartSettled(app);
      await app.screenshot("routes-following");
      // On its side, a small phone shows the figures in one row, clear of the boat in the middle.
      await app.page.setViewportSize({ width: 568, height: 320 });
      await figure("distance", /^To Point/);
      const card = await app.page.getByTestId("active-leg").boundingBox();
      expect([card.y > 200, card.height < 60]).toEqual([true, true]);
      await app.page.setViewportSize({ width: 390, height: 844 });
      lat = 50.51;
      await shows(app, "Leg 2 of 2");
      lat = 50.4;
      await app.page.reload();
      await shows(app, "Leg 2 of 2");
    } finally {
      clearInterval(timer);
      await boat.close();
    }
  });
});
