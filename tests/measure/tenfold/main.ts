/** Times every feature in Chromium at its usual size and at ten times that. Arguments name the scenes to run. */
import { BOAT_SCENES } from "@tests/measure/tenfold/boat";
import { CHART_SCENES } from "@tests/measure/tenfold/charts";
import { LIST_SCENES } from "@tests/measure/tenfold/lists";
import { openTrial } from "@tests/measure/tenfold/trial";
import { WEATHER_SCENES } from "@tests/measure/tenfold/weather";
import { chartSettled } from "@tests/support/chart";

/** They share one profile, each at a place of its own, so the last starts with a full library. */
const SCENES = {
  ...CHART_SCENES,
  ...WEATHER_SCENES,
  ...LIST_SCENES,
  ...BOAT_SCENES,
  startUp: (trial) =>
    trial.time("Start-up with all of these", async () => {
      await trial.page.goto("/?at=31,-41&zoom=9");
      await chartSettled(trial);
    }),
};

async function figuresAt(times: number, names: string[]) {
  const trial = await openTrial(times);
  try {
    for (const name of names) await SCENES[name](trial);
    return trial.figures;
  } finally {
    await trial.close();
  }
}

async function measure(names: string[]) {
  return { usual: await figuresAt(1, names), tenfold: await figuresAt(10, names) };
}

const asked = process.argv.slice(2);
measure(asked.length > 0 ? asked : Object.keys(SCENES)).then((figures) =>
  console.log(JSON.stringify(figures)),
);
