import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { catalogueXml, chartXml, outlineXml } from "@tests/support/harbourCatalogue";
import { writeKap } from "@tests/support/kapWriter";
import { writeList } from "@tests/support/tileService";
import { json } from "../../../bench/large/builtServer";
import { listOf, placeOf, type Subject, withTimer } from "./timer";

const nameOf = (at: number) =>
  `${["Port", "Bahía", "Anse", "Sankt"][at % 4]} ${((at * 7919) % 100_003).toString(36)}`;

/** A stand-in source on loopback. */
async function withSource(
  answer: (path: string) => string | Uint8Array,
  work: (url: string) => Promise<void>,
) {
  const server = createServer(({ url = "" }, reply) => reply.end(answer(url)));
  await once(server.listen(0, "127.0.0.1"), "listening");
  await work(`http://127.0.0.1:${(server.address() as AddressInfo).port}`).finally(() =>
    server.close(),
  );
}

/** A chart of about 4 MB, or ten times that. */
function largeChart(scale: number): Uint8Array {
  const row = listOf(2000, (at) => [1 + (at % 4), 2]);
  return writeKap({ width: 4000, height: 2000 * scale, runs: () => row });
}

export const catalogue: Subject = (scale) => {
  const placed = listOf(2000 * scale, (at) => {
    const { lat, lon } = placeOf(at);
    const more = outlineXml([lat, lon], [lat + 0.1, lon], [lat + 0.1, lon + 0.2], [lat, lon + 0.2]);
    return chartXml(`H${at}`, "/large.kap", { title: nameOf(at), more });
  });
  const files: Record<string, string | Uint8Array> = {
    "/catalogue.xml": catalogueXml(placed.join("\n"), chartXml("U0", "/small.kap")),
    "/large.kap": largeChart(scale),
    "/small.kap": writeKap(),
  };
  const settings = (url: string) => ({
    FAIRLEAD_HARBOUR_CATALOGUE_URL: `${url}/catalogue.xml`,
    FAIRLEAD_HARBOUR_SURVEY_MB: "0",
  });
  return withSource(
    (path) => files[path],
    (url) =>
      withTimer(settings(url), async (call, time) => {
        const search = (query: object) => call("/harbours/search", query);
        const chart = (id: string, what = "") => call(`/harbours/charts/${id}${what}`);
        // The server began to read the catalogue as it started.
        await chart("H0");
        await time("Check and index 2,000 harbours", () => search({ name: "port" }), 1);
        await time("Search them by name", (turn) => search({ name: `bahia ${turn}` }));
        const route = listOf(100, (at) => ({ lat: 10 + (at % 2), lon: at - 60 }));
        await time("Search them along a route", () => search({ near: route, withinM: 100_000 }));
        await time("Describe one of them", (turn) => chart(`H${2000 * scale - 1 - turn}`));
        await time("List them all, first", () => call("/harbours/catalogue"), 1);
        await time("List them all, later", () => call("/harbours/catalogue"));
        // A download places the chart, which changes the list.
        await chart("U0", "/file");
        await time("First search after a change", () => search({ name: "port" }), 1);
        await call("/harbours/catalogue");
        await time(
          "Fetch a chart of 4 MB from the source",
          (turn) => chart(`H${turn}`, "/file"),
          3,
        );
        await time("Send it from the cache", () => chart("H0", "/file"), 3);
        await time("Draw the first preview", () => chart("U0", "/preview"), 1);
        await time("Draw its preview", (turn) => chart(`H${turn}`, "/preview"), 3);
      }),
  );
};

export const chartFolder: Subject = (scale, folder) => {
  const add = (at: number) => {
    const { lat, lon } = placeOf(at);
    writeFileSync(
      join(folder, `${at}.kap`),
      writeKap({ name: nameOf(at), bbox: [lat, lon, lat + 0.01, lon + 0.02] }),
    );
  };
  return withTimer({ FAIRLEAD_HARBOUR_DIR: folder }, async (call, time) => {
    const listed = async (count: number) => {
      while ((await json(call("/harbours/search", { limit: 1 }))).total < count) await sleep(20);
    };
    // The server looks at its folder again only after a rest.
    const rest = () => sleep(2100);
    listOf(100 * scale, add);
    await rest();
    await time("Read a folder of 100 charts", () => listed(100 * scale), 1);
    add(100 * scale);
    await rest();
    await time("Find one more in it", () => listed(100 * scale + 1), 1);
  });
};

export const tileService: Subject = (scale, folder) => {
  const tile = Buffer.concat([readFileSync("assets/favicon.png"), randomBytes(10_000)]);
  // At zoom 16 on the equator, a tile is 0.0055° wide.
  const bounds = { south: 0.001, west: 0.001, north: 0.054, east: 0.0549 * scale };
  const harbours = listOf(3, (at) => ({ id: `h${at}`, name: nameOf(at), bounds, minZoom: 16 }));
  const settings = (url: string) => ({
    FAIRLEAD_HARBOUR_TILES_URL: `${url}/{z}/{x}/{y}.png`,
    FAIRLEAD_HARBOUR_TILES_LIST: writeList({ harbours }, join(folder, "harbours.json")),
    FAIRLEAD_HARBOUR_TILES_PER_SECOND: "1000",
  });
  return withSource(
    () => tile,
    (url) =>
      withTimer(settings(url), (call, time) =>
        time("Pack a harbour of 100 tiles", (turn) => call(`/harbours/charts/h${turn}/file`), 3),
      ),
  );
};
