import { describeBrowser, openApp } from "@tests/support/browser";
import { standInBoat } from "@tests/support/nmea";
import { boatIsAt, connectTcp, emitFixes, sourceShows } from "@tests/support/source";

describeBrowser("acceptance", () => {
  test("3. a TCP feed goes live, moves the boat, and is stale 10 s after it stops", async () => {
    const boat = await standInBoat();
    let lat = 50.75;
    const stop = emitFixes(
      (text) => boat.send(text),
      () => lat,
    );
    try {
      const app = await openApp({ device: "tablet" });
      await connectTcp(app, boat.port);
      await sourceShows(app, "Live");
      await boatIsAt(app, /50°\s?45\.0/);
      lat = 50.8;
      await boatIsAt(app, /50°\s?48\.0/);
      await app.screenshot("position-live");

      await app.page.reload();
      await sourceShows(app, "Live");
      stop();
      const stoppedMs = Date.now();
      await sourceShows(app, "Stale");
      expect(Date.now() - stoppedMs).toBeGreaterThan(9000);
      await app.screenshot("position-stale");

      await app.button("Disconnect").click();
      await sourceShows(app, "Off");
    } finally {
      stop();
      await boat.close();
    }
  });
});
