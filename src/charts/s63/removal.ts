import type { ChartInfo } from "@/charts/chart";
import { openChartFile, reviseCharts } from "@/charts/library/store";
import { closeChart } from "@/charts/quilt/open";
import { isOutdated, reassess } from "@/charts/s63/assess";
import { Keyring } from "@/charts/s63/keyring";
import { permitStore, saveRecords } from "@/charts/s63/store";

/** Without a cell, all of the supplier's permits. */
export interface PermitChoice {
  supplier: string;
  cell?: string;
}

const isChosen = (choice: PermitChoice, { supplier, cell }: Required<PermitChoice>) =>
  supplier === choice.supplier && cell === (choice.cell ?? cell);

/** Those of these ready charts whose base file no other permit covers. */
export function chartsStoppedBy(choice: PermitChoice, charts: readonly ChartInfo[]): ChartInfo[] {
  const left = permitStore.permits.filter((permit) => !isChosen(choice, permit));
  // A loose file names no supplier, so anyone's permit covers it.
  const covered = new Set(left.flatMap(({ supplier, cell }) => [cell, cell + supplier]));
  return charts.filter(({ name, protection }) => {
    const base = protection?.sealed.find(({ file }) => file.path === protection.inUse[0]?.path);
    return base && !covered.has(name + (base.supplier ?? ""));
  });
}

/** The cells' files stay, to open again when a permit comes. If it rejects, nothing is removed. */
export async function removePermits(choice: PermitChoice): Promise<void> {
  let keyring: Keyring;
  const replaced: ChartInfo[] = [];
  await reviseCharts(
    function* (old) {
      if (!isOutdated(old, keyring)) return null;
      replaced.push(old);
      return yield* reassess(old, keyring, openChartFile);
    },
    function* (shelf) {
      keyring = yield* Keyring.open();
      keyring.drop((permit) => isChosen(choice, permit));
      yield* saveRecords(shelf, keyring.changed, yield* keyring.usable());
    },
  );
  replaced.forEach(closeChart);
}
