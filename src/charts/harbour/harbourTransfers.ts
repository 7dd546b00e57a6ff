import { apiFetch } from "@/api/client";
import { ApiError } from "@/api/errors";
import {
  downloadHarbour,
  HARBOUR_HEADERS,
  type HarbourEntry,
  STILL_FETCHING,
} from "@/api/harbours";
import { InputError } from "@/bytes/errors";
import { harbourAboard, isLaterEdition } from "@/charts/harbour/aboard";
import { harbourPlacing } from "@/charts/harbour/placing";
import { chartReaderWith } from "@/charts/library/store";
import type { FileReader } from "@/files/reader";
import { importTransfer } from "@/transfers/handOver";
import { startAfresh } from "@/transfers/receive";
import { INTERNET, type Transfer, type TransferKind } from "@/transfers/types";

const ASK_AGAIN_STATUSES = [429, STILL_FETCHING];
const NOT_YET_TO_HAND =
  "The server does not have the new edition yet, so the one aboard stays. Retry later.";

export const entryOf = ({ request }: Pick<Transfer, "request">) => request as HarbourEntry;

/** Its endpoint is `neverBySatellite`, so on that link it waits as it does offline. */
export const harbourTransfers: TransferKind = {
  name: "harbour",
  // Slots of its own, or a queue of charts would keep a forecast waiting.
  link: { ...INTERNET },
  headers: HARBOUR_HEADERS,

  async ask(transfer, asking) {
    const { id, editionDate } = entryOf(transfer);
    const reply = await apiFetch(downloadHarbour, { params: { id } }, asking).catch((error) => {
      const isBusy = error instanceof ApiError && ASK_AGAIN_STATUSES.includes(error.status ?? 0);
      throw isBusy ? new ApiError("offline", error.message) : error;
    });
    // While its source is down the server gives the edition that it has.
    const given = reply.headers.get(HARBOUR_HEADERS.version);
    const aboard = harbourAboard(id)?.entry;
    const isStale = given !== null && isLaterEdition(editionDate, given);
    if (aboard && isStale && !isLaterEdition(given, aboard.editionDate)) {
      throw new InputError(NOT_YET_TO_HAND);
    }
    return reply;
  },

  async complete(transfer, file, signal) {
    const asked: HarbourEntry = JSON.parse(JSON.stringify(transfer.request));
    const entry = { ...asked, editionDate: transfer.promised?.version ?? asked.editionDate };
    // A slash would read as a folder.
    const named = { ...transfer, name: entry.name.replace(/[/\\]/g, "-") };
    try {
      await importTransfer(named, file, readerFor(entry), signal);
    } catch (error) {
      // A retry must ask again, since the source may have mended the file.
      if (!signal.aborted) await startAfresh(transfer);
      throw error;
    }
  },
};

function readerFor(entry: HarbourEntry): FileReader {
  const reader = chartReaderWith(harbourPlacing(entry));
  return {
    ...reader,
    *read(files, newEntry) {
      // What is amiss with a set that was taken shows on its card, and fails no download.
      return { ...(yield* reader.read(files, newEntry)), problems: [] };
    },
  };
}
