import { randomBytes } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync, utimesSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { account } from "@/account/store";
import { configureApi } from "@/api/client";
import { checkEditions } from "@/charts/harbour/catalogue";
import { harbourTransfers } from "@/charts/harbour/harbourTransfers";
import { downloadHarbours, harbourQueue } from "@/charts/harbour/store";
import { loadChartLibrary, visibleCharts } from "@/charts/library/store";
import { backendLink } from "@/platform/backend";
import { storagePath } from "@/platform/nodeStorage";
import { cancelTransfer, startTransfers } from "@/transfers/queue";
import { harbourSource } from "@tests/support/harbourSource";
import { findHarbours, harbourState } from "@tests/support/harbourState";
import { localHeaders, serve } from "@tests/support/serve";
import { tilesIn, writeList } from "@tests/support/tileService";

/** Twenty of them make a pack of more than the sockets can hold. */
const TILE = Buffer.concat([readFileSync("assets/favicon.png"), randomBytes(2 ** 20)]);
const bounds = { south: 0.001, west: 0.001, north: 0.021, east: 0.027 };

async function until(isSo) {
  for (const endMs = Date.now() + 60_000; !isSo(); await sleep(10)) {
    if (Date.now() > endMs) throw new Error(`It never came about that ${isSo}`);
  }
}

test("a download outlives a server that is killed as it packs, and again as it sends", async () => {
  const dataDir = mkdtempSync(path.join(os.tmpdir(), "fairlead-restart-"));
  const charts = path.join(dataDir, "harbours/charts");
  const cached = () =>
    readdirSync(charts, { recursive: true })
      .map((name) => name.replace(/[0-9a-f-]{32,}/g, "*"))
      .sort();
  let isStalling = true;
  const source = await harbourSource((url) =>
    isStalling && url.pathname.startsWith("/16/32771") ? new Promise(() => {}) : { body: TILE },
  );
  const harbours = ["Wanted", "Dropped"].map((id) => ({ id, name: id, bounds, minZoom: 16 }));
  const env = {
    FAIRLEAD_DATA_DIR: dataDir,
    FAIRLEAD_HARBOUR_TILES_URL: `${source.url}/{z}/{x}/{y}.png`,
    FAIRLEAD_HARBOUR_TILES_LIST: writeList({ harbours }),
    FAIRLEAD_HARBOUR_TILES_PER_SECOND: "1000",
  };
  let server = await serve(["--local"], env);
  const { origin, port } = new URL(server.api);
  const restart = async () => (server = await serve(["--local", `--port=${port}`], env));

  const replies = [];
  let killed;
  async function ask(transfer, asking) {
    const reply = await harbourTransfers.ask(transfer, asking);
    if (replies.push(reply) > 1) return reply;
    let length = 0;
    const killing = new TransformStream({
      async transform(chunk, onward) {
        onward.enqueue(chunk);
        if ((length += chunk.length) > TILE.length) await (killed ??= server.stop("SIGKILL"));
      },
    });
    return new Response(reply.body.pipeThrough(killing), reply);
  }

  try {
    const headers = await localHeaders(server.api);
    const body = JSON.stringify({ store: "local" });
    await fetch(`${server.api}/entitlements/verify`, { method: "POST", headers, body });
    backendLink.origin = () => origin;
    configureApi({ token: () => headers.Authorization.slice("Bearer ".length) });
    account.fullUnlocked = true;
    await loadChartLibrary();
    await startTransfers([
      { ...harbourTransfers, ask, link: { ...harbourTransfers.link, retryMs: 5 } },
    ]);
    await checkEditions();
    await downloadHarbours((await findHarbours({ name: "wanted" })).entries);
    // Nobody asks for this one again.
    const dropped = fetch(`${server.api}/harbours/charts/Dropped/file`, { headers }).catch(
      () => "cut",
    );

    await until(
      () => source.requests.filter(({ path }) => path.startsWith("/16/32771")).length === 2,
    );
    await server.stop("SIGKILL");
    expect(await dropped).toBe("cut");
    expect(cached().filter((name) => name === "*/incoming*/file")).toHaveLength(2);
    // As if the dead process's locks had lapsed.
    for (const name of readdirSync(charts))
      if (name.endsWith(".lock")) utimesSync(path.join(charts, name), 0, 0);
    isStalling = false;
    await restart();

    await until(() => killed);
    await killed;
    await until(() => harbourState("Wanted").transfer.state === "waiting");
    const { receivedBytes, promised } = harbourState("Wanted").transfer;
    expect(receivedBytes).toBeGreaterThan(0);
    expect([receivedBytes < promised.sizeBytes, visibleCharts()]).toEqual([true, []]);
    const asked = source.requests.length;
    await restart();

    await until(() => harbourQueue().every(({ state }) => state === "error"));
    expect(harbourState("Wanted")).toMatchObject({ status: "aboard", transfer: null });
    expect(replies.map(({ status }) => status)).toEqual([200, 206]);
    expect(replies[1].headers.get("Content-Range")).toMatch(`bytes ${receivedBytes}-`);
    expect(source.requests).toHaveLength(asked);
    const tiles = tilesIn(storagePath(visibleCharts()[0].files[0].path));
    expect([...tiles.values()].map((tile) => tile.equals(TILE))).toEqual(Array(20).fill(true));
    expect(cached()).toEqual(["*", "*/*.chart", "*/copy.json"]);
  } finally {
    for (const { id } of harbourQueue()) await cancelTransfer(id);
    await Promise.all([server.stop(), source.close()]);
    rmSync(dataDir, { recursive: true });
  }
}, 180_000);
