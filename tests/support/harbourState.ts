import { harboursAboard } from "@/charts/harbour/aboard";
import { catalogueEntries } from "@/charts/harbour/catalogue";
import { entryOf } from "@/charts/harbour/harbourTransfers";
import { searchCatalogue } from "@/charts/harbour/search";
import { harbourQueue, harbourUpdates } from "@/charts/harbour/store";
import { runJob } from "@/jobs/runner";

export const findHarbours = (query) => runJob(searchCatalogue(catalogueEntries(), query));

/** What the store says of one harbour, gathered for an assertion. */
export function harbourState(id) {
  const aboard = harboursAboard().find(({ entry }) => entry.id === id);
  const isOutdated = harbourUpdates().some((entry) => entry.id === id);
  return {
    status: !aboard ? "absent" : isOutdated ? "outdated" : "aboard",
    set: aboard?.set ?? null,
    editionDate: aboard?.entry.editionDate ?? null,
    transfer: harbourQueue().find((transfer) => entryOf(transfer).id === id) ?? null,
  };
}
