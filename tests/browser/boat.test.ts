import { describeBrowser, openApp } from "@tests/support/browser";
import { savedCamera } from "@tests/support/chart";
import { rmc, sentence, standInBoat } from "@tests/support/nmea";
import { connectTcp } from "@tests/support/source";

import { latAtY } from "@/geo/mercator";

describeBrowser("the boat", () => {
  let boat, ticker;
  afterEach(() => {
    clearInterval(ticker);
    return boat.close();
  });

  test("shows its figures, is followed, takes a sounder offset and is missed when lost", async () => {
    boat = await standInBoat();
    const app = await openApp({ at: "/?at=49.99,-4&zoom=13", tier: "full" });
    const barShows = (text) => app.page.getByTestId("data-bar").filter({ hasText: text }).waitFor();
    await app.button(/No position/).waitFor();
    await barShows(/SOG.COG.Depth./);

    let lat = 50;
    ticker = setInterval(() => {
      const fix = rmc({ lat: (lat += 1e-5), lon: -4, sogKn: 6.4, cogDeg: 238 });
      boat.send(fix + sentence("SDDPT,12.1,0.0") + sentence("HEHDT,250.0,T"));
    }, 1000);
    await connectTcp(app, boat.port);
    await barShows(/6\.4 kn.*238°.*Below transducer.*12\.1 m/);

    await app.page.goto("/boat");
    await app.button(/^Depth, /).click();
    await app.page.getByRole("radio", { name: "Below the keel" }).click();
    await app.page.getByLabel(/^Transducer to keel/).fill("1,5");
    await barShows(/Below keel.*10\.6 m/);
    await app.screenshot("boat-sheet");

    await app.page.evaluate(
      () =>
        (localStorage.settings = JSON.stringify({
          ...JSON.parse(localStorage.settings),
          theme: "night",
        })),
    );
    await app.page.goto("/");
    await barShows(/Below keel.*10\.6 m/);
    await app.button("Follow the boat").click();
    await app.page.getByTestId("data-bar").click();
    await app.page.getByText("250°").waitFor();
    await app.screenshot("boat-night");

    clearInterval(ticker);
    await app.button(/No position for/).waitFor();
    await barShows(/SOG.COG.Depth./);
    expect(latAtY((await savedCamera(app)).y)).toBeCloseTo(50, 2);
    await app.screenshot("boat-lost");
  }, 120_000);
});
