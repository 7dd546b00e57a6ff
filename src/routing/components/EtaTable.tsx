import { memo, useDeferredValue, useMemo, useState } from "react";

import { showTime } from "@/map/time";
import type { SailedPoint } from "@/routing/engine/types";
import { etaTable } from "@/routing/etaTable";
import { useFormat } from "@/settings/hooks/useFormat";
import { Table } from "@/ui/Table";

type Points = readonly SailedPoint[];

const NO_POINTS: Points = [];

/** Deferred, so that React builds its hundreds of cells in slices once the sheet is up. */
export function EtaTable({ points }: { points: Points }) {
  const shown = useDeferredValue(points, NO_POINTS);
  return shown.length > 0 && <Rows points={shown} />;
}

const Rows = memo(function Rows({ points }: { points: Points }) {
  const format = useFormat();
  const table = useMemo(() => etaTable(points, format), [points, format]);
  const [row, setRow] = useState<number>();
  return (
    <Table
      header={table.header}
      rows={table.rows}
      selectedRow={row}
      onPressRow={(index) => {
        setRow(index);
        showTime(table.points[index].timeMs);
      }}
    />
  );
});
