/** Prints each case's timings as JSON. The names give the usual size. */
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { accounts } from "./accounts";
import { forecasts } from "./forecasts";
import { catalogue, chartFolder, tileService } from "./harbours";
import { timings } from "./timer";
import { voyages } from "./voyages";

async function measure(): Promise<void> {
  for (const subject of [forecasts, voyages, catalogue, chartFolder, tileService, accounts]) {
    for (const scale of [1, 10]) {
      const folder = await mkdtemp(join(tmpdir(), "fairlead-tenfold-"));
      await subject(scale, folder).finally(() => rm(folder, { recursive: true }));
    }
  }
  console.log(JSON.stringify(timings));
}

void measure();
