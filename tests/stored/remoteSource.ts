// What the server keeps of a remote chart catalogue, made and read with no socket.
import { writeFileSync } from "node:fs";
import path from "node:path";

import pino from "pino";

import { catalogueFeed, digest } from "@/server/harbours/sources/catalogueFeed";
import { catalogueSurvey } from "@/server/harbours/sources/catalogueSurvey";
import { cell } from "@tests/stored/inputs";
import { catalogueXml, chartXml } from "@tests/support/harbourCatalogue";

const url = "https://charts.test/ports.xml";

/** Its one chart, with the bounds that were learnt from the chart's file. */
export async function remoteChart(serverFolder, { isReachable }) {
  const stateDir = path.join(serverFolder, "data/harbours/source");
  const context = { stateDir, log: pino({ level: "silent" }) };
  const { signal } = new AbortController();
  async function bytes() {
    if (!isReachable) throw new Error("No network");
    const body = Buffer.from(catalogueXml(chartXml("far", "XX5FARXX.000", { title: "Far port" })));
    return { url, status: 200, body, headers: new Headers({ etag: '"first"' }) };
  }
  const [item] = await catalogueFeed({ url, refreshMs: 1 }, { bytes }, context, signal)();
  const survey = catalogueSurvey({ key: digest(url), pauseMs: 0, signal }, context);
  await survey.ready;
  if (isReachable) {
    const file = path.join(serverFolder, "fetched");
    writeFileSync(file, cell("XX5FARXX", -9, 3));
    await survey.overhear(item, file, "XX5FARXX.000");
  }
  return { ...item, ...survey.factsOf(item) };
}
