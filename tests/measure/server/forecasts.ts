import type { StoredRun } from "@/server/forecasts/store";
import {
  corridorOrder,
  madeUpStep,
  storeAgain,
  storeRun,
  WORLD,
} from "../../../bench/large/forecastRuns";
import { listOf, type Subject, withTimer } from "./timer";

const OCEAN = [-20, -110, 55, -10];
const TENTH_OF_WORLD = [-5, -100, 55, 7.75];
const TURNS = 3;

export const forecasts: Subject = async (scale, store) => {
  const layers = madeUpStep(["wind", "pressure", "waves", "waveDirection", "wavePeriod"], OCEAN);
  const ocean = await storeRun(store, "ocean", layers);
  const wind = madeUpStep(["wind"], scale > 1 ? WORLD : TENTH_OF_WORLD, "ccsds");
  const sized = await storeRun(store, "sized", wind, 120);
  const patch = madeUpStep(["wind"], [0, 0, 2, 2]);
  for (let at = 2; at < 4 * scale; at++) await storeRun(store, `patch-${at}`, patch, 3);

  await withTimer({ FAIRLEAD_FORECAST_STORE: store }, async (call, time) => {
    await time("List 4 models", () => call("/grib/models"));

    let copies = 0;
    /** Each turn has a run of its own, since only the usual size would fit the server's caches. */
    async function timeCut(name: string, run: StoredRun, cut: (model: string) => Promise<unknown>) {
      const ids = listOf(TURNS, () => `copy-${copies++}`);
      for (const id of ids) await storeAgain(store, id, run);
      await time(name, (turn) => cut(ids[turn]), TURNS);
    }
    const area = (model: string, side: number, more = {}, shiftDeg = 0) => {
      const [south, west] = [-5 + shiftDeg, -100 + shiftDeg];
      const bbox = [south, west, south + 12 * side, west + 16 * side];
      const usual = { resolution: 0.25, step: 6, days: 5, params: ["wind", "pressure", "waves"] };
      return call("/grib/request", { model, bbox, ...usual, ...more });
    };
    await timeCut("Forecast of 12° by 16°", ocean, (model) => area(model, Math.sqrt(scale)));
    await timeCut("Forecast of 8 steps", ocean, (model) =>
      area(model, 1, { step: 3, days: scale }),
    );
    await timeCut("Forecast from a run of 100,000 points", sized, (model) =>
      area(model, 1, { params: ["wind"] }),
    );
    await timeCut("Forecasts for 3 callers", ocean, (model) =>
      Promise.all(listOf(3 * scale, (at) => area(model, 0.5, { days: 2 }, at))),
    );

    const corridor = (model: string, lengthDeg: number, legs = 1) => {
      const via = listOf(legs + 1, (at) => [5 + (at % 2) / 10, -100 + (lengthDeg * at) / legs]);
      return { ...corridorOrder(model, via), resolution: 0.5, step: 6 };
    };
    const download = (order: object) => call("/grib/corridor", order);
    await timeCut("Corridor of 500 nm", ocean, (model) => download(corridor(model, 8.4 * scale)));
    await timeCut("Corridor of 49 legs", ocean, (model) =>
      download(corridor(model, 30, 49 * scale)),
    );
    await timeCut("Corridor from a run of 100,000 points", sized, (model) =>
      download(corridor(model, 30)),
    );
    await timeCut("Quote for 500 nm in 10 KB", ocean, (model) =>
      call("/grib/corridor/quote", { ...corridor(model, 8.4 * scale), maxBytes: 10_000 * scale }),
    );

    if (scale === 1) return;
    await timeCut("Refuse a forecast of 112 MB, estimated at 91", sized, async (model) => {
      const world = { bbox: [-90, -180, 90, 180], step: 3, params: ["wind"] };
      const outcome = await area(model, 1, world).catch((error: Error) => error.message);
      if (!outcome.includes("over 100 MB")) throw new Error("It was not refused.");
    });
  });
};
