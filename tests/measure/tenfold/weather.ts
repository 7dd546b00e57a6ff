import { joinBytes } from "@/bytes/source";
import { gridOf, HOUR, message } from "@tests/support/grib";

const SLIDER_STEPS = 6;

/** Wind and pressure from the last whole hour, with a low that drifts east. */
function forecast(grid, steps: number, stepHours: number) {
  const runTimeMs = Math.floor(Date.now() / HOUR) * HOUR;
  const messages = Array.from({ length: steps }, (_, step) => {
    const hours = step * stepHours;
    const when = { grid, runTimeMs, validTimeMs: runTimeMs + hours * HOUR };
    const wind = { ...when, levelType: 103, level: 10, precision: 0.01 };
    const wave = (lat, lon) => Math.sin(lon / 3 - hours / 20) * Math.cos(lat / 2);
    return [
      message((lat, lon) => 4 + 3 * wave(lat, lon), { ...wind, code: [0, 2, 2] }),
      message((lat, lon) => 5 + 4 * wave(lon, lat), { ...wind, code: [0, 2, 3] }),
      message((lat, lon) => 101_000 + 1500 * wave(lat, lon), {
        ...when,
        code: [0, 3, 1],
        levelType: 101,
        precision: 1,
      }),
    ];
  });
  return joinBytes(messages.flat());
}

export const WEATHER_SCENES = {
  /** The larger file has a finer grid, and the larger routing a longer passage. */
  async grib(trial) {
    const name = "GRIB, 1.3 MB";
    const side = Math.round(80 * Math.sqrt(trial.times));
    const grid = { ...gridOf(-40, -30, -20, -10, 1), columns: side, rows: side };
    await trial.timeImport(
      name,
      "/weather",
      { "south.grb2": forecast(grid, 49, 6) },
      /south\.grb2[^·]*· [\d.]+\s[kM]B/,
    );
    await trial.timeView(name, { lat: -30, lon: -20 }, 5);
    await trial.time(`${name}: ${SLIDER_STEPS} slider steps`, async () => {
      for (let step = 0; step < SLIDER_STEPS; step++) {
        await trial.button("Later").dispatchEvent("click");
        await trial.page.waitForTimeout(150);
      }
    });

    const passage = {
      from: { lat: -30, lon: -29 },
      to: { lat: -30, lon: -29 + 1.7 * trial.times },
    };
    await trial.page.evaluate((form) => (localStorage.routing = form), JSON.stringify(passage));
    await trial.page.goto("/routing");
    await trial.button("Run routing").click({ trial: true });
    await trial.rest();
    await trial.time("Routing, 90 nm", async () => {
      await trial.tap("Run routing");
      await trial.page.getByRole("table").waitFor();
    });
  },

  async meteogram(trial) {
    const name = "Meteogram, 40 steps";
    const picked = { "long.grb2": forecast(gridOf(-50, 80, -40, 90, 0.5), 40 * trial.times, 1) };
    await trial.timeImport(name, "/weather", picked, /long\.grb2[^·]*· [\d.]+\s[kM]B/);
    await trial.time(`${name}: plots`, async () => {
      await trial.go("/weather/meteogram?at=-45,85");
      await trial.shows(/^From /);
    });
    await trial.time(`${name}: table`, () =>
      trial.page.getByRole("radio", { name: "Table" }).click(),
    );
  },

  /** From the server's sample, which has one size, along a track of more points. */
  async corridor(trial) {
    const count = 5 * trial.times;
    const via = Array.from({ length: count }, (_, i) =>
      [49.5 - (5.5 * i) / (count - 1), -8 + Math.sin(i)].map((deg) => deg.toFixed(2)),
    );
    await trial.time("Corridor, 5 points: plan", async () => {
      await trial.go(`/weather/corridor?via=${via.join(";")}`);
      await trial.shows(/^[\d,]+\snm · [\d.]+\s[kK]B/);
    });
    await trial.time("Corridor, 5 points: download", async () => {
      await trial.tap("Download corridor");
      await trial.tap(/· Great circle ·/);
    });
    await trial.time("Corridor, 5 points: passage view", () => trial.tap(/^Passage view/));
  },
};
