import { openStorage } from "@/charts/harbour/components/links";
import { useHarboursAboard, useHarbourTransfers } from "@/charts/harbour/hooks/useHarbours";
import { dotted } from "@/charts/summary";
import { Button } from "@/ui/Button";

/** Leads to the storage view, and says what in it wants a look. */
export function StorageButton() {
  const transfers = useHarbourTransfers();
  const updates = useHarboursAboard().filter(({ update }) => update).length;
  const failed = transfers.filter(({ state }) => state === "error").length;
  const news =
    (failed > 0 && `${failed} failed`) ||
    (transfers.length > 0 && `${transfers.length} to come`) ||
    (updates > 0 && `${updates} to update`);
  return <Button title={dotted("Charts aboard", news)} variant="secondary" onPress={openStorage} />;
}
