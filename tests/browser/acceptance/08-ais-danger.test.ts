import { namePayload, positionPayload, vdm } from "@tests/support/ais";
import { describeBrowser, openApp } from "@tests/support/browser";
import { tapChart } from "@tests/support/chart";
import { rmc, standInBoat } from "@tests/support/nmea";
import { connectTcp } from "@tests/support/source";

describeBrowser("acceptance", () => {
  let boat, ticker;
  afterEach(() => {
    clearInterval(ticker);
    return boat.close();
  });

  test("8. a target on a collision course is flagged dangerous, with CPA under 0.5 nm", async () => {
    boat = await standInBoat();
    const app = await openApp({ at: "/?at=50.01,-4&zoom=12", tier: "full" });
    const ship = { mmsi: 235000001, lat: 50.03, lon: -3.9948, sogKn: 12, cogDeg: 180 };
    const traffic = [
      positionPayload(ship),
      namePayload(ship.mmsi, "NORTHERN STAR"),
      positionPayload({ mmsi: 235000002, lat: 50, lon: -4.03, sogKn: 8, cogDeg: 250 }),
      positionPayload({ mmsi: 970000001, lat: 49.99, lon: -3.98, status: 14 }),
      positionPayload({ mmsi: 972000002, lat: 49.98, lon: -4.02, status: 15 }),
    ].map(vdm);
    ticker = setInterval(
      () => boat.send(rmc({ lat: 50, lon: -4, sogKn: 6, cogDeg: 0 }) + traffic.join("")),
      1000,
    );
    await connectTcp(app, boat.port);
    await app.button(/^Collision risk: NORTHERN STAR/).waitFor();

    await app.page.goto("/ais");
    await app.button(/^Dangerous: NORTHERN STAR, CPA 0\.20? nm · TCPA [56] min/i).waitFor();
    await app.button(/^Beacon test: Man overboard/).waitFor();
    await app.screenshot("ais-list");

    await app.page.goto("/?at=50.01,-4&zoom=12");
    await app.button(/^Distress beacon: SART 970000001 [\d.]+\snm, bearing \d{3}°$/).waitFor();
    await app.screenshot("ais-chart");
    await tapChart(app, ship);
    await app.page.getByText("Dangerous", { exact: true }).waitFor();
    await app.screenshot("ais-target");
  }, 120_000);
});
