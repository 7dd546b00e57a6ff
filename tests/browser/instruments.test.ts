import { describeBrowser, openApp } from "@tests/support/browser";
import { rmc, sentence, standInBoat } from "@tests/support/nmea";
import { connectTcp } from "@tests/support/source";

const INSTRUMENTS = [
  "IIHDT,350.0,T",
  "IIVHW,,T,,M,6.0,N,,K",
  "IIMWV,90,R,8.0,N,A",
  "IIDPT,5.0,-1.5",
];

describeBrowser("instruments", () => {
  test("tiles are arranged, kept over a reload and follow the boat's feed", async () => {
    const app = await openApp({ at: "/instruments", tier: "full" });
    const tile = (name) => app.page.getByRole("group", { name, exact: true });
    await tile("SOG no data").waitFor();
    await app.button("Edit tiles").click();
    for (const name of [/^TWA,/, /^TWS,/, /^TWD,/, /^Depth,/]) await app.button(name).click();
    await app.button("Remove Time").click();
    await app.button("Move COG earlier").click();
    await app.button("Done").click();
    await app.page.goto("/");

    const boat = await standInBoat();
    const feed = setInterval(() => {
      boat.send(rmc({ lat: 50.77, lon: -1.3, sogKn: 6.4, cogDeg: 5, timeMs: Date.now() }));
      for (const body of INSTRUMENTS) boat.send(sentence(body));
    }, 500);
    try {
      await connectTcp(app, boat.port);
      await app.button("Back").last().click();
      await app.button("Instruments").click();
      await tile("TWS 10.0 kn").waitFor();
      const labels = await app.page
        .getByTestId("tiles")
        .getByRole("group")
        .evaluateAll((tiles) => tiles.map((each) => each.ariaLabel));
      expect(labels).toEqual([
        "COG 005° T",
        "SOG 6.4 kn",
        expect.stringMatching(/^Position 50°.*46\.2.*N 0*1°.*18\.0.*W$/),
        "TWA 127° stbd",
        "TWS 10.0 kn",
        "TWD 117° T",
        "Depth 3.5 m Below keel",
      ]);
    } finally {
      clearInterval(feed);
      await boat.close();
    }
  }, 120_000);
});
