import { joinBytes } from "@/bytes/source";
import { describeBrowser, openApp } from "@tests/support/browser";
import { chartSettled, countPixels } from "@tests/support/chart";
import { gridOf, message } from "@tests/support/grib";

const grid = gridOf(30, -45, 50, -25, 1);
const field = (code, value, levelType = 1, level = 0) =>
  message(value, { grid, code, levelType, level });
const fileOf = (name, ...messages) => ({
  name,
  mimeType: "application/octet-stream",
  buffer: Buffer.from(joinBytes(messages)),
});
const CURRENT = [field([10, 1, 2], 1), field([10, 1, 3], 0)];
const MIDDLE = { x: 145, y: 380, width: 100, height: 100 };

async function openWith(file) {
  const app = await openApp({ at: "/weather" });
  await app.importFile(file);
  await app.button(new RegExp(`^${file.name.split(".")[0]}`)).waitFor();
  await app.page.goto("/?at=40,-35&zoom=5");
  return app;
}

describeBrowser("weather on the chart", () => {
  test("each layer has its colour bar and its colour", async () => {
    const app = await openWith(
      fileOf(
        "all.grb2",
        ...CURRENT,
        field([0, 2, 2], 13, 103, 10),
        field([0, 2, 3], 0, 103, 10),
        field([0, 2, 22], 23),
        field([0, 3, 1], (lat, lon) => 98_500 + 20 * ((lat - 40) ** 2 + (lon + 35) ** 2), 101),
        field([10, 0, 3], 2.5),
        field([10, 0, 10], 270),
        field([10, 0, 11], 8),
        field([10, 0, 8], 10),
        field([10, 0, 7], 0),
        field([10, 0, 9], 20),
        field([0, 0, 0], 290, 103, 2),
        field([10, 3, 0], (lat) => (lat > 49 ? 300 : 280)),
        field([0, 7, 6], 4000),
        field([0, 1, 7], 15 / 3600),
        field([0, 6, 1], 100, 10),
      ),
    );
    const layers = [
      ["Gusts", "Gusts in kn", (r, g, b) => r > g + 30 && b > r],
      ["Pressure", "Pressure in hPa", (r, g, b) => b > g + 40 && r < 170],
      ["Waves", "Waves in m", (r, g, b) => r < 130 && g > 170 && b > 210],
      ["Wave period", "Wave period in s", (r, g, b) => r < 170 && g > 195 && g > b],
      ["Swell", "Swell in m", (r, g, b) => r > 190 && g < 130 && b > 150],
      ["Swell period", "Swell period in s", (r, g, b) => r < 170 && g < 140 && b > 190],
      ["Air temperature", "Air temperature in °C", (r, g, b) => r > 210 && g > 220 && b < 200],
      ["Sea temperature", "Sea temperature in °C", (r, g, b) => r < 140 && g > 140 && b > 220],
      ["CAPE", "CAPE in J/kg", (r, g, b) => r > 190 && g < 130 && b > 140],
      ["Current", "Current in kn", (r, g, b) => r > 200 && g < 170 && b < 130],
      ["Precipitation", "Precipitation in mm/h", (r, g, b) => r > 190 && g < 130 && b > 160],
      ["Cloud", "Cloud in %", (r, g, b) => r > 130 && b < 175 && b - r < 30 && b > g],
      ["Wind", "Wind in kn", (r, g, b) => r > 200 && g > 165 && b < 130],
    ];
    for (const [name, bar, isItsColour] of layers) {
      await app.button("Layers").click();
      await app.button(/^Colours/).click();
      await app.page
        .getByRole("radiogroup", { name: "Colours" })
        .getByRole("radio", { name, exact: true })
        .click();
      if (name === "Wind") await app.screenshot("weather-choices");
      await app.page.goBack();
      await app.page.getByLabel(`Colour bar: ${bar}`).waitFor();
      await chartSettled(app);
      await app.screenshot(`weather-${name}`);
      expect([name, (await countPixels(app, isItsColour, MIDDLE)) > 6000]).toEqual([name, true]);
    }
    const isLowsRed = (r, g, b) => r > 160 && g < 70 && b < 70;
    expect(await countPixels(app, isLowsRed, MIDDLE)).toBeGreaterThan(20);
  });

  test("a file with no wind shows at once, with its name and age", async () => {
    const app = await openWith(fileOf("tide.grb2", ...CURRENT));
    await app.page.getByLabel("Colour bar: Current in kn").waitFor();
    await chartSettled(app);
    expect(await app.page.getByTestId("weather-source").innerText()).toMatch(/tide.*Run .* ago/s);
    expect(await countPixels(app, (r, g, b) => r < 60 && b > 130, MIDDLE)).toBeGreaterThan(100);
  });
});
