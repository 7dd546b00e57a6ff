import { mkdirSync } from "node:fs";
import { unescape as unescapePath } from "node:querystring";

import { InputError } from "@/bytes/errors";
import { MB } from "@/bytes/sizes";
import type { HarbourCharts, Listing, SourceContext } from "@/server/harbours/harbourCharts";
import {
  catalogueFeed,
  conditionsOf,
  digest,
  type FeedItem,
} from "@/server/harbours/sources/catalogueFeed";
import { catalogueSurvey } from "@/server/harbours/sources/catalogueSurvey";
import { upstream, type UpstreamSettings } from "@/server/harbours/upstream";
import { HOUR_MS } from "@/units/measures";

export interface CatalogueSettings extends UpstreamSettings {
  /** The format has no place for these three, so the operator gives them. */
  country?: string;
  attribution?: string;
  licence?: string;
  refreshMs?: number;
  /** The rest before each download that is made to learn bounds. */
  surveyPauseMs?: number;
  /** A larger chart is placed only when a sailor downloads it. With 0, so are all. */
  mostSurveyBytes?: number;
}

const MOST_CHART_BYTES = 4096 * MB;

/** Charts listed in the XML catalogue format of NOAA and OpenCPN's chart downloader. */
export function catalogueCharts(
  settings: CatalogueSettings,
  context: SourceContext,
): HarbourCharts {
  const { url, refreshMs = HOUR_MS } = settings;
  const { surveyPauseMs = 10_000, mostSurveyBytes = 256 * MB } = settings;
  const source = upstream(settings);
  const closing = new AbortController();
  const { signal } = closing;
  mkdirSync(context.stateDir, { recursive: true });

  async function fetchTo(item: FeedItem, to: string) {
    const answer = await source.toFile(item.url, to, { mostBytes: mostSurveyBytes, signal });
    return fileNameOf(item, answer.url);
  }
  const feed = catalogueFeed({ url, refreshMs }, source, context, signal);
  const survey = catalogueSurvey(
    {
      key: digest(url),
      pauseMs: surveyPauseMs,
      signal,
      fetchTo: mostSurveyBytes > 0 ? fetchTo : undefined,
    },
    context,
  );

  function listingOf(item: FeedItem): Listing {
    const facts = survey.factsOf(item);
    return {
      id: item.id,
      name: item.title,
      country: settings.country ?? null,
      bbox: item.bbox ?? facts?.bbox ?? null,
      scale: item.scale ?? facts?.scale ?? null,
      editionDate: item.updated,
      sizeBytes: facts?.sizeBytes ?? item.sizeBytes,
      format: facts?.format ?? null,
      attribution: settings.attribution ?? facts?.attribution ?? null,
      licence: settings.licence ?? null,
      revision: item.revision,
    };
  }

  let shown: { items: readonly FeedItem[]; changes: number; listings: Listing[] } | undefined;
  async function current() {
    const [items] = await Promise.all([feed(), survey.ready]);
    survey.follow(items);
    if (shown?.items !== items || shown.changes !== survey.changes()) {
      shown = { items, changes: survey.changes(), listings: items.map(listingOf) };
    }
    return shown;
  }

  return {
    list: async () => (await current()).listings,
    describe: async (id) => (await current()).listings.find((each) => each.id === id),

    async deliver(id, { to, signal, validator }) {
      const item = (await current()).items.find((each) => each.id === id);
      if (!item) throw new InputError("The catalogue no longer lists this chart.");
      const headers = validator ? JSON.parse(validator) : undefined;
      const answer = await source.toFile(item.url, to, {
        mostBytes: MOST_CHART_BYTES,
        signal,
        headers,
      });
      if (answer.status === 304) return "unchanged";
      const fileName = fileNameOf(item, answer.url);
      await survey.overhear(item, to, fileName);
      const conditions = conditionsOf(answer.headers);
      return { fileName, validator: conditions && JSON.stringify(conditions) };
    },

    async close() {
      closing.abort();
      await survey.stopped();
    },
  };
}

/** The catalogue's name for the file, else a link's, with nothing that a path could misread. */
function fileNameOf({ id, targetFilename, url }: FeedItem, reachedUrl: string): string {
  const linked = [url, reachedUrl]
    .map((link) => unescapePath(new URL(link).pathname))
    .find((path) => /\.(?!php$|aspx?$|jsp$)\w{2,7}$/i.test(path));
  const name = (targetFilename ?? linked ?? id).split(/[\\/]/).pop() ?? "";
  return (
    name
      .replace(/[\p{Cc}:*?"<>|]/gu, "_")
      .replace(/^\.+/, "")
      .slice(-120) || "chart"
  );
}
