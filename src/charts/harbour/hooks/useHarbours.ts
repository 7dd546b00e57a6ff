import { useMemo } from "react";
import { useSnapshot } from "valtio";

import { harboursAboard } from "@/charts/harbour/aboard";
import { catalogueEntries, harbourCatalogue } from "@/charts/harbour/catalogue";
import { entryOf, harbourTransfers } from "@/charts/harbour/harbourTransfers";
import { harbourUpdates } from "@/charts/harbour/store";
import { chartLibrary } from "@/charts/library/store";
import { transferQueue } from "@/transfers/queue";

/** The entries are kept out of the proxy, so its revision says when to look again. */
export function useHarbourEntries() {
  const { revision } = useSnapshot(harbourCatalogue);
  return useMemo(() => ({ revision, entries: catalogueEntries() }), [revision]).entries;
}

/** What is aboard, largest first. `update` is the catalogue's entry if that is a later edition. */
export function useHarboursAboard() {
  const library = useSnapshot(chartLibrary).revision;
  const catalogue = useSnapshot(harbourCatalogue).revision;
  return useMemo(() => {
    const updates = new Map(harbourUpdates().map((entry) => [entry.id, entry]));
    const aboard = harboursAboard().map(({ entry, set }) => ({
      entry,
      set,
      update: updates.get(entry.id),
    }));
    aboard.sort((a, b) => b.set.sizeBytes - a.set.sizeBytes);
    return { library, catalogue, aboard };
  }, [library, catalogue]).aboard;
}

export function useHarbourTransfers() {
  return useSnapshot(transferQueue).transfers.filter(({ kind }) => kind === harbourTransfers.name);
}

export function useHarbourProgress(id: string) {
  return {
    transfer: useHarbourTransfers().find((each) => entryOf(each).id === id),
    aboard: useHarboursAboard().find(({ entry }) => entry.id === id),
  };
}
