// Makes the server's tide stations, unless they are up to date.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { fingerprint, root } from "./build/tools";

const OUTPUT = path.join(root, "generated/tide-stations.json.gz");
const STAMP = `${OUTPUT}.inputs`;
const stamp = fingerprint([
  "scripts/tides",
  "node_modules/@neaps/tide-database/package.json",
  "node_modules/@neaps/tide-predictor/package.json",
]);

if (!existsSync(OUTPUT) || !existsSync(STAMP) || readFileSync(STAMP, "utf8") !== stamp) {
  void import("./tides/stations").then(({ stationFile }) => {
    mkdirSync(path.dirname(OUTPUT), { recursive: true });
    writeFileSync(`${OUTPUT}.${process.pid}`, gzipSync(JSON.stringify(stationFile())));
    renameSync(`${OUTPUT}.${process.pid}`, OUTPUT);
    writeFileSync(STAMP, stamp);
  });
}
