import { createHash } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { harbourEntrySchema } from "@/api/harbours";
import { bboxContains } from "@/geo/bbox";
import { describeChartFile } from "@/server/harbours/chartFile";
import { describeCorpus } from "@tests/support/corpus";
import { bytesOf, harbourService } from "@tests/support/harbourService";

/**
 * What every source must do, seen through the endpoints. `setUp({stateDir, log, folder})` is called
 * for each test, with an empty `folder`, and gives:
 * - `charts`: the source, which offers one chart;
 * - `at`: a position on that chart;
 * - `newEdition()`: publishes a later edition with other bytes;
 * - `goDown()`: makes the source unreachable;
 * - `remote` and `filesPath`, if it has a `harbourSource`: that, and where its chart data starts.
 */
export function harbourContract(name, setUp, { isRemote = true } = {}) {
  describeCorpus(`${name} keeps the harbour contract`, () => {
    let folder, given, service, id;
    const log = { info() {}, warn() {} };
    const download = (headers?) => service.request(`/charts/${id}/file`, { headers });
    const entry = async () => (await service.request(`/charts/${id}`)).json();
    const spoil = (fault, times) => given.remote.fail(fault, { times, path: given.filesPath });
    const fetches = () => given.remote.requests.filter((r) => r.path.startsWith(given.filesPath));
    const factsOf = (bytes) => {
      writeFileSync(path.join(folder, "received"), bytes);
      return describeChartFile(path.join(folder, "received"));
    };

    beforeEach(async () => {
      folder = mkdtempSync(path.join(os.tmpdir(), "fairlead-contract-"));
      const [stateDir, own] = ["state", "own"].map((each) => mkdtempSync(path.join(folder, each)));
      given = await setUp({ stateDir, log, folder: own });
      service = harbourService(given.charts, path.join(folder, "cache"), { recheckMs: 0 });
      id = encodeURIComponent((await given.charts.list())[0].id);
    }, 30_000);

    afterEach(async () => {
      await service.close();
      await given.remote?.close();
      rmSync(folder, { recursive: true, force: true });
    });

    const check = (title, body) => test(title, body, 60_000);

    check("lists and describes its chart, and knows no other id", async () => {
      const listed = await given.charts.list();
      expect(listed).toHaveLength(1);
      expect(await entry()).toMatchObject({ id: listed[0].id, name: listed[0].name });
      expect(harbourEntrySchema.parse(listed[0]).editionDate).toMatch(/^\d{4}-\d\d-\d\d/);
      for (const other of ["nothing", "../state", `${given.remote?.url ?? folder}/chart.zip`]) {
        const reply = await service.request(`/charts/${encodeURIComponent(other)}/file`);
        expect(reply.status).toBe(404);
      }
    });

    check("delivers a chart of the place, with its checksum, in ranges too", async () => {
      const reply = await download();
      const bytes = await bytesOf(reply);
      const sha256 = createHash("sha256").update(bytes).digest("hex");
      expect(reply.headers.get("X-Harbour-Sha256")).toBe(sha256);
      expect(reply.headers.get("X-Harbour-Length")).toBe(String(bytes.length));
      expect(bboxContains((await factsOf(bytes)).bbox, given.at)).toBe(true);
      const rest = await download({ Range: "bytes=1000-", "If-Range": `"${sha256}"` });
      expect(rest.status).toBe(206);
      expect((await bytesOf(rest)).equals(bytes.subarray(1000))).toBe(true);
    });

    check("delivers a new edition whole to a caller who resumes the old", async () => {
      const [old, before] = [await download(), await entry()];
      await given.newEdition();
      let after = await entry();
      for (let tries = 0; tries < 100 && after.editionDate === before.editionDate; tries++) {
        await new Promise((resolve) => setTimeout(resolve, 50));
        after = await entry();
      }
      expect(Date.parse(after.editionDate)).toBeGreaterThan(Date.parse(before.editionDate));
      const reply = await download({ Range: "bytes=1000-", "If-Range": old.headers.get("ETag") });
      expect(reply.status).toBe(200);
      expect(reply.headers.get("ETag")).not.toBe(old.headers.get("ETag"));
      expect(reply.headers.get("X-Harbour-Edition")).toBe(after.editionDate);
    });

    check("is served from the cache while it is down", async () => {
      const bytes = await bytesOf(await download());
      await given.goDown();
      expect((await bytesOf(await download())).equals(bytes)).toBe(true);
    });

    if (!isRemote) return;

    check("waits out a 429", async () => {
      spoil("busy", 1);
      const bytes = await bytesOf(await download());
      expect(bboxContains((await factsOf(bytes)).bbox, given.at)).toBe(true);
      expect(fetches().length).toBeGreaterThan(1);
    });

    for (const [fault, words] of [
      ["hang", /too long|did not answer|silent|stopped/i],
      ["cut", /cut|broke|lost|reach/i],
      ["busy", /busy|too many|429/i],
      ["html", /web page|HTML/i],
    ]) {
      check(`fails clearly on "${fault}", and works once that has passed`, async () => {
        spoil(fault, Infinity);
        const failed = await download();
        expect(failed.status).toBe(502);
        const { error } = await failed.json();
        expect(error).toMatch(words);
        expect(error).not.toContain(given.remote.url);
        given.remote.heal();
        const bytes = await bytesOf(await download());
        expect(bboxContains((await factsOf(bytes)).bbox, given.at)).toBe(true);
      });
    }
  });
}
