import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { messageOf } from "@/bytes/errors";
import { visitAll } from "@/jobs/lists";
import { runJob } from "@/jobs/runner";
import { writeWhole } from "@/server/harbours/disk";
import type { SourceContext } from "@/server/harbours/harbourCharts";
import type { CatalogueItem } from "@/server/harbours/sources/catalogueItem";
import { MOST_CATALOGUE_BYTES, readCatalogue } from "@/server/harbours/sources/catalogueXml";
import type { Upstream } from "@/server/harbours/upstream";

/** An item whose link is absolute, and whose revision changes with its link or date. */
export type FeedItem = CatalogueItem & { revision: string };

/** How long a caller waits for a fresh catalogue when an older one is at hand. */
const MOST_WAIT_MS = 2000;
const RETRY_MS = 60_000;

export const digest = (data: string | Uint8Array) =>
  createHash("sha256").update(data).digest("hex").slice(0, 24);

/** The headers that ask whether the file of this answer has changed. */
export function conditionsOf(headers: Headers): Record<string, string> | undefined {
  const [etag, modified] = [headers.get("etag"), headers.get("last-modified")];
  if (etag) return { "if-none-match": etag };
  return modified ? { "if-modified-since": modified } : undefined;
}

/** The source's last good catalogue, which is kept on disk for a start while it is down. */
export function catalogueFeed(
  { url, refreshMs }: { url: string; refreshMs: number },
  source: Upstream,
  { stateDir, log }: SourceContext,
  signal: AbortSignal,
): () => Promise<readonly FeedItem[]> {
  const file = path.join(stateDir, `catalogue-${digest(url)}.json`);
  let held: { items: FeedItem[]; hash: string; conditions?: Record<string, string> } | undefined;
  let failure: unknown;
  let dueAt = 0;
  let refreshing: Promise<void> | undefined;
  const restored = readFile(file, "utf8")
    .then((text) => void (held = JSON.parse(text)))
    .catch(() => {});

  async function refresh() {
    const ask = { mostBytes: MOST_CATALOGUE_BYTES, signal, headers: held?.conditions };
    const answer = await source.bytes(url, ask);
    const hash = digest(answer.body);
    if (held && (answer.status === 304 || hash === held.hash)) return;
    const { items, faults } = await readCatalogue(answer.body);
    if (faults.length > 0) {
      log.warn({ count: faults.length, faults: faults.slice(0, 50) }, "Broken catalogue entries");
    }
    const resolved: FeedItem[] = [];
    const resolve = (item: CatalogueItem) =>
      resolved.push({
        ...item,
        url: URL.canParse(item.url, answer.url) ? new URL(item.url, answer.url).href : item.url,
        revision: digest(`${item.url} ${item.updated}`),
      });
    await runJob(visitAll(items, resolve));
    held = { items: resolved, hash, conditions: conditionsOf(answer.headers) };
    await writeWhole(file, JSON.stringify(held), 0o600);
  }

  async function refreshOrNote() {
    try {
      await refresh();
      dueAt = Date.now() + refreshMs;
    } catch (error) {
      failure = error;
      dueAt = Date.now() + Math.min(refreshMs, RETRY_MS);
      if (!signal.aborted) log.warn({ cause: messageOf(error) }, "The catalogue was not refreshed");
    } finally {
      refreshing = undefined;
    }
  }

  return async () => {
    await restored;
    if (!refreshing && Date.now() >= dueAt) {
      refreshing = refreshOrNote();
      if (held) await Promise.race([refreshing, sleep(MOST_WAIT_MS, undefined, { ref: false })]);
    }
    if (!held) await refreshing;
    if (!held) throw failure;
    return held.items;
  };
}
