import { createReadStream } from "node:fs";

import {
  downloadHarbour,
  getHarbour,
  getHarbourCatalogue,
  getHarbourPreview,
  HARBOUR_HEADERS,
  searchHarbours,
} from "@/api/harbours";
import { searchCatalogue } from "@/charts/harbour/search";
import { runJob } from "@/jobs/runner";
import type { ModuleContext } from "@/server/core/module";
import { rangeReply } from "@/server/core/ranges";
import { Refusal } from "@/server/core/refusal";
import { type CacheTimes, HarbourCache } from "@/server/harbours/cache";
import { LATE, refusalFor, tooSlow, within } from "@/server/harbours/faults";
import type { HarbourCharts, Listing } from "@/server/harbours/harbourCharts";
import { catalogueOffers } from "@/server/harbours/offers";
import { previewer } from "@/server/harbours/preview";
import type { Copy, CopyShelf } from "@/server/harbours/shelf";

/** A larger chart is not fetched just to be looked at. */
const MOST_PREVIEW_BYTES = 200 * 1024 * 1024;

type Host = Pick<ModuleContext, "handle" | "log" | "onClose">;

/** Answers the harbour endpoints from a source. Gives a function that readies the first search. */
export function serveHarbours(
  { handle, log, onClose }: Host,
  source: HarbourCharts,
  shelf: CopyShelf,
  times: CacheTimes,
): () => Promise<unknown> {
  const cache = new HarbourCache(source, shelf, times, log);
  const previewOf = previewer(shelf);
  onClose(() => source.close?.());
  onClose(() => cache.close());

  /** The source's answer or, while it is down, what is remembered. */
  async function ask<T>(question: Promise<T>, recall: () => Promise<T | undefined>): Promise<T> {
    try {
      const answer = await within(times.patienceMs, question);
      if (answer === LATE) throw tooSlow();
      return answer;
    } catch (error) {
      log.warn({ err: error }, "the chart source did not answer");
      const remembered = await recall();
      if (remembered) return remembered;
      throw refusalFor(error);
    }
  }

  const offers = catalogueOffers(log);
  const listed = () => ask(source.list(), async () => offers.lastListed());

  async function listingOf(id: string): Promise<Listing> {
    const listing = await ask(source.describe(id), async () => (await shelf.find(id))?.listing);
    if (!listing) throw new Refusal(404, "The chart service does not list this chart.", "id");
    return listing;
  }

  handle(searchHarbours, async ({ body }) =>
    runJob(searchCatalogue(await offers.toSearch(await listed()), body)),
  );
  handle(getHarbour, ({ params }) => listingOf(params.id));

  handle(getHarbourCatalogue, async ({ query, c }) => {
    const { revision, json, zipped } = await offers.packed(await listed());
    if (query.known === revision) return { revision, texts: [], rows: null };
    const headers = { "Content-Type": "application/json", Vary: "Accept-Encoding" };
    return /\bgzip\s*(,|$)/.test(c.req.header("Accept-Encoding") ?? "")
      ? new Response(zipped, { headers: { ...headers, "Content-Encoding": "gzip" } })
      : new Response(json, { headers });
  });

  handle(getHarbourPreview, async ({ params }) => {
    const listing = await listingOf(params.id);
    const isLarge = (listing.sizeBytes ?? 0) > MOST_PREVIEW_BYTES;
    const copy = isLarge ? await shelf.find(listing.id) : await cache.copyOf(listing);
    if (!copy) throw new Refusal(404, "A chart this large has no preview until it is downloaded.");
    const png = new Uint8Array(await previewOf(copy));
    return new Response(png, { headers: { "Content-Type": getHarbourPreview.reply } });
  });

  handle(downloadHarbour, async ({ params, c }) => {
    const copy = await cache.copyOf(await listingOf(params.id));
    return chartReply(copy, shelf.pathOf(copy, "chart"), c.req.raw.headers);
  });
  return async () => offers.toSearch(await source.list());
}

function chartReply(copy: Copy, path: string, asked: Headers): Response {
  // Opened at the first read, so that a HEAD request leaves no file open.
  async function* chunks(start: number, end: number) {
    yield* createReadStream(path, { start, end: end - 1 });
  }
  const read = (start: number, end: number) => {
    const file = chunks(start, end);
    return new ReadableStream<Uint8Array>(
      {
        async pull(controller) {
          const { done, value } = await file.next();
          if (done) controller.close();
          else controller.enqueue(value);
        },
        cancel: async () => void (await file.return()),
      },
      { highWaterMark: 0 },
    );
  };
  const { editionDate } = copy.listing;
  return rangeReply({ ...copy, read }, asked, {
    "Content-Type": downloadHarbour.reply,
    "Content-Disposition": `attachment; filename="${copy.fileName.replace(/[^\w. -]/g, "_")}"`,
    [HARBOUR_HEADERS.length]: String(copy.length),
    [HARBOUR_HEADERS.sha256]: copy.sha256,
    ...(editionDate && { [HARBOUR_HEADERS.version]: editionDate }),
  });
}
