import { accountsModule } from "@/server/accounts/module";
import type { ServerModule } from "@/server/core/module";
import { entitlementsModule } from "@/server/entitlements/module";
import { forecastsModule } from "@/server/forecasts/module";
import { harboursModule } from "@/server/harbours/module";
import { s63Module } from "@/server/s63/module";
import { tidesModule } from "@/server/tides/module";
import { simulationModule } from "@/server/simulation/module";

/** The backend's features. Migrations run in this order, so a module follows those it refers to. */
export const serverModules: ServerModule[] = [
  accountsModule,
  entitlementsModule,
  // One line a module.
  forecastsModule,
  s63Module,
  harboursModule,
  tidesModule,
  simulationModule,
];
