// Makes the server's tide stations, unless they are up to date.
import { gzipSync } from "node:zlib";

import { generate } from "./build/tools";

void generate(
  "tide-stations.json.gz",
  [
    "scripts/tides",
    "node_modules/@neaps/tide-database/package.json",
    "node_modules/@neaps/tide-predictor/package.json",
  ],
  async () => gzipSync(JSON.stringify((await import("./tides/stations")).stationFile())),
);
