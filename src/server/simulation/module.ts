import { z } from "zod";

import {
  endVoyage,
  getVoyage,
  pauseVoyage,
  startVoyage,
  steerVoyage,
  type VoyageReport,
} from "@/api/simulation";
import { GENERIC_POLARS } from "@/boat/polar/generic";
import { speedFunction } from "@/boat/polar/speed";
import { serverModule } from "@/server/core/module";
import { Refusal } from "@/server/core/refusal";
import { findOffer } from "@/server/forecasts/catalogue";
import { openShelves } from "@/server/forecasts/shelves";
import { sail, type Voyage } from "@/server/simulation/sailing";
import {
  addVoyage,
  changeVoyage,
  removeVoyage,
  voyageMigrations,
} from "@/server/simulation/voyages";
import { departureFrom, seaAround } from "@/server/simulation/waters";
import { SECOND_MS } from "@/units/measures";

/** A voyage that nobody asked after for this long has lost its link. */
const DROPPED_MS = 10 * SECOND_MS;

function speedsOf(polarId: string) {
  const polar = GENERIC_POLARS.find(({ id }) => id === polarId);
  if (!polar) throw new Refusal(400, "polarId: No bundled polar has this id.", "polarId");
  return speedFunction(polar);
}

export const simulationModule = serverModule({
  name: "simulation",
  // The forecasts module checks these.
  settings: () =>
    z.object({
      FAIRLEAD_FORECAST_STORE: z.string().optional(),
      FAIRLEAD_GRIB_DIR: z.string().optional(),
    }),
  migrations: voyageMigrations,
  start(context) {
    const { db, handle } = context;
    const shelves = openShelves(context);

    /** Sails the time gone by under the old orders, and then gives the new ones. */
    async function sailOn(before: Voyage, unseenMs: number, orders: Partial<Voyage> = {}) {
      const offer =
        (await findOffer(shelves, before.modelId, before.runTimeMs)) ??
        (await findOffer(shelves, before.modelId));
      if (!offer) throw new Refusal(410, "This voyage's forecast is gone. Start another.");
      const { name, isSample, from } = offer.model;
      const timeMs = Math.max(before.timeMs, Date.parse(from));
      const state = unseenMs > DROPPED_MS ? "paused" : before.state;
      const spanMs = state === "paused" ? 0 : Math.round(unseenMs * before.speedFactor);
      const sea = await seaAround(offer, before, timeMs, spanMs);
      const speedAt = speedsOf(before.polarId);
      const sailed = sail({ ...before, timeMs, state }, spanMs, speedAt, sea).voyage;
      const { voyage, wind, sogKn, stoppedBy } = sail({ ...sailed, ...orders }, 0, speedAt, sea);
      const report: VoyageReport = {
        lat: voyage.lat,
        lon: voyage.lon,
        sog: voyage.state === "paused" ? 0 : sogKn,
        cog: voyage.headingDeg,
        time: new Date(voyage.timeMs).toISOString(),
        wind,
        helm: voyage.helm,
        speedFactor: voyage.speedFactor,
        state: voyage.state,
        stoppedBy,
        forecast: { name, isSample },
      };
      return { voyage, report };
    }

    const order = async (id: string, orders?: Partial<Voyage>) =>
      (await changeVoyage(db, id, (voyage, unseenMs) => sailOn(voyage, unseenMs, orders))).report;

    handle(startVoyage, async ({ body }) => {
      speedsOf(body.polarId);
      const { offer, timeMs } = await departureFrom(shelves, body, Date.now());
      const weather = { modelId: offer.model.id, runTimeMs: Date.parse(offer.model.run), timeMs };
      const { voyage, report } = await sailOn(
        { ...body, ...weather, helm: { by: "wind", deg: 90 }, headingDeg: 0, state: "running" },
        0,
      );
      return { ...report, id: await addVoyage(db, voyage) };
    });
    handle(getVoyage, ({ params, c }) => {
      c.header("Cache-Control", "no-store");
      return order(params.id);
    });
    handle(steerVoyage, ({ params, body }) => order(params.id, body));
    handle(pauseVoyage, ({ params, body }) =>
      order(params.id, { state: body.paused ? "paused" : "running" }),
    );
    handle(endVoyage, async ({ params }) => {
      await removeVoyage(db, params.id);
      return { state: "ended" as const };
    });
  },
});
