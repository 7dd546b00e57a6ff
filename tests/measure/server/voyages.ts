import { setTimeout as sleep } from "node:timers/promises";

import { GENERIC_POLARS } from "@/boat/polar/generic";
import { json } from "../../../bench/large/builtServer";
import { madeUpStep, storeRun } from "../../../bench/large/forecastRuns";
import { listOf, type Subject, withTimer } from "./timer";

export const voyages: Subject = async (scale, store) => {
  await storeRun(store, "ocean", madeUpStep(["wind"], [-20, -110, 55, -10]), 24);
  await withTimer({ FAIRLEAD_FORECAST_STORE: store }, async (call, time) => {
    const boat = { polarId: GENERIC_POLARS[0].id, lon: -45 };
    const start = (count: number, speedFactor: number) =>
      Promise.all(
        listOf(count, (at) =>
          json(call("/sim/start", { ...boat, lat: 20 + at / 20, speedFactor })),
        ),
      );
    let fleet = await start(1, 1);
    await time("Start 10 voyages", async () => (fleet = await start(10 * scale, 60)), 3);
    const order = (what: string, body?: object, init?: RequestInit) => () =>
      Promise.all(fleet.map(({ id }) => call(`/sim/${id}${what}`, body, init)));
    await time("Sail 10 voyages on", order(""), 3);
    await time("Steer 10 voyages", order("/steer", { helm: { by: "heading", deg: 200 } }), 3);
    await time("Pause 10 voyages", order("/pause", { paused: true }), 3);
    await time("End 10 voyages", order("", undefined, { method: "DELETE" }), 1);
    fleet = await start(5, 60 * scale);
    await sleep(2000);
    await time("Sail on for 2 minutes", (turn) => call(`/sim/${fleet[turn].id}`));
  });
};
