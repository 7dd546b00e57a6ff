import { appendFile, readFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { InputError, messageOf } from "@/bytes/errors";
import { type ChartFileFacts, describeChartFile } from "@/server/harbours/chartFile";
import { withScratch } from "@/server/harbours/disk";
import type { SourceContext } from "@/server/harbours/harbourCharts";
import type { FeedItem } from "@/server/harbours/sources/catalogueFeed";
import { UpstreamError } from "@/server/harbours/upstream";
import { HOUR_MS } from "@/units/measures";

/** What the last look at an entry's file found. */
interface Finding {
  id: string;
  title: string;
  revision: string;
  facts?: ChartFileFacts;
  /** Set if the look failed. Any `facts` are then those of an earlier edition. */
  retryAt?: number;
}

interface SurveyPlan {
  /** Tells this catalogue's findings from another's. */
  key: string;
  pauseMs: number;
  signal: AbortSignal;
  /** Downloads an entry, and gives the file's name. */
  fetchTo?: (item: FeedItem, to: string) => Promise<string>;
}

const MOST_SLOWING = 256;

/** Learns where charts are by reading their files, one at a time, and remembers it on disk. */
export function catalogueSurvey(plan: SurveyPlan, { stateDir, log }: SourceContext) {
  const { pauseMs, signal, fetchTo } = plan;
  const journal = path.join(stateDir, `bounds-${plan.key}.jsonl`);
  const findings = new Map<string, Finding>();
  let changes = 0;
  let latest: readonly FeedItem[] = [];
  let running: Promise<void> | undefined;
  let nextPassAt = 0;

  async function restore() {
    for (const line of (await readFile(journal, "utf8").catch(() => "")).split("\n")) {
      try {
        const finding: Finding = JSON.parse(line);
        findings.set(finding.id, finding);
      } catch {
        // A line cut short by a crash is learnt again.
      }
    }
  }

  /** A new edition keeps the old place meanwhile, unless its number has gone to another title. */
  function factsOf({ id, title, revision }: FeedItem): Partial<ChartFileFacts> | undefined {
    const known = findings.get(id);
    if (!known?.facts || (known.title !== title && known.revision !== revision)) return undefined;
    const isCurrent = known.revision === revision && !known.retryAt;
    return isCurrent ? known.facts : { ...known.facts, sizeBytes: undefined };
  }

  function isWanted({ id, bbox, revision }: FeedItem): boolean {
    const known = findings.get(id);
    return !bbox && (known?.revision !== revision || Date.now() >= (known.retryAt ?? Infinity));
  }

  async function note({ id, title, revision }: FeedItem, outcome: Partial<Finding>) {
    const finding = { id, title, revision, ...outcome };
    findings.set(id, finding);
    changes++;
    await appendFile(journal, `\n${JSON.stringify(finding)}`);
  }

  const learn = async (item: FeedItem, file: string, fileName: string) =>
    note(item, { facts: await describeChartFile(file, fileName) });

  async function pass(download: NonNullable<SurveyPlan["fetchTo"]>) {
    let slowing = 1;
    for (let item; (item = latest.find(isWanted));) {
      await sleep(pauseMs * slowing, undefined, { signal, ref: false });
      if (!isWanted(item)) continue;
      const next = item;
      try {
        await withScratch(stateDir, async (file) => learn(next, file, await download(next, file)));
        slowing = 1;
      } catch (error) {
        signal.throwIfAborted();
        log.warn({ id: item.id, cause: messageOf(error) }, "A chart's bounds were not learnt");
        const isPassing =
          error instanceof UpstreamError ? error.isPassing : !(error instanceof InputError);
        if (isPassing) slowing = Math.min(slowing * 2, MOST_SLOWING);
        const retryAt = Date.now() + HOUR_MS * (isPassing ? 1 : 7 * 24);
        await note(item, { facts: factsOf(item) && findings.get(item.id)?.facts, retryAt });
      }
    }
  }

  return {
    ready: restore(),
    factsOf,
    changes: () => changes,
    stopped: () => running,

    /** Starts a pass for a new list, and now and then for the entries that failed. */
    follow(items: readonly FeedItem[]) {
      const isDue = items !== latest || Date.now() >= nextPassAt;
      latest = items;
      if (!fetchTo || running || !isDue) return;
      nextPassAt = Date.now() + HOUR_MS;
      running = pass(fetchTo)
        .catch((error) => {
          if (!signal.aborted) log.warn({ cause: messageOf(error) }, "Learning bounds stopped");
        })
        .finally(() => (running = undefined));
    },

    /** A sailor's download places its chart at no cost to the source. The service reports faults. */
    async overhear(item: FeedItem, file: string, fileName: string) {
      const isKnown = item.bbox || factsOf(item)?.sizeBytes;
      if (!isKnown) await learn(item, file, fileName).catch(() => {});
    },
  };
}
